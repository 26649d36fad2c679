// A record's readers are its owner and, if its type is shared, the members of its vehicle.
import { isSharedType, peopleOf, recordsOf, tableOf, vehicleFieldOf } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { unauthorized } from '../../errors.js';
import { columnsOf, raw, sql } from '../sql.js';

/**
 * @typedef {object} Reader An account's row, with `joinedIds`: the vehicles of which it is a member.
 *
 * @typedef {object} Circle An account and all who share a vehicle with it, under their row locks.
 * @property {Reader} reader That account.
 * @property {Map<string, object>} accounts Every one's row.
 * @property {Map<string, object>} people The vehicleMember records of those vehicles.
 * @property {string} lockedAt
 */

const peopleAround = (userId) => sql`
  FROM "VehicleMember" p
  WHERE p."vehicleId" IN (SELECT "vehicleId" FROM "VehicleMember" WHERE "userId" = ${userId} AND "endedAt" IS NULL)`;

/**
 * Locks in id order, and then reads the memberships again, since one may have begun or ended during the wait.
 * @returns {Promise<Circle>}
 */
export async function lockCircle(db, userId, newcomerId = userId) {
  const rows = await runSql(
    db,
    sql`SELECT ${columnsOf('User')}, clock_timestamp() AS "lockedAt" FROM "User"
      WHERE "id" = ANY (ARRAY[${userId}, ${newcomerId}]::uuid[] ||
        ARRAY(SELECT p."userId" ${peopleAround(userId)} AND p."endedAt" IS NULL))
      ORDER BY "id" FOR NO KEY UPDATE`,
  );
  const accounts = tableOf(rows);
  const user = accounts.get(userId);
  if (!user) throw unauthorized();
  const everyone = sql`SELECT ${columnsOf('VehicleMember', 'p')} ${peopleAround(userId)}`;
  const people = tableOf(user.hasShared ? await runSql(db, everyone) : []);
  const current = recordsOf(people).filter(({ endedAt }) => !endedAt);
  if (current.some((person) => !accounts.has(person.userId))) return lockCircle(db, userId, newcomerId);

  const joinedIds = current.flatMap((one) => (one.userId === userId && !one.isOwner ? one.vehicleId : []));
  const lockedAt = rows.reduce((latest, row) => (row.lockedAt > latest ? row.lockedAt : latest), '');
  return { reader: { ...user, joinedIds }, accounts, people, lockedAt };
}

/** @returns {Promise<Reader>} For reading, which takes no lock. `user` may hold no more than an `id`. */
export async function readerOf(db, user) {
  if (user.hasShared === false) return { ...user, joinedIds: [] };
  const [row] = await runSql(
    db,
    sql`SELECT "sharedDefaults", ARRAY(
        SELECT "vehicleId" FROM "VehicleMember" WHERE "userId" = u."id" AND "endedAt" IS NULL AND NOT "isOwner"
      ) AS "joinedIds" FROM "User" u WHERE "id" = ${user.id}`,
  );
  return { ...user, joinedIds: [], ...row };
}

export const canRead = (reader, type, record) =>
  record.ownerId === reader.id || (isSharedType(type) && reader.joinedIds.includes(record[vehicleFieldOf(type)]));

/** `canRead` as a condition on a type's table. */
export const readableBy = (reader, type) =>
  isSharedType(type) && reader.joinedIds.length
    ? sql`("ownerId" = ${reader.id} OR ${raw(`"${vehicleFieldOf(type)}"`)} = ANY (${reader.joinedIds}))`
    : sql`"ownerId" = ${reader.id}`;

/** The ids of the accounts that read a stored record. */
export function readerIdsOf(tables, type, record) {
  const people = isSharedType(type) ? peopleOf(tables, record[vehicleFieldOf(type)]) : [];
  return people.length ? people.map(({ userId }) => userId) : [record.ownerId];
}

/** The choice of default vehicle is each person's own, so a member is shown theirs in place of the owner's. */
export const asSeenBy = (reader, type, record) =>
  type === 'vehicle' && record.ownerId !== reader.id
    ? { ...record, defaultAt: reader.sharedDefaults?.[record.id] ?? null }
    : record;
