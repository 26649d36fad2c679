import { addDays } from '../dates/index.js';
import { recentKmPerDay, withoutLeaps, withoutSlips } from '../odometer/index.js';

const USUAL_KM_PER_DAY = { car: 30, bike: 25, autoRickshaw: 80 };
const FURTHEST_GUESS_DAYS = 5 * 365;

const paces = new WeakMap();

/** Worked out once for each list of readings, since every reminder asks. */
function measuredKmPerDay(readings) {
  if (!paces.has(readings)) paces.set(readings, recentKmPerDay(withoutLeaps(withoutSlips(readings))));
  return paces.get(readings);
}

/** A vehicle's recent pace, or that of typical use until its readings tell. */
export const kmPerDayOf = (vehicle, readings = []) =>
  measuredKmPerDay(readings) ?? USUAL_KM_PER_DAY[vehicle.type] ?? USUAL_KM_PER_DAY.car;

/** About when a vehicle will have gone `kmLeft` further: `{ date, isMeasured }`, or null if that is past or far off. */
export function expectedArrival(vehicle, readings, kmLeft, today) {
  const days = Math.ceil(kmLeft / kmPerDayOf(vehicle, readings));
  const isMeasured = measuredKmPerDay(readings) !== null;
  return days > 0 && days <= FURTHEST_GUESS_DAYS ? { date: addDays(today, days), isMeasured } : null;
}
