import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pahiya/core/dates';
import { formatNumber } from '@pahiya/core/money';

const inIndia = (options) => new Intl.DateTimeFormat('en-IN', { timeZone: 'Asia/Kolkata', ...options });
const SHORT_DATE = inIndia({ day: 'numeric', month: 'short' });
const DATE = inIndia({ day: 'numeric', month: 'short', year: 'numeric' });
const TIME = inIndia({ timeStyle: 'short' });

export const formatShortDate = (moment) => SHORT_DATE.format(new Date(moment));

export const formatDate = (moment) => DATE.format(new Date(moment));

export const formatMoment = (moment) => `${formatDate(moment)}, ${TIME.format(new Date(moment))}`;

/** "1 row" or "1,200 rows". */
export const countOf = (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;

/** How long ago a moment was, such as "5 minutes" or "3 days". */
export function formatAge(moment) {
  const ms = Date.now() - new Date(moment);
  if (ms < HOUR_MS) return countOf(Math.max(1, Math.floor(ms / MINUTE_MS)), 'minute');
  return ms < 2 * DAY_MS ? countOf(Math.floor(ms / HOUR_MS), 'hour') : countOf(Math.floor(ms / DAY_MS), 'day');
}
