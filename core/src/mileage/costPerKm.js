// Running cost between typed odometer readings. Recorded trips play no part: few owners record every one.
import { indiaDay } from '../dates/index.js';
import { datedIn, fuelOf, isFill, isRunningCost } from '../expenses/index.js';
import { sumInr } from '../money/index.js';
import { outOfLine } from './outOfLine.js';
import {
  hasReading,
  inDrivenOrder,
  measured,
  readingStretches,
  tankStretches,
  totalOf,
  withoutGaps,
} from './stretches.js';

/** Over less than this, one purchase would swamp the figure. */
export const MIN_COST_KM = 100;
const PAISA = 0.01;

const readingsOn = ({ firstOdometerKm, firstOdometerAt, odometerKm, odometerAt }) =>
  [
    [firstOdometerKm, firstOdometerAt],
    [odometerKm, odometerAt],
  ].flatMap(([km, at]) => (at ? { odometerKm: km, date: indiaDay(at), createdAt: at } : []));

/** The entries from the reading at which logging began to the latest reading. */
function betweenReadings(entries) {
  const marks = [...entries.keys()].filter((index) => hasReading(entries[index]));
  if (marks.length < 2) return [];
  const firstCost = entries.findIndex((entry) => entry.amountInr);
  const begun = marks.slice(0, -1).filter((index) => index <= firstCost);
  return entries.slice(begun.at(-1) ?? marks[0], marks.at(-1) + 1);
}

/** Without the tanks that seem to lack a fill. One that went far on a second fuel has paid for that distance. */
function fullyPaid(tanks, isMain) {
  const odd = outOfLine(measured(tanks, isMain));
  return tanks.filter(({ to, burnt }) => !odd.has(to) || !burnt.every(isMain));
}

/** Fuel is bought ahead of its use, so it is measured from fill to fill wherever the fills have readings. */
function fuelPerKmOf(vehicle, entries, km) {
  const fills = entries.filter(isFill);
  const main = fuelOf({}, vehicle);
  const isMain = (fill) => fuelOf(fill, vehicle) === main;
  const tanks = withoutGaps(tankStretches(fills, isMain), vehicle);
  const loose = withoutGaps(readingStretches(fills), vehicle);
  const stretches = totalOf(tanks, 'km') * 2 >= totalOf(loose, 'km') ? fullyPaid(tanks, isMain) : loose;
  const covered = totalOf(stretches, 'km');
  if (covered >= MIN_COST_KM) return sumInr(stretches, ({ burnt }) => sumInr(burnt)) / covered;

  const burnt = fills.filter((fill) => fill !== entries.at(-1));
  const estimates = entries.filter(({ isEstimate }) => isEstimate);
  return (sumInr(burnt) || sumInr(fills) || sumInr(estimates)) / km;
}

/**
 * One vehicle's `{ km, perKm, fuelPerKm }` in rupees, from its `expenses` and `services`, over all time or within one
 * `month`. Null until there are two readings far enough apart, with some spending between them.
 */
export function costPerKm(vehicle, { expenses, services }, month = '') {
  const costs = datedIn(month, expenses).filter(isRunningCost);
  const readings = datedIn(month, [...readingsOn(vehicle), ...services.filter(hasReading)]);
  const entries = betweenReadings(inDrivenOrder(readings.concat(costs)));
  const km = entries.length ? entries.at(-1).odometerKm - entries[0].odometerKm : 0;
  if (km < MIN_COST_KM) return null;
  const fuelPerKm = fuelPerKmOf(vehicle, entries, km);
  const perKm = fuelPerKm + sumInr(entries.filter(({ category }) => category !== 'fuel')) / km;
  return perKm >= PAISA ? { km, perKm, fuelPerKm } : null;
}

/** Several vehicles' `costPerKm` as one, or null if none of them has one. */
export function combinedCostPerKm(costs) {
  const known = costs.filter(Boolean);
  const km = totalOf(known, 'km');
  const overall = (rate) => sumInr(known, (cost) => cost[rate] * cost.km) / km;
  return km ? { km, perKm: overall('perKm'), fuelPerKm: overall('fuelPerKm') } : null;
}
