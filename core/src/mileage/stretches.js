import { compareDates, newestFirst } from '../dates/index.js';
import { sumInr } from '../money/index.js';

/** About the furthest that a tankful goes. */
const TANK_RANGE_KM = { car: 900, bike: 500, autoRickshaw: 300 };

export const hasReading = (entry) => entry.odometerKm != null;

/** Where a reading is above the next, one of the two is a slip. There is no telling which, so neither is used. */
function withoutSlips(entries) {
  const read = entries.filter(hasReading);
  const isSlip = ({ odometerKm }, index) =>
    odometerKm < read[index - 1]?.odometerKm || odometerKm > read[index + 1]?.odometerKm;
  const slips = new Set(read.filter(isSlip));
  return entries.map((entry) => (slips.has(entry) ? { ...entry, odometerKm: null } : entry));
}

/** Dated entries as they happened. Within a day the readings go by odometer, and the rest stay as they were typed. */
export function inDrivenOrder(entries) {
  const typed = [...entries].sort((a, b) => newestFirst(b, a));
  const read = typed.filter(hasReading).sort((a, b) => compareDates(a.date, b.date) || a.odometerKm - b.odometerKm);
  let next = 0;
  return withoutSlips(typed.map((entry) => (hasReading(entry) ? read[next++] : entry)));
}

/** The runs of fills from each mark to the next, both included. One with a missed fill tells nothing. */
function runsBetween(fills, isMark) {
  const marks = [...fills.keys()].filter((index) => isMark(fills[index], fills[index + 1]));
  return marks
    .slice(1)
    .map((end, index) => fills.slice(marks[index], end + 1))
    .filter((run) => !run.some(({ missedFill }, index) => missedFill && index > 0));
}

const stretchOf = (run, burnt) => ({
  from: run[0],
  to: run.at(-1),
  km: run.at(-1).odometerKm - run[0].odometerKm,
  burnt,
});

/** Without the stretches that are far too long for what was bought: a spell with nothing logged, or a slip. */
export function withoutGaps(stretches, vehicle) {
  const rates = stretches
    .map(({ km, burnt }) => km / sumInr(burnt))
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usualKmPerRupee = rates[Math.floor((rates.length - 1) / 2)] ?? 0;
  const rangeKm = TANK_RANGE_KM[vehicle.type] ?? TANK_RANGE_KM.car;
  return stretches.filter(({ km, burnt }) => km <= 2 * usualKmPerRupee * sumInr(burnt) + rangeKm);
}

/** From each full tank of one fuel to the next. What went in after the first is exactly what was `burnt`. */
export function tankStretches(fills, isOfFuel) {
  const isFull = (fill) => Boolean(fill?.fullTank) && hasReading(fill) && isOfFuel(fill);
  const isOneStop = (fill, next) => isFull(fill) && isFull(next) && next.odometerKm === fill.odometerKm;
  // A tank that was topped up on the spot was not full before. The same amount again is one fill, logged twice.
  const isMark = (fill, next) => isFull(fill) && !isOneStop(fill, next);
  const isTwin = (fill, index) => isOneStop(fills[index - 1], fill) && fills[index - 1].amountInr === fill.amountInr;
  const distinct = fills.filter((fill, index) => !isTwin(fill, index));
  return runsBetween(distinct, isMark)
    .map((run) => stretchOf(run, run.slice(1)))
    .filter(({ km }) => km > 0);
}

/** From each fill with a reading to the next, taking each fill to last until the next. True only in the long run. */
export const readingStretches = (fills) =>
  runsBetween(fills, hasReading)
    .map((run) => stretchOf(run, run.slice(0, -1)))
    .filter(({ km }) => km >= 0);

export const totalOf = (items, field) => items.reduce((total, item) => total + (item[field] ?? 0), 0);

/** The stretches in which every fill of the fuel has a quantity, each with that `quantity` and its `kmPerUnit`. */
export const measured = (stretches, isOfFuel) =>
  stretches.flatMap((stretch) => {
    const own = stretch.burnt.filter(isOfFuel);
    if (own.some((fill) => !fill.quantity)) return [];
    const quantity = totalOf(own, 'quantity');
    return { ...stretch, fills: own.length, quantity, kmPerUnit: stretch.km / quantity };
  });
