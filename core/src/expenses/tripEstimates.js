// The expense that stands for a trip's estimated fuel, and the fills that may have paid for the same fuel.
import { addDays, newestFirst } from '../dates/index.js';
import { amount } from '../fields/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { tripCost } from '../trips/cost.js';
import { fuelOf, isFill, lastFillOf } from './fills.js';

const TANK_LASTS_DAYS = 45;

/** The fields of the expense that stands for a trip's estimated fuel. */
export const tripEstimate = (trip, vehicle, amountInr) => ({
  vehicleId: trip.vehicleId,
  tripId: trip.id,
  date: trip.date,
  category: 'fuel',
  fuelType: fuelOf(trip, vehicle),
  isEstimate: true,
  amountInr,
});

/** The ops that keep a trip's estimate in step with a correction (`set`). What the owner changed on it stays. */
export function estimateCorrections(tables, trip, set) {
  const [before, after] = [trip, { ...trip, ...set }].map((version) => {
    const vehicle = tables.vehicle.get(version.vehicleId);
    return tripEstimate(version, vehicle, amount.safeParse(tripCost(version, vehicle).estCostInr).data);
  });
  const changed = Object.entries(after).filter(([name, value]) => value && value !== before[name]);
  return recordsLinkedTo(tables.expense, 'tripId', trip.id).flatMap((expense) => {
    const followed = changed.filter(([name]) => expense.isEstimate && expense[name] === before[name]);
    return followed.length ? [{ type: 'expense', id: expense.id, set: Object.fromEntries(followed) }] : [];
  });
}

/** The fills that may already have paid for a trip, newest first: those in the weeks before it, and the next one. */
export function fillsAround(trip, expenses) {
  const since = addDays(trip.date, -TANK_LASTS_DAYS);
  const fills = expenses.filter((expense) => isFill(expense) && expense.date >= since).sort(newestFirst);
  const later = fills.filter(({ date }) => date > trip.date);
  return fills.slice(Math.max(0, later.length - 1));
}

/** The estimates whose fuel a new fill buys back: those of the same fuel since the fill before it. */
export function estimatesCoveredBy(fill, vehicle, expenses) {
  const fuel = fuelOf(fill, vehicle);
  const earlier = expenses.filter(({ category, date }) => category === 'fuel' && date <= fill.date);
  const estimates = earlier.filter((expense) => expense.isEstimate && fuelOf(expense, vehicle) === fuel);
  const previous = estimates.length > 0 && lastFillOf(vehicle, earlier, fuel);
  return estimates.filter((estimate) => !previous || newestFirst(estimate, previous) < 0);
}
