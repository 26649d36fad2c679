// What the values in columns show of their meaning, whatever their titles say.
import { isNear, medianOf, mostly, numberIn, shareOf } from '../samples.js';

export const valuesIn = ({ cells }) => cells.map(numberIn).filter(Boolean);
const valueAt = ({ cells }, { position }) => Math.abs(numberIn(cells[position]) ?? 0);

/** Odometer readings keep one direction. A few small ones could be anything. */
export function holdsReadings(column) {
  const values = valuesIn(column);
  const steps = values.slice(1).map((value, index) => Math.sign(value - values[index]));
  const moves = steps.filter(Boolean);
  const rises = shareOf(moves, (step) => step > 0);
  const keepsDirection = Math.max(rises, 1 - rises) >= 0.9 && moves.length * 2 >= steps.length;
  return keepsDirection && (moves.length >= 4 || Math.max(...values) >= 1000);
}

export const countsRows = (column) => {
  const values = valuesIn(column);
  return values.length > 1 && mostly(values.slice(1), (value, index) => Math.abs(value - values[index]) === 1);
};

const ratiosOf = (top, bottom) =>
  top.rows.map((row) => valueAt(row, top) / valueAt(row, bottom)).filter((ratio) => ratio > 0 && ratio < Infinity);

/** Whether one column over another is usually between two figures. */
export function hasRatio(top, bottom, [least, most]) {
  const ratio = top && bottom && medianOf(ratiosOf(top, bottom));
  return ratio >= least && ratio <= most;
}

const spreadOf = (values) => medianOf(values.map((value, index) => Math.abs(value / values.at(index - 1) - 1)));

/** A total rises and falls with the quantity, and a rate does not. */
export const variesWith = (column, quantity) => !(spreadOf(ratiosOf(column, quantity)) > spreadOf(valuesIn(column)));

/** Whether `total` is worked out from `parts`. One row may be chance, so it takes two. */
function follows(total, parts, work) {
  const rows = total.rows
    .slice(0, 20)
    .map((row) => [work(parts.map((part) => valueAt(row, part))), valueAt(row, total)]);
  const worked = rows.filter(([result]) => result);
  return worked.length > 1 && mostly(worked, ([result, given]) => isNear(result, given, 0.02));
}

export const isProductOf = (total, parts) => follows(total, parts, ([one, other]) => one * other);
export const isSumOf = (total, parts) => follows(total, parts, (values) => values.reduce((sum, one) => sum + one, 0));

/** Whether any row fills a column and none of some others. */
export const standsAlone = (column, others) =>
  column.rows.some((row) => valueAt(row, column) && !others.some((other) => valueAt(row, other)));
