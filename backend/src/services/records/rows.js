import { day } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { Prisma } from '../../database.js';

export const tableName = (model) => `"${model[0].toUpperCase()}${model.slice(1)}"`;

const isDayField = (schema) => schema === day || schema?.unwrap?.() === day;

/** A database row as the record that devices and the API see. */
export function recordOf(type, row) {
  const record = { ...row };
  for (const field in row) {
    const value = row[field];
    if (value instanceof Date) {
      record[field] = value.toISOString().slice(0, isDayField(RECORD_TYPES[type].fields[field]) ? 10 : undefined);
    } else if (Prisma.Decimal.isDecimal(value)) record[field] = value.toNumber();
  }
  return record;
}

/** Records by the argument of Prisma's `findMany`. */
export const findRecords = async (db, type, args) => (await db[type].findMany(args)).map((row) => recordOf(type, row));

/** Inserts or replaces whole rows in one statement, which is about ten times as fast as `createMany`. */
export function upsertRows(db, model, rows) {
  const table = Prisma.raw(tableName(model));
  const assignments = Object.keys(db[model].fields)
    .filter((column) => column !== 'id')
    .map((column) => `"${column}" = EXCLUDED."${column}"`);
  return db.$executeRaw`
    INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, ${JSON.stringify(rows)}::json)
    ON CONFLICT ("id") DO UPDATE SET ${Prisma.raw(assignments.join(', '))}
    WHERE ${table}."ownerId" = EXCLUDED."ownerId"`;
}
