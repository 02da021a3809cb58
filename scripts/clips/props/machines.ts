import { between, toward, type Point } from '../../drawing/geometry';
import { disc, line, ring, slab } from '../../drawing/shapes';
import type { Prop } from '../clip';
import { palette } from '../palette';

const { accent, farAccent, frame, stage } = palette;

function fan(centre: Point, radius: number, turns: number) {
  const blades = [0, 60, 120].map((degrees) => {
    const direction = degrees + turns * 360;
    return line(
      farAccent,
      3,
      toward(centre, direction, radius),
      toward(centre, direction, -radius),
    );
  });
  return [
    disc(stage, centre, radius),
    ...blades,
    ring(accent, 5, centre, radius),
    disc(accent, centre, 4),
  ];
}

export const rower: Prop = ({ hip: [x], arm }, phase) => ({
  behind: [
    line(frame, 6, [-112, 3], [-106, 27], [30, 27], [62, 52], [78, 3]),
    line(frame, 5, [4, 20], [22, 42]),
    slab(accent, [x - 15, 30], [x + 13, 37]),
    line(accent, 1.8, arm.end, [60, 72]),
    ...fan([68, 52], 24, phase),
  ],
  inFront: [disc(accent, arm.end, 3.4)],
});

export const skiErg: Prop = ({ arm }, phase) => ({
  behind: [
    line(frame, 8, [82, 0], [82, 216], [66, 222]),
    line(accent, 1.8, arm.end, [66, 220]),
    disc(accent, [66, 221], 5),
    ...fan([82, 32], 23, phase),
  ],
  inFront: [disc(accent, arm.end, 3.4)],
});

export const CRANK: Point = [26, 32];

export const airBike: Prop = ({ arm, farArm, leg, farLeg }, phase) => {
  const pivot: Point = [66, 62];
  const pedal = (toe: Point): Point => [toe[0] - 3, toe[1] - 6];
  return {
    behind: [
      line(farAccent, 4, pivot, farArm.end),
      line(farAccent, 3.5, CRANK, pedal(farLeg.tip)),
      line(frame, 7, [-28, 3], [100, 3]),
      line(frame, 7, [-12, 3], CRANK, [-3, 95]),
      line(frame, 7, CRANK, [84, 42], [96, 3]),
      slab(accent, [-18, 93], [10, 100]),
      ...fan([84, 42], 31, phase),
      line(accent, 3.5, CRANK, pedal(leg.tip)),
      disc(accent, CRANK, 6),
    ],
    within: [line(accent, 4, pivot, arm.end)],
  };
};

function sledAt(x: number) {
  return [
    line(frame, 5, [x - 4, 3], [x + 66, 3], [x + 74, 10]),
    line(frame, 5, [x, 3], [x, 108]),
    line(frame, 4, [x + 35, 3], [x + 35, 50]),
    ...[7, 17, 27].map((y) => slab(accent, [x + 12, y], [x + 58, y + 8.5])),
  ];
}

export const pushedSled: Prop = ({ arm }) => ({ behind: sledAt(arm.end[0]) });

export const pulledSled: Prop = ({ arm }) => {
  const [x] = arm.end;
  return {
    behind: sledAt(x + 105),
    within: [line(accent, 2.6, arm.end, [x + 105, 22])],
  };
};

/** Seen from the side the rope is a narrow loop. It is under the feet at `firstPass` of the loop. */
export const jumpRope =
  (turns: number, firstPass: number): Prop =>
  ({ arm: { end } }, phase) => {
    const direction = 180 + (phase - firstPass) * turns * 360;
    const tip = toward(end, direction, 104);
    const points = Array.from({ length: 33 }, (_, step): Point => {
      const around = (step / 32) * 2 * Math.PI;
      const out = Math.sin(around / 2);
      const [x, y] = toward(between(end, tip, out), direction + 90, 15 * Math.sin(around) * out);
      return [x, Math.max(y, 1.2)];
    });
    return { inFront: [line(accent, 2.2, ...points), disc(accent, end, 3.2)] };
  };
