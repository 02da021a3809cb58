import { bearing, toward, type Point } from '../../drawing/geometry';
import { disc, line, ring, slab } from '../../drawing/shapes';
import type { Prop } from '../clip';
import { palette } from '../palette';

const { accent, frame } = palette;

export const BAR_HEIGHT = 228;
export const DIP_HEIGHT = 128;
export const BOX_HEIGHT = 50;
export const BOX_WIDTH = 56;

export const pullUpBar: Prop = () => ({
  behind: [line(frame, 6, [118, 0], [118, BAR_HEIGHT], [0, BAR_HEIGHT])],
  inFront: [disc(accent, [0, BAR_HEIGHT], 5.5)],
});

export const ringsFrom =
  (anchor: Point): Prop =>
  ({ arm: { end } }) => {
    const up = bearing(end, anchor);
    const [x, y] = anchor;
    return {
      behind: [
        line(accent, 2.2, toward(end, up, 19), anchor),
        line(frame, 6, [x - 45, y], [x + 45, y]),
      ],
      inFront: [ring(accent, 3.4, toward(end, up, 9), 10)],
    };
  };

export const dipBars: Prop = () => {
  const top = DIP_HEIGHT - 5;
  return {
    behind: [-48, 48].map((x) => line(frame, 6, [x, 0], [x, top])),
    within: [line(accent, 5, [-56, top], [56, top])],
  };
};

export const climbingRope: Prop = () => ({
  behind: [line(frame, 6, [-25, 335], [65, 335])],
  within: [line(accent, 4, [20, 332], [20, 8], [27, 2], [52, 2])],
});

export const band: Prop = ({ arm }) => ({
  behind: [line(frame, 7, [125, 0], [125, 185])],
  within: [line(accent, 3, arm.end, [125, 124]), disc(accent, [125, 124], 5)],
});

/** A wall whose face is at `x`, on the side away from the middle. */
export const wallAt =
  (x: number, height: number): Prop =>
  () => ({ behind: [slab(frame, [x < 0 ? x - 10 : x, -3], [x < 0 ? x : x + 10, height])] });

export const boxAt =
  (x: number): Prop =>
  () => ({
    behind: [
      slab(accent, [x, -3], [x + BOX_WIDTH, BOX_HEIGHT]),
      line(palette.stage, 5, [x + 21, 36], [x + 35, 36]),
    ],
  });

/** The hip pad is at the origin, and the feet go between the rollers. */
export const ghd =
  (rollers: Point): Prop =>
  () => {
    const [x, y] = rollers;
    return {
      behind: [line(frame, 6, [0, 80], [0, 3], [x, 3], [x, y + 12]), disc(accent, [0, 84], 15)],
      inFront: [disc(accent, [x, y + 11], 6), disc(accent, [x, y - 11], 6)],
    };
  };
