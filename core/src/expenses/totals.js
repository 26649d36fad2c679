import { addDays, compareDates, monthOf, shiftMonth } from '../dates/index.js';
import { sumInr, toPaise } from '../money/index.js';
import { firstIndexWhere } from '../odometer/index.js';
import { fuelOf, isFill } from './fills.js';

const CHART_MONTHS = 6;
const TANK_LASTS_DAYS = 45;

const oldestFirst = (a, b) => compareDates(a.date, b.date) || compareDates(a.id, b.id);

/** Of one vehicle's trip estimates, those that its fills paid for. No fill pays for more fuel than it bought. */
function coveredOf(estimates, fills) {
  const unspent = fills.map(({ amountInr }) => amountInr);
  const firstAfter = (day) => firstIndexWhere(fills, ({ date }) => date > day);
  return estimates.filter(({ date, fuelType, amountInr }) => {
    // A trip between two fills ran on them, however far apart they are.
    const next = firstAfter(date);
    const isBetween = next > 0 && next < fills.length;
    const end = Math.max(firstAfter(addDays(date, TANK_LASTS_DAYS)), isBetween ? next + 1 : 0);
    const start = Math.min(firstAfter(addDays(date, -TANK_LASTS_DAYS - 1)), isBetween ? next - 1 : next);
    let unpaid = amountInr;
    for (let index = start; index < end && unpaid > 0; index += 1) {
      if (fuelType && (fills[index].fuelType ?? fuelType) !== fuelType) continue;
      const paid = Math.min(unpaid, unspent[index]);
      unspent[index] -= paid;
      unpaid -= paid;
    }
    return unpaid <= amountInr / 2;
  });
}

/** The trip estimates that real fills cover. It needs all of a vehicle's expenses, since a tank outlasts a month. */
export function coveredEstimates(expenses) {
  const estimates = expenses.filter(({ isEstimate }) => isEstimate).sort(oldestFirst);
  const covered = [...new Set(estimates.map(({ vehicleId }) => vehicleId))].flatMap((id) => {
    const isOwn = ({ vehicleId }) => vehicleId === id;
    return coveredOf(estimates.filter(isOwn), expenses.filter((one) => isOwn(one) && isFill(one)).sort(oldestFirst));
  });
  return new Set(covered);
}

/** The expenses that every total is made of: all but the `coveredEstimates`. */
export function countedExpenses(expenses) {
  const covered = coveredEstimates(expenses);
  return covered.size ? expenses.filter((expense) => !covered.has(expense)) : expenses;
}

/** The records dated in a month. */
export const datedIn = (month, records) => records.filter(({ date }) => date.startsWith(month));

/** The records dated from one day to another. */
export const datedWithin = ({ from, to }, records) => records.filter(({ date }) => date >= from && date <= to);

/** `[key, rupees]` for each key that `keyOf` gives the entries, largest first. */
export function totalsBy(entries, keyOf) {
  const paise = new Map();
  for (const entry of entries) {
    const key = keyOf(entry);
    paise.set(key, (paise.get(key) ?? 0) + toPaise(entry.amountInr));
  }
  return [...paise].map(([key, total]) => [key, total / 100]).sort((a, b) => b[1] - a[1]);
}

/** `{ month, amountInr }` for every month with spending, latest first. */
export const monthTotals = (expenses) =>
  totalsBy(expenses, ({ date }) => monthOf(date))
    .map(([month, amountInr]) => ({ month, amountInr }))
    .sort((a, b) => compareDates(b.month, a.month));

/** From `monthTotals`, what was spent in a month ('2027-01'), a year ('2027') or, with no period, ever. */
export const spentIn = (totals, period = '') => sumInr(totals.filter(({ month }) => month.startsWith(period)));

/** 'electric' if all the fuel among some expenses is charging, and 'mixed' if some is. `vehicles` is their table. */
function fuelMixOf(expenses, vehicles) {
  const fuel = expenses.filter(({ category }) => category === 'fuel');
  const isCharge = (expense) => fuelOf(expense, vehicles?.get(expense.vehicleId) ?? {}) === 'electric';
  if (!fuel.some(isCharge)) return undefined;
  return fuel.every(isCharge) ? 'electric' : 'mixed';
}

/** `{ category, amountInr }` for every category with spending, largest first. Fuel has the `fuelMix` that names it. */
export const categoryTotals = (expenses, vehicles) =>
  totalsBy(expenses, ({ category }) => category)
    .map(([category, amountInr]) => ({ category, amountInr }))
    .filter(({ amountInr }) => amountInr > 0)
    .map((total) => (total.category === 'fuel' ? { ...total, fuelMix: fuelMixOf(expenses, vehicles) } : total));

/** The six months charted with a month. They are counted back from `lastMonth`, so picking a bar never moves it. */
export function chartMonths(month, lastMonth) {
  let end = lastMonth;
  while (shiftMonth(end, -CHART_MONTHS) >= month) end = shiftMonth(end, -CHART_MONTHS);
  return Array.from({ length: CHART_MONTHS }, (_, index) => shiftMonth(end, index + 1 - CHART_MONTHS));
}
