import { checksumOf } from '@pahiya/core/sync';
import { shallow } from 'zustand/vanilla/shallow';
import { countOps, firstBatch } from './batches';
import { openFreshCopy } from './freshCopy';

// With more than this, the server is probably failing on every write, and the rest can wait for the next attempt.
const MOST_SET_ASIDE_AT_ONCE = 3;

// A 502, 503 or 504 is about the server as a whole.
const mayBeTheChanges = ({ status }) => [400, 413, 500].includes(status);

/** Whether the server failed on this change alone. Others go past it, and it is tried again with no one asking. */
export const isSetAside = ({ error }) => error?.code === 'setAside';

/**
 * Pushes and pulls until the ledger and the server agree.
 * `onProgress({ done, left })` follows each reply, with the entries that it moved and those still to move.
 */
export function createExchange({ ledger, link, storage, isUndoable, onProgress }) {
  const applied = new Set();
  // The changes of a request that failed while the server was healthy. Each is sent alone, to find the cause.
  const suspects = new Set();
  const failedThisRun = new Set();
  let isCheckDue = true;
  let freshCopy;

  const unsent = () => ledger.state.getState().changes.filter(({ id }) => !applied.has(id));

  function sendable() {
    const waiting = unsent().filter(({ status }) => status === 'waiting');
    const undoable = waiting.findIndex(isUndoable);
    return undoable < 0 ? waiting : waiting.slice(0, undoable);
  }

  function nextBatch() {
    const batch = firstBatch(sendable(), link.batchSize());
    if (batch.length) return batch.some(({ id }) => suspects.has(id)) ? batch.slice(0, 1) : batch;
    return unsent()
      .filter((change) => isSetAside(change) && !failedThisRun.has(change.id))
      .slice(0, 1);
  }

  async function addToFreshCopy(page) {
    await freshCopy.add(page);
    onProgress({ done: page.records.length, left: page.remaining ?? 0 });
  }

  // Nothing is pushed meanwhile, since a change may depend on a record that the server turns out to lack.
  async function replaceCopy() {
    while (!freshCopy.isWhole()) await addToFreshCopy(await link.send({ cursor: freshCopy.cursor() }));
    applied.clear();
    await ledger.receiveRestored(freshCopy.asReply());
    await freshCopy.clear();
    isCheckDue = false;
    // What the owner had made private is public again until this is sent.
    await ledger.settleStopped(isUndoable);
  }

  const replaceDamagedCopy = () => ledger.markCopyDamaged().then(replaceCopy);

  async function checkCopy(checksums) {
    const tables = ledger.serverTables();
    const differs = ([type, checksum]) => checksumOf(tables[type]?.values() ?? []) !== checksum;
    if (Object.entries(checksums).some(differs)) await replaceDamagedCopy();
    isCheckDue = false;
  }

  /** Sends one request and stores its reply. Gives whether there are more pages. */
  async function round(changes) {
    const device = changes.every((change) => change.device) ? undefined : ledger.device;
    const reply = await link.send({ cursor: ledger.cursor(), changes, device, check: isCheckDue || undefined });
    const { stamps } = reply;
    if (!shallow(stamps, ledger.state.getState().stamps)) ledger.state.setState({ stamps });
    if (reply.restored) return addToFreshCopy(reply).then(replaceCopy);
    for (const { id, status, error } of reply.results) {
      suspects.delete(id);
      if (status === 'applied') applied.add(id);
      else if (error.code !== 'waiting') await ledger.refuse(id, error, isUndoable);
    }
    await ledger.receive(reply, applied);
    onProgress({ done: reply.records.length, left: (reply.remaining ?? 0) + countOps(sendable()) });
    if (reply.more) return true;
    applied.clear();
    if (reply.checksums) await checkCopy(reply.checksums);
    await ledger.settleStopped(isUndoable);
    return false;
  }

  async function singleOut(batch, failure) {
    // If an empty request fails too, the fault is the server's, and this throws it.
    const more = await round([]);
    const [change] = batch;
    if (batch.length > 1) {
      batch.forEach(({ id }) => suspects.add(id));
      return more;
    }
    failedThisRun.add(change.id);
    if (isSetAside(change)) return more;
    if (failedThisRun.size > MOST_SET_ASIDE_AT_ONCE) throw failure;
    await ledger.refuse(change.id, { code: 'setAside' }, isUndoable);
    return more;
  }

  return {
    /** Has the next run hold the device's copy against the server's, as the first run does. */
    askForCheck: () => void (isCheckDue = true),

    /** Throws why it could not finish. */
    async run() {
      failedThisRun.clear();
      freshCopy ??= await openFreshCopy(storage);
      if (freshCopy.cursor() || ledger.isCopyDamaged()) await replaceCopy();
      let more = true;
      for (let batch = nextBatch(); more || batch.length; batch = nextBatch()) {
        try {
          more = await round(batch);
        } catch (failure) {
          if (isCheckDue && failure.fields?.cursor) await replaceDamagedCopy();
          else if (batch.length && mayBeTheChanges(failure)) more = await singleOut(batch, failure);
          else throw failure;
        }
      }
    },
  };
}
