import { RECORD_TYPES } from '@pahiya/core/records';
import { CHECKSUM_MODULUS } from '@pahiya/core/sync';
import { Prisma, runSql } from '../../database.js';
import { tableNameOf } from '../records/rows.js';
import { raw, sql } from '../sql.js';

/**
 * What `checksumOf` must give for each type on a device that is up to date. It goes by the versions that sync hands
 * this reader, whoever owns the records.
 */
export async function checksumsFor(db, readerId) {
  const ofType = (type) => sql`
    SELECT ${type}::text AS "type", count(*) || ':' ||
      coalesce(sum(round(date_part('epoch', r."updatedAt") * 1000)::bigint % ${raw(String(CHECKSUM_MODULUS))}), 0) AS "checksum"
    FROM "RecordVersion" v JOIN ${raw(`"${tableNameOf(type)}"`)} r ON r."id" = v."id"
    WHERE v."ownerId" = ${readerId}::uuid AND v."type" = ${type} AND NOT v."deleted"`;
  const rows = await runSql(db, Prisma.join(Object.keys(RECORD_TYPES).map(ofType), ' UNION ALL '));
  return Object.fromEntries(rows.map(({ type, checksum }) => [type, checksum]));
}
