// A service and its expense are one bill, though an owner may type each by itself.
import { daysBetween } from '../dates/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { write } from './ops.js';

/** A bill is often paid, or typed, a few days from the visit. */
const SAME_BILL_DAYS = 3;

/** The expense that a service was logged as. */
export const billOf = (tables, serviceId) => recordsLinkedTo(tables.expense, 'maintenanceId', serviceId)[0];

const daysApart = (a, b) => Math.abs(daysBetween(a.date, b.date));

function looksLikeOneBill(service, expense) {
  if (expense.maintenanceId || expense.buildEntryId) return false;
  if (!service.costInr) return expense.category === 'service' && expense.date === service.date;
  // A new expense starts as 'other', and people leave it so.
  const mayBeService = expense.category === 'service' || expense.category === 'other';
  const isSameAmount = Math.abs(expense.amountInr - service.costInr) < 1;
  return mayBeService && isSameAmount && daysApart(service, expense) <= SAME_BILL_DAYS;
}

const nearestTo = (entry, table, matches) =>
  recordsLinkedTo(table, 'vehicleId', entry.vehicleId)
    .filter(matches)
    .sort((a, b) => daysApart(a, entry) - daysApart(b, entry))[0];

/** The saved service whose bill a new expense seems to be. */
export const serviceMatching = (tables, expense) =>
  nearestTo(expense, tables.maintenanceEvent, (service) => looksLikeOneBill(service, expense));

/** The saved expense that seems to be a service's bill. */
export const expenseMatching = (tables, service) =>
  nearestTo(service, tables.expense, (expense) => looksLikeOneBill(service, expense));

/** Saves a new expense as a service's bill. If the service has one, that only takes a note or receipt that it lacks. */
export function joinedBillOps(tables, service, id, expense) {
  const bill = billOf(tables, service.id);
  if (!bill)
    return write('expense', id, { ...expense, category: 'service', date: service.date, maintenanceId: service.id });
  const note = bill.note && bill.note !== service.workshop ? bill.note : (expense.note ?? bill.note);
  return write('expense', bill.id, { note, receiptPhotoId: bill.receiptPhotoId ?? expense.receiptPhotoId }, bill);
}
