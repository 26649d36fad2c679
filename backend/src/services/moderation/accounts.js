// What staff can do about a person, as opposed to something that they posted.
import { randomInt } from 'node:crypto';
import { transaction } from '../../database.js';
import { invalid, notFound } from '../../errors.js';
import { addActivity } from '../activity/addActivity.js';
import { logAction } from './actionLog.js';
import { closeReports } from './reports.js';

async function logAndTell(db, staff, userId, { action, reason }, createdAt) {
  await logAction(db, { actorId: staff.id, action, targetType: 'user', targetId: userId, reason });
  await addActivity(db, { userId, kind: action, createdAt });
}

export async function setSuspended(ctx, staff, userId, { suspended, reason }) {
  if (userId === staff.id) throw invalid({ id: 'You cannot suspend yourself' });
  await transaction(ctx, async (db) => {
    const { count } = await db.user.updateMany({ where: { id: userId }, data: { suspended } });
    if (!count) throw notFound('That person');
    if (suspended) await closeReports(db, { targetType: 'user', targetId: userId }, 'actioned', ctx.clock.now());
    await logAndTell(db, staff, userId, { action: suspended ? 'suspend' : 'unsuspend', reason }, ctx.clock.now());
  });
}

export const resetName = (ctx, staff, userId, { reason }) =>
  transaction(ctx, async (db) => {
    const data = { displayName: 'Rider', handle: `rider_${randomInt(1e9, 1e10)}` };
    const { count } = await db.user.updateMany({ where: { id: userId, handle: { not: null } }, data });
    if (!count) throw notFound('That person');
    await logAndTell(db, staff, userId, { action: 'resetName', reason }, ctx.clock.now());
  });

/** Staff cannot tell a private vehicle from one that does not exist. */
export const setVehicleHidden = (ctx, staff, vehicleId, { isHidden, reason }) =>
  transaction(ctx, async (db) => {
    const vehicle = await db.vehicle.findFirst({ where: { id: vehicleId, isPublic: true } });
    if (!vehicle) throw notFound('That vehicle');
    if (isHidden) await db.hiddenVehicle.createMany({ data: { vehicleId }, skipDuplicates: true });
    else await db.hiddenVehicle.deleteMany({ where: { vehicleId } });
    const action = isHidden ? 'hideVehicle' : 'showVehicle';
    await logAndTell(db, staff, vehicle.ownerId, { action, reason }, ctx.clock.now());
  });
