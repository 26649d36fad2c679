// How the outbox is rewritten when a stopped change is fixed, discarded or made pointless by a later one.
// Each function gives the changes that differ. One that is left with no ops is to be removed.
import { createBlocker, idsIn, linksSetBy, MAX_OPS_PER_CHANGE, omitFields, withoutIds } from '@pahiya/core/records';
import { leastSeen, newestChangeAt } from './authoring';
import { lastKnownIn, lineageOf } from './lastKnown';
import { isAboutLiveRecord, madeOrderOf, withStatuses } from './outbox';

const rewritten = (change, ops, error) =>
  change.ops.every((op, index) => op === ops[index]) ? [] : [{ ...change, ops, error }];

/** By record, the vehicle on which ops leave it. The two halves of a bill move together. */
const destinationsIn = (ops) =>
  new Map(
    ops.flatMap(({ id, partnerId = id, set }) =>
      set?.vehicleId ? [id, partnerId].map((moved) => [moved, set.vehicleId]) : [],
    ),
  );

/**
 * Changes as if some ops had never been made. Where such an op made a record, ops that cannot exist without it go too,
 * and other links to it are cleared. Its deletion stays, so that a kill midway cannot bring it back. An entry that has
 * since been moved is made where it is now. `missingIds` are records that are gone already.
 */
export function withoutOps(isDropped, changes, serverTables, missingIds = []) {
  const missing = new Set(missingIds);
  const isMissing = (id) => missing.has(id);
  const destinations = destinationsIn(changes.flatMap(({ ops }) => ops.filter((op) => !isDropped(op))));
  const firstNeededAt = new Map();

  function onItsVehicle(op, order) {
    const vehicleId = op.create && isMissing(op.set.vehicleId) && !isDropped(op) && destinations.get(op.id);
    if (!vehicleId || isMissing(vehicleId)) return op;
    if (!firstNeededAt.has(vehicleId)) firstNeededAt.set(vehicleId, order);
    return { ...op, set: { ...op.set, vehicleId } };
  }

  function remainderOf(op) {
    const broken = linksSetBy(op).filter(({ field }) => idsIn(op.set[field]).some(isMissing));
    if (isDropped(op) || (isMissing(op.id) && op.set && !op.create) || broken.some(({ cascade }) => cascade)) {
      if (op.create && !serverTables[op.type]?.has(op.id)) missing.add(op.id);
      return [];
    }
    if (op.create) missing.delete(op.id);
    const cleared = broken.map(({ field }) => [field, withoutIds(op.set[field], isMissing)]);
    return [cleared.length ? { ...op, set: { ...op.set, ...Object.fromEntries(cleared) } } : op];
  }

  return changes.flatMap((change) => {
    const ops = change.ops.flatMap((op) => remainderOf(onItsVehicle(op, change.order)));
    const neededAt = Math.min(...ops.filter((op) => op.create).flatMap(({ id }) => firstNeededAt.get(id) ?? []));
    if (neededAt >= change.order) return rewritten(change, ops);
    return { ...change, ops, order: neededAt - 0.125, madeOrder: madeOrderOf(change) };
  });
}

/** What discarding a change does to it and to later ones. */
export function afterDiscarding(discarded, changes, serverTables) {
  const leftDeleted = discarded.error?.kind === 'deletedElsewhere' ? discarded.ops.map(({ id }) => id) : [];
  const isDropped = (op) =>
    discarded.ops.includes(op) || (leftDeleted.includes(op.id) && !op.create && !serverTables[op.type]?.has(op.id));
  return withoutOps(isDropped, changes.slice(changes.indexOf(discarded)), serverTables);
}

const opsAfter = (change, changes) => changes.flatMap(({ order, ops }) => (order > madeOrderOf(change) ? ops : []));

/** Gives `find(type, id)`. A record that was written after the `deletions` were made may have been moved under one. */
function asKnownTo(deletions, changes, serverTables) {
  const ops = changes.flatMap((change) => change.ops);
  const seenUntil = newestChangeAt(leastSeen(deletions.map(({ seen = 0 }) => seen)));
  const lastKnown = lastKnownIn(changes, serverTables);
  const unsent = lastKnownIn([{ ops }], {});
  const destinations = destinationsIn(ops);
  return (type, id) => {
    const record = lastKnown(type, id);
    return {
      ...(record?.updatedAt > seenUntil ? unsent(type, id) : record),
      ...(destinations.has(id) && { vehicleId: destinations.get(id) }),
    };
  };
}

