import { Screen } from '@/src/components/screen';

export function EntryScreen() {
  return <Screen title="Entry">{null}</Screen>;
}
