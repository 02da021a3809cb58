import { movements, type pacing } from '@workout-timer/catalog';
import { predictorOf, type PaceModel } from '@workout-timer/generator';
import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { compare } from './compare';
import type { Evidence, LoggedWorkout, ReferenceRow } from './evidence';
import { priorPaces, priorPacing } from './priors';

/** How far each kind of figure is expected to stray, as a log ratio. Smaller counts for more. */
const SPREAD = { pace: 0.2, shared: 0.3, workout: 0.14, measured: 0.07, guide: 0.14 };
/** Past this miss, a measured reference is held much more firmly, since it must stay within 10%. */
const FIRM = { from: 0.07, spread: 0.008 };
/** The logged athlete's time as a share of an intermediate's, before fitting. */
const PRIOR_ATHLETE_FACTOR = 0.88;

/** With these fixed, the prediction is the plain formula. */
export const PLAIN_FORMULA = { loadShare: 0, fatiguePower: 1 };

export type Fit = { paces: Record<string, number>; pacing: typeof pacing; athleteFactor: number };

export const modelOf = ({ paces, pacing }: Fit): PaceModel => ({
  ...pacing,
  paceOf: (item) => paces[item.movementId] ?? 1,
});

/** Predicted over actual time, for each workout. */
export function loggedRatios(fit: Fit, logged: readonly LoggedWorkout[]): number[] {
  const predictor = predictorOf(modelOf(fit), 'intermediate', 'men');
  return logged.map(({ block, sec }) => (predictor.sec([block]) * fit.athleteFactor) / sec);
}

/** Squares to the Cauchy loss, so that one wrong row cannot drag the fit. */
const robust = (z: number) => Math.sign(z) * Math.sqrt(4 * Math.log1p((z * z) / 4));

function referenceResiduals(model: PaceModel, row: ReferenceRow): number[] {
  return compare(model, row).flatMap(({ miss }) => {
    if (row.evidence === 'guide') return robust(Math.log1p(miss) / SPREAD.guide);
    return [
      Math.log1p(miss) / SPREAD.measured,
      Math.max(0, Math.abs(miss) - FIRM.from) / FIRM.spread,
    ];
  });
}

const pacedIds = movements.filter(({ unit }) => unit !== 'seconds').map(({ id }) => id);
const SHARED_COUNT = 5;

/** Each parameter is a log ratio to its prior, in units of its spread. */
function fitOf(parameters: readonly number[], fixed: Partial<typeof pacing>): Fit {
  const shared = (index: number) => Math.exp((parameters[index] ?? 0) * SPREAD.shared);
  const paces: Record<string, number> = { ...priorPaces };
  pacedIds.forEach((id, index) => {
    paces[id] = (paces[id] ?? 1) * Math.exp((parameters[SHARED_COUNT + index] ?? 0) * SPREAD.pace);
  });
  return {
    paces,
    athleteFactor: PRIOR_ATHLETE_FACTOR * shared(0),
    pacing: {
      loadShare: Math.min(1, priorPacing.loadShare * shared(1)),
      loadPower: priorPacing.loadPower * shared(2),
      fatiguePower: 1 + (priorPacing.fatiguePower - 1) * shared(3),
      maxSetReps: priorPacing.maxSetReps * shared(4),
      ...fixed,
    },
  };
}

/** Least squares in log space over the references and logged workouts, pulled toward the priors. */
export function fitPaces(
  { references, logged }: Pick<Evidence, 'references' | 'logged'>,
  fixed: Partial<typeof pacing> = {},
): Fit {
  function residuals(parameters: number[]): number[] {
    const fit = fitOf(parameters, fixed);
    const model = modelOf(fit);
    return [
      ...parameters,
      ...references.flatMap((row) => referenceResiduals(model, row)),
      ...loggedRatios(fit, logged).map((ratio) => robust(Math.log(ratio) / SPREAD.workout)),
    ];
  }

  const initialValues = new Array<number>(SHARED_COUNT + pacedIds.length).fill(0);
  const indexes = residuals(initialValues).map((_, index) => index);
  const { parameterValues } = levenbergMarquardt(
    { x: indexes, y: indexes.map(() => 0) },
    (parameters) => {
      const values = residuals(parameters);
      return (index) => values[index] ?? 0;
    },
    { initialValues, damping: 1, gradientDifference: 1e-4, maxIterations: 30 },
  );
  return fitOf(parameterValues, fixed);
}
