// Judging a column, or a file, by a sample of it.
import { readCellDay, readCellNumber } from '../sheets/index.js';

export const numberIn = (cell = '') => readCellNumber(cell).value ?? readCellNumber(cell, 'comma').value;
export const isNumber = (cell) => numberIn(cell) != null;
export const isDate = (cell) => !isNumber(cell) && Boolean(readCellDay(cell));

export const shareOf = (items, test) => items.filter(test).length / (items.length || 1);
export const mostly = (items, test) => shareOf(items, test) > 0.5;
export const medianOf = (values) => [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
export const isNear = (value, wanted, part) => Math.abs(value - wanted) <= part * Math.abs(wanted);

/** Items by their key, in a Map. */
export function groupedBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** `read`, done once for each text: a long file repeats its dates and its words. */
export function remembering(read) {
  const results = new Map();
  return (text) => (results.has(text) ? results : results.set(text, read(text))).get(text);
}
