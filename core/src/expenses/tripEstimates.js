// The expense that stands for a trip's estimated fuel.
import { amount } from '../fields/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { tripCost } from '../trips/cost.js';
import { fuelOf } from './fills.js';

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
