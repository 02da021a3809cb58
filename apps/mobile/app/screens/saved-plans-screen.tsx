import { Screen } from '@/src/components/screen';

export function SavedPlansScreen() {
  return <Screen title="SavedPlans">{null}</Screen>;
}
