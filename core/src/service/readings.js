import { daysBetween } from '../dates/index.js';
import { readingsOf } from '../odometer/index.js';
import { odometerIn, recordsLinkedTo } from '../records/index.js';

const NEAR_DAYS = 7;

const ownedBy = (tables, type, vehicleId) => recordsLinkedTo(tables[type], 'vehicleId', vehicleId);

/** A vehicle's typed readings, earliest first, from whole tables. */
export const readingsIn = (tables, vehicleId) =>
  readingsOf(
    tables.vehicle.get(vehicleId),
    ownedBy(tables, 'maintenanceEvent', vehicleId).concat(ownedBy(tables, 'expense', vehicleId)),
  );

/** The odometer on a day, judged from the readings on either side of it. Null if they all came much later. */
export function estimatedKmOn(tables, vehicleId, day, today) {
  const { km, reading } = odometerIn(tables, vehicleId);
  if (!reading) return null;
  if (day >= today) return km;
  const known = [...readingsIn(tables, vehicleId), { date: today, km }];
  const index = known.findIndex(({ date }) => date > day);
  if (index === 0) return daysBetween(day, known[0].date) <= NEAR_DAYS ? known[0].km : null;
  const [before, after] = known.slice(index - 1);
  const part = daysBetween(before.date, day) / daysBetween(before.date, after.date);
  return Math.round(before.km + (after.km - before.km) * part);
}

/** The moment for a reading taken now: after every reading and trip, even one from a phone whose clock was ahead. */
export function latestReadingMoment(tables, vehicleId, now) {
  const moments = [
    ...readingsIn(tables, vehicleId).map(({ at }) => at),
    ...ownedBy(tables, 'trip', vehicleId)
      .filter(({ status }) => status === 'completed')
      .map(({ startedAt, endedAt }) => endedAt ?? startedAt),
  ];
  const last = moments.reduce((latest, at) => (at > latest ? at : latest), '');
  return last < now ? now : new Date(Date.parse(last) + 1).toISOString();
}

/** "Update odometer". It is a fresh reading even if the number has not changed. */
export const readingOps = (tables, vehicleId, odometerKm, now) => [
  { type: 'vehicle', id: vehicleId, set: { odometerKm, odometerAt: latestReadingMoment(tables, vehicleId, now) } },
];
