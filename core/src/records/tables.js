import { odometerFrom, odometerOf, withLatestEntry } from '../odometer/index.js';
import { layersOf } from './copyTable.js';

/**
 * @typedef {Object<string, Map<string, object>>} Tables For each type, its records by id. A type with none may be absent.
 * A table is replaced, never edited, so views of it are cached by its identity.
 */

const NONE = Object.freeze([]);
const views = new WeakMap();

function view(table, name, build) {
  if (!views.has(table)) views.set(table, {});
  return (views.get(table)[name] ??= build());
}

/** The records that `pick` takes from a table. A save then goes through only what was added to a large one. */
function listView(table, name, pick) {
  if (!table) return NONE;
  return view(table, name, () => {
    const layers = layersOf(table);
    return layers ? listView(layers.base, name, pick).concat(pick(new Map(layers.added))) : pick(table);
  });
}

/** The ids in a link field, which holds one id, a list of them or null. */
export const idsIn = (value) => (Array.isArray(value) ? value : value ? [value] : NONE);

export const recordsOf = (table) => listView(table, '', (part) => [...part.values()]);

function groupedBy(field, records) {
  const groups = new Map();
  let lastId;
  let group;
  // Neighbours mostly name the same record, which saves looking its group up again.
  function add(id, record) {
    if (id !== lastId) {
      if (!groups.has(id)) groups.set(id, []);
      group = groups.get(id);
      lastId = id;
    }
    group.push(record);
  }
  records.forEach((record) => {
    const link = record[field];
    if (Array.isArray(link)) link.forEach((id) => add(id, record));
    else if (link) add(link, record);
  });
  return groups;
}

/** The records whose link `field` names `id`. */
export const recordsLinkedTo = (table, field, id) =>
  listView(
    table,
    `${field}/${id}`,
    (part) => view(part, field, () => groupedBy(field, recordsOf(part))).get(id) ?? NONE,
  );

/** Whether two lists hold the very same items in the same order, or items that `areAlike`. */
export const isSameList = (list, other, areAlike = () => false) =>
  list === other ||
  (list.length === other.length && list.every((item, index) => item === other[index] || areAlike(item, other[index])));

export const tableOf = (records) => new Map(records.map((record) => [record.id, record]));

/** The types whose records may carry a reading of their own. */
export const ENTRY_TYPES = ['maintenanceEvent', 'expense', 'freeCharge'];

/** The vehicleMember records of those who share a vehicle, its owner included. None if it has never been shared. */
export const peopleOf = (tables, vehicleId) =>
  recordsLinkedTo(tables.vehicleMember, 'vehicleId', vehicleId).filter(({ endedAt }) => !endedAt);

/** A vehicle's trips for its figures: the reader's own, and the drives that stand for other people's. */
export function tripsDrivenIn(tables, vehicleId) {
  const trips = recordsLinkedTo(tables.trip, 'vehicleId', vehicleId);
  const others = recordsLinkedTo(tables.drive, 'vehicleId', vehicleId)
    .filter(({ tripId }) => tables.trip?.get(tripId)?.vehicleId !== vehicleId)
    .map((drive) => ({ ...drive, id: drive.tripId, status: 'completed' }));
  return others.length ? trips.concat(others) : trips;
}

const ODOMETER_TYPES = ['trip', 'drive', 'reading', ...ENTRY_TYPES];
// By vehicle, its latest `{ sources, odometer }` and, if that only added a fill, the one before it.
const odometers = new WeakMap();

function odometerRecords(tables, type, vehicleId) {
  const own = (table) => recordsLinkedTo(table, 'vehicleId', vehicleId);
  if (!ENTRY_TYPES.includes(type)) return own(tables[type]);
  return listView(tables[type], `withReading/${vehicleId}`, (part) =>
    own(part).filter(({ odometerKm }) => odometerKm != null),
  );
}

const restsOn = (sources) => (known) => ODOMETER_TYPES.every((type) => isSameList(sources[type], known.sources[type]));

/** A vehicle's odometer, from whole tables. It is worked out again only when a record that it rests on changes. */
export function odometerIn(tables, vehicleId) {
  const vehicle = tables.vehicle.get(vehicleId);
  const sources = Object.fromEntries(ODOMETER_TYPES.map((type) => [type, odometerRecords(tables, type, vehicleId)]));
  const known = odometers.get(vehicle) ?? [];
  const same = known.find(restsOn(sources));
  if (same) {
    // The very same lists are quicker to compare next time.
    same.sources = sources;
    return same.odometer;
  }

  // A new fill is checked, saved and synced, and none of these need order years of readings again.
  const before = known.find(restsOn({ ...sources, expense: sources.expense.slice(0, -1) }));
  const readings =
    before && withLatestEntry(before.odometer.readings, sources.expense.at(-1), vehicle, sources.reading);
  const entries = [].concat(...ENTRY_TYPES.map((type) => sources[type]));
  const trips = tripsDrivenIn(tables, vehicleId);
  const odometer = readings
    ? odometerFrom(readings, trips, sources.reading)
    : odometerOf(vehicle, { entries, trips, readings: sources.reading });
  odometers.set(vehicle, [{ sources, odometer }, before].filter(Boolean));
  return odometer;
}
