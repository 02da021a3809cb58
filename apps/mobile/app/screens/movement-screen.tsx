import { Screen } from '@/src/components/screen';

export function MovementScreen() {
  return <Screen title="Movement">{null}</Screen>;
}
