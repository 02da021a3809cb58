import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useAnnouncement } from '../../../lib/use-announcement';
import { useCues } from '../../cues/hooks/use-cues';
import { useStayAwake } from '../../cues/hooks/use-stay-awake';
import { useProfile } from '../../records/hooks/use-profile';
import { spokenState } from '../domain/clock-text';
import { SoundFailedContext } from '../hooks/sound-failed-context';
import { useClockFace } from '../hooks/use-clock';
import { useLiveRun } from '../hooks/use-live-run';
import { BeatFlash, type BeatFlashHandle } from './beat-flash';

/** Sounds, buzzes, flashes and speaks the run, and keeps the screen on. Wraps an app's screens. */
export function RunCues({ children }: { children: ReactNode }) {
  const profile = useProfile();
  const { audioOn, hapticsOn } = profile;
  const face = useClockFace();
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
  useAnnouncement(run && face ? spokenState(face, profile) : undefined);

  return (
    <SoundFailedContext value={soundFailed}>
      {children}
      <BeatFlash ref={flash} />
    </SoundFailedContext>
  );
}
