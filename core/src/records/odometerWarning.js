import { isMeterChange, withoutSlips } from '../odometer/index.js';
import { odometerIn } from './tables.js';

const ODOMETER_FIELDS = [
  'odometerKm',
  'odometerAt',
  'date',
  'vehicleId',
  'status',
  'distanceKm',
  'startedAt',
  'endedAt',
];

const typesReading = (op) => op.set?.odometerKm != null;

function mayMoveOdometer(op, tables) {
  if (op.delete) return true;
  return tables[op.type]?.has(op.id) ? ODOMETER_FIELDS.some((field) => field in op.set) : typesReading(op);
}

/** Ops whose readings say whether their author agreed to lower the odometer. An earlier agreement stands. */
export const withLowering = (tables, ops, isConfirmed) =>
  ops.map((op) => {
    const isNew = tables[op.type]?.get(op.id)?.odometerKm == null;
    const says = op.type !== 'vehicle' && typesReading(op) && (isNew || isConfirmed);
    return says ? { ...op, set: { mayLower: isConfirmed, ...op.set } } : op;
  });

/** The sound reading just before or after this one that it contradicts, if there is one. */
function contradictedBy(reading, readings) {
  const index = readings.indexOf(reading);
  const isAmiss = readings[index - 1]?.totalKm > reading.totalKm || readings[index + 1]?.totalKm < reading.totalKm;
  if (!isAmiss) return undefined;
  const sound = new Set(withoutSlips(readings.filter((other) => other !== reading)));
  const earlier = readings.slice(0, index).findLast((other) => sound.has(other));
  const later = readings.slice(index).find((other) => sound.has(other));
  if (earlier?.totalKm > reading.totalKm) return earlier;
  return later?.totalKm < reading.totalKm ? later : undefined;
}

/**
 * What an owner must confirm before ops are saved, or null. `preview(ops)` gives the tables after them. Its `kind` is:
 * - 'lower': an odometer would go down from `fromKm` to `toKm`;
 * - 'misfit': a reading of `toKm` does not fit its date, since the meter showed `fromKm` on `date`.
 */
export function odometerWarning(tables, ops, preview) {
  if (!ops.some((op) => mayMoveOdometer(op, tables))) return null;
  // Whoever records a new meter expects a lower figure.
  if (ops.some((op) => op.set && isMeterChange({ ...tables[op.type]?.get(op.id), ...op.set }))) return null;
  const after = preview(ops);
  const typedIds = new Set(ops.filter((op) => typesReading(op) || op.set?.date).map(({ id }) => id));

  for (const id of tables.vehicle?.keys() ?? []) {
    if (!after.vehicle.has(id)) continue;
    const fromKm = odometerIn(tables, id).km;
    const { km: toKm, readings } = odometerIn(after, id);
    if (toKm < fromKm) return { kind: 'lower', fromKm, toKm };
    for (const reading of readings.filter((one) => typedIds.has(one.id))) {
      const other = contradictedBy(reading, readings);
      if (other) return { kind: 'misfit', fromKm: other.km, toKm: reading.km, date: other.date };
    }
  }
  return null;
}
