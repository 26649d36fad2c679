import { addDays, addMonths, countDays, overlapOf } from '../dates/index.js';
import { datedWithin } from '../expenses/index.js';
import { kmAtStartOf, recentKmPerDay, withoutLeaps } from '../odometer/index.js';
import { fuelHistoryOf } from './history.js';
import { totalOf } from './stretches.js';

/**
 * @typedef {object} Distance
 * @property {number} km Days before the first reading or after the last go at the vehicle's usual pace.
 * @property {number} knownKm The part of it that readings and trips tell.
 * @property {number} edgeKm What `km` lacks of whole days, since the first and last readings are taken as at noon.
 * @property {boolean} isEstimate
 * @property {boolean} isWhole False if it has such days, and there is no usual pace yet.
 */

/** A figure is an estimate once more than this share of its fuel, or of its distance, was not measured. */
export const ESTIMATED_SHARE = 0.1;

/** What is more than a year away from a period says nothing about it, and would slow every save of an old account. */
export function around({ from, to }, { expenses, services, readings }) {
  const since = addMonths(from, -12);
  const until = addMonths(to, 12);
  const isNear = ({ odometerAt, date = odometerAt }) => date >= since && date <= until;
  return { expenses: expenses.filter(isNear), services: services?.filter(isNear), readings: readings?.filter(isNear) };
}

/** The readings, and between them where each full tank with no reading must have been, going by the fuel that it took. */
export function knownPoints({ stops, tanks }, readings) {
  const placed = new Map();
  for (const { from, burnt, kmPerUnit } of tanks) {
    let totalKm = from.totalKm;
    for (const stop of burnt) {
      totalKm += stop.quantity * kmPerUnit;
      if (stop.totalKm === null && stop.isMainFuel && stop.fill.fullTank) placed.set(stop, totalKm);
    }
  }
  const points = [];
  for (const stop of stops) {
    const totalKm = stop.totalKm ?? placed.get(stop);
    if (totalKm === undefined || (stop.totalKm === null && totalKm < points.at(-1).totalKm)) continue;
    while (points.at(-1)?.totalKm > totalKm) points.pop();
    points.push({ date: stop.date, totalKm });
  }
  return points.filter(({ totalKm }) => totalKm >= readings[0].totalKm && totalKm <= readings.at(-1).totalKm);
}

/**
 * Gives a function from any `{ from, to }` to how far a vehicle went in those days. All of them lie `within` these.
 * @returns {(days: { from: string, to: string }) => Distance}
 */
export function distancesOf(vehicle, { trips = [], ...records }, within) {
  const history = fuelHistoryOf(vehicle, around(within, records));
  const readings = withoutLeaps(history.readings);
  const completed = trips.filter(({ status }) => status === 'completed');
  const tripKm = (days) => totalOf(datedWithin(days, completed), 'distanceKm');
  if (readings.length < 2)
    return (days) => ({ km: tripKm(days), knownKm: tripKm(days), edgeKm: 0, isEstimate: true, isWhole: false });

  const points = knownPoints(history, readings);
  const pace = recentKmPerDay(readings);
  return (days) => {
    const unread = [
      overlapOf(days, { ...days, to: addDays(readings[0].date, -1) }),
      overlapOf(days, { ...days, from: addDays(readings.at(-1).date, 1) }),
    ].filter(countDays);
    const readKm = kmAtStartOf(addDays(days.to, 1), points, trips) - kmAtStartOf(days.from, points, trips);
    const km = unread.reduce((sum, part) => sum + Math.max(tripKm(part), countDays(part) * (pace ?? 0)), readKm);
    const own = datedWithin(days, readings);
    const measuredKm = own.length ? own.at(-1).totalKm - own[0].totalKm : 0;
    return {
      km,
      knownKm: unread.reduce((sum, part) => sum + tripKm(part), readKm),
      edgeKm: (datedWithin(days, [readings[0], readings.at(-1)]).length * (pace ?? 0)) / 2,
      isEstimate: km - measuredKm > km * ESTIMATED_SHARE,
      isWhole: pace !== null || !unread.length,
    };
  };
}
