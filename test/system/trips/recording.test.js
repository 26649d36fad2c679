import { MAX_TRIP_POINTS, readMeter } from '@pahiya/core/trips';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../../dev/database.js';
import { opsMovedTo } from '../../../mobile-app/src/offline/conflicts.js';
import { loadTrack } from '../../../mobile-app/src/offline/trips/trackTransfer.js';
import { erase } from '../../support/ops.js';
import { callerAt } from '../../support/people.js';
import { startProcess } from '../../support/processes.js';
import { drive, moved } from '../../support/tracks.js';
import { useServer } from '../../support/useServer.js';
import { restoredCopyOf } from '../operations/drill.js';
import { createDevice, noNetwork } from '../sync/device.js';
import { createRider } from './rider.js';

const server = useServer();

const road = drive({ km: 6 });
const [firstHalf, secondHalf] = [road.slice(0, 301), road.slice(301)];
const WHOLE = {
  status: 'completed',
  distanceKm: expect.closeTo(6, 2),
  movingSeconds: 600,
  pointCount: 601,
  storedPoints: 601,
};

const soon = (read) => expect.poll(read, { timeout: 40_000 });
const pass = (go) => go();
const refuse = () => Promise.reject(new Error('No room'));
const reconnect = (phone) => Object.assign(phone, { onRequest: pass }).account.sync();

async function halfway(prepare) {
  const rider = await createRider(server);
  prepare?.(rider);
  await rider.start();
  await rider.location.send(firstHalf);
  return rider;
}

async function finishWhole(rider) {
  await rider.location.send(secondHalf);
  await rider.stop();
  await soon(rider.trip).toMatchObject(WHOLE);
}

const goOffline = ({ phone }) => (phone.onRequest = noNetwork);

test(
  'a six-day offline tour, killed every night, syncs whole in small stored values',
  { timeout: 180_000 },
  async () => {
    const rider = await createRider(server);
    goOffline(rider);
    await rider.start();
    let from = road[0];
    for (let day = 0; day < 6; day += 1) {
      const points = drive({ km: 350, from });
      await rider.location.send(points);
      await rider.launch();
      from = moved(points.at(-1), { seconds: 14 * 3600 });
    }
    await rider.stop();
    await soon(rider.trip).toMatchObject({
      distanceKm: expect.closeTo(2100, 0),
      movingSeconds: expect.closeTo(210_000, -2),
    });
    expect(rider.phone.state().uploads).toEqual({ tracks: 1 });

    await reconnect(rider.phone);
    await soon(() => rider.phone.state().uploads).toEqual({ tracks: 0 });
    expect((await rider.owner.get(`/vehicles/${rider.vehicle.id}`)).body.odometerKm).toBe(11_100);

    const other = await createDevice(server).launch(rider.owner);
    const fetched = await loadTrack(other.account, rider.trip());
    expect(fetched.length).toBeGreaterThan(0.95 * MAX_TRIP_POINTS);
    other.onRequest = noNetwork;
    expect((await loadTrack(other.account, rider.trip())).length).toBe(fetched.length);
    const values = [rider.phone, other].flatMap(({ disk }) => [...disk.values.values()]);
    expect(Math.max(...values.map(({ length }) => length))).toBeLessThan(256_000);
  },
);

test('batches that arrive at once are stored in turn, and a second trip cannot start', async () => {
  const rider = await halfway();
  await expect(rider.recorder.start({ userId: rider.owner.id, tripId: 'another' })).rejects.toMatchObject({
    code: 'tripActive',
  });
  await Promise.all([...secondHalf.map((fix) => rider.location.send([fix])), rider.stop()]);
  await soon(rider.tripOnServer).toMatchObject({ ...WHOLE, mileageKmpl: 40 });
  expect(rider.location.isOn).toBe(false);
});

test('a pause outlasts a kill, shows on other phones, and counts neither its distance nor its time', async () => {
  const rider = await halfway();
  await rider.recorder.pause();
  await rider.launch();
  await soon(rider.tripOnServer).toMatchObject({ status: 'paused' });
  await rider.location.send(secondHalf);
  await rider.recorder.resume();
  await rider.location.send(drive({ km: 1, from: road.at(-1) }));
  await rider.stop();
  await soon(rider.tripOnServer).toMatchObject({ distanceKm: expect.closeTo(4, 2), movingSeconds: 400 });
});

test('a kill at any write loses no stored point, and the next launch mends the trip', async () => {
  const rider = await createRider(server);
  goOffline(rider);
  for (let fatal = 0, wasKilled = true; wasKilled; fatal += 1) {
    await rider.start();
    await rider.location.send(road.slice(0, 100));
    let [writes, stored] = [0, 100];
    rider.phone.onWrite = (write) => ((writes += 1) > fatal ? refuse() : write());
    for (const upTo of [200, 300]) {
      await rider.location.send(road.slice(upTo - 100, upTo));
      if (writes <= fatal) stored = upTo;
    }
    await rider.stop().catch(() => {});
    await soon(() => writes > fatal || rider.trip().status === 'completed').toBe(true);
    wasKilled = writes > fatal;

    rider.phone.onWrite = pass;
    await rider.launch();
    await rider.stop();
    await soon(rider.trip).toMatchObject({ status: 'completed' });
    expect(rider.trip().pointCount).toBeGreaterThanOrEqual(stored);
    expect(rider.trip().distanceKm).toBeCloseTo((rider.trip().pointCount - 1) / 100, 2);
  }
  await reconnect(rider.phone);
  await soon(() => rider.phone.records('trip').filter((trip) => trip.storedPoints !== trip.pointCount)).toEqual([]);
  expect(rider.phone.records('trip').length).toBeGreaterThan(6);
});

