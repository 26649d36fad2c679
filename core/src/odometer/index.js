// The odometer is never stored: it is the latest reading that the owner typed, plus the trips driven after it.
import { compareDates, daysBetween, indiaDay } from '../dates/index.js';

export const KM_PER_MILE = 1.609344;
const LONGEST_RUN_KM = 1000;
const BUSIEST_DAY_KM = 250;

/** When a reading on a service or fill was taken: now if it is dated today, or else at noon on its day. */
export const readingMoment = (date, now, today = indiaDay(now)) => (date >= today ? now : `${date}T06:30:00.000Z`);

// One day's entries are often typed out of order, so within a day the odometer itself orders them.
const asRead = (a, b) =>
  compareDates(a.date, b.date) || a.odometerKm - b.odometerKm || compareDates(a.odometerAt, b.odometerAt);

const readingOn = ({ id, odometerKm: km, odometerAt: at, date = indiaDay(at) }) => ({ id, km, at, date });

/** Every typed reading of one vehicle, earliest first: `{ id, km, at, date }`. Entries are services and expenses. */
export function readingsOf(vehicle, entries) {
  const readings = entries
    .filter((entry) => entry.odometerKm != null)
    .sort(asRead)
    .map(readingOn);
  if (!vehicle.odometerAt) return readings;
  const own = readingOn(vehicle);
  return [...readings.filter(({ at }) => at <= own.at), own, ...readings.filter(({ at }) => at > own.at)];
}

/** The last of `readingsOf`, found in one pass because every save needs it. */
function lastReading(vehicle, entries) {
  let last;
  // Entries mostly come oldest first, so from the end nearly all are dismissed by their date alone.
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const entry = entries[index];
    if (entry.odometerKm == null || (last && (entry.date < last.date || asRead(entry, last) <= 0))) continue;
    if (!vehicle.odometerAt || entry.odometerAt > vehicle.odometerAt) last = entry;
  }
  return last || vehicle.odometerAt ? readingOn(last ?? vehicle) : null;
}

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

function drivenAfter(trip, at) {
  if (trip.status !== 'completed') return 0;
  if (!at || trip.startedAt >= at) return trip.distanceKm;
  return trip.endedAt > at ? trip.distanceKm * (1 - partDrivenBy(trip, at)) : 0;
}

/** One vehicle's odometer in whole kilometres, and the reading that it rests on (null if none was typed). */
export function odometerOf(vehicle, { entries, trips }) {
  const reading = lastReading(vehicle, entries);
  const km = trips.reduce((total, trip) => total + drivenAfter(trip, reading?.at), reading?.km ?? 0);
  return { km: Math.round(km), reading };
}

/** Whether a reading on a day is further on from an `odometerOf` than the vehicle is likely to have gone by then. */
export function isUnlikelyReading({ odometerKm, date }, { km, reading }, today) {
  if (!reading) return false;
  if (date < reading.date && date < today) return odometerKm > km;
  return odometerKm > km + LONGEST_RUN_KM + Math.max(0, daysBetween(reading.date, date)) * BUSIEST_DAY_KM;
}
