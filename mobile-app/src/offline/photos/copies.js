import { PHOTO_SIZES, photoPath } from '@pahiya/core/photos';
import { createStore } from 'zustand/vanilla';
import { orStorageFailure } from '../problems';
import { createTaskQueue } from '../taskQueue';

const nameOf = (id, size) => `${id}.${size}.jpg`;
const idOf = (name) => name.split('.')[0];
const wholeIn = (names) => new Set(names.filter((name) => name === nameOf(idOf(name), 'display')).map(idOf));

/**
 * The bytes of an account's photos on this device. `state` holds the ids that are `here` at full size, and those
 * `permanent` because the server lacks them.
 * @returns {import('../uploads').LocalFiles & object}
 */
export function openCopies(account, folder) {
  const state = createStore(() => ({ here: new Set(), permanent: new Set() }));
  // Tidying never runs between a new photo's files and its record.
  const enqueue = createTaskQueue();

  async function publish() {
    const { permanent, cached } = await folder.list();
    state.setState({ here: wholeIn([...permanent, ...cached]), permanent: wholeIn(permanent) });
  }

  async function add({ width, height, ...sizes }, fields) {
    const id = account.newId();
    for (const size of PHOTO_SIZES) await orStorageFailure(folder.add(nameOf(id, size), sizes[size]));
    state.setState(({ here, permanent }) => ({ here: new Set(here).add(id), permanent: new Set(permanent).add(id) }));
    await account.save([{ type: 'photo', id, set: { width, height, ...fields } }]);
    return id;
  }

  async function tidy() {
    const { permanent, cached } = await folder.list();
    const { tables, changes } = account.state.getState();
    // A deletion that is still in the outbox may yet be undone.
    const unsettled = new Set(changes.flatMap(({ ops }) => ops.map(({ id }) => id)));
    const gone = [...permanent, ...cached].filter(
      (name) => !tables.photo?.has(idOf(name)) && !unsettled.has(idOf(name)),
    );
    const uploaded = permanent.filter((name) => tables.photo?.get(idOf(name))?.blobUrl);
    for (const name of gone) await folder.remove(name);
    for (const name of uploaded) await folder.moveToCache(name);
    if (gone.length || uploaded.length) await publish();
  }

  return {
    kind: 'photos',
    types: ['photo'],
    pathOf: () => '/media',
    state,
    load: () => enqueue(publish),
    clear: () => enqueue(folder.clear),
    formPart: (id) => folder.formPart(nameOf(id, 'display')),

    /** Stores a shrunk picture and then its Photo, and gives the id. */
    add: (picture, fields) => enqueue(() => add(picture, fields)),

    /** Erases the files of deleted photos, and lets go of those that the server now has. */
    afterSync: () => enqueue(tidy),

    /** A source for expo-image, or null while the bytes are only on another phone. Only one's own are cached. */
    async sourceOf(id, size, signal) {
      const own = account.state.getState().tables.photo?.get(id);
      const cacheAs = own && nameOf(id, size);
      const found = own && (await folder.find(cacheAs));
      if (found || (own && !own.blobUrl)) return found ?? null;
      return folder.fetch(account.api, `${photoPath(id)}?size=${size}`, { cacheAs, signal });
    },
  };
}
