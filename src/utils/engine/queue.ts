/** Runs jobs one at a time, in the order given. One that fails does not hold up the next. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const done = last.then(job);
    last = done.catch(() => {});
    return done;
  };
}
