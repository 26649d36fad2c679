// Fields that the REST routes show but nothing stores. Devices work them out with the same rules from core.
import { indiaDay } from '@pahiya/core/dates';
import { recordsOf, tableOf } from '@pahiya/core/records';
import { reminderStatus, targetsOf } from '@pahiya/core/reminders';
import { tripCost } from '@pahiya/core/trips';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { runSql } from '../../database.js';
import { columnsOf, sql } from '../sql.js';
import { odometersOf } from './odometers.js';
import { asSeenBy, readableBy } from './readers.js';

const vehicleRows = (reader) => sql`
  SELECT "id", "mileageKmpl", "defaultAt", "soldOn", "createdAt", "ownerId" FROM "Vehicle" WHERE ${readableBy(reader, 'vehicle')}`;

const servicesWith = (reader, ids) =>
  sql`SELECT ${columnsOf('MaintenanceEvent')} FROM "MaintenanceEvent" WHERE "id" = ANY (${ids})
    AND ${readableBy(reader, 'maintenanceEvent')}`;

const vehiclesOf = async (ctx, reader) =>
  tableOf((await runSql(ctx.db, vehicleRows(reader))).map((row) => asSeenBy(reader, 'vehicle', row)));

const DERIVERS = {
  async vehicle(ctx, reader) {
    const vehicles = await vehiclesOf(ctx, reader);
    const odometerOf = await odometersOf(ctx, vehicles, reader);
    const [first] = inGarageOrder(recordsOf(vehicles));
    return ({ id }) => ({ odometerKm: odometerOf(id).km, isDefault: id === first?.id });
  },
  async trip(ctx, reader, trips) {
    const vehicles = trips.every(({ mileageKmpl }) => mileageKmpl) ? null : await vehiclesOf(ctx, reader);
    return (trip) => tripCost(trip, vehicles?.get(trip.vehicleId));
  },
  async reminder(ctx, reader, reminders) {
    const vehicles = await vehiclesOf(ctx, reader);
    const odometerOf = await odometersOf(ctx, vehicles, reader);
    const serviceIds = reminders.flatMap(({ maintenanceId }) => maintenanceId ?? []);
    const services = tableOf(serviceIds.length ? await runSql(ctx.db, servicesWith(reader, serviceIds)) : []);
    const today = indiaDay(ctx.clock.now());
    return (reminder) => {
      const { km: odometerKm, meterChanges } = odometerOf(reminder.vehicleId);
      const targets = targetsOf(reminder, services.get(reminder.maintenanceId), meterChanges);
      if (vehicles.get(reminder.vehicleId)?.soldOn) return { ...targets, status: 'done' };
      return { ...targets, status: reminderStatus({ ...reminder, ...targets }, { today, odometerKm }) };
    };
  },
};

export async function withDerived(ctx, reader, type, records) {
  if (!DERIVERS[type] || !records.length) return records;
  const derive = await DERIVERS[type](ctx, reader, records);
  return records.map((record) => Object.assign(record, derive(record)));
}
