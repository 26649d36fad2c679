import { derivedId, recordsLinkedTo } from '../records/index.js';
import { serviceKm, targetsAfter } from './index.js';
import { followUpOf, isOvertaken, jobsOf, remindersAfter } from './jobs.js';
import { latestReadingMoment } from './readings.js';

const erase = (type, { id }) => ({ type, id, delete: true });

/** An op that sets the fields which differ from the record `before`, or nothing if none does. */
function write(type, id, fields, before) {
  const changed = Object.entries(fields).filter(
    ([name, value]) => !before || JSON.stringify(value ?? null) !== JSON.stringify(before[name] ?? null),
  );
  return changed.length ? [{ type, id, set: Object.fromEntries(changed) }] : [];
}

/** The expense that a service was logged as. */
export const billOf = (tables, serviceId) => recordsLinkedTo(tables.expense, 'maintenanceId', serviceId)[0];

function billOps(tables, service, isWanted, idOfNew) {
  const { id, vehicleId, date, costInr, workshop } = service;
  const bill = billOf(tables, id);
  if (!isWanted || !costInr) return bill ? [erase('expense', bill)] : [];
  const shared = { vehicleId, date, amountInr: costInr, maintenanceId: id };
  if (!bill) return write('expense', idOfNew(), { ...shared, category: 'service', note: workshop });
  const isOwnNote = bill.note !== tables.maintenanceEvent.get(id).workshop;
  return [
    ...write('expense', bill.id, isOwnNote ? {} : { note: workshop }, bill),
    // A pair that two phones saved differently is joined again. A joined pair is kept in step by applyOps.
    ...write('expense', bill.id, service.expenseId === bill.id ? {} : shared),
  ];
}

function followUpOps(tables, service, job, { reminderId, repeats }, { now, newId }) {
  const { closes, next, canRemind } = followUpOf(tables, { ...service, reminderId }, job);
  const closing = closes.flatMap(({ id }) => write('reminder', id, { doneAt: now, doneById: service.id }));
  const interval = canRemind && (repeats[job] === undefined ? next : repeats[job]);
  if (!interval) return next ? [...closing, erase('reminder', next)] : closing;

  const { everyMonths, everyKm } = interval;
  const targets = { everyMonths, everyKm, ...targetsAfter({ date: service.date, km: serviceKm(service) }, interval) };
  if (next) {
    const edits = write('reminder', next.id, targets, next);
    return [...closing, ...edits.map((op) => ({ ...op, set: { ...op.set, maintenanceId: service.id } }))];
  }
  const [last] = closes;
  const set = { vehicleId: service.vehicleId, type: job, title: last?.title, maintenanceId: service.id, ...targets };
  return [...closing, ...write('reminder', last ? derivedId(last.id, 'next') : newId(), set)];
}

/** A job that was not done after all: its next reminder goes, and the one that it closed is open again. */
function undoneJobOps(tables, service, job) {
  const after = remindersAfter(tables, service.id).filter(({ type }) => type === job);
  const others = recordsLinkedTo(tables.reminder, 'vehicleId', service.vehicleId).filter(
    (one) => one.type === job && !after.includes(one),
  );
  const hasMovedOn = after.some(({ doneAt }) => doneAt) || (job !== 'other' && others.some(({ doneAt }) => !doneAt));
  const closed = hasMovedOn ? [] : others.filter(({ doneById }) => doneById === service.id);
  // It comes back under a new id, since the ids that were derived from the old one are spent.
  const reopened = closed.flatMap((one) => {
    const { vehicleId, type, title, dueDate, dueOdometerKm, everyMonths, everyKm, maintenanceId, createdAt } = one;
    const set = { vehicleId, type, title, dueDate, dueOdometerKm, everyMonths, everyKm, maintenanceId, createdAt };
    return [erase('reminder', one), ...write('reminder', derivedId(one.id, 'reopened'), set)];
  });
  return [...after.filter(({ doneAt }) => !doneAt).map((one) => erase('reminder', one)), ...reopened];
}

/** The id that every phone gives the service which marks a reminder done. Null if a visit is not that service. */
function sharedIdOf(tables, { reminderId, jobs }) {
  const reminder = tables.reminder?.get(reminderId);
  if (!reminder || !jobs.includes(reminder.type)) return null;
  const id = derivedId(reminderId, 'service');
  const isSpent = !reminder.doneAt && tables.maintenanceEvent?.has(id);
  return isSpent ? null : id;
}

/**
 * The one change that saves a workshop visit, with its expense and its reminders. A visit has:
 * - `id` if it is an edit, or `reminderId` if it marks that reminder done;
 * - `set`: the service's fields (for an edit, those that were touched), and `jobs`, if those are new or changed;
 * - `logAsExpense`;
 * - `repeats`: by job, the next reminder's `{ everyMonths, everyKm }`, null for none, or nothing to leave it as it is.
 */
export function serviceOps(tables, visit, { now, today, newId }) {
  const before = tables.maintenanceEvent?.get(visit.id);
  const id = visit.id ?? sharedIdOf(tables, visit) ?? newId();
  const set = { ...visit.set, ...(visit.jobs && { type: visit.jobs[0], otherTypes: visit.jobs.slice(1) }) };
  if (!before && set.odometerKm != null && set.date >= today) {
    set.odometerAt = latestReadingMoment(tables, set.vehicleId, now);
  }
  // Another phone may have saved the same service with no cost. Its bill still says what it was.
  const billed = billOf(tables, id)?.amountInr;
  if (billed && !('costInr' in set)) set.costInr = billed;
  const service = { ...before, ...set, id };
  // A corrected date can make a job old history, which no reminder counts from.
  const fellBehind = (job) => before && isOvertaken(tables, service, job) && !isOvertaken(tables, before, job);
  const jobs = jobsOf(service).filter((job) => !fellBehind(job));
  const dropped = before ? jobsOf(before).filter((job) => !jobs.includes(job)) : [];
  // A deleted id can never be used again, so an expense that is switched on later takes a new one.
  const idOfNewBill = () => (before ? newId() : derivedId(id, 'expense'));

  return [
    ...write('maintenanceEvent', id, set, before),
    ...billOps(tables, service, visit.logAsExpense, idOfNewBill),
    ...dropped.flatMap((job) => undoneJobOps(tables, service, job)),
    ...jobs.flatMap((job) => followUpOps(tables, service, job, visit, { now, newId })),
  ];
}

/** Deletes a service. Its expense goes with it, and its reminders go back to how they were. */
export const serviceDeletionOps = (tables, service) => [
  erase('maintenanceEvent', service),
  ...jobsOf(service).flatMap((job) => undoneJobOps(tables, service, job)),
];
