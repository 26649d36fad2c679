// The odometer is never stored: it is the latest reading that counts, plus the trips driven after it.
import { isMeterChange } from './meters.js';
import { furthestKmBetween, readingsOf } from './readings.js';

/**
 * @typedef {object} Odometer
 * @property {number} km In whole kilometres, on the present meter.
 * @property {import('./readings.js').Reading | null} reading The reading that it rests on.
 * @property {import('./readings.js').Reading[]} readings All of the vehicle's, earliest first.
 * @property {import('./readings.js').Reading[]} meterChanges
 */

export const KM_PER_MILE = 1.609344;

/** The part of a trip (0 to 1) that was driven by a moment. `progress` holds pairs of seconds and metres. */
function partDrivenBy(trip, at) {
  const secondsTo = (moment) => (Date.parse(moment) - Date.parse(trip.startedAt)) / 1000;
  const seconds = secondsTo(at);
  const marks = [0, 0, ...(trip.progress?.at(-1) ? trip.progress : [secondsTo(trip.endedAt), 1])];
  for (let index = 2; index < marks.length; index += 2) {
    const [fromSeconds, from, toSeconds, to] = marks.slice(index - 2, index + 2);
    if (seconds < toSeconds) {
      return (from + ((to - from) * (seconds - fromSeconds)) / (toSeconds - fromSeconds)) / marks.at(-1);
    }
  }
  return 1;
}

export const isOnOdometer = (trip) => trip.status === 'completed' && !trip.isOffOdometer;

/** How much of a trip was driven after a moment. */
export function drivenAfter(trip, at) {
  if (!isOnOdometer(trip)) return 0;
  if (!at || trip.startedAt >= at) return trip.distanceKm;
  return trip.endedAt > at ? trip.distanceKm * (1 - partDrivenBy(trip, at)) : 0;
}

/**
 * The odometer that a vehicle's ordered `readings` lead to, given its trips and reading records.
 * @returns {Odometer}
 */
export function odometerFrom(readings, trips, records) {
  const reading = readings.findLast(({ isHistory }) => !isHistory) ?? null;
  // A trip that was typed as two readings has had its say through the second.
  const readTripIds = new Set(records.map(({ tripId }) => tripId).filter(Boolean));
  const km = trips.reduce(
    (total, trip) => total + (readTripIds.has(trip.id) ? 0 : drivenAfter(trip, reading?.at)),
    reading?.km ?? 0,
  );
  return { km: Math.round(km), reading, readings, meterChanges: readings.filter(isMeterChange) };
}

/** One vehicle's odometer, from its `entries` (services, expenses and free charges), reading records and trips. */
export const odometerOf = (vehicle, { entries, trips, readings: records = [] }) =>
  odometerFrom(readingsOf(vehicle, entries, records), trips, records);

/** Whether a reading on a day is further on from an odometer than the vehicle is likely to have gone by then. */
export function isUnlikelyReading({ odometerKm, date }, { km, reading, meterChanges = [] }, today) {
  if (!reading) return false;
  const meterEndKm = meterChanges.find((change) => change.date >= date)?.oldMeterKm;
  if (meterEndKm !== undefined) return odometerKm > Math.max(km, meterEndKm);
  if (date < reading.date && date < today) return odometerKm > km;
  return odometerKm > km + furthestKmBetween(reading.date, date);
}
