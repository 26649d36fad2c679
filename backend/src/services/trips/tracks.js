import { EMPTY_METER, MAX_TRIP_POINTS, stepMeter, unpackPoints } from '@pahiya/core/trips';
import { ApiError, invalid, notFound } from '../../errors.js';
import { inTurns } from '../inTurns.js';
import { applyChange } from '../records/applyChange.js';
import { ownRecord } from '../records/read.js';

/** Replaces a trip's points. The trip notes that they are here, so a device can tell when a restore has lost them. */
export async function storeTrack(ctx, user, tripId, packed) {
  const points = unpackPoints(packed);
  if (!points?.length) throw invalid({ packed: 'Must be one or more packed points' });
  if (points.length > MAX_TRIP_POINTS) {
    throw new ApiError(413, 'tooLarge', `A trip holds at most ${MAX_TRIP_POINTS} points.`);
  }
  const guard = (db) => ownRecord(db, user.id, 'trip', tripId);
  const alsoWrite = (db) =>
    db.tripTrack.upsert({ where: { tripId }, create: { tripId, packed }, update: { packed }, omit: { packed: true } });
  const ops = [{ type: 'trip', id: tripId, set: {}, serverSet: { storedPoints: points.length } }];
  await applyChange(ctx, user.id, { ops }, { guard, alsoWrite });
}

export async function ownTrack({ db }, user, tripId) {
  await ownRecord(db, user.id, 'trip', tripId);
  const track = await db.tripTrack.findUnique({ where: { tripId } });
  if (!track) throw notFound("That trip's route");
  return track;
}

/** A trip's points as they were recorded, unfiltered, or none. The caller checks who may see them. */
export async function trackOf({ db }, tripId) {
  const track = await db.tripTrack.findUnique({ where: { tripId } });
  return track ? unpackPoints(track.packed) : [];
}

/** The meter after all of a trip's points. The longest trip takes half a second, so others are answered meanwhile. */
export async function meterInTurns(points) {
  let meter = EMPTY_METER;
  for await (const slice of inTurns(points)) meter = slice.reduce(stepMeter, meter);
  return meter;
}
