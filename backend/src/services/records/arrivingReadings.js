// What the server knows about a reading that its sender could not: the true time, and what other phones have sent.
import { isTimedAfter, planMoveBack } from '@pahiya/core/odometer';
import { ENTRY_TYPES } from '@pahiya/core/records';
import { Prisma, runSql } from '../../database.js';
import { raw, sql } from '../sql.js';
import { readableBy, readerOf } from './readers.js';
import { tableNameOf } from './rows.js';

function momentsSeenBy(reader) {
  const ofType = (column) => (type) =>
    sql`SELECT ${raw(`${column} AS "at" FROM "${tableNameOf(type)}"`)} WHERE ${readableBy(reader, type)}`;
  const readings = ['reading', ...ENTRY_TYPES].map(ofType('"odometerAt"'));
  return Prisma.join(
    [...readings, ...['trip', 'drive'].map(ofType('COALESCE("endedAt", "startedAt")'))],
    ' UNION ALL ',
  );
}

const withEachOp = (changes, revise) => changes.map((change) => ({ ...change, ops: change.ops.map(revise) }));

/** Changes with the readings and trips that are timed in the future moved back together. */
export async function movedBackToNow({ db, clock }, ownerId, changes) {
  const now = clock.now();
  const nowMs = now.getTime();
  const ops = changes.flatMap((change) => change.ops);
  if (!ops.some((op) => isTimedAfter(op, nowMs))) return changes;
  const reader = await readerOf(db, { id: ownerId });
  const [{ latest }] = await runSql(
    db,
    sql`SELECT max("at") AS "latest" FROM (${momentsSeenBy(reader)}) moment WHERE "at" <= ${now}`,
  );
  return withEachOp(changes, planMoveBack(ops, { nowMs, latestMs: Date.parse(latest) || 0 }));
}

/**
 * An op that sets a vehicle's `odometerKm` cannot say whether its author agreed to lower it. An app asks about the
 * readings that it has, so such an op lowers the odometer unless a higher reading came after the app's `counter`.
 */
export async function yieldingToUnseen({ db }, user, counter, changes) {
  const setsOdometer = ({ type, set }) => type === 'vehicle' && typeof set?.odometerKm === 'number';
  if (counter >= user.syncCounter || !changes.some(({ ops }) => ops.some(setsOdometer))) return changes;
  const unseen = await runSql(
    db,
    sql`
      SELECT r."vehicleId", max(r."odometerKm") AS "km" FROM "RecordVersion" v JOIN "Reading" r USING ("id")
      WHERE v."ownerId" = ${user.id} AND v."counter" > ${counter} GROUP BY r."vehicleId"`,
  );
  const isBelowUnseen = ({ id, set }) => unseen.some(({ vehicleId, km }) => vehicleId === id && km > set.odometerKm);
  return withEachOp(changes, (op) =>
    setsOdometer(op) && isBelowUnseen(op) ? { ...op, reading: { mayLower: false } } : op,
  );
}
