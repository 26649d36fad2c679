import { day, id as idSchema, moment } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { withDerived } from './derived.js';
import { queryRecords } from './queryRecords.js';
import { findRecords, tableName } from './rows.js';

const byCreation = keyPaging({ createdAt: moment, id: idSchema });
const byDate = keyPaging({ date: day, createdAt: moment, id: idSchema });

export const pagingOf = (type) => (RECORD_TYPES[type].fields.date ? byDate : byCreation);

export async function listRecords(ctx, user, type, { cursor, limit, ...links }) {
  const paging = pagingOf(type);
  const values = [];
  const bind = (value) => `$${values.push(value)}`;
  const keys = paging.columns.map((column) => `"${column}"`);
  const conditions = Object.entries({ ownerId: user.id, ...links }).map(([column, id]) => `"${column}" = ${bind(id)}`);
  if (cursor) conditions.push(`(${keys}) < (${paging.columns.map((column) => bind(cursor[column]))})`);
  const select = `
    SELECT * FROM ${tableName(type)} WHERE ${conditions.join(' AND ')}
    ORDER BY ${keys.map((key) => `${key} DESC`)} LIMIT ${bind(limit + 1)}`;

  const { items, nextCursor } = paging.page(await queryRecords(ctx, select, values), { limit });
  return { items: await withDerived(ctx, user.id, type, items), nextCursor };
}

/** One of an owner's records as it is stored. Someone else's is not found. */
export async function ownRecord(db, ownerId, type, id) {
  const [record] = await findRecords(db, type, { where: { id, ownerId } });
  if (!record) throw notFound(`That ${type}`);
  return record;
}

export async function getRecord(ctx, user, type, id) {
  const [record] = await withDerived(ctx, user.id, type, [await ownRecord(ctx.db, user.id, type, id)]);
  return record;
}
