const keyOf = ({ id }) => `outbox/${id}`;

/** Changes that the server has not yet applied, in order: `{ id, order, savedAt, ops, error? }`. Each is one write. */
export async function openOutbox(kept) {
  const inOrder = (list) => list.sort((a, b) => a.order - b.order);
  let changes = inOrder((await kept.entries('outbox/')).map(([, change]) => change));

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
