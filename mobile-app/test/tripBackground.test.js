// The background task, with the real location service and AsyncStorage, and no screen mounted.
import { measureTrack, readMeter } from '@pahiya/core/trips';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { drive, moved, ORIGIN } from '../../test/support/tracks';
import { accountStorage } from '../src/offline/scopedStorage';
import { createRecorder } from '../src/offline/trips/recorder';
import { trackStore } from '../src/offline/trips/trackStore';
import location from '../src/services/location';
import notifications from '../src/services/notifications';
import storage from '../src/services/storage';
import { deliver, deliverError, gps } from './standIns/gps';
import { centre } from './standIns/notificationCentre';

const notice = {
  title: 'Recording',
  body: 'Tap to open',
  stopped: { title: 'Stopped' },
  standstill: { title: 'Over?' },
};
const launch = () => createRecorder({ storage, location, notifications });
const storedPoints = () => trackStore(accountStorage(storage, 'owner')).points('trip');

async function startTrip() {
  const recorder = launch();
  await recorder.start({ userId: 'owner', tripId: 'trip', notice });
  return { recorder, road: drive({ km: 3, from: { ...ORIGIN, ts: Date.now() } }) };
}

beforeEach(() => {
  gps.permission = 'granted';
  return AsyncStorage.clear();
});

test('updates run in a foreground service and are never paused by the system', async () => {
  await startTrip();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording', notificationBody: 'Tap to open' },
  });
});

test('each batch is stored before the task returns, also before any account is open', async () => {
  const { road } = await startTrip();
  await deliver(road.slice(0, 100));
  expect(await storedPoints()).toHaveLength(100);

  const woken = launch();
  await deliverError();
  await deliver(road.slice(100));
  expect(await storedPoints()).toHaveLength(301);
  expect(readMeter(woken.state.getState().meter).distanceKm).toBeCloseTo(3, 2);
});

test('a batch that finds storage unreadable is kept, and recording goes on', async () => {
  const { road } = await startTrip();
  launch();
  jest.spyOn(AsyncStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  await deliver(road.slice(0, 100));
  expect(await Location.hasStartedLocationUpdatesAsync()).toBe(true);
  await deliver(road.slice(100));
  expect(await storedPoints()).toHaveLength(301);
});

test('a fix remembered from before the start, and one that iOS marks invalid, add nothing', async () => {
  const { road } = await startTrip();
  await deliver([moved(road[0], { east: 5000, seconds: -1800 })]);
  await deliver([...road, moved(road.at(-1), { north: 400, seconds: 60, accuracyM: -1 })]);
  expect(measureTrack(await storedPoints()).distanceKm).toBeCloseTo(3, 2);
});

test('a task left running with no trip stops itself', async () => {
  const { road } = await startTrip();
  await AsyncStorage.clear();
  launch();
  await deliver(road);
  expect(await Location.hasStartedLocationUpdatesAsync()).toBe(false);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('if updates cannot start, no trip is begun', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed in the background'));
  await expect(startTrip()).rejects.toMatchObject({ code: 'noLocation' });
  expect(await accountStorage(storage, 'owner').keys()).toEqual([]);
});

test('with Location off, neither a start nor a resume pretends to record', async () => {
  gps.isOn = false;
  await expect(startTrip()).rejects.toMatchObject({ code: 'noLocation' });
  gps.isOn = true;
  const { recorder } = await startTrip();
  await recorder.pause();
  gps.isOn = false;
  await expect(recorder.resume(notice)).rejects.toMatchObject({ code: 'noLocation' });
  expect(recorder.state.getState().recording.status).toBe('paused');
});

test('a restart that Android refuses, as the screen has just been locked, leaves the recording running', async () => {
  const { recorder, road } = await startTrip();
  gps.isAppInFront = false;
  await recorder.revive(notice).catch(() => {});
  await deliver(road);
  expect(await storedPoints()).toHaveLength(301);
});

test('a permission for one time is asked for again after a pause or a kill, and a refusal is taken as one', async () => {
  const { recorder, road } = await startTrip();
  await recorder.pause();
  gps.lapse();
  expect(await location.access()).toBe('undetermined');
  await recorder.resume(notice);
  await deliver(road.slice(0, 100));
  gps.lapse();
  await recorder.revive(notice);
  await deliver(road.slice(100));
  expect(await storedPoints()).toHaveLength(301);

  Object.assign(gps.lapse(), { answer: 'denied', prompts: 0 });
  await expect(recorder.revive(notice)).rejects.toThrow();
  await expect(recorder.revive(notice)).rejects.toThrow();
  expect([gps.prompts, await location.access()]).toEqual([1, 'denied']);
});

test('a batch that arrives late still counts its corner', async () => {
  const {
    recorder,
    road: [start],
  } = await startTrip();
  const leg = (from, towards) =>
    Array.from({ length: 100 }, (_, step) => moved(from, { [towards]: 10 * (step + 1), seconds: step + 1 }));
  const north = leg(start, 'north');
  const road = [start, ...north, ...leg(north.at(-1), 'east')];
  for (const batch of [road.slice(0, 50), road.slice(150), road.slice(50, 150)]) await deliver(batch);
  expect(readMeter(recorder.state.getState().meter).distanceKm).toBeCloseTo(2, 1);
  expect(measureTrack(await storedPoints()).distanceKm).toBeCloseTo(2, 1);
});

test('an alarm stays ahead while fixes come, a standstill is asked about once, and permission is never asked for', async () => {
  const {
    recorder,
    road: [spot],
  } = await startTrip();
  expect([centre.held.size, centre.prompts]).toEqual([0, 0]);

  centre.status = 'granted';
  const clock = jest.spyOn(Date, 'now');
  for (const minutes of [2, 60, 130, 140]) {
    const fix = moved(spot, { seconds: minutes * 60 });
    clock.mockReturnValue(fix.ts);
    await deliver([fix]);
    await notifications.schedule([], []);
    expect([...centre.held.values()]).toMatchObject([
      { content: { title: 'Stopped' }, trigger: { timestamp: fix.ts + 300_000 } },
    ]);
  }
  clock.mockRestore();
  expect(centre.shown).toMatchObject([{ content: { title: 'Over?' } }]);
  await recorder.pause();
  expect(centre.held.size).toBe(0);
});
