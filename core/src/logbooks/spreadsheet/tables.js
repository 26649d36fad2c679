// Finds the tables in someone's own sheet: one below another, or side by side.
import { isBlankCell, ROWS_ABOVE_HEADER } from '../../sheets/index.js';
import { isDate, isNumber, mostly } from '../samples.js';
import { figureMeaning, flagMeaning, namesAmount, namesDate, wordMeaning, wordsOf } from './titles.js';

const SAMPLE_ROWS = 200;
const MAX_TABLES = 100;
// Fewer dated rows than this, above a header, are a statement's opening lines.
const ROWS_FOR_TABLE = 3;

/**
 * @typedef {object} Table
 * @property {string} title The text above its header.
 * @property {{ line: number, cells: string[] }} header
 * @property {{ line: number, cells: string[] }[]} body
 * @property {Column[]} columns Those that have anything in them.
 *
 * @typedef {object} Column
 * @property {number} position
 * @property {string} title
 * @property {string} words The title, as `wordsOf` gives it.
 * @property {object[]} rows A sample of the rows that fill it.
 * @property {string[]} cells What those rows have in it.
 * @property {'dates' | 'figures' | 'words'} holds
 */

const filled = ({ cells }) => cells.filter(Boolean);
const isValue = (cell) => /[\d०-९௦-௯０-９]/.test(cell) && (isNumber(cell) || isDate(cell));
const isEntry = ({ cells }) => cells.some(isDate) && cells.some(isNumber);
const isAllWords = (row) => !row.cells.some((cell) => /^\d[\d\s.,/:-]*$/.test(cell)) && !row.cells.some(isValue);
const couldBeHeader = (row) => isAllWords(row) && filled(row).length > 1;
const isKnownTitle = (words) => Boolean(figureMeaning(words) ?? wordMeaning(words)) || namesAmount(words);
const textOf = (rows) => rows.flatMap(filled).join(' ').slice(0, 2000);

function isHeader(row, next) {
  if (!couldBeHeader(row)) return false;
  const titles = filled(row).map(wordsOf);
  const hasDate = titles.some((words) => words.length < 30 && (namesDate(words) || words === 'year'));
  return hasDate && (titles.some(isKnownTitle) || Boolean(next?.cells.some(isValue)));
}

/** Where each table's header is. A first table whose titles we do not know starts at its first entry. */
function headerIndexes(rows) {
  const named = [...rows.keys()].filter((index) => isHeader(rows[index], rows[index + 1]));
  const above = rows.slice(0, Math.min(named[0] ?? Infinity, ROWS_ABOVE_HEADER + ROWS_FOR_TABLE));
  if (named.length && above.filter(isEntry).length < ROWS_FOR_TABLE) return named;
  const firstEntry = above.findIndex(isEntry);
  return [
    (firstEntry < 0
      ? Math.max(
          1,
          above.findIndex((row) => !isAllWords(row)),
        )
      : firstEntry) - 1,
    ...named,
  ];
}

/** A second row of titles, such as the units, belongs to the header. */
function withWholeHeader({ header, body }) {
  if (body.length < 2 || !couldBeHeader(body[0]) || /\d|^\W*$/.test(textOf([body[0]]))) return { header, body };
  const cells = body[0].cells.map((cell, position) => `${header.cells[position] ?? ''} ${cell}`.trim());
  return { header: { ...header, cells: [...cells, ...header.cells.slice(cells.length)] }, body: body.slice(1) };
}

function stackedTables(rows) {
  const indexes = headerIndexes(rows);
  const tables = [];
  let titleRows = rows.slice(0, Math.max(0, indexes[0]));
  for (const [order, index] of indexes.entries()) {
    const header = rows[index] ?? { cells: rows[0].cells.map(() => '') };
    const body = rows.slice(index + 1, indexes[order + 1]);
    const last = tables.at(-1);
    if (last && (textOf([header]) === textOf([last.header]) || tables.length === MAX_TABLES)) {
      body.forEach((row) => last.body.push(row));
      continue;
    }
    while (last?.body.length && filled(last.body.at(-1)).length === 1) titleRows.unshift(last.body.pop());
    tables.push({ title: textOf(titleRows), header, body });
    titleRows = [];
  }
  return tables.map((table) => ({ ...table, ...withWholeHeader(table) }));
}

function columnsOf({ header, body }) {
  const width = Math.max(header.cells.length, ...body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  // A row with one cell is a heading or a footnote.
  const entries = body.filter((row) => filled(row).length > 1);
  return Array.from({ length: width }, (_, position) => {
    const rows = [];
    for (const row of entries) {
      if (row.cells[position] && !isBlankCell(row.cells[position]) && rows.push(row) === SAMPLE_ROWS) break;
    }
    const cells = rows.map((row) => row.cells[position]);
    const title = header.cells[position] ?? '';
    const holds = (mostly(cells, isNumber) && 'figures') || (mostly(cells, isDate) && 'dates') || 'words';
    return { position, title, words: wordsOf(title), rows, cells, holds };
  });
}

/** Splits at an empty column, or at a repeated title of the dates, where both sides have dates and figures. */
function sideBySide(table) {
  const columns = columnsOf(table);
  const isTable = (part) => ['dates', 'figures'].every((wanted) => part.some(({ holds }) => holds === wanted));
  const parts = [[]];
  for (const column of columns) {
    const isGap = !column.title && !column.cells.length;
    const repeatsDate = column.holds === 'dates' && parts.at(-1).some(({ title }) => title && title === column.title);
    if ((isGap || repeatsDate) && isTable(parts.at(-1)) && isTable(columns.slice(column.position))) parts.push([]);
    // An empty "Partial" still says that every fill was full.
    if (column.cells.length || flagMeaning(column.words) === 'partial') parts.at(-1).push(column);
  }
  const rowsIn = (part) => table.body.filter(({ cells }) => part.some(({ position }) => cells[position]));
  return parts.map((part) => ({ ...table, columns: part, body: parts.length > 1 ? rowsIn(part) : table.body }));
}

/** @returns {Table[]} */
export const tablesIn = (rows) =>
  stackedTables(rows)
    .filter(({ body }) => body.length)
    .flatMap(sideBySide);
