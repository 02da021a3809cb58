import { Screen } from '@/src/components/screen';

export function BenchmarkScreen() {
  return <Screen title="Benchmark">{null}</Screen>;
}
