import { ScorePrompt } from '@workout-timer/app-core/features/companion/ui/score-prompt';
import type { RunCheckpoint } from '@workout-timer/catalog';
import { useAverageHeartRate } from '../features/heart-rate/hooks/use-heart-rate';
import { RoundPage } from './round-page';

export function ScoreScreen({ checkpoint }: { checkpoint: RunCheckpoint }) {
  const { isLoaded, avgHR } = useAverageHeartRate(checkpoint.entryId);
  return (
    <RoundPage>
      {isLoaded && <ScorePrompt checkpoint={checkpoint} device="watch" avgHR={avgHR} />}
    </RoundPage>
  );
}
