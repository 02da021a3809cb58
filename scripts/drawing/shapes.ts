import { bearing, toward, type Point } from './geometry';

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

/** A stroke with flat ends that narrows from one radius to another. */
export function wedge(
  colour: string,
  from: Point,
  fromRadius: number,
  to: Point,
  toRadius: number,
) {
  const across = bearing(from, to) + 90;
  const sides = [
    toward(from, across, fromRadius),
    toward(to, across, toRadius),
    toward(to, across, -toRadius),
    toward(from, across, -fromRadius),
  ];
  return polygon(colour, 0, ...sides);
}

/** A wedge with round ends. */
export function taper(...[colour, from, fromRadius, to, toRadius]: Parameters<typeof wedge>) {
  return [
    wedge(colour, from, fromRadius, to, toRadius),
    disc(colour, from, fromRadius),
    disc(colour, to, toRadius),
  ];
}

/** The shape reflected in the upright line through `axis`. */
export function mirrored(shape: Shape, axis: number): Shape {
  const reflect = ([x, y]: Point): Point => [2 * axis - x, y];
  return shape.kind === 'ring'
    ? { ...shape, centre: reflect(shape.centre) }
    : { ...shape, points: shape.points.map(reflect) };
}

/** Points that reach as far up, down, left and right as the shape does. */
export function extremesOf(shape: Shape): Point[] {
  const [centres, radius] =
    shape.kind === 'ring' ? [[shape.centre], shape.radius] : [shape.points, 0];
  const reach = radius + shape.width / 2;
  return centres.flatMap(([x, y]): Point[] => [
    [x - reach, y - reach],
    [x + reach, y + reach],
  ]);
}
