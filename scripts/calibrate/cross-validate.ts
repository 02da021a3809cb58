import type { pacing } from '@workout-timer/catalog';
import type { Evidence } from './evidence';
import { fitPaces, loggedRatios } from './fit';

const FOLDS = 10;

/** Each logged workout is predicted by a fit that saw neither it nor a repeat of it. */
export function crossValidate({ references, logged }: Evidence, fixed?: Partial<typeof pacing>) {
  const keys = logged.map(({ name }) => name);
  const folds = keys.map((key) => keys.indexOf(key) % FOLDS);
  const errors = [...new Set(folds)]
    .flatMap((fold) => {
      const fit = fitPaces(
        { references, logged: logged.filter((_, index) => folds[index] !== fold) },
        fixed,
      );
      const unseen = logged.filter((_, index) => folds[index] === fold);
      return loggedRatios(fit, unseen).map((ratio) => Math.abs(ratio - 1));
    })
    .sort((a, b) => a - b);
  const middle = (errors.length - 1) / 2;
  return {
    median: ((errors[Math.floor(middle)] ?? 0) + (errors[Math.ceil(middle)] ?? 0)) / 2,
    within20: errors.filter((error) => error <= 0.2).length / errors.length,
  };
}
