import type { Point } from './geometry';

/** A picture is a list of shapes, painted first to last. */
export type Shape = { colour: string; width: number } & (
  | { kind: 'line' | 'polygon'; points: readonly Point[] }
  | { kind: 'ring'; centre: Point; radius: number }
);

/** A stroke with round ends and corners. */
export const line = (colour: string, width: number, ...points: Point[]): Shape => ({
  kind: 'line',
  colour,
  width,
  points,
});

/** A filled shape, grown by `rounding` on every side to round its corners. */
export const polygon = (colour: string, rounding: number, ...points: Point[]): Shape => ({
  kind: 'polygon',
  colour,
  width: rounding * 2,
  points,
});

export const ring = (colour: string, width: number, centre: Point, radius: number): Shape => ({
  kind: 'ring',
  colour,
  width,
  centre,
  radius,
});

export const disc = (colour: string, centre: Point, radius: number) =>
  line(colour, radius * 2, centre, centre);

/** A rounded rectangle between its lower left and upper right corners. */
export function slab(colour: string, [left, low]: Point, [right, high]: Point, radius = 3) {
  const [x0, y0, x1, y1] = [left + radius, low + radius, right - radius, high - radius];
  return polygon(colour, radius, [x0, y0], [x1, y0], [x1, y1], [x0, y1]);
}
