import { draftsIn } from './drafts.js';
import { columnsWithMeanings } from './layout.js';
import { COLUMN_MEANINGS, COLUMN_UNITS, KIND_AMOUNTS } from './meanings.js';
import { tablesIn } from './tables.js';

const SAMPLES = 3;
const WORTH_READING = ['amount', 'credit', 'quantity', 'odometer', 'work', ...Object.keys(KIND_AMOUNTS)];

/**
 * @typedef {object} UnderstoodColumn What a column was taken for. `answers[id]` may be any of its `meanings`, and
 * `answers[unitId]` any of its `units`.
 * @property {string} id
 * @property {string} unitId
 * @property {number} position
 * @property {string} title
 * @property {string[]} samples
 * @property {string} meaning
 * @property {string[]} meanings
 * @property {string} [unit]
 * @property {string[]} [units]
 */
const describe = ({ id, unitId, position, title, cells, holds, meaning, unit }) => ({
  id,
  unitId,
  position,
  title,
  meaning,
  unit,
  samples: [...new Set(cells)].slice(0, SAMPLES).map((cell) => cell.slice(0, 40)),
  meanings: COLUMN_MEANINGS[holds],
  units: COLUMN_UNITS[meaning],
});

/** Someone's own sheet, or a statement. `sheetName` stands in for a title where it has none. */
export default function readSpreadsheet(rows, interview, sheetName = '') {
  const found = tablesIn(rows).map((table, index) => ({
    ...table,
    title: table.title || sheetName,
    columns: columnsWithMeanings(table, index, interview),
  }));
  const tables = found.filter(({ columns }) => columns);
  const columns = tables.flatMap((table) => table.columns);
  if (!tables.length) return { problem: found.length ? 'noDates' : 'empty' };
  const isWorthReading = ({ meaning, chosen, holds }) =>
    chosen || holds === 'figures' || WORTH_READING.includes(meaning);
  if (!columns.some(isWorthReading)) return { problem: 'noAmounts' };

  return {
    format: 'spreadsheet',
    drafts: found.flatMap((table) =>
      table.columns ? draftsIn(table) : table.body.map((row) => ({ row, reason: 'noDate' })),
    ),
    tables: tables.map((table) => ({ title: table.title.slice(0, 80), columns: table.columns.map(describe) })),
    unusedColumns: columns.flatMap(({ title, meaning }) => (title && meaning === 'ignore' ? title : [])),
  };
}
