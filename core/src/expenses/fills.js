import { newestFirst } from '../dates/index.js';
import { fuelsBoughtBy } from '../fuel/index.js';
import { roundTo } from '../money/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { freeChargeAsFill } from './charging.js';

/** Fuel that was really bought. A trip's estimate is an expense, but not a fill. */
export const isFill = (expense) => expense.category === 'fuel' && !expense.isEstimate;

/** A vehicle's fills, with its free charges in the same shape. */
export function fillsIn(tables, vehicleId) {
  const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId);
  return [...own('expense').filter(isFill), ...own('freeCharge').map(freeChargeAsFill)];
}

/** The fuel that an expense paid for: the one that it names, or else its vehicle's main one. */
export const fuelOf = (expense, vehicle) => fuelsBoughtBy(expense.fuelType ?? vehicle.fuelType)[0];

/** What an amount buys, to the two decimals that a pump shows; null if either is unknown. */
export const quantityFor = (amountInr, pricePerUnit) =>
  (amountInr && pricePerUnit && roundTo(amountInr / pricePerUnit, 2)) || null;

/** What a quantity costs, to the paisa; null if either is unknown. */
export const amountFor = (quantity, pricePerUnit) =>
  (quantity && pricePerUnit && roundTo(quantity * pricePerUnit, 2)) || null;

/** Whether an amount, a quantity and a price cannot all be true. People round each a little when they copy a bill. */
export function figuresDisagree({ amountInr, quantity, pricePerUnit }) {
  const cost = amountFor(quantity, pricePerUnit);
  return Boolean(amountInr && cost) && Math.abs(cost - amountInr) > Math.max(1, amountInr * 0.02);
}

/**
 * Which of its price and quantity a fill rests on; the other is null. When its amount is corrected, a quantity that
 * came from a price follows at that same price, and a quantity that the owner gave stays.
 */
export function pricingOf({ amountInr, pricePerUnit = null, quantity = null }) {
  const isWorkedOut = quantity === quantityFor(amountInr, pricePerUnit);
  return isWorkedOut ? { pricePerUnit, quantity: null } : { pricePerUnit: null, quantity };
}

/**
 * Completes a fill from any two of its amount, quantity and price, with the local price standing in for a missing one.
 * Gives `quantity` and `pricePerUnit` as they are stored, the `rate` that was paid, and `amountInr` if none was given.
 */
export function priceFill({ amountInr, pricePerUnit, quantity = null }, localPrice = null) {
  if (amountInr && quantity) return { quantity, pricePerUnit: null, rate: roundTo(amountInr / quantity, 2) };
  const rate = pricePerUnit ?? localPrice;
  if (amountInr) return { quantity: quantityFor(amountInr, rate), pricePerUnit: rate, rate };
  return { amountInr: amountFor(quantity, rate), quantity, pricePerUnit: rate, rate };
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
