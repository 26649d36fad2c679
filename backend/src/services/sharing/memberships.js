// Beginning and ending a membership. Each takes a `locked` of applyChange's, and works in its transaction.
import { randomUUID } from 'node:crypto';
import { indiaDay } from '@pahiya/core/dates';
import { driveOp, isSharedType, pastVehicleOp, RECORD_TYPES, vehicleFieldOf } from '@pahiya/core/records';
import { Prisma, runSql } from '../../database.js';
import { findRecords, selectRecords, tableNameOf } from '../records/rows.js';
import { findVersions } from '../records/versions.js';
import { raw, sql } from '../sql.js';

const OPS_PER_WRITE = 500;
const TYPES = Object.keys(RECORD_TYPES);

export const nameOf = ({ displayName, handle }) => displayName ?? handle;

/** The vehicleMember records of a vehicle, ended ones too. */
export const everyoneOf = (db, vehicleId) =>
  runSql(db, sql`${selectRecords('vehicleMember')} WHERE "vehicleId" = ${vehicleId}`);

/** Applies ops of the server's own as an account. They are nobody's edit, so they start no question. */
export async function applyAsServer(locked, userId, ops, newcomerId) {
  const { apply } = await locked.as(userId, newcomerId);
  const author = { device: randomUUID(), seen: Infinity };
  for (let from = 0; from < ops.length; from += OPS_PER_WRITE) {
    const page = ops.slice(from, from + OPS_PER_WRITE);
    await apply({ ops: page.map((op) => ({ ...op, byServer: true, suggested: 'all' })) }, author);
  }
}

/** Gives records new places on one reader's counter. `rows` selects each one's id, type and rank in that order. */
const renumber = (db, readerId, rows, { revoked }) =>
  runSql(
    db,
    sql`WITH
      chosen ("id", "type", "rank") AS (${rows}),
      numbered AS (
        SELECT c."id", c."type", u."syncCounter" + row_number() OVER (ORDER BY c."rank", c."id") AS "counter"
        FROM chosen c, "User" u WHERE u."id" = ${readerId}
      ),
      written AS (
        INSERT INTO "RecordVersion" AS v ("id", "ownerId", "type", "counter", "deleted", "revoked", "edits")
        SELECT "id", ${readerId}::uuid, "type", "counter", ${revoked}::boolean, ${revoked}::boolean,
          jsonb_build_array(jsonb_build_object('counter', "counter", 'devices', '[]'::jsonb))
        FROM numbered
        ON CONFLICT ("id", "ownerId") DO UPDATE SET "type" = EXCLUDED."type", "counter" = EXCLUDED."counter",
          "deleted" = EXCLUDED."deleted", "revoked" = EXCLUDED."revoked",
          "edits" = CASE WHEN v."deleted" OR EXCLUDED."deleted" THEN EXCLUDED."edits" ELSE v."edits" END
      )
      UPDATE "User" SET "syncCounter" = "syncCounter" + (SELECT count(*) FROM numbered) WHERE "id" = ${readerId}`,
  );

/** Has a reader's devices pull a vehicle's shared records, or drop them. The vehicle comes first, and goes last. */
function setVisibility(db, { vehicleId, userId }, { revoked }) {
  const ofType = (type, index) => sql`
    SELECT "id", ${type}::text, ${revoked ? -index : index}::int
    FROM ${raw(`"${tableNameOf(type)}" WHERE "${vehicleFieldOf(type)}"`)} = ${vehicleId}`;
  return renumber(db, userId, Prisma.join(TYPES.filter(isSharedType).map(ofType), ' UNION ALL '), { revoked });
}

async function makeDrives(locked, { id, ownerId }) {
  const trips = await runSql(
    locked.db,
    sql`SELECT "id", "vehicleId", "date", "startedAt", "endedAt", "distanceKm", "progress" FROM "Trip"
      WHERE "vehicleId" = ${id} AND "ownerId" = ${ownerId} AND "status" = 'completed' AND NOT "isOffOdometer"`,
  );
  const ops = trips.map((trip) => ({ ...driveOp(trip), create: true }));
  await applyAsServer(locked, ownerId, ops);
}

