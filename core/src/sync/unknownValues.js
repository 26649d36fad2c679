import { z } from 'zod';
import { RECORD_TYPES } from '../records/index.js';

/** What a category, fuel, type or status from a later release reads as. */
export const OTHER = 'other';

function knownOrOther(value, known) {
  if (!Array.isArray(value)) return value == null || known.includes(value) ? value : OTHER;
  return value.every((item) => known.includes(item))
    ? value
    : [...new Set(value.map((item) => knownOrOther(item, known)))];
}

const choiceFields = new Map(
  Object.entries(RECORD_TYPES).map(([type, { fields }]) => [
    type,
    Object.entries(fields).flatMap(([name, schema]) => {
      const inner = schema instanceof z.ZodNullable || schema instanceof z.ZodArray ? schema.unwrap() : schema;
      return inner instanceof z.ZodEnum ? [{ name, known: inner.options }] : [];
    }),
  ]),
);

/** A record as this release can show it. Nearly always, that is the very same object. */
export function withKnownValues(type, record) {
  let readable = record;
  for (const { name, known } of choiceFields.get(type) ?? []) {
    const value = knownOrOther(record[name], known);
    if (value !== record[name]) readable = { ...readable, [name]: value };
  }
  return readable;
}

/** An op without any 'other' that is not a real choice, as when a new trip copies its vehicle's unknown fuel. */
export function withoutUnknownValues(op) {
  const unknown = choiceFields
    .get(op.type)
    ?.filter(({ name, known }) => op.set?.[name] === OTHER && !known.includes(OTHER));
  if (!unknown?.length) return op;
  return {
    ...op,
    set: Object.fromEntries(Object.entries(op.set).filter(([field]) => !unknown.some(({ name }) => name === field))),
  };
}
