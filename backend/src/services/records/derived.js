// Fields that the REST routes show but nothing stores. Devices work them out with the same rules from core.
import { indiaDay } from '@pahiya/core/dates';
import { odometerIn, recordsOf, tableOf } from '@pahiya/core/records';
import { reminderStatus, targetsOf } from '@pahiya/core/service';
import { tripCost } from '@pahiya/core/trips';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { runSql } from '../../database.js';
import { columnsOf, raw, sql } from '../sql.js';

const vehicleRows = (ownerId) => sql`
  SELECT "id", "odometerKm", "odometerAt", "mileageKmpl", "defaultAt", "createdAt" FROM "Vehicle" WHERE "ownerId" = ${ownerId}`;

const LAST_DAY = 'ORDER BY "date" DESC FETCH FIRST ROW WITH TIES';
const lastReadingsIn = (table) =>
  raw(`(
  SELECT "id", "date", "odometerKm", "odometerAt" FROM "${table}"
  WHERE "vehicleId" = v."id" AND "odometerKm" IS NOT NULL ${LAST_DAY})`);

// Just enough to give each odometer: the readings of the last day that has any, and the trips since.
const odometerInputs = (ownerId) => sql`
  SELECT v."id" AS "vehicleId", input.* FROM "Vehicle" v, LATERAL (
    WITH reading AS (${lastReadingsIn('Expense')} UNION ALL ${lastReadingsIn('MaintenanceEvent')} ${raw(LAST_DAY)})
    SELECT *, NULL AS "status", NULL AS "startedAt", NULL AS "endedAt", NULL AS "distanceKm", NULL AS "progress" FROM reading
    UNION ALL
    SELECT "id", NULL, NULL, NULL, "status", "startedAt", "endedAt", "distanceKm", "progress" FROM "Trip"
    WHERE "vehicleId" = v."id"
      AND COALESCE("endedAt", "startedAt") >= GREATEST(v."odometerAt", (SELECT min("odometerAt") FROM reading), '-infinity')
  ) input WHERE v."ownerId" = ${ownerId}`;

const servicesWith = (ids) =>
  sql`SELECT ${columnsOf('MaintenanceEvent')} FROM "MaintenanceEvent" WHERE "id" = ANY (${ids})`;

const vehiclesOf = async (ctx, ownerId) => tableOf(await runSql(ctx.db, vehicleRows(ownerId)));

async function odometers(ctx, ownerId, vehicle) {
  const inputs = await runSql(ctx.db, odometerInputs(ownerId));
  const [trips, readings] = [inputs.filter(({ status }) => status), inputs.filter(({ status }) => !status)];
  const tables = { vehicle, trip: tableOf(trips), expense: tableOf(readings) };
  return (vehicleId) => (vehicle.has(vehicleId) ? odometerIn(tables, vehicleId).km : 0);
}

const DERIVERS = {
  async vehicle(ctx, ownerId) {
    const vehicles = await vehiclesOf(ctx, ownerId);
    const kmOf = await odometers(ctx, ownerId, vehicles);
    const [first] = inGarageOrder(recordsOf(vehicles));
    return ({ id }) => ({ odometerKm: kmOf(id), isDefault: id === first?.id });
  },
  async trip(ctx, ownerId, trips) {
    const vehicles = trips.every(({ mileageKmpl }) => mileageKmpl) ? null : await vehiclesOf(ctx, ownerId);
    return (trip) => tripCost(trip, vehicles?.get(trip.vehicleId));
  },
  async reminder(ctx, ownerId, reminders) {
    const kmOf = await odometers(ctx, ownerId, await vehiclesOf(ctx, ownerId));
    const serviceIds = reminders.flatMap(({ maintenanceId }) => maintenanceId ?? []);
    const services = tableOf(serviceIds.length ? await runSql(ctx.db, servicesWith(serviceIds)) : []);
    const today = indiaDay(ctx.clock.now());
    return (reminder) => {
      const targets = targetsOf(reminder, services.get(reminder.maintenanceId));
      const odometerKm = kmOf(reminder.vehicleId);
      return { ...targets, status: reminderStatus({ ...reminder, ...targets }, { today, odometerKm }) };
    };
  },
};

export async function withDerived(ctx, ownerId, type, records) {
  if (!DERIVERS[type] || !records.length) return records;
  const derive = await DERIVERS[type](ctx, ownerId, records);
  return records.map((record) => Object.assign(record, derive(record)));
}
