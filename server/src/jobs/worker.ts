import { EventEmitter } from 'node:events';
import { parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { alertJobs } from '../alerts/jobs';
import { sweepJob } from '../auth/sweepJob';
import type { Context } from '../context';
import { primeJobs } from '../prime/jobs';
import { closeRanksJob, scoreMatchJob } from '../results/jobs';
import { sweepSocialJob } from '../social/jobs';
import { keepPulse } from './pulse';
import { queueLogger } from './queueLogger';

const JOBS = [scoreMatchJob, closeRanksJob, sweepJob, sweepSocialJob, ...alertJobs, ...primeJobs];

export const workerOptions = (context: Context): RunnerOptions => ({
  pgPool: context.db.$client,
  logger: queueLogger(context.log),
  noHandleSignals: true,
  taskList: Object.fromEntries(JOBS.map((job) => [job.name, (payload: unknown) => job.run(payload, context)])),
});

/** Runs queued and scheduled jobs. Returns the function that finishes the running ones and stops. */
export async function startWorker(context: Context): Promise<() => Promise<void>> {
  const events = new EventEmitter() as WorkerEvents;
  let stopPulse: (() => Promise<void>) | undefined;
  events.once('pool:create', ({ workerPool }) => (stopPulse = keepPulse(workerPool.id, context)));
  const runner = await run({
    ...workerOptions(context),
    events,
    concurrency: 4,
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  return async () => {
    await runner.stop();
    await stopPulse?.();
  };
}
