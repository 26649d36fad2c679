// The kilometres of a service for which no reading was typed.
import { daysBetween, indiaDay } from '../dates/index.js';
import { write } from '../maintenance/ops.js';
import { remindersFollowService } from '../maintenance/reminderRules.js';
import { withoutSlips } from '../odometer/index.js';
import { ENTRY_TYPES, odometerIn, tripsDrivenIn } from '../records/tables.js';

const NEAR_DAYS = 7;

/** What the meter showed on a day, judged from the readings on either side of it. Null if they all came much later. */
export function estimatedKmOn(tables, vehicleId, day, today) {
  const { km, reading, readings } = odometerIn(tables, vehicleId);
  if (!reading) return null;
  if (day >= today) return km;
  const known = [...withoutSlips(readings), { date: today, km, totalKm: reading.totalKm + km - reading.km }];
  const index = known.findIndex(({ date }) => date > day);
  if (index === 0) return daysBetween(day, known[0].date) <= NEAR_DAYS ? known[0].km : null;
  const before = known[index - 1];
  const after = known[index];
  const part = daysBetween(before.date, day) / daysBetween(before.date, after.date);
  return Math.round(before.km + (after.totalKm - before.totalKm) * part);
}

/** A rule has no clock, so the last day on which anything is known of a service's vehicle stands in for today. */
function lastKnownDay(tables, { vehicleId, createdAt }) {
  const moments = [createdAt, ...tripsDrivenIn(tables, vehicleId).map(({ startedAt }) => startedAt)];
  const readingDays = odometerIn(tables, vehicleId).readings.map(({ date }) => date);
  return [indiaDay(moments.sort().at(-1)), ...readingDays].sort().at(-1);
}

/**
 * When a bill is given another date, which its service shares, the service's estimated kilometres are that day's.
 * @type {import('../records/defineType.js').FollowUp}
 */
export const estimatedKmFollowsBill = {
  concerns: ({ set, create }) => Boolean(set?.date) && !create,
  needs(bill, { set }) {
    const isStored = Boolean(bill.updatedAt);
    if (!isStored || !bill.maintenanceId || !set?.date) return [];
    const ofVehicle = (type) => ({ type, field: 'vehicleId', id: bill.vehicleId });
    return [...remindersFollowService.needs(bill), ...['trip', 'drive', 'reading', ...ENTRY_TYPES].map(ofVehicle)];
  },
  ops({ after: bill, tablesBefore, tables }) {
    const before = tablesBefore.maintenanceEvent?.get(bill?.maintenanceId);
    const service = before && tables.maintenanceEvent.get(before.id);
    if (!service || service.odometerKm != null || !tables.vehicle?.has(service.vehicleId)) return [];
    // A change that gives an estimate of its own keeps it.
    if (service.date === before.date || service.estimatedKm !== before.estimatedKm) return [];

    const estimatedKm = estimatedKmOn(tables, service.vehicleId, service.date, lastKnownDay(tables, service));
    return write('maintenanceEvent', service.id, { estimatedKm }, service).flatMap((op) => [
      op,
      ...remindersFollowService.ops({ op, before, after: { ...service, estimatedKm }, tablesBefore, tables }),
    ]);
  },
};
