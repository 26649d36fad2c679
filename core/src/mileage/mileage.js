import { fuelHistoryOf } from './history.js';
import { hasQuantities, hasReading, looseStretches, totalOf } from './stretches.js';
import { isPossible } from './tanks.js';

/** An estimate is off by up to a tankful, so it waits until this many fills have been burnt. */
export const FILLS_FOR_ESTIMATE = 3;

/** Among more fills than this between two full tanks, a forgotten one looks like ordinary good driving. */
const MOST_CHECKABLE_FILLS = 8;
const ENOUGH_TANKS = 8;

/**
 * @typedef {{ id: string, date: string, km: number, quantity: number, kmPerUnit: number }} Tank Named by its last fill.
 *
 * @typedef {object} Mileage
 * @property {'measured' | 'estimate' | 'none'} kind Measured between full tanks, or estimated from part-fills.
 * @property {string} fuel
 * @property {number} [kmPerUnit] It is `km` over `quantity`.
 * @property {number} [km]
 * @property {number} [quantity]
 * @property {number} [fullTanks]
 * @property {boolean} [hasOtherFuel] A second fuel drove part of the distance.
 * @property {Tank[]} trend
 * @property {Tank[]} leftOut The tanks whose figure cannot be right.
 * @property {string[]} topUps The ids of fills that are marked as full but taken as part-fills.
 * @property {'firstTank' | 'secondTank' | 'reading' | 'quantity'} [needs] What it lacks to be measured.
 */

/** Whole distance over whole quantity: an average of the stretches' figures would favour the short ones. */
function overall(stretches) {
  const km = totalOf(stretches, 'km');
  const quantity = totalOf(stretches, 'quantity');
  const hasOtherFuel = stretches.some(({ burnt }) => burnt.some(({ isMainFuel }) => !isMainFuel));
  return { km, quantity, kmPerUnit: km / quantity, hasOtherFuel };
}

const tankOf = ({ to, km, quantity, kmPerUnit }) => ({ id: to.fill.id, date: to.date, km, quantity, kmPerUnit });
const isMarkedFull = (stop) => Boolean(stop.fill.fullTank) && hasReading(stop);
const endsOf = (tanks) => new Set(tanks.flatMap(({ from, to }) => [from, to]));

function needOf(stops) {
  const last = stops.at(-1);
  const start = stops.findLastIndex(isMarkedFull);
  if (last && !last.fill.quantity && stops.length > 1) return 'quantity';
  if (start >= 0 && stops.slice(start + 1).every(({ fill }) => fill.quantity && !fill.missedFill)) return 'secondTank';
  return last && !hasReading(last) ? 'reading' : 'firstTank';
}

/**
 * A vehicle's real mileage on its main fuel. Its `readings` and `services` let the figure run across meters.
 * @returns {Mileage}
 */
export function mileageOf(vehicle, expenses, { readings, services } = {}) {
  const history = fuelHistoryOf(vehicle, { expenses, services, readings });
  const tanks = history.tanks.filter(hasQuantities);
  const common = {
    fuel: history.fuel,
    trend: tanks.map(tankOf),
    leftOut: history.leftOut.filter(hasQuantities).map(tankOf),
    topUps: history.topUps.map(({ fill }) => fill.id),
  };
  const checkable = tanks.filter(({ burnt }) => burnt.length <= MOST_CHECKABLE_FILLS);
  const measured = checkable.length >= ENOUGH_TANKS ? checkable : tanks;
  if (measured.length) return { kind: 'measured', ...common, fullTanks: endsOf(measured).size, ...overall(measured) };

  const stretches = looseStretches(history.stops, vehicle).filter(hasQuantities);
  const estimate = overall(stretches);
  const burnt = stretches.flatMap((stretch) => stretch.burnt).filter(({ isMainFuel }) => isMainFuel);
  const needs = needOf(history.stops.filter(({ isMainFuel }) => isMainFuel));
  return burnt.length >= FILLS_FOR_ESTIMATE && isPossible(estimate.kmPerUnit, vehicle)
    ? { kind: 'estimate', ...common, needs, ...estimate }
    : { kind: 'none', ...common, needs };
}
