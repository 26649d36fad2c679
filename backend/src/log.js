import { Logger } from 'graphile-worker';
import pino from 'pino';

/** An error's code. For the database it is PostgreSQL's own, whether it came through Prisma or not. */
export const errorCodeOf = (error) =>
  (error?.meta?.driverAdapterError ?? error)?.cause?.originalCode ?? error?.code ?? error?.cause?.code;

// An error's message can quote what was sent (an address, a plate), so only its kind and its place are logged.
export const describeError = (error) => ({
  type: error?.name,
  code: errorCodeOf(error),
  stack: error?.stack?.split('\n').filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line)),
});

export const createLog = (settings) => pino({ level: settings.LOG_LEVEL, serializers: { err: describeError } });

/** graphile-worker's own lines can quote an error's message, so they stay at the debug level. */
export const jobLogger = (log) => new Logger(() => (level, message) => log.debug({ jobLevel: level }, message));
