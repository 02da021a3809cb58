import { Screen } from '@/src/components/screen';

export function KitScreen() {
  return (
    <Screen title="Kit">
      {null}
    </Screen>
  );
}
