// Everything is read a page at a time, and no connection is held between pages.
import { id } from '@pahiya/core/fields';
import { keyPaging } from '../paging.js';
import { withDerived } from '../records/derived.js';
import { pagingOf } from '../records/read.js';
import { recordOf } from '../records/rows.js';

const PAGE_ROWS = 500;

async function* pagesBy(paging, model, { where, ...args }) {
  let cursor;
  do {
    const rows = await model.findMany({ ...paging.args({ cursor, limit: PAGE_ROWS }, where), ...args });
    cursor = rows[PAGE_ROWS];
    if (rows.length) yield rows;
  } while (cursor);
}

/** A table's rows that match `args`, by the id column that tells them apart. */
export const rowPages = (model, key, args) => pagesBy(keyPaging({ [key]: id }, 'asc'), model, args);

/** An owner's records of one type as the API shows them, newest first. */
export async function* recordPages(ctx, ownerId, type) {
  for await (const rows of pagesBy(pagingOf(type), ctx.db[type], { where: { ownerId }, omit: { ownerId: true } })) {
    yield withDerived(
      ctx,
      ownerId,
      type,
      rows.map((row) => recordOf(type, row)),
    );
  }
}
