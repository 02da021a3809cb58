import { bearing, distance, subtract, type Point } from '../drawing/geometry';
import type { Clip } from './clip';
import { shifted, type Limb, type Pose } from './pose';
import { limbOf, perLimb, skeletonOf, type LimbName, type Skeleton } from './skeleton';

export const FPS = 30;

type Stop = { atSec: number; pose: Pose; body: Skeleton };
/** The two keys on either side of a moment. */
type Span = readonly [before: Stop, from: Stop, to: Stop, after: Stop];

const asItIs = (change: number) => change;
const shortestTurn = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** A monotone cubic: it flows through a key, rests where a value turns back, never overshoots. */
function curveAt(span: Span, atSec: number, read: (stop: Stop) => number, wrap = asItIs) {
  const [before, from, to, after] = span;
  const slope = (a: Stop, b: Stop) => wrap(read(b) - read(a)) / (b.atSec - a.atSec);
  const tangent = (a: number, b: number) => (a * b > 0 ? (2 * a * b) / (a + b) : 0);
  const middle = slope(from, to);
  const [start, end] = [tangent(slope(before, from), middle), tangent(middle, slope(to, after))];
  const seconds = to.atSec - from.atSec;
  const t = (atSec - from.atSec) / seconds;
  const speed = middle * t * (3 - 2 * t) + start * (1 - t) ** 2 + end * t * (t - 1);
  return read(from) + speed * t * seconds;
}

function poseAt(span: Span, atSec: number): Pose {
  const value = (read: (stop: Stop) => number) => curveAt(span, atSec, read);
  const angle = (read: (stop: Stop) => number) => curveAt(span, atSec, read, shortestTurn);
  const point = (read: (stop: Stop) => Point): Point => [
    value((stop) => read(stop)[0]),
    value((stop) => read(stop)[1]),
  ];

  function limbAt(name: LimbName): Limb {
    const [from, to] = [limbOf(span[1].pose, name), limbOf(span[2].pose, name)];
    const upperOf = ({ body }: Stop) => bearing(body[name].root, body[name].middle);
    const lowerOf = ({ body }: Stop) => bearing(body[name].middle, body[name].end);
    const upper = angle(upperOf);
    const angles: Point = [upper, upper + value((s) => shortestTurn(lowerOf(s) - upperOf(s)))];
    const foot = angle(({ body }) => bearing(body[name].end, body[name].tip));

    if (from.offset || to.offset) {
      return { offset: point(({ body }) => subtract(body[name].end, body[name].root)) };
    }
    if (!from.at || !to.at) return { angles, foot };
    const at = point(({ pose, body }) => limbOf(pose, name).at ?? body[name].tip);
    const carries = (from.angles || to.angles) && distance(from.at, to.at) < 0.01;
    return carries ? { at, angles, foot } : { at, foot };
  }

  return {
    hip: point(({ body }) => body.hip),
    lean: angle(({ body }) => body.lean),
    nod: value(({ body }) => body.nod),
    curl: value(({ body }) => body.curl),
    bow: value(({ pose }) => pose.bow ?? 0),
    toss: point(({ body }) => body.toss),
    ...perLimb(limbAt),
  };
}

/** The pose in every frame of one loop, starting on the first key. */
export function posesOf({ keys, travel = 0, frontal }: Clip): Pose[] {
  let clock = 0;
  // The laps on either side let the curves run smoothly through the seam of the loop.
  const stops = [-1, 0, 1].flatMap((lap) =>
    keys.map(([seconds, key]): Stop => {
      const pose = shifted(key, lap * travel);
      clock += seconds;
      return { atSec: clock, pose, body: skeletonOf(pose, frontal) };
    }),
  );
  const loopSec = clock / 3;
  const startSec = stops[keys.length]?.atSec ?? 0;
  const count = Math.round(loopSec * FPS);

  return Array.from({ length: count }, (_, frame) => {
    const atSec = startSec + (frame / count) * loopSec;
    const next = stops.findIndex((stop) => stop.atSec > atSec);
    const [before, from, to, after] = stops.slice(next - 2);
    if (!before || !from || !to || !after) throw new Error('A clip needs at least two keys.');
    return poseAt([before, from, to, after], atSec);
  });
}
