import { linksTo } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { sql } from '../sql.js';
import { findLinkedRecords } from './rows.js';

const PAGE = 1000;

/** Whether ops may delete more records than can be worked on at once without keeping other people waiting. */
export const mayBeLargeDeletion = (ops, owner) => owner.syncCounter > PAGE && ops.every((op) => op.delete);

async function deleteDependants(db, reader, { ids, from, field }, write) {
  for (;;) {
    const page = await findLinkedRecords(db, reader, { type: from, field, ids, limit: PAGE });
    if (page.length < PAGE) return;
    await write(page.map(({ id }) => ({ type: from, id, delete: true, isCascade: true }))).catch((error) => {
      // A conflict is about the deletion that its author asked for.
      const parentOf = ({ id }) => page.find((record) => record.id === id)[field];
      if (error.code === 'conflict')
        error.details.disputed = [...new Set(error.details.disputed.map(parentOf))].map((id) => ({ id }));
      throw error;
    });
  }
}

/** Applies deletions whole or not at all, first taking what goes with them a page at a time. */
export async function deleteInPages(db, reader, { id, ops }, write) {
  await runSql(db, sql`SAVEPOINT deletion`);
  try {
    for (const type of new Set(ops.map((op) => op.type))) {
      const ids = ops.filter((op) => op.type === type).map((op) => op.id);
      for (const link of linksTo(type).filter(({ cascade }) => cascade)) {
        await deleteDependants(db, reader, { ...link, ids }, write);
      }
    }
    await write(ops, id);
  } catch (error) {
    await runSql(db, sql`ROLLBACK TO deletion`);
    throw error;
  }
}
