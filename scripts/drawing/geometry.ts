export type Point = readonly [x: number, y: number];

export const add = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];
export const subtract = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
export const distance = (a: Point, b: Point) => Math.hypot(b[0] - a[0], b[1] - a[1]);

/** The point a `share` of the way from `a` to `b`. */
export const between = (a: Point, b: Point, share: number): Point => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

/** Angles are clock-face degrees with y pointing up: 0 is up, 90 is right, 180 is down. */
export function toward(from: Point, degrees: number, length: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return add(from, [Math.sin(radians) * length, Math.cos(radians) * length]);
}

export const bearing = (from: Point, to: Point) =>
  (Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI;
