import cluster from 'node:cluster';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setImmediate } from 'node:timers/promises';

const WORKERS = availableParallelism();

/** Runs this script again in each worker process, which does its share of the jobs and never returns. */
export async function inWorkers<Job, Result>(
  jobs: Job[],
  run: (job: Job) => Promise<Result>,
): Promise<Result[]> {
  if (cluster.isWorker) {
    const results: Result[] = [];
    const share = Number(process.env.SHARE);
    for (const job of jobs.filter((_, index) => index % WORKERS === share)) {
      results.push(await run(job));
      // A job only awaits promises, and finished jobs are not freed until the event loop has had a turn.
      await setImmediate();
    }
    await new Promise((sent) => process.send?.(results, sent));
    process.exit(0);
  }
  const shares = Array.from({ length: WORKERS }, async (_, share) => {
    const worker = cluster.fork({ SHARE: share });
    const [results] = await Promise.race([once(worker, 'message'), once(worker, 'disconnect')]);
    if (!results) throw new Error('A worker failed.');
    return results as Result[];
  });
  return (await Promise.all(shares)).flat();
}
