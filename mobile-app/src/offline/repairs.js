// How the outbox is rewritten when its owner fixes or discards a refused change.
import { idsIn, isCreation, linksSetBy, withoutIds } from '@pahiya/core/records';

/**
 * What discarding a change does to later ones: ops that cannot exist without its new records go too, and other
 * links to those records are cleared. Gives the later changes that differ, each with its remaining `ops`.
 */
export function afterDiscarding(discarded, changes, serverTables) {
  const isNew = (op) => isCreation(op) && !serverTables[op.type]?.has(op.id);
  const gone = new Set(discarded.ops.filter(isNew).map(({ id }) => id));
  const isGone = (id) => gone.has(id);

  function remainderOf(op) {
    const broken = linksSetBy(op).filter(({ field }) => idsIn(op.set[field]).some(isGone));
    if (isGone(op.id) || broken.some(({ cascade }) => cascade)) {
      if (isNew(op)) gone.add(op.id);
      return [];
    }
    const cleared = broken.map(({ field }) => [field, withoutIds(op.set[field], isGone)]);
    return [cleared.length ? { ...op, set: { ...op.set, ...Object.fromEntries(cleared) } } : op];
  }

  return changes
    .filter(({ order }) => order > discarded.order)
    .flatMap((change) => {
      const ops = change.ops.flatMap(remainderOf);
      return change.ops.every((op, index) => op === ops[index]) ? [] : [{ ...change, ops }];
    });
}

function rewritten(changes, fieldsFor) {
  return changes.flatMap((change) => {
    const fields = change.ops.map((op) => (op.set ? fieldsFor(op, change) : []));
    if (!fields.some((pairs) => pairs.length)) return [];
    const ops = change.ops.map((op, index) =>
      op.set ? { ...op, set: { ...op.set, ...Object.fromEntries(fields[index]) } } : op,
    );
    return [{ ...change, ops, error: undefined }];
  });
}

/** Refused changes whose faulty fields a new edit sets, with those values in place and ready to go again. */
export const mendedBy = (edits, changes) =>
  rewritten(
    changes.filter(({ error }) => error?.fields),
    (op, { error }) =>
      edits
        .filter(({ id, set }) => id === op.id && set)
        .flatMap(({ set }) => Object.entries(set).filter(([field]) => field in error.fields)),
  );

/** The changes that name one vehicle, moved to another and ready to go again. */
export const movedToVehicle = (changes, fromId, toId) =>
  rewritten(changes, ({ set }) => (set.vehicleId === fromId ? [['vehicleId', toId]] : []));
