// What happens to the people of a shared vehicle: leaving, removal, a new name, erasure and a restore.
import { RECORD_TYPES } from '@pahiya/core/records';
import { fieldsForgetting } from '@pahiya/core/sharing';
import { runSql } from '../../database.js';
import { forbidden, notFound } from '../../errors.js';
import { lockAccount, withOwnerLock } from '../records/applyChange.js';
import { findRecords, selectRecords } from '../records/rows.js';
import { sql } from '../sql.js';
import { applyAsServer, beginMembership, endMembership, everyoneOf, nameOf } from './memberships.js';

export const LOGGED_TYPES = Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].readOnly.loggedBy);

const clockAt = (moment) => ({ now: () => new Date(moment) });

/** The owner removes a member, or a member leaves. */
export const removeMember = (ctx, user, vehicleId, userId) =>
  withOwnerLock(ctx, user.id, async (locked) => {
    const people = (await everyoneOf(locked.db, vehicleId)).filter(({ endedAt }) => !endedAt);
    const caller = people.find((one) => one.userId === user.id);
    const member = people.find((one) => one.userId === userId);
    if (!caller || !member) throw notFound('That member');
    if (member.isOwner) throw forbidden('The owner cannot leave or be removed.');
    if (!caller.isOwner && caller !== member) throw forbidden('Only the owner removes a member.');
    await endMembership(locked, member);
  });

/** Shows a person's new name to those with whom they still share a vehicle. */
export const renameInVehicles = (ctx, userId) =>
  withOwnerLock(ctx, userId, async (locked) => {
    const name = nameOf(locked.owner);
    const places = await locked.db.vehicleMember.findMany({ where: { userId, endedAt: null } });
    for (const { id, ownerId } of places.filter((place) => place.name !== name)) {
      await applyAsServer(locked, ownerId, [{ type: 'vehicleMember', id, set: { name } }]);
    }
  });

/** All that anyone has logged on a vehicle, as `{ type, record }`. */
export async function entriesOf(db, { vehicleId, ownerId }) {
  const entries = [];
  for (const type of LOGGED_TYPES) {
    const where = sql`"vehicleId" = ${vehicleId} AND "ownerId" = ${ownerId}`;
    for (const record of await runSql(db, sql`${selectRecords(type)} WHERE ${where}`)) entries.push({ type, record });
  }
  return entries;
}

async function forget(locked, { id, ownerId, vehicleId, userId }) {
  const { db } = await locked.as(ownerId);
  const entries = await entriesOf(db, { vehicleId, ownerId });
  const photos = await runSql(db, sql`SELECT "id" FROM "Photo" WHERE "ownerId" = ${userId}`);
  const forgotten = fieldsForgetting(entries, userId, new Set(photos.map((photo) => photo.id)));
  const ops = forgotten.map(({ fields, ...op }) => ({ ...op, set: {}, serverSet: fields }));
  await applyAsServer(locked, ownerId, [...ops, { type: 'vehicleMember', id, delete: true }]);
}

/** Ends every membership of an account's vehicles, and its own, and has others' vehicles forget it. */
export async function eraseFromVehicles(db, id) {
  const where = { OR: [{ ownerId: id }, { userId: id }], isOwner: false };
  if (!(await db.vehicleMember.count({ where }))) return;
  const locked = await lockAccount(db, id, clockAt(Date.now()));
  for (const member of await db.vehicleMember.findMany({ where })) {
    if (!member.endedAt) await endMembership(locked, member);
    if (member.userId === id) await forget(locked, member);
  }
}

/** Ends or begins a membership again in a database that has not heard of that. */
export async function reapplyMembership(db, { ids: [userId, vehicleId], isInForce: hasEnded, at }) {
  const [vehicle] = await findRecords(db, 'vehicle', [vehicleId]);
  if (!vehicle || vehicle.ownerId === userId || !(await db.user.count({ where: { id: userId } }))) return;
  const locked = await lockAccount(db, vehicle.ownerId, clockAt(at));
  const findMember = async () => (await everyoneOf(db, vehicleId)).find((one) => one.userId === userId);
  const before = await findMember();
  // One that both began and ended since the backup leaves its record too, so that its entries keep their author.
  const mustBegin = !before || (before.endedAt && !hasEnded);
  if (mustBegin && !vehicle.soldOn) await beginMembership(locked, vehicle, userId);
  const member = await findMember();
  if (hasEnded && member && !member.endedAt) await endMembership(locked, member);
}
