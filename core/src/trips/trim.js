import { meterOf, trailOf } from './meter.js';
import { finishedTrip, phoneClockFor, pointsWithin } from './summary.js';

const momentOf = (ts) => new Date(Math.round(ts)).toISOString();

/**
 * The fields that make a trip count only its points from one time to another, or null if too little would be left.
 * A null time is that end of the whole recording, so a trim can be widened again.
 */
export function trimmedTrip(trip, points, { fromTs, untilTs }) {
  const ends = { pointsFrom: fromTs && momentOf(fromTs), pointsUntil: untilTs && momentOf(untilTs) };
  const trail = trailOf(meterOf(pointsWithin(points, ends)));
  if (!trail.length) return null;
  const trailBefore = trailOf(meterOf(pointsWithin(points, trip)));
  const onPhone = phoneClockFor(trailBefore.length ? trailBefore : trail, trip);
  const isMoved = (end) => ends[end] !== (trip[end] ?? null);
  const startedAt = isMoved('pointsFrom') ? momentOf(onPhone(trail[0].ts)) : trip.startedAt;
  const stoppedAt = isMoved('pointsUntil') || !trip.endedAt ? onPhone(trail.at(-1).ts) : Date.parse(trip.endedAt);
  const { status, ...figures } = finishedTrip({ ...trip, ...ends, startedAt }, points, { stoppedAt });
  return status === 'completed' ? { ...figures, ...ends, startedAt, pointCount: trip.pointCount } : null;
}
