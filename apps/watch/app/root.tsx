import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import { entitlementDocument } from '@workout-timer/app-core/features/billing/data/entitlement-document';
import { useStage } from '@workout-timer/app-core/features/companion/hooks/use-stage';
import { RecoveredChoices } from '@workout-timer/app-core/features/companion/ui/run-questions';
import { RunCues } from '@workout-timer/app-core/features/run/ui/run-cues';
import { useSync } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { link } from '@workout-timer/app-core/features/watch-link/data/link';
import { phoneStore } from '@workout-timer/app-core/features/watch-link/data/phone-store';
import { BoardScreen } from '../src/screens/board-screen';
import { ClockScreen } from '../src/screens/clock-screen';
import { RoundPage } from '../src/screens/round-page';
import { ScoreScreen } from '../src/screens/score-screen';

const POLL_MS = 10_000;

const phone = phoneStore(link, async (entitlement) => {
  await entitlementDocument.update(() => entitlement);
});

export function Root() {
  return (
    <AppProviders>
      <RunCues>
        <Watch />
      </RunCues>
    </AppProviders>
  );
}

function Watch() {
  const stage = useStage();
  // Also while locked, since the membership itself comes from the phone.
  useSync(phone, { enabled: true, pollMs: POLL_MS });

  if (stage.name === 'loading') return null;
  if (stage.name === 'board') return <BoardScreen />;
  if (stage.name === 'recovered') {
    return (
      <RoundPage>
        <RecoveredChoices />
      </RoundPage>
    );
  }
  if (stage.name === 'score') return <ScoreScreen checkpoint={stage.checkpoint} />;
  return <ClockScreen checkpoint={stage.checkpoint} face={stage.face} />;
}
