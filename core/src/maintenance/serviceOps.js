import { derivedId } from '../records/index.js';
import { billOf } from './bills.js';
import { followUpOf } from './jobs.js';
import { erase, write } from './ops.js';
import { latestReadingMoment } from './readings.js';
import { jobsInForce, settlingOps } from './reminderRules.js';

const WORKED_OUT = ['title', 'dueDate', 'dueOdometerKm'];

function billOps(tables, service, { logAsExpense, billId }) {
  const { id, vehicleId, date, costInr, workshop } = service;
  const shared = { vehicleId, date, amountInr: costInr, maintenanceId: id };
  if (billId) return write('expense', billId, { ...shared, category: 'service' });
  const bill = billOf(tables, id);
  if (!logAsExpense || !costInr) return bill ? [erase('expense', bill)] : [];
  if (!bill) return write('expense', derivedId(id, 'expense'), { ...shared, category: 'service', note: workshop });
  const isOwnNote = bill.note !== tables.maintenanceEvent.get(id).workshop;
  return [
    ...write('expense', bill.id, isOwnNote ? {} : { note: workshop }, bill),
    // A pair that two phones saved differently is joined again. A joined pair is kept in step by applyOps.
    ...write('expense', bill.id, service.expenseId === bill.id ? {} : shared),
  ];
}

function repeatOps(tables, service, job, { reminderId, repeats }, maker) {
  const { closes, next, canRemind } = followUpOf(tables, { ...service, reminderId }, job);
  const interval = canRemind && (repeats[job] === undefined ? next : repeats[job]);
  const carriedOn = ['everyMonths', 'everyKm'].filter((name) => interval?.[name] === closes[0]?.[name]);
  return settlingOps(service, job, { closes, next, interval }, maker).map((op) =>
    withSuggested(tables, op, [...WORKED_OUT, ...carriedOn]),
  );
}

/** Marks the fields of a new record that the owner did not type, so that they give way to another phone's typed ones. */
const withSuggested = (tables, op, suggested) => (tables[op.type]?.has(op.id) ? op : { ...op, suggested });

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
 * - `suggested`: the names of those fields that the form filled in and the owner left alone;
 * - `logAsExpense`, or the `billId` of a saved expense that is this same bill;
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
  if (visit.billId) set.costInr ??= before?.costInr ?? tables.expense.get(visit.billId).amountInr;
  const service = { ...before, ...set, id };
  const own = [...write('maintenanceEvent', id, set, before), ...billOps(tables, service, visit)];

  return [
    ...own.map((op) => withSuggested(tables, op, visit.suggested)),
    ...jobsInForce(tables, service, before).flatMap((job) => repeatOps(tables, service, job, visit, { now, newId })),
  ];
}

/** Deletes a service. Its expense goes with it, and its reminders go back to how they were. */
export const serviceDeletionOps = (tables, service) => [erase('maintenanceEvent', service)];
