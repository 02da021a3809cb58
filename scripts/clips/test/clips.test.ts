import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { movements } from '@workout-timer/catalog';
import { describe, expect, test } from 'vitest';
import { distance } from '../../drawing/geometry';
import { extremesOf } from '../../drawing/shapes';
import { figureOf } from '../figure';
import { posesOf } from '../motion';
import { lengths } from '../pose';
import { clips } from '../poses';
import { framesOf } from '../scene';
import { limbNames, limbOf, skeletonOf } from '../skeleton';

const folder = join(__dirname, '../../../apps/mobile/assets/clips');
const files = readdirSync(folder).filter((name) => name.endsWith('.mp4'));
const read = (name) => readFileSync(join(folder, name));

test('every movement has poses and a file, and there are no others', () => {
  expect(Object.keys(clips).sort()).toEqual(movements.map(({ id }) => id).sort());
  expect(files.sort()).toEqual(movements.map(({ clip }) => clip).sort());
});

test('no two movements share a clip', () => {
  expect(new Set(files.map((name) => read(name).toString('base64'))).size).toBe(files.length);
});

test('all the clips take at most 5 MB', () => {
  expect(Buffer.concat(files.map(read)).length).toBeLessThanOrEqual(5_000_000);
});

describe.each(movements)('$id', (movement) => {
  const clip = clips[movement.id];
  const poses = posesOf(clip);
  const bodies = poses.map((pose) => skeletonOf(pose, clip.frontal));

  test('keeps its limbs the same length', () => {
    const errors = bodies.flatMap((body) =>
      limbNames.flatMap((name) => {
        const { root, middle, end } = body[name];
        const [upper, lower] = /arm/i.test(name) ? lengths.arm : lengths.leg;
        return [distance(root, middle) - upper, distance(middle, end) - lower];
      }),
    );
    expect(Math.max(...errors.map(Math.abs))).toBeLessThan(0.001);
  });

  test('keeps planted hands and feet within 2 cm of their spot', () => {
    const slips = poses.flatMap((pose, frame) =>
      limbNames.map((name) => {
        const { tip } = bodies[frame][name];
        return distance(limbOf(pose, name).at ?? tip, tip);
      }),
    );
    expect(Math.max(...slips)).toBeLessThan(2);
  });

  test('sinks no part of the athlete more than 2 cm into the floor', () => {
    const points = bodies.flatMap((body) => figureOf(body, {}, clip.frontal).flatMap(extremesOf));
    expect(Math.min(...points.map(([, y]) => y))).toBeGreaterThan(-2);
  });

  test('stays in frame', () => {
    const outside = framesOf(clip).flatMap(({ shapes, view: { centre, scale, width, height } }) =>
      shapes
        .flatMap(extremesOf)
        .filter(
          ([x, y]) =>
            !(
              Math.abs(x - centre[0]) * scale < width / 2 &&
              Math.abs(y - centre[1]) * scale < height / 2
            ),
        ),
    );
    expect(outside).toEqual([]);
  });

  test('is silent H.264 that can start before it has all loaded, as long as its poses', () => {
    const file = read(movement.clip);
    const header = file.subarray(0, file.indexOf('mdat'));
    expect(header.includes('avc1') && header.includes('moov')).toBe(true);
    expect(header.includes('soun')).toBe(false);
    const frameCount = header.readUInt32BE(header.indexOf('stsz') + 12);
    expect(frameCount).toBe(poses.length * (clip.returns ? 2 : 1));
  });
});
