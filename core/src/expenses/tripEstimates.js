import { addDays, newestFirst } from '../dates/index.js';
// The expense that stands for a trip's estimated fuel.
import { amount } from '../fields/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { tripCost } from '../trips/cost.js';
import { fuelOf, isFill, lastFillOf } from './fills.js';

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

function estimateIn(tables, trip) {
  const vehicle = tables.vehicle.get(trip.vehicleId);
  return tripEstimate(trip, vehicle, amount.safeParse(tripCost(trip, vehicle).estCostInr).data);
}

/**
 * A trip's estimate follows a correction of the trip. What the owner changed on the expense stays.
 * @type {import('../records/defineType.js').FollowUp}
 */
export const estimateFollowsTrip = {
  needs: ({ id, vehicleId }) => [
    { type: 'vehicle', field: 'id', id: vehicleId },
    { type: 'expense', field: 'tripId', id },
  ],
  ops({ before, after, tablesBefore, tables }) {
    if (!before || !after) return [];
    const estimates = recordsLinkedTo(tables.expense, 'tripId', after.id).filter(({ isEstimate }) => isEstimate);
    return estimates.flatMap((expense) => {
      const old = estimateIn(tablesBefore, before);
      // While a trip had no cost, as between a move and its new price, its estimate stayed at an earlier one.
      const isUntouched = (name) => old[name] === undefined || expense[name] === old[name];
      const followed = Object.entries(estimateIn(tables, after)).filter(
        ([name, value]) => value && value !== expense[name] && isUntouched(name),
      );
      return followed.length ? [{ type: 'expense', id: expense.id, set: Object.fromEntries(followed) }] : [];
    });
  },
};

const TANK_LASTS_DAYS = 45;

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
