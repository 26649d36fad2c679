// What keeps a vehicle's odometer fields, its reading records and its typed trips in step.
import { justAfter, justBefore, readingsOf, readingsShownOn, withoutLeaps, withoutSlips } from '../odometer/index.js';
import { derivedId } from './derivedId.js';
import { recordsLinkedTo } from './tables.js';

/** The same on the device, on the server and in the migration, so that none of them makes a reading twice. */
export const readingIdOf = (vehicleId, odometerAt) => derivedId(vehicleId, `reading/${odometerAt}`);

const needsReadingsOf = (vehicleId) => [
  { type: 'vehicle', field: 'id', id: vehicleId },
  { type: 'reading', field: 'vehicleId', id: vehicleId },
];

const VEHICLE_FIELDS = ['odometerKm', 'odometerAt', 'firstOdometerKm', 'firstOdometerAt'];
const TRIP_FIELDS = ['distanceKm', 'startedAt', 'vehicleId'];

const setsAny = ({ set }, fields) => fields.some((field) => set?.[field] !== undefined);
const recordsIn = (tables, vehicleId) => recordsLinkedTo(tables.reading, 'vehicleId', vehicleId);

/** The reading that a typed trip ended at, if it was typed as two readings. */
const endReadingOf = (tables, tripId) => recordsLinkedTo(tables.reading, 'tripId', tripId)[0];

function odometerFields(records) {
  const counted = readingsOf({}, [], records).filter(({ isHistory }) => !isHistory);
  const last = counted.at(-1);
  const first = withoutLeaps(withoutSlips(counted)).find(({ at, km }) => at < last.at && km <= last.km);
  return {
    odometerKm: last?.km ?? 0,
    odometerAt: last?.at ?? null,
    firstOdometerKm: first?.km ?? null,
    firstOdometerAt: first?.at ?? null,
  };
}

// Each of an import's thousands of readings asks about the same list.
const fieldsByRecords = new WeakMap();

/** Ops that write a vehicle's readings, followed by the one that brings its own odometer fields up to date. */
function withVehicleOp(tables, vehicleId, readingOps = []) {
  const vehicle = tables.vehicle?.get(vehicleId);
  if (!vehicle) return [];
  const records = readingOps.reduce(
    (others, op) => [...others.filter(({ id }) => id !== op.id), { ...tables.reading?.get(op.id), ...op.set }],
    recordsIn(tables, vehicleId),
  );
  if (!fieldsByRecords.has(records)) fieldsByRecords.set(records, odometerFields(records));
  const set = fieldsByRecords.get(records);
  const isBehind = Object.keys(set).some((name) => set[name] !== vehicle[name]);
  return isBehind ? [...readingOps, { type: 'vehicle', id: vehicleId, set }] : readingOps;
}

/** Release 1.0 sends a typed trip's end reading on the vehicle, timed a millisecond after the trip. */
function tripEndingAt(tables, vehicleId, odometerAt) {
  const endedAt = justBefore(odometerAt);
  return recordsLinkedTo(tables.trip, 'vehicleId', vehicleId).find((trip) => trip.isManual && trip.endedAt === endedAt);
}

/** Setting a vehicle's `odometerKm` makes a reading, or corrects the one of that moment. */
function afterVehicleOp({ op, after, tables }) {
  if (!after || !setsAny(op, VEHICLE_FIELDS)) return [];
  const records = recordsIn(tables, after.id);
  // One change may set it twice, and each is a reading.
  const typed = readingsShownOn({ ...after, ...op.set }).slice(records.length ? -1 : 0);
  const ops = typed.map(({ odometerKm, odometerAt }, index) => {
    const { sentAt = odometerAt, mayLower } = (index === typed.length - 1 && op.reading) || {};
    const id = records.find((record) => record.odometerAt === odometerAt)?.id ?? readingIdOf(after.id, sentAt);
    if (tables.reading?.has(id)) return { type: 'reading', id, set: { odometerKm } };
    const tripId = tripEndingAt(tables, after.id, odometerAt)?.id;
    return {
      type: 'reading',
      id,
      set: { vehicleId: after.id, odometerKm, odometerAt, mayLower, tripId, createdAt: odometerAt },
    };
  });
  return withVehicleOp(tables, after.id, ops);
}

function afterReadingOp({ before, after, tables }) {
  return [...new Set([before?.vehicleId, after?.vehicleId])].flatMap((vehicleId) => withVehicleOp(tables, vehicleId));
}

/**
 * A typed trip's end reading follows its day, and its distance unless the same change sets the reading itself. It was
 * read from one vehicle's meter, so it stays behind if the trip moves to another.
 */
function afterTripOp({ before, after, tablesBefore, tables }) {
  const reading = before && endReadingOf(tablesBefore, before.id);
  if (!reading) return [];
  if (!after) return withVehicleOp(tables, reading.vehicleId);
  if (!after.isManual || !tables.reading.has(reading.id)) return [];
  const isRetyped = tables.reading.get(reading.id) !== reading;
  const startKm = reading.odometerKm - Math.round(before.distanceKm);
  const set = {
    ...(after.distanceKm !== before.distanceKm &&
      !isRetyped && { odometerKm: Math.max(0, startKm + Math.round(after.distanceKm)) }),
    ...(after.startedAt !== before.startedAt && { odometerAt: justAfter(after.endedAt ?? after.startedAt) }),
    ...(after.vehicleId !== before.vehicleId && { tripId: null }),
  };
  return Object.keys(set).length
    ? withVehicleOp(tables, reading.vehicleId, [{ type: 'reading', id: reading.id, set }])
    : [];
}

export const readingsFollowVehicle = {
  needs: (vehicle, op) => (setsAny(op, VEHICLE_FIELDS) ? needsReadingsOf(vehicle.id) : []),
  ops: afterVehicleOp,
};

export const vehicleFollowsReadings = { needs: ({ vehicleId }) => needsReadingsOf(vehicleId), ops: afterReadingOp };

export const readingFollowsTrip = {
  needs: (trip, op) =>
    op.delete || (trip.isManual && setsAny(op, TRIP_FIELDS)) ? needsReadingsOf(trip.vehicleId) : [],
  ops: afterTripOp,
};