/** Makes a person a member of a vehicle that `locked.owner` owns. */
export async function beginMembership(locked, vehicle, userId) {
  const { db, owner } = locked;
  const { owner: user } = await locked.as(userId);
  await runSql(db, sql`UPDATE "User" SET "hasShared" = true WHERE "id" IN (${owner.id}, ${userId})`);
  const everyone = await everyoneOf(db, vehicle.id);
  const opFor = (person) => ({
    type: 'vehicleMember',
    id: everyone.find((one) => one.userId === person.id)?.id ?? randomUUID(),
    set: { vehicleId: vehicle.id, userId: person.id, name: nameOf(person), isOwner: person === owner, endedAt: null },
  });
  if (!everyone.length) {
    await applyAsServer(locked, owner.id, [opFor(owner)]);
    await makeDrives(locked, vehicle);
  }
  await applyAsServer(locked, owner.id, [opFor(user)], userId);
  await setVisibility(db, { vehicleId: vehicle.id, userId }, { revoked: false });
}

/** More is about to move to a past vehicle, so whoever deletes it without having heard of that must be asked. */
async function markAsEdited(db, { id, ownerId }) {
  await renumber(db, ownerId, sql`SELECT ${id}::uuid, 'vehicle', 0`, { revoked: false });
  await runSql(
    db,
    sql`UPDATE "RecordVersion"
      SET "edits" = jsonb_build_array('{"devices": [], "fields": ["soldOn"]}' || jsonb_build_object('counter', "counter")) || "edits"
      WHERE "id" = ${id} AND "ownerId" = ${ownerId}`,
  );
}

async function makePastVehicle(locked, { vehicleId, userId }, today) {
  const { db } = locked;
  const [vehicle] = await findRecords(db, 'vehicle', [vehicleId]);
  const op = pastVehicleOp(vehicle, userId, today);
  const [past] = await findRecords(db, 'vehicle', [op.id]);
  if (past?.ownerId === userId) {
    if (past.soldOn) await applyAsServer(locked, userId, [{ type: 'vehicle', id: past.id, set: { soldOn: today } }]);
    await markAsEdited(db, past);
    return past;
  }
  // Others can work the id out, and must not gain someone's journal by taking it first.
  const versions = await findVersions(db, [op.id]);
  const isOwnTombstone = (one) => one.ownerId === userId && one.type === 'vehicle' && one.deleted && !one.revoked;
  const id = !versions.length || versions.some(isOwnTombstone) ? op.id : randomUUID();
  await applyAsServer(locked, userId, [{ ...op, id }]);
  return { id, ownerId: userId };
}

/**
 * `updatedAt` moves on by the least that it can. When this is done again after a restore, a device's later edits then
 * still count as newer, and are offered. A rule such as rent ends with the membership, whatever follows.
 */
async function movePrivateRecords(db, { vehicleId, userId }, pastId, today) {
  for (const type of TYPES.filter((one) => !isSharedType(one) && RECORD_TYPES[one].fields.vehicleId)) {
    const ending = RECORD_TYPES[type].fields.endsOn
      ? sql`, "endsOn" = GREATEST("startsOn", LEAST("endsOn", ${today}::date))`
      : Prisma.empty;
    const moved = sql`
      UPDATE ${raw(`"${tableNameOf(type)}"`)}
      SET "vehicleId" = ${pastId}, "updatedAt" = "updatedAt" + interval '1 millisecond' ${ending}
      WHERE "ownerId" = ${userId} AND "vehicleId" = ${vehicleId} RETURNING "id", ${type}::text, 0`;
    await renumber(db, userId, moved, { revoked: false });
  }
}

/** Ends the membership that a vehicleMember record stands for. What the member logged stays with the vehicle. */
export async function endMembership(locked, member) {
  const { db, clock } = locked;
  const { id, ownerId, vehicleId, userId } = member;
  const today = indiaDay(clock.now());
  await applyAsServer(locked, ownerId, [{ type: 'vehicleMember', id, set: { endedAt: clock.now().toISOString() } }]);
  const past = await makePastVehicle(locked, member, today);
  await movePrivateRecords(db, member, past.id, today);
  // A past vehicle from an earlier membership may have been put back in the garage, and shared.
  if ((await everyoneOf(db, past.id)).length) await makeDrives(locked, past);
  await setVisibility(db, member, { revoked: true });
  await runSql(
    db,
    sql`UPDATE "User" SET "sharedDefaults" = "sharedDefaults" - ${vehicleId}::text WHERE "id" = ${userId}`,
  );
}
