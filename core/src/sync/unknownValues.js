import { z } from 'zod';
import { RECORD_TYPES } from '../records/index.js';

/** What a category, fuel, type or status from a later release reads as. */
export const OTHER = 'other';

export const knownOrOther = (value, known) => (value == null || known.includes(value) ? value : OTHER);

const choiceFields = new Map(
  Object.entries(RECORD_TYPES).map(([type, { fields }]) => [
    type,
    Object.entries(fields).flatMap(([name, schema]) => {
      const inner = schema instanceof z.ZodNullable ? schema.unwrap() : schema;
      return inner instanceof z.ZodEnum ? [{ name, known: inner.options }] : [];
    }),
  ]),
);

/** A record as this release can show it. Nearly always, that is the very same object. */
export function withKnownValues(type, record) {
  let readable = record;
  for (const { name, known } of choiceFields.get(type) ?? []) {
    if (knownOrOther(record[name], known) !== record[name]) readable = { ...readable, [name]: OTHER };
  }
  return readable;
}
