// The server refuses a change that would destroy something its author had not seen. Here that becomes a question.
import { derivedId, isSameValue, omitFields, pickFields, RECORD_TYPES } from '@pahiya/core/records';
import { fieldsToResend, lineageOf } from './lastKnown';
import { isConflict } from './outbox';
import { withoutOps } from './repairs';

/** The ids that a change was refused for, if it needs records that were deleted elsewhere. */
export function deletedIdsOf({ error }) {
  if (error?.kind === 'deletedElsewhere') return error.disputed.map(({ id }) => id);
  return error?.parent ? [error.parent.id] : [];
}

function aroundDeleted(change, serverTables) {
  const ids = deletedIdsOf(change);
  const [{ ops: agreed } = change] = withoutOps(({ id }) => ids.includes(id), [change], serverTables, ids);
  return { agreed, asked: change.ops.filter((op) => op.set && !agreed.some(({ id }) => id === op.id)) };
}

function aroundDisputed({ ops, error }) {
  const agreed = [];
  const asked = [];
  for (const op of ops) {
    const { type, id, set, was = {} } = op;
    const disputes = error.disputed.filter((one) => one.id === id);
    const fields = disputes.flatMap((one) => one.fields ?? []).filter((name) => set && name in set);
    if (fields.length) {
      asked.push({ type, id, set: pickFields(set, fields), was: pickFields(was, fields) });
      const rest = omitFields(set, fields);
      // A creation must stay whole, so its disputed values stay in it as ones that give way.
      if (op.create) agreed.push({ ...op, suggested: [...(op.suggested ?? []), ...fields] });
      else if (Object.keys(rest).length) agreed.push({ ...op, set: rest });
    } else (op.delete && disputes.some((one) => !one.fields) ? asked : agreed).push(op);
  }
  return { agreed, asked };
}

/** Whoever deletes something public means to hide it, and that does not wait for their answer. */
const hidingOps = (ops, serverTables) =>
  ops.flatMap(({ type, id, delete: isDeletion }) => {
    const { publicFlag } = RECORD_TYPES[type];
    return isDeletion && serverTables[type]?.get(id)?.[publicFlag] ? { type, id, set: { [publicFlag]: false } } : [];
  });

/** A change in conflict as two: all that can be merged, which goes again at once, and the question that waits. */
export function splitConflict(change, serverTables) {
  const { error, ...rest } = change;
  const { agreed, asked } = deletedIdsOf(change).length ? aroundDeleted(change, serverTables) : aroundDisputed(change);
  // If the app is killed between the two writes, the same refusal comes again, and must not ask twice.
  const id = derivedId(change.id, JSON.stringify([error.kind, error.disputed]));
  return [
    { ...rest, ops: [...agreed, ...hidingOps(asked, serverTables)] },
    { ...change, id, order: Math.floor(change.order) + 0.5, ops: asked },
  ];
}

/**
 * The changes whose question a reply's records have answered or altered, ready for the server to judge again. A deletion
 * only loses the ops that are done already: its owner may have gone on using the record, so it never goes unanswered.
 */
export function afterHearing(replyRecords, changes) {
  const questions = changes.filter((change) => isConflict(change) || change.error?.parent || change.error?.recordId);
  const news = new Map(questions.length ? replyRecords.map((record) => [record.id, record]) : []);
  const isAgreed = ({ id, set }) =>
    set && Object.entries(set).every(([name, value]) => isSameValue(value, news.get(id)?.data?.[name]));
  const isOvertaken = (op) => news.get(op.id)?.deleted || isAgreed(op);
  return questions.flatMap((change) => {
    // What was deleted, or no longer shared, may be back.
    const goneIds = change.error.recordId ? [change.error.recordId] : deletedIdsOf(change);
    if (goneIds.length ? !goneIds.some((id) => news.get(id)?.data) : !change.ops.some(isOvertaken)) return [];
    // What is no longer shared has not been deleted, and the server is left to say so.
    const isRevoked = change.ops.some(({ id }) => news.get(id)?.revoked);
    if (change.error.kind === 'wouldDelete' && !isRevoked)
      return { ...change, ops: change.ops.filter((op) => !isOvertaken(op)) };
    return { ...change, error: undefined };
  });
}

