import { AppProviders } from '@workout-timer/app-core/components/app-providers';
import {
  useEntitlementChecks,
  useIsUnlocked,
} from '@workout-timer/app-core/features/billing/hooks/use-entitlement';
import { useStage } from '@workout-timer/app-core/features/companion/hooks/use-stage';
import { ScorePrompt } from '@workout-timer/app-core/features/companion/ui/score-prompt';
import { ResumeSheet } from '@workout-timer/app-core/features/run/ui/resume-sheet';
import { RunCues } from '@workout-timer/app-core/features/run/ui/run-cues';
import { personalCloud } from '@workout-timer/app-core/features/sync/data/personal-cloud';
import { useSync } from '@workout-timer/app-core/features/sync/hooks/use-sync';
import { View } from 'react-native';
import { useRemote } from '../src/remote/use-remote';
import { BoardScreen } from '../src/screens/board-screen';
import { ClockScreen } from '../src/screens/clock-screen';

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
  useRemote();

  return (
    <View className="flex-1 bg-page px-[5%] py-[3%]">
      {stage.name === 'board' && <BoardScreen />}
      {stage.name === 'clock' && <ClockScreen face={stage.face} />}
      {stage.name === 'score' && (
        <View className="w-1/3 flex-1 justify-center gap-4 self-center">
          <ScorePrompt checkpoint={stage.checkpoint} device="tv" />
        </View>
      )}
      <ResumeSheet onOpenClock={() => {}} />
    </View>
  );
}
