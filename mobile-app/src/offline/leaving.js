// What becomes of a person's unsent changes when a vehicle is no longer shared with them.
import {
  createBlocker,
  derivedId,
  isOwnedBy,
  isSharedType,
  pastVehicleIdOf,
  pickFields,
  vehicleFieldOf,
} from '@pahiya/core/records';
import { lastKnownIn } from './lastKnown';
import { isDenied } from './outbox';

const NAMING_FIELDS = ['id', 'ownerId', 'make', 'model', 'createdAt'];

/** For `toPastVehicles`: a vehicle has been left if it is gone from the server's tables and its past vehicle is there. */
export const pastIdsIn = (serverTables, userId) => (vehicleId) => {
  if (!serverTables.vehicle || serverTables.vehicle.has(vehicleId)) return undefined;
  return serverTables.vehicle.get(pastVehicleIdOf(vehicleId, userId))?.id;
};

/** Tables with no more of the vehicles that a reply revokes than it takes to name them beside an unsent entry. */
export function withNamesOfRevoked(serverTables, replyRecords) {
  const vehicle = new Map(serverTables.vehicle);
  for (const { id, revoked } of replyRecords) {
    if (revoked && vehicle.has(id)) vehicle.set(id, pickFields(vehicle.get(id), NAMING_FIELDS));
  }
  return { ...serverTables, vehicle };
}

/** No one can deny a person their own records, so those part from a denied change, and from all that wait for it. */
export function afterDenials(changes, serverTables, userId) {
  if (!changes.some(isDenied)) return [];
  const find = lastKnownIn(changes, serverTables);
  const isOwn = (record) => Boolean(record?.createdAt) && isOwnedBy(record, userId);
  function isOnOwnVehicle({ type, id, set }) {
    const record = find(type, id);
    return isOwn(record) && isOwn(find('vehicle', set?.vehicleId ?? record[vehicleFieldOf(type)]));
  }

  const blocker = createBlocker();
  return changes.flatMap((change) => {
    if (change.error ? !isDenied(change) : !blocker.blocks(change)) return [];
    const own = change.ops.filter(
      (op) => !isSharedType(op.type) || (op.id !== change.error?.recordId && isOnOwnVehicle(op)),
    );
    const denied = change.ops.filter((op) => !own.includes(op));
    blocker.add({ ops: denied });
    if (!denied.length || !own.length) return [];
    return [
      { ...change, ops: own, error: undefined },
      { ...change, id: derivedId(change.id, denied[0].id), order: change.order + 0.25, ops: denied },
    ];
  });
}
