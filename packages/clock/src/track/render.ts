import type { CueKind } from '../cue-timeline';
import { cueSounds, leadIn, soundMs, type Sound } from './sounds';
import { bytesIn, synthesise, wavHeader, type WavPart } from './wav';

type PlacedCue = { trackMs: number; kind: CueKind };
type PlacedSound = { atMs: number; sound: Sound };

const LONGEST_SILENCE_BYTES = bytesIn(10_000);

/**
 * A WAV file that starts at `fromMs` and ends with the last cue, as parts to write one after
 * another. Equal parts are the same object, so an hour of track takes under 1 MB of memory.
 */
export function renderTrack(cues: readonly PlacedCue[], fromMs = 0): WavPart[] {
  const sounds = placeSounds(cues, fromMs);
  const bytesOf = once(synthesise);
  const silence = once((length: number) => new Uint8Array(length));
  const parts: WavPart[] = [];
  let written = 0;
  const write = (part: WavPart) => {
    parts.push(part);
    written += part.length;
  };

  sounds.forEach(({ atMs, sound }, index) => {
    const start = bytesIn(atMs);
    while (written < start) write(silence(Math.min(start - written, LONGEST_SILENCE_BYTES)));

    // A sound gives way to the next, which must start on time.
    const room = bytesIn(sounds[index + 1]?.atMs ?? Infinity) - start;
    const bytes = bytesOf(sound);
    write(bytes.length > room ? bytes.slice(0, room) : bytes);
  });
  return [wavHeader(written), ...parts];
}

function placeSounds(cues: readonly PlacedCue[], fromMs: number): PlacedSound[] {
  const sounds = cues.map((cue) => ({ atMs: cue.trackMs - fromMs, sound: cueSounds[cue.kind] }));
  const leadInAtMs = (sounds[0]?.atMs ?? 0) - soundMs(leadIn);
  const opensWithCountdown = cues[0]?.kind === 'count' && leadInAtMs >= 0;
  return opensWithCountdown ? [{ atMs: leadInAtMs, sound: leadIn }, ...sounds] : sounds;
}

function once<Key>(make: (key: Key) => WavPart): (key: Key) => WavPart {
  const made = new Map<Key, WavPart>();
  return (key) => {
    const part = made.get(key) ?? make(key);
    made.set(key, part);
    return part;
  };
}
