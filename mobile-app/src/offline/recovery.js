import {
  applyOps,
  isLoggedBy,
  isOwnedBy,
  isRecordType,
  isServerMade,
  linksSetBy,
  mayResendDrive,
  pastVehicleOp,
  pickFields,
  RECORD_TYPES,
  recordsLinkedTo,
  recordsOf,
  tableOf,
  toPastVehicles,
} from '@pahiya/core/records';
import { fieldsForgetting } from '@pahiya/core/sharing';
import { newestChangeAt } from './authoring';
import { fieldsToResend, lineageOf } from './lastKnown';
import { pastIdsIn } from './leaving';

const differing = (fields, other) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(other[name])),
  );

/** The fields of a record that only a later release knows. */
function unknownFields(type, { id, ownerId, updatedAt, ...record }) {
  const { fields = {}, readOnly = {} } = RECORD_TYPES[type] ?? {};
  return Object.fromEntries(Object.entries(record).filter(([name]) => !(name in fields) && !(name in readOnly)));
}

/** The `copy` as it would be had it heard of the members whom the `restored` server has erased. */
function withoutErasedMembers(copy, restored) {
  const onServer = tableOf(restored);
  const isErased = ({ id, vehicleId }) => onServer.get(vehicleId)?.data && onServer.get(id)?.deleted;
  return recordsOf(copy.vehicleMember)
    .filter(isErased)
    .reduce((tables, { vehicleId, userId }) => {
      const entries = Object.keys(tables)
        .filter((type) => RECORD_TYPES[type]?.readOnly.loggedBy)
        .flatMap((type) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId).map((record) => ({ type, record })));
      const ops = fieldsForgetting(entries, userId).map(({ fields, ...op }) => ({ ...op, set: fields }));
      return applyOps(tables, ops);
    }, copy);
}

/**
 * The ids that the server has as gone though they may have come back since its backup. Records come in the order of their
 * last write, so a tombstone is `surely` older than the `copy` if something that the copy has follows it, and `perhaps`
 * older unless something new precedes it. A revoked one is always in doubt, since a restore ends memberships again.
 */
function returnedSinceBackup(copy, restored, { userId, heardUntil }) {
  const own = ({ type, id }) => copy[type]?.get(id);
  const firstNew = restored.findIndex(({ data }) => data?.updatedAt > heardUntil);
  const older = firstNew < 0 ? restored : restored.slice(0, firstNew);
  const heardCount = older.findLastIndex((one) => one.data && one.data.updatedAt === own(one)?.updatedAt) + 1;
  const idsAmong = (records) =>
    new Set(records.filter((one) => one.deleted && own(one) && isOwnedBy(own(one), userId)).map(({ id }) => id));
  const doubtful = [...older.slice(heardCount), ...restored.slice(older.length).filter(({ revoked }) => revoked)];
  return { surely: idsAmong(older.slice(0, heardCount)), perhaps: idsAmong(doubtful) };
}

/**
 * The ops that give the server what this device had heard and it lacks, as after a restore from a backup.
 * @param {Tables} stored The device's copy of the server's records.
 * @param {object[]} restored Every record and tombstone that the server has now.
 * @param {{ userId: string, position: Position, revokedIds: Set<string> }} options Only in a whole copy does absence
 *   show a deletion. A damaged one says nothing of a restore, so no deletion on the server is doubted.
 * @returns {{ ops: Op[], mustAsk?: true }[]} Groups that must go in separate changes. What might undo something done since
 *   the restore `mustAsk`. Unknown types and fields would be refused by a server that went back a release.
 */
