import type { Clips } from '../clip';
import { angles, bothSides, flat, handAt, onToes, type Pose } from '../pose';
import { pulledSled, pushedSled } from '../props/machines';
import { kettlebells } from '../props/weights';

const armAhead = angles(150, 55);
const armBehind = angles(232, 145);
const armPassing = angles(192, 100);

const carrying = { lean: 1, arm: angles(182), farArm: angles(176) };
const pushing = { lean: 54, nod: -8, arm: angles(102, 92) };
const pulling = { lean: -22, nod: 16, arm: angles(128) };
const crawling = { lean: 82, nod: -15 };
const inverted = (x: number): Pick<Pose, 'hip' | 'lean' | 'nod'> => ({
  hip: [x + 5, 116],
  lean: 185,
  nod: -25,
});

/** Each clip is one step, done on both sides. */
export const travelling: Clips = {
  run: {
    travel: 220,
    keys: bothSides(
      [
        [
          0.1,
          {
            hip: [-14, 89],
            lean: 8,
            arm: armBehind,
            farArm: armAhead,
            leg: flat(),
            farLeg: angles(200, 285),
          },
        ],
        [0.09, { hip: [12, 85], lean: 9, arm: armPassing, leg: flat(), farLeg: angles(158, 275) }],
        [
          0.12,
          {
            hip: [46, 91],
            lean: 9,
            arm: armAhead,
            farArm: armBehind,
            leg: onToes(0, 55),
            farLeg: angles(122, 215),
          },
        ],
        [
          0.085,
          {
            hip: [70, 96],
            lean: 8,
            arm: armAhead,
            farArm: armBehind,
            leg: angles(208, 255),
            farLeg: angles(135, 185, 100),
          },
        ],
      ],
      110,
    ),
  },
  'backward-run': {
    travel: -140,
    keys: bothSides(
      [
        [
          0.11,
          {
            hip: [26, 92],
            lean: 4,
            arm: armAhead,
            farArm: armBehind,
            leg: onToes(0, 35),
            farLeg: onToes(52, 22, 5),
          },
        ],
        [
          0.12,
          {
            hip: [4, 88],
            lean: 4,
            arm: armPassing,
            leg: onToes(0, 12),
            farLeg: onToes(-16, 55, 14),
          },
        ],
        [
          0.13,
          {
            hip: [-24, 92],
            lean: 3,
            arm: armBehind,
            farArm: armAhead,
            leg: onToes(0, 22),
            farLeg: onToes(-66, 55, 14),
          },
        ],
      ],
      -70,
    ),
  },
  'farmers-carry': {
    prop: kettlebells,
    travel: 104,
    keys: bothSides(
      [
        [0.26, { ...carrying, hip: [-22, 89], leg: flat(), farLeg: onToes(-52, 28) }],
        [0.26, { ...carrying, hip: [4, 91.9], leg: flat(), farLeg: onToes(-2, 18, 6) }],
      ],
      52,
    ),
  },
  'sled-push': {
    prop: pushedSled,
    travel: 100,
    keys: bothSides(
      [
        [0.28, { ...pushing, hip: [24, 75], leg: onToes(0, 30), farLeg: onToes(-50, 62) }],
        [0.28, { ...pushing, hip: [49, 76], leg: onToes(0, 42), farLeg: onToes(0, 60, 12) }],
      ],
      50,
    ),
  },
  'sled-pull': {
    prop: pulledSled,
    travel: -80,
    keys: bothSides(
      [
        [0.32, { ...pulling, hip: [-14, 72], leg: flat(), farLeg: flat(40) }],
        [0.32, { ...pulling, hip: [-34, 73], leg: flat(), farLeg: onToes(0, 12, 8) }],
      ],
      -40,
    ),
  },
  'bear-crawl': {
    travel: 64,
    keys: bothSides(
      [
        [
          0.28,
          {
            ...crawling,
            hip: [0, 56],
            arm: handAt(36),
            farArm: handAt(68),
            leg: onToes(-36, 75),
            farLeg: onToes(-68, 80),
          },
        ],
        [
          0.28,
          {
            ...crawling,
            hip: [16, 57],
            arm: handAt(68, 14),
            farArm: handAt(68),
            leg: onToes(-36, 80),
            farLeg: onToes(-36, 80, 8),
          },
        ],
      ],
      32,
    ),
  },
  'handstand-walk': {
    travel: 56,
    keys: bothSides(
      [
        [
          0.24,
          {
            ...inverted(0),
            arm: handAt(14),
            farArm: handAt(-14),
            leg: angles(14, 24, 0),
            farLeg: angles(4, 12, -10),
          },
        ],
        [
          0.24,
          {
            ...inverted(14),
            hip: [19, 118.5],
            arm: handAt(14),
            farArm: handAt(14, 14),
            leg: angles(9, 18, -5),
          },
        ],
      ],
      28,
    ),
  },
};
