import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useCues } from '../../cues/hooks/use-cues';
import { useStayAwake } from '../../cues/hooks/use-stay-awake';
import { useProfile } from '../../records/hooks/use-profile';
import { SoundFailedContext } from '../hooks/sound-failed-context';
import { useLiveRun } from '../hooks/use-live-run';
import { BeatFlash, type BeatFlashHandle } from './beat-flash';

/** Sounds, buzzes and flashes the run's beats, and keeps the screen on. Wraps an app's screens. */
export function RunCues({ children }: { children: ReactNode }) {
  const { audioOn, hapticsOn } = useProfile();
  const { run, nowMs, isUnderWay } = useLiveRun();
  const flash = useRef<BeatFlashHandle>(null);

  const { soundFailed } = useCues({
    run,
    nowMs,
    audioOn,
    hapticsOn: hapticsOn && !Platform.isTV,
    onBeat: (kind) => flash.current?.flash(kind),
  });
  useStayAwake(isUnderWay);

  return (
    <SoundFailedContext value={soundFailed}>
      {children}
      <BeatFlash ref={flash} />
    </SoundFailedContext>
  );
}
