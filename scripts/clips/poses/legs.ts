import type { Clips } from '../clip';
import {
  angles,
  bothSides,
  flat,
  hold,
  on,
  onToes,
  shifted,
  type Key,
  type Limb,
  type Pose,
} from '../pose';
import { BOX_HEIGHT, boxAt, wallAt } from '../props/rig';
import { sandbag } from '../props/weights';
import {
  airborne,
  armsBack,
  armsDown,
  armsForward,
  dip,
  extended,
  loaded,
  squat,
  stand,
} from './stances';

const LUNGE = 84;

const lunge = (arm: Limb): Key[] =>
  bothSides(
    [
      [0.55, { hip: [LUNGE - 42, 50], lean: 4, arm, leg: flat(LUNGE), farLeg: onToes(0, 78) }],
      [0.5, { hip: [LUNGE - 14, 83], lean: 10, arm, leg: flat(LUNGE), farLeg: onToes(0, 70) }],
      [
        0.2,
        { hip: [LUNGE - 3, 90], lean: 4, arm, leg: flat(LUNGE), farLeg: onToes(LUNGE - 42, 50, 8) },
      ],
      [0.22, { ...shifted(stand(arm), LUNGE), farLeg: onToes(LUNGE, 15, 5) }],
      [
        0.25,
        { hip: [LUNGE + 16, 90], lean: 2, arm, leg: flat(LUNGE), farLeg: flat(LUNGE + 48, 13) },
      ],
      [
        0.25,
        { hip: [LUNGE + 44, 80], lean: 2, arm, leg: onToes(LUNGE, 35), farLeg: flat(LUNGE * 2) },
      ],
    ],
    LUNGE,
  );

const BOX = 38;
const onBox = flat(BOX + 16, BOX_HEIGHT);
const onTop = shifted(stand(), BOX + 16, BOX_HEIGHT);
const overTheEdge = onToes(BOX - 22, 15, BOX_HEIGHT + 6);
const balancing = angles(165, 120);

/** The near foot on the box, the far one on the floor. */
const straddling: Pose = { hip: [12, 90], lean: 18, arm: balancing, leg: onBox, farLeg: flat() };
const halfWayUp: Pose = {
  hip: [36, 122],
  lean: 20,
  arm: balancing,
  leg: onBox,
  farLeg: onToes(BOX - 30, 40, 34),
};
const footRaised: Pose = {
  hip: [3, 91.5],
  lean: 6,
  arm: balancing,
  leg: overTheEdge,
  farLeg: flat(),
};

const stepDown: Key[] = [
  [0.45, halfWayUp],
  [0.35, straddling],
  [0.28, footRaised],
  [0.35, stand()],
];

const againstWall: Pose = { lean: 0, arm: angles(184), leg: on(flat(), 90, 180) };

export const legs: Clips = {
  'air-squat': { keys: [[0.95, squat(armsForward)], ...hold(0.8, stand())] },
  'jump-squat': {
    keys: [
      [0.4, { ...squat(angles(130, 50), 34), leg: on(flat(), 90, 214) }],
      [0.35, extended(angles(195))],
      [0.22, airborne(angles(205), 26)],
      [0.24, { ...dip(angles(170, 130)), leg: on(onToes(0, 15), 168, 192) }],
    ],
  },
  pistol: {
    keys: bothSides([
      [
        1,
        {
          lean: 42,
          nod: -30,
          arm: armsForward,
          leg: on(flat(), 66, 220),
          farLeg: angles(92, 92, 20),
        },
      ],
      [0.95, { ...stand(armsForward), farLeg: angles(148, 148, 75) }],
      [0.3, stand(angles(120))],
      [0.3, { ...stand(armsForward), leg: angles(148, 148, 75), farLeg: on(flat(), 178) }],
    ]),
  },
  'walking-lunge': { travel: LUNGE * 2, keys: lunge(angles(215, 140)) },
  'sandbag-lunge': { prop: sandbag, travel: LUNGE * 2, keys: lunge(angles(185, -14)) },
  'box-jump': {
    prop: boxAt(BOX),
    keys: [
      [0.5, { ...loaded, arm: armsBack }],
      [0.22, { ...extended(angles(70)), lean: 8 }],
      [0.22, { hip: [18, 138], lean: 24, arm: angles(70), leg: angles(85, 205, 110) }],
      [0.22, { lean: 36, nod: -24, arm: armsForward, leg: on(onBox, 108, 206) }],
      ...hold(0.5, { ...onTop, arm: armsDown }),
      ...stepDown,
    ],
  },
  'box-step-up': {
    prop: boxAt(BOX),
    keys: bothSides([
      [0.35, footRaised],
      [0.25, straddling],
      [0.4, halfWayUp],
      [0.2, { hip: [48, 137], lean: 8, arm: balancing, leg: onBox, farLeg: overTheEdge }],
      ...hold(0.22, onTop, 0.2),
      [0.25, { hip: [48, 137], lean: 8, arm: balancing, leg: onBox, farLeg: overTheEdge }],
      [0.22, halfWayUp],
      ...stepDown.slice(1),
    ]),
  },
  'wall-sit': {
    prop: wallAt(-54, 170),
    keys: [...hold(1, againstWall, 2), [0.9, { ...againstWall, leg: on(flat(), 126, 169) }]],
  },
};
