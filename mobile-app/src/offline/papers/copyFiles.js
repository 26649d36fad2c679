import { COPY_TYPES, copyFilePath, copyOps, papersIn } from '@pahiya/core/papers';
import { recordsOf } from '@pahiya/core/records';
import { createStore } from 'zustand/vanilla';
import { kindOf, orStorageFailure } from '../problems';
import { createTaskQueue } from '../taskQueue';

const nameOf = ({ id, format }) => `${id}.${format}`;

/**
 * The files of an account's paper copies. Every one is fetched ahead and stored for good, unlike a photo. `state` holds
 * the ids that are `here` once it `isLoaded`, and the kind of `failure` that last stopped a download.
 * @returns {import('../uploads').LocalFiles & object}
 */
export function openCopyFiles(account, folder) {
  const state = createStore(() => ({ here: new Set(), isLoaded: false, failure: null }));
  // Nothing is erased between a new copy's file and its record, and nothing is written after signing out.
  const enqueue = createTaskQueue();
  let isCleared = false;
  let namesById = new Map();
  const tables = () => account.state.getState().tables;

  async function load() {
    const { permanent } = await folder.list();
    namesById = new Map(permanent.map((name) => [name.split('.')[0], name]));
    state.setState({ here: new Set(namesById.keys()), isLoaded: true });
  }

  const storeThen = (write, next) =>
    enqueue(async () => {
      if (isCleared) return;
      await orStorageFailure(write());
      await load();
      await next?.();
    });

  async function add(paperId, format, write) {
    const copy = { id: account.newId(), format };
    const paper = () => papersIn(tables()).find(({ id }) => id === paperId);
    await storeThen(
      () => write(nameOf(copy)),
      () => account.save(copyOps(paper(), copy)),
    );
    return copy.id;
  }

  // A deletion that is still in the outbox may yet be undone or refused, so its files stay.
  async function eraseDeleted() {
    const find = account.lastKnown();
    const gone = [...namesById].filter(([id]) => !COPY_TYPES.some((type) => find(type, id)));
    for (const [, name] of gone) await folder.remove(name);
    if (gone.length) await load();
  }

  const pathOf = (id) =>
    copyFilePath(
      COPY_TYPES.find((type) => tables()[type]?.has(id)),
      id,
    );

  async function download(copy) {
    const bytes = await account.api.get(copy.blobUrl, undefined, { responseType: 'arraybuffer' });
    await storeThen(() => folder.write(nameOf(copy), new Uint8Array(bytes)));
  }

  // The newest first, since history matters least at the roadside. One that fails stops no other.
  async function downloadMissing() {
    const missing = COPY_TYPES.flatMap((type) => recordsOf(tables()[type]))
      .filter(({ id, blobUrl }) => blobUrl && !namesById.has(id))
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    let failure;
    for (const copy of missing) if (!isCleared) await download(copy).catch((error) => (failure = error));
    state.setState({ failure: failure ? kindOf(failure) : null });
    if (failure) throw failure;
  }

  return {
    kind: 'copies',
    types: COPY_TYPES,
    state,
    pathOf,
    load: () => enqueue(load),
    formPart: (id) => folder.formPart(namesById.get(id)),
    afterSync: () => enqueue(eraseDeleted).then(downloadMissing),
    clear() {
      isCleared = true;
      return enqueue(folder.clear);
    },

    /** Each stores a file and then its record, and gives the id. */
    addPhoto: (paperId, { display }) => add(paperId, 'jpg', (name) => folder.add(name, display)),
    addPdf: (paperId, bytes) => add(paperId, 'pdf', (name) => folder.write(name, bytes)),

    /** `{ uri }` for a copy that is here. */
    sourceOf: (id) => folder.find(namesById.get(id)),
  };
}
