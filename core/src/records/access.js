// Who sees and changes which records of a shared vehicle.
// On a device, a record names its `ownerId` only if that is another account, and one with no `loggedBy` is its own.
import { pickFields } from './checkOp.js';
import { derivedId } from './derivedId.js';
import { RECORD_TYPES } from './recordTypes.js';
import { peopleOf } from './tables.js';

const PAST_VEHICLE_FIELDS = ['type', 'make', 'model', 'fuelType', 'mileageKmpl', 'year'];

export const isSharedType = (type) => Boolean(RECORD_TYPES[type]?.shared);

export const isServerMade = (type) => RECORD_TYPES[type]?.shared?.changedBy === 'server';

/** The field that names the vehicle of a shared type's records. */
export const vehicleFieldOf = (type) => (type === 'vehicle' ? 'id' : 'vehicleId');

/** Whether a vehicle, or a record of one, is a person's own, as opposed to shared with them. */
export const isOwnedBy = (record, userId) => record.ownerId === undefined || record.ownerId === userId;

/** Who logged a record that `userId` is reading. Null if that account has been erased. */
export const loggerOf = (record, userId) => (record.loggedBy === undefined ? userId : record.loggedBy);

export const isLoggedBy = (record, userId) => loggerOf(record, userId) === userId;

/** Whether a person may apply an op to a record that they can see. */
export function mayApply({ type, set }, record, userId) {
  if (!record || isOwnedBy(record, userId)) return true;
  const { changedBy, deletedBy = changedBy, openFields = [] } = RECORD_TYPES[type].shared;
  const names = Object.keys(set ?? {});
  if (names.length && names.every((name) => openFields.includes(name))) return true;
  const leavesVehicle = !set || (set.vehicleId ?? record.vehicleId) !== record.vehicleId;
  const who = leavesVehicle ? deletedBy : changedBy;
  return who === 'all' || (who === 'logger' && isLoggedBy(record, userId));
}

/** A drive is made from its trip. A former member's trip has left the vehicle, so after a restore the owner resends it. */
export function mayResendDrive(tables, { type, vehicleId, loggedBy }, userId) {
  const people = type === 'drive' && loggedBy !== undefined ? peopleOf(tables, vehicleId) : [];
  return people.some((one) => one.isOwner && one.userId === userId) && !people.some((one) => one.userId === loggedBy);
}

export const pastVehicleIdOf = (vehicleId, userId) => derivedId(vehicleId, `past/${userId}`);

/** The op that makes the vehicle which holds a person's private records once a membership has ended. */
export const pastVehicleOp = (vehicle, userId, today) => ({
  type: 'vehicle',
  id: pastVehicleIdOf(vehicle.id, userId),
  set: { ...pickFields(vehicle, PAST_VEHICLE_FIELDS), soldOn: today, wasShared: true },
  create: true,
  suggested: 'all',
});

/** Ops whose private records name a past vehicle wherever `pastIdOf(vehicleId)` gives one. The same array if none does. */
export function toPastVehicles(ops, pastIdOf) {
  const moved = ops.map((op) => {
    const vehicleId = op.set?.vehicleId && !isSharedType(op.type) && pastIdOf(op.set.vehicleId);
    return vehicleId ? { ...op, set: { ...op.set, vehicleId } } : op;
  });
  return moved.every((op, index) => op === ops[index]) ? ops : moved;
}
