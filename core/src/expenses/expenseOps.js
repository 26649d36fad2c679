// The app handles a free charge as a fill whose `chargePlace` is 'free', and an EMI or rent as an expense of that
// category. These store each under its own record type.
import { PRIVATE_CATEGORIES } from './kinds.js';

const FIELDS = {
  freeCharge: ['vehicleId', 'date', 'odometerKm', 'odometerAt', 'quantity', 'fullTank', 'missedFill', 'note'],
  fixedPayment: ['vehicleId', 'date', 'category', 'amountInr', 'note'],
};
const CARRIED_OVER = Object.values(FIELDS).flat();

/** The type of record that holds an entry of the expense form. */
export function recordTypeOf({ category, chargePlace }) {
  if (PRIVATE_CATEGORIES.includes(category)) return 'fixedPayment';
  return chargePlace === 'free' ? 'freeCharge' : 'expense';
}

const only = (names, fields) => Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)));
const writeOp = (type, id, fields) => ({ type, id, set: FIELDS[type] ? only(FIELDS[type], fields) : fields });

/** The ops that add an entry. */
export const expenseOps = (id, fields) => [writeOp(recordTypeOf(fields), id, fields)];

/** The ops that edit one. If it turns into another type of record, it is made again under `spareId`. */
export function expenseEditOps(saved, changed, spareId) {
  const type = recordTypeOf(saved);
  if (recordTypeOf({ ...saved, ...changed }) === type) return [writeOp(type, saved.id, changed)];
  return [...expenseOps(spareId, { ...only(CARRIED_OVER, saved), ...changed }), { type, id: saved.id, delete: true }];
}
