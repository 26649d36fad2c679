// What a driver kept: their earnings, less all that they paid for the vehicles that they earn with.
import { addDays, daysOf, monthOf, overlapOf, shiftMonth, weekdayOf } from '../dates/index.js';
import { countedExpenses, datedWithin, figureRecordsIn, spendingIn } from '../expenses/index.js';
import { distancesOf } from '../mileage/index.js';
import { sumInr, toPaise } from '../money/index.js';
import { isLoggedBy } from '../records/access.js';
import { recordsLinkedTo } from '../records/tables.js';

/**
 * @typedef {object} Takings
 * @property {string} from
 * @property {string} to
 * @property {object[]} earnings
 * @property {object[]} spending
 * @property {number} earnedInr
 * @property {number} spentInr
 * @property {number} keptInr
 */

const PERIODS = {
  day: (today, back) => ({ from: addDays(today, -back), to: addDays(today, -back) }),
  week(today, back) {
    const monday = addDays(today, -((weekdayOf(today) + 6) % 7) - 7 * back);
    return { from: monday, to: addDays(monday, 6) };
  },
  month: (today, back) => daysOf(shiftMonth(monthOf(today), -back)),
};

export const PERIOD_UNITS = Object.keys(PERIODS);

/** `count` days, weeks or months as `{ from, to }`, earliest first. The last lies `back` before the present one. */
export const periodsUpTo = (today, { unit, count, back = 0 }) =>
  Array.from({ length: count }, (_, index) => PERIODS[unit](today, back + count - 1 - index));

/** @returns {Takings} Those of some days, out of a longer period's. */
export function takingsWithin(days, all) {
  const earnings = datedWithin(days, all.earnings);
  const spending = datedWithin(days, all.spending);
  const earnedInr = sumInr(earnings);
  const spentInr = sumInr(spending);
  return { ...days, earnings, spending, earnedInr, spentInr, keptInr: toPaise(earnedInr - spentInr) / 100 };
}

/** @returns {Takings[]} Those of some vehicles in each of `periodsUpTo`. Years of fares are gone through only once. */
export function takingsIn(tables, { userId, today, vehicles }, periods) {
  const span = { from: periods[0].from, to: periods.at(-1).to };
  const gather = (entriesOf) => vehicles.flatMap(({ id }) => datedWithin(span, entriesOf(id)));
  const all = {
    earnings: gather((id) => recordsLinkedTo(tables.earning, 'vehicleId', id)),
    spending: gather((id) => countedExpenses(spendingIn(tables, today, id))).filter((entry) =>
      isLoggedBy(entry, userId),
    ),
  };
  return periods.map((days) => takingsWithin(days, all));
}

/** From the first to the last day on which the vehicle of an `earning` has earned. */
function daysEarning(tables, earning) {
  const days = { from: earning.date, to: earning.date };
  for (const { date } of recordsLinkedTo(tables.earning, 'vehicleId', earning.vehicleId)) {
    if (date < days.from) days.from = date;
    if (date > days.to) days.to = date;
  }
  return days;
}

/**
 * The distance behind some takings, as `{ km, isEstimate }`. A vehicle that earned nothing in those days is taken to have
 * stood still, and days before its first fare or after its last are left out. It is 0 km if only some days were measured.
 */
export function distanceBehind({ from, to, earnings }, tables, today) {
  const distances = [...new Map(earnings.map((one) => [one.vehicleId, one]))].map(([id, earning]) => {
    const days = overlapOf({ from, to }, daysEarning(tables, earning));
    return distancesOf(tables.vehicle.get(id), figureRecordsIn(tables, today, id), days)(days);
  });
  const isPartial = distances.some(({ isWhole, isEstimate }) => !isWhole && !isEstimate);
  return {
    km: isPartial ? 0 : distances.reduce((sum, { km, edgeKm }) => sum + km + edgeKm, 0),
    isEstimate: distances.some(({ isEstimate, edgeKm }) => isEstimate || edgeKm > 0),
  };
}
