import { Screen } from '@/src/components/screen';

export function BenchmarksScreen() {
  return (
    <Screen title="Benchmarks" kind="tab">
      {null}
    </Screen>
  );
}
