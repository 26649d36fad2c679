import { HOUR_MS } from '../dates/index.js';
import { roundTo } from '../money/index.js';
import { meterOf, positionOf, readMeter, trailOf } from './meter.js';
import { encodeRoute } from './route.js';
import { simplify } from './simplify.js';

export const MAX_TRIP_KM = 100_000;
export const MAX_TRIP_SECONDS = 100_000_000;
export const MAX_PROGRESS_MARKS = 100;
export const SHORTEST_TRIP_KM = 0.1;

/** Gives a function from a fix's time to the phone's. The two clocks can disagree, yet every fix fell in the trip. */
export function phoneClockFor(trail, { startedAt, endedAt }) {
  const start = Date.parse(startedAt);
  const end = Date.parse(endedAt ?? startedAt);
  const span = trail.at(-1).ts - trail[0].ts;
  const scale = span > end - start ? (end - start) / span : 1;
  const first = Math.max(start, Math.min(trail[0].ts, end - span * scale));
  return (ts) => first + (ts - trail[0].ts) * scale;
}

/** Flat pairs of seconds since the start and metres driven, with the marks where the pace changes most: the stops. */
function progressOf(trail, trip) {
  if (!trail.length) return [];
  function errorOf(from, to, index) {
    const part = (trail[index].ts - trail[from].ts) / (trail[to].ts - trail[from].ts);
    return Math.abs(trail[from].metres + part * (trail[to].metres - trail[from].metres) - trail[index].metres);
  }
  const onPhone = phoneClockFor(trail, trip);
  return simplify(trail, { limit: MAX_PROGRESS_MARKS, tolerance: 100, errorOf }).flatMap(({ ts, metres }) => [
    Math.floor((onPhone(ts) - Date.parse(trip.startedAt)) / 1000),
    Math.round(Math.min(metres, MAX_TRIP_KM * 1000)),
  ]);
}

/** The points that a trip counts: all of them, unless its ends are trimmed. */
export function pointsWithin(points, { pointsFrom, pointsUntil }) {
  const from = pointsFrom ? new Date(pointsFrom).getTime() : -Infinity;
  const until = pointsUntil ? new Date(pointsUntil).getTime() : Infinity;
  return pointsFrom || pointsUntil ? points.filter(({ ts }) => ts >= from && ts <= until) : points;
}

/** The fields that end a recorded trip. One under 0.1 km is discarded unless `keepShort`. */
export function finishedTrip(trip, points, { stoppedAt, keepShort, meter = meterOf(pointsWithin(points, trip)) }) {
  const { startedAt, isUntimed } = trip;
  const trail = trailOf(meter);
  const { distanceKm, movingSeconds } = readMeter(meter);
  const endedAt = new Date(Math.max(stoppedAt, Date.parse(startedAt))).toISOString();
  if (distanceKm < SHORTEST_TRIP_KM && !keepShort) return { status: 'discarded', endedAt };
  return {
    status: 'completed',
    endedAt,
    distanceKm: roundTo(Math.min(distanceKm, MAX_TRIP_KM), 3),
    movingSeconds: isUntimed ? 0 : Math.min(movingSeconds, MAX_TRIP_SECONDS),
    route: encodeRoute(trail) || null,
    progress: progressOf(trail, { startedAt, endedAt }),
    pointCount: points.length,
  };
}

/** The seconds that a recording has run for, pauses aside. After an hour with no fix, it counts up to the last one. */
export function runSeconds({ status, earlierSeconds, resumedAt }, meter, now) {
  if (status !== 'active') return earlierSeconds;
  const heardAt = Math.max(resumedAt, positionOf(meter)?.ts ?? 0);
  return earlierSeconds + Math.max(0, (now - heardAt > HOUR_MS ? heardAt : now) - resumedAt) / 1000;
}

/** Trip Live's clock: it runs through a tea stop, but not through a pause or a night with the app closed. */
export const elapsedSeconds = (recording, meter, now) =>
  Math.floor(Math.max(readMeter(meter).movingSeconds, runSeconds(recording, meter, now) - meter.tally.idleSeconds));
