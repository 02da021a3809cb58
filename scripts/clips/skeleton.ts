import { add, bearing, distance, subtract, toward, type Point } from '../drawing/geometry';
import { lengths, type Limb, type Pose } from './pose';

export const limbNames = ['leg', 'farLeg', 'arm', 'farArm'] as const;
export type LimbName = (typeof limbNames)[number];

/** Shoulder, elbow, hand and hand again; or hip, knee, ankle and toe. */
export type Joints = Record<'root' | 'middle' | 'end' | 'tip', Point>;

export type Skeleton = Record<LimbName, Joints> &
  Required<Pick<Pose, 'hip' | 'lean' | 'nod' | 'curl' | 'toss'>> & { shoulder: Point };

const isArm = (name: LimbName) => name === 'arm' || name === 'farArm';
const isFar = (name: LimbName) => name === 'farArm' || name === 'farLeg';

export const limbOf = (pose: Pose, name: LimbName): Limb =>
  pose[name] ?? (isArm(name) ? pose.arm : pose.leg);

export const perLimb = <T>(make: (name: LimbName) => T): Record<LimbName, T> => ({
  leg: make('leg'),
  farLeg: make('farLeg'),
  arm: make('arm'),
  farArm: make('farArm'),
});

const clamp = (cosine: number) => Math.max(-1, Math.min(1, cosine));
const cornerOpposite = (side: number, a: number, b: number) =>
  (Math.acos(clamp((a * a + b * b - side * side) / (2 * a * b))) * 180) / Math.PI;

/** Two-bone inverse kinematics. A target out of reach leaves the limb straight and short of it. */
function reach(root: Point, target: Point, [upper, lower]: Point, fold: number): Point {
  const [aim, span] = [bearing(root, target), distance(root, target)];
  return [
    aim + fold * cornerOpposite(lower, upper, span),
    aim - fold * cornerOpposite(upper, lower, span),
  ];
}

function jointsOf(name: LimbName, limb: Limb, root: Point, mirrored: boolean): Joints {
  const bones = isArm(name) ? lengths.arm : lengths.leg;
  const footLength = isArm(name) ? 0 : lengths.foot;
  // Elbows fold one way and knees the other.
  const fold = (isArm(name) ? 1 : -1) * (mirrored ? -1 : 1);
  const target = limb.at
    ? toward(limb.at, limb.foot ?? 0, -footLength)
    : add(root, limb.offset ?? [0, 0]);
  const [upper, lower] = limb.angles ?? reach(root, target, bones, fold);
  const middle = toward(root, upper, bones[0]);
  const end = toward(middle, lower, bones[1]);
  const relaxedFoot = lower - 60;
  return { root, middle, end, tip: toward(end, limb.foot ?? relaxedFoot, footLength) };
}

function build(pose: Pose, hip: Point, frontal: boolean): Skeleton {
  const { lean, nod = 0, curl = 0, bow = 0, toss = [0, 0] } = pose;
  const shoulder = toward(hip, lean, lengths.torso * Math.cos((bow * Math.PI) / 180));
  const limbs = perLimb((name) => {
    const [centre, halfWidth] = isArm(name) ? [shoulder, 16] : [hip, 8];
    const root = toward(centre, lean + (isFar(name) ? -90 : 90), frontal ? halfWidth : 0);
    // From the front, elbows and knees both point outward.
    const mirrored = frontal && isFar(name) !== isArm(name);
    return jointsOf(name, limbOf(pose, name), root, mirrored);
  });
  return { hip, shoulder, lean, nod, curl, toss, ...limbs };
}

export function skeletonOf(pose: Pose, frontal = false): Skeleton {
  const body = build(pose, pose.hip ?? [0, 0], frontal);
  for (const name of limbNames) {
    const { at, angles } = limbOf(pose, name);
    if (at && angles) return build(pose, add(body.hip, subtract(at, body[name].tip)), frontal);
  }
  return body;
}
