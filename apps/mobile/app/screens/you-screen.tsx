import { Screen } from '@/src/components/screen';

export function YouScreen() {
  return (
    <Screen title="You" kind="tab">
      {null}
    </Screen>
  );
}
