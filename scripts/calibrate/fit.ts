import { movements, type pacing } from '@workout-timer/catalog';
import { predictorOf, type PaceModel } from '@workout-timer/generator';
import { levenbergMarquardt } from 'ml-levenberg-marquardt';
import { compare } from './compare';
import type { Evidence, LoggedWorkout, ReferenceRow } from './evidence';
import { priorPaces, priorPacing } from './priors';

/** How far each kind of figure is expected to stray, as a log ratio. Smaller counts for more. */
const SPREAD = {
  /** A movement from its prior, after what its whole pattern shares. */
  pace: 0.17,
  pattern: 0.2,
  shared: 0.3,
  /** Few results are very heavy or very long, so the two powers are held close to their priors. */
  power: 0.03,
  athlete: 0.05,
  workout: 0.14,
  measured: 0.07,
  guide: 0.14,
};
/** Past this miss, a measured reference is held much more firmly, since it must stay within 10%. */
const FIRM = { from: 0.07, spread: 0.008 };
/** The logged athlete's time as a share of an intermediate's, before fitting. */
const PRIOR_ATHLETE_FACTOR = 0.88;

/** With these fixed, the prediction is the plain formula. */
export const PLAIN_FORMULA = { loadPower: 0, gapPower: 0, fatiguePower: 1 };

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

const paced = movements.filter(({ unit }) => unit !== 'seconds');

/** The solver's parameters. Each is a log ratio to its prior, in units of its spread. */
const parameterNames = [
  'athlete',
  ...Object.keys(priorPacing),
  ...new Set(paced.map(({ pattern }) => pattern)),
  ...paced.map(({ id }) => id),
];
const parameterIndex = new Map(parameterNames.map((name, index) => [name, index]));

function fitOf(parameters: readonly number[], fixed: Partial<typeof pacing>): Fit {
  const ratio = (name: string, spread: number) =>
    Math.exp((parameters[parameterIndex.get(name) ?? -1] ?? 0) * spread);
  const paces: Record<string, number> = { ...priorPaces };
  for (const { id, pattern } of paced) {
    paces[id] = (paces[id] ?? 1) * ratio(pattern, SPREAD.pattern) * ratio(id, SPREAD.pace);
  }
  return {
    paces,
    athleteFactor: PRIOR_ATHLETE_FACTOR * ratio('athlete', SPREAD.athlete),
    pacing: {
      loadPower: priorPacing.loadPower * ratio('loadPower', SPREAD.power),
      gapPower: priorPacing.gapPower * ratio('gapPower', SPREAD.shared),
      fatiguePower: 1 + (priorPacing.fatiguePower - 1) * ratio('fatiguePower', SPREAD.power),
      maxSetReps: priorPacing.maxSetReps * ratio('maxSetReps', SPREAD.shared),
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

  const initialValues = parameterNames.map(() => 0);
  const indexes = residuals(initialValues).map((_, index) => index);
  const { parameterValues } = levenbergMarquardt(
    { x: indexes, y: indexes.map(() => 0) },
    (parameters) => {
      const values = residuals(parameters);
      return (index) => values[index] ?? 0;
    },
    { initialValues, damping: 1, gradientDifference: 1e-4, maxIterations: 20 },
  );
  return fitOf(parameterValues, fixed);
}
