import { roundTo } from '../money/index.js';
import { justAfter, justBefore, odometerOf, readingMoment } from '../odometer/index.js';
import { derivedId } from '../records/derivedId.js';
import { odometerIn, tripsDrivenIn } from '../records/tables.js';

const timedAt = (moment) => ({ startedAt: moment, endedAt: moment });

/** A typed trip has a day but no time. Today's is timed now, so that it comes after every reading typed so far. */
const momentOn = (date, { now, today }) => readingMoment(date, now, today);

/** Before a reading, with room between for the trip's own end reading. */
const aheadOf = (reading) => justBefore(justBefore(reading.at));

/** The timing of a typed trip whose date is corrected. The last reading, if it included the trip, still does. */
export function redatedTiming(tables, trip, date, clock) {
  const moment = momentOn(date, clock);
  const { reading } = odometerIn(tables, trip.vehicleId);
  const wouldPass = trip.endedAt < reading?.at && reading.at <= moment && reading.source.tripId !== trip.id;
  // Only a day after that reading says that it was driven later.
  return timedAt(wouldPass && date <= reading.date ? aheadOf(reading) : moment);
}

/** A mileage typed for a trip also goes to a vehicle that has none, unless its owner is someone else. */
export const mileageOps = (vehicle, mileageKmpl) =>
  mileageKmpl && !vehicle.mileageKmpl && !vehicle.ownerId
    ? [{ type: 'vehicle', id: vehicle.id, set: { mileageKmpl } }]
    : [];

/** The ops that add a typed trip. With `readings` (`{ fromKm, toKm }`), they give its distance and its end reading. */
export function manualTripOps(tables, { id, readings, ...fields }, clock) {
  const { vehicleId, date } = fields;
  const distanceKm = readings ? roundTo(readings.toKm - readings.fromKm, 3) : fields.distanceKm;
  const set = { ...fields, distanceKm, status: 'completed', isManual: true };
  const tripAt = (moment) => ({ type: 'trip', id, set: { ...set, ...timedAt(moment) } });
  const moment = momentOn(date, clock);
  if (!readings) return [tripAt(moment)];

  const odometerKm = Math.round(readings.toKm);
  const endingAt = (end) => [
    tripAt(end),
    {
      type: 'reading',
      id: derivedId(id, 'reading'),
      set: { vehicleId, tripId: id, odometerKm, odometerAt: justAfter(end) },
    },
  ];
  const { km, reading, meterChanges } = odometerIn(tables, vehicleId);
  if (reading?.km >= readings.toKm) {
    // A reading of the same day that is already past this trip includes it, so the trip goes before that reading.
    return endingAt(reading.date === date && reading.at <= moment ? aheadOf(reading) : moment);
  }

  const isOnOldMeter = meterChanges.some((change) => date < change.date);
  const ops = endingAt(reading?.at > moment && !isOnOldMeter ? reading.at : moment);
  const trips = tripsDrivenIn(tables, vehicleId);
  // If recorded trips have already taken the odometer further, this one was missed among them and simply adds.
  return odometerOf(ops[1].set, { entries: [], trips }).km < km ? [tripAt(moment)] : ops;
}

/** The two readings that a trip was typed as, from its end reading. */
export const tripReadings = (trip, { odometerKm }) => ({
  fromKm: Math.max(0, roundTo(odometerKm - trip.distanceKm, 3)),
  toKm: odometerKm,
});

/** Corrects a trip's end reading. It gains no right to lower the odometer, since later trips may have passed it. */
export const endReadingOp = ({ id, mayLower }, toKm) => ({
  type: 'reading',
  id,
  set: { odometerKm: Math.round(toKm), mayLower },
});
