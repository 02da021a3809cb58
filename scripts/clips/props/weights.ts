import { add, bearing, between, toward, type Point } from '../../drawing/geometry';
import { disc, line, polygon, ring, slab } from '../../drawing/shapes';
import type { Prop } from '../clip';
import { palette } from '../palette';
import type { Joints } from '../skeleton';

const { accent, farAccent, frame, stage } = palette;
const PLATE_RADIUS = 22;

/** Seen end on. The near plate is only a rim, so that it does not hide the athlete's form. */
export const barbell: Prop = ({ arm: { end } }) => ({
  behind: [disc(`${accent}55`, end, PLATE_RADIUS)],
  inFront: [ring(accent, 4, end, PLATE_RADIUS - 2), disc(accent, end, 3.6)],
});

export const barbellFromTheFront: Prop = ({ arm, farArm }) => {
  const [, y] = between(arm.end, farArm.end, 0.5);
  const plates = [-78, 78].map((x) =>
    slab(accent, [x - 5, y - PLATE_RADIUS], [x + 5, y + PLATE_RADIUS]),
  );
  return { within: [line(accent, 4, [-98, y], [98, y]), ...plates] };
};

export const benchAndBarbell: Prop = (body, phase) => {
  const { behind = [], inFront } = barbell(body, phase);
  const legs = [-72, 0].map((x) => line(frame, 6, [x, 3], [x, 36]));
  return { behind: [...legs, slab(frame, [-92, 32], [16, 40]), ...behind], inFront };
};

function dumbbellAt(colour: string, [x, y]: Point) {
  const heads = [x - 12, x + 12].map((at) => slab(colour, [at - 4.5, y - 8], [at + 4.5, y + 8]));
  return [line(colour, 3.5, [x - 12, y], [x + 12, y]), ...heads];
}

export const dumbbells: Prop = ({ arm }) => ({ inFront: dumbbellAt(accent, arm.end) });

/** In the near hand for the first half of the loop and in the far hand for the second. */
export const passedDumbbell: Prop = ({ arm, farArm }, phase) =>
  phase < 0.5
    ? { inFront: dumbbellAt(accent, arm.end) }
    : { behind: dumbbellAt(accent, farArm.end) };

function kettlebellAt(colour: string, hand: Point, direction: number) {
  return [
    ring(colour, 3.2, toward(hand, direction, 6), 7),
    disc(colour, toward(hand, direction, 19), 11.5),
  ];
}

const swung = (colour: string, { middle, end }: Joints) =>
  kettlebellAt(colour, end, bearing(middle, end));

export const kettlebell: Prop = ({ arm }) => ({ within: swung(accent, arm) });

export const gobletKettlebell: Prop = ({ arm }) => ({
  inFront: kettlebellAt(accent, add(arm.end, [1, 5]), 180),
});

export const kettlebells: Prop = ({ arm, farArm }) => ({
  behind: swung(farAccent, farArm),
  within: swung(accent, arm),
});

function ballAt(centre: Point, radius: number) {
  return [disc(stage, centre, radius + 1.2), disc(accent, centre, radius)];
}

export const slamBall: Prop = ({ arm, toss }) => ({ within: ballAt(add(arm.end, toss), 14) });

export const wallBall: Prop = ({ arm, toss }) => ({
  behind: [slab(frame, [72, -3], [82, 300]), slab(accent, [69, 262], [75, 294])],
  within: ballAt(add(add(arm.end, [6, 6]), toss), 16),
});

export const sandbag: Prop = ({ shoulder, lean }) => {
  const corner = (up: number, back: number) => toward(toward(shoulder, lean, up), lean - 90, back);
  return {
    within: [polygon(accent, 10, corner(-2, 13), corner(8, 17), corner(6, 24), corner(-7, 21))],
  };
};
