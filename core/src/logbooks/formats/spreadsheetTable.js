import { findTable, readCellDay, readCellNumber } from '../../sheets/index.js';
import { COLUMNS } from './spreadsheetNames.js';

const SAMPLE_ROWS = 200;

export const numberIn = (cell) => readCellNumber(cell).value ?? readCellNumber(cell, 'comma').value;
const isNumber = (cell) => numberIn(cell) != null;
export const isDate = (cell) => !isNumber(cell) && Boolean(readCellDay(cell));
export const mostly = (items, test) => items.filter(test).length > items.length / 2;

/** A sheet whose header has no name that we know starts at its first dated row, and may have no header at all. */
function tableIn(rows) {
  // With its sign gone, "₹/L" would be taken for litres.
  const worded = rows.map((row, index) =>
    index < 30 ? { ...row, cells: row.cells.map((cell) => cell.replace(/^₹(?= ?\/| per|$)/, 'Rs')) } : row,
  );
  const table = findTable(worded, COLUMNS);
  if (Object.keys(table.positions).length && !table.header.cells.some(isDate)) return table;
  const start = Math.max(
    0,
    rows.findIndex(({ cells }) => cells.some(isDate) && cells.some(isNumber)),
  );
  return { header: rows[start - 1] ?? { cells: rows[0].cells.map(() => '') }, positions: {}, body: rows.slice(start) };
}

/** A sheet's table, and its `columns`: `{ position, title, isNumeric }` with a sample of filled `rows` and their `cells`. */
export function describeTable(sheetRows) {
  const table = tableIn(sheetRows);
  const { header, body } = table;
  const width = Math.max(header.cells.length, ...body.slice(0, SAMPLE_ROWS).map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, position) => {
    const rows = body.filter(({ cells }) => cells[position] && cells[position] !== '-').slice(0, SAMPLE_ROWS);
    const cells = rows.map((row) => row.cells[position]);
    return { position, rows, cells, title: header.cells[position] ?? '', isNumeric: mostly(cells, isNumber) };
  });
  return { ...table, columns };
}
