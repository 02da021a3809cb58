import { Screen } from '@/src/components/screen';

export function MovementsScreen() {
  return (
    <Screen title="Movements" kind="tab">
      {null}
    </Screen>
  );
}
