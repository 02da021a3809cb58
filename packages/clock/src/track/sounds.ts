import type { CueKind } from '../cue-timeline';

/** `hz` 0 is a gap. */
type Note = { hz: number; ms: number };
export type Sound = { notes: readonly Note[]; level: number };

const note = (hz: number, ms: number): Note => ({ hz, ms });
const gap = (ms: number): Note => ({ hz: 0, ms });
const loud = (...notes: Note[]): Sound => ({ notes, level: 0.9 });

/**
 * Each kind has its own rhythm as well as its own pitch, so that it can be told apart over music.
 * Every note lies between 700 Hz and 2.2 kHz, where a phone's speaker is loudest.
 */
export const cueSounds: Record<CueKind, Sound> = {
  /** One short pip. */
  count: loud(note(880, 120)),
  /** One long, high tone. */
  go: loud(note(1760, 700)),
  /** Two quick pips. */
  interval: loud(note(1320, 160), gap(80), note(1320, 160)),
  /** Three falling notes. */
  rest: loud(note(1480, 200), note(1110, 200), note(740, 350)),
  /** A rising fanfare. */
  finish: loud(note(1047, 180), note(1319, 180), note(1568, 180), note(2093, 900)),
  /** A warble. */
  budget: loud(note(1976, 110), note(1568, 110), note(1976, 110), note(1568, 110)),
};

/** A soft hum before the first 3-2-1: a Bluetooth speaker swallows the first sound that it gets. */
export const leadIn: Sound = { notes: [note(220, 800), gap(200)], level: 0.03 };

export const soundMs = ({ notes }: Sound): number => notes.reduce((sum, { ms }) => sum + ms, 0);

export const cueSoundMs = (kind: CueKind): number => soundMs(cueSounds[kind]);
