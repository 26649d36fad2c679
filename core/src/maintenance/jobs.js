// A service is one workshop visit with one bill. Its jobs are its `type` and its `otherTypes`.
import { addDays, indiaDay, newestFirst } from '../dates/index.js';
import { searchKey } from '../input/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { serviceKm } from '../reminders/intervals.js';
import { remainingOf, urgencyOf } from '../reminders/status.js';

/** People add a reminder and then log the job that they have just had done. Anything older is history. */
const LOGGED_LATE_DAYS = 30;

export const jobsOf = ({ type, otherTypes = [] }) => [...new Set([type, ...otherTypes])];

/** Whether two `{ type, title }` are one job or paper. An "other" one goes by its name, and with none matches nothing. */
export function isSameJob(a, b) {
  if (a.type !== b.type) return false;
  if (a.type !== 'other' && a.type !== 'otherPaper') return true;
  const nameOf = ({ title }) => searchKey(title) || title;
  return Boolean(a.title && b.title) && nameOf(a) === nameOf(b);
}

/** A vehicle's open reminders for a job or paper (`{ type, title }`). */
export const openRemindersFor = (tables, vehicleId, job) =>
  recordsLinkedTo(tables.reminder, 'vehicleId', vehicleId).filter((one) => !one.doneAt && isSameJob(one, job));

/** The reminders that count from a service. */
export const remindersAfter = (tables, serviceId) => recordsLinkedTo(tables.reminder, 'maintenanceId', serviceId);

/** Whether the same job has been done since a visit. */
export const isOvertaken = (tables, { id, vehicleId, date, title }, type) =>
  recordsLinkedTo(tables.maintenanceEvent, 'vehicleId', vehicleId).some(
    (other) =>
      other.id !== id &&
      other.date > date &&
      jobsOf(other).includes(type) &&
      isSameJob({ type, title }, { type, title: other.title }),
  );

/** Whether a service is recent enough to be the one that a reminder waits for. */
function isAwaitedBy(tables, reminder, service) {
  const last = tables.maintenanceEvent?.get(reminder.maintenanceId);
  if (last) return last.date <= service.date;
  const wasDue =
    urgencyOf(remainingOf(reminder, { today: service.date, odometerKm: serviceKm(service) ?? -Infinity })) !==
    'upcoming';
  return wasDue || service.date >= addDays(indiaDay(reminder.createdAt), -LOGGED_LATE_DAYS);
}

/**
 * How one job of a visit bears on reminders. The visit is a service's fields, perhaps with the `reminderId` that it marks
 * done, and `saved` is that service before this edit. Gives:
 * - `closes`: the open reminders that it settles;
 * - `next`: the open reminder that already counts from it;
 * - `canRemind`: false for old history, which a later service or another reminder has overtaken.
 */
export function followUpOf(tables, visit, job, saved = tables.maintenanceEvent?.get(visit.id)) {
  const { id, vehicleId, title, reminderId } = visit;
  const own = remindersAfter(tables, id).filter(({ type }) => type === job);
  const next = own.find(({ doneAt }) => !doneAt) ?? null;
  const open = openRemindersFor(tables, vehicleId, { type: job, title }).filter((one) => !own.includes(one));
  const marked = tables.reminder?.get(reminderId);
  if (marked?.type === job && !marked.doneAt) return { closes: [...new Set([marked, ...open])], next, canRemind: true };

  const isLatest = !isOvertaken(tables, visit, job);
  const isNewJob = !saved || !jobsOf(saved).includes(job) || (job === 'other' && saved.title !== title);
  // A saved job settles only what it would have settled, had its date been right from the start.
  const wasPassedOver = (one) => !isAwaitedBy(tables, one, saved) && one.createdAt <= saved.createdAt;
  const closes = open.filter((one) => isLatest && isAwaitedBy(tables, one, visit) && (isNewJob || wasPassedOver(one)));
  const isFirst = isLatest && !open.length && !own.length;
  return { closes, next, canRemind: Boolean(next) || closes.length > 0 || isFirst };
}

/** The workshops that an owner has used, the latest first, each under its latest spelling. */
export function workshopsOf(services) {
  const names = new Map();
  for (const { workshop } of services.filter((service) => service.workshop).sort(newestFirst)) {
    const key = searchKey(workshop);
    if (!names.has(key)) names.set(key, workshop);
  }
  return [...names.values()];
}
