import { MAX_STORY_PLACES, STORY_WITHOUT_LINE } from '@pahiya/core/community';
import { runSql, transaction } from '../../database.js';
import { conflict, invalid } from '../../errors.js';
import { createKeyedQueue } from '../../keyedQueue.js';
import { offThread } from '../offThread.js';
import { spend } from '../rateLimit.js';
import { ownRecord } from '../records/read.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockRow, sql } from './sql.js';

const TASKS = new URL('./storyTasks.js', import.meta.url);

/** One person's stories are made one at a time, so that many at once fill neither the memory nor the threads. */
const ownerQueue = createKeyedQueue({ atOnce: 1 });

const zonesOf = (db, ownerId) =>
  runSql(db, sql`SELECT "id", "lat", "lng", "radiusM", "isApplied" FROM "PrivacyZone" WHERE "ownerId" = ${ownerId}`);

/** The tracks of some trips, with their saved places or just those among `placeIds`. */
const sourceOf = async (db, tripIds, placeIds) => ({
  tracks: await db.tripTrack.findMany({ where: { tripId: { in: tripIds } } }),
  places: await db.savedPlace.findMany({
    where: { tripId: { in: tripIds }, id: placeIds && { in: placeIds } },
    select: { id: true, category: true, name: true, lat: true, lng: true },
    orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
    take: MAX_STORY_PLACES,
  }),
});

/** Cuts tracks into a story, and stores the zones that this made. `store(db, story)` runs while no zone can be added. */
async function cut(ctx, ownerId, source, store) {
  const zones = await zonesOf(ctx.db, ownerId);
  const { story, newZones } = await offThread(TASKS, 'cutPackedTracks', { ...source, zones }, ownerId);
  async function storeIfCurrent(db) {
    await lockRow(db, 'User', ownerId);
    // Another server may have made a zone meanwhile.
    if ((await db.privacyZone.count({ where: { ownerId } })) !== zones.length) return false;
    await db.privacyZone.createMany({ data: newZones.map((zone) => ({ ownerId, ...zone })) });
    await store?.(db, story);
    return true;
  }
  return (await linked(transaction(ctx, storeIfCurrent, { queue: ownerId })))
    ? story
    : cut(ctx, ownerId, source, store);
}

async function storyOfTrip(ctx, ownerId, tripId, store) {
  const trip = await ownRecord(ctx.db, ownerId, 'trip', tripId);
  if (trip.status !== 'completed') throw invalid({ tripId: 'Finish the trip first' });
  const source = await sourceOf(ctx.db, [tripId]);
  if (source.tracks.length) return cut(ctx, ownerId, source, store);
  if (trip.pointCount) throw conflict('tripNotSynced', 'The route of this trip has not arrived yet.');
  // With no line to measure along, a typed distance leads no one anywhere.
  const story = { ...STORY_WITHOUT_LINE, distanceKm: Math.round(trip.distanceKm) || null };
  if (store) await linked(store(ctx.db, story));
  return story;
}

const rowOf = ({ places, ...figures }) => ({ ...figures, placeIds: places.map(({ id }) => id), needsCut: false });

/** Takes the line off each of an owner's stories that passes through a zone made since it was cut. */
async function applyNewZones(ctx, ownerId) {
  const zones = (await zonesOf(ctx.db, ownerId)).filter(({ isApplied }) => !isApplied);
  if (!zones.length) return;
  const stories = await runSql(
    ctx.db,
    sql`
    SELECT s."tripId", s."route",
      ARRAY(SELECT json_build_object('lat', "lat", 'lng', "lng") FROM "SavedPlace" WHERE "id" = ANY (s."placeIds")) AS "places"
    FROM "TripStory" s WHERE s."ownerId" = ${ownerId} AND s."route" IS NOT NULL`,
  );
  const tripIds = await offThread(TASKS, 'tripsShowingZones', { stories, zones }, ownerId);
  await transaction(ctx, async (db) => {
    const data = { needsCut: true, route: null, distanceKm: null, movingSeconds: null };
    await db.tripStory.updateMany({ where: { tripId: { in: tripIds } }, data });
    await db.privacyZone.updateMany({ where: { id: { in: zones.map(({ id }) => id) } }, data: { isApplied: true } });
  });
}

/** Cutting a story again may make zones of its own. It never adds a place that its author did not preview. */
async function recutStoriesOf(ctx, ownerId) {
  for (;;) {
    await applyNewZones(ctx, ownerId);
    const waiting = await ctx.db.tripStory.findFirst({ where: { ownerId, needsCut: true } });
    if (!waiting) return;
    const { tripId, placeIds } = waiting;
    const store = (db, story) => db.tripStory.updateMany({ where: { tripId, needsCut: true }, data: rowOf(story) });
    await cut(ctx, ownerId, await sourceOf(ctx.db, [tripId], placeIds), store);
  }
}

/** Cuts every story that waits for it. An owner whose stories fail holds up no other, and the failure is thrown last. */
export async function recutStories(ctx) {
  const failures = [];
  for (const { ownerId } of await runSql(ctx.db, sql`SELECT DISTINCT "ownerId" FROM "TripStory" WHERE "needsCut"`)) {
    await ownerQueue(ownerId, () => recutStoriesOf(ctx, ownerId)).catch((error) => failures.push(error));
  }
  if (failures.length) throw failures[0];
}

/** A trip exactly as others would see it in a post. The zones are stored, so the post then shows the same. */
export async function previewStory(ctx, user, tripId) {
  await spend(ctx, LIMITS.stories, user.id);
  return ownerQueue(user.id, () => storyOfTrip(ctx, user.id, tripId));
}

/** Stores a trip's story for its posts, and cuts the owner's earlier stories at any zone made since. */
export const publishStory = (ctx, { id: ownerId }, tripId) =>
  ownerQueue(ownerId, async () => {
    await storyOfTrip(ctx, ownerId, tripId, (db, story) => {
      const row = { tripId, ownerId, ...rowOf(story) };
      return db.tripStory.upsert({ where: { tripId }, create: row, update: row });
    });
    await recutStoriesOf(ctx, ownerId);
  });
