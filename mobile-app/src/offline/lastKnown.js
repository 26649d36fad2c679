// An unsent change may be about records that no screen shows any more: deleted by itself, or on another phone.
import { idsIn, isSharedType, linksSetBy, ownFields, RECORD_TYPES, withoutIds } from '@pahiya/core/records';

/** Gives `find(type, id)`: a record as this device last knew it, unsent edits included, even if it has been deleted. */
export function lastKnownIn(changes, serverTables) {
  const deletedElsewhere = Object.assign({}, ...changes.flatMap((change) => change.deletedElsewhere ?? []));
  const unsent = new Map();
  for (const { ops } of changes) {
    for (const { id, set } of ops) if (set) unsent.set(id, unsent.has(id) ? { ...unsent.get(id), ...set } : set);
  }
  return (type, id) => {
    const stored = serverTables[type]?.get(id) ?? deletedElsewhere[id];
    return unsent.has(id) ? { ...stored, ...unsent.get(id), id } : stored;
  };
}

/** A record's fields to send again. No one can link to another's photo or trip, unless the `stored` record does. */
export function fieldsToResend(type, record, tables, stored = {}) {
  const set = ownFields(type, record);
  const privateLinks = linksSetBy({ type, set }).filter(({ to }) => record.loggedBy !== undefined && !isSharedType(to));
  for (const { field, to } of privateLinks) {
    set[field] = withoutIds(set[field], (id) => !tables[to]?.has(id) && !idsIn(stored[field]).includes(id));
  }
  return set;
}

/** A record and all that it cannot exist without, each as `{ type, id }`, and each ahead of what rests on it. */
export function lineageOf({ type, id }, find) {
  const record = find(type, id);
  const parents = (RECORD_TYPES[type]?.links ?? []).filter(({ field, cascade }) => cascade && record?.[field]);
  return [...parents.flatMap(({ field, to }) => lineageOf({ type: to, id: record[field] }, find)), { type, id }];
}

/**
 * A tombstone has no content, so a change keeps its own copy of any record that it needs and for which
 * `isDeleted({ type, id })` holds. `serverTables` still have those. Gives the changes that gained a copy.
 */
export function keepingDeleted(changes, isDeleted, serverTables) {
  const find = lastKnownIn(changes, serverTables);
  return changes.flatMap((change) => {
    const needed = change.ops.flatMap((op) => {
      if (!op.set) return [];
      const asOfOp = (type, id) => (id === op.id ? { ...serverTables[type]?.get(id), ...op.set } : find(type, id));
      const bills = idsIn(serverTables[op.type]?.get(op.id)?.expenseId).map((id) => ({ type: 'expense', id }));
      return [...lineageOf(op, asOfOp), ...lineageOf(op, find), ...bills].filter(isDeleted);
    });
    const copies = needed.map(({ type, id }) => [id, serverTables[type]?.get(id) ?? find(type, id)]);
    const whole = Object.fromEntries(copies.filter(([, record]) => record?.createdAt));
    return needed.length ? { ...change, deletedElsewhere: { ...change.deletedElsewhere, ...whole } } : [];
  });
}
