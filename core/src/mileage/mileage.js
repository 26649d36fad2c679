import { fuelOf, isFill } from '../expenses/index.js';
import { hasReading, inDrivenOrder, readingStretches, tankStretches, totalOf } from './stretches.js';

/** An estimate is off by up to a tankful, so it waits until this many fills have been burnt. */
const FILLS_FOR_ESTIMATE = 3;

// The range that a vehicle's own mileage may have. Outside it, a reading or a quantity was mistyped.
const isPlausible = ({ kmPerUnit }) => kmPerUnit >= 0.5 && kmPerUnit <= 300;

/** The stretches in which every fill of the fuel has a quantity, each with that `quantity` and its `kmPerUnit`. */
const measured = (stretches, isOfFuel) =>
  stretches.flatMap((stretch) => {
    const own = stretch.burnt.filter(isOfFuel);
    if (own.some((fill) => !fill.quantity)) return [];
    const quantity = totalOf(own, 'quantity');
    return { ...stretch, fills: own.length, quantity, kmPerUnit: stretch.km / quantity };
  });

/** Whole distance over whole quantity: an average of the stretches' figures would favour the short ones. */
function overall(stretches, isOfFuel) {
  const km = totalOf(stretches, 'km');
  const hasOtherFuel = stretches.some(({ burnt }) => !burnt.every(isOfFuel));
  return { km, kmPerUnit: km / totalOf(stretches, 'quantity'), hasOtherFuel };
}

/** What stands between these fills and a measured mileage. */
function needOf(fills) {
  const last = fills.at(-1);
  const start = fills.map((fill) => Boolean(fill.fullTank) && hasReading(fill)).lastIndexOf(true);
  if (last && !last.quantity && fills.length > 1) return 'quantity';
  if (start >= 0 && fills.slice(start + 1).every((fill) => fill.quantity && !fill.missedFill)) return 'secondTank';
  return last && !hasReading(last) ? 'reading' : 'firstTank';
}

/**
 * A vehicle's real mileage on its main `fuel` (or on the one that it does buy), from its expenses. `kind` is:
 * - 'measured': `kmPerUnit` over `km`, from `fullTanks`, with a `trend` of `{ id, date, kmPerUnit }` for each tank.
 * - 'estimate': `kmPerUnit` over `km`, from part-fills.
 * - 'none'.
 * Unless it is measured, `needs` is 'firstTank', 'secondTank', 'reading' or 'quantity'.
 * `hasOtherFuel` says that a second fuel drove part of the distance.
 */
export function mileageOf(vehicle, expenses) {
  const fills = inDrivenOrder(expenses.filter(isFill));
  const main = fuelOf({}, vehicle);
  const fuel = fills.some((fill) => fuelOf(fill, vehicle) === main) ? main : fuelOf(fills.at(-1) ?? {}, vehicle);
  const isOfFuel = (fill) => fuelOf(fill, vehicle) === fuel;

  const tanks = measured(tankStretches(vehicle, fills, isOfFuel), isOfFuel).filter(isPlausible);
  if (tanks.length) {
    const fullTanks = new Set(tanks.flatMap(({ from, to }) => [from, to])).size;
    const trend = tanks.map(({ to, kmPerUnit }) => ({ id: to.id, date: to.date, kmPerUnit }));
    return { kind: 'measured', fuel, fullTanks, trend, ...overall(tanks, isOfFuel) };
  }

  const stretches = measured(readingStretches(vehicle, fills), isOfFuel);
  const estimate = overall(stretches, isOfFuel);
  const hasEstimate = totalOf(stretches, 'fills') >= FILLS_FOR_ESTIMATE && isPlausible(estimate);
  const unmeasured = { fuel, trend: [], needs: needOf(fills.filter(isOfFuel)) };
  return hasEstimate ? { kind: 'estimate', ...unmeasured, ...estimate } : { kind: 'none', ...unmeasured };
}
