import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import {
  useEntitlementChecks,
  useIsUnlocked,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useStage } from '@workout-timer/app-core/features/companion/hooks/use-stage';
import { RecoveredChoices } from '@workout-timer/app-core/features/companion/ui/run-questions';
import { ScorePrompt } from '@workout-timer/app-core/features/companion/ui/score-prompt';
import { RunCues } from '@workout-timer/app-core/features/run/ui/run-cues';
import { personalCloud } from '@workout-timer/app-core/features/sync/data/personal-cloud';
import { useSync } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { useRemote } from '../src/remote/use-remote';
import { BoardScreen } from '../src/screens/board-screen';
import { ClockScreen } from '../src/screens/clock-screen';
import { Column, Picture } from '../src/screens/picture';

/** Short, since the athlete spins on the phone and then looks up at the TV. */
const POLL_MS = 5_000;

export function Root() {
  return (
    <AppProviders>
      <RunCues>
        <Tv />
      </RunCues>
    </AppProviders>
  );
}

function Tv() {
  const stage = useStage();
  useEntitlementChecks();
  useSync(personalCloud.store, { enabled: useIsUnlocked('tv'), pollMs: POLL_MS });
  useRemote({ takesMenuKey: stage.name === 'clock' });

  return (
    <Picture>
      {stage.name === 'board' && <BoardScreen />}
      {stage.name === 'clock' && <ClockScreen face={stage.face} />}
      {stage.name === 'score' && (
        <Column>
          <ScorePrompt checkpoint={stage.checkpoint} device="tv" />
        </Column>
      )}
      {stage.name === 'recovered' && (
        <Column>
          <RecoveredChoices />
        </Column>
      )}
    </Picture>
  );
}
