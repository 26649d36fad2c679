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

function mayMoveOdometer(op, tables) {
  if (op.delete) return true;
  const before = tables[op.type]?.get(op.id);
  return before ? ODOMETER_FIELDS.some((field) => field in op.set) : op.set.odometerKm != null;
}

/**
 * What an owner must confirm before ops are saved, or null. `preview(ops)` gives the tables after them.
 * 'lower' means that an odometer would go down; 'earlier', that a reading below it is kept as an earlier one.
 */
export function odometerWarning(tables, ops, preview) {
  if (!ops.some((op) => mayMoveOdometer(op, tables))) return null;
  const after = preview(ops);
  const typed = ops.filter((op) => op.set?.odometerKm != null).map((op) => after[op.type].get(op.id));

  for (const id of tables.vehicle?.keys() ?? []) {
    if (!after.vehicle.has(id)) continue;
    const [fromKm, toKm] = [odometerIn(tables, id).km, odometerIn(after, id).km];
    if (toKm < fromKm) return { kind: 'lower', fromKm, toKm };
    const earlier = typed.find((record) => record?.vehicleId === id && record.odometerKm < fromKm);
    if (earlier) return { kind: 'earlier', fromKm: toKm, toKm: earlier.odometerKm };
  }
  return null;
}
