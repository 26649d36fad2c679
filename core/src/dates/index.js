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

/** Sunday is 0. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** Orders days, months or ISO moments, earliest first. */
export const compareDates = (a, b) => Number(a > b) - Number(a < b);

/** Orders dated records, newest first. */
export const newestFirst = (a, b) => compareDates(b.date, a.date) || compareDates(b.createdAt, a.createdAt);
