import type { Clips } from '../clip';
import {
  angles,
  ankleAt,
  flat,
  fromShoulder,
  handAt,
  hold,
  on,
  onToes,
  type Key,
  type Limb,
  type Pose,
} from '../pose';
import {
  band,
  BAR_HEIGHT,
  climbingRope,
  DIP_HEIGHT,
  dipBars,
  pullUpBar,
  ringsFrom,
} from '../props/rig';

const bar = handAt(0, BAR_HEIGHT);
const longLegs = angles(172, 174, 130);
const levelLegs = angles(88, 88, 60);

const hang: Pose = { lean: 0, arm: on(bar, 2), leg: angles(178, 180, 135) };
const chinOver: Pose = { lean: -10, nod: 6, arm: on(bar, 168, 6), leg: longLegs };
const halfWay: Pose = { lean: -9, arm: on(bar, 92, -28), leg: longLegs };
const arch: Pose = { lean: 14, curl: -3, arm: on(bar, -17), leg: angles(205, 215, 190) };
const hollow: Pose = { lean: -20, curl: 3, nod: 10, arm: on(bar, 24), leg: angles(140, 140, 110) };
const hipsUp: Pose = { lean: -66, nod: 25, arm: on(bar, 72, 38), leg: angles(96, 98, 70) };

const pullUps = (top: Pose, legs?: Pick<Pose, 'leg'>): Key[] => [
  ...hold(0.45, { ...top, ...legs }, 0.15),
  [0.5, { ...halfWay, ...legs }],
  ...hold(0.5, { ...hang, ...legs }, 0.2),
  [0.45, { ...halfWay, ...legs }],
];

const support = (grip: Limb): Pose => ({ lean: 6, arm: on(grip, 184), leg: angles(178, 184, 140) });
const dipped = (grip: Limb): Pose => ({
  lean: 28,
  nod: -16,
  arm: on(grip, 280, 168),
  leg: angles(172, 200, 150),
});
const dips = (grip: Limb): Key[] => [[1, dipped(grip)], ...hold(0.8, support(grip))];

const overBar: Pose = { lean: 52, nod: -25, arm: on(bar, 272, 168), leg: angles(158, 160, 125) };
const aboveBar: Pose = { lean: 18, nod: -10, arm: on(bar, 186), leg: angles(168, 170, 130) };
const besideBar: Pose = { lean: -14, nod: 12, arm: on(bar, 178, 68), leg: angles(135, 138, 110) };

const heels = ankleAt(90, 6, 10);
const rowRings = handAt(-4, 98);

const onRope = (hip: number, hand: number, farHand: number, feet: number, back = 0): Pose => ({
  hip: [2 - back, hip],
  lean: -back * 0.2,
  nod: -10,
  arm: handAt(20, hand),
  farArm: handAt(20, farHand),
  leg: ankleAt(13, feet, 100),
});

const bandStance = { lean: 0, leg: on(flat(), 168, 188), farLeg: onToes(-22, 8) };

export const hangingAndPulling: Clips = {
  'pull-up': { prop: pullUpBar, keys: pullUps(chinOver) },
  'chest-to-bar-pull-up': {
    prop: pullUpBar,
    keys: pullUps({ lean: -20, curl: -3, arm: on(bar, 204, 54), leg: angles(172, 180, 135) }),
  },
  'l-pull-up': {
    prop: pullUpBar,
    keys: pullUps(chinOver, { leg: levelLegs }),
  },
  'bar-muscle-up': {
    prop: pullUpBar,
    keys: [
      ...hold(0.5, aboveBar, 0.35),
      [0.45, overBar],
      [0.3, besideBar],
      [0.35, hollow],
      [0.45, arch],
      [0.4, hollow],
      [0.25, hipsUp],
      [0.18, besideBar],
      [0.2, overBar],
    ],
  },
  'ring-muscle-up': {
    prop: ringsFrom([0, 328]),
    keys: [
      ...hold(0.55, support(bar), 0.35),
      [0.5, dipped(bar)],
      [0.3, besideBar],
      [0.35, hollow],
      [0.45, arch],
      [0.4, hollow],
      [0.25, hipsUp],
      [0.18, besideBar],
      [0.22, dipped(bar)],
    ],
  },
  'ring-row': {
    prop: ringsFrom([55, 180]),
    keys: [
      ...hold(0.75, { lean: -53, arm: rowRings, leg: on(heels, 127) }, 0.2),
      ...hold(0.9, { lean: -72, arm: rowRings, leg: on(heels, 108) }, 0.15),
    ],
  },
  'band-row': {
    prop: band,
    keys: [
      ...hold(0.6, { ...bandStance, arm: angles(215, 92) }, 0.35),
      [1.1, { ...bandStance, arm: fromShoulder(59, -19) }],
    ],
  },
  'rope-climb': {
    prop: climbingRope,
    keys: [
      [0.55, onRope(102, 200, 194, 68, 18)],
      [0.65, onRope(153, 200, 194, 68)],
      [0.25, onRope(153, 258, 194, 68)],
      [0.25, onRope(153, 258, 252, 68)],
      [0.55, onRope(160, 258, 252, 126, 18)],
      [0.65, onRope(211, 258, 252, 126)],
      ...hold(0.35, onRope(211, 312, 252, 126), 0.15),
      [0.35, onRope(190, 226, 252, 107)],
      [0.35, onRope(160, 226, 194, 77)],
      [0.35, onRope(128, 166, 194, 45)],
      [0.35, onRope(93, 166, 194, 8)],
      [0.3, onRope(93, 200, 194, 8)],
    ],
  },
  'ring-dip': { prop: ringsFrom([0, 250]), keys: dips(handAt(0, 135)) },
  dip: { prop: dipBars, keys: dips(handAt(0, DIP_HEIGHT + 2)) },
  'toes-to-bar': {
    prop: pullUpBar,
    keys: [
      [0.35, { lean: -56, curl: 6, nod: 22, arm: on(bar, 32), leg: angles(0, -2, -55) }],
      [0.4, { ...hollow, lean: -28, leg: angles(105, 112, 80) }],
      [0.45, arch],
      [0.4, { ...hollow, lean: -28, leg: angles(105, 112, 80) }],
    ],
  },
  'knees-to-elbows': {
    prop: pullUpBar,
    keys: [
      [0.45, { lean: -84, curl: 6, nod: 30, arm: on(bar, 48, 10), leg: angles(-38, 85) }],
      [0.5, { ...hollow, leg: angles(85, 175) }],
      ...hold(0.45, hang, 0.2),
      [0.4, { ...hollow, leg: angles(85, 175) }],
    ],
  },
  'hanging-knee-raise': {
    prop: pullUpBar,
    keys: [
      ...hold(0.75, { lean: -9, curl: 2, arm: on(bar, 9), leg: angles(62, 178) }, 0.2),
      ...hold(1, hang, 0.2),
    ],
  },
};
