import { sumInr } from '../money/index.js';

/**
 * A fill, a reading or both.
 * @typedef {object} Stop
 * @property {string} date
 * @property {number | null} totalKm Null if it has no sound reading.
 * @property {object} [fill] The expense, if fuel went in.
 * @property {boolean} [isMainFuel]
 * @property {number} [quantity] Of the main fuel. Where the fill has none, what its amount bought at a nearby price.
 *
 * @typedef {object} Stretch
 * @property {Stop} from
 * @property {Stop} to
 * @property {number} km
 * @property {Stop[]} burnt The fills that stand for the fuel used over it.
 * @property {number} quantity
 * @property {number} amountInr
 * @property {number} kmPerUnit
 */

/** About the furthest that a tankful goes. */
const TANK_RANGE_KM = { car: 900, bike: 500, autoRickshaw: 300 };

export const tankRangeKm = (vehicle) => TANK_RANGE_KM[vehicle.type] ?? TANK_RANGE_KM.car;

export const totalOf = (items, field) => items.reduce((total, item) => total + (item[field] ?? 0), 0);

export function quantileOf(values, part) {
  const sorted = Float64Array.from(values).sort();
  const place = (sorted.length - 1) * part;
  return (sorted[Math.floor(place)] + sorted[Math.ceil(place)]) / 2;
}

export const hasReading = (stop) => stop.totalKm !== null;

/** @returns {Stretch} */
export function stretchOf(from, to, burnt) {
  const km = to.totalKm - from.totalKm;
  const quantity = totalOf(burnt, 'quantity');
  return {
    from,
    to,
    km,
    burnt,
    quantity,
    amountInr: sumInr(burnt, ({ fill }) => fill.amountInr),
    kmPerUnit: km / quantity,
  };
}

/** The runs of stops from each mark to the next, both included. One with a missed fill tells nothing. */
function runsBetween(stops, isMark) {
  const marks = [...stops.keys()].filter((index) => isMark(stops[index], index));
  return marks
    .slice(1)
    .map((end, index) => stops.slice(marks[index], end + 1))
    .filter((run) => !run.some(({ fill }, index) => fill?.missedFill && index > 0));
}

/** From each full tank of the main fuel to the next. What went in after the first is exactly what was burnt. */
export function tankStretches(stops) {
  const isFull = (stop) => Boolean(stop?.isMainFuel && stop.fill.fullTank) && hasReading(stop);
  const isOneVisit = (stop, next) => isFull(stop) && isFull(next) && next.totalKm === stop.totalKm;
  // The same amount again on the spot is one fill, logged twice. Another amount shows that the tank was not yet full.
  const isTwin = (stop, last) => isOneVisit(last, stop) && last.fill.amountInr === stop.fill.amountInr;
  const fills = stops.filter(({ fill }) => fill).filter((stop, index, all) => !isTwin(stop, all[index - 1]));
  return runsBetween(fills, (stop, index) => isFull(stop) && !isOneVisit(stop, fills[index + 1]))
    .map((run) => stretchOf(run[0], run.at(-1), run.slice(1)))
    .filter(({ km }) => km > 0);
}

/** From the last reading before each purchase to the next, taking the fuel to last till then. True in the long run. */
export function looseStretches(stops, vehicle) {
  const lastFill = stops.findLastIndex(({ fill }) => fill);
  const isMark = (stop, index) =>
    hasReading(stop) &&
    (stop.fill ||
      stops[index + 1]?.totalKm === null ||
      (index === stops.length - 1 && stops[lastFill]?.totalKm === null));
  const stretches = runsBetween(stops, isMark).map((run) =>
    stretchOf(
      run[0],
      run.at(-1),
      run.slice(0, -1).filter(({ fill }) => fill),
    ),
  );
  return withoutGaps(stretches, vehicle);
}

/** Without the stretches that are far too long for what was bought: a spell with nothing logged. */
export function withoutGaps(stretches, vehicle) {
  const rangeKm = tankRangeKm(vehicle);
  if (stretches.every(({ km }) => km <= rangeKm)) return stretches;
  const rates = stretches.map(({ kmPerUnit }) => kmPerUnit).filter((rate) => rate && rate < Infinity);
  // Of two that differ, a gap is the higher.
  const usual = rates.sort((a, b) => a - b)[Math.floor((rates.length - 1) / 2)] ?? 0;
  // A second fuel is taken to go as far for its money as the main one.
  const price = sumInr(stretches, mainAmountOf) / totalOf(stretches, 'quantity');
  const boughtIn = (stretch) => stretch.quantity + ((stretch.amountInr - mainAmountOf(stretch)) / price || 0);
  return stretches.filter((stretch) => stretch.km <= 2 * usual * boughtIn(stretch) + rangeKm);
}

/** What a stretch's main fuel cost. */
export const mainAmountOf = ({ burnt }) => sumInr(burnt, ({ fill, isMainFuel }) => (isMainFuel ? fill.amountInr : 0));

/** Whether the owner's records give the quantity of every fill of the main fuel in a stretch. */
export const hasQuantities = ({ burnt }) => burnt.every(({ fill, isMainFuel }) => !isMainFuel || fill.quantity);
