import { decodeRoute, unpackPoints } from '@pahiya/core/trips';
import { beforeEach, expect, test } from 'vitest';
import {
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  fromHome,
  HOME,
  nearestKm,
} from '../../test/support/community.js';
import { holdLock } from '../../test/support/holdLock.js';
import { useServer } from '../../test/support/useServer.js';
import recutJob from '../src/jobs/recutStories.js';

const server = useServer();
let author, reader, vehicle;

beforeEach(async () => {
  [author, reader] = await crowdOf(server, 2);
  vehicle = await author.add('vehicle');
});

const drive = (...corners) => addRecordedTrip(author, vehicle.id, driveThrough(...corners));
const preview = async (trip) => (await author.get(`/trips/${trip.id}/story`).expect(200)).body;
const share = (trip) => addPost(author, { kind: 'tripStory', tripId: trip.id });
const storyIn = async (post) => (await reader.get(`/posts/${post.id}`).expect(200)).body.story;

test('others get exactly the preview: no ends, no places near them, and figures of the cut line', async () => {
  const trip = await drive([0, 0], [10, 0], [10, 10]);
  await author.add('savedPlace', { tripId: trip.id, name: 'Corner shop', ...fromHome(0.2) });
  await author.add('savedPlace', { tripId: trip.id, name: 'Dhaba', note: 'Paid 400', ...fromHome(10) });
  const story = await preview(trip);
  expect(await storyIn(await share(trip))).toEqual(story);
  expect(nearestKm(story, HOME)).toBeGreaterThan(0.5);
  expect(nearestKm(story, fromHome(10, 10))).toBeGreaterThan(0.5);
  expect(story.places).toEqual([{ id: expect.any(String), category: 'restaurant', name: 'Dhaba', ...fromHome(10) }]);
  expect(story.distanceKm).toBeGreaterThan(16.5);
  expect(story.distanceKm).toBeLessThan(19);
  expect(story.movingSeconds).toBeCloseTo(story.distanceKm * 100, -2);
});

test('a shared place follows its renaming, and leaves the story if it is moved or deleted', async () => {
  const trip = await drive([0, 0], [10, 0]);
  const places = [3, 4, 5].map((north) => author.add('savedPlace', { tripId: trip.id, ...fromHome(north) }));
  const [renamed, moved, deleted] = (await Promise.all(places)).map(({ id }) => `/saved-places/${id}`);
  const post = await share(trip);
  await Promise.all([author.patch(renamed, { name: 'Tea stop' }), author.patch(moved, HOME), author.delete(deleted)]);
  expect((await storyIn(post)).places).toMatchObject([{ name: 'Tea stop' }]);
});

test('trips from one home share one zone, even when they are previewed at once', async () => {
  const trips = [await drive([0, 0], [5, 0]), await drive([0.1, 0], [5, 0]), await drive([-0.1, 0], [5, 0])];
  const stories = await Promise.all(trips.map(preview));
  expect(new Set(stories.map(({ route }) => route)).size).toBe(1);
  expect(await server.ctx.db.privacyZone.count({ where: { ownerId: author.id } })).toBe(2);
});

test('a trip that only passes home is cut there too, even if it was shared before the zone was made', async () => {
  const passing = await share(await drive([-8, 0], [8, 0]));
  expect(decodeRoute((await storyIn(passing)).route)).toHaveLength(1);
  await share(await drive([0, 0], [0, 6]));
  expect(decodeRoute((await storyIn(passing)).route)).toHaveLength(2);
  expect(nearestKm(await storyIn(passing), HOME)).toBeGreaterThan(0.5);
});

test('a trip that never leaves its zones shows no line and no figures', async () => {
  const story = await storyIn(await share(await drive([0, 0], [0.8, 0])));
  expect(story).toEqual({ distanceKm: null, movingSeconds: null, route: null, places: [] });
});

