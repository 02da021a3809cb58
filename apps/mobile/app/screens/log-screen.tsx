import { Screen } from '@/src/components/screen';
import { LogList } from '@/src/features/log/ui/log-list';

export function LogScreen() {
  return (
    <Screen title="Log" kind="tab" scroll={false}>
      <LogList />
    </Screen>
  );
}
