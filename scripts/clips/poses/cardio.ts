import { toward } from '../../drawing/geometry';
import type { Clips } from '../clip';
import {
  angles,
  ankleAt,
  bothSides,
  flat,
  fromShoulder,
  handAt,
  on,
  onToes,
  type Key,
  type Limb,
  type Pose,
} from '../pose';
import { airBike, CRANK, jumpRope, rower, skiErg } from '../props/machines';
import { extended, hinge, quarterSquat, stand } from './stances';

const rowing = (seat: number, lean: number, arm: Limb): Pose => ({
  hip: [seat, 46],
  lean,
  nod: -lean * 0.6,
  arm,
  leg: ankleAt(2, 30, 40),
});

function pedalling(degrees: number): Pose {
  const pedal = (turn: number): Limb => {
    const [x, y] = toward(CRANK, turn, 16);
    return { at: [x + 3, y + 6], foot: 105 };
  };
  const handle = (turn: number) => handAt(54 - 14 * Math.sin((turn * Math.PI) / 180), 134);
  return {
    hip: [-2, 109],
    lean: 14,
    nod: -8,
    arm: handle(degrees),
    farArm: handle(degrees + 180),
    leg: pedal(degrees),
    farLeg: pedal(degrees + 180),
  };
}

const ropeHands = angles(188, 130);
const ropeLanding: Pose = { lean: 2, arm: ropeHands, leg: on(onToes(0, 12), 164, 196) };
const takeOff: Pose = { lean: 0, arm: angles(188, 138), leg: on(onToes(0, 35), 180) };
/** A hop: the toes leave the floor once the legs are straight. */
const hop = (height: number, airSec: number): Key[] => [
  [0.09, ropeLanding],
  [0.09, takeOff],
  [airSec / 2, { ...takeOff, hip: [3, 101 + height], leg: angles(180, 180, 125) }],
  [airSec / 2, takeOff],
];

const jack = (hipHeight: number, arm: number, elbow: number, stance: number, air = 0): Pose => ({
  hip: [0, hipHeight],
  lean: 0,
  arm: angles(arm, arm - elbow),
  farArm: angles(-arm, elbow - arm),
  leg: ankleAt(stance, 11 + air, 112),
  farLeg: ankleAt(-stance, 11 + air, -112),
});

const guard = fromShoulder(21, 9);
const boxer: Pose = {
  hip: [0, 85],
  lean: 8,
  nod: 6,
  arm: guard,
  farArm: fromShoulder(30, 10),
  leg: onToes(-30, 20),
  farLeg: flat(22),
};

export const cardio: Clips = {
  row: {
    prop: rower,
    keys: [
      [0.75, rowing(-40, 26, angles(108))],
      [0.42, rowing(-80, 12, angles(112))],
      [0.18, rowing(-83.4, -16, angles(122, 108))],
      [0.22, rowing(-83.4, -24, angles(218, 76))],
      [0.35, rowing(-83.4, -14, angles(114))],
      [0.3, rowing(-82, 22, angles(110))],
    ],
  },
  'ski-erg': {
    prop: skiErg,
    keys: [
      [0.45, { ...extended(angles(48, 22)), lean: 6 }],
      [0.3, { ...quarterSquat(angles(130, 65)), lean: 36 }],
      [0.3, hinge(angles(212, 205), 62)],
      [0.45, { ...stand(angles(135, 105)), lean: 16, leg: on(flat(), 166, 184) }],
    ],
  },
  'air-bike': {
    prop: airBike,
    keys: Array.from({ length: 12 }, (_, step): Key => [0.1, pedalling(step * 30)]),
  },
  'single-under': { prop: jumpRope(1, 0.5), keys: hop(8, 0.5) },
  'double-under': { prop: jumpRope(2, 0.25), keys: hop(22, 0.9) },
  'jumping-jack': {
    frontal: true,
    keys: [
      [0.24, jack(90.6, 14, 56, 42)],
      [0.24, jack(105, 92, 10, 26, 9)],
      [0.24, jack(97.8, 172, 0, 9)],
      [0.24, jack(105, 92, 10, 26, 9)],
    ],
  },
  'high-knees': {
    keys: bothSides([
      [
        0.18,
        {
          lean: 0,
          arm: angles(228, 140),
          farArm: angles(140, 40),
          leg: angles(84, 185),
          farLeg: on(onToes(0, 22), 175, 185),
        },
      ],
      [0.18, { hip: [3, 101], lean: 0, arm: angles(186, 95), leg: angles(155, 205, 125) }],
    ]),
  },
  'shadow-boxing': {
    keys: [
      [0.16, { ...boxer, hip: [5, 85], lean: 12, farArm: fromShoulder(61, 9) }],
      [0.18, boxer],
      [
        0.18,
        {
          ...boxer,
          hip: [10, 84],
          lean: 18,
          arm: fromShoulder(61, 9),
          farArm: guard,
          leg: onToes(-30, 50),
        },
      ],
      [0.25, boxer],
      [0.22, { ...boxer, hip: [-5, 80] }],
      [0.22, { ...boxer, hip: [0, 87] }],
      [0.22, { ...boxer, hip: [3, 81] }],
      [0.2, boxer],
    ],
  },
};