/** The values that the other half of a record's bill has in `tables`, under the record's own names for them. */
function partnersValues(type, record, tables) {
  const pairs = RECORD_TYPES[type].links.flatMap(({ field, to, shares = {} }) =>
    Object.entries(shares).map(([own, theirs]) => [own, tables[to]?.get(record[field])?.[theirs]]),
  );
  return Object.fromEntries(pairs.filter(([, value]) => value));
}

/** An op that makes a deleted record again. It comes back private, since it may have been made so unseen. */
function revival(type, record, tables, edited = {}) {
  const { publicFlag } = RECORD_TYPES[type];
  const old = {
    ...fieldsToResend(type, record, tables),
    ...partnersValues(type, record, tables),
    ...(publicFlag && { [publicFlag]: false }),
  };
  const typed = omitFields(edited, [publicFlag]);
  const suggested = Object.keys(omitFields(old, Object.keys(typed)));
  return { type, id: record.id, create: true, set: { ...old, ...typed }, suggested, loggedBy: record.loggedBy };
}

/** A change's ops, with each edit of a record that is no longer in `tables` turned into the whole record, and its bill. */
const withRevivals = ({ ops, deletedElsewhere = {} }, tables) =>
  ops.flatMap((op) => {
    if (op.create && Array.isArray(op.suggested)) {
      return { ...op, set: { ...op.set, ...pickFields(partnersValues(op.type, op.set, tables), op.suggested) } };
    }
    const record = op.set && !op.create && !tables[op.type]?.has(op.id) && deletedElsewhere[op.id];
    if (!record) return op;
    const revived = revival(op.type, record, tables, op.set);
    const needsBill = revived.set.costInr && !ops.some(({ id }) => id === record.expenseId);
    const bill = needsBill && deletedElsewhere[record.expenseId];
    return bill
      ? [revived, revival('expense', bill, { ...tables, [op.type]: new Map([[op.id, revived.set]]) })]
      : revived;
  });

/**
 * How to keep a change whose records were deleted elsewhere: its `ops`, and the `parents` to make again before them.
 * Null if this device cannot, as for a photo or a paper's copy, whose file went with it.
 */
export function revivalOf(change, tables) {
  const ops = withRevivals(change, tables);
  const copyOf = (id) => change.deletedElsewhere?.[id];
  const opOn = (id) => ops.find((op) => op.id === id);
  const find = (type, id) => ({ ...(tables[type]?.get(id) ?? copyOf(id)), ...opOn(id)?.set });
  const missing = ops
    .flatMap((op) => (op.set ? lineageOf(op, find) : []))
    .filter(({ type, id }) => !tables[type]?.has(id) && !opOn(id)?.create);
  const isFileGone = ops.some(({ type, id }) => RECORD_TYPES[type]?.readOnly.blobUrl && copyOf(id));
  if (isFileGone || missing.some(({ id }) => !copyOf(id))) return null;
  const parents = new Map(missing.map(({ type, id }) => [id, revival(type, copyOf(id), tables)]));
  return { ops, parents: [...parents.values()] };
}

/** The ops of a change whose vehicle is no longer in `tables`, for another vehicle; or null if they cannot move. */
export function opsMovedTo(vehicleId, change, tables) {
  const isGone = (id) => id && !tables.vehicle?.has(id);
  const entries = withRevivals(change, tables).filter((op) => !(op.type === 'vehicle' && isGone(op.id)));
  if (!entries.some(({ set }) => isGone(set?.vehicleId))) return null;
  const ops = entries.map((op) => (isGone(op.set?.vehicleId) ? { ...op, set: { ...op.set, vehicleId } } : op));
  return revivalOf({ ...change, ops }, tables)?.parents.length === 0 ? ops : null;
}