/** What its owner went on to delete, in one of the `later` changes, is no longer wanted, and nor is its refusal. */
export function afterDeleting(later, changes, { serverTables, tables, areApplied }) {
  // A deletion may yet be refused, so until it is applied it clears only what holds it up.
  const deletions = (areApplied ? later : withStatuses(later).filter(({ status }) => status === 'blocked'))
    .map((change) => ({ ...change, ops: change.ops.filter((op) => op.delete) }))
    .filter(({ ops }) => ops.length);
  if (!deletions.length) return [];
  const inEffect = changes.map((change) => (isAboutLiveRecord(change) ? { ...change, ops: [] } : change));
  const find = asKnownTo(deletions, inEffect, areApplied ? serverTables : {});
  const isGone = (op, deleted) => !tables[op.type]?.has(op.id) && lineageOf(op, find).some(({ id }) => deleted.has(id));
  const stopped = withStatuses(areApplied ? changes : inEffect).filter(({ status }) => status !== 'waiting');
  const unwanted = new Set(
    stopped.flatMap((change) => {
      const deleted = new Set(opsAfter(change, deletions).map(({ id }) => id));
      return change.ops.filter((op) => (op.create || change.error) && isGone(op, deleted));
    }),
  );
  return unwanted.size ? withoutOps((op) => unwanted.has(op), changes, serverTables) : [];
}

/** A value in conflict needs no answer once its own author has replaced it, in one of the `later` changes. */
export const afterReplacing = (later, changes) =>
  changes.filter(isAboutLiveRecord).flatMap((change) => {
    const edits = opsAfter(change, later);
    const ops = change.ops.flatMap((op) => {
      const replaced = edits.flatMap(({ id, set: fields = {} }) => (id === op.id ? Object.keys(fields) : []));
      if (!op.set || !replaced.some((name) => name in op.set)) return op;
      const set = omitFields(op.set, replaced);
      return Object.keys(set).length ? { ...op, set } : [];
    });
    return rewritten(change, ops, change.error);
  });

function mustPrecede(earlier, later) {
  const blocker = createBlocker();
  blocker.add(earlier);
  return blocker.blocks(later);
}

/**
 * A record over a plan's limit waits for room, while the deletion or sale that would make it may have to wait for that
 * record. As one change, with those between them that it waits for, both go.
 */
export function joinedToMakeRoom(outbox, newId) {
  const changes = withStatuses(outbox).filter((change) => !isAboutLiveRecord(change));
  const refused = changes.find(({ error }) => error?.limit);
  const makesRoom = (op) => (op.delete || op.set.soldOn) && op.type === refused?.error.limit;
  const last = changes.findIndex(({ status, ops }) => status === 'blocked' && ops.some(makesRoom));
  const earlier = changes.slice(0, last);
  if (last < 0 || earlier.some(({ status }) => status === 'waiting')) return [];

  const parts = earlier.reduceRight(
    (later, change) => (later.some((one) => mustPrecede(change, one)) ? [change, ...later] : later),
    [changes[last]],
  );
  const ops = parts.flatMap((part) => part.ops);
  // Within one change, deletions come last.
  const canJoin = (part) => !part.error && part.ops.every((op) => op.set);
  if (parts[0] !== refused || !parts.slice(1, -1).every(canJoin) || ops.length > MAX_OPS_PER_CHANGE) return [];
  const { order, savedAt } = refused;
  const { device } = changes[last];
  const seen = leastSeen(parts.map((part) => part.seen ?? 0));
  const replaces = parts.flatMap((part) => [part.id, ...(part.replaces ?? [])]);
  const deletedElsewhere = Object.assign({}, ...parts.map((part) => part.deletedElsewhere));
  return [{ id: newId(), order, savedAt, ops, device, seen, replaces, deletedElsewhere }];
}

/** Refused changes whose faulty fields a new edit sets, with those values in place and ready to go again. */
export const mendedBy = (edits, changes) =>
  changes
    .filter(({ error }) => error?.fields)
    .flatMap((change) => {
      const ops = change.ops.map((op) => {
        const mended = edits
          .flatMap(({ id, set: fields = {} }) => (id === op.id && op.set ? Object.entries(fields) : []))
          .filter(([field]) => field in change.error.fields);
        return mended.length ? { ...op, set: { ...op.set, ...Object.fromEntries(mended) } } : op;
      });
      return rewritten(change, ops);
    });
