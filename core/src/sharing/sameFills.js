// Two people at one pump may each log the fill, often before either phone has heard of the other's.
import { addDays, compareDates, daysBetween } from '../dates/index.js';
import { isFill } from '../expenses/index.js';
import { loggerOf, mayApply, pickFields, recordsLinkedTo, recordsOf } from '../records/index.js';

const RECENT_DAYS = 60;
const DAYS_APART = 2;
const SAME_SPOT_KM = 2;
// One of them may have read the meter on getting home.
const SAME_OUTING_KM = 25;

function looksLikeOneFill(a, b) {
  if (a.fuelType && b.fuelType && a.fuelType !== b.fuelType) return false;
  const isSameAmount = Math.abs(a.amountInr - b.amountInr) <= a.amountInr / 100;
  if (a.odometerKm == null || b.odometerKm == null) return isSameAmount && a.date === b.date;
  return Math.abs(a.odometerKm - b.odometerKm) <= (isSameAmount ? SAME_OUTING_KM : SAME_SPOT_KM);
}

const lacksReading = (fill, other) => fill.odometerKm == null && other.odometerKm != null;

/**
 * Two people's recent fills that may be one, and about which this person is asked; or undefined. A member can delete
 * only their own, so of two members only one is asked, or both fills could go. If deleting it would lose the only
 * reading, the question is left to the owner.
 */
export function sameFillsIn(tables, userId, today) {
  const since = addDays(today, -RECENT_DAYS);
  const mayDelete = (fill) => mayApply({ type: 'expense' }, fill, userId);
  for (const owner of recordsOf(tables.vehicleMember).filter(({ isOwner }) => isOwner)) {
    const fills = recordsLinkedTo(tables.expense, 'vehicleId', owner.vehicleId)
      .filter((one) => one.date >= since && isFill(one) && !one.isSeparate)
      .sort((a, b) => compareDates(a.date, b.date) || compareDates(a.createdAt + a.id, b.createdAt + b.id));
    for (const [index, first] of fills.entries()) {
      for (const second of fills.slice(index + 1)) {
        if (daysBetween(first.date, second.date) > DAYS_APART) break;
        if (loggerOf(first, userId) === loggerOf(second, userId) || !looksLikeOneFill(first, second)) continue;
        const pair = loggerOf(second, userId) === owner.userId ? [second, first] : [first, second];
        if (mayDelete(pair[1]) && (mayDelete(pair[0]) || !lacksReading(...pair))) return pair;
      }
    }
  }
  return undefined;
}

/** What mileage needs, and only the `other` person wrote down. */
function lackedBy(fill, other) {
  const lacksQuantity = !fill.quantity && Boolean(other.quantity);
  return {
    ...(lacksReading(fill, other) &&
      pickFields(other, ['odometerKm', 'odometerAt', 'mayLower', 'fullTank', 'missedFill'])),
    ...(lacksQuantity && { quantity: other.quantity }),
  };
}

/** The ops that keep one of a pair, or null if this person may not delete the other. */
export function opsKeepingOne(fill, pair, userId) {
  const other = pair.find((one) => one !== fill);
  const deletion = { type: 'expense', id: other.id, delete: true };
  // With this edit, someone who has chosen the other way meanwhile is asked before the last of the two goes.
  const mark = { type: 'expense', id: fill.id, set: { ...lackedBy(fill, other), isSeparate: false } };
  if (!mayApply(deletion, other, userId)) return null;
  return mayApply(mark, fill, userId) ? [deletion, mark] : [deletion];
}

export const opsKeepingBoth = (pair) => [{ type: 'expense', id: pair[1].id, set: { isSeparate: true } }];
