/** Runs jobs one after another, in the order given. A job that fails does not stop the next. */
export function createQueue() {
  let lastJob: Promise<unknown> = Promise.resolve();
  return <T>(job: () => Promise<T>): Promise<T> => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}
