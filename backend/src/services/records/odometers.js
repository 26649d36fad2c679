// An owner's odometers by core's rule, from as few rows as will do.
import { ENTRY_TYPES, odometerIn, tableOf } from '@pahiya/core/records';
import { runSql } from '../../database.js';
import { columnsOf, raw, sql } from '../sql.js';
import { tableNameOf } from './rows.js';

const ENTRIES = ENTRY_TYPES.map(
  (type) => `
    SELECT "id", "date", "odometerKm", "odometerAt", "mayLower", "createdAt",
      NULL::integer AS "oldMeterKm", NULL::uuid AS "tripId"
    FROM "${tableNameOf(type)}" WHERE "vehicleId" = v."id" AND "odometerKm" IS NOT NULL`,
);
const RECORDS = `
  SELECT "id", NULL, "odometerKm", "odometerAt", "mayLower", "createdAt",
      "oldMeterKm", "tripId" FROM "Reading" WHERE "vehicleId" = v."id"`;

const EVERY_READING = [...ENTRIES, RECORDS];
const LATEST_AND_HIGHEST = [
  ...ENTRIES.map((rows) => `${rows} ORDER BY "date" DESC FETCH FIRST ROW WITH TIES`),
  `${RECORDS} ORDER BY "odometerAt" DESC FETCH FIRST ROW WITH TIES`,
  `${RECORDS} AND "oldMeterKm" IS NOT NULL`,
  ...EVERY_READING.map((rows) => `${rows} ORDER BY "odometerKm" DESC LIMIT 1`),
];

const readingRows = (selects, vehicleIds) => sql`
  SELECT v."id" AS "vehicleId", reading.* FROM unnest(${vehicleIds}::uuid[]) v ("id"),
  LATERAL (${raw(selects.map((select) => `(${select})`).join(' UNION ALL '))}) reading`;

const TRIP_COLUMNS = {
  Trip: raw('"id", "vehicleId", "status", "startedAt", "endedAt", "distanceKm", "progress", "isOffOdometer"'),
  Drive: columnsOf('Drive'),
};

// PostgreSQL expects few rows only of a range with two ends, in a subquery of its own. Otherwise it may read every trip.
const rowsSince = (table, vehicleIds, moments) => sql`
  SELECT trip.* FROM unnest(${vehicleIds}::uuid[], ${moments}::timestamptz[]) v ("id", "since"), LATERAL (
    SELECT ${TRIP_COLUMNS[table]} FROM ${raw(`"${table}"`)}
    WHERE "vehicleId" = v."id" AND COALESCE("endedAt", "startedAt") BETWEEN v."since" AND 'infinity' OFFSET 0) trip`;

const tablesOf = (vehicle, rows) => ({
  vehicle,
  expense: tableOf(rows.filter(({ date }) => date)),
  reading: tableOf(rows.filter(({ date }) => !date)),
});

/** Gives a function from the id of one of `vehicles` to its odometer, of which `km` and `meterChanges` are whole. */
export async function odometersOf({ db }, vehicles, { hasShared = true } = {}) {
  const ids = [...vehicles.keys()];
  const rows = await runSql(db, readingRows(LATEST_AND_HIGHEST, ids));
  let tables = tablesOf(vehicles, rows);

  // On one meter, a latest reading that is also the highest counts whatever came before it.
  const unsettled = ids.filter((id) => {
    const { readings, meterChanges } = odometerIn(tables, id);
    return meterChanges.length > 0 || readings.some(({ km }) => km > readings.at(-1).km);
  });
  if (unsettled.length)
    tables = tablesOf(vehicles, rows.concat(await runSql(db, readingRows(EVERY_READING, unsettled))));

  const moments = ids.map((id) => odometerIn(tables, id).reading?.at ?? '-infinity');
  const drive = tableOf(hasShared ? await runSql(db, rowsSince('Drive', ids, moments)) : []);
  const withTrips = { ...tables, drive, trip: tableOf(await runSql(db, rowsSince('Trip', ids, moments))) };
  return (id) => (vehicles.has(id) ? odometerIn(withTrips, id) : { km: 0, meterChanges: [] });
}
