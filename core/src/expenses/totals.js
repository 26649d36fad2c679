import { monthOf, shiftMonth } from '../dates/index.js';
import { sumInr, toPaise } from '../money/index.js';
import { EXPENSE_CATEGORIES } from './kinds.js';

const CHART_MONTHS = 6;

/** The records dated in a month. */
export const datedIn = (month, records) => records.filter(({ date }) => date.startsWith(month));

/** `{ month, amountInr }` for every month with spending, latest first. */
export function monthTotals(expenses) {
  const paise = new Map();
  for (const { date, amountInr } of expenses) {
    const month = monthOf(date);
    paise.set(month, (paise.get(month) ?? 0) + toPaise(amountInr));
  }
  const months = [...paise.keys()].sort().reverse();
  return months.map((month) => ({ month, amountInr: paise.get(month) / 100 }));
}

/** From `monthTotals`, what was spent in a month ('2027-01'), a year ('2027') or, with no period, ever. */
export const spentIn = (totals, period = '') => sumInr(totals.filter(({ month }) => month.startsWith(period)));

/** `{ category, amountInr }` for every category with spending, largest first. */
export const categoryTotals = (expenses) =>
  EXPENSE_CATEGORIES.map((category) => ({
    category,
    amountInr: sumInr(expenses.filter((expense) => expense.category === category)),
  }))
    .filter(({ amountInr }) => amountInr > 0)
    .sort((a, b) => b.amountInr - a.amountInr);

/** The six months charted with a month. They are counted back from `lastMonth`, so picking a bar never moves it. */
export function chartMonths(month, lastMonth) {
  let end = lastMonth;
  while (shiftMonth(end, -CHART_MONTHS) >= month) end = shiftMonth(end, -CHART_MONTHS);
  return Array.from({ length: CHART_MONTHS }, (_, index) => shiftMonth(end, index + 1 - CHART_MONTHS));
}
