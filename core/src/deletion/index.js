import { DAY_MS } from '../dates/index.js';

/** How long an owner has to change their mind after asking for deletion. */
export const GRACE_DAYS = 14;

/** The moment, as a Date, from which an account is erased and its deletion can no longer be cancelled. */
export const purgeDateOf = (deletionRequestedAt) =>
  new Date(new Date(deletionRequestedAt).getTime() + GRACE_DAYS * DAY_MS);

export const isPastGrace = ({ deletionRequestedAt }, now) =>
  Boolean(deletionRequestedAt) && purgeDateOf(deletionRequestedAt) <= now;
