import { setTimeout as sleep } from 'node:timers/promises';
import { parseCronItems, run } from 'graphile-worker';
import { loadFolder } from '../loadFolder.js';
import { jobLogger } from '../log.js';

const RESTART_MS = 5000;

/**
 * Each file here declares one job: `{ name, schedule, backfillPeriod?, run(ctx) }`, with a cron schedule in UTC.
 * A run that fell due in the last `backfillPeriod` ms, while no server was up, is made up when one starts.
 */
const JOBS = await loadFolder(new URL('./', import.meta.url));

const taskOf = (job, ctx) => async () => {
  try {
    await job.run(ctx);
    ctx.log.info({ job: job.name }, 'A job ran');
  } catch (err) {
    ctx.log.error({ err, job: job.name }, 'A job failed and will be tried again');
    throw err;
  }
};

const startRunner = (ctx) =>
  run({
    pgPool: ctx.pool,
    // So that a long purge does not hold up the restore list.
    concurrency: 2,
    noHandleSignals: true,
    logger: jobLogger(ctx.log),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, taskOf(job, ctx)])),
    parsedCronItems: parseCronItems(
      JOBS.map(({ name, schedule, backfillPeriod }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: 8, jobKey: name, backfillPeriod },
      })),
    ),
  });

/** Runs the jobs on their schedules. However many servers share the database, each run happens on one of them. */
export function startJobs(ctx) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));

  // A runner gives up when the database is away for long, so another takes its place.
  async function keepRunning() {
    while (!signal.aborted) {
      try {
        const runner = await startRunner(ctx);
        await Promise.race([runner.promise, stopped]);
        if (signal.aborted) await runner.stop();
      } catch (err) {
        ctx.log.error({ err }, 'Jobs cannot reach the database. Is DATABASE_URL right?');
      }
      await sleep(RESTART_MS, null, { signal }).catch(() => {});
    }
  }

  const running = keepRunning();
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
