import { useActiveRun } from '@workout-timer/app-core/features/run/hooks/use-active-run';
import type { LogEntry } from '@workout-timer/catalog';
import { useState } from 'react';
import { SavedScore } from '@/src/features/score/ui/saved-score';
import { ScoreRun } from '@/src/features/score/ui/score-run';
import type { ScreenProps } from '@/src/lib/routes';

export function ScoreScreen({ navigation }: ScreenProps<'Score'>) {
  // Saving clears the active run, and this screen stays on after it.
  const [checkpoint] = useState(useActiveRun().checkpoint);
  const [saved, setSaved] = useState<LogEntry>();

  if (saved) {
    return <SavedScore saved={saved} onDone={() => navigation.popTo('Tabs', { screen: 'Log' })} />;
  }
  return (
    checkpoint && (
      <ScoreRun
        checkpoint={checkpoint}
        onSaved={setSaved}
        onDiscarded={() => navigation.popToTop()}
      />
    )
  );
}
