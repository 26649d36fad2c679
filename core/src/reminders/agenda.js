import { addDays, addMonths, compareDates, daysBetween, localDay } from '../dates/index.js';
import { odometerIn, recordsOf } from '../records/index.js';
import { suggestedInterval, targetsOf } from './intervals.js';
import { kmPerDayOf } from './pace.js';
import { remainingOf, reminderStatus, urgencyOf, warningKm } from './status.js';

const RANKS = { overdue: 0, due: 1, upcoming: 2, snoozed: 3 };
const READING_LASTS_DAYS = 14;

/** How much of its interval a reminder has used, from 0 to 1. */
function progressOf(reminder, vehicle, { daysLeft, kmLeft }) {
  const { type, dueDate, dueOdometerKm, everyMonths, everyKm, createdAt } = reminder;
  const used = (left, span) => 1 - left / Math.max(span, 1);
  const start = dueDate && (everyMonths ? addMonths(dueDate, -everyMonths) : localDay(createdAt));
  const kmSpan = everyKm ?? suggestedInterval(type, vehicle, localDay(createdAt)).everyKm ?? dueOdometerKm;
  const byDate = dueDate ? used(daysLeft, daysBetween(start, dueDate)) : 0;
  return Math.min(1, Math.max(0, byDate, dueOdometerKm === null ? 0 : used(kmLeft, kmSpan)));
}

function itemOf(reminder, vehicle, odometer, today) {
  const present = { today, odometerKm: odometer?.km ?? 0 };
  const { daysLeft, kmLeft } = remainingOf(reminder, present);
  const drivingDays = odometer ? kmLeft / kmPerDayOf(vehicle, odometer.readings) : Infinity;
  const isByDistance = (RANKS[urgencyOf({ kmLeft })] - RANKS[urgencyOf({ daysLeft })] || drivingDays - daysLeft) < 0;
  return {
    ...reminder,
    vehicle,
    odometer,
    daysLeft,
    kmLeft,
    isByDistance,
    daysAway: isByDistance ? drivingDays : daysLeft,
    status: reminderStatus(reminder, present),
    isSnoozed: reminder.snoozedUntil > today,
    progress: progressOf(reminder, vehicle, { daysLeft, kmLeft }),
  };
}

/** The reminders that are waiting, none of a sold vehicle's, and a driving licence's expiry as one of type 'licence'. */
export function openRemindersIn(tables) {
  const isInGarage = ({ vehicleId }) => tables.vehicle?.has(vehicleId) && !tables.vehicle.get(vehicleId).soldOn;
  const licences = recordsOf(tables.licence)
    .filter(({ dueDate }) => dueDate)
    .map((licence) => ({ ...licence, type: 'licence', vehicleId: null, dueOdometerKm: null }));
  return [...recordsOf(tables.reminder).filter(isInGarage), ...licences].filter(({ doneAt }) => !doneAt);
}

/**
 * The open reminders, most pressing first. Each has its present targets, `status`, `daysLeft`, `kmLeft` and `progress`;
 * its `vehicle`, unless it is a licence; `isByDistance` if kilometres will run out first; and the `odometer`, if it has
 * a distance target.
 */
export function agendaOf(tables, today) {
  return openRemindersIn(tables)
    .map((stored) => {
      const { vehicleId, maintenanceId } = stored;
      const service = tables.maintenanceEvent?.get(maintenanceId);
      const odometer = targetsOf(stored, service).dueOdometerKm === null ? null : odometerIn(tables, vehicleId);
      const reminder = { ...stored, ...targetsOf(stored, service, odometer?.meterChanges) };
      return itemOf(reminder, tables.vehicle?.get(vehicleId), odometer, today);
    })
    .sort((a, b) => RANKS[a.status] - RANKS[b.status] || a.daysAway - b.daysAway || compareDates(a.id, b.id));
}

/** Whether to press the owner about an item. A job with a short interval is due long before that. */
export const needsAttention = (item) =>
  item.status === 'overdue' ||
  (item.status === 'due' && (urgencyOf({ daysLeft: item.daysLeft }) === 'due' || item.kmLeft <= warningKm(item)));

/** The day from which a reading is too old to rely on. */
export const staleFrom = (reading) => addDays(reading.date, READING_LASTS_DAYS);

/** For each vehicle with a distance reminder: `{ vehicle, reading, askOn }`, the day to ask for a new reading. */
export function readingRequests(agenda) {
  const byVehicle = new Map(agenda.filter(({ odometer }) => odometer).map((item) => [item.vehicleId, item]));
  return [...byVehicle.values()].map(({ vehicle, odometer: { reading } }) => ({
    vehicle,
    reading,
    askOn: reading ? staleFrom(reading) : localDay(vehicle.createdAt),
  }));
}
