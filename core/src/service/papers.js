import { addMonths } from '../dates/index.js';
import { derivedId } from '../records/index.js';
import { suggestedInterval } from './intervals.js';
import { PAPER_TYPES, typesFor } from './kinds.js';

const usualMonths = (type, vehicle, day) => suggestedInterval(type, vehicle, day).everyMonths;

/**
 * The ops that remind of a vehicle's papers, from expiry days by type. For a vehicle that is already in the garage,
 * pass its `reminders`, so that none is doubled, and `newId`, since the id of a deleted one cannot be used again.
 */
export function paperReminderOps(vehicle, expiries, { reminders = [], newId } = {}) {
  return typesFor(vehicle, PAPER_TYPES).flatMap((type) => {
    const dueDate = expiries[type];
    if (!dueDate) return [];
    const open = reminders.find((one) => one.vehicleId === vehicle.id && one.type === type && !one.doneAt);
    // The register lags behind a renewal, so it never brings a date forward.
    if (open) return open.dueDate >= dueDate ? [] : [{ type: 'reminder', id: open.id, set: { dueDate } }];
    const set = { vehicleId: vehicle.id, type, dueDate, everyMonths: usualMonths(type, vehicle, dueDate) };
    return [{ type: 'reminder', id: newId?.() ?? derivedId(vehicle.id, `${type}/${dueDate}`), set }];
  });
}

/** When a paper that is renewed on `date` should run out. One renewed early counts from its expiry. */
export function renewedUntil({ type, dueDate, everyMonths }, vehicle, date) {
  const from = dueDate > date ? dueDate : date;
  return addMonths(from, everyMonths ?? usualMonths(type, vehicle, from));
}

/** Closes a paper's reminder, opens the next, and logs what it cost, if anything. */
export function renewalOps(reminder, vehicle, { date, validUntil, amountInr, note }, now) {
  const { id, type, vehicleId, dueDate, everyMonths } = reminder;
  // The usual repeat changes as a vehicle ages. One that the owner chose stays.
  const isOwnRepeat = everyMonths && everyMonths !== usualMonths(type, vehicle, dueDate ?? date);
  const next = { dueDate: validUntil, everyMonths: isOwnRepeat ? everyMonths : usualMonths(type, vehicle, validUntil) };
  const bill = { vehicleId, category: type === 'insurance' ? 'insurance' : 'other', amountInr, date, note };
  return [
    { type: 'reminder', id, set: { doneAt: now } },
    { type: 'reminder', id: derivedId(id, 'next'), set: { vehicleId, type, ...next } },
    ...(amountInr ? [{ type: 'expense', id: derivedId(id, 'expense'), set: bill }] : []),
  ];
}
