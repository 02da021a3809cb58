import { soundMs, type Sound } from './sounds';

/** Bytes that a Blob or a file can take as they are. */
export type WavPart = Uint8Array<ArrayBuffer>;

// 8 kHz, 16-bit mono: about 1 MB a minute.
const SAMPLE_RATE = 8000;
const SAMPLE_BYTES = 2;
const FULL_SCALE = 0x7fff;
/** Long enough that a note does not click, short enough that it starts on the beat. */
const RAMP_MS = 4;

const samplesIn = (ms: number) => Math.round((ms * SAMPLE_RATE) / 1000);

export const bytesIn = (ms: number): number => samplesIn(ms) * SAMPLE_BYTES;

export function wavHeader(dataBytes: number): WavPart {
  const text = (chars: string) => [...chars].map((char) => char.charCodeAt(0));
  const uint16 = (value: number) => [value & 0xff, (value >>> 8) & 0xff];
  const uint32 = (value: number) => [...uint16(value), ...uint16(value >>> 16)];
  const [pcm, mono] = [1, 1];
  return Uint8Array.from([
    ...[...text('RIFF'), ...uint32(36 + dataBytes), ...text('WAVE')],
    ...[...text('fmt '), ...uint32(16), ...uint16(pcm), ...uint16(mono), ...uint32(SAMPLE_RATE)],
    ...[...uint32(SAMPLE_RATE * SAMPLE_BYTES), ...uint16(SAMPLE_BYTES), ...uint16(16)],
    ...[...text('data'), ...uint32(dataBytes)],
  ]);
}

export function synthesise(sound: Sound): WavPart {
  const samples = new DataView(new ArrayBuffer(bytesIn(soundMs(sound))));
  const rampLength = samplesIn(RAMP_MS);
  let offset = 0;
  for (const { hz, ms } of sound.notes) {
    const length = samplesIn(ms);
    for (let index = 0; index < length; index++) {
      const ramp = Math.min(1, index / rampLength, (length - 1 - index) / rampLength);
      const wave = Math.sin((2 * Math.PI * hz * index) / SAMPLE_RATE);
      samples.setInt16(offset, Math.round(wave * ramp * sound.level * FULL_SCALE), true);
      offset += SAMPLE_BYTES;
    }
  }
  return new Uint8Array(samples.buffer);
}
