import { randomUUID } from 'node:crypto';
import { OPEN_TRIP_STATUSES } from '@pahiya/core/trips';
import { conflict } from '../../errors.js';
import { wellFormed } from './admitOps.js';
import { applyChange } from './applyChange.js';
import { getRecord, ownRecord } from './read.js';

// Sync has no such guard: two trips that were begun offline are both kept.
async function refuseSecondTrip(db, ownerId, { type, id }, status) {
  if (type !== 'trip' || !OPEN_TRIP_STATUSES.includes(status)) return;
  const open = await db.trip.findFirst({ where: { ownerId, id: { not: id }, status: { in: OPEN_TRIP_STATUSES } } });
  if (open) throw conflict('tripActive', 'End the trip in progress first.', { tripId: open.id });
}

export async function createRecord(ctx, user, type, { id = randomUUID(), ...set }) {
  const [op] = wellFormed([{ type, id, set }]);
  async function guard(db) {
    const isTaken = await db.recordVersion.count({ where: { id: op.id, ownerId: user.id } });
    if (isTaken) throw conflict('exists', 'That id is already in use.');
    await refuseSecondTrip(db, user.id, op, set.status ?? 'active');
  }
  await applyChange(ctx, user.id, { ops: [op] }, { guard });
  return getRecord(ctx, user, type, op.id);
}

export async function updateRecord(ctx, user, type, id, set) {
  async function guard(db) {
    await ownRecord(db, user.id, type, id);
    await refuseSecondTrip(db, user.id, { type, id }, set.status);
  }
  await applyChange(ctx, user.id, { ops: [{ type, id, set }] }, { guard });
  return getRecord(ctx, user, type, id);
}

export const deleteRecord = (ctx, user, type, id) =>
  applyChange(ctx, user.id, { ops: [{ type, id, delete: true }] }, { guard: (db) => ownRecord(db, user.id, type, id) });
