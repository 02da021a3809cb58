import type { Point } from '../drawing/geometry';
import type { Picture } from '../drawing/painter';
import { extremesOf, line, mirrored, slab, type Shape } from '../drawing/shapes';
import type { Clip } from './clip';
import { figureOf } from './figure';
import { posesOf } from './motion';
import { palette } from './palette';
import { skeletonOf } from './skeleton';

export const WIDTH = 720;
export const HEIGHT = 540;
const FLOOR_PX = 44;
const MARGIN_PX = 26;
const CLOSEST_PX_PER_CM = 2.7;

const followed = ({ travel = 0, returns }: Clip) => (returns ? 0 : travel);

/** Marks that slide past show that the athlete is covering ground. */
function floorOf(travel: number): Shape[] {
  const floor = slab(palette.floor, [-1000, -100], [1000, 0]);
  if (travel === 0) return [floor];
  const gap = Math.abs(travel) / Math.round(Math.abs(travel) / 70);
  const marks = Array.from({ length: 21 }, (_, index) => (index - 10) * gap);
  return [floor, ...marks.map((x) => line(palette.frame, 3, [x, -9], [x + 18, -9]))];
}

/** The closest steady shot that holds all the points. */
function shotOf(points: readonly Point[]) {
  const left = points.reduce((least, [x]) => Math.min(least, x), Infinity);
  const right = points.reduce((most, [x]) => Math.max(most, x), -Infinity);
  const top = points.reduce((most, [, y]) => Math.max(most, y), 0);
  const scale = Math.min(
    CLOSEST_PX_PER_CM,
    (WIDTH - 2 * MARGIN_PX) / (right - left),
    (HEIGHT - FLOOR_PX - MARGIN_PX) / top,
  );
  return { scale, x: (left + right) / 2, y: (HEIGHT / 2 - FLOOR_PX) / scale };
}

/** The athlete and their equipment in every frame, and the camera's view of them. */
export function framesOf(clip: Clip) {
  const { prop, frontal, travel = 0, returns } = clip;
  const outward = posesOf(clip).map((pose, index, { length }) => {
    const body = skeletonOf(pose, frontal);
    const phase = index / length;
    return {
      shapes: figureOf(body, prop?.(body, phase) ?? {}, frontal),
      pan: followed(clip) * phase,
    };
  });
  const homeward = outward.map(({ shapes, pan }) => ({
    shapes: shapes.map((shape) => mirrored(shape, travel / 2)),
    pan,
  }));
  const frames = returns ? [...outward, ...homeward] : outward;
  const shot = shotOf(
    frames.flatMap(({ shapes, pan }) =>
      shapes.flatMap(extremesOf).map(([x, y]): Point => [x - pan, y]),
    ),
  );
  return frames.map(({ shapes, pan }) => ({
    shapes,
    view: {
      width: WIDTH,
      height: HEIGHT,
      scale: shot.scale,
      centre: [shot.x + pan, shot.y] as const,
    },
  }));
}

export const picturesOf = (clip: Clip): Picture[] =>
  framesOf(clip).map(({ view, shapes }) => ({
    view,
    background: palette.stage,
    shapes: [...shapes, ...floorOf(followed(clip))],
  }));
