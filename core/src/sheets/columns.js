import { searchKey } from '../input/index.js';
import { readRows, ROWS_ABOVE_HEADER, SHEET_PROBLEMS } from './rows.js';

const SAMPLE_ROWS = 50;
const SAMPLE_CHARACTERS = 200_000;
const TOTAL =
  /^(([a-z]{3,9}[ -]?)?totals?( (spent|amount|cost|expenses?))?|sum|कुल( योग| खर्च)?|योग|மொத்தம்|மொத்த(ச்)? செலவு) ?:?$/i;

/** A column's name as it is matched: whole, and without what it has in brackets, such as a unit. */
function keysOf(cell) {
  const name = cell.slice(0, 80);
  return [searchKey(name), searchKey(name.replace(/[([].*/, ''))];
}

/**
 * The position of each field in a header. `names` maps a field to its column's possible names, the likeliest first;
 * case, spacing and punctuation are ignored. A name may be a pattern for what is left. No column serves two fields.
 */
export function findColumns(cells, names) {
  const keys = cells.map(keysOf);
  const positions = {};
  for (const [field, choices] of Object.entries(names)) {
    for (const choice of choices) {
      const wanted = choice instanceof RegExp ? choice : new RegExp(`^${searchKey(choice)}$`);
      const position = keys.findIndex((pair) => pair.some((key) => key && wanted.test(key)));
      if (position < 0) continue;
      positions[field] = position;
      keys[position] = [];
      break;
    }
  }
  return positions;
}

/** The row that names the most columns, below any title rows: `{ title, header, positions, body }`. */
export function findTable(rows, names) {
  const found = rows.slice(0, ROWS_ABOVE_HEADER).map(({ cells }) => findColumns(cells, names));
  const counts = found.map((positions) => Object.keys(positions).length);
  const widths = found.map((_, row) => rows[row].cells.filter(Boolean).length);
  const scores = counts.some(Boolean) ? counts : widths;
  const index = scores.indexOf(Math.max(...scores));
  const header = rows[index];
  const repeatsHeader = ({ cells }) => header.cells.every((cell, position) => cell === cells[position]);
  const above = rows.slice(0, index).flatMap(({ cells }) => cells.filter(Boolean));
  const body = rows.slice(index + 1).filter((row) => !repeatsHeader(row));
  return { title: above.join(' ').slice(0, 300), header, positions: found[index], body };
}

/** A row's cells by field. A field with no column, like a cell that the row lacks, is ''. */
export function valuesOf({ cells }, positions, fields = Object.keys(positions)) {
  const values = {};
  for (const field of fields) values[field] = cells[positions[field]] ?? '';
  return values;
}

export const isTotalsRow = ({ cells }) => TOTAL.test(cells.find((cell) => /^[^\d₹]/.test(cell)) ?? '');

/** A test for rows with more cells than their table, as an unquoted 1,200 leaves: their later cells have slid. */
export function overflowTest({ header, body }) {
  const width = header.cells.length;
  const usual = body.reduce((least, { cells }) => (cells.length < width ? least : Math.min(least, cells.length)), 1e9);
  return ({ cells }) => cells.length > width && (cells.length > usual || cells.slice(width).some(Boolean));
}

/**
 * @typedef {object} SheetFormat
 * @property {Record<string, (string | RegExp)[]>} names As for findColumns. A field's first name is the one to show.
 * @property {Record<string, (cell: string) => boolean>} [looks] How a field's cells look, under a title that we lack.
 *
 * @typedef {{ position: number, title: string, samples: string[], field: string }} SheetColumn `field` may be ''.
 */

/** @returns {SheetColumn[]} */
function columnsIn({ header, positions, body }, { names, looks = {} }, chosen) {
  const columns = header.cells.map((title, position) => {
    const cells = body.slice(0, SAMPLE_ROWS).flatMap((row) => row.cells[position]?.slice(0, 60) || []);
    const isHere = (field) => (chosen ? chosen[position] === field : positions[field] === position);
    return { position, title, samples: [...new Set(cells)], field: Object.keys(names).find(isHere) ?? '' };
  });
  for (const [field, test] of chosen ? [] : Object.entries(looks)) {
    const alike = columns.filter(
      (column) => !column.field && column.samples.filter(test).length * 2 > column.samples.length,
    );
    if (alike.length === 1 && !(field in positions)) alike[0].field = field;
  }
  return columns;
}

/** What a file's `columns` would be taken for, with a few samples, and the name of each of its format's `fields`. */
export function describeSheet(text, format) {
  const { rows } = readRows(text.slice(0, SAMPLE_CHARACTERS));
  const columns = rows ? columnsIn(findTable(rows, format.names), format) : [];
  return {
    columns: columns.map((column) => ({ ...column, samples: column.samples.slice(0, 2) })),
    fields: Object.fromEntries(Object.entries(format.names).map(([field, [name]]) => [field, name])),
  };
}

/**
 * A file with one table, as `{ rows: [{ line, values, overflows }], columns, fields, separator, title }`, less totals
 * rows. `fields` lists those that were found, and `title` is the text above the header. `chosen` gives each position's
 * field instead of the titles. A file that cannot be read, or that lacks a `required` field, gives `{ problem, message }`.
 */
export function readSheet(text, names, required = [], { looks, chosen } = {}) {
  const refusal = (problem, message = SHEET_PROBLEMS[problem]) => ({ problem, message });
  const { problem, rows, separator } = readRows(text);
  if (problem) return refusal(problem);

  const table = findTable(rows, names);
  const columns = columnsIn(table, { names, looks }, chosen);
  const positions = Object.fromEntries(
    columns.filter(({ field }) => field).map(({ field, position }) => [field, position]),
  );
  const missing = required.filter((field) => !(field in positions)).map((field) => `"${names[field][0]}"`);
  if (missing.length)
    return refusal('missingColumns', `The file needs a column named ${missing.join(', and one named ')}.`);

  const overflows = overflowTest(table);
  const read = table.body
    .filter(({ cells }) => !isTotalsRow({ cells: cells.filter(Boolean).slice(0, 1) }))
    .map((row) => ({
      line: row.line,
      values: valuesOf(row, positions, Object.keys(names)),
      overflows: overflows(row),
    }));
  if (!read.length) return refusal('empty');
  return { rows: read, columns, fields: Object.keys(positions), separator, title: table.title };
}
