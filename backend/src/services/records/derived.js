// Fields that the REST routes show but nothing stores. Devices work them out with the same rules from core.
import { indiaDay } from '@pahiya/core/dates';
import { odometerOf } from '@pahiya/core/odometer';
import { odometerIn, recordsOf, tableOf } from '@pahiya/core/records';
import { reminderStatus, targetsOf } from '@pahiya/core/reminders';
import { tripCost } from '@pahiya/core/trips';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { findRecords, recordOf } from './rows.js';

/** Just enough of an owner's records to give each odometer: the last day's readings and the trips since. */
async function odometerTables(db, vehicle) {
  const rows = await db.$queryRaw`
    SELECT entry.* FROM unnest(${[...vehicle.keys()]}::uuid[]) AS vehicle("id"), LATERAL (
      (SELECT "id", "vehicleId", "date", "odometerKm", "odometerAt" FROM "Expense"
       WHERE "vehicleId" = vehicle."id" AND "odometerKm" IS NOT NULL ORDER BY "date" DESC FETCH FIRST ROW WITH TIES)
      UNION ALL
      (SELECT "id", "vehicleId", "date", "odometerKm", "odometerAt" FROM "MaintenanceEvent"
       WHERE "vehicleId" = vehicle."id" AND "odometerKm" IS NOT NULL ORDER BY "date" DESC FETCH FIRST ROW WITH TIES)
    ) entry`;
  const entries = rows.map((row) => recordOf('expense', row));
  const sinceReading = recordsOf(vehicle).map((one) => {
    const { reading } = odometerOf(one, { entries: entries.filter((entry) => entry.vehicleId === one.id), trips: [] });
    return { vehicleId: one.id, ...(reading && { OR: [{ endedAt: { gte: reading.at } }, { endedAt: null }] }) };
  });
  const trips = await findRecords(db, 'trip', { where: { OR: sinceReading }, omit: { route: true, notes: true } });
  return { vehicle, expense: tableOf(entries), trip: tableOf(trips) };
}

const DERIVERS = {
  async vehicle({ db }, vehicles) {
    const tables = await odometerTables(db, vehicles);
    const [first] = inGarageOrder(recordsOf(vehicles));
    return ({ id }) => vehicles.has(id) && { odometerKm: odometerIn(tables, id).km, isDefault: id === first.id };
  },
  trip: (ctx, vehicles) => (trip) => tripCost(trip, vehicles.get(trip.vehicleId)),
  async reminder({ db, clock }, vehicles, reminders) {
    const tables = await odometerTables(db, vehicles);
    const today = indiaDay(clock.now());
    const serviceIds = reminders.flatMap(({ maintenanceId }) => maintenanceId ?? []);
    const services = tableOf(await findRecords(db, 'maintenanceEvent', { where: { id: { in: serviceIds } } }));
    return (reminder) => {
      if (!vehicles.has(reminder.vehicleId)) return null;
      const targets = targetsOf(reminder, services.get(reminder.maintenanceId));
      const odometerKm = odometerIn(tables, reminder.vehicleId).km;
      return { ...targets, status: reminderStatus({ ...reminder, ...targets }, { today, odometerKm }) };
    };
  },
};

export async function withDerived(ctx, ownerId, type, records) {
  if (!DERIVERS[type] || !records.length) return records;
  const vehicles = tableOf(await findRecords(ctx.db, 'vehicle', { where: { ownerId } }));
  const derive = await DERIVERS[type](ctx, vehicles, records);
  return records.map((record) => ({ ...record, ...derive(record) }));
}
