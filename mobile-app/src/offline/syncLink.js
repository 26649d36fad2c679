import { MAX_RECORDS_PER_REPLY, toWire } from '@pahiya/core/records';
import { ApiFailure } from '../api/request';
import { countOps } from './batches';
import { createPace } from './pace';

const SILENCE_MS = 25_000;
// A phone reports an upload as done once it is in its own buffers, so a slow one looks silent. A batch can shrink,
// but a single change cannot, and is given the time that it would need at 8 kbit/s.
const SLOWEST_MS_PER_CHARACTER = 1;

const isReply = (reply) => Array.isArray(reply?.results) && Array.isArray(reply.records) && Boolean(reply.cursor);

/** Makes POST /sync requests, one at a time, and learns how large they may be on the link that the phone has. */
export function createSyncLink({ api, release }) {
  const batchPace = createPace({ least: 2000, first: 32_000, most: 300_000 });
  const pagePace = createPace({ least: 5, first: 125, most: MAX_RECORDS_PER_REPLY });
  let controller;

  return {
    /** How many characters of changes the next request should hold. */
    batchSize: batchPace.size,

    /** Gives up the request in flight, as if the signal had dropped. */
    interrupt() {
      controller?.abort();
      api.interruptRefresh();
    },

    async send({ changes = [], ...fields }) {
      const body = { ...fields, release, changes: changes.map(toWire) };
      const characters = changes.length && JSON.stringify(body.changes).length;
      // The changes come back as records, and leave the outbox only once they have.
      const limit = pagePace.size() + countOps(changes);
      const timeout = SILENCE_MS + (changes.length === 1 ? characters * SLOWEST_MS_PER_CHARACTER : 0);
      controller = new AbortController();
      const { signal } = controller;
      const startedAt = performance.now();

      const reply = await api.post('/sync', { ...body, limit }, { timeout, signal }).catch((failure) => {
        if (!signal.aborted) pagePace.noteFailure();
        if (!signal.aborted && characters) batchPace.noteFailure();
        throw failure;
      });
      if (!isReply(reply)) throw new ApiFailure({ code: 'offline' });
      const elapsedMs = performance.now() - startedAt;
      if (characters) batchPace.noteSuccess(characters, elapsedMs);
      if (reply.records.length) pagePace.noteSuccess(reply.records.length, elapsedMs);
      return reply;
    },
  };
}
