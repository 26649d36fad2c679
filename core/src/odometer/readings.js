// A vehicle's readings in order, from its reading records and from the fills and services that carry one.
import { compareDates, daysBetween, indiaDay } from '../dates/index.js';
import { isMeterChange, isNearerOldMeter } from './meters.js';

/**
 * @typedef {object} Reading
 * @property {string} id
 * @property {object} source The reading record, fill or service that it was typed on.
 * @property {number} km What the meter showed.
 * @property {number} totalKm The same point on the first meter, so that distances run across meters.
 * @property {string} at
 * @property {string} date
 * @property {number | null} oldMeterKm Set on a meter change.
 * @property {boolean} isHistory It is below an earlier reading and nobody confirmed that, so the odometer ignores it.
 */

const LONGEST_RUN_KM = 1000;
const BUSIEST_DAY_KM = 250;

const noonOn = (date) => `${date}T06:30:00.000Z`;

/** When a reading on a service or fill was taken: now if it is dated today, or else at noon on its day. */
export const readingMoment = (date, now, today = indiaDay(now)) => (date >= today ? now : noonOn(date));

const shifted = (moment, ms) => new Date(Date.parse(moment) + ms).toISOString();
export const justAfter = (moment) => shifted(moment, 1);
export const justBefore = (moment) => shifted(moment, -1);

function readingOn(source) {
  const { id, odometerKm: km, odometerAt, oldMeterKm = null } = source;
  const date = source.date ?? indiaDay(odometerAt);
  return { id, source, km, totalKm: km, at: odometerAt ?? noonOn(date), date, oldMeterKm, isHistory: false };
}

// One day's entries are often typed out of order, so within a day the odometer itself orders them.
const byDayAndKm = (a, b) => compareDates(a.date, b.date) || a.km - b.km || compareDates(a.at, b.at);
const byMoment = (a, b) => compareDates(a.at, b.at) || a.km - b.km;

/** The first and latest readings as a vehicle's own fields show them, shaped as reading records. */
export const readingsShownOn = ({ firstOdometerKm, firstOdometerAt, odometerKm, odometerAt }) =>
  [
    ...(firstOdometerAt < odometerAt ? [{ odometerKm: firstOdometerKm, odometerAt: firstOdometerAt }] : []),
    ...(odometerAt ? [{ odometerKm, odometerAt }] : []),
  ].filter((reading) => reading.odometerKm != null);

/** The index of the first item that `isPast`, in a list where all later ones are too. */
export function firstIndexWhere(items, isPast) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (isPast(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** On the day that a meter was changed, an entry's number tells which meter it was read from, whenever it was typed. */
function placingMoment({ at, date, km }, meterChanges) {
  const change = meterChanges.find((one) => one.date === date);
  if (!change) return at;
  if (isNearerOldMeter(km, change)) return at < change.at ? at : change.at;
  return at > change.at ? at : justAfter(change.at);
}

function inOrder(records, entries) {
  const meterChanges = records.filter(isMeterChange);
  const between = Array.from({ length: records.length + 1 }, () => []);
  for (const entry of entries) {
    const moment = placingMoment(entry, meterChanges);
    between[firstIndexWhere(records, ({ at }) => at >= moment)].push(entry);
  }
  const ordered = [];
  between.forEach((group, index) => {
    group.sort(byDayAndKm).forEach((entry) => ordered.push(entry));
    if (index < records.length) ordered.push(records[index]);
  });
  return ordered;
}

const readingsOnRecords = (vehicle, records) =>
  (records.length ? records : readingsShownOn(vehicle)).map(readingOn).sort(byMoment);

const isUnconfirmedFall = (reading, odometerKm) => reading.km < odometerKm && reading.source.mayLower === false;

/**
 * Every typed reading of one vehicle, earliest first. With no reading records, the vehicle's own fields stand in.
 * @param {object[]} entries Its services, expenses and free charges.
 * @returns {Reading[]}
 */
export function readingsOf(vehicle, entries, records = []) {
  const readings = inOrder(
    readingsOnRecords(vehicle, records),
    entries.filter((entry) => entry.odometerKm != null).map(readingOn),
  );
  let odometerKm = 0;
  let earlierMetersKm = 0;
  for (const reading of readings) {
    if (isMeterChange(reading)) earlierMetersKm += reading.oldMeterKm - reading.km;
    else reading.isHistory = isUnconfirmedFall(reading, odometerKm);
    if (!reading.isHistory) odometerKm = reading.km;
    reading.totalKm += earlierMetersKm;
  }
  return readings;
}

/** What `readingsOf` gives once an `entry` joins those that gave `readings`. Null unless it comes after them all. */
export function withLatestEntry(readings, entry, vehicle, records) {
  const last = readings.at(-1);
  const reading = readingOn(entry);
  const isAfterRecords = inOrder(readingsOnRecords(vehicle, records), [reading]).at(-1) === reading;
  if (!last || !isAfterRecords || byDayAndKm(last, reading) >= 0) return null;
  reading.isHistory = isUnconfirmedFall(reading, readings.findLast(({ isHistory }) => !isHistory).km);
  reading.totalKm += last.totalKm - last.km;
  return readings.concat(reading);
}

/** About the furthest that a vehicle goes from one day to another. */
export const furthestKmBetween = (from, to) => LONGEST_RUN_KM + Math.max(0, daysBetween(from, to)) * BUSIEST_DAY_KM;

/** The most readings that never go down. Of two that disagree, the later is taken for the correction. */
export function withoutSlips(readings) {
  const ends = [];
  for (const reading of readings) {
    const goesDown = ends.at(-1)?.reading.totalKm > reading.totalKm;
    const length = goesDown ? firstIndexWhere(ends, (end) => end.reading.totalKm > reading.totalKm) : ends.length;
    ends[length] = { reading, before: ends[length - 1] };
  }
  const run = [];
  for (let link = ends.at(-1); link; link = link.before) run.push(link.reading);
  return run.reverse();
}

/** Without a first reading that lacks a digit or a last that has one too many, which no neighbour contradicts. */
export function withoutLeaps(readings) {
  const isLeap = (from, to) => to && to.totalKm - from.totalKm > furthestKmBetween(from.date, to.date);
  return readings.slice(isLeap(...readings.slice(0, 2)) ? 1 : 0, isLeap(...readings.slice(-2)) ? -1 : undefined);
}
