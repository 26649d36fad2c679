import { roundTo } from '../money/index.js';
import { recordsLinkedTo } from '../records/tables.js';

/** A trip's fuel and cost; null where mileage or price is missing. A trip with no mileage takes its vehicle's. */
export function tripCost({ distanceKm, mileageKmpl, fuelPricePerUnit }, vehicle) {
  const mileage = mileageKmpl ?? vehicle?.mileageKmpl;
  if (!mileage) return { fuelUsed: null, estCostInr: null };
  const fuelUsed = distanceKm / mileage;
  return {
    fuelUsed: roundTo(fuelUsed, 3),
    estCostInr: fuelPricePerUnit ? roundTo(fuelUsed * fuelPricePerUnit, 2) : null,
  };
}

/**
 * A trip keeps the first mileage that it gets, so a later change to its vehicle's does not change what it cost.
 * @type {import('../records/defineType.js').FollowUp}
 */
export const tripsKeepMileage = {
  needs: ({ id }, { set }) => (set && 'mileageKmpl' in set ? [{ type: 'trip', field: 'vehicleId', id }] : []),
  ops({ before, after, tables }) {
    if (!before || !after || before.mileageKmpl === after.mileageKmpl) return [];
    const set = { mileageKmpl: before.mileageKmpl ?? after.mileageKmpl };
    return recordsLinkedTo(tables.trip, 'vehicleId', after.id)
      .filter(({ mileageKmpl }) => !mileageKmpl)
      .map(({ id }) => ({ type: 'trip', id, set }));
  },
};
