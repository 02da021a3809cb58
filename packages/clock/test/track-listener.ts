// Reads a WAV file as a listener would, knowing nothing of how it was made.

const LOUD = 0.1;
/** Sounds further apart than this are two cues. */
const GAP_MS = 100;

export function decodeWav(bytes: Uint8Array) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    tags: [0, 8, 12, 36].map((offset) => file.toString('ascii', offset, offset + 4)),
    statedFileBytes: file.readUInt32LE(4) + 8,
    isPcm: file.readUInt16LE(20) === 1,
    channels: file.readUInt16LE(22),
    sampleRate: file.readUInt32LE(24),
    bytesPerSecond: file.readUInt32LE(28),
    bits: file.readUInt16LE(34),
    samples: new Int16Array(new Uint8Array(file.subarray(44, 44 + file.readUInt32LE(40))).buffer),
  };
}

/** Every loud sound in the file, from its first sample to its last. */
export function beepsIn(bytes: Uint8Array) {
  const { samples, sampleRate } = decodeWav(bytes);
  const perMs = sampleRate / 1000;
  const spans = [];
  for (let index = 0; index < samples.length; index++) {
    if (samples[index] === 0) continue;
    const last = spans.at(-1);
    if (last && index - last.to < GAP_MS * perMs) last.to = index;
    else spans.push({ from: index, to: index });
  }
  return spans
    .map(({ from, to }) => {
      const wave = Array.from(samples.subarray(from, to + 1), (sample) => sample / 0x8000);
      const window = 50 * perMs;
      return {
        atMs: from / perMs,
        ms: wave.length / perMs,
        peak: wave.reduce((peak, value) => Math.max(peak, Math.abs(value)), 0),
        rms: Math.sqrt(wave.reduce((sum, value) => sum + value ** 2, 0) / wave.length),
        edge: Math.max(Math.abs(wave[0]), Math.abs(wave.at(-1))),
        firstHz: pitchOf(wave.slice(0, window), sampleRate),
        lastHz: pitchOf(wave.slice(-window), sampleRate),
      };
    })
    .filter(({ peak }) => peak > LOUD);
}

function pitchOf(wave: number[], sampleRate: number) {
  const crossings = wave.filter((value, index) => index > 0 && value > 0 !== wave[index - 1] > 0);
  return (crossings.length / 2 / wave.length) * sampleRate;
}
