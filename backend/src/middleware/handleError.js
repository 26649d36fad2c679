import { ApiError, notFound, tooLarge } from '../errors.js';
import { errorCodeOf } from '../log.js';

// PostgreSQL's codes for being read-only, cut off, out of room or shutting down, and those for not reaching it.
const DATABASE_UNAVAILABLE = /^(25006|08...|53...|57P0.|P100[12]|P1017|ECONNREFUSED|ECONNRESET)$/;

/** A 503 tells a device that its request was not to blame, so it sends the same again later. */
const faultFor = (error) =>
  DATABASE_UNAVAILABLE.test(errorCodeOf(error))
    ? new ApiError(503, 'unavailable', 'The server cannot do this just now. Try again soon.', { retryAfter: 30 })
    : new ApiError(500, 'serverFault', 'Something went wrong on our side. Try again.');

export function refuseUnknownPath() {
  throw notFound('That address');
}

function refusalFor(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return tooLarge('The request is too large.');
  if (error.status >= 400 && error.status < 500) return new ApiError(400, 'invalid', 'The request could not be read.');
  return null;
}

/** The one place where errors become replies. */
export const handleError = (log) => (err, req, res, _next) => {
  let refusal = refusalFor(err);
  if (!refusal) {
    log.error({ err, route: req.route?.path }, 'A request failed');
    refusal = faultFor(err);
  }
  if (res.headersSent) return res.destroy();
  if (refusal.details?.retryAfter) res.set('Retry-After', String(refusal.details.retryAfter));
  return res.status(refusal.status).type('json').json({ error: refusal });
};
