import { randomUUID } from 'node:crypto';
import { Image } from 'expo-image';
import { memoryStorage } from '../../test/support/memoryStorage';
import { ApiFailure } from '../src/api/request';
import { openAccount, UNDO_MS } from '../src/offline/account';
import { openLibrary } from '../src/offline/photos/library';
import files from '../src/services/files';
import { pictureFile } from './standIns/camera';

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const picture = () => ({ width: 4, height: 3, thumb: pictureFile(), display: pictureFile() });

/** The two routes that photos use. `refusal(id)` may give the failure of an upload. */
function createServer() {
  const server = { photos: new Map(), uploads: [], isReachable: true, refusal: () => null };
  const write = (id, set) =>
    server.photos.set(id, set && { ...server.photos.get(id), ...set, id, updatedAt: randomUUID() });

  server.post = async (path, body) => {
    if (!server.isReachable) throw new ApiFailure({ code: 'offline' });
    if (path === '/media') {
      const id = body.get('id');
      server.uploads.push(id);
      if (server.refusal(id)) throw server.refusal(id);
      return write(id, { blobUrl: `/media/${id}` }).get(id);
    }
    body.changes.forEach(({ ops }) => ops.forEach(({ id, set }) => write(id, set)));
    const records = [...server.photos].map(([id, data]) => ({
      type: 'photo',
      id,
      ...(data ? { data } : { deleted: true }),
    }));
    return { results: body.changes.map(({ id }) => ({ id, status: 'applied' })), records, cursor: randomUUID() };
  };
  return server;
}

let [server, storage, userId, account, library, stop] = [];

async function launch() {
  stop?.();
  await account?.close();
  account = await openAccount({ userId, storage, api: server, newId: randomUUID });
  library = openLibrary(account, files);
  stop = library.start();
  await account.sync();
  await pass();
}

const onDevice = async () => Object.values(await files.folderOf(userId).list()).map(({ length }) => length);
const unsent = () => account.state.getState().uploads.photos ?? 0;

beforeEach(() => {
  jest.useFakeTimers();
  [server, storage, userId] = [createServer(), memoryStorage(), randomUUID()];
  return launch();
});
afterEach(() => jest.useRealTimers());

test('a photo is kept safe across a relaunch until the server has it, and is sent once', async () => {
  server.isReachable = false;
  const id = await library.copies.add(picture());
  await launch();
  expect([unsent(), await onDevice()]).toEqual([1, [2, 0]]);

  server.isReachable = true;
  await pass(60_000);
  expect([unsent(), await onDevice(), server.uploads]).toEqual([0, [0, 2], [id]]);
});

test('a photo that the server fails on backs off, and holds up no other', async () => {
  server.isReachable = false;
  const [stuck, fine] = [await library.copies.add(picture()), await library.copies.add(picture())];
  Object.assign(server, {
    isReachable: true,
    refusal: (id) => id === stuck && new ApiFailure({ code: 'serverFault' }, 500),
  });
  await pass(600_000);
  expect(server.photos.get(fine).blobUrl).toBeTruthy();
  expect(server.uploads.length).toBeLessThan(12);

  server.refusal = () => null;
  await pass(600_000);
  expect(unsent()).toBe(0);
});

test('a full media store gets one photo at ever longer intervals, however often the phone syncs', async () => {
  server.refusal = () => new ApiFailure({ code: 'mediaUnavailable' }, 503);
  for (let count = 0; count < 5; count += 1) await library.copies.add(picture());
  for (let minute = 0; minute < 60; minute += 1) await account.sync().then(() => pass(60_000));
  expect(server.uploads.length).toBeLessThan(8);

  server.refusal = () => null;
  await pass(3_600_000);
  expect(unsent()).toBe(0);
});

test.each([
  [400, 'invalid'],
  [403, 'forbidden'],
  [413, 'tooLarge'],
])('a %i marks the photo failed, and it is not sent again until its owner asks', async (status, code) => {
  server.refusal = () => new ApiFailure({ code }, status);
  const id = await library.copies.add(picture());
  await pass(600_000);
  await launch();
  expect([server.uploads, library.uploads.state.getState().failures]).toEqual([[id], { [id]: code }]);

  server.refusal = () => null;
  await library.retry();
  await pass();
  expect(unsent()).toBe(0);
});

test("a deleted photo's files stay while that can be undone, and then go", async () => {
  const id = await library.copies.add(picture());
  await pass();
  await account.save([{ type: 'photo', id, delete: true }], { undoable: true });
  await pass(UNDO_MS / 2);
  expect(await onDevice()).toEqual([0, 2]);
  await pass(UNDO_MS);
  expect(await onDevice()).toEqual([0, 0]);
});

test('a server restored from an older backup is sent the bytes again', async () => {
  const id = await library.copies.add(picture());
  await pass();
  server.photos.set(id, { ...server.photos.get(id), blobUrl: null, updatedAt: randomUUID() });
  await account.sync();
  await pass();
  expect(server.uploads).toEqual([id, id]);
});

test('a post waits for its photos to be shared and uploaded, or hears why they are not', async () => {
  server.isReachable = false;
  const [unwanted, id] = [await library.copies.add(picture()), await library.copies.add(picture())];
  await expect(library.putOnServer([id])).rejects.toMatchObject({ code: 'offline' });

  await account.save([{ type: 'photo', id: unwanted, delete: true }], { undoable: true });
  await account.save([{ type: 'photo', id, set: { isShared: true } }]);
  server.isReachable = true;
  const atThatMoment = library.putOnServer([id]).then(() => server.photos.get(id));
  await pass(UNDO_MS);
  expect(await atThatMoment).toMatchObject({ isShared: true, blobUrl: `/media/${id}` });
  expect(server.uploads).toEqual([id]);
});

test('signing out wipes the files and the image cache', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  await library.copies.add(picture());
  await pass();
  server.isReachable = false;
  await library.copies.add(picture());
  expect(await onDevice()).toEqual([2, 2]);
  await account.clear();
  expect(await onDevice()).toEqual([0, 0]);
  expect(clearDiskCache).toHaveBeenCalled();
});
