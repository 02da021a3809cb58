import { Screen } from '@/src/components/screen';

export function ScoreScreen() {
  return <Screen title="Score">{null}</Screen>;
}
