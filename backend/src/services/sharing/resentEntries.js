import { RECORD_TYPES } from '@pahiya/core/records';
import { fieldsForgetting } from '@pahiya/core/sharing';
import { erasedAmong } from '../account/erasure.js';
import { entriesOf, LOGGED_TYPES } from './people.js';

/** An owner's phone may bring back a member's entries after their erasure. Gives its changes as that would leave them. */
export async function forgettingErased(ctx, user, changes) {
  const isAnothers = ({ type, set, loggedBy }) =>
    LOGGED_TYPES.includes(type) && set && loggedBy && loggedBy !== user.id;
  const resent = changes.flatMap(({ ops }) => ops.filter(isAnothers));
  const erased = resent.length ? await erasedAmong(ctx, [...new Set(resent.map(({ loggedBy }) => loggedBy))]) : [];
  if (!erased.length) return changes;

  const arriving = resent.flatMap(({ type, id, set, loggedBy }) => {
    const { data } = RECORD_TYPES[type].schema.safeParse(set);
    return data ? { type, record: { ...data, id, loggedBy } } : [];
  });
  const forgotten = new Map();
  for (const vehicleId of new Set(arriving.map(({ record }) => record.vehicleId))) {
    const stored = await entriesOf(ctx.db, { vehicleId, ownerId: user.id });
    const entries = stored.concat(arriving.filter(({ record }) => record.vehicleId === vehicleId));
    for (const { id, fields } of erased.flatMap((userId) => fieldsForgetting(entries, userId))) {
      if ('loggedBy' in fields) forgotten.set(id, fields);
    }
  }
  const revised = (op) => (isAnothers(op) ? { ...op, set: { ...op.set, ...forgotten.get(op.id) } } : op);
  return changes.map((change) => ({ ...change, ops: change.ops.map(revised) }));
}
