// Expenses, EMIs, rent and the payments of repeating costs are stored apart. Totals and lists read them as one.
import { addDays, newestFirst } from '../dates/index.js';
import { peopleOf, recordsLinkedTo, recordsOf, tripsDrivenIn } from '../records/tables.js';
import { scheduleIn } from '../repeatingCosts/schedule.js';
import { freeChargeAsFill } from './charging.js';
import { isRunningCost } from './kinds.js';

const OFTEN_THE_SAME = ['toll', 'parking', 'washing', 'rent', 'other'];
const RECENT_DAYS = 60;
const MOST_OFFERED = 3;

const ofVehicle = (table, vehicleId) => (vehicleId ? recordsLinkedTo(table, 'vehicleId', vehicleId) : recordsOf(table));
const paymentsOf = (costs, tables, today) => costs.map((cost) => scheduleIn(tables, cost, today).paid);

const paymentKey = ({ vehicleId, date, category, amountInr }) => `${vehicleId}/${date}/${category}/${amountInr}`;

/** Leaves out the repeating `payments` that were also typed in or imported, so that a day's rent or EMI counts once. */
export function withoutLoggedPayments(tables, payments) {
  if (!payments.length || !tables.fixedPayment?.size) return payments;
  const logged = new Set(recordsOf(tables.fixedPayment).map(paymentKey));
  return payments.filter((payment) => !logged.delete(paymentKey(payment)));
}

/** All that was paid for one vehicle or, with no id, for every one. Food and stay belong to a trip, and are not in it. */
export function spendingIn(tables, today, vehicleId) {
  const own = (type) => ofVehicle(tables[type], vehicleId);
  const payments = [].concat(...paymentsOf(own('repeatingCost'), tables, today));
  const others = [own('fixedPayment'), withoutLoggedPayments(tables, payments)];
  return others.some(({ length }) => length) ? own('expense').concat(...others) : own('expense');
}

/** The records that a vehicle's distance, mileage and cost per km come from. */
export function figureRecordsIn(tables, today, vehicleId) {
  const own = (type) => ofVehicle(tables[type], vehicleId);
  // Repeating costs are private, and all who share a vehicle must get the same figures.
  const isShared = peopleOf(tables, vehicleId).length > 1;
  const payments = isShared ? [] : paymentsOf(own('repeatingCost').filter(isRunningCost), tables, today);
  return {
    expenses: own('expense').concat(own('freeCharge').map(freeChargeAsFill), ...payments),
    services: own('maintenanceEvent'),
    readings: own('reading'),
    trips: tripsDrivenIn(tables, vehicleId),
  };
}

/** A vehicle's recent small costs that may well come again: the commonest first, and then the latest. */
export function entriesToRepeat(tables, today, vehicleId) {
  const since = addDays(today, -RECENT_DAYS);
  const isOffered = ({ date, category }) => date >= since && OFTEN_THE_SAME.includes(category);
  const recent = ['expense', 'fixedPayment'].flatMap((type) => ofVehicle(tables[type], vehicleId).filter(isOffered));
  const alike = new Map();
  for (const { category, amountInr, note } of recent.sort(newestFirst)) {
    const key = `${category}/${amountInr}`;
    const later = alike.get(key);
    alike.set(key, { key, category, amountInr, note: later ? later.note : note, times: (later?.times ?? 0) + 1 });
  }
  return [...alike.values()].sort((a, b) => b.times - a.times).slice(0, MOST_OFFERED);
}
