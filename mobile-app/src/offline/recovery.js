import {
  isLoggedBy,
  isOwnedBy,
  isRecordType,
  isServerMade,
  isSharedType,
  linksSetBy,
  peopleOf,
  pickFields,
  RECORD_TYPES,
  recordsOf,
} from '@pahiya/core/records';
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

/**
 * The ops that give the server what this device had heard and it lacks, as after a restore from a backup.
 * @param {Tables} copy The device's copy of the server's records.
 * @param {object[]} restored Every record and tombstone that the server has now.
 * @param {{ userId: string, isWhole: boolean }} options Only in a whole copy does absence show a deletion.
 * @returns {{ ops: Op[], mustAsk?: true }[]} Groups that must go in separate changes. Deletions that would take something
 *   written since the restore `mustAsk`. Unknown types and fields would be refused by a server that went back a release.
 */
export function opsLostInRestore(copy, restored, { userId, isWhole }) {
  // Of another's vehicle, a person answers only for what they logged.
  const isMine = (type, record) =>
    !isServerMade(type) && (isOwnedBy(record, userId) || (type !== 'vehicle' && isLoggedBy(record, userId)));
  const onServer = new Map(restored.map((record) => [record.id, record]));
  const creations = [];
  const edits = [];
  const unknownCreations = [];
  const unknownEdits = [];
  let heardUntil = '';

  function offer(type, record) {
    const { id } = record;
    const isMissing = !onServer.has(id);
    let theirs = isMissing ? {} : onServer.get(id).data;
    if (!theirs || theirs.updatedAt >= record.updatedAt) return;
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
    for (const record of recordsOf(copy[type])) {
      if (record.updatedAt > heardUntil) heardUntil = record.updatedAt;
      if (isMine(type, record)) offer(type, record);
    }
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
  return [
    { ops: [...creations, ...edits, ...deletions.filter(({ id }) => !inUse.has(id))] },
    { ops: deletions.filter(({ id }) => inUse.has(id)), mustAsk: true },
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
