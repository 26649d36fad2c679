// Distance over time: how far a vehicle had gone by any day, from the points at which that is known.
import { addDays, daysBetween } from '../dates/index.js';
import { isOnOdometer } from './odometer.js';
import { firstIndexWhere } from './readings.js';

const RECENT_DAYS = 90;
const SHORTEST_SPAN_DAYS = 7;

/** Kilometres a day over about the last three months of `points`, or null if they span too little to tell. */
export function recentKmPerDay(points) {
  const last = points.at(-1);
  if (!last) return null;
  const since = addDays(last.date, -RECENT_DAYS);
  const first = points[Math.max(0, firstIndexWhere(points, ({ date }) => date > since) - 1)];
  const days = daysBetween(first.date, last.date);
  return days >= SHORTEST_SPAN_DAYS && last.totalKm > first.totalKm ? (last.totalKm - first.totalKm) / days : null;
}

const kmOfTrips = (trips) => trips.reduce((km, trip) => km + trip.distanceKm, 0);

/**
 * The `totalKm` at which a day began. Between two points, recorded trips keep to their own days and the rest of the
 * distance is spread evenly. Before the first point and after the last, nothing is known to have been driven.
 * @param {{ date: string, totalKm: number }[]} points Earliest first, never going down, and each taken as at noon.
 */
export function kmAtStartOf(day, points, trips = []) {
  const index = firstIndexWhere(points, ({ date }) => date >= day);
  const before = points[index - 1];
  const after = points[index];
  if (!before || !after) return (before ?? after).totalKm;
  const km = after.totalKm - before.totalKm;
  const between = trips.filter((trip) => trip.date > before.date && trip.date < after.date && isOnOdometer(trip));
  const recordedKm = kmOfTrips(between);
  const recordedByThen = kmOfTrips(between.filter(({ date }) => date < day));
  if (recordedKm > km) return before.totalKm + (km * recordedByThen) / recordedKm;
  const elapsed = (daysBetween(before.date, day) - 0.5) / daysBetween(before.date, after.date);
  return before.totalKm + recordedByThen + (km - recordedKm) * elapsed;
}
