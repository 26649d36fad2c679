import { addDays, daysBetween, daysOf } from '../dates/index.js';
import { isRunningCost } from '../expenses/index.js';
import { roundTo, sumInr } from '../money/index.js';
import { kmAtStartOf, recentKmPerDay, withoutLeaps } from '../odometer/index.js';
import { around, ESTIMATED_SHARE, knownPoints } from './distance.js';
import { fuelCostOver } from './fuelCost.js';
import { fuelHistoryOf } from './history.js';
import { totalOf } from './stretches.js';

/**
 * @typedef {object} CostPerKm
 * @property {number} perKm It is `fuelInr` and `otherInr` over `km`.
 * @property {number} fuelPerKm
 * @property {number} km
 * @property {number} fuelInr The fuel that was burnt, whenever it was bought.
 * @property {number} otherInr The other running costs.
 * @property {boolean} isEstimate
 * @property {string} from The first day that it covers.
 * @property {string} to The last.
 * @property {number} measuredKm The part of `km` whose fuel was measured between full tanks.
 * @property {number} guessedKm The part of `km` that lies beyond the period's own readings.
 */

/** Over less than this, one purchase would swamp the figure. */
export const MIN_COST_KM = 100;
const PAISA = 0.01;

/** From the reading at which logging began to the latest reading. */
function loggedDays(readings, costs) {
  const firstDay = costs.reduce((day, { date }) => (date < day ? date : day), readings.at(-1).date);
  const begun = readings.slice(0, -1).findLast(({ date }) => date <= firstDay) ?? readings[0];
  return { from: begun.date, to: readings.at(-1).date };
}

/** With no fills at all, fuel goes at the rate of the trips' estimates. */
function estimatedFuel(costs, trips, km) {
  const estimates = costs.filter(({ isEstimate }) => isEstimate);
  const tripIds = new Set(estimates.map(({ tripId }) => tripId));
  const estimated = trips.filter(({ id }) => tripIds.has(id));
  const tripKm = estimated.length === estimates.length ? totalOf(estimated, 'distanceKm') : 0;
  return estimates.length ? { measuredKm: 0, amountInr: roundTo((sumInr(estimates) * km) / (tripKm || km), 2) } : null;
}

/**
 * One vehicle's running cost per km. Null until readings lie far enough apart and something tells what fuel costs.
 * @param {{ expenses: object[], services?: object[], readings?: object[], trips?: object[] }} records
 * @param {string | { from: string, to: string }} [period] A month, a year or any days; all time if left out.
 * @returns {CostPerKm | null}
 */
export function costPerKm(vehicle, { trips = [], ...records }, period) {
  const near = period ? around(daysOf(period), records) : records;
  const history = fuelHistoryOf(vehicle, near);
  const readings = withoutLeaps(history.readings);
  if (readings.length < 2) return null;
  const running = near.expenses.filter(isRunningCost);
  const days = period ? daysOf(period) : loggedDays(readings, running);
  const isWithin = ({ date }) => date >= days.from && date <= days.to;
  const costs = running.filter(isWithin);
  const others = costs.filter(({ category }) => category !== 'fuel');

  const points = knownPoints(history, readings);
  const startKm = period
    ? kmAtStartOf(days.from, points, trips)
    : readings.find(({ date }) => date === days.from).totalKm;
  const endKm = kmAtStartOf(addDays(days.to, 1), points, trips);
  if (endKm - startKm < MIN_COST_KM) return null;

  // A cost from before the first reading or after the last brings its days along, at the vehicle's usual pace.
  const first = readings[0].date;
  const last = readings.at(-1).date;
  const dates = [
    first < days.from ? days.from : first,
    last > days.to ? days.to : last,
    ...others.map(({ date }) => date),
  ].sort();
  const pacedKm = (from, to) => Math.max(0, daysBetween(from, to)) * (recentKmPerDay(readings) ?? 0);
  const span = [startKm - pacedKm(dates[0], first), endKm + pacedKm(last, dates.at(-1))].map(Math.round);
  const km = span[1] - span[0];

  const fuel = history.stops.some(({ fill }) => fill)
    ? fuelCostOver(span, history, vehicle, history.stops.filter(isWithin))
    : estimatedFuel(costs, trips, km);
  if (!fuel) return null;
  const otherInr = sumInr(others);
  const perKm = (fuel.amountInr + otherInr) / km;
  if (perKm < PAISA) return null;

  const own = readings.filter(isWithin);
  const guessedKm = km - (own.length ? own.at(-1).totalKm - own[0].totalKm : 0);
  // Fuel grows with the distance, so a guessed distance only matters for the other costs.
  const doubt = ((km - fuel.measuredKm) * fuel.amountInr + guessedKm * otherInr) / (km * (fuel.amountInr + otherInr));
  return {
    km,
    perKm,
    fuelPerKm: fuel.amountInr / km,
    fuelInr: fuel.amountInr,
    otherInr,
    isEstimate: doubt > ESTIMATED_SHARE,
    from: dates[0],
    to: dates.at(-1),
    measuredKm: fuel.measuredKm,
    guessedKm,
  };
}

/** Several vehicles' `costPerKm` as one, or null if none of them has one. */
export function combinedCostPerKm(costs) {
  const known = costs.filter(Boolean);
  const km = totalOf(known, 'km');
  const overall = (rate) => sumInr(known, (cost) => cost[rate] * cost.km) / km;
  return km ? { km, perKm: overall('perKm'), fuelPerKm: overall('fuelPerKm') } : null;
}
