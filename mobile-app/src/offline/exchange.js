import { ApiFailure } from '../api/request';
import { firstBatch } from './batches';

const SYNC_TIMEOUT_MS = 90_000;
const STRIKES = 3;

const isReply = (reply) => Array.isArray(reply?.results) && Array.isArray(reply.records) && Boolean(reply.cursor);
const mayBeTheChanges = ({ status }) => status >= 500 || status === 400 || status === 413;

/** Gives a function that pushes and pulls until the ledger and the server agree, or throws why it could not. */
export function createExchange({ ledger, api, isUndoable }) {
  const applied = new Set();
  // Changes from a request that a healthy server failed on, each with the times that it has failed by itself.
  const suspects = new Map();

  async function send(changes, cursor = ledger.cursor()) {
    const body = { cursor, changes: changes.map(({ id, ops }) => ({ id, ops })) };
    const reply = await api.post('/sync', body, { timeout: SYNC_TIMEOUT_MS });
    if (!isReply(reply)) throw new ApiFailure({ code: 'offline' });
    return reply;
  }

  function nextBatch() {
    const unsent = ledger.state.getState().changes.filter(({ id, status }) => status === 'waiting' && !applied.has(id));
    const undoable = unsent.findIndex(isUndoable);
    const batch = firstBatch(undoable < 0 ? unsent : unsent.slice(0, undoable));
    return batch.some(({ id }) => suspects.has(id)) ? batch.slice(0, 1) : batch;
  }

  async function pullRestored(first) {
    let { records, cursor, more } = first;
    while (more) {
      const page = await send([], cursor);
      records = page.restored ? page.records : records.concat(page.records);
      ({ cursor, more } = page);
    }
    applied.clear();
    await ledger.receiveRestored({ records, cursor });
  }

  /** Sends one request and stores its reply. Gives whether there are more pages. */
  async function round(changes) {
    const reply = await send(changes);
    if (reply.restored) return pullRestored(reply);
    for (const { id, status, error } of reply.results) {
      suspects.delete(id);
      if (status === 'applied') applied.add(id);
      else if (error.code !== 'waiting') await ledger.refuse(id, error);
    }
    await ledger.receive(reply, applied);
    if (!reply.more) {
      applied.clear();
      await ledger.settleStopped(isUndoable);
    }
    return reply.more;
  }

  async function singleOut(batch, failure) {
    // If an empty request fails too, the fault is the server's, and this throws it.
    const more = await round([]);
    const [{ id }] = batch;
    if (batch.length > 1) {
      batch.forEach((change) => suspects.set(change.id, 0));
      return more;
    }
    suspects.set(id, (suspects.get(id) ?? 0) + 1);
    if (suspects.get(id) < STRIKES) throw failure;
    suspects.delete(id);
    await ledger.refuse(id, { code: 'setAside' });
    return more;
  }

  return async function exchange() {
    let more = true;
    for (let batch = nextBatch(); more || batch.length; batch = nextBatch()) {
      try {
        more = await round(batch);
      } catch (failure) {
        if (!batch.length || !mayBeTheChanges(failure)) throw failure;
        more = await singleOut(batch, failure);
      }
    }
  };
}
