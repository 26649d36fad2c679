const keyOf = ({ id }) => `outbox/${id}`;

/** Format 1 had no `create`: a creation was the op that set `createdAt`. */
const fromFormat1 = (change) => ({
  ...change,
  ops: change.ops.map((op) => (op.set?.createdAt ? { ...op, create: true } : op)),
});

/** Changes that the server has not yet applied, in order: `{ id, order, savedAt, ops, error? }`. Each is one write. */
export async function openOutbox(kept) {
  const inOrder = (list) => list.sort((a, b) => a.order - b.order);
  let changes = inOrder((await kept.entries('outbox/')).map(([, change]) => fromFormat1(change)));

  return {
    changes: () => changes,

    async put(change) {
      await kept.write(keyOf(change), change);
      changes = inOrder([...changes.filter(({ id }) => id !== change.id), change]);
    },

    async remove(gone) {
      await kept.remove(gone.map(keyOf));
      const ids = new Set(gone.map(({ id }) => id));
      if (ids.size) changes = changes.filter(({ id }) => !ids.has(id));
    },
  };
}
