import { Deferred } from '@workout-timer/app-core/components/deferred';
import { EmptyState } from '@workout-timer/app-core/components/empty-state';
import { movementById } from '@workout-timer/catalog';
import SearchX from 'lucide-react-native/icons/search-x';
import { Screen } from '@/src/components/screen';
import { JournalCard } from '@/src/features/journal/ui/journal-card';
import { MovementClip } from '@/src/features/movements/ui/movement-clip';
import { MovementGuide } from '@/src/features/movements/ui/movement-guide';
import type { ScreenProps } from '@/src/lib/routes';

export function MovementScreen({ route }: ScreenProps<'Movement'>) {
  const movement = movementById(route.params.movementId);
  // A plan that was imported or synced from a newer version can name a movement we lack.
  if (!movement) {
    return (
      <Screen title="Movement">
        <EmptyState icon={SearchX} title="Not in the library" hint="Update the app to see it." />
      </Screen>
    );
  }
  return (
    <Screen title={movement.name}>
      <MovementClip key={movement.id} movement={movement} />
      <MovementGuide movement={movement} />
      <Deferred>
        <JournalCard movementId={movement.id} />
      </Deferred>
    </Screen>
  );
}
