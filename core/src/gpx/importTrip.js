import { derivedId } from '../records/derivedId.js';
import {
  EMPTY_METER,
  encodeRoute,
  finishedTrip,
  FINISHED_TRIP_STATUSES,
  MAX_TRIP_NOTES,
  metresBetween,
  stepMeter,
} from '../trips/index.js';
import { inSlices } from './inSlices.js';

const MAX_WAYPOINTS = 200;
const SLICE_POINTS = 1000;
/** Two trips that share this much of their time, and are this alike in length, are one. */
const SAME_TRIP_SHARE = 0.9;

const CATEGORY_WORDS = {
  restaurant: /restaurant|food|cafe|dhaba/i,
  fuel: /fuel|gas station|petrol/i,
  hotel: /hotel|lodg|camp|guest/i,
  scenic: /scenic|view|summit|peak/i,
};

const categoryOf = (kind) => Object.keys(CATEGORY_WORDS).find((name) => CATEGORY_WORDS[name].test(kind)) ?? 'other';
const isTimed = ({ ts }) => Number.isFinite(ts);
const asSegments = (lines) =>
  lines.flatMap((line, segment) => line.map(({ lat, lng, ts }) => ({ lat, lng, ts, segment })));

/** Null if a whole line, or most points, have no time of their own. Route planners give them all one time. */
function timedPoints(lines) {
  if (lines.some((line) => line.length > 1 && !line.some(isTimed))) return null;
  const timed = lines.map((line) => line.filter(isTimed)).filter((line) => line.length);
  const points = asSegments(timed.sort((a, b) => a[0].ts - b[0].ts));
  const times = new Set(points.map(({ ts }) => ts)).size;
  return times > 1 && times * 2 >= lines.flat().length ? points : null;
}

/** Times at which the meter believes every hop, and takes as few as it can for a gap. */
function pacedPoints(lines, endTs) {
  const points = asSegments(lines);
  let elapsedMs = 0;
  const offsets = points.map((point, index) => {
    const metres = index ? metresBetween(points[index - 1], point) : 0;
    return (elapsedMs += 1000 * Math.ceil(Math.max(1, metres / 50, Math.min(metres / 15, 100))));
  });
  return points.map((point, index) => ({ ...point, ts: endTs - elapsedMs + offsets[index] }));
}

/**
 * A file as the fields of a `trip`, its `points` and the fields of its `places`. One with no times ends at `untimedAt`.
 * @param {import('./read.js').Gpx} gpx
 * @returns {Promise<{ trip: object, points: object[], places: object[] } | { problem: 'tooShort' | 'tooManyPlaces' }>}
 */
export async function tripFromGpx({ name, notes, lines, waypoints }, { untimedAt, placeName, onProgress }) {
  if (waypoints.length > MAX_WAYPOINTS) return { problem: 'tooManyPlaces' };
  const timed = timedPoints(lines);
  const points = timed ?? pacedPoints(lines, Date.parse(untimedAt));
  const start = { startedAt: timed ? new Date(points[0].ts).toISOString() : untimedAt, isUntimed: !timed };
  let meter = EMPTY_METER;
  await inSlices(points, { size: SLICE_POINTS, onProgress }, (slice) => (meter = slice.reduce(stepMeter, meter)));
  const figures = finishedTrip(start, points, { stoppedAt: points.at(-1).ts, meter });
  if (figures.status !== 'completed') return { problem: 'tooShort' };
  const trip = {
    ...start,
    ...figures,
    title: name?.slice(0, 100) || null,
    notes: notes?.slice(0, MAX_TRIP_NOTES) || null,
    importKey: derivedId(encodeRoute(points), timed ? start.startedAt : 'untimed'),
  };
  const places = waypoints.map((waypoint) => ({
    lat: waypoint.lat,
    lng: waypoint.lng,
    category: categoryOf(waypoint.kind),
    name: /[\p{L}\p{N}]/u.test(waypoint.name?.slice(0, 120) ?? '') ? waypoint.name.slice(0, 120) : placeName,
    note: waypoint.note?.slice(0, 500) || null,
    reachedAt: isTimed(waypoint) ? new Date(waypoint.ts).toISOString() : null,
  }));
  return { trip, points, places };
}

function isSameDrive(imported, other) {
  const start = Date.parse(imported.startedAt);
  const end = Date.parse(imported.endedAt);
  const sharedMs = Math.min(end, Date.parse(other.endedAt)) - Math.max(start, Date.parse(other.startedAt));
  const distances = [imported.distanceKm, other.distanceKm];
  return (
    sharedMs > SAME_TRIP_SHARE * (end - start) && Math.min(...distances) > SAME_TRIP_SHARE * Math.max(...distances)
  );
}

/** The trip that an import would repeat: one from the same file, or the same drive as another app recorded it. */
export const twinOf = (imported, trips) =>
  trips.find(
    (other) =>
      FINISHED_TRIP_STATUSES.includes(other.status) &&
      (other.importKey === imported.importKey || isSameDrive(imported, other)),
  );
