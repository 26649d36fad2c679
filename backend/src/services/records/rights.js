// What a change may do to a shared vehicle's records, and whose they are afterwards.
import {
  idsIn,
  isDerivedId,
  isSameValue,
  isServerMade,
  isSharedType,
  linksSetBy,
  mayApply,
  mayResendDrive,
  peopleOf,
  RECORD_TYPES,
  recordsLinkedTo,
  vehicleFieldOf,
} from '@pahiya/core/records';
import { forbidden, invalid, notFound } from '../../errors.js';

/** Whether an op generates a record that someone else already has, and that its sender could not otherwise change. */
export const generatesAnothers = (op, record, userId) =>
  Boolean(op.create) && op.type !== 'vehicle' && isDerivedId(op.id) && !mayApply(op, record, userId);

/** All that a change does to existing records, cascades and rules included, as ops. To clear a link needs no right. */
function opsInEffect({ type, written, deleted }, tables) {
  const { fields, links } = RECORD_TYPES[type];
  const edits = written.flatMap((record) => {
    const before = tables[type].get(record.id);
    const isClearedLink = (name) =>
      links.some(({ field }) => field === name) && idsIn(record[name]).every((id) => idsIn(before[name]).includes(id));
    const isEdited = (name) => before && !isSameValue(before[name], record[name]) && !isClearedLink(name);
    const set = Object.keys(fields).flatMap((name) => (isEdited(name) ? [[name, record[name]]] : []));
    return set.length ? [{ type, id: record.id, set: Object.fromEntries(set) }] : [];
  });
  return [...edits, ...deleted.map((id) => ({ type, id, delete: true }))];
}

function checkVehicleOf(op, tables, after) {
  const record = after[op.type].get(op.id);
  const before = tables[op.type].get(op.id);
  if (!record) return;
  if (before && before.vehicleId !== record.vehicleId && RECORD_TYPES[op.type].shared?.isPinned) {
    throw invalid({ vehicleId: 'Cannot be changed' });
  }
  for (const { field, to, cascade } of linksSetBy(op).filter(
    (link) => link.to !== 'vehicle' && isSharedType(link.to),
  )) {
    const target = after[to].get(record[field]);
    if (!target || target.vehicleId === record.vehicleId || before?.[field] === target.id) continue;
    if (cascade || [record, target].some(({ vehicleId }) => peopleOf(after, vehicleId).length)) {
      throw notFound(`That ${to}`, { fields: { [field]: 'Not found' } });
    }
  }
}

/** Throws unless the sender may do all that a change does. `sent` are its ops as they came, and `ops` as admitted. */
export function checkRights({ sent, ops, effects, after }, tables, userId) {
  // Another of the owner's phones may have resent it first, and then there is nothing left to write.
  const isResent = ({ type, set, create, loggedBy }) =>
    create
      ? mayResendDrive(tables, { type, vehicleId: set.vehicleId, loggedBy }, userId)
      : loggedBy !== undefined &&
        !opsInEffect(
          effects.find((effect) => effect.type === type),
          tables,
        ).length;
  const reserved = ops.find((op) => isServerMade(op.type) && !op.byServer && !op.isCascade && !isResent(op));
  if (reserved) throw forbidden(`Only the server writes a ${reserved.type}.`);
  ops.forEach((op) => checkVehicleOf(op, tables, after));
  if (!tables.vehicleMember.size) return;

  // A merge only fills in what no one had typed, on the record and on the other half of its bill.
  const mergedIds = sent
    .filter((op) => generatesAnothers(op, tables[op.type].get(op.id), userId))
    .flatMap(({ type, id }) => {
      const billLinks = RECORD_TYPES[type].links.filter(({ shares }) => shares);
      return [id, ...billLinks.map(({ field }) => tables[type].get(id)[field])];
    });
  const inEffect = effects.flatMap((effect) => (isServerMade(effect.type) ? [] : opsInEffect(effect, tables)));
  for (const op of [...ops, ...inEffect]) {
    const record = tables[op.type].get(op.id);
    if (mayApply(op, record, userId)) continue;
    const isMerge = mergedIds.includes(op.id) && after[op.type].get(op.id)?.vehicleId === record.vehicleId;
    if (!isMerge) throw forbidden(`That ${op.type} is not yours to change.`);
  }
}

/**
 * A written record with its `ownerId` and `loggedBy`. An owner who brings back a record that the server lacks may
 * `claim` who had logged it.
 */
export function attributed(type, record, { before, claim, after, userId }) {
  if (!isSharedType(type)) return { ...record, ownerId: userId };
  const everyone = recordsLinkedTo(after.vehicleMember, 'vehicleId', record[vehicleFieldOf(type)]);
  const ownerId = everyone.find(({ isOwner }) => isOwner)?.userId ?? userId;
  // Erasure looks for a person's entries in the vehicles that they have shared, so none names them anywhere else.
  const ifKnown = (id, otherwise) => (id === userId || everyone.some((one) => one.userId === id) ? id : otherwise);
  function loggedBy() {
    if (before) return before.vehicleId === record.vehicleId ? record.loggedBy : ifKnown(before.loggedBy, userId);
    return claim !== undefined && ownerId === userId ? ifKnown(claim, null) : userId;
  }
  return { ...record, ownerId, loggedBy: loggedBy() };
}
