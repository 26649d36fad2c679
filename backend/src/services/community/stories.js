import { isDeepStrictEqual } from 'node:util';
import { MAX_STORY_PLACES } from '@pahiya/core/community';
import { totalKmOf } from '@pahiya/core/trips';
import { runSql, transaction } from '../../database.js';
import { conflict, invalid, tooLarge } from '../../errors.js';
import { createKeyedQueue } from '../../keyedQueue.js';
import { offThread } from '../offThread.js';
import { spend } from '../rateLimit.js';
import { ownRecord } from '../records/read.js';
import { LIMITS } from './limits.js';
import { linked } from './linked.js';
import { lockRow, sql } from './sql.js';

const TASKS = new URL('./storyTasks.js', import.meta.url);
const MAX_STORY_TRIPS = 100;
const MAX_STORY_POINTS = 1_000_000;

/** One person's stories are made one at a time, so that many at once fill neither the memory nor the threads. */
const ownerQueue = createKeyedQueue({ atOnce: 1 });

const zonesOf = (db, ownerId) =>
  runSql(db, sql`SELECT "id", "lat", "lng", "radiusM", "isApplied" FROM "PrivacyZone" WHERE "ownerId" = ${ownerId}`);

/** The tracks of some trips, with their saved places or just those among `placeIds`. */
async function sourceOf(db, trips, placeIds) {
  const tripId = { in: trips.map(({ id }) => id) };
  const stored = await db.tripTrack.findMany({ where: { tripId } });
  const packedOf = new Map(stored.map((track) => [track.tripId, track.packed]));
  return {
    tracks: trips
      .filter(({ id }) => packedOf.has(id))
      .map(({ id, pointsFrom, pointsUntil, isUntimed }) => ({
        packed: packedOf.get(id),
        pointsFrom,
        pointsUntil,
        isUntimed,
      })),
    typedKm: totalKmOf(trips.filter(({ id }) => !packedOf.has(id))),
    places: await db.savedPlace.findMany({
      where: { tripId, id: placeIds && { in: placeIds } },
      select: { id: true, category: true, name: true, lat: true, lng: true },
      orderBy: [{ createdAt: 'asc' }, { id: 'asc' }],
      take: MAX_STORY_PLACES,
    }),
  };
}

const completedTrips = (db, where) =>
  db.trip.findMany({
    where: { ...where, status: 'completed' },
    orderBy: [{ startedAt: 'asc' }, { id: 'asc' }],
    take: MAX_STORY_TRIPS + 1,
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

/** The trips that a post of a trip or a tour would show. */
async function tripsToShow({ db }, ownerId, { tripId, tourId }) {
  await ownRecord(db, ownerId, tourId ? 'tour' : 'trip', tourId ?? tripId);
  const trips = await completedTrips(db, tourId ? { ownerId, tourId } : { id: tripId });
  if (!trips.length)
    throw invalid(tourId ? { tourId: 'Add a finished trip first' } : { tripId: 'Finish the trip first' });
  const points = trips.reduce((total, { storedPoints }) => total + storedPoints, 0);
  if (trips.length > MAX_STORY_TRIPS || points > MAX_STORY_POINTS) {
    throw tooLarge(`A story holds at most ${MAX_STORY_TRIPS} trips and ${MAX_STORY_POINTS} points.`);
  }
  if (trips.some(({ pointCount, storedPoints }) => pointCount && !storedPoints)) {
    throw conflict('tripNotSynced', 'The route of this trip has not arrived yet.');
  }
  return trips;
}

const AWAITING_CUT = { needsCut: true, route: null, distanceKm: null, movingSeconds: null };

const extentsOf = (trips) => new Map(trips.map(({ id, pointsFrom, pointsUntil }) => [id, { pointsFrom, pointsUntil }]));

/** What is stored of a story. If one of its `trips` was trimmed or deleted while it was cut, it awaits another cut. */
async function rowOf(db, { places, ...figures }, trips) {
  const current = await completedTrips(db, { id: { in: trips.map(({ id }) => id) } });
  const isStale = !isDeepStrictEqual(extentsOf(current), extentsOf(trips));
  return { ...figures, placeIds: places.map(({ id }) => id), needsCut: false, ...(isStale && AWAITING_CUT) };
}

/** Takes the line off each of an owner's stories that passes through a zone made since it was cut. */
async function applyNewZones(ctx, ownerId) {
  const zones = (await zonesOf(ctx.db, ownerId)).filter(({ isApplied }) => !isApplied);
  if (!zones.length) return;
  const stories = await runSql(
    ctx.db,
    sql`
    SELECT s."sourceId", s."route",
      ARRAY(SELECT json_build_object('lat', "lat", 'lng', "lng") FROM "SavedPlace" WHERE "id" = ANY (s."placeIds")) AS "places"
    FROM "TripStory" s WHERE s."ownerId" = ${ownerId} AND s."route" IS NOT NULL`,
  );
  const sourceIds = await offThread(TASKS, 'storiesShowingZones', { stories, zones }, ownerId);
  await transaction(ctx, async (db) => {
    await db.tripStory.updateMany({ where: { ownerId, sourceId: { in: sourceIds } }, data: AWAITING_CUT });
    await db.privacyZone.updateMany({ where: { id: { in: zones.map(({ id }) => id) } }, data: { isApplied: true } });
  });
}

/** Cutting a story again may make zones of its own. It never adds a place that its author did not preview. */
async function recutStoriesOf(ctx, ownerId) {
  for (;;) {
    await applyNewZones(ctx, ownerId);
    const waiting = await ctx.db.tripStory.findFirst({ where: { ownerId, needsCut: true } });
    if (!waiting) return;
    const { sourceId, tripIds, placeIds } = waiting;
    const trips = await completedTrips(ctx.db, { ownerId, id: { in: tripIds } });
    const store = async (db, story) =>
      db.tripStory.updateMany({ where: { ownerId, sourceId, needsCut: true }, data: await rowOf(db, story, trips) });
    await cut(ctx, ownerId, await sourceOf(ctx.db, trips, placeIds), store);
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

/** A `{ tripId }` or `{ tourId }` exactly as others would see it. The zones are stored, so a post then shows the same. */
export async function previewStory(ctx, user, subject) {
  await spend(ctx, LIMITS.stories, user.id);
  const trips = await tripsToShow(ctx, user.id, subject);
  return ownerQueue(user.id, async () => cut(ctx, user.id, await sourceOf(ctx.db, trips)));
}

/** Stores a trip's or tour's story for its posts, and cuts the owner's earlier stories at any zone made since. */
export const publishStory = (ctx, { id: ownerId }, { tripId, tourId }) =>
  ownerQueue(ownerId, async () => {
    const trips = await tripsToShow(ctx, ownerId, { tripId, tourId });
    const key = { ownerId, sourceId: tourId ?? tripId };
    await cut(ctx, ownerId, await sourceOf(ctx.db, trips), async (db, story) => {
      const row = { ...key, tripId, tripIds: trips.map(({ id }) => id), ...(await rowOf(db, story, trips)) };
      return db.tripStory.upsert({ where: { ownerId_sourceId: key }, create: row, update: row });
    });
    await recutStoriesOf(ctx, ownerId);
  });
