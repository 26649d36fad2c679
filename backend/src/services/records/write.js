import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { addDays, indiaDay } from '@pahiya/core/dates';
import { day } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { OPEN_TRIP_STATUSES } from '@pahiya/core/trips';
import { conflict, invalid } from '../../errors.js';
import { wellFormed } from './admitOps.js';
import { applyChange } from './applyChange.js';
import { movedBackToNow } from './arrivingReadings.js';
import { getRecord, readableRecord } from './read.js';

// Sync has no such guard: two trips that were begun offline are both kept.
async function refuseSecondTrip(db, ownerId, { type, id }, status) {
  if (type !== 'trip' || !OPEN_TRIP_STATUSES.includes(status)) return;
  const open = await db.trip.findFirst({ where: { ownerId, id: { not: id }, status: { in: OPEN_TRIP_STATUSES } } });
  if (open) throw conflict('tripActive', 'End the trip in progress first.', { tripId: open.id });
}

/** A reminder's status is worked out, so one that cannot be brought about is refused. */
function checkReminderStatus(type, { status, snoozedUntil }) {
  if (type !== 'reminder' || status === undefined) return;
  const { error } = RECORD_TYPES.reminder.readOnly.status.safeParse(status);
  if (error) throw invalid({ status: error.issues[0].message });
  if (status === 'snoozed' && !snoozedUntil) throw invalid({ snoozedUntil: 'A snooze needs the day that it ends' });
}

/** A reading with a mistyped year would outrank every real one until then, and a sale takes effect at once. */
function checkDates({ clock }, { odometerKm, date, soldOn }) {
  const isAhead = (given, days) => day.safeParse(given).data > addDays(indiaDay(clock.now()), days);
  if (isAhead(soldOn, 1)) throw invalid({ soldOn: 'Must not be in the future' });
  if (odometerKm != null && isAhead(date, 365))
    throw invalid({ date: 'A reading cannot be dated more than a year ahead' });
}

/** What a body changes. A record that is read and sent back holds figures that were worked out, and must not be stored. */
function changesIn(body, current) {
  const isSame = (name) => isDeepStrictEqual(body[name], current[name]);
  // A moment that is sent with nothing but a number names the reading to correct.
  if (Object.keys(body).sort().join() === 'odometerAt,odometerKm' && !isSame('odometerKm')) return body;
  const isEcho = (name) => isSame(name) && (name !== 'odometerKm' || isSame('odometerAt'));
  return Object.fromEntries(Object.entries(body).filter(([name]) => !isEcho(name)));
}

async function write(ctx, user, op, guard) {
  const [change] = await movedBackToNow(ctx, user.id, [{ ops: [op] }]);
  await applyChange(ctx, user.id, change, { guard });
}

export async function createRecord(ctx, user, type, { id = randomUUID(), ...set }) {
  checkReminderStatus(type, set);
  checkDates(ctx, set);
  const [op] = wellFormed([{ type, id, set, overRest: true }]);
  async function guard(db) {
    const isTaken = await db.recordVersion.count({ where: { id: op.id, ownerId: user.id } });
    if (isTaken) throw conflict('exists', 'That id is already in use.');
    await refuseSecondTrip(db, user.id, op, set.status ?? 'active');
  }
  await write(ctx, user, op, guard);
  return getRecord(ctx, user, type, op.id);
}

export async function updateRecord(ctx, user, type, id, body) {
  const current = await getRecord(ctx, user, type, id);
  const set = changesIn(body, current);
  checkReminderStatus(type, { snoozedUntil: body.snoozedUntil, ...set });
  checkDates(ctx, { odometerKm: current.odometerKm, ...set });
  async function guard(db) {
    await readableRecord(db, user, type, id);
    await refuseSecondTrip(db, user.id, { type, id }, set.status);
  }
  await write(ctx, user, { type, id, set, overRest: true }, guard);
  return getRecord(ctx, user, type, id);
}

export const deleteRecord = (ctx, user, type, id) =>
  applyChange(
    ctx,
    user.id,
    { ops: [{ type, id, delete: true }] },
    { guard: (db) => readableRecord(db, user, type, id) },
  );
