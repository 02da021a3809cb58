import { describe, expect, test } from 'vitest';
import { cuesInTrackTime, cueTimeline, renderTrack } from '../src';
import { beepsIn, decodeWav } from './track-listener';
import { benchmarkRun, emomRun, forTimeRun, tabataRun } from './track-runs';

const wavOf = (cues, fromMs = 0) => Buffer.concat(renderTrack(cues, fromMs));

/** Over music, an ear needs a clear step in pitch or in length. */
const soundAlike = (a, b) =>
  ['firstHz', 'lastHz', 'ms'].every(
    (trait) => Math.max(a[trait] / b[trait], b[trait] / a[trait]) < 1.25,
  );

describe.each([
  { name: 'a 60-minute EMOM', run: emomRun(60), boundaries: 61, endMs: 3_605_000 },
  { name: 'a Tabata', run: tabataRun(), boundaries: 16, endMs: 235_000 },
  { name: 'The Chief', run: benchmarkRun('the-chief'), boundaries: 10, endMs: 1_145_000 },
])('the track of $name', ({ run, boundaries, endMs }) => {
  const cues = cueTimeline(run);
  const wav = wavOf(cuesInTrackTime(run));
  const beeps = beepsIn(wav);

  test('is a well-formed 8 kHz, 16-bit mono WAV', () => {
    const { samples, ...header } = decodeWav(wav);
    expect(header).toEqual({
      tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
      statedFileBytes: wav.length,
      isPcm: true,
      channels: 1,
      sampleRate: 8000,
      bytesPerSecond: 16_000,
      bits: 16,
    });
    expect(44 + samples.length * 2).toBe(wav.length);
  });

  test('has 3-2-1 and a cue at every change, each within 1 ms of its place, to the very end', () => {
    expect(beeps).toHaveLength(boundaries * 4);
    beeps.forEach((beep, index) => expect(Math.abs(beep.atMs - cues[index].atMs)).toBeLessThan(1));
    expect(Math.abs(beeps.at(-1).atMs - endMs)).toBeLessThan(1);
  });

  test('is loud and under 3 kHz, with no clipping and no clicks', () => {
    for (const beep of beeps) {
      expect(beep.rms).toBeGreaterThan(0.5);
      expect(beep.peak).toBeLessThan(0.95);
      expect(beep.edge).toBeLessThan(0.05);
      expect(Math.max(beep.firstHz, beep.lastHz)).toBeLessThan(3000);
    }
  });

  test('sounds the same for cues of one kind, and different for any other', () => {
    beeps.forEach((beep, index) => {
      const alike = cues.filter((_, other) => soundAlike(beep, beeps[other]));
      expect(alike).toEqual(cues.filter(({ kind }) => kind === cues[index].kind));
    });
  });
});

test('no two of the six kinds sound alike, so a block never ends like an interval', () => {
  const kinds = ['count', 'go', 'interval', 'rest', 'finish', 'budget'];
  const beeps = beepsIn(wavOf(kinds.map((kind, index) => ({ kind, trackMs: index * 2000 }))));
  expect(beeps.map((a) => beeps.filter((b) => soundAlike(a, b)).length)).toEqual([
    1, 1, 1, 1, 1, 1,
  ]);
});

test('a countdown is even to the sample', () => {
  const [three, two, one, go] = beepsIn(wavOf(cuesInTrackTime(tabataRun())));
  expect([two.atMs - three.atMs, one.atMs - two.atMs, go.atMs - one.atMs]).toEqual([
    1000, 1000, 1000,
  ]);
});

test('a soft lead-in comes before the first count', () => {
  const { samples } = decodeWav(wavOf(cuesInTrackTime(tabataRun())));
  const peak = Math.max(...samples.subarray(0, 2 * 8000)) / 0x8000;
  expect(peak).toBeGreaterThan(0.01);
  expect(peak).toBeLessThan(0.05);
});

test('a generated For Time plan sounds at its budget', () => {
  const beeps = beepsIn(wavOf(cuesInTrackTime(forTimeRun(5))));
  expect(beeps.map(({ atMs }) => Math.round(atMs))).toEqual([2000, 3000, 4000, 5000, 305_000]);
});

test('a track can start part of the way through a run', () => {
  const [beep] = beepsIn(wavOf([{ kind: 'rest', trackMs: 61_234.5 }], 60_000));
  expect(Math.abs(beep.atMs - 1234.5)).toBeLessThan(1);
});

test('a sound is cut short rather than delay the next', () => {
  const close = [0, 300, 5000].map((trackMs) => ({ kind: 'go', trackMs }));
  expect(beepsIn(wavOf(close)).map(({ atMs, ms }) => [Math.round(atMs), Math.round(ms)])).toEqual([
    [0, 1000],
    [5000, 700],
  ]);
});

test('an hour of track is made of under 1 MB of distinct parts', () => {
  const distinct = [...new Set(renderTrack(cuesInTrackTime(emomRun(60))))];
  expect(distinct.reduce((bytes, part) => bytes + part.length, 0)).toBeLessThan(1_000_000);
});
