import type { Clips } from '../clip';
import {
  angles,
  bothSides,
  flat,
  fromShoulder,
  handAt,
  hold,
  on,
  type Limb,
  type Pose,
} from '../pose';
import {
  dumbbells,
  gobletKettlebell,
  kettlebell,
  passedDumbbell,
  slamBall,
  wallBall,
} from '../props/weights';
import { dropToChest, snapUp } from './burpees';
import {
  armsDown,
  dip,
  extended,
  hinge,
  overhead,
  quarterSquat,
  shouldered,
  splitCatch,
  squat,
  stand,
} from './stances';

const hanging = angles(180);
const atTheFloor = (arm: Limb): Pose => ({ lean: 66, nod: -25, arm, leg: on(flat(), 93, 207) });
const backswing = hinge(angles(222), 66);
const atChest = fromShoulder(19, -8);
const underChin = fromShoulder(20, -4);
const freeArm = angles(205, 190);

export const freeWeights: Clips = {
  'dumbbell-snatch': {
    prop: passedDumbbell,
    keys: bothSides([
      [0.6, atTheFloor(angles(184))],
      [0.5, { ...extended(angles(168)), farArm: freeArm }],
      [0.14, { ...extended(fromShoulder(17, -18)), farArm: freeArm }],
      [0.12, { ...dip(fromShoulder(17, 24)), farArm: freeArm }],
      [0.14, { ...quarterSquat(angles(-2)), farArm: freeArm }],
      ...hold(0.35, { ...stand(overhead), farArm: armsDown }),
      [0.45, { ...stand(fromShoulder(22, -4)), farArm: armsDown }],
    ]),
  },
  'dumbbell-split-clean': {
    prop: dumbbells,
    keys: [
      ...hold(0.6, atTheFloor(angles(184)), 0.15),
      [0.55, extended(hanging)],
      ...splitCatch(fromShoulder(20, -24), shouldered),
      [0.25, stand(fromShoulder(24, -28))],
      [0.2, stand(hanging)],
    ],
  },
  'dumbbell-thruster': {
    prop: dumbbells,
    keys: [
      [0.65, squat(shouldered, 24)],
      [0.55, stand(shouldered)],
      ...hold(0.35, stand(overhead)),
      [0.45, stand(shouldered)],
    ],
  },
  'dumbbell-push-press': {
    prop: dumbbells,
    keys: [
      ...hold(0.35, stand(overhead), 0.35),
      ...hold(0.6, stand(shouldered)),
      [0.35, dip(shouldered)],
      [0.2, extended(shouldered)],
    ],
  },
  'dumbbell-deadlift': {
    prop: dumbbells,
    keys: [
      [0.55, atTheFloor(angles(184))],
      [0.5, hinge(hanging, 45)],
      ...hold(0.4, stand(hanging)),
      [0.45, hinge(hanging, 45)],
    ],
  },
  'dumbbell-row': {
    prop: dumbbells,
    keys: [...hold(0.6, hinge(angles(290, 185), 72), 0.2), ...hold(0.8, hinge(hanging, 72), 0.15)],
  },
  'devil-press': {
    prop: dumbbells,
    keys: [
      ...hold(0.35, stand(overhead)),
      [0.4, stand(shouldered)],
      [0.3, hinge(angles(165), 35)],
      ...dropToChest(handAt(30, 8)),
      ...snapUp(handAt(30, 8)),
      [0.4, hinge(angles(215), 70)],
      [0.35, stand(angles(115, 95))],
    ],
  },
  'kettlebell-swing': {
    prop: kettlebell,
    keys: [
      [0.45, stand(angles(4))],
      [0.55, stand(angles(135))],
      [0.35, backswing],
      [0.3, stand(angles(135))],
    ],
  },
  'russian-kettlebell-swing': {
    prop: kettlebell,
    keys: [
      [0.35, stand(angles(92))],
      [0.35, stand(angles(150))],
      [0.35, backswing],
      [0.3, stand(angles(150))],
    ],
  },
  'goblet-squat': {
    prop: gobletKettlebell,
    keys: [[1.1, squat(atChest, 26)], ...hold(0.9, stand(atChest))],
  },
  'wall-ball': {
    prop: wallBall,
    keys: [
      [0.55, squat(underChin, 24)],
      [0.42, stand(underChin)],
      [0.16, extended(angles(22))],
      [0.38, { ...stand(angles(28, 14)), nod: -22, toss: [22, 68] }],
      [0.38, { ...stand(fromShoulder(26, 42)), nod: -10 }],
      [0.2, dip(underChin)],
    ],
  },
  'ball-slam': {
    prop: slamBall,
    keys: [
      [0.4, extended(angles(2))],
      [0.25, { ...quarterSquat(angles(95)), lean: 28 }],
      [0.13, { ...hinge(angles(160), 62), toss: [-12, -33] }],
      ...hold(0.25, { ...atTheFloor(angles(173)), lean: 60 }, 0.15),
      [0.6, stand(fromShoulder(26, -12))],
    ],
  },
};
