import { Screen } from '@/src/components/screen';

export function EditEntryScreen() {
  return <Screen title="EditEntry">{null}</Screen>;
}
