import { MAX_TRIP_POINTS, packPoints, unpackPoints } from '@pahiya/core/trips';
import { expect, test } from 'vitest';
import { drive, ORIGIN, parked } from '../../test/support/tracks.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const storedPoints = async (tripId) =>
  (await server.ctx.db.tripTrack.findMany({ where: { tripId } })).flatMap(({ packed }) => unpackPoints(packed));
const packed = packPoints(drive({ km: 1 }));

async function ownerWithTrip(fields) {
  const owner = await server.signUp();
  const trip = await owner.add('trip', { vehicleId: (await owner.add('vehicle')).id, ...fields });
  return { owner, trip, path: `/trips/${trip.id}/points` };
}

test('points can be sent again, even twice at once, and outlast an edit of their trip', async () => {
  const { owner, trip, path } = await ownerWithTrip();
  await owner.get(path).expect(404);
  await Promise.all([owner.put(path, { packed }).expect(204), owner.put(path, { packed }).expect(204)]);
  const { body } = await owner.patch(`/trips/${trip.id}`, { title: 'Ghats', storedPoints: 0 }).expect(200);
  expect(body).toMatchObject({ storedPoints: 101, distanceKm: 20 });
  await owner.get(path).expect(200, { tripId: trip.id, packed });
  expect(await storedPoints(trip.id)).toHaveLength(101);
});

test("another person can neither read nor replace a trip's points", async () => {
  const { owner, trip, path } = await ownerWithTrip();
  await owner.put(path, { packed });
  const stranger = await server.signUp();
  await stranger.get(path).expect(404);
  await stranger.put(path, { packed: packPoints([ORIGIN]) }).expect(404);
  await owner.get(path).expect(200, { tripId: trip.id, packed });
});

test('points go with their vehicle, and a late upload does not bring them back', async () => {
  const { owner, trip, path } = await ownerWithTrip();
  await owner.put(path, { packed });
  await owner.delete(`/vehicles/${trip.vehicleId}`).expect(204);
  await owner.put(path, { packed }).expect(404);
  expect(await storedPoints(trip.id)).toEqual([]);
});

test('damaged points and too many points are refused', async () => {
  const { owner, path } = await ownerWithTrip();
  const offTheMap = packPoints([{ ...ORIGIN, lat: 91 }]);
  for (const bad of [
    '',
    '  ',
    'points\0',
    packed.slice(40),
    packed.slice(0, -1),
    offTheMap,
    '?? ?? ?~~~~~~~~~A',
    [ORIGIN],
  ]) {
    expect((await owner.put(path, { packed: bad }).expect(400)).body.error.fields).toHaveProperty('packed');
  }
  const tooMany = parked(ORIGIN, MAX_TRIP_POINTS + 1);
  await owner.put(path, { packed: packPoints(tooMany) }).expect(413);
  await owner.put(path, { packed: packPoints(tooMany.slice(1)) }).expect(204);
});

test('POST /trips answers 409 while a trip is in progress', async () => {
  const { owner, trip } = await ownerWithTrip({ status: 'paused' });
  const { body } = await owner.post('/trips', { vehicleId: trip.vehicleId }).expect(409);
  expect(body.error).toMatchObject({ code: 'tripActive', tripId: trip.id });
});
