import { day, id as idSchema, moment } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { ownColumns, pageBy, raw, sql } from '../sql.js';
import { withDerived } from './derived.js';
import { findRecords, selectRecords } from './rows.js';

const byCreation = keyPaging({ createdAt: moment, id: idSchema });
const byDate = keyPaging({ date: day, createdAt: moment, id: idSchema });

export const pagingOf = (type) => (RECORD_TYPES[type].fields.date ? byDate : byCreation);

export async function listRecords(ctx, user, type, { cursor, limit, ...links }) {
  const paging = pagingOf(type);
  const conditions = Object.entries(links).reduce(
    (all, [column, id]) => sql`${all} AND ${raw(`"${column}"`)} = ${id}`,
    sql`"ownerId" = ${user.id}`,
  );
  const page = pageBy(ownColumns(paging.columns), { cursor, limit });
  const rows = await runSql(ctx.db, sql`${selectRecords(type)} WHERE ${conditions} ${page}`);
  const { items, nextCursor } = paging.page(rows, { limit });
  return { items: await withDerived(ctx, user.id, type, items), nextCursor };
}

/** One of an owner's records as it is stored. Someone else's is not found. */
export async function ownRecord(db, ownerId, type, id) {
  const [record] = await findRecords(db, type, [id]);
  if (record?.ownerId !== ownerId) throw notFound(`That ${type}`);
  return record;
}

export async function getRecord(ctx, user, type, id) {
  const [record] = await withDerived(ctx, user.id, type, [await ownRecord(ctx.db, user.id, type, id)]);
  return record;
}
