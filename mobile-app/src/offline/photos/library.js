import { createStore } from 'zustand/vanilla';
import { openUploads } from '../uploads';
import { openCopies } from './copies';
import { putOnServer } from './onServer';

/** An account's photo files and their upload queue. `start()` runs the queue, and gives a function that stops it. */
export function openLibrary(account, files) {
  const copies = openCopies(account, files.folderOf(account.id));
  const uploads = openUploads(account, copies);
  return {
    copies,
    uploads,
    start: uploads.start,
    /** The `ids` of photos whose picking a kill interrupted, and the `label` of the field that they were for. */
    rescued: createStore(() => ({})),
    putOnServer: (ids) => putOnServer({ account, copies, uploads }, ids),

    /** Tries again every photo that was refused, as a record or as bytes. */
    async retry() {
      await uploads.forgetFailures();
      await account.retry(({ ops }) => ops.every(({ type }) => type === 'photo'));
    },
  };
}
