import { Screen } from '@/src/components/screen';

export function LogScreen() {
  return (
    <Screen title="Log" kind="tab">
      {null}
    </Screen>
  );
}
