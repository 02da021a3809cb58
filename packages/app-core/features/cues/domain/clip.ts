import { renderTrack, type CueKind } from '@workout-timer/clock';
import type { OpenPlayback } from './playback';

type Clip = readonly { trackMs: number; kind: CueKind }[];

/** A clip that reports neither its end nor an error by now was never heard. */
const GIVE_UP_MS = 10_000;

/** Plays a few cues straight away. Resolves, once they are over, to whether they were played. */
export async function playClip(open: OpenPlayback, cues: Clip): Promise<boolean> {
  let settle: (played: boolean) => void;
  const outcome = new Promise<boolean>((resolve) => (settle = resolve));
  const timer = setTimeout(() => settle(false), GIVE_UP_MS);
  let playback;
  try {
    playback = await open(renderTrack(cues), (event) => {
      if (event !== 'changed') settle(event === 'ended');
    });
    playback.play();
    return await outcome;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
    playback?.release();
  }
}
