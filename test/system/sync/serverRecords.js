import { RECORD_TYPES, tableOf } from '@pahiya/core/records';
import { runSql } from '../../../backend/src/database.js';
import { selectRecords } from '../../../backend/src/services/records/rows.js';
import { recordsIn } from './device.js';

/** Everyone's records, straight from the database. */
export async function tablesOn({ ctx }) {
  const read = async (type) => [type, tableOf(await runSql(ctx.db, selectRecords(type)))];
  return Object.fromEntries(await Promise.all(Object.keys(RECORD_TYPES).map(read)));
}

/** Every record of an owner who shares nothing, as their devices hold it. */
export const storedOn = async (server, owner) =>
  recordsIn(await tablesOn(server))
    .filter(({ ownerId }) => ownerId === owner.id)
    .map(({ ownerId, loggedBy, ...record }) => record);
