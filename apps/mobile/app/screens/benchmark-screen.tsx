import { Button } from '@workout-timer/app-core/components/button';
import { Deferred } from '@workout-timer/app-core/components/deferred';
import { benchmarkById } from '@workout-timer/catalog';
import Play from 'lucide-react-native/icons/play';
import { Screen } from '@/src/components/screen';
import { PastResults } from '@/src/features/benchmarks/ui/past-results';
import { Prescription } from '@/src/features/benchmarks/ui/prescription';
import { useStartWorkout } from '@/src/features/clock/hooks/use-start-workout';
import type { ScreenProps } from '@/src/lib/routes';

export function BenchmarkScreen({ route }: ScreenProps<'Benchmark'>) {
  const startWorkout = useStartWorkout();
  const benchmark = benchmarkById(route.params.benchmarkId);
  if (!benchmark) return <Screen title="Benchmark not found">{null}</Screen>;
  return (
    <Screen
      title={benchmark.name}
      footer={
        <Button
          variant="primary"
          label="Lock In"
          icon={Play}
          onPress={() => startWorkout(benchmark.plan)}
        />
      }
    >
      <Prescription benchmark={benchmark} />
      <Deferred>
        <PastResults benchmarkId={benchmark.id} />
      </Deferred>
    </Screen>
  );
}
