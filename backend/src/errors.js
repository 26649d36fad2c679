import { fieldMessages } from '@pahiya/core/fields';

/** A refusal that the caller should see. `details` joins `code` and `message` in the reply. */
export class ApiError extends Error {
  constructor(status, code, message, details) {
    super(message);
    Object.assign(this, { status, code, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** `fields` maps each refused field to its message. */
export function invalid(fields) {
  const [[name, message]] = Object.entries(fields).slice(-1);
  return new ApiError(400, 'invalid', name ? `${name}: ${message}` : message, { fields });
}

export const invalidIssues = (issues) => invalid(fieldMessages(issues));

export const unauthorized = (message = 'Sign in again.') => new ApiError(401, 'unauthorized', message);

export const forbidden = (message = 'You may not do this.') => new ApiError(403, 'forbidden', message);

export const suspended = () => new ApiError(403, 'suspended', 'This account is suspended: it can read but not post.');

export const notFound = (what = 'That', details) => new ApiError(404, 'notFound', `${what} was not found.`, details);

export const conflict = (code, message, details) => new ApiError(409, code, message, details);

export const tooLarge = (message) => new ApiError(413, 'tooLarge', message);

/** `retryAfter` is in seconds. */
export const tooMany = (message, retryAfter) => new ApiError(429, 'tooMany', message, { retryAfter });

export const busy = () => new ApiError(503, 'busy', 'The server is busy. Try again in a moment.', { retryAfter: 5 });

/** A stream failed only because whoever was downloading it has left. */
export const isReaderGone = ({ code }) => ['ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'].includes(code);
