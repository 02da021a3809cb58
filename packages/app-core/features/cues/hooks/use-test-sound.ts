import { useMutation } from '@tanstack/react-query';
import { openPlayback } from '../data/audio';
import { playClip } from '../domain/clip';

const COUNTDOWN = [
  { trackMs: 0, kind: 'count' },
  { trackMs: 1000, kind: 'count' },
  { trackMs: 2000, kind: 'count' },
  { trackMs: 3000, kind: 'go' },
] as const;

/** Plays 3-2-1-go as the clock would, so that the athlete can set the volume against their music. */
export function useTestSound() {
  const { mutate, isPending, data } = useMutation({
    mutationFn: () => playClip(openPlayback, COUNTDOWN),
  });
  return { play: () => mutate(), playing: isPending, failed: data === false };
}