test('a typed trip shows its whole kilometres and no places', async () => {
  const trip = await author.add('trip', { vehicleId: vehicle.id, isManual: true, distanceKm: 131.6 });
  await author.add('savedPlace', { tripId: trip.id });
  expect(await preview(trip)).toEqual({ distanceKm: 132, movingSeconds: null, route: null, places: [] });
});

test('a trip is not shared while it is under way, before its points arrive, or by anyone else', async () => {
  const waiting = await author.add('trip', { vehicleId: vehicle.id, pointCount: 200 });
  expect((await author.post('/posts', { tripId: waiting.id }).expect(409)).body.error.code).toBe('tripNotSynced');
  const active = await author.add('trip', { vehicleId: vehicle.id, status: 'active' });
  await author.post('/posts', { tripId: active.id }).expect(400);
  await reader.post('/posts', { tripId: waiting.id }).expect(404);
});

/** From 8 km south to home, where the recording runs on all night, and then 7 km east. */
function forgetStop() {
  const points = driveThrough([-8, 0], [0, 0], [0, 7]);
  const overnight = (point, index) => (index > 80 ? { ...point, ts: point.ts + 12 * 3_600_000 } : point);
  return addRecordedTrip(author, vehicle.id, points.map(overnight));
}

test('a home in the middle of a trip is hidden, and a place there shows only in the post that ticks it', async () => {
  const trip = await forgetStop();
  const lunch = await author.add('savedPlace', { tripId: trip.id, name: 'Lunch', ...fromHome(0.1) });
  await author.add('savedPlace', { tripId: trip.id, name: 'Home', ...HOME });
  const elsewhere = await author.add('savedPlace', { tripId: (await drive([0, 0], [3, 0])).id });
  const plain = await share(trip);
  const ticked = await addPost(author, { tripId: trip.id, tickedPlaceIds: [lunch.id, elsewhere.id] });
  expect(nearestKm(await storyIn(plain), HOME)).toBeGreaterThan(0.5);
  expect((await storyIn(plain)).places).toEqual([]);
  expect(await storyIn(ticked)).toEqual({
    ...(await storyIn(plain)),
    places: [expect.objectContaining({ name: 'Lunch' })],
  });
  await author.patch(`/saved-places/${lunch.id}`, HOME).expect(200);
  expect((await storyIn(ticked)).places).toEqual([]);
});

test('a story that was cut only at its ends shows no line or place until the job has hidden its rests', async () => {
  const trip = await forgetStop();
  const addPlace = async (name, north) =>
    (await author.add('savedPlace', { tripId: trip.id, name, ...fromHome(north) })).id;
  const placeIds = [await addPlace('Dhaba', -4), await addPlace('Home', 0)];
  const post = await share(trip);
  await addPlace('Added after posting', -5);
  await server.ctx.db.privacyZone.deleteMany({ where: { ownerId: author.id } });
  await server.ctx.db.tripStory.update({ where: { tripId: trip.id }, data: { placeIds, needsCut: true, route: null } });
  expect(await storyIn(post)).toMatchObject({ route: null, places: [] });

  await recutJob.run(server.ctx);
  const story = await storyIn(post);
  expect(decodeRoute(story.route)).toHaveLength(2);
  expect(nearestKm(story, HOME)).toBeGreaterThan(0.5);
  expect(story.places).toMatchObject([{ name: 'Dhaba' }]);
});

async function addTour() {
  const tour = await author.add('tour');
  const days = [await drive([0, 0], [10, 0]), await drive([10, 0], [10, 10]), await drive([10, 10], [20, 10])];
  for (const { id } of days) await author.patch(`/trips/${id}`, { tourId: tour.id }).expect(200);
  return { tour, days };
}

