import { RECORD_TYPES } from '@pahiya/core/records';
import { findRecords } from '../../../backend/src/services/records/rows.js';

/** Every record of an owner's, straight from the database. */
export async function storedOn({ ctx }, { id: ownerId }) {
  const read = (type) => findRecords(ctx.db, type, { where: { ownerId }, omit: { ownerId: true } });
  return (await Promise.all(Object.keys(RECORD_TYPES).map(read))).flat().sort((a, b) => a.id.localeCompare(b.id));
}