test('with full storage it says so, goes on measuring, and stores everything once there is room', async () => {
  const rider = await halfway();
  rider.phone.onWrite = refuse;
  await rider.location.send(secondHalf);
  const { meter, isStorageFull } = rider.recorder.state.getState();
  expect([readMeter(meter).movingSeconds, isStorageFull]).toEqual([600, true]);
  await expect(rider.stop()).rejects.toThrow('No room');

  rider.phone.onWrite = pass;
  await rider.stop();
  await soon(rider.tripOnServer).toMatchObject(WHOLE);
});

test('a trip under 0.1 km is discarded, and its points are not kept', async () => {
  const rider = await createRider(server);
  await rider.start();
  await rider.location.send(road.slice(0, 5));
  await rider.stop();
  await soon(rider.storedKeys).toEqual([]);
  expect(await rider.tripOnServer()).toMatchObject({ status: 'discarded', storedPoints: null });
});

describe('while a trip is being recorded', () => {
  test('ending it on another phone stops the recording and keeps what was recorded', async () => {
    const rider = await halfway();
    await rider.owner.patch(`/trips/${rider.tripId}`, { status: 'completed' }).expect(200);
    await rider.phone.account.sync();
    await soon(rider.tripOnServer).toMatchObject({ distanceKm: expect.closeTo(3, 2), storedPoints: 301 });
    expect([rider.notices, rider.location.isOn]).toEqual([['ended'], false]);
  });

  test('deleting its vehicle on another phone stops the recording and frees its points', async () => {
    const rider = await halfway();
    await rider.owner.delete(`/vehicles/${rider.vehicle.id}`);
    await rider.phone.account.sync();
    await soon(() => rider.notices).toEqual(['deleted']);
    await rider.phone.account.sync();
    await soon(rider.storedKeys).toEqual([]);
    expect([rider.location.isOn, rider.phone.state().uploads]).toEqual([false, { tracks: 0 }]);
  });

  test('if it began offline on a vehicle that was deleted, it can be moved whole to another', async () => {
    const rider = await halfway(goOffline);
    await rider.owner.delete(`/vehicles/${rider.vehicle.id}`);
    const bike = await rider.owner.add('vehicle');
    await reconnect(rider.phone);
    await soon(() => rider.notices).toEqual(['deleted']);
    await rider.launch();
    const { changes, tables } = rider.phone.state();
    await rider.phone.account.save(opsMovedTo(bike.id, changes[0], tables), { replacing: changes[0].id });
    await soon(rider.tripOnServer).toMatchObject({ vehicleId: bike.id, status: 'completed', storedPoints: 301 });
  });

  test('a deletion that is undone loses nothing', async () => {
    const rider = await halfway();
    const { account } = rider.phone;
    const deletion = await account.save([erase({ type: 'vehicle', id: rider.vehicle.id })], { undoable: true });
    await account.sync();
    await account.undo(deletion);
    await finishWhole(rider);
  });

  test('signing out warns of it, stops GPS and leaves no points behind', async () => {
    const rider = await halfway();
    await soon(() => rider.phone.state().uploads).toEqual({ tracks: 1 });
    await rider.phone.account.clear();
    await rider.location.send(secondHalf);
    expect([rider.location.isOn, rider.storedKeys()]).toEqual([false, []]);
  });

  test('an expired sign-in records on; another account pauses it and sees none of it', async () => {
    const rider = await halfway();
    await rider.phone.session.signOut();
    await rider.location.send(secondHalf);
    await rider.launch(await server.signUp());
    expect([rider.location.isOn, rider.recorder.state.getState().recording]).toEqual([false, null]);

    await rider.phone.session.signOut();
    await rider.launch();
    expect(rider.recorder.state.getState().recording.status).toBe('paused');
    await rider.stop();
    await soon(rider.tripOnServer).toMatchObject(WHOLE);
  });
});

test('routes that a restored server lacks go up again, whether or not it has their trips', async () => {
  const rider = await halfway();
  rider.phone.onRequest = (send, { method }) => (method === 'put' ? noNetwork() : send());
  await rider.stop();
  await soon(rider.tripOnServer).toMatchObject({ status: 'completed', storedPoints: null });
  await rider.phone.account.sync();
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  await reconnect(rider.phone);
  await rider.start();
  await rider.location.send(firstHalf);
  await finishWhole(rider);
  await soon(() => rider.phone.state().uploads).toEqual({ tracks: 0 });

  const api = await startProcess('backend/src/server.js', { ...server.env, DATABASE_URL });
  onTestFinished(() => api.stop().then(() => dropDatabase(DATABASE_URL)));
  await Object.assign(rider.phone, { url: api.url }).account.sync();
  await rider.phone.account.retry(() => true);
  const restoredTrips = async () => (await callerAt(api.url, rider.owner.accessToken).get('/trips')).body.items;
  await soon(restoredTrips).toMatchObject([{ storedPoints: 601 }, { storedPoints: 301 }]);
});
