/**
 * Long work that pauses often, yielding the share done (0 to 1), so that its caller can let the
 * screen answer in between.
 */
export type Job<Result = void> = Generator<number, Result, void>;

/** Takes the text of a file, piece by piece. */
export type Write = (text: string) => void;

/** Records to a piece of a file. Each write costs a call to the system, however short it is. */
export const PIECE_LENGTH = 150;

/** Hands `work` a list in short slices. */
export function* inSlices<T>(list: readonly T[], work: (slice: T[]) => void, length = 50): Job {
  for (let start = 0; start < list.length; start += length) {
    work(list.slice(start, start + length));
    yield start / list.length;
  }
}

/** Runs a job as the stretch `from`..`to` of a longer one. */
export function* stretch<Result>(from: number, to: number, job: Job<Result>): Job<Result> {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    yield from + (to - from) * step.value;
  }
}

/** Runs a job to its end without pausing. */
export function finish<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
