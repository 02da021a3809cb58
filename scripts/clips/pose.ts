// The language of the pose tables. Lengths are centimetres from a spot on the floor, and the
// athlete faces right. Angles are clock-face degrees: 0 up, 90 forward, 180 down, -90 back.
import { add, toward, type Point } from '../drawing/geometry';

export const lengths = { torso: 52, arm: [32, 30], leg: [44, 43], foot: 16 } as const;
/** How far the centre of a hand or foot is from the surface that it rests on. */
const REST = 5;

/** Set by its angles, or by where its hand or toe is. With both, it carries the body. */
export type Limb = {
  /** Directions of the upper and the lower half, pointing away from the body. */
  angles?: readonly [upper: number, lower: number];
  at?: Point;
  /** Where the hand is, measured from the shoulder. */
  offset?: Point;
  /** Direction from ankle to toe. */
  foot?: number;
};

export type Pose = {
  /** Left out when a limb carries the body. */
  hip?: Point;
  /** Direction from hip to shoulder. */
  lean: number;
  /** Degrees that the head tips toward the chest. */
  nod?: number;
  /** How far the back is rounded; negative arches it. */
  curl?: number;
  /** Degrees that an athlete seen from the front leans toward the viewer. */
  bow?: number;
  /** How far a thrown ball is from the hands. */
  toss?: Point;
  arm: Limb;
  leg: Limb;
  /** The far limbs do as the near ones unless they are given. */
  farArm?: Limb;
  farLeg?: Limb;
};

/** A pose, and the seconds it takes to get there from the one before. The last leads to the first. */
export type Key = readonly [seconds: number, pose: Pose];

export const angles = (upper: number, lower = upper, foot?: number): Limb => ({
  angles: [upper, lower],
  foot,
});
export const handAt = (x: number, y = REST): Limb => ({ at: [x, y] });
export const fromShoulder = (x: number, y: number): Limb => ({ offset: [x, y] });
export const ankleAt = (x: number, y: number, foot: number): Limb => ({
  at: toward([x, y], foot, lengths.foot),
  foot,
});

/** The foot that stood flat with its ankle at `x`, now with its heel raised by `degrees`. */
export const onToes = (x: number, degrees: number, height = 0): Limb => ({
  at: [x + lengths.foot, height + REST],
  foot: 90 + degrees,
});
export const flat = (x = 0, height = 0) => onToes(x, 0, height);

/** A planted limb that carries the body: the hips are wherever its angles put them. */
export const on = (planted: Limb, upper: number, lower = upper): Limb => ({
  ...planted,
  angles: [upper, lower],
});

export function shifted(pose: Pose, x: number, y = 0): Pose {
  const move = (limb: Limb): Limb => ({ ...limb, at: limb.at && add(limb.at, [x, y]) });
  return {
    ...pose,
    hip: pose.hip && add(pose.hip, [x, y]),
    arm: move(pose.arm),
    leg: move(pose.leg),
    farArm: move(pose.farArm ?? pose.arm),
    farLeg: move(pose.farLeg ?? pose.leg),
  };
}

const otherSide = (pose: Pose): Pose => ({
  ...pose,
  arm: pose.farArm ?? pose.arm,
  leg: pose.farLeg ?? pose.leg,
  farArm: pose.arm,
  farLeg: pose.leg,
});

/** The keys, then the same on the other side, one `step` further on. */
export const bothSides = (keys: readonly Key[], step = 0): Key[] => [
  ...keys,
  ...keys.map(([seconds, pose]): Key => [seconds, shifted(otherSide(pose), step)]),
];

/** Moves to a pose and stays there for a beat. */
export const hold = (seconds: number, pose: Pose, beat = 0.25): Key[] => [
  [seconds, pose],
  [beat, pose],
];
