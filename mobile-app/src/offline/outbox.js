import { createBlocker, fromRelease1, idsNamedBy, isSharedType } from '@pahiya/core/records';
import { isObject } from './scopedStorage';

const keyOf = ({ id }) => `outbox/${id}`;

const isOp = (op) => typeof op.type === 'string' && typeof op.id === 'string' && (op.delete || isObject(op.set));
const isChange = ({ id, order, savedAt, ops }) =>
  typeof id === 'string' && Number.isFinite(order) && Date.parse(savedAt) > 0 && ops.length > 0 && ops.every(isOp);

const fromFormat1 = (change) => (change.device ? change : { ...change, ops: change.ops.map(fromRelease1) });

/**
 * @typedef {object} UnsentChange A `Change` of core's, with what only this device keeps about it.
 * @property {number} order Its place in the queue.
 * @property {number} [madeOrder] If it was put ahead of others, the place that it would have had.
 * @property {string} savedAt
 * @property {string} [partOf] The same for the changes that one large action, such as an import, was split into.
 * @property {string[]} [replaces] The changes that were joined into this one. They stay stored until it is removed.
 * @property {object} [error] The server's refusal.
 * @property {Object<string, object>} [deletedElsewhere] By id, copies of deleted records that it needs.
 */

/** The changes that the server has not yet applied, in order. Each is stored with one write. */
export async function openOutbox(storage) {
  const inOrder = (list) => list.sort((a, b) => a.order - b.order);
  const [keys, entries] = await Promise.all([storage.keys('outbox/'), storage.entries('outbox/', isChange)]);
  const stored = entries.map(([, change]) => fromFormat1(change));
  const replacedIds = new Set(stored.flatMap(({ replaces = [] }) => replaces));
  let changes = inOrder(stored.filter(({ id }) => !replacedIds.has(id)));
  const readable = new Set(stored.map(keyOf));
  let damagedKeys = keys.filter((key) => !readable.has(key));

  return {
    changes: () => changes,

    /** How many stored changes could not be read. They stay until their owner has been told. */
    damagedCount: () => damagedKeys.length,

    async removeDamaged() {
      await storage.remove(damagedKeys);
      damagedKeys = [];
    },

    async put(change) {
      await storage.write(keyOf(change), change);
      changes = inOrder([...changes.filter(({ id }) => id !== change.id && !change.replaces?.includes(id)), change]);
    },

    async remove(gone) {
      await storage.remove(gone.flatMap(({ replaces = [] }) => replaces).map((id) => keyOf({ id })));
      await storage.remove(gone.map(keyOf));
      const ids = new Set(gone.map(({ id }) => id));
      if (ids.size) changes = changes.filter(({ id }) => !ids.has(id));
    },
  };
}

/** Tells which of two changes was made later, and so may outdate the other. */
export const madeOrderOf = ({ order, madeOrder = order }) => Math.max(order, madeOrder);

/** Whether a change waits for its author to choose between it and what was done elsewhere. Until then it shows nowhere. */
export const isConflict = ({ error }) => error?.code === 'conflict';

/** Whether a change is a question about a record that still stands, and can go on being used meanwhile. */
export const isAboutLiveRecord = (change) => isConflict(change) && change.error.kind !== 'deletedElsewhere';

/** Whether a change was refused because its records are not, or no longer, its author's to change. */
export const isDenied = ({ error }) => error?.code === 'forbidden' || Boolean(error?.recordId);

function opsShownOf(change, madeIds) {
  const { ops, error } = change;
  if (isDenied(change)) return ops.filter(({ type }) => !isSharedType(type));
  // A record that was moved to something deleted elsewhere stays in sight where it was, until that is brought back.
  const isParentGone = error?.parent && !madeIds.has(error.parent.id);
  return isParentGone ? ops.filter((op) => op.create || !idsNamedBy([op]).includes(error.parent.id)) : ops;
}

/** The ops to lay over the server's records, by action. Tables are copied for each, so a large one is joined again. */
export function opsToShow(changes) {
  const actions = [];
  const madeIds = new Set();
  for (const change of changes.filter((one) => !isConflict(one))) {
    if (change.partOf && change.partOf === actions.at(-1)?.[0].partOf) actions.at(-1).push(change);
    else actions.push([change]);
    change.ops.forEach(({ id, create }) => create && madeIds.add(id));
  }
  return actions.map((parts) => parts.flatMap((change) => opsShownOf(change, madeIds)));
}

/** Gives each change its `status`: 'refused', 'blocked' behind a refused one, or 'waiting' to be sent. */
export function withStatuses(changes) {
  const blocker = createBlocker();
  return changes.map((change) => {
    const isStopped = Boolean(change.error) || blocker.blocks(change);
    if (isStopped && !isAboutLiveRecord(change)) blocker.add(change);
    return { ...change, status: change.error ? 'refused' : isStopped ? 'blocked' : 'waiting' };
  });
}
