import { useNavigation } from '@react-navigation/native';
import { useCues } from '@workout-timer/app-core/features/cues/hooks/use-cues';
import { useStayAwake } from '@workout-timer/app-core/features/cues/hooks/use-stay-awake';
import { useProfile } from '@workout-timer/app-core/features/records/hooks/use-profile';
import { useActiveRun } from '@workout-timer/app-core/features/run/hooks/use-active-run';
import { useClockFace } from '@workout-timer/app-core/features/run/hooks/use-clock';
import {
  BeatFlash,
  type BeatFlashHandle,
} from '@workout-timer/app-core/features/run/ui/beat-flash';
import { ResumeSheet } from '@workout-timer/app-core/features/run/ui/resume-sheet';
import { isOver } from '@workout-timer/clock';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveStatus } from '@/src/features/live-status/hooks/use-live-status';
import { SoundFailedContext } from '../hooks/sound-failed-context';

/** All that belongs to a run and outlives any one screen. Wraps the navigator. */
export function RunHost({ children }: { children: ReactNode }) {
  const navigation = useNavigation();
  const { audioOn, hapticsOn } = useProfile();
  const { checkpoint, recovered, nowMs } = useActiveRun();
  const face = useClockFace();
  const flash = useRef<BeatFlashHandle>(null);

  // A recovered run stays silent until the athlete has taken it up again.
  const run = checkpoint && !recovered ? checkpoint.run : null;
  const isUnderWay = run !== null && face !== undefined && !isOver(face);

  const { soundFailed } = useCues({
    run,
    nowMs,
    audioOn,
    hapticsOn,
    onBeat: (kind) => flash.current?.flash(kind),
  });
  useStayAwake(isUnderWay);
  useLiveStatus(run, nowMs);

  return (
    <SoundFailedContext value={soundFailed}>
      {children}
      {isUnderWay && (
        <View
          testID="run-frame"
          pointerEvents="none"
          className="absolute inset-0 border-4 border-frame"
        />
      )}
      <BeatFlash ref={flash} />
      <ResumeSheet onOpenClock={() => navigation.navigate('Clock', undefined, { pop: true })} />
    </SoundFailedContext>
  );
}
