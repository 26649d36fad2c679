import { findDecimalMark, isBlankCell, readCellNumber, readSheet, writeSheet } from '../sheets/index.js';
import { categoryName, findCategory, MOD_CATEGORIES } from './categories.js';
import { readFits } from './readFits.js';
import { readSellers } from './readSellers.js';
import { checkMod } from './schema.js';
import { modNameKey } from './search.js';

const LONGEST_CELL = 12_000;
const priceNames = (words) => new RegExp(`^((${words})price|price(${words})|(${words}))(inr|rs)?$`);

const COLUMNS = {
  name: ['Name', /^(mod|part|product|item)(name)?$/, 'Title'],
  category: ['Category'],
  priceMinInr: ['Lowest price', priceNames('lowest|low|min|minimum|from')],
  priceMaxInr: ['Highest price', priceNames('highest|high|max|maximum|to')],
  fits: ['Fits', 'Fit', 'Fitment', 'Compatible vehicles', 'Vehicles'],
  sellerLinks: ['Sellers', 'Seller links', 'Seller link', 'Links', 'Link', 'Seller'],
  description: ['Description', 'Details'],
  active: ['Listed', 'Active', 'Status'],
};
const REQUIRED = ['name', 'category', 'priceMinInr', 'priceMaxInr', 'fits'];

export const modSheetTemplate = () => writeSheet([Object.values(COLUMNS).map(([name]) => name)]);

function readPrice(cell, { mark, doubt }) {
  const { value, problem } = readCellNumber(cell, mark);
  // No part costs ₹1.20, so "1,200" is safe in any file. "25.000" is not.
  const isInDoubt = doubt && /\d\.\d{3}(?!\d)/.test(cell);
  return problem || isInDoubt ? { message: 'Write it as a number, such as 1200 or 1,200.50' } : { value };
}

function readListed(cell) {
  if (/^(y|yes|true|1|listed|active)$/i.test(cell)) return { value: true };
  return /^(n|no|false|0|retired|inactive)$/i.test(cell) ? { value: false } : { message: 'Write yes or no' };
}

const readWords = (cell) =>
  cell.includes('\ufffd') ? { message: 'A letter was lost. Save the sheet as "CSV UTF-8"' } : { value: cell };

const READERS = {
  priceMinInr: readPrice,
  priceMaxInr: readPrice,
  active: readListed,
  sellerLinks: (cell) => ({ value: readSellers(cell) }),
  category(cell) {
    const value = findCategory(cell);
    return value ? { value } : { message: `Must be one of ${MOD_CATEGORIES.map(categoryName).join(', ')}` };
  },
  fits(cell) {
    const { value, unread } = readFits(cell);
    return value
      ? { value }
      : { message: `Write ${quoted(unread)} as type / make / model, such as Car / Tata / Nexon` };
  },
};

function readCell(field, cell, numbers) {
  if (isBlankCell(cell)) return {};
  if (cell.length > LONGEST_CELL) return { message: 'This cell is too long' };
  return (READERS[field] ?? readWords)(cell, numbers);
}

const quoted = (cell) => `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;

function readRow({ values, overflows }, numbers) {
  if (overflows) return { message: 'This row has more cells than the header. Put quotes around cells such as 1,200.' };
  const mod = {};
  const faults = {};
  for (const [field, cell] of Object.entries(values)) {
    ({ value: mod[field], message: faults[field] } = readCell(field, cell, numbers));
  }
  const { data, error } = checkMod({ ...mod, priceMaxInr: mod.priceMaxInr ?? mod.priceMinInr });
  for (const { path, message } of error?.issues ?? []) faults[path[0]] ??= message;
  if (isBlankCell(values.priceMaxInr)) delete faults.priceMaxInr;

  const message = Object.keys(COLUMNS)
    .filter((field) => faults[field])
    .map((field) => `${COLUMNS[field][0]}${values[field] && ` ${quoted(values[field])}`}: ${faults[field]}.`)
    .join(' ');
  return message ? { message } : { mod: { ...data, active: mod.active } };
}

/**
 * A catalogue file, as `{ rows: [{ line, mod }], errors: [{ line, message }] }`. An error about the whole file has no
 * line. A mod holds only the fields that the file speaks of, so that importing it leaves the others as they are.
 */
export function readModSheet(text) {
  const sheet = readSheet(text, COLUMNS, REQUIRED);
  if (sheet.problem) return { rows: [], errors: [{ line: null, message: sheet.message }] };

  const prices = sheet.rows.flatMap(({ values }) => [values.priceMinInr, values.priceMaxInr]);
  const numbers = findDecimalMark(prices, sheet.separator);
  const isGiven = ([field, value]) => sheet.fields.includes(field) && value !== undefined;
  const lineOfName = new Map();
  const read = { rows: [], errors: [] };
  for (const { line, ...row } of sheet.rows) {
    const { mod, message } = readRow(row, numbers);
    const earlier = mod && lineOfName.get(modNameKey(mod.name));
    if (mod && !earlier) {
      lineOfName.set(modNameKey(mod.name), line);
      read.rows.push({ line, mod: Object.fromEntries(Object.entries(mod).filter(isGiven)) });
    } else {
      read.errors.push({ line, message: message ?? `Line ${earlier} has the same name. Give each mod its own.` });
    }
  }
  return read;
}
