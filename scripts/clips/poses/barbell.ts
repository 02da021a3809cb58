import type { Clips } from '../clip';
import { angles, ankleAt, flat, fromShoulder, hold, on, type Key, type Pose } from '../pose';
import { barbell, barbellFromTheFront, benchAndBarbell } from '../props/weights';
import {
  dip,
  extended,
  hinge,
  overhead,
  quarterSquat,
  rack,
  splitCatch,
  squat,
  stand,
} from './stances';

const setUp: Pose = { lean: 64, nod: -25, arm: angles(186), leg: on(flat(), 108, 195) };
const atKnees = hinge(angles(190), 52);
const standing = stand(angles(171));
const shrugged = extended(angles(168));
const pulledHigh = extended(fromShoulder(17, -22));
const pastTheFace = fromShoulder(17, 26);

const fromTheFloor: Key[] = [...hold(0.4, setUp), [0.45, atKnees], [0.22, shrugged]];
const pullUnder: Key = [0.12, pulledHigh];
const barToHips: Key[] = [
  [0.3, stand(fromShoulder(18, -22))],
  [0.25, standing],
];
const barToFloor: Key[] = [...barToHips, [0.4, atKnees]];
const barFromOverhead: Key[] = [[0.35, stand(pastTheFace)], ...barToFloor];
const drive: Key[] = [
  [0.35, dip(rack)],
  [0.2, extended(rack)],
];
const squatClean: Key[] = [
  ...fromTheFloor,
  pullUnder,
  [0.2, quarterSquat(rack)],
  [0.3, squat(rack, 22)],
  ...hold(0.75, stand(rack)),
];
const powerCatch: Key[] = [
  pullUnder,
  ...hold(0.2, quarterSquat(rack), 0.15),
  ...hold(0.45, stand(rack)),
];
const snatchPull: Key[] = [...fromTheFloor, pullUnder, [0.12, dip(pastTheFace)]];

const sumo = (hipHeight: number, bow: number, upperArm = 186.5, forearm = upperArm): Pose => ({
  hip: [0, hipHeight],
  lean: 0,
  bow,
  arm: angles(upperArm, forearm),
  farArm: angles(-upperArm, -forearm),
  leg: ankleAt(38, 5, 90),
  farLeg: ankleAt(-38, 5, -90),
});

const onBench = { hip: [0, 50], lean: -90, leg: flat(44) } as const;

export const barbellLifts: Clips = {
  deadlift: {
    prop: barbell,
    keys: [...hold(0.45, setUp), [0.5, atKnees], ...hold(0.45, standing), [0.5, atKnees]],
  },
  'stiff-leg-deadlift': {
    prop: barbell,
    keys: [
      [1.2, { lean: 88, nod: -15, arm: angles(198), leg: on(flat(), 158, 172) }],
      ...hold(1, { ...standing, leg: on(flat(), 173, 185) }),
    ],
  },
  'sumo-deadlift-high-pull': {
    prop: barbellFromTheFront,
    frontal: true,
    keys: [
      ...hold(0.5, sumo(54.5, 56), 0.2),
      [0.45, sumo(86.6, 0)],
      [0.35, sumo(86.6, 0, 62, 236)],
      [0.45, sumo(86.6, 0)],
    ],
  },
  'front-squat': { prop: barbell, keys: [[1.1, squat(rack, 22)], ...hold(0.9, stand(rack))] },
  'back-squat': {
    prop: barbell,
    keys: [[1.1, squat(angles(226, 31), 38)], ...hold(0.9, stand(angles(203, 8)))],
  },
  'overhead-squat': {
    prop: barbell,
    keys: [[1.2, squat(angles(-3), 32)], ...hold(1, stand(angles(4)))],
  },
  thruster: {
    prop: barbell,
    keys: [
      [0.65, squat(rack, 22)],
      [0.55, stand(rack)],
      ...hold(0.35, stand(overhead)),
      [0.45, stand(rack)],
    ],
  },
  'push-press': {
    prop: barbell,
    keys: [...hold(0.35, stand(overhead), 0.35), ...hold(0.6, stand(rack)), ...drive],
  },
  'push-jerk': {
    prop: barbell,
    keys: [
      ...hold(0.6, stand(rack)),
      ...drive,
      [0.22, quarterSquat(angles(-4))],
      ...hold(0.5, stand(overhead), 0.35),
    ],
  },
  'bench-press': {
    prop: benchAndBarbell,
    keys: [
      ...hold(0.8, { ...onBench, arm: angles(0) }),
      [1, { ...onBench, arm: fromShoulder(24, 13) }],
    ],
  },
  clean: { prop: barbell, keys: [...squatClean, ...barToFloor] },
  'power-clean': { prop: barbell, keys: [...fromTheFloor, ...powerCatch, ...barToFloor] },
  'hang-power-clean': {
    prop: barbell,
    keys: [[0.55, hinge(angles(185), 42)], [0.28, shrugged], ...powerCatch, ...barToHips],
  },
  'clean-and-jerk': {
    prop: barbell,
    keys: [
      ...squatClean,
      ...drive,
      ...splitCatch(fromShoulder(8, 34), overhead),
      ...barFromOverhead,
    ],
  },
  snatch: {
    prop: barbell,
    keys: [
      ...snatchPull,
      ...hold(0.3, squat(angles(-3), 32), 0.2),
      ...hold(0.85, stand(overhead)),
      ...barFromOverhead,
    ],
  },
  'power-snatch': {
    prop: barbell,
    keys: [
      ...snatchPull,
      ...hold(0.15, quarterSquat(angles(-4)), 0.2),
      ...hold(0.5, stand(overhead)),
      ...barFromOverhead,
    ],
  },
};
