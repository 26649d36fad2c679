import { compareDates } from '../dates/index.js';
import { RECORD_TYPES, recordsLinkedTo, unusedDerivedId } from '../records/index.js';

// The app keeps one record for a vehicle. A script or an import may add more, which are read and written as one.
const recordsFor = (tables, vehicleId) => recordsLinkedTo(tables.ownership, 'vehicleId', vehicleId);

/** The fields of a vehicle's `ownership` record, or their defaults. */
export function ownershipOf(tables, vehicleId) {
  const latestFirst = [...recordsFor(tables, vehicleId)].sort((a, b) => compareDates(b.createdAt, a.createdAt));
  const fields = Object.entries(RECORD_TYPES.ownership.defaults).map(([name, empty]) => [
    name,
    latestFirst.find((record) => record[name] != null)?.[name] ?? empty,
  ]);
  return Object.fromEntries(fields);
}

/** Sets some of them. One person's phones make the same record. */
export function ownershipOps(tables, { vehicleId, userId }, set) {
  const records = recordsFor(tables, vehicleId);
  if (records.length) return records.map(({ id }) => ({ type: 'ownership', id, set }));
  if (Object.values(set).every((value) => value == null)) return [];
  const id = unusedDerivedId(vehicleId, `ownership/${userId}`, (one) => tables.ownership?.has(one));
  return [{ type: 'ownership', id, set: { vehicleId, ...set } }];
}

/** Whether the person earns with a vehicle, or null if they have neither said nor logged a fare. */
export const earnsWith = (tables, vehicleId) =>
  ownershipOf(tables, vehicleId).earns ?? (recordsLinkedTo(tables.earning, 'vehicleId', vehicleId).length > 0 || null);