test('a tour is one story that hides every night, a hotel off the route too, and outlives its ungrouping', async () => {
  const { tour, days } = await addTour();
  await author.add('savedPlace', { tripId: days[0].id, category: 'hotel', name: 'Lodge', ...fromHome(12) });
  await author.add('savedPlace', { tripId: days[1].id, name: 'Dhaba', ...fromHome(10, 5) });
  await author.add('savedPlace', { tripId: days[1].id, name: 'Aunt', lat: null, lng: null });
  const post = await addPost(author, { kind: 'tripStory', tourId: tour.id });
  const story = await storyIn(post);
  expect(story).toEqual((await author.get(`/tours/${tour.id}/story`).expect(200)).body);
  for (const night of [HOME, fromHome(10), fromHome(10, 10), fromHome(20, 10)]) {
    expect(nearestKm(story, night)).toBeGreaterThan(0.5);
  }
  expect(story.places.map(({ name }) => name)).toEqual(['Dhaba']);
  expect(story.distanceKm).toBeGreaterThan(20);
  await reader.post('/posts', { tourId: tour.id }).expect(404);
  await author.delete(`/tours/${tour.id}`).expect(204);
  expect(await storyIn(post)).toEqual(story);
});

const queuedRecuts = async () =>
  (await server.ctx.pool.query("SELECT FROM graphile_worker.jobs WHERE task_identifier = 'recutStories'")).rowCount;

test('trimming or deleting a posted day queues the next cut at once', async () => {
  const { tour, days } = await addTour();
  await addPost(author, { kind: 'tripStory', tourId: tour.id });
  const before = await queuedRecuts();
  await author.delete(`/trips/${(await drive([20, 10], [30, 10])).id}`).expect(204);
  expect(await queuedRecuts()).toBe(before);
  const pointsFrom = new Date(Date.parse(days[0].startedAt) + 60_000).toISOString();
  await author.patch(`/trips/${days[0].id}`, { pointsFrom }).expect(200);
  expect(await queuedRecuts()).toBe(before + 1);
  await recutJob.run(server.ctx);
  await author.delete(`/trips/${days[1].id}`).expect(204);
  expect(await queuedRecuts()).toBe(before + 2);
});

test('a day that is deleted while its story is being cut does not come back with that cut', async () => {
  const { tour, days } = await addTour();
  const post = await addPost(author, { kind: 'tripStory', tourId: tour.id });
  await recutJob.run(server.ctx);
  await author.delete(`/trips/${days[0].id}`).expect(204);

  const deletion = await holdLock(
    server,
    `DELETE FROM "Trip" WHERE "id" = $1 AND "ownerId" = (SELECT "id" FROM "User" WHERE "id" = $2 FOR NO KEY UPDATE)`,
    [days[1].id, author.id],
  );
  const cutting = recutJob.run(server.ctx);
  await deletion.untilWaitedFor();
  await deletion.release();
  await cutting;
  expect(nearestKm(await storyIn(post), fromHome(10, 5))).toBeGreaterThan(2);
});

test('a day that is deleted or trimmed leaves its tour’s story, and a later day does not join it', async () => {
  const { tour, days } = await addTour();
  const post = await addPost(author, { kind: 'tripStory', tourId: tour.id });
  await author.patch(`/trips/${(await drive([20, 10], [30, 10])).id}`, { tourId: tour.id }).expect(200);
  await author.delete(`/trips/${days[1].id}`).expect(204);
  expect((await storyIn(post)).route).toBeNull();
  await recutJob.run(server.ctx);

  const points = unpackPoints((await author.get(`/trips/${days[0].id}/points`)).body.packed);
  const pointsFrom = new Date(points[Math.floor(points.length / 2)].ts).toISOString();
  await author.patch(`/trips/${days[0].id}`, { pointsFrom }).expect(200);
  expect((await storyIn(post)).route).toBeNull();
  await recutJob.run(server.ctx);
  const story = await storyIn(post);
  expect(decodeRoute(story.route)).toHaveLength(2);
  for (const gone of [fromHome(3), fromHome(10, 5), fromHome(25, 10)])
    expect(nearestKm(story, gone)).toBeGreaterThan(2);
});
