import { countWhere, unique } from '../lists';
import { isCyclic, type Move } from '../move';

type Rule = (move: Move, others: readonly Move[]) => boolean;

const MAX_EQUIPMENT = 3;
const MAX_PER_BODY_PART = 2;
/** Lifts share one load, so a heavy lift beside a much lighter one would be pointless. */
const MAX_LOAD_RATIO = 1.45;

/** Where a pattern may repeat it has two movements, but core and leg days have more to draw on. */
export const mostOfAPattern: Partial<Record<Move['pattern'], number>> = { core: 3, squat: 3 };

const atMostOne =
  (is: (move: Move) => boolean): Rule =>
  (move, others) =>
    !is(move) || !others.some(is);

const isLift = ({ implement }: Move) => implement === 'barbell' || implement === 'dumbbell';

const sharesLoadWell = ({ implement, loadRx }: Move, other: Move) => {
  if (!loadRx || !other.loadRx || implement !== other.implement) return true;
  const ratio = loadRx.intermediate / other.loadRx.intermediate;
  return Math.max(ratio, 1 / ratio) <= MAX_LOAD_RATIO;
};

/** Which movements a coach puts in one plan. The athlete's own picks need not pass. */
const companyRules: readonly Rule[] = [
  (move, others) => others.every(({ id }) => id !== move.id && !move.lookalikes.includes(id)),
  atMostOne((move) => move.highSkill),
  atMostOne((move) => move.pattern === 'hinge' && move.implement !== undefined),
  atMostOne((move) => move.unit === 'seconds' && !isCyclic(move)),
  // Two movements on the bar tear hands before they tire anything else.
  atMostOne((move) => move.equipment.includes('pull-up-bar')),
  (move, others) => others.every((other) => sharesLoadWell(move, other)),
  // At most two lifts, and with the same implement: the bar or the dumbbells.
  (move, others) => {
    const lifts = isLift(move) ? others.filter(isLift) : [];
    return lifts.length < 2 && lifts.every((lift) => lift.implement === move.implement);
  },
  (move, others) =>
    move.equipment.every((id) => others.some((other) => other.equipment.includes(id))) ||
    unique([move, ...others].flatMap(({ equipment }) => equipment)).length <= MAX_EQUIPMENT,
];

export const goesWith: Rule = (move, others) => companyRules.every((rule) => rule(move, others));

/** Two movements carry a whole workout only if both are real work, and each rests the other. */
export const makesACouplet: Rule = (move, others) =>
  !move.accessory &&
  others.every((other) => !other.accessory && other.bodyParts[0] !== move.bodyParts[0]);

/** Spin's rule, which is never relaxed. */
export const spreadsTheWork: Rule = (move, others) =>
  move.bodyParts.every(
    (part) => countWhere(others, (other) => other.bodyParts.includes(part)) < MAX_PER_BODY_PART,
  );
