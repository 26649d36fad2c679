import { parseCronItems, run } from 'graphile-worker';
import { loadFolder } from '../loadFolder.js';
import { jobLogger } from '../log.js';

/** Each file here declares one job: `{ name, schedule, run(ctx) }`, with a cron schedule in UTC. */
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

/** Runs the jobs on their schedules. However many servers share the database, each run happens on one of them. */
export const startJobs = (ctx) =>
  run({
    pgPool: ctx.pool,
    concurrency: 1,
    noHandleSignals: true,
    logger: jobLogger(ctx.log),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, taskOf(job, ctx)])),
    parsedCronItems: parseCronItems(
      JOBS.map(({ name, schedule }) => ({ task: name, match: schedule, options: { maxAttempts: 8, jobKey: name } })),
    ),
  });
