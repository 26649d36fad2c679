// How the outbox is rewritten when its owner fixes or discards a refused change.
import { idsIn, linksSetBy, withoutIds } from '@pahiya/core/records';
import { withStatuses } from './outbox';

const newIdsIn = (changes, serverTables) =>
  changes.flatMap(({ ops }) => ops.filter((op) => op.create && !serverTables[op.type]?.has(op.id)).map(({ id }) => id));

/**
 * Changes as if some unsent records had never been made: ops that cannot exist without them go too, and other links
 * to them are cleared. Gives the changes that differ, each with its remaining `ops`.
 */
function withoutRecords(ids, changes, serverTables) {
  const gone = new Set(ids);
  const isGone = (id) => gone.has(id);

  function remainderOf(op) {
    const broken = linksSetBy(op).filter(({ field }) => idsIn(op.set[field]).some(isGone));
    if (isGone(op.id) || broken.some(({ cascade }) => cascade)) {
      newIdsIn([{ ops: [op] }], serverTables).forEach((id) => gone.add(id));
      return [];
    }
    const cleared = broken.map(({ field }) => [field, withoutIds(op.set[field], isGone)]);
    return [cleared.length ? { ...op, set: { ...op.set, ...Object.fromEntries(cleared) } } : op];
  }

  return changes.flatMap((change) => {
    const ops = change.ops.flatMap(remainderOf);
    return change.ops.every((op, index) => op === ops[index]) ? [] : [{ ...change, ops, error: undefined }];
  });
}

/** What discarding a change does to later ones. */
export function afterDiscarding(discarded, changes, serverTables) {
  const later = changes.filter(({ order }) => order > discarded.order);
  return withoutRecords(newIdsIn([discarded], serverTables), later, serverTables);
}

/** A refused record that its owner went on to delete is no longer wanted, and nor is its refusal. */
export function afterDeletingRefused(changes, serverTables) {
  const stopped = withStatuses(changes).filter(({ status }) => status !== 'waiting');
  const deleted = new Set(stopped.flatMap(({ ops }) => ops.filter((op) => op.delete).map(({ id }) => id)));
  const unwanted = newIdsIn(stopped, serverTables).filter((id) => deleted.has(id));
  return unwanted.length ? withoutRecords(unwanted, changes, serverTables) : [];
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
