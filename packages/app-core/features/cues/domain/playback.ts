import type { WavPart } from '@workout-timer/clock';

export type StoredWav = { uri: string; remove: () => void };

/** One loaded sound file. Any call but `release` may throw. */
export type Playback = {
  isReady: () => boolean;
  isPaused: () => boolean;
  positionMs: () => number;
  seek: (toMs: number) => Promise<void>;
  play: () => void;
  pause: () => void;
  release: () => void;
};

export type PlaybackEvent = 'changed' | 'ended' | 'broke';

export type OpenPlayback = (
  parts: readonly WavPart[],
  onEvent: (event: PlaybackEvent) => void,
) => Promise<Playback>;
