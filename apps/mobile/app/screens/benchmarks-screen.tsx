import { Screen } from '@/src/components/screen';
import { BenchmarkList } from '@/src/features/benchmarks/ui/benchmark-list';

export function BenchmarksScreen() {
  return (
    <Screen title="Benchmarks" kind="tab" scroll={false}>
      <BenchmarkList />
    </Screen>
  );
}
