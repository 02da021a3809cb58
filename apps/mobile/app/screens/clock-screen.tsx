import { Screen } from '@/src/components/screen';

export function ClockScreen() {
  return <Screen title="Clock">{null}</Screen>;
}
