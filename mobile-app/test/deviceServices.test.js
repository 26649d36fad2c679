// The phone's real services over the stand-ins for its native modules, with no screen mounted.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState, Platform } from 'react-native';
import diagnostics from '../src/services/diagnostics';
import exportFile from '../src/services/exportFile';
import files from '../src/services/files';
import network from '../src/services/network';
import notifications from '../src/services/notifications';
import openFile from '../src/services/openFile';
import { shrink } from '../src/services/photoPicker';
import shareFile from '../src/services/shareFile';
import { connection } from './standIns/connection';
import { disk, writeToCache } from './standIns/disk';
import { centre } from './standIns/notificationCentre';
import { otherApps } from './standIns/otherApps';

/** The storage service, as a new launch finds it. */
function launchStorage() {
  let storage;
  jest.isolateModules(() => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    jest.doMock('expo-file-system', () => ({ Directory, File, Paths }));
    storage = require('../src/services/storage').default;
  });
  return storage;
}

const UNSENT = 'account/a/outbox/fill';

beforeEach(async () => {
  await AsyncStorage.clear();
  Paths.document.list().forEach((entry) => entry.delete());
});

test('a save that failed on a full disk does not come back, and takes no earlier one with it', async () => {
  const storage = launchStorage();
  await storage.write(UNSENT, '500');
  disk.freeBytes = 0;
  await expect(storage.write('account/a/outbox/toll', '85')).rejects.toThrow();
  await expect(storage.write(UNSENT, '500')).rejects.toThrow();

  disk.freeBytes = Infinity;
  expect(await launchStorage().keys('account/')).toEqual([UNSENT]);
});

if (Platform.OS === 'android') {
  test('unsent work outlives AsyncStorage wiping itself, and what was sent does not come back', async () => {
    const keys = ['outbox/older', 'outbox/new_one', 'trips/points/t/000000', 'outbox/sent', 'position'].map(
      (name) => `account/a/${name}`,
    );
    await AsyncStorage.setItem(keys[0], 'stored by 1.0');
    const storage = launchStorage();
    for (const key of keys.slice(1)) await storage.write(key, 'पेट्रोल');
    await storage.remove(['account/a/outbox/sent']);

    await AsyncStorage.clear();
    expect(await launchStorage().read(keys)).toEqual(['stored by 1.0', 'पेट्रोल', 'पेट्रोल', null, null]);
  });

  test.each([
    ['a full disk cut short', (file, value) => ((disk.freeBytes = 3), file.write(value))],
    ['a kill left empty', (file) => file.write('')],
  ])('a safety copy that %s is made again at the next launch', async (_, spoil) => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (value) {
      spoil(this, value);
    });
    await launchStorage().write(UNSENT, 'a whole entry');
    disk.freeBytes = Infinity;
    await launchStorage().keys('');

    await AsyncStorage.clear();
    expect(await launchStorage().read([UNSENT])).toEqual(['a whole entry']);
  });

  test("a picked file of no known type is its owner's own, and is not deleted", async () => {
    const original = new File('content://documents/holiday');
    original.create({ intermediates: true });
    await expect(shrink(original.uri)).rejects.toThrow();
    expect(original.exists).toBe(true);
  });

  test('with no app that views a PDF, it is offered to the others', async () => {
    otherApps.hasViewer = false;
    const uri = writeToCache('papers', 'insurance.pdf', '%PDF');
    await openFile({ uri, mimeType: 'application/pdf' });
    expect(shareAsync.mock.lastCall[0]).toBe(uri);
  });

  test('reminders that were turned off from a notification count as refused', async () => {
    centre.status = 'granted';
    await notifications.prepare('Reminders');
    expect(await notifications.permission()).toBe('granted');
    centre.turnOff('reminders');
    await notifications.prepare('Reminders');
    expect(await notifications.permission()).toBe('refused');
  });
} else {
  test('a backup, which has the files but not AsyncStorage, brings no stale outbox to a new phone', async () => {
    await launchStorage().write(UNSENT, 'sent long ago');
    await AsyncStorage.clear();
    expect(await launchStorage().keys('')).toEqual([]);
  });
}

test("half of a paper's PDF is never kept for the whole", async () => {
  const folder = files.folderOf('a', 'papers');
  disk.freeBytes = 600;
  await expect(folder.write('copy.pdf', new Uint8Array(1000))).rejects.toThrow();
  expect((await folder.list()).permanent).toEqual([]);
});

test('a GPX file that was sent leaves the phone with the export', async () => {
  await shareFile({ name: 'trip.gpx', text: '<gpx/>', mimeType: 'application/gpx+xml' });
  const sent = new File(shareAsync.mock.lastCall[0]);
  expect([sent.name, await sent.text()]).toEqual(['trip.gpx', '<gpx/>']);
  exportFile.discard();
  expect(sent.exists).toBe(false);
});

test('a notice whose time passes as it is scheduled is still held, and so are the rest', async () => {
  const messages = [
    { id: 'now', at: Date.now() - 5 },
    { id: 'later', at: Date.now() + 60_000 },
  ];
  await notifications.schedule(messages, []);
  expect([...centre.held.keys()]).toEqual(['now', 'later']);
});

test('a signal that came back while the app was in the background is noticed when it opens', async () => {
  const isOnline = jest.fn();
  const changeTo = async (isConnected) => {
    connection.isConnected = isConnected;
    await Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener('active')));
  };
  await changeTo(false);
  const stop = network.watch(isOnline);
  expect(isOnline).toHaveBeenLastCalledWith(false);
  await changeTo(true);
  expect(isOnline).toHaveBeenLastCalledWith(true);
  stop();
});

test('a released app hears of a rejected promise that nothing caught', () => {
  let tracker;
  const HermesInternal = { enablePromiseRejectionTracker: (options) => (tracker = options) };
  const heard = [];
  Object.assign(globalThis, { __DEV__: false, HermesInternal });
  const stop = diagnostics.watchErrors((error) => heard.push(error.message));
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  tracker.onUnhandled(0, new Error('No one awaited this'));
  stop();
  expect(heard).toEqual(['No one awaited this']);
});
