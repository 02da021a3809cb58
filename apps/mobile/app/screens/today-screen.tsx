import { Screen } from '@/src/components/screen';

export function TodayScreen() {
  return (
    <Screen title="Today" kind="tab">
      {null}
    </Screen>
  );
}
