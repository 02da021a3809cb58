import { between, toward, type Point } from '../drawing/geometry';
import { disc, line, polygon, taper, wedge, type Shape } from '../drawing/shapes';
import type { Prop } from './clip';
import { palette } from './palette';
import type { Joints, Skeleton } from './skeleton';

const OUTLINE = 1.1;

/** A rim of the stage's colour keeps a limb readable where it crosses the body. */
const outlined = (shapes: Shape[]) => [
  ...shapes.map((shape) => ({ ...shape, colour: palette.stage, width: shape.width + OUTLINE * 2 })),
  ...shapes,
];

const arm = (colour: string, { root, middle, end }: Joints) => [
  ...outlined(taper(colour, root, 5.6, middle, 4.6)),
  ...outlined([...taper(colour, middle, 4.6, end, 3.7), disc(colour, end, 5)]),
  // Hides the forearm's rim at the elbow.
  ...taper(colour, between(middle, root, 0.2), 4.7, middle, 4.6),
];

const leg = (colour: string, shorts: string, { root, middle, end, tip }: Joints) => [
  ...taper(colour, root, 9, middle, 6.3),
  ...taper(colour, middle, 6.3, end, 4.4),
  ...taper(colour, end, 5, tip, 4.2),
  disc(shorts, root, 10),
  wedge(shorts, root, 10, between(root, middle, 0.62), 8.2),
];

function head({ shoulder, lean, nod }: Skeleton, frontal: boolean) {
  const up = lean + nod;
  const centre = toward(shoulder, up, 22);
  const neck = line(palette.near, 8, shoulder, centre);
  if (frontal) return [neck, disc(palette.near, centre, 11)];
  // The nose shows which way an athlete on the floor or upside down is facing.
  const nose = taper(palette.near, centre, 7, toward(centre, up + 100, 11.5), 1.8);
  return [neck, disc(palette.near, centre, 11), ...nose];
}

function torso(body: Skeleton, frontal: boolean) {
  const { hip, shoulder, lean, curl } = body;
  if (frontal) {
    return [
      polygon(palette.shirt, 6, body.arm.root, body.leg.root, body.farLeg.root, body.farArm.root),
    ];
  }
  const spine = (share: number): Point =>
    toward(between(hip, shoulder, share), lean - 90, curl * Math.sin(share * Math.PI));
  return [line(palette.shirt, 20, ...[0, 0.15, 0.3, 0.45, 0.6, 0.75, 0.96].map(spine))];
}

/** The athlete and their equipment, from back to front. */
export function figureOf(body: Skeleton, prop: ReturnType<Prop>, frontal = false): Shape[] {
  const { near, far, shorts, farShorts } = palette;
  const { behind = [], within = [], inFront = [] } = prop;
  const trunk = [...head(body, frontal), ...torso(body, frontal)];
  const nearSide = [...leg(near, shorts, body.leg), ...within, ...arm(near, body.arm)];
  const athlete = frontal
    ? [...trunk, ...leg(near, shorts, body.farLeg), ...nearSide, ...arm(near, body.farArm)]
    : [...arm(far, body.farArm), ...leg(far, farShorts, body.farLeg), ...trunk, ...nearSide];
  return [...behind, ...athlete, ...inFront];
}
