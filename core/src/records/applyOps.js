import { indiaDay } from '../dates/index.js';
import { checkOp, pickFields } from './checkOp.js';
import { copyTable } from './copyTable.js';
import { typedFields } from './merge.js';
import { RECORD_TYPES } from './recordTypes.js';
import { idsIn, tableOf } from './tables.js';

/** The links that point at records of a type, each with the type that it comes `from`. */
export const linksTo = (type) =>
  Object.entries(RECORD_TYPES).flatMap(([from, { links }]) =>
    links.filter(({ to }) => to === type).map((link) => ({ from, ...link })),
  );

/** A link field's value once the records for which `isGone` holds are taken out. */
export function withoutIds(value, isGone) {
  if (Array.isArray(value)) return value.filter((id) => !isGone(id));
  return value && isGone(value) ? null : value;
}

function draftOf(original) {
  const tables = { ...original };
  let frozen = original;
  const writable = (type) => {
    if (tables[type] === frozen[type]) tables[type] = copyTable(frozen[type]);
    return tables[type];
  };
  return {
    tables,
    /** The tables so far. Later writes go to copies, since views of a table are cached by its identity. */
    snapshot: () => (frozen = { ...tables }),
    get: (type, id) => tables[type]?.get(id),
    patch: (type, id, fields) => writable(type).set(id, { ...tables[type].get(id), ...fields, id }),
    drop: (type, id) => writable(type).delete(id),
  };
}

function remove(draft, type, ids) {
  const gone = tableOf(ids.flatMap((id) => draft.get(type, id) ?? []));
  if (!gone.size) return;
  const isGone = (id) => gone.has(id);
  gone.forEach(({ id }) => draft.drop(type, id));
  for (const { from, field, cascade, withinVehicle } of linksTo(type)) {
    const linked = [...(draft.tables[from]?.values() ?? [])]
      .filter((record) => idsIn(record[field]).some(isGone))
      .filter((record) => !withinVehicle || record.vehicleId === gone.get(record[field]).vehicleId);
    if (cascade) {
      const orphans = linked.map(({ id }) => id);
      remove(draft, from, orphans);
    } else {
      linked.forEach((record) => draft.patch(from, record.id, { [field]: withoutIds(record[field], isGone) }));
    }
  }
}

const isRepeatOf = (record, set) =>
  Object.keys(set).every((name) => name === 'createdAt' || set[name] === record[name]);

/** Copies shared fields to the record on the other end of a link: a service and its expense are one bill. */
function share(draft, { type, id, set, create }, { field, to, shares }) {
  const record = draft.get(type, id);
  const partner = draft.get(to, record[field]);
  if (!partner) return;
  const back = linksTo(type).find((link) => link.from === to && link.shares).field;
  const isNewPair = partner[back] !== id;
  const changed = Object.entries(shares).filter(
    ([own, theirs]) => (isNewPair || own in set) && record[own] !== partner[theirs],
  );
  if (changed.some(([own]) => record[own] === null)) {
    // An expense cannot outlive the cost that it stood for, and a record with no cost cannot take one on.
    if (isNewPair) draft.patch(type, id, { [field]: null });
    else remove(draft, to, [partner.id]);
  } else if (changed.length || isNewPair) {
    const displaced = isNewPair && draft.get(type, partner[back]);
    if (displaced) draft.patch(type, displaced.id, { [field]: null });
    // Two phones that each logged the same cost have made one bill twice.
    if (displaced && create && isRepeatOf(displaced, set)) remove(draft, type, [displaced.id]);
    const copies = changed.map(([own, theirs]) => [theirs, record[own]]);
    draft.patch(to, partner.id, { ...Object.fromEntries(copies), [back]: id });
  }
}

function write(draft, ops) {
  const written = [];
  for (const op of ops) {
    const before = draft.get(op.type, op.id);
    if (op.delete || !(op.create || before)) continue;
    // When two phones generate one record, the defaults of the second do not hide what was typed on the first.
    const set = op.create && before && RECORD_TYPES[op.type] ? pickFields(op.set, typedFields(op)) : op.set;
    draft.patch(op.type, op.id, set);
    written.push({ ...op, set, before });
  }
  for (const type of Object.keys(RECORD_TYPES)) {
    const deleted = ops.filter((op) => op.delete && op.type === type).map(({ id }) => id);
    remove(draft, type, deleted);
  }
  for (const op of written) {
    for (const link of RECORD_TYPES[op.type]?.links ?? []) {
      const linked = draft.get(op.type, op.id)?.[link.field];
      if (!linked) continue;
      // A link that was there before may name another person's private record.
      const isNewLink = link.field in op.set && linked !== op.before?.[link.field];
      const isOrphan = link.cascade && isNewLink && !draft.get(link.to, linked);
      if (isOrphan) remove(draft, op.type, [op.id]);
      else if (link.shares) share(draft, op, link);
    }
  }
}

export const hasFollowUp = ({ type, isCascade }) => !isCascade && Boolean(RECORD_TYPES[type]?.followUp);

const concernsItsRule = (op) => hasFollowUp(op) && (RECORD_TYPES[op.type].followUp.concerns?.(op) ?? true);

function followUp(draft, op, tablesBefore) {
  const before = tablesBefore[op.type]?.get(op.id);
  const after = draft.get(op.type, op.id);
  if (!before && !after) return;
  const ops = RECORD_TYPES[op.type].followUp.ops({ op, before, after, tablesBefore, tables: draft.snapshot() });
  // A rule has no clock. What it makes is as old as its source, unless it says otherwise.
  const now = (after ?? before).createdAt;
  const checked = ops.flatMap((next) => {
    if (next.delete) return next;
    return checkOp(next, { before: draft.get(next.type, next.id), now, today: indiaDay(now) }).op ?? [];
  });
  write(draft, checked);
}

/**
 * The tables after changes, with deletions cascaded, shared fields kept equal and each type's follow-up applied.
 * The device lays its outbox over the server's records with this, and the server works out its writes with it.
 * Tables that no op reaches keep their identity.
 * @param {Tables} tables
 * @param {...Op[]} changes The checked ops of each change.
 */
export function applyOps(tables, ...changes) {
  const draft = draftOf(tables);
  for (const ops of changes) {
    const withRules = ops.filter(concernsItsRule);
    const tablesBefore = withRules.length ? draft.snapshot() : null;
    write(draft, ops);
    withRules.forEach((op) => followUp(draft, op, tablesBefore));
  }
  return draft.tables;
}
