// What the server should hold, worked out without any of the product's own code.

const FIELDS = [
  'vehicleId',
  'date',
  'amountInr',
  'costInr',
  'note',
  'notes',
  'variant',
  'odometerKm',
  'distanceKm',
  'doneAt',
];
const PARENTS = { album: [], savedPlace: ['tripId'], expense: ['vehicleId', 'maintenanceId'] };

export const parentsOf = ({ type, set = {} }) => (PARENTS[type] ?? ['vehicleId']).map((field) => set[field]);

export const modelled = (record) => ({
  id: record.id,
  ...Object.fromEntries(FIELDS.map((name) => [name, record[name] ?? null])),
});

/** The records that are left by these ops, in the order in which the server applied them. */
export function replay(ops) {
  const live = new Map();
  const dead = new Set();
  const bills = new Map();

  function kill(id) {
    if (!live.delete(id)) return;
    dead.add(id);
    for (const record of live.values()) {
      if (parentsOf(record).includes(id)) kill(record.id);
      else if (record.set.vehicleId === id) record.set.vehicleId = null;
    }
  }

  function shareBill({ type, id, set }) {
    const { date, vehicleId } = set;
    if (type === 'expense' && set.maintenanceId) {
      bills.set(set.maintenanceId, id);
      Object.assign(live.get(set.maintenanceId).set, { date, vehicleId, costInr: set.amountInr });
    } else if (live.has(bills.get(id))) {
      Object.assign(live.get(bills.get(id)).set, { date, vehicleId, amountInr: set.costInr });
      if (set.costInr === null) kill(bills.get(id));
    }
  }

  for (const op of ops) {
    if (op.delete) kill(op.id);
    if (op.delete || dead.has(op.id)) continue;
    const set = { ...live.get(op.id)?.set, ...op.set, ...(dead.has(op.set.vehicleId) && { vehicleId: null }) };
    live.set(op.id, { ...op, set });
    shareBill(live.get(op.id));
  }
  return [...live.values()].map(({ id, set }) => modelled({ id, ...set })).sort((a, b) => a.id.localeCompare(b.id));
}
