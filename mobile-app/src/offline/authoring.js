// What a new change says about its author: the values that they replaced, and how far they had seen.
import { localDay } from '@pahiya/core/dates';
import { applyOps, checkOp, hasFollowUp, isSameValue, RECORD_TYPES, withReplacedValues } from '@pahiya/core/records';
import { withoutUnknownValues } from '@pahiya/core/sync';
import { lastKnownIn, lineageOf } from './lastKnown';
import { isConflict } from './outbox';

/** A new bill only repeats what the same change types on its service, which is where those values are merged. */
function withCopiesSuggested(op, ops) {
  const copies = RECORD_TYPES[op.type].links.flatMap(({ field, cascade, shares }) => {
    const source = cascade && shares && op.set[field] && ops.find(({ id }) => id === op.set[field]);
    return source?.set ? Object.keys(shares).filter((own) => op.set[own] === source.set[shares[own]]) : [];
  });
  return copies.length && op.suggested !== 'all' ? { ...op, suggested: [...(op.suggested ?? []), ...copies] } : op;
}

/** Ops checked against `tables`, each edit with what it replaces in `seenTables`. Throws if one is not valid. */
export function checkedOps(ops, { tables, seenTables, now }) {
  const moment = { now: now.toISOString(), today: localDay(now) };
  const latest = new Map();
  return ops.flatMap((op) => {
    if (op.delete) return [op];
    const { type, id } = op;
    const seenRecord = seenTables[type]?.get(id);
    const before = op.create ? undefined : (latest.get(id) ?? tables[type]?.get(id) ?? seenRecord);
    const checked = checkOp(withoutUnknownValues(op), { before, ...moment });
    if (checked.issues) throw Object.assign(new Error(`This ${type} is not valid`), { code: 'invalid', ...checked });
    latest.set(id, { ...before, ...checked.op.set });
    if (!Object.keys(checked.op.set).length) return [];
    if (!before) return [withCopiesSuggested(checked.op, ops)];
    // A form that meant to generate a record may find that another phone just has. It saw no values on it.
    const replaced = seenRecord ?? (tables[type]?.has(id) ? RECORD_TYPES[type].defaults : before);
    return [op.was ? checked.op : withReplacedValues(checked.op, replaced)];
  });
}

/**
 * A rule may have made a record from an unsent op, as a new vehicle's first reading is made. An op on that record names
 * its source, so that it cannot reach the server first.
 */
export function withSources(ops, { tables, serverTables, shownActions }) {
  const isUnsent = ({ type, id }) => tables[type]?.has(id) && !serverTables[type]?.has(id);
  if (!ops.some(isUnsent)) return ops;
  const actions = shownActions();
  const createdIds = new Set(actions.flat().flatMap(({ id, create }) => (create ? id : [])));
  return ops.map((op) => {
    if (!isUnsent(op) || createdIds.has(op.id)) return op;
    let soFar = serverTables;
    const source = actions.find((action) => (soFar = applyOps(soFar, action))[op.type]?.has(op.id))?.find(hasFollowUp);
    return source ? { ...op, sourceId: source.id } : op;
  });
}

/** Of several values of `seen`, the one that had seen least. A cursor begins with its counter. */
export const leastSeen = (cursors) =>
  cursors.reduce((least, one) => (Number.parseInt(one, 10) < Number.parseInt(least, 10) ? one : least));

/** A cursor ends with the server's time for the newest change that it covers, which may have been a deletion. */
export const newestChangeAt = (cursor) => new Date(Number(String(cursor).split('~')[2] ?? 0)).toISOString();

/** An unsent change hides what has since been pulled about its records, so ops on those have seen no more than it had. */
export function seenThrough(changes, ops, { seen, serverTables }) {
  const edits = ops.filter((op) => !op.create);
  const older = changes.filter((change) => change.device && change.seen !== seen && !isConflict(change));
  if (!edits.length || !older.length) return seen;
  const find = lastKnownIn(changes, serverTables);
  const findOnServer = (type, id) => serverTables[type]?.get(id);
  // Until its move is applied, a record is still on the vehicle that it left.
  const lineageIds = (list) =>
    list.flatMap((op) => [...lineageOf(op, find), ...lineageOf(op, findOnServer)].map(({ id }) => id));
  const edited = new Set(edits.map(({ id }) => id));
  // A bill shows the values of its service.
  const sources = edits.flatMap((op) => lineageOf(op, find)).filter(({ type }) => type !== 'vehicle');
  const restedOn = new Set(sources.map(({ id }) => id));
  const lineage = new Set(lineageIds(edits));
  const covers = (op) => (op.delete ? lineage : restedOn).has(op.id);
  const hides = (change) => change.ops.some(covers) || lineageIds(change.ops).some((id) => edited.has(id));
  return leastSeen([seen, ...older.filter(hides).map((change) => change.seen)]);
}

/** How far the answer to a question has seen: no further than the question, if an unsent change hid the other side. */
export function seenByAnswer(question, { tables, changes, seen }, serverTables) {
  const isHidden = ({ type, id, set: fields = {} }) =>
    Object.keys(fields).some(
      (name) => !isSameValue(tables[type]?.get(id)?.[name], serverTables[type]?.get(id)?.[name]),
    );
  if (question.error.kind === 'editedElsewhere') return question.ops.some(isHidden) ? question.seen : seen;
  return seenThrough(changes, question.ops, { seen, serverTables });
}
