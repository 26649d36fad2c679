import {
  applyOps,
  isLoggedBy,
  isOwnedBy,
  isRecordType,
  isServerMade,
  isSharedType,
  linksSetBy,
  peopleOf,
  pickFields,
  RECORD_TYPES,
  recordsLinkedTo,
  recordsOf,
  tableOf,
} from '@pahiya/core/records';
import { fieldsForgetting } from '@pahiya/core/sharing';
import { fieldsToResend, lineageOf } from './lastKnown';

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
export function withoutErasedMembers(copy, restored) {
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
 * older unless something new precedes it.
 */
function returnedSinceBackup(copy, restored, { userId, heardUntil }) {
  const own = ({ type, id }) => copy[type]?.get(id);
  const firstNew = restored.findIndex(({ data }) => data?.updatedAt > heardUntil);
  const older = firstNew < 0 ? restored : restored.slice(0, firstNew);
  const heardCount = older.findLastIndex((one) => one.data && one.data.updatedAt === own(one)?.updatedAt) + 1;
  const idsAmong = (records) =>
    new Set(records.filter((one) => one.deleted && own(one) && isOwnedBy(own(one), userId)).map(({ id }) => id));
  return { surely: idsAmong(older.slice(0, heardCount)), perhaps: idsAmong(older.slice(heardCount)) };
}

/**
 * The ops that give the server what this device had heard and it lacks, as after a restore from a backup.
 * @param {Tables} copy The device's copy of the server's records.
 * @param {object[]} restored Every record and tombstone that the server has now.
 * @param {{ userId: string, isWhole: boolean, isDamaged: boolean }} options Only in a whole copy does absence show a
 *   deletion. A damaged one says nothing of a restore, so no deletion on the server is doubted.
 * @returns {{ ops: Op[], mustAsk?: true }[]} Groups that must go in separate changes. What might undo something done since
 *   the restore `mustAsk`. Unknown types and fields would be refused by a server that went back a release.
 */
export function opsLostInRestore(copy, restored, { userId, isWhole, isDamaged }) {
  // Of another's vehicle, a person answers only for what they logged.
  const isMine = (type, record) =>
    !isServerMade(type) && (isOwnedBy(record, userId) || (type !== 'vehicle' && isLoggedBy(record, userId)));
  const onServer = tableOf(restored);
  const creations = [];
  const edits = [];
  const unknownCreations = [];
  const unknownEdits = [];
  const heardUntil = Object.values(copy)
    .flatMap(recordsOf)
    .reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');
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

  // A record that the device must have heard of, yet lacks, was deleted after the backup. But an entry of
  // a shared vehicle may only have been moved out of this account's sight.
  const mayHaveMoved = (type, { vehicleId }) => isSharedType(type) && peopleOf(copy, vehicleId).length > 0;
  const deletions = restored
    .filter(({ type, id, data }) => isWhole && data?.updatedAt < heardUntil && !copy[type]?.has(id))
    .filter(({ type, data }) => isOwnedBy(data, userId) && !isServerMade(type) && !mayHaveMoved(type, data))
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

/** The vehicles that were shared with this account in its `copy`, and that the `restored` server does not show it. */
export function vehiclesLostInRestore(copy, restored, userId) {
  const live = new Set(restored.filter(({ type, data }) => type === 'vehicle' && data).map(({ id }) => id));
  return recordsOf(copy.vehicle).filter((vehicle) => !isOwnedBy(vehicle, userId) && !live.has(vehicle.id));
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
