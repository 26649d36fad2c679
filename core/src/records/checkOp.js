import { RECORD_TYPES } from './recordTypes.js';

const STAMPED_BY_SERVER = ['id', 'ownerId', 'updatedAt'];

const pick = (record, keep) => Object.fromEntries(Object.entries(record).filter(([name, value]) => keep(name, value)));

export const pickFields = (record, names) => pick(record, (name) => names.includes(name));

export const omitFields = (record, names) => pick(record, (name) => !names.includes(name));

/** The fields of a record that its owner may set. */
export const ownFields = (type, record) => pick(record, (name) => Object.hasOwn(RECORD_TYPES[type].fields, name));

export const isSameValue = (a, b) => a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/**
 * Checks a `set` op against the record that it changes (`before`, undefined for a new one).
 * Gives `{ op }` with tidied values, and for a new record `create` and every default; or else zod's `{ issues }`.
 * An edit answers only for the fields that it sets and the rules that it breaks, since a later release may have
 * written values that this one does not know.
 */
export function checkOp({ create: _, ...op }, { before, now, today }) {
  const { schema, editSchema, checks, defaults, readOnly, prepare } = RECORD_TYPES[op.type];
  const given = pick(op.set, (_, value) => value !== undefined);
  const set = pick(given, (name) => !Object.hasOwn(readOnly, name) && !STAMPED_BY_SERVER.includes(name));
  for (const [name, value] of Object.entries(prepare(given, { before, now, today }))) set[name] ??= value;

  const { data, error } = before
    ? editSchema.safeParse(set)
    : schema.safeParse({ ...defaults, createdAt: now, ...set });
  if (error) return { issues: error.issues };
  if (!before) return { op: { ...op, set: data, create: true } };
  const issues = checks
    .filter(([holds]) => holds(before) && !holds({ ...before, ...data }))
    .map(([, { error: message, path = [], params }]) => ({ code: 'custom', message, path, params }));
  return issues.length ? { issues } : { op: { ...op, set: data } };
}
