// Apart from `mods`, so that the app does not download the sheet readers with it.
import { findMake } from '../catalogue/index.js';
import { categoryName, checkMod, findCategory, MOD_CATEGORIES, modNameKey } from '../mods/index.js';
import { findDecimalMark, isBlankCell, readCellNumber, readSheet, writeSheet } from '../sheets/index.js';
import { joinFits, readFits } from './readFits.js';
import { readSellers } from './readSellers.js';
import { createMakeSettler } from './unlistedMakes.js';

const LONGEST_CELL = 12_000;
const priceNames = (words) => new RegExp(`^((${words})price|price(${words})|(${words}))(inr|rs)?$`);

const COLUMNS = {
  name: ['Name', /^(mod|part|product|item)(name)?$/, 'Title'],
  category: ['Category'],
  priceMinInr: ['Lowest price', priceNames('lowest|low|min|minimum|from')],
  priceMaxInr: ['Highest price', priceNames('highest|high|max|maximum|to')],
  fits: ['Fits', 'Fit', 'Fitment', /^compatib/, 'Vehicles', 'Vehicle type', 'Vehicle'],
  sellerLinks: [
    'Sellers',
    'Seller links',
    'Seller link',
    'Links',
    'Link',
    /^(seller|product|buy)?(url|link)s?$/,
    'Seller',
  ],
  description: ['Description', 'Details'],
  active: ['Listed', 'Active', 'Status'],
  rtoCaution: ['RTO caution'],
  needsEngine: ['Needs engine', 'Needs an engine'],
};
const REQUIRED = ['name', 'category', 'priceMinInr', 'priceMaxInr'];

/** @type {import('../sheets/columns.js').SheetFormat} */
export const MOD_SHEET = {
  names: {
    ...COLUMNS,
    make: ['Make', /^(vehicle|car|bike)(make|brand)$/],
    model: ['Model', /^(vehicle|car|bike)?models?$/],
    sellerName: ['Seller name', 'Seller', 'Shop', 'Store', 'Vendor'],
  },
  looks: { make: findMake },
};

export const modSheetTemplate = () => writeSheet([Object.values(COLUMNS).map(([name]) => name)]);

function readPrice(cell, { numbers: { mark, doubt } }) {
  const { value, problem } = readCellNumber(cell, mark);
  // No part costs ₹1.20, so "1,200" is safe in any file. "25.000" is not.
  const isInDoubt = doubt && /\d\.\d{3}(?!\d)/.test(cell);
  return problem || isInDoubt ? { message: 'Write it as a number, such as 1200 or 1,200.50' } : { value };
}

function readYesOrNo(cell) {
  if (/^(y|yes|true|1|listed|active)$/i.test(cell)) return { value: true };
  return /^(n|no|false|0|retired|inactive)$/i.test(cell) ? { value: false } : { message: 'Write yes or no' };
}

const readWords = (cell) =>
  cell.includes('\ufffd') ? { message: 'A letter was lost. Save the sheet as "CSV UTF-8"' } : { value: cell };

const READERS = {
  priceMinInr: readPrice,
  priceMaxInr: readPrice,
  active: readYesOrNo,
  rtoCaution: readYesOrNo,
  needsEngine: readYesOrNo,
  sellerLinks: (cell) => ({ value: readSellers(cell) }),
  category(cell) {
    const value = findCategory(cell);
    return value ? { value } : { message: `Must be one of ${MOD_CATEGORIES.map(categoryName).join(', ')}` };
  },
  fits(cell, { settleMakes }) {
    const { value: typed, unread } = readFits(cell);
    if (!typed) return { message: `Write ${quoted(unread)} as type / make / model, such as Car / Tata / Nexon` };
    const { value, question } = settleMakes(typed);
    if (value) return { value };
    const advice = question.suggestion
      ? `It may be a misspelling of ${question.suggestion}`
      : 'Say whether it is a new one';
    return { question, message: `${quoted(question.make)} is not a make that we know. ${advice}` };
  },
};

function readCell(field, cell, context) {
  if (isBlankCell(cell)) return {};
  if (cell.length > LONGEST_CELL) return { message: 'This cell is too long' };
  return (READERS[field] ?? readWords)(cell, context);
}

const quoted = (cell) => `"${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}"`;