export function opsLostInRestore(stored, restored, { userId, position, revokedIds }) {
  const { syncedAt, cursor, seen, isDamaged } = position;
  const isWhole = Boolean(syncedAt) && cursor === seen;
  const copy = withoutErasedMembers(stored, restored);
  const vehicleMember = tableOf(restored.flatMap(({ type, data }) => (type === 'vehicleMember' && data) || []));
  // Of another's vehicle, a person answers only for what they logged.
  function isMine(type, record) {
    if (isServerMade(type)) return mayResendDrive({ vehicleMember }, { ...record, type }, userId);
    return isOwnedBy(record, userId) || (type !== 'vehicle' && isLoggedBy(record, userId));
  }
  const onServer = tableOf(restored);
  const creations = [];
  const edits = [];
  const unknownCreations = [];
  const unknownEdits = [];
  const heardUntil = Object.values(copy)
    .flatMap(recordsOf)
    .reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), newestChangeAt(seen));
  const returned = returnedSinceBackup(copy, isDamaged ? [] : restored, { userId, heardUntil });

  function offer(type, record) {
    const { id } = record;
    const isMissing = !onServer.has(id) || returned.surely.has(id) || returned.perhaps.has(id);
    let theirs = isMissing ? {} : onServer.get(id).data;
    // A past vehicle that the server has made anew lacks all that was typed on the first.
    const isMadeAnew = type === 'vehicle' && theirs?.createdAt !== record.createdAt;
    if (!theirs || (theirs.updatedAt >= record.updatedAt && !isMadeAnew)) return;
    const edit = (ops, set) =>
      Object.keys(set).length && ops.push({ type, id, set, was: pickFields(theirs, Object.keys(set)) });
    const unknown = unknownFields(type, record);
    if (isMissing && !isRecordType(type)) unknownCreations.push({ type, id, set: unknown, create: true });
    else edit(unknownEdits, differing(unknown, theirs));
    if (!isRecordType(type)) return;

    const fields = fieldsToResend(type, record, copy, theirs);
    if (isMissing) {
      // An optional link may name a record that comes later, so it is set once all of them exist.
      const optional = linksSetBy({ type, set: fields }).filter(({ cascade }) => !cascade);
      const { defaults } = RECORD_TYPES[type];
      theirs = { ...fields, ...Object.fromEntries(optional.map(({ field }) => [field, defaults[field]])) };
      creations.push({ type, id, set: theirs, create: true, loggedBy: record.loggedBy });
    }
    edit(edits, differing(fields, theirs));
  }

  for (const type of new Set([...Object.keys(RECORD_TYPES), ...Object.keys(copy)])) {
    for (const record of recordsOf(copy[type])) if (isMine(type, record)) offer(type, record);
  }

  // A record that the device must have heard of, yet lacks, was deleted after the backup, unless a member moved it away.
  const deletions = restored
    .filter(({ type, id, data }) => isWhole && data?.updatedAt < heardUntil && !copy[type]?.has(id))
    .filter(({ type, id, data }) => isOwnedBy(data, userId) && !isServerMade(type) && !revokedIds.has(id))
    .map(({ type, id }) => ({ type, id, delete: true }));
  const findOnServer = (type, id) => onServer.get(id)?.data;
  const writtenSince = restored.filter(({ data }) => data?.updatedAt > heardUntil);
  const inUse = new Set(writtenSince.flatMap((record) => lineageOf(record, findOnServer)).map(({ id }) => id));
  const findInCopy = (type, id) => copy[type]?.get(id);
  const isInDoubt = (op) =>
    op.delete ? inUse.has(op.id) : lineageOf(op, findInCopy).some(({ id }) => returned.perhaps.has(id));
  const ops = [...creations, ...edits, ...deletions];
  return [
    { ops: ops.filter((op) => !isInDoubt(op)) },
    { ops: ops.filter(isInDoubt), mustAsk: true },
    { ops: [...unknownCreations, ...unknownEdits] },
  ];
}

/**
 * A `restored` server may know nothing of a vehicle that was shared with this account, so the device leaves it by
 * itself. Gives the ops that make the past vehicles, and the `changes` whose private records have `moved` to them.
 */
export function afterLosingVehicles(changes, copy, restored, { userId, today }) {
  const onServer = tableOf(restored);
  const lost = recordsOf(copy.vehicle).filter((one) => !isOwnedBy(one, userId) && !onServer.get(one.id)?.data);
  const pastOps = new Map(lost.map((vehicle) => [vehicle.id, pastVehicleOp(vehicle, userId, today)]));
  return {
    pastVehicleOps: [...pastOps.values()].filter(({ id }) => !copy.vehicle.has(id) && !onServer.has(id)),
    moved: changes.flatMap((change) => {
      const ops = toPastVehicles(toPastVehicles(change.ops, pastIdsIn(copy, userId)), (id) => pastOps.get(id)?.id);
      return ops === change.ops ? [] : { ...change, ops };
    }),
  };
}

/** The offers from a restore that hold edits which the server has by now, without those edits. */
export const afterRegaining = (changes, serverTables) =>
  changes.flatMap((change) => {
    if (change.error?.code !== 'restored') return [];
    const ops = change.ops.filter(({ type, id, set }) => {
      const theirs = serverTables[type]?.get(id);
      return !set || !theirs || Object.keys(differing(set, theirs)).length > 0;
    });
    return ops.length < change.ops.length ? { ...change, ops } : [];
  });
