import { HOUR_MS, MINUTE_MS } from '@pahiya/core/dates';
import { createStore } from 'zustand/vanilla';
import { ApiFailure } from '../../api/request';
import { isObject } from '../scopedStorage';

const FAILURES_KEY = 'photos/failures';
const UPLOAD_TIMEOUT_MS = 180_000;
// Sending the same bytes again would get the same answer, so these wait for their owner.
const FINAL_STATUSES = [400, 403, 413];
const NO_PAUSE = { ms: MINUTE_MS / 2, since: -Infinity };

/** Sends photos' bytes once sync has made their records. `state` holds `progress` (0 to 1) and `failures` by id. */
export function openUploads(account, copies) {
  const state = createStore(() => ({ progress: {}, failures: {} }));
  const inFlight = new Map();
  // Each record's `updatedAt` when its bytes went up, which stands in for `blobUrl` until a sync brings that.
  const sent = new Map();
  // A server that cannot store one photo can store none, and each try costs its owner data, so syncs do not end this.
  let pause = NO_PAUSE;
  const photoOf = (id) => account.state.getState().tables.photo?.get(id);
  const note = (part, id, value) => state.setState((now) => ({ [part]: { ...now[part], [id]: value } }));
  const storeFailures = () => account.storage.write(FAILURES_KEY, state.getState().failures);
  const isOnServer = ({ id, blobUrl, updatedAt }) => Boolean(blobUrl || (updatedAt && sent.get(id) === updatedAt));

  /** The photos whose bytes are here and not on the server. */
  const unsent = () => [...copies.state.getState().here].map(photoOf).filter((photo) => photo && !photo.blobUrl);

  async function post({ id, updatedAt }) {
    const form = new FormData();
    form.append('id', id);
    form.append('file', await copies.formPart(id));
    const onUploadProgress = ({ progress = 0 }) => note('progress', id, progress);
    note('progress', id, 0);
    try {
      const reply = await account.api.post('/media', form, { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress });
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

  function send(photo) {
    if (!inFlight.has(photo.id))
      inFlight.set(
        photo.id,
        post(photo).finally(() => inFlight.delete(photo.id)),
      );
    return inFlight.get(photo.id);
  }

  return {
    state,
    unsent,
    isOnServer,
    send,
    load: async () => state.setState({ failures: (await account.storage.read(FAILURES_KEY, isObject)) ?? {} }),

    /** Sends all that is ready, and throws if any should be tried again. One that the server fails on stops no other. */
    async sendAll(isWanted) {
      let hasSent = false;
      let passing;
      for (const { id } of unsent()) {
        const photo = photoOf(id);
        // Only a record that came back from the server has `updatedAt`.
        if (!isWanted() || !photo?.updatedAt || isOnServer(photo) || state.getState().failures[id]) continue;
        const isPaused = Math.abs(Date.now() - pause.since) < pause.ms;
        const failure = isPaused ? pause.failure : await send(photo).catch((thrown) => thrown);
        if (!failure) hasSent = true;
        else if (!FINAL_STATUSES.includes(failure.status)) passing = failure;
        if (passing?.code === 'offline') break;
      }
      if (hasSent) account.sync();
      if (passing) throw passing;
    },

    forgetFailures() {
      state.setState({ failures: {} });
      return storeFailures();
    },
  };
}
