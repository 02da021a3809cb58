import { Screen } from '@/src/components/screen';

export function ShareCardScreen() {
  return <Screen title="ShareCard">{null}</Screen>;
}
