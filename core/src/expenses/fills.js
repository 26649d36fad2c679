import { newestFirst } from '../dates/index.js';
import { fuelsBoughtBy } from '../fuel/index.js';
import { roundTo } from '../money/index.js';

/** Fuel that was really bought. A trip's estimate is an expense, but not a fill. */
export const isFill = (expense) => expense.category === 'fuel' && !expense.isEstimate;

/** The fuel that an expense paid for: the one that it names, or else its vehicle's main one. */
export const fuelOf = (expense, vehicle) => fuelsBoughtBy(expense.fuelType ?? vehicle.fuelType)[0];

/** What an amount buys, to the two decimals that a pump shows; null if either is unknown. */
export const quantityFor = (amountInr, pricePerUnit) =>
  (amountInr && pricePerUnit && roundTo(amountInr / pricePerUnit, 2)) || null;

/**
 * Which of its price and quantity a fill rests on; the other is null. When its amount is corrected, a quantity that
 * came from a price follows at that same price, and a quantity that the owner gave stays.
 */
export function pricingOf({ amountInr, pricePerUnit = null, quantity = null }) {
  const isWorkedOut = quantity === quantityFor(amountInr, pricePerUnit);
  return isWorkedOut ? { pricePerUnit, quantity: null } : { pricePerUnit: null, quantity };
}

/**
 * A fill's `quantity` and `pricePerUnit` as they are stored, and the `rate` that was paid. A given quantity comes
 * first, then a given price, then the local one.
 */
export function priceFill({ amountInr, pricePerUnit, quantity }, localPrice = null) {
  if (quantity) return { quantity, pricePerUnit: null, rate: amountInr && roundTo(amountInr / quantity, 2) };
  const rate = pricePerUnit ?? localPrice;
  return { quantity: quantityFor(amountInr, rate), pricePerUnit: rate, rate };
}

/** The latest fill of one fuel among a vehicle's expenses. */
export function lastFillOf(vehicle, expenses, fuel) {
  let last;
  for (const expense of expenses) {
    const isLater = isFill(expense) && (!last || newestFirst(expense, last) <= 0);
    if (isLater && fuelOf(expense, vehicle) === fuel) last = expense;
  }
  return last;
}
