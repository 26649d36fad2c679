import { addDays } from '../dates/index.js';
import { derivedId, omitFields, ownFields, recordsLinkedTo, unusedDerivedId } from '../records/index.js';
import { scheduleIn } from './schedule.js';

const changesOf = (tables, costId) => recordsLinkedTo(tables.paymentChange, 'repeatingCostId', costId);
const deletionOf = ({ id }) => ({ type: 'paymentChange', id, delete: true });
const editOf = ({ id }, set) => ({ type: 'repeatingCost', id, set });

/** Adds a repeating cost. The same one, added on two phones, is one cost. */
export function repeatingCostOps(tables, userId, set) {
  const purpose = ['repeatingCost', userId, set.category, set.every, set.startsOn, set.amountInr].join('/');
  const id = unusedDerivedId(set.vehicleId, purpose, (one) => tables.repeatingCost?.has(one));
  return [{ type: 'repeatingCost', id, set }];
}

/**
 * Skips the payment of a day, or changes its amount, `once` or from then `onward`. With no change, it is as usual again.
 * @param {{ kind: 'skip' | 'once' | 'onward', amountInr?: number }} [change]
 */
export function paymentOps(tables, { repeatingCostId, date }, change) {
  const isOnward = change?.kind === 'onward';
  const id = change && derivedId(repeatingCostId, `${isOnward ? 'from' : 'on'}/${date}`);
  const replaced = changesOf(tables, repeatingCostId).filter((other) =>
    other.kind === 'onward'
      ? isOnward && other.date >= date
      : other.date === date && !(isOnward && other.kind === 'skip'),
  );
  return [
    ...replaced.filter((other) => other.id !== id).map(deletionOf),
    ...(change ? [{ type: 'paymentChange', id, set: { repeatingCostId, date, amountInr: null, ...change } }] : []),
  ];
}

/** Edits a repeating cost for all of its payments, past ones too. */
export function correctionOps(tables, cost, changed) {
  const newAmounts = changesOf(tables, cost.id).filter(({ kind }) => kind === 'onward');
  return [editOf(cost, changed), ...(changed.amountInr ? newAmounts.map(deletionOf) : [])];
}

/** Edits one from `today` on. To fall on other days, it ends, and a new one takes over what is left of its count. */
export function editFromTodayOps(tables, cost, changed, today) {
  const { amountInr, ...others } = changed;
  if (!changed.every && !changed.weekdays) {
    const payment = { repeatingCostId: cost.id, date: today };
    return [editOf(cost, others), ...paymentOps(tables, payment, { kind: 'onward', amountInr })];
  }
  const schedule = scheduleIn(tables, cost, today);
  const edited = {
    ...omitFields(ownFields('repeatingCost', cost), ['createdAt']),
    amountInr: schedule.amountInr,
    ...changed,
  };
  const count = edited.count && edited.count - schedule.paid.filter(({ date }) => date < today).length;
  const isOver = (edited.count && count < 1) || (edited.endsOn && edited.endsOn < today);
  if (isOver) return [editOf(cost, omitFields(others, ['every', 'weekdays']))];
  const id = unusedDerivedId(cost.id, today, (one) => tables.repeatingCost.has(one));
  return [editOf(cost, { endsOn: addDays(today, -1) }), editOf({ id }, { ...edited, startsOn: today, count })];
}
