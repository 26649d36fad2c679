// Everything is read a page at a time, and no connection is held between pages.
import { id } from '@pahiya/core/fields';
import { tableOf } from '@pahiya/core/records';
import { keyPaging } from '../paging.js';
import { listRecords } from '../records/read.js';

const PAGE_ROWS = 500;

async function* pagesOf(list) {
  let cursor;
  do {
    const { items, nextCursor } = await list({ cursor, limit: PAGE_ROWS });
    cursor = nextCursor && items.at(-1);
    if (items.length) yield items;
  } while (cursor);
}

/** A table's rows that match `args`, by the id column that tells them apart. */
export function rowPages(model, key, { where, ...args }) {
  const paging = keyPaging({ [key]: id }, 'asc');
  return pagesOf(async (query) => paging.page(await model.findMany({ ...paging.args(query, where), ...args }), query));
}

/** An owner's records of one type as the API shows them, newest first. */
export const recordPages = (ctx, ownerId, type) => pagesOf((query) => listRecords(ctx, { id: ownerId }, type, query));

/** An owner's whole tables of some types, which should be ones that stay small. */
export async function tablesOf(ctx, ownerId, types) {
  const tables = {};
  for (const type of types) {
    const records = [];
    for await (const page of recordPages(ctx, ownerId, type)) records.push(...page);
    tables[type] = tableOf(records);
  }
  return tables;
}
