import { ApiError, notFound } from '../errors.js';

export function refuseUnknownPath() {
  throw notFound('That address');
}

function refusalFor(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) return new ApiError(413, 'tooLarge', 'The request is too large.');
  if (error.status >= 400 && error.status < 500) return new ApiError(400, 'invalid', 'The request could not be read.');
  return null;
}

/** The one place where errors become replies. */
export const handleError = (log) => (err, req, res, _next) => {
  let refusal = refusalFor(err);
  if (!refusal) {
    log.error({ err, route: req.route?.path }, 'A request failed');
    refusal = new ApiError(500, 'serverFault', 'Something went wrong on our side. Try again.');
  }
  if (res.headersSent) return res.destroy();
  if (refusal.details?.retryAfter) res.set('Retry-After', String(refusal.details.retryAfter));
  return res.status(refusal.status).type('json').json({ error: refusal });
};
