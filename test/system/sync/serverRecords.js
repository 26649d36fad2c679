import { RECORD_TYPES } from '@pahiya/core/records';
import { runSql } from '../../../backend/src/database.js';
import { selectRecords } from '../../../backend/src/services/records/rows.js';
import { sql } from '../../../backend/src/services/sql.js';

/** Every record of an owner's, straight from the database. */
export async function storedOn({ ctx }, owner) {
  const read = (type) => runSql(ctx.db, sql`${selectRecords(type)} WHERE "ownerId" = ${owner.id}`);
  const rows = (await Promise.all(Object.keys(RECORD_TYPES).map(read))).flat();
  return rows.map(({ ownerId: _, ...record }) => record).sort((a, b) => a.id.localeCompare(b.id));
}
