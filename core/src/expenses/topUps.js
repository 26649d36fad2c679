import { newestFirst } from '../dates/index.js';
import { fuelOf } from './fills.js';

/** No kind of driving takes a vehicle this many times as far as usual on the same fuel. */
const TOO_GOOD = 1.75;

// A thrifty vehicle's km for each litre or kg, and for each kWh. They stand in where its own mileage is unknown.
const THRIFTY = { car: 24, bike: 65, autoRickshaw: 40 };
const THRIFTY_ELECTRIC = { car: 9, bike: 40, autoRickshaw: 18 };

/**
 * Whether a fill that is marked as a full tank bought too little for the distance since the last one, as a top-up with
 * the switch left on does. Gives that `{ km, quantity }`, or null. `fills` are the vehicle's others.
 */
export function topUpDoubt(fill, vehicle, fills, usualKmPerUnit) {
  if (!fill.fullTank || fill.odometerKm == null) return null;
  const fuel = fuelOf(fill, vehicle);
  const earlier = fills.filter(({ date, odometerKm }) => date <= fill.date && !(odometerKm > fill.odometerKm));
  const lastFull = earlier.sort(newestFirst).findIndex(({ fullTank, odometerKm }) => fullTank && odometerKm != null);
  if (lastFull < 0 || fuelOf(earlier[lastFull], vehicle) !== fuel) return null;

  const refills = [fill, ...earlier.slice(0, lastFull)];
  if (refills.some((one) => !one.quantity || one.missedFill || fuelOf(one, vehicle) !== fuel)) return null;
  const km = fill.odometerKm - earlier[lastFull].odometerKm;
  const quantity = refills.reduce((total, one) => total + one.quantity, 0);
  const thrifty = (fuel === 'electric' ? THRIFTY_ELECTRIC : THRIFTY)[vehicle.type];
  return km / quantity > TOO_GOOD * (usualKmPerUnit ?? vehicle.mileageKmpl ?? thrifty) ? { km, quantity } : null;
}
