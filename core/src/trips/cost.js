import { roundTo } from '../money/index.js';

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
