import type { Clips } from '../clip';
import {
  angles,
  ankleAt,
  flat,
  handAt,
  hold,
  on,
  onToes,
  shifted,
  type Key,
  type Limb,
  type Pose,
} from '../pose';
import { BOX_HEIGHT, BOX_WIDTH, boxAt } from '../props/rig';
import {
  airborne,
  armsDown,
  armsForward,
  dip,
  extended,
  loaded,
  overhead,
  quarterSquat,
  stand,
} from './stances';

const hands = handAt(30);
const feetBack = onToes(-109, 75);

const crouch = (arm: Limb): Pose => ({ lean: 80, nod: -30, arm, leg: on(flat(), 93, 212) });
const hop = (arm: Limb): Pose => ({
  hip: [-22, 72],
  lean: 101,
  nod: -20,
  arm,
  leg: ankleAt(-52, 36, 170),
});
const plank = (arm: Limb): Pose => ({ lean: 72, arm, leg: on(feetBack, 252) });

export const dropToChest = (arm: Limb): Key[] => [
  [0.45, crouch(arm)],
  [0.18, hop(arm)],
  [0.18, plank(arm)],
  [0.32, { lean: 89, nod: -22, arm, leg: on(feetBack, 275) }],
];

export const snapUp = (arm: Limb): Key[] => [
  [0.38, plank(arm)],
  [0.18, hop(arm)],
  [0.18, crouch(arm)],
];

const burpee = [...dropToChest(hands), ...snapUp(hands)];

const JUMP = 150;
const leap: Key[] = [
  [0.35, loaded],
  [0.22, { lean: 32, nod: -20, arm: angles(60), leg: on(onToes(0, 45), 203, 210) }],
  [0.22, { hip: [JUMP * 0.62, 108], lean: 22, arm: angles(50), leg: angles(115, 215) }],
  [0.2, shifted({ lean: 30, nod: -20, arm: angles(100), leg: on(flat(), 130, 176) }, JUMP)],
  [0.2, shifted({ ...loaded, lean: 42, arm: armsForward }, JUMP)],
];

const BOX = 72;
const ON_BOX = BOX + 28;
const PAST_BOX = BOX + 82;
/** As far beyond the box as the start is before it. */
const FAR_SIDE = BOX * 2 + BOX_WIDTH;
const onBox = flat(ON_BOX, BOX_HEIGHT);
const balancing = angles(150, 110);

export const burpees: Clips = {
  burpee: {
    keys: [
      [0.2, airborne(overhead)],
      [0.28, dip(angles(110))],
      ...burpee,
      [0.3, quarterSquat(angles(120))],
      [0.14, extended(angles(40))],
    ],
  },
  'broad-jump': {
    travel: JUMP,
    keys: [[0.6, stand(angles(120))], ...leap],
  },
  'burpee-broad-jump': { travel: JUMP, keys: [...burpee, ...leap] },
  'burpee-box-jump-over': {
    prop: boxAt(BOX),
    travel: FAR_SIDE,
    returns: true,
    keys: [
      ...hold(0.15, stand(), 0.1),
      ...burpee,
      [0.35, loaded],
      [0.2, { lean: 20, arm: angles(70), leg: on(onToes(0, 40), 192, 198) }],
      [0.18, { hip: [46, 134], lean: 30, arm: angles(80), leg: angles(80, 210, 110) }],
      [0.22, { lean: 48, nod: -30, arm: balancing, leg: on(onBox, 98, 208) }],
      [
        0.35,
        {
          hip: [ON_BOX + 10, 110],
          lean: 35,
          nod: -15,
          arm: balancing,
          leg: onBox,
          farLeg: flat(PAST_BOX - 22, 56),
        },
      ],
      [
        0.35,
        {
          hip: [PAST_BOX - 14, 90],
          lean: 15,
          arm: balancing,
          leg: onToes(ON_BOX, 60, BOX_HEIGHT),
          farLeg: flat(PAST_BOX),
        },
      ],
      [
        0.2,
        {
          hip: [PAST_BOX, 91],
          lean: 8,
          arm: balancing,
          leg: onToes(PAST_BOX - 24, 60, 50),
          farLeg: flat(PAST_BOX),
        },
      ],
      [
        0.3,
        {
          hip: [PAST_BOX + 26, 89],
          lean: 3,
          arm: armsDown,
          leg: flat(FAR_SIDE),
          farLeg: onToes(PAST_BOX, 25),
        },
      ],
      [
        0.15,
        {
          hip: [FAR_SIDE - 6, 91],
          lean: 2,
          arm: armsDown,
          leg: flat(FAR_SIDE),
          farLeg: onToes(FAR_SIDE - 22, 25, 6),
        },
      ],
    ],
  },
};
