import { day, id as idSchema, moment } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { notFound } from '../../errors.js';
import { keyPaging } from '../paging.js';
import { ownColumns, pageBy, raw, sql } from '../sql.js';
import { withDerived } from './derived.js';
import { asSeenBy, canRead, readableBy, readerOf } from './readers.js';
import { findRecords, selectRecords } from './rows.js';

const byCreation = keyPaging({ createdAt: moment, id: idSchema });
const byDate = keyPaging({ date: day, createdAt: moment, id: idSchema });

export const pagingOf = (type) => (RECORD_TYPES[type].fields.date ? byDate : byCreation);

const shownTo = (ctx, reader, type, records) =>
  withDerived(
    ctx,
    reader,
    type,
    records.map((record) => asSeenBy(reader, type, record)),
  );

export async function listRecords(ctx, user, type, { cursor, limit, ...links }) {
  const reader = await readerOf(ctx.db, user);
  const paging = pagingOf(type);
  const conditions = Object.entries(links).reduce(
    (all, [column, id]) => sql`${all} AND ${raw(`"${column}"`)} = ${id}`,
    readableBy(reader, type),
  );
  const page = pageBy(ownColumns(paging.columns), { cursor, limit });
  const rows = await runSql(ctx.db, sql`${selectRecords(type)} WHERE ${conditions} ${page}`);
  const { items, nextCursor } = paging.page(rows, { limit });
  return { items: await shownTo(ctx, reader, type, items), nextCursor };
}

async function recordSeenBy(db, reader, type, id) {
  const [record] = await findRecords(db, type, [id]);
  if (!record || !canRead(reader, type, record)) throw notFound(`That ${type}`);
  return record;
}

/** One of an owner's records as it is stored. Someone else's is not found. */
export const ownRecord = (db, ownerId, type, id) => recordSeenBy(db, { id: ownerId, joinedIds: [] }, type, id);

/** The same, or a shared record of a vehicle of which the user is a member. */
export const readableRecord = async (db, user, type, id) => recordSeenBy(db, await readerOf(db, user), type, id);

export async function getRecord(ctx, user, type, id) {
  const reader = await readerOf(ctx.db, user);
  const [record] = await shownTo(ctx, reader, type, [await recordSeenBy(ctx.db, reader, type, id)]);
  return record;
}
