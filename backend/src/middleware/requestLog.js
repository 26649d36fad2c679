import pinoHttp from 'pino-http';
import { describeError } from '../log.js';

/** Logs a request's route pattern, never its address, query or headers, which can hold tokens and coordinates. */
export const requestLog = (logger) =>
  pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method }) => ({ method }),
      res: ({ statusCode, req }) => ({ statusCode, route: req.route?.path }),
      err: describeError,
    },
  });
