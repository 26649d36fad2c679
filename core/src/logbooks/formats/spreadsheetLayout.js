// Works out what the columns of someone's own sheet are: by name, then by content, and last by asking.
import { searchKey } from '../../input/index.js';
import { findColumns, readCellFuel } from '../../sheets/index.js';
import { categoryNamedIn } from '../words.js';
import { COLUMNS, KIND_COLUMN } from './spreadsheetNames.js';
import { describeTable, isDate, mostly, numberIn } from './spreadsheetTable.js';

const WORD_FIELDS = ['category', 'work', 'label', 'place'];

/** A column called "KM" holds either readings, which are large or keep one direction, or each stretch's distance. */
function holdsReadings({ cells }) {
  const values = cells.map(numberIn).filter(Boolean);
  const rises = values.slice(1).filter((value, index) => value >= values[index]).length;
  const steps = values.length - 1;
  const keepsDirection = Math.max(rises, steps - rises) >= 0.9 * steps;
  return mostly(values, (value) => value >= 1000) || (keepsDirection && (steps >= 4 || Math.max(...values) >= 1000));
}

/** A column called "Petrol" beside an amount holds litres if the two give a believable price. */
const holdsQuantity = ({ rows, position }, amountAt) =>
  mostly(rows, ({ cells }) => {
    const price = numberIn(cells[amountAt] ?? '') / numberIn(cells[position]);
    return price >= 40 && price <= 200;
  });

const kindOf = ({ title }) => (KIND_COLUMN.test(searchKey(title.slice(0, 80))) ? categoryNamedIn(title) : undefined);

const isNamedAmount = ({ title }) => 'amount' in findColumns([title], { amount: COLUMNS.amount });

/**
 * The table with its `positions`, the `splits` (columns that each hold one category's amounts), whether rows have an
 * amount besides those (`hasOwnAmount`), and the titles of `unused` columns; or a `problem`.
 */
export function findLayout(rows, ask) {
  const { columns, ...table } = describeTable(rows);
  if (!table.body.length) return { problem: 'empty' };

  const at = table.positions;
  const has = (field) => at[field] !== undefined;
  const move = (from, to) => Object.assign(at, { [to]: at[to] ?? at[from], [from]: undefined });
  const free = () => columns.filter(({ position, cells }) => cells.length && !Object.values(at).includes(position));
  const numeric = () => free().filter(({ isNumeric }) => isNumeric);
  const optionOf = ({ position, title, cells }) => ({ value: position, label: title, example: cells[0] });

  if (!has('date')) {
    const dated = free().filter(({ cells }) => mostly(cells, isDate));
    if (!dated.length) return { problem: 'noDates' };
    at.date = dated.length > 1 ? ask('dateColumn', dated.map(optionOf)) : dated[0].position;
  }

  // Names such as "Service", "Expense", "KM" and "Fuel" mean different things in different sheets.
  for (const field of WORD_FIELDS) if (columns[at[field]]?.isNumeric) at[field] = undefined;
  if (has('amount') && mostly(columns[at.amount].cells, (cell) => !/[\d०-९]/.test(cell))) move('amount', 'label');
  if (has('distance') && holdsReadings(columns[at.distance])) move('distance', 'odometer');
  at.distance = undefined;
  const fuelColumn = free().find((column) => kindOf(column) === 'fuel');
  if (fuelColumn?.cells.some(readCellFuel)) at.fuel ??= fuelColumn.position;
  else if (fuelColumn && holdsQuantity(fuelColumn, at.amount ?? at.price)) at.quantity ??= fuelColumn.position;
  at.label ??= free().find(({ cells }) => mostly(cells, categoryNamedIn))?.position;

  const kinds = numeric().filter(kindOf);
  const hasFuelKind = kinds.includes(fuelColumn);
  const isFuelRival = has('amount') && hasFuelKind && kinds.length === 1;
  const splits = isFuelRival ? [] : kinds;
  // Beside a column for each kind, an amount is their total.
  const isAllSplit = !isFuelRival && (hasFuelKind || (kinds.length > 1 && !has('quantity')));
  const rivals = numeric().filter((column) => isNamedAmount(column) || (isFuelRival && column === fuelColumn));
  if (isAllSplit) at.amount = undefined;
  else if (has('amount') && rivals.length)
    at.amount = ask('amountColumn', [columns[at.amount], ...rivals].map(optionOf));

  if (has('price')) {
    const askPrice = () => ask('priceIs', ['total', 'perUnit'], { column: columns[at.price].title });
    const isTotal = !has('amount') && !isAllSplit && (!has('quantity') || has('unitPrice') || askPrice() === 'total');
    move('price', isTotal ? 'amount' : 'unitPrice');
  }
  const hasOwnAmount = () => has('amount') || (!isAllSplit && has('unitPrice') && has('quantity'));
  if (!hasOwnAmount() && !splits.length) {
    if (!numeric().length) return { problem: 'noAmounts' };
    at.amount = ask('amountColumn', numeric().map(optionOf));
  }

  return {
    ...table,
    splits: splits.map((column) => ({ ...column, category: kindOf(column) })),
    hasOwnAmount: hasOwnAmount(),
    unused: free().flatMap((column) => (column.title && !splits.includes(column) ? column.title : [])),
  };
}
