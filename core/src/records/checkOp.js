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
 */
export function checkOp({ create: _, ...op }, { before, now, today }) {
  const { schema, defaults, readOnly, prepare } = RECORD_TYPES[op.type];
  const given = pick(op.set, (_, value) => value !== undefined);
  const set = pick(given, (name) => !Object.hasOwn(readOnly, name) && !STAMPED_BY_SERVER.includes(name));
  for (const [name, value] of Object.entries(prepare(given, { before, now, today }))) set[name] ??= value;

  const { data, error } = schema.safeParse({
    ...defaults,
    ...(before ? ownFields(op.type, before) : { createdAt: now }),
    ...set,
  });
  if (error) return { issues: error.issues };
  return { op: before ? { ...op, set: pick(data, (name) => name in set) } : { ...op, set: data, create: true } };
}
