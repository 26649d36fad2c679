import { roundTo } from '../money/index.js';
import { readingMoment } from '../odometer/index.js';
import { odometerIn, tableOf } from '../records/tables.js';

const shifted = (moment, ms) => new Date(Date.parse(moment) + ms).toISOString();
const at = (moment) => ({ startedAt: moment, endedAt: moment });

/** A typed trip has a day but no time. Today's is timed now, so that it comes after every reading typed so far. */
const manualTiming = (date, { now, today }) => at(readingMoment(date, now, today));

// A trip ends 1 ms before its own end reading, and 2 ms before any other that it was put ahead of.
const endingWith = (reading) => at(shifted(reading.at, -1));
const aheadOf = (reading) => at(shifted(reading.at, -2));
const endsWith = (trip, readAt) => trip.isManual && Boolean(trip.endedAt) && shifted(trip.endedAt, 1) === readAt;

/** The ops that move a typed trip's own end reading when its distance is corrected, or with 0, when it is deleted. */
export function endReadingOps(vehicle, trip, distanceKm) {
  const odometerKm = Math.max(0, Math.round(vehicle.odometerKm + distanceKm - trip.distanceKm));
  if (!endsWith(trip, vehicle.odometerAt) || odometerKm === vehicle.odometerKm) return [];
  return [{ type: 'vehicle', id: vehicle.id, set: { odometerKm, odometerAt: vehicle.odometerAt } }];
}

/** The timing of a typed trip whose date is corrected. The last reading, if it included the trip, still does. */
export function redatedTiming(tables, trip, date, clock) {
  const timing = manualTiming(date, clock);
  const { reading } = odometerIn(tables, trip.vehicleId);
  const wouldPass = trip.endedAt < reading?.at && reading.at <= timing.endedAt;
  if (wouldPass && endsWith(trip, reading.at)) return endingWith(reading);
  // Only a day after any other reading says that it was driven later.
  return wouldPass && date <= reading.date ? aheadOf(reading) : timing;
}

/** A mileage typed for a trip also goes to a vehicle that has none. */
export const mileageOps = (vehicle, mileageKmpl) =>
  mileageKmpl && !vehicle.mileageKmpl ? [{ type: 'vehicle', id: vehicle.id, set: { mileageKmpl } }] : [];

/** The ops that add a typed trip. With `readings` (`{ fromKm, toKm }`), they give its distance and the odometer. */
export function manualTripOps(tables, { id, readings, ...fields }, clock) {
  const set = { ...fields, ...manualTiming(fields.date, clock), status: 'completed', isManual: true };
  if (!readings) return [{ type: 'trip', id, set }];

  const { vehicleId, endedAt } = set;
  const { fromKm, toKm } = readings;
  const tripOp = (timing) => ({ type: 'trip', id, set: { ...set, ...timing, distanceKm: roundTo(toKm - fromKm, 3) } });
  const { km, reading } = odometerIn(tables, vehicleId);
  // A reading that is already past this trip includes it, so the trip goes before that reading.
  if (reading?.km >= toKm) return [tripOp(reading.at <= endedAt && aheadOf(reading))];

  const odometerAt = shifted(reading?.at > endedAt ? reading.at : endedAt, 1);
  const newReading = { odometerKm: Math.round(toKm), odometerAt };
  const vehicle = tableOf([{ ...tables.vehicle.get(vehicleId), ...newReading }]);
  // If recorded trips have already taken the odometer further, this one was missed among them and simply adds.
  if (odometerIn({ ...tables, vehicle }, vehicleId).km < km) return [tripOp()];
  return [tripOp(), { type: 'vehicle', id: vehicleId, set: newReading }];
}
