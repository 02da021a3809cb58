import { useNavigation } from '@react-navigation/native';
import { useLiveRun } from '@workout-timer/app-core/features/run/hooks/use-live-run';
import { ResumeSheet } from '@workout-timer/app-core/features/run/ui/resume-sheet';
import { RunCues } from '@workout-timer/app-core/features/run/ui/run-cues';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveStatus } from '@/src/features/live-status/hooks/use-live-status';

/** All that belongs to a run and outlives any one screen. Wraps the navigator. */
export function RunHost({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { run, nowMs, isUnderWay } = useLiveRun();
  useLiveStatus(run, nowMs);

  return (
    <RunCues>
      {children}
      {isUnderWay && (
        <View
          testID="run-frame"
          pointerEvents="none"
          className="absolute inset-0 border-4 border-frame"
        />
      )}
      <ResumeSheet onOpenClock={() => navigation.navigate('Clock', undefined, { pop: true })} />
    </RunCues>
  );
}
