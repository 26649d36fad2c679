import { createBlocker } from '@pahiya/core/records';

const keyOf = ({ id }) => `outbox/${id}`;

/** Format 1 had no `create`: a creation was the op that set `createdAt`. */
const fromFormat1 = (change) => ({
  ...change,
  ops: change.ops.map((op) => (op.set?.createdAt ? { ...op, create: true } : op)),
});

/** Changes that the server has not yet applied, in order: `{ id, order, savedAt, ops, error? }`. Each is one write. */
export async function openOutbox(storage) {
  const inOrder = (list) => list.sort((a, b) => a.order - b.order);
  let changes = inOrder((await storage.entries('outbox/')).map(([, change]) => fromFormat1(change)));

  return {
    changes: () => changes,

    async put(change) {
      await storage.write(keyOf(change), change);
      changes = inOrder([...changes.filter(({ id }) => id !== change.id), change]);
    },

    async remove(gone) {
      await storage.remove(gone.map(keyOf));
      const ids = new Set(gone.map(({ id }) => id));
      if (ids.size) changes = changes.filter(({ id }) => !ids.has(id));
    },
  };
}

/** Gives each change its `status`: 'refused', 'blocked' behind a refused one, or 'waiting' to be sent. */
export function withStatuses(changes) {
  const blocker = createBlocker();
  return changes.map((change) => {
    const isStopped = Boolean(change.error) || blocker.blocks(change);
    if (isStopped) blocker.add(change);
    return { ...change, status: change.error ? 'refused' : isStopped ? 'blocked' : 'waiting' };
  });
}
