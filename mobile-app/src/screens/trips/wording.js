import { localDay } from '@pahiya/core/dates';

const twoDigits = (value) => String(value).padStart(2, '0');

/** 58:12, or 3:05:09. */
export function stopwatch(seconds) {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds % 60)}`;
}

/** An estimate is not good to the paisa, so it shows in whole rupees. */
export const roughInr = (format, rupees) => format.inr(rupees === null ? null : Math.round(rupees));

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

/** A time, with its date unless that is today. */
export const timeAndDay = (format, ts) =>
  localDay(ts) === localDay(Date.now()) ? format.time(ts) : `${format.time(ts)}, ${format.date(localDay(ts))}`;

/** The name of a kind of payment on a trip, which is a bill's category or an expense's. */
export const paymentKind = (t, category, fuelMix) =>
  t([`trips:bills.categories.${category}`, `expenses:categories.${category}`], { context: fuelMix });
