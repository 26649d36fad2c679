// The background task, with the real location service and AsyncStorage, and no screen mounted.
import { measureTrack, readMeter } from '@pahiya/core/trips';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { drive, moved, ORIGIN } from '../../test/support/tracks';
import { accountStorage } from '../src/offline/scopedStorage';
import { createRecorder } from '../src/offline/trips/recorder';
import { trackStore } from '../src/offline/trips/trackStore';
import location from '../src/services/location';
import storage from '../src/services/storage';
import { deliver, deliverError } from './support/gps';

const notice = { title: 'Recording', body: 'Tap to open' };
const launch = () => createRecorder({ storage, location });
const storedPoints = () => trackStore(accountStorage(storage, 'owner')).points('trip');

async function startTrip() {
  const recorder = launch();
  await recorder.start({ userId: 'owner', tripId: 'trip', notice });
  return { recorder, road: drive({ km: 3, from: { ...ORIGIN, ts: Date.now() } }) };
}

beforeEach(() => AsyncStorage.clear());

test('updates run in a foreground service and are never paused by the system', async () => {
  await startTrip();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Recording', notificationBody: 'Tap to open' },
  });
});

test('each batch is stored before the task returns, also when it wakes a killed app', async () => {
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
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Locked'));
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
