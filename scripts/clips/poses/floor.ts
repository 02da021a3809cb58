import type { Clips } from '../clip';
import {
  angles,
  ankleAt,
  bothSides,
  flat,
  handAt,
  hold,
  on,
  onToes,
  type Key,
  type Pose,
} from '../pose';
import { ghd, wallAt } from '../props/rig';

const toes = onToes(-16, 80);
const hands = handAt(124);
const highPlank: Pose = { lean: 70.6, arm: hands, leg: on(toes, 250.6) };
const kneeling = (thigh: number) => on(ankleAt(-40, 22, -80), thigh, -68);

const pikeHands = handAt(93);
const wallHands = handAt(0);

const onBack = { hip: [0, 10], lean: -90, nod: 4 } as const;
const bentKnees = flat(52);
const lyingLong: Pose = { ...onBack, arm: angles(-88), leg: angles(92, 92, 50) };
const faceDown: Pose = {
  hip: [0, 10],
  lean: 90,
  nod: -6,
  arm: angles(93),
  leg: angles(268, 268, 258),
};

/** A hold barely moves: it breathes between two poses. */
const breathing = (pose: Pose, change: Partial<Pose>): Key[] => [
  [1.3, pose],
  [1.3, { ...pose, ...change }],
];

const ghdSeat = { hip: [-8, 108] } as const;
const ghdFeet = ankleAt(76, 104, 10);
const ghdProne = { hip: [8, 108], leg: angles(270, 270, 185) } as const;
const crossedArms = (lean: number) => angles(lean + 160, lean + 10);

export const floorWork: Clips = {
  'push-up': {
    keys: [
      ...hold(0.7, highPlank),
      [0.85, { lean: 91.5, nod: -14, arm: hands, leg: on(toes, 272.5) }],
    ],
  },
  'knee-push-up': {
    keys: [
      ...hold(0.7, { lean: 50.4, arm: handAt(76), leg: kneeling(230.4) }),
      [0.85, { lean: 84, nod: -8, arm: handAt(76), leg: kneeling(264) }],
    ],
  },
  'pike-push-up': {
    keys: [
      ...hold(0.75, { lean: 143.4, arm: pikeHands, leg: on(onToes(-16, 50), 204) }),
      [0.9, { lean: 139, arm: pikeHands, leg: on(onToes(-16, 78), 235) }],
    ],
  },
  'handstand-push-up': {
    prop: wallAt(35, 225),
    keys: [
      ...hold(0.8, { lean: 188, arm: on(wallHands, 185), leg: angles(11, 11, -30) }),
      [1, { lean: 183, arm: on(wallHands, 262, 152), leg: angles(6, 6, -35) }],
    ],
  },
  'glute-bridge': {
    keys: [
      ...hold(0.7, { lean: -114, nod: 26, arm: on(handAt(10), 94.7), leg: flat(38) }, 0.5),
      [0.85, { lean: -90, nod: 2, arm: on(handAt(10), 94.7), leg: flat(38) }],
    ],
  },
  'sit-up': {
    keys: [
      [0.4, { hip: [0, 10], lean: 14, curl: 4, nod: 6, arm: angles(122), leg: bentKnees }],
      [0.5, { hip: [0, 10], lean: -45, curl: 5, nod: 18, arm: angles(50), leg: bentKnees }],
      [0.5, { ...lyingLong, leg: bentKnees }],
      [0.45, { hip: [0, 10], lean: -52, curl: 5, nod: 22, arm: angles(45), leg: bentKnees }],
    ],
  },
  'v-up': {
    keys: [
      [
        0.65,
        { hip: [0, 10], lean: -30, curl: 3, nod: 14, arm: angles(56), leg: angles(24, 24, -10) },
      ],
      ...hold(0.85, lyingLong, 0.15),
    ],
  },
  'hollow-hold': {
    keys: breathing(
      { hip: [0, 10], lean: -75, curl: 5, nod: 18, arm: angles(-66), leg: angles(75, 75, 60) },
      { lean: -73, arm: angles(-63), leg: angles(73, 73, 58) },
    ),
  },
  superman: {
    keys: [
      ...hold(
        0.7,
        { ...faceDown, lean: 76, curl: -4, arm: angles(70), leg: angles(285, 287, 275) },
        0.6,
      ),
      ...hold(0.7, faceDown),
    ],
  },
  plank: {
    keys: breathing(
      { lean: 83.3, arm: on(handAt(165.3), 180, 90), leg: toes },
      { curl: 1.5, nod: 2 },
    ),
  },
  'side-plank': {
    frontal: true,
    keys: breathing(
      {
        lean: 74,
        arm: on(handAt(0), 180, 90),
        farArm: angles(-6),
        leg: angles(254, 254, 268),
        farLeg: angles(250, 250, 262),
      },
      { farArm: angles(-1), nod: -3 },
    ),
  },
  'mountain-climber': {
    keys: bothSides([
      [0.22, { hip: [76, 56], lean: 78, arm: hands, leg: ankleAt(66, 24, 200), farLeg: toes }],
      [0.22, { hip: [75, 65], lean: 88, arm: hands, leg: ankleAt(22, 32, 185) }],
    ]),
  },
  'ghd-sit-up': {
    prop: ghd([74, 104]),
    keys: [
      [0.45, { hip: [-3, 108], lean: -102, curl: -2, arm: angles(-118), leg: ghdFeet }],
      [0.45, { hip: [-10.8, 108], lean: -45, curl: 2, arm: angles(5), leg: ghdFeet }],
      [0.4, { hip: [-10.8, 108], lean: 28, curl: 4, arm: angles(122), leg: ghdFeet }],
      [0.6, { ...ghdSeat, lean: -40, arm: angles(20), leg: ghdFeet }],
    ],
  },
  'back-extension': {
    prop: ghd([-74, 108]),
    keys: [
      ...hold(1, { ...ghdProne, lean: 90, arm: crossedArms(90) }, 0.35),
      [1.2, { ...ghdProne, hip: [10, 108], lean: 150, curl: 4, arm: crossedArms(150) }],
    ],
  },
};