/** A row's cells, with those of separate columns for the make, the model and the seller's name joined in. */
function cellsOf({ make, model, sellerName, ...cells }) {
  const filled = (cell) => (isBlankCell(cell) ? '' : cell.slice(0, LONGEST_CELL + 1));
  return {
    ...cells,
    fits: joinFits({ fits: filled(cells.fits), make: filled(make), model: filled(model) }),
    sellerLinks: `${filled(sellerName)} ${filled(cells.sellerLinks)}`.trim(),
  };
}

const messageOf = (faults, cells = {}) =>
  Object.keys(COLUMNS)
    .filter((field) => faults[field])
    .map((field) => `${COLUMNS[field][0]}${cells[field] ? ` ${quoted(cells[field])}` : ''}: ${faults[field]}.`)
    .join(' ');

/** Checks the fields that a row gives, over those that its mod has. Gives only the former, or the `faults`. */
function checked(given, stored = {}) {
  // A single price moves as one.
  const highest =
    stored.priceMaxInr > stored.priceMinInr ? stored.priceMaxInr : (given.priceMinInr ?? stored.priceMaxInr);
  const fields = { priceMaxInr: highest, ...given };
  const { data, error } = checkMod({ ...stored, ...fields });
  if (error)
    return { faults: Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]).reverse()) };
  return { mod: Object.fromEntries(Object.keys(fields).map((field) => [field, data[field] ?? fields[field]])) };
}

/** What a row with blank cells makes of the mod that it names: `{ mod }`, or an error's `{ message }`. */
export function completeMod(given, stored) {
  const { mod, faults } = checked(given, stored);
  return mod ? { mod } : { message: messageOf(faults) };
}

function readRow({ values, overflows }, context) {
  if (overflows) return { message: 'This row has more cells than the header. Put quotes around cells such as 1,200.' };
  const cells = cellsOf(values);
  const read = Object.entries(cells).map(([field, cell]) => [field, readCell(field, cell, context)]);
  const part = (name) =>
    Object.fromEntries(read.flatMap(([field, result]) => (name in result ? [[field, result[name]]] : [])));
  const given = part('value');
  const unread = part('message');
  const { mod, faults = {} } = checked(given);
  if (isBlankCell(cells.priceMaxInr)) delete faults.priceMaxInr;

  const message = messageOf({ ...faults, ...unread }, cells);
  const isPartial = given.name && !messageOf(unread) && [...REQUIRED, 'fits'].some((field) => !(field in given));
  return {
    ...(message ? { message } : { mod }),
    question: part('question').fits,
    given: isPartial ? given : undefined,
  };
}

/**
 * A catalogue file, as `{ rows: [{ line, mod }], errors: [{ line, message, question? }] }`. An error about the whole
 * file has no line. A mod holds only the fields that its row fills, so that importing it leaves the others as they are.
 * Rows are judged as new mods; any that lacks what a new one needs is also in `partial`, as `{ line, given }`, for
 * `completeMod`.
 * @param {object} [answers] `columns` gives the field at each position. The rest are as for createMakeSettler.
 */
export function readModSheet(text, { columns, makes, catalogueMakes } = {}) {
  const sheet = readSheet(text, MOD_SHEET.names, REQUIRED, { looks: MOD_SHEET.looks, chosen: columns });
  if (sheet.problem) return { rows: [], errors: [{ line: null, message: sheet.message }] };

  const prices = sheet.rows.flatMap(({ values }) => [values.priceMinInr, values.priceMaxInr]);
  const context = {
    numbers: findDecimalMark(prices, sheet.separator),
    settleMakes: createMakeSettler(makes, catalogueMakes),
  };
  const lineOfName = new Map();
  const read = { rows: [], errors: [] };
  for (const { line, ...row } of sheet.rows) {
    const { mod, given, message, question } = readRow(row, context);
    const key = (mod ?? given) && modNameKey((mod ?? given).name);
    if (lineOfName.has(key)) {
      read.errors.push({ line, message: `Line ${lineOfName.get(key)} has the same name. Give each mod its own.` });
      continue;
    }
    if (key) lineOfName.set(key, line);
    if (given) (read.partial ??= []).push({ line, given });
    if (mod) read.rows.push({ line, mod });
    else read.errors.push({ line, message, question });
  }
  return read;
}
