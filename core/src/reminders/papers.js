import { addMonths } from '../dates/index.js';
import { derivedId } from '../records/index.js';
import { suggestedInterval } from './intervals.js';
import { PAPER_TYPES, typesFor } from './kinds.js';

// A test's certificate runs from the day of the test.
const RUN_ON_FROM_EXPIRY = ['insurance', 'permit'];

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

/** When a paper that is renewed on `date` should run out. */
export function renewedUntil({ type, dueDate, everyMonths }, vehicle, date) {
  const from = RUN_ON_FROM_EXPIRY.includes(type) && dueDate > date ? dueDate : date;
  return addMonths(from, everyMonths ?? usualMonths(type, vehicle, from));
}

/**
 * Closes a paper's reminder, opens the next, and logs what it cost, if anything. `suggested` names those of `date` and
 * `validUntil` that the form filled in and the owner left alone.
 */
export function renewalOps(reminder, vehicle, { date, validUntil, amountInr, note, suggested = [] }, now) {
  const { id, type, title, vehicleId, dueDate, everyMonths } = reminder;
  // The usual repeat changes as a vehicle ages. One that the owner chose stays.
  const isOwnRepeat = everyMonths && everyMonths !== usualMonths(type, vehicle, dueDate ?? date);
  const next = { dueDate: validUntil, everyMonths: isOwnRepeat ? everyMonths : usualMonths(type, vehicle, validUntil) };
  const bill = { vehicleId, category: type === 'insurance' ? 'insurance' : 'papers', amountInr, date, note };
  return [
    { type: 'reminder', id, set: { doneAt: now } },
    {
      type: 'reminder',
      id: derivedId(id, 'next'),
      set: { vehicleId, type, title, ...next },
      suggested: suggested.includes('validUntil') ? ['everyMonths', 'dueDate'] : ['everyMonths'],
    },
    ...(amountInr
      ? [
          {
            type: 'expense',
            id: derivedId(id, 'expense'),
            set: bill,
            suggested: suggested.includes('date') ? ['note', 'date'] : ['note'],
          },
        ]
      : []),
  ];
}
