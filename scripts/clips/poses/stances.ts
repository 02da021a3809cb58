// Positions that many movements pass through. The ankles are at 0, so mid-foot is at 8.
import {
  angles,
  flat,
  fromShoulder,
  hold,
  on,
  onToes,
  type Key,
  type Limb,
  type Pose,
} from '../pose';

export const armsDown = angles(180, 176);
export const armsForward = angles(85);
export const armsBack = angles(230);
export const overhead = angles(0);
/** A bar on the front of the shoulders, elbows high. */
export const rack = fromShoulder(5, 7);
/** Dumbbells on the shoulders. */
export const shouldered = fromShoulder(12, 6);

export const stand = (arm: Limb = armsDown): Pose => ({ lean: 0, arm, leg: on(flat(), 178) });

/** Hips below knees. */
export const squat = (arm: Limb, lean = 30): Pose => ({
  lean,
  nod: -lean * 0.6,
  arm,
  leg: on(flat(), 80, 216),
});

export const quarterSquat = (arm: Limb): Pose => ({
  lean: 14,
  nod: -10,
  arm,
  leg: on(flat(), 136, 208),
});

/** Knees forward, torso upright. */
export const dip = (arm: Limb): Pose => ({ lean: 0, arm, leg: on(flat(), 152, 207) });

/** Ankles, knees and hips all open. */
export const extended = (arm: Limb): Pose => ({ lean: -5, arm, leg: on(onToes(0, 32), 181) });

/** Hips back over upright shins. */
export const hinge = (arm: Limb, lean = 58): Pose => ({
  lean,
  nod: -18,
  arm,
  leg: on(flat(), 140, 184),
});

/** Ready to jump. */
export const loaded: Pose = { lean: 50, nod: -30, arm: armsBack, leg: on(flat(), 122, 208) };

export const airborne = (arm: Limb, height = 22): Pose => ({
  hip: [6, 100 + height],
  lean: 0,
  arm,
  leg: angles(180, 182, 145),
});

/** Jumps the feet apart, catches the weight with `arm`, then steps them together. */
export function splitCatch(rising: Limb, arm: Limb): Key[] {
  const split: Pose = { hip: [2, 76], lean: 2, arm, leg: flat(36), farLeg: onToes(-62, 50) };
  return [
    [
      0.14,
      { hip: [4, 96], lean: 0, arm: rising, leg: onToes(16, 10, 11), farLeg: onToes(-24, 45, 8) },
    ],
    ...hold(0.16, split, 0.3),
    [0.25, { ...split, hip: [-8, 83], leg: onToes(18, 5, 5) }],
    [0.2, { ...split, hip: [-12, 86], leg: flat() }],
    [0.2, { ...split, hip: [-4, 90], leg: flat(), farLeg: onToes(-28, 35, 6) }],
    ...hold(0.2, stand(arm)),
  ];
}
