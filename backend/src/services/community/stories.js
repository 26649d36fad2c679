import { randomInt } from 'node:crypto';
import { cutTrack, isInZone, isWellCovered, touchesZone, zoneOver } from '@pahiya/core/community';
import { roundTo } from '@pahiya/core/money';
import { decodeRoute, encodeRoute, readMeter, trailOf } from '@pahiya/core/trips';
import { transaction } from '../../database.js';
import { conflict, invalid } from '../../errors.js';
import { spend } from '../rateLimit.js';
import { ownRecord } from '../records/read.js';
import { meterInTurns, trackOf } from '../trips/tracks.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockRow } from './sql.js';

const NO_LINE = { distanceKm: null, movingSeconds: null, route: null, places: [] };

const secretRandom = () => randomInt(2 ** 40) / 2 ** 40;

/** The owner's zones, with a new one over each of `ends` that lacks one. */
const zonesCovering = (ctx, ownerId, ends) =>
  transaction(ctx, async (db) => {
    await lockRow(db, 'User', ownerId);
    const zones = await db.privacyZone.findMany({ where: { ownerId } });
    for (const end of ends) {
      if (isWellCovered(zones, end)) continue;
      zones.push(await db.privacyZone.create({ data: { ownerId, ...zoneOver(end, secretRandom) } }));
    }
    return zones;
  });

async function storyOf(ctx, ownerId, tripId, { isPublished } = {}) {
  const trip = await ownRecord(ctx.db, ownerId, 'trip', tripId);
  if (trip.status !== 'completed' && !isPublished) throw invalid({ tripId: 'Finish the trip first' });
  const track = await trackOf(ctx, tripId);
  if (trip.pointCount && !track.length) throw conflict('tripNotSynced', 'The route of this trip has not arrived yet.');
  // With no line to measure along, a typed distance leads no one anywhere.
  if (!track.length) return { ...NO_LINE, distanceKm: Math.round(trip.distanceKm) || null };

  const points = trailOf(await meterInTurns(track));
  if (!points.length) return NO_LINE;
  const zones = await zonesCovering(ctx, ownerId, [points[0], points.at(-1)]);
  const line = cutTrack(zones, points);
  if (!line.length) return NO_LINE;
  const { distanceKm, movingSeconds } = readMeter(await meterInTurns(line));
  const places = await ctx.db.savedPlace.findMany({
    where: { tripId },
    select: { id: true, category: true, name: true, lat: true, lng: true },
    orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
  });
  return {
    distanceKm: roundTo(distanceKm, 1),
    movingSeconds: Math.round(movingSeconds),
    route: encodeRoute(line),
    places: places.filter((place) => !isInZone(zones, place)),
  };
}

/** A trip exactly as others would see it in a post. The zones are kept, so the post then shows the same. */
export async function previewStory(ctx, user, tripId) {
  await spend(ctx, LIMITS.stories, user.id);
  return storyOf(ctx, user.id, tripId);
}

async function keepStory(ctx, ownerId, tripId, options) {
  const { places, ...figures } = await storyOf(ctx, ownerId, tripId, options);
  const story = { tripId, ownerId, ...figures, placeIds: places.map(({ id }) => id) };
  await linked(ctx.db.tripStory.upsert({ where: { tripId }, create: story, update: story }));
}

/** Keeps a trip's story for its posts. Earlier stories that pass through a zone made since are cut again. */
export async function publishStory(ctx, { id: ownerId }, tripId) {
  await keepStory(ctx, ownerId, tripId);
  const zones = await ctx.db.privacyZone.findMany({ where: { ownerId } });
  const where = { ownerId, tripId: { not: tripId }, route: { not: null } };
  for (const earlier of await ctx.db.tripStory.findMany({ where })) {
    const isExposed = decodeRoute(earlier.route).some((line) => touchesZone(zones, line));
    if (isExposed) await keepStory(ctx, ownerId, earlier.tripId, { isPublished: true });
  }
}
