import { fuelOf, isFill } from '../expenses/index.js';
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

/** An estimate is off by up to a tankful, so it waits until this many fills have been burnt. */
const FILLS_FOR_ESTIMATE = 3;

// The range that a vehicle's own mileage may have. Outside it, a reading or a quantity was mistyped.
const isPlausible = ({ kmPerUnit }) => kmPerUnit >= 0.5 && kmPerUnit <= 300;

/** Whole distance over whole quantity: an average of the stretches' figures would favour the short ones. */
function overall(stretches, isOfFuel) {
  const km = totalOf(stretches, 'km');
  const hasOtherFuel = stretches.some(({ burnt }) => !burnt.every(isOfFuel));
  return { km, kmPerUnit: km / totalOf(stretches, 'quantity'), hasOtherFuel };
}

const figureOf = ({ to, kmPerUnit }) => ({ id: to.id, date: to.date, kmPerUnit });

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
 *   `leftOut` lists in the same way the tanks whose figure cannot be right.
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

  const everyTank = measured(tankStretches(fills, isOfFuel), isOfFuel);
  const possible = withoutGaps(everyTank, vehicle).filter(isPlausible);
  const odd = outOfLine(possible);
  const tanks = possible.filter(({ to }) => !odd.has(to));
  if (tanks.length) {
    const fullTanks = new Set(tanks.flatMap(({ from, to }) => [from, to])).size;
    const counted = new Set(tanks);
    const leftOut = everyTank.filter((tank) => !counted.has(tank)).map(figureOf);
    return { kind: 'measured', fuel, fullTanks, trend: tanks.map(figureOf), leftOut, ...overall(tanks, isOfFuel) };
  }

  const stretches = measured(withoutGaps(readingStretches(fills), vehicle), isOfFuel);
  const estimate = overall(stretches, isOfFuel);
  const hasEstimate = totalOf(stretches, 'fills') >= FILLS_FOR_ESTIMATE && isPlausible(estimate);
  const unmeasured = { fuel, trend: [], leftOut: [], needs: needOf(fills.filter(isOfFuel)) };
  return hasEstimate ? { kind: 'estimate', ...unmeasured, ...estimate } : { kind: 'none', ...unmeasured };
}
