import { createStore } from 'zustand/vanilla';
import { createRetrier } from '../retrier';
import { openCopies } from './copies';
import { putOnServer } from './onServer';
import { openUploads } from './uploads';

/** An account's photo files and their upload queue. `start()` runs the queue, and gives a function that stops it. */
export function openLibrary(account, files) {
  const copies = openCopies(account, files.folderOf(account.id));
  const uploads = openUploads(account, copies);

  function count() {
    const { length } = uploads.unsent();
    if (length !== (account.state.getState().uploads.photos ?? 0)) account.countUploads('photos', length);
  }

  function start() {
    let isRunning = true;
    let isLoaded = false;
    let isUntidy = false;

    const queue = createRetrier('photoUpload', async () => {
      if (!isLoaded) await Promise.all([copies.load(), uploads.load()]);
      isLoaded = true;
      await uploads
        .sendAll(() => isRunning)
        .finally(async () => {
          if (!isUntidy || !isRunning) return;
          isUntidy = false;
          await copies.tidy();
        });
    });

    const watches = [
      copies.state.subscribe(count),
      account.state.subscribe((now, before) => now.tables.photo !== before.tables.photo && count()),
      account.onSynced(() => {
        isUntidy = true;
        queue.run();
      }),
      account.onClear(() => {
        stop();
        return copies.clear();
      }),
    ];

    function stop() {
      isRunning = false;
      queue.stop();
      watches.forEach((unwatch) => unwatch());
    }

    queue.run();
    return stop;
  }

  return {
    copies,
    uploads,
    start,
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
