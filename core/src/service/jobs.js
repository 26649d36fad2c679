// A service is one workshop visit with one bill. Its jobs are its `type` and its `otherTypes`.
import { localDay, newestFirst } from '../dates/index.js';
import { searchKey } from '../input/index.js';
import { recordsLinkedTo } from '../records/index.js';

export const jobsOf = ({ type, otherTypes = [] }) => [...new Set([type, ...otherTypes])];

/** The reminders that count from a service. */
export const remindersAfter = (tables, serviceId) => recordsLinkedTo(tables.reminder, 'maintenanceId', serviceId);

/** Whether the same job has been done since a visit. Two jobs of type 'other' have nothing to do with each other. */
export const isOvertaken = (tables, { id, vehicleId, date }, job) =>
  job !== 'other' &&
  recordsLinkedTo(tables.maintenanceEvent, 'vehicleId', vehicleId).some(
    (other) => other.id !== id && other.date > date && jobsOf(other).includes(job),
  );

/**
 * How one job of a visit (`{ id?, vehicleId, date, reminderId? }`) bears on reminders:
 * - `closes`: the open reminders that it settles;
 * - `next`: the open reminder that already counts from it;
 * - `canRemind`: false for old history, which a later service or another reminder has overtaken.
 */
export function followUpOf(tables, { id, vehicleId, date, reminderId }, job) {
  const saved = tables.maintenanceEvent?.get(id);
  const own = remindersAfter(tables, id).filter(({ type }) => type === job);
  const next = own.find(({ doneAt }) => !doneAt) ?? null;
  const open = recordsLinkedTo(tables.reminder, 'vehicleId', vehicleId).filter(
    (one) => one.type === job && !one.doneAt && !own.includes(one) && (job !== 'other' || one.id === reminderId),
  );
  const chosen = open.filter((one) => one.id === reminderId);
  if (chosen.length) return { closes: chosen, next, canRemind: true };

  const isLatest = !isOvertaken(tables, { id, vehicleId, date }, job);
  const startOf = (one) => tables.maintenanceEvent?.get(one.maintenanceId)?.date ?? localDay(one.createdAt);
  const isNewJob = !saved || !jobsOf(saved).includes(job);
  // A saved job settles only what it would have settled, had its date been right from the start.
  const wasPassedOver = (one) => saved.date < startOf(one) && one.createdAt <= saved.createdAt;
  const closes = open.filter((one) => isLatest && startOf(one) <= date && (isNewJob || wasPassedOver(one)));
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
