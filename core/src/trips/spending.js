import { categoryTotals } from '../expenses/totals.js';
import { sumInr } from '../money/index.js';
import { recordsLinkedTo } from '../records/tables.js';

/** A trip's expenses and bills. A real fill replaces the estimate of its fuel. */
function paymentsOf(tables, { id }) {
  const expenses = recordsLinkedTo(tables.expense, 'tripId', id);
  const hasFill = expenses.some(({ category, isEstimate }) => category === 'fuel' && !isEstimate);
  return [
    ...expenses.filter(({ isEstimate }) => !(isEstimate && hasFill)),
    ...recordsLinkedTo(tables.tripBill, 'tripId', id),
  ];
}

/**
 * What was paid on some trips.
 * @returns {{ payments: object[], totalInr: number, kinds: { category: string, amountInr: number }[] }} The largest kind first.
 */
export function spendingOn(trips, tables) {
  const payments = trips.flatMap((trip) => paymentsOf(tables, trip));
  return { payments, totalInr: sumInr(payments), kinds: categoryTotals(payments, tables.vehicle) };
}
