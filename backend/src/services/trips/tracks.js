import { MAX_TRIP_POINTS } from '@pahiya/core/trips';
import { invalid, notFound, tooLarge } from '../../errors.js';
import { offThread } from '../offThread.js';
import { applyChange } from '../records/applyChange.js';
import { ownRecord } from '../records/read.js';

/** Replaces a trip's points. The trip notes that they are here, so a device can tell when a restore has lost them. */
export async function storeTrack(ctx, user, tripId, packed) {
  const storedPoints = await offThread(new URL('./countPoints.js', import.meta.url), 'countPoints', packed, user.id);
  if (!storedPoints) throw invalid({ packed: 'Must be one or more packed points' });
  if (storedPoints > MAX_TRIP_POINTS) throw tooLarge(`A trip holds at most ${MAX_TRIP_POINTS} points.`);
  const guard = (db) => ownRecord(db, user.id, 'trip', tripId);
  const alsoWrite = (db) =>
    db.tripTrack.upsert({ where: { tripId }, create: { tripId, packed }, update: { packed }, omit: { packed: true } });
  const ops = [{ type: 'trip', id: tripId, set: {}, serverSet: { storedPoints } }];
  await applyChange(ctx, user.id, { ops }, { guard, alsoWrite });
}

export async function ownTrack({ db }, user, tripId) {
  await ownRecord(db, user.id, 'trip', tripId);
  const track = await db.tripTrack.findUnique({ where: { tripId } });
  if (!track) throw notFound("That trip's route");
  return track;
}
