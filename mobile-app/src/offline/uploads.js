import { HOUR_MS, MINUTE_MS } from '@pahiya/core/dates';
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../api/request';
import { createRetrier } from './retrier';
import { isObject } from './scopedStorage';

/**
 * @typedef {object} LocalFiles One kind of file on this device, each belonging to a synced record.
 * @property {'photos' | 'copies'} kind
 * @property {string[]} types The record types. Each has a `blobUrl` once the server has its file.
 * @property {import('zustand').StoreApi<{ here: Set<string> }>} state The ids whose files are on this device.
 * @property {(id: string) => string} pathOf Where a file is uploaded to.
 * @property {(id: string) => Promise<object>} formPart
 * @property {() => Promise} load
 * @property {() => Promise} afterSync Brings the files in line with the records. It is tried again if it throws.
 * @property {() => Promise} clear
 */

const UPLOAD_TIMEOUT_MS = 180_000;
// Sending the same bytes again would get the same answer, so these wait for their owner.
const FINAL_STATUSES = [400, 403, 413];
const NO_PAUSE = { ms: MINUTE_MS / 2, since: -Infinity };

/**
 * Sends files once sync has made their records. `state` holds `progress` (0 to 1) and `failures` by id.
 * @param {LocalFiles} files
 */
export function openUploads(account, files) {
  const { kind, types } = files;
  const failuresKey = `${kind}/failures`;
  const state = createStore(() => ({ progress: {}, failures: {} }));
  const inFlight = new Map();
  // Each record's `updatedAt` when its bytes went up, which stands in for `blobUrl` until a sync brings that.
  const sent = new Map();
  // A server that cannot store one file can store none, and each try costs its owner data, so syncs do not end this.
  let pause = NO_PAUSE;
  const recordOf = (id) => types.map((type) => account.state.getState().tables[type]?.get(id)).find(Boolean);
  const note = (part, id, value) => state.setState((now) => ({ [part]: { ...now[part], [id]: value } }));
  const storeFailures = () => account.storage.write(failuresKey, state.getState().failures);
  const loadFailures = async () =>
    state.setState({ failures: (await account.storage.read(failuresKey, isObject)) ?? {} });
  const isOnServer = ({ id, blobUrl, updatedAt }) => Boolean(blobUrl || (updatedAt && sent.get(id) === updatedAt));

  /** The records whose bytes are here and not on the server. */
  const unsent = () => [...files.state.getState().here].map(recordOf).filter((record) => record && !record.blobUrl);

  async function post({ id, updatedAt }) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', await files.formPart(id));
    const onUploadProgress = ({ progress = 0 }) => note('progress', id, progress);
    note('progress', id, 0);
    try {
      const reply = await account.api.post(files.pathOf(id), form, { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress });
      if (!reply?.blobUrl) throw new ApiFailure({ code: 'offline' });
      sent.set(id, updatedAt);
      pause = NO_PAUSE;
    } catch (failure) {
      note('progress', id, undefined);
      if (failure.code === 'mediaUnavailable')
        pause = { failure, since: Date.now(), ms: Math.min(2 * pause.ms, HOUR_MS) };
      if (FINAL_STATUSES.includes(failure.status)) {
        note('failures', id, failure.code);
        await storeFailures();
      }
      throw failure;
    }
  }

  function send(record) {
    if (!inFlight.has(record.id))
      inFlight.set(
        record.id,
        post(record).finally(() => inFlight.delete(record.id)),
      );
    return inFlight.get(record.id);
  }

  /** Sends all that is ready, and throws if any should be tried again. One that the server fails on stops no other. */
  async function sendAll(isWanted) {
    let hasSent = false;
    let passing;
    for (const { id } of unsent()) {
      const record = recordOf(id);
      // Only a record that came back from the server has `updatedAt`.
      if (!isWanted() || !record?.updatedAt || isOnServer(record) || state.getState().failures[id]) continue;
      const isPaused = Math.abs(Date.now() - pause.since) < pause.ms;
      const failure = isPaused ? pause.failure : await send(record).catch((thrown) => thrown);
      if (!failure) hasSent = true;
      else if (!FINAL_STATUSES.includes(failure.status)) passing = failure;
      if (passing?.code === 'offline') break;
    }
    if (hasSent) account.sync();
    if (passing) throw passing;
  }

  /** Runs the queue, and gives a function that stops it. */
  function start() {
    let isRunning = true;
    let isLoaded = false;
    // A sync may have ended before this starts.
    let syncs = account.state.getState().syncedAt ? 1 : 0;
    let syncsFollowed = 0;

    function count() {
      const { length } = unsent();
      if (isLoaded && length !== account.state.getState().uploads[kind]) account.countUploads(kind, length);
    }

    async function followSync() {
      const seen = syncs;
      if (isRunning && seen > syncsFollowed) await files.afterSync();
      syncsFollowed = seen;
    }

    const queue = createRetrier(kind, async () => {
      if (!isLoaded) await Promise.all([files.load(), loadFailures()]);
      isLoaded = true;
      count();
      await sendAll(() => isRunning).finally(followSync);
    });

    const watches = [
      files.state.subscribe(count),
      account.state.subscribe(
        (now, before) => types.some((type) => now.tables[type] !== before.tables[type]) && count(),
      ),
      account.onSynced(() => {
        syncs += 1;
        queue.run();
      }),
      account.onClear(() => {
        stop();
        return files.clear();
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
    state,
    unsent,
    isOnServer,
    send,
    start,
    forgetFailures() {
      state.setState({ failures: {} });
      return storeFailures();
    },
  };
}
