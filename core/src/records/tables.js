// Tables are `{ [type]: Map(id → record) }`. A table is replaced, never edited, so views of it are cached by identity.
import { odometerOf } from '../odometer/index.js';

const NONE = Object.freeze([]);
const views = new WeakMap();

function view(table, name, build) {
  if (!views.has(table)) views.set(table, {});
  return (views.get(table)[name] ??= build());
}

/** The ids in a link field, which holds one id, a list of them or null. */
export const idsIn = (value) => (Array.isArray(value) ? value : value ? [value] : NONE);

export const recordsOf = (table) => (table ? view(table, '', () => [...table.values()]) : NONE);

/** The records whose link `field` names `id`. */
export function recordsLinkedTo(table, field, id) {
  if (!table) return NONE;
  const groups = view(table, field, () => {
    const byId = new Map();
    for (const record of table.values()) {
      for (const linked of idsIn(record[field])) {
        if (byId.has(linked)) byId.get(linked).push(record);
        else byId.set(linked, [record]);
      }
    }
    return byId;
  });
  return groups.get(id) ?? NONE;
}

export const tableOf = (records) => new Map(records.map((record) => [record.id, record]));

/** A vehicle's odometer, from whole tables. */
export function odometerIn(tables, vehicleId) {
  const own = (type) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId);
  const entries = own('maintenanceEvent').concat(own('expense'));
  return odometerOf(tables.vehicle.get(vehicleId), { entries, trips: own('trip') });
}
