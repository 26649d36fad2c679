// A day is a calendar date such as '2027-01-07' and a month is '2027-01'. Neither passes through a time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const INDIA_OFFSET_MS = 5.5 * HOUR_MS;

const utcDay = (ms) => new Date(ms).toISOString().slice(0, 10);

export const isDay = (text) =>
  /^(19|20|21)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text)) && utcDay(Date.parse(text)) === text;

/** The day on this device's calendar at a moment. */
export function localDay(moment) {
  const date = new Date(moment);
  return utcDay(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** The day in India at a moment, for the server, which has no calendar of its own. */
export const indiaDay = (moment) => utcDay(new Date(moment).getTime() + INDIA_OFFSET_MS);

export const addDays = (day, days) => utcDay(Date.parse(day) + days * DAY_MS);

export const daysBetween = (from, to) => Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

/** 31 August plus six months is the last day of February. */
export function addMonths(day, months) {
  const [year, month, date] = day.split('-').map(Number);
  return utcDay(Math.min(Date.UTC(year, month - 1 + months, date), Date.UTC(year, month + months, 0)));
}

export const monthOf = (day) => day.slice(0, 7);

export const shiftMonth = (month, months) => monthOf(addMonths(`${month}-01`, months));

/** The first and last day of a month, a year or a `{ from, to }`. */
export function daysOf(period) {
  if (typeof period !== 'string') return period;
  const from = `${period}-01-01`.slice(0, 10);
  return { from, to: addDays(addMonths(from, period.length === 4 ? 12 : 1), -1) };
}

/** Sunday is 0. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** Orders days, months or ISO moments, earliest first. */
export const compareDates = (a, b) => (a > b ? 1 : a < b ? -1 : 0);

/** The days that two `{ from, to }` have in common. With none, it ends before it starts. */
export const overlapOf = (a, b) => ({ from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to });

export const countDays = ({ from, to }) => Math.max(0, daysBetween(from, to) + 1);

/** Orders dated records, newest first. */
export const newestFirst = (a, b) => compareDates(b.date, a.date) || compareDates(b.createdAt, a.createdAt);
