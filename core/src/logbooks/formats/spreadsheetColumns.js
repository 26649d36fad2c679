// Works out what the columns of someone's own sheet are: by name, then by content, and last by asking.
import { findTable, readCellDay, readCellFuel, readCellNumber } from '../../sheets/index.js';
import { categoryNamedIn } from '../words.js';

const SAMPLE_ROWS = 200;
const FUEL = '(fuel|petrol|diesel|cng|lpg|gas)';
const UNIT = '(l|ltrs?|lts?|lit(re|er)s?|kgs?|kwh|(us|uk)?gal(lons?)?)';
const RUPEES = '(in)?(rs|inr|rupees)';

export const COLUMNS = {
  date: ['date', 'तारीख', 'दिनांक', 'tarikh', 'dt', /^(?!due|next|expiry).*date$/, /^date(?!added)/, 'timestamp'],
  unitPrice: [
    new RegExp(`^${FUEL}?(price|cost|rate|rs|inr)(per)?(${UNIT}|unit)$`),
    new RegExp(`^${FUEL}?rate(${RUPEES})?$`),
    'unit price',
    'रेट',
    'भाव',
    'दर',
  ],
  quantity: [
    new RegExp(`^(total|noof|${FUEL}|qty|quantity|volume)?(filled)?(in)?${UNIT}(filled)?$`),
    new RegExp(`^${FUEL}?(qty|quantity|volume|vol|units)$`),
    new RegExp(`^${FUEL}(filled|consumed)$`),
    'लीटर',
    'मात्रा',
  ],
  amount: [
    new RegExp(`^total(amount|amt|cost|price|paid)(${RUPEES})?$`),
    new RegExp(`^(bill)?(amount|amt|cost)(paid|spent)?(${RUPEES})?$`),
    new RegExp(`^(total|paid|spent|spend|expenses?|debit|charges?|bill)?(${RUPEES})?$`),
    'राशि',
    'रकम',
    'खर्च',
    'रुपये',
    'kharcha',
  ],
  price: [new RegExp(`^${FUEL}?price(${RUPEES})?$`), 'कीमत'],
  odometer: [
    /^(current)?odo/,
    /^(kms?|meter|metre|speedometer)?reading(kms?)?$/,
    'meter',
    'closing km',
    'end km',
    'ओडोमीटर',
    'रीडिंग',
    'मीटर',
    'मीटर रीडिंग',
  ],
  distance: [/^(total)?(kms?|kilomet(er|re)s?|miles)$/, 'mileage', 'किमी', 'किलोमीटर'],
  fuel: ['fuel type', 'type of fuel'],
  category: ['category', 'expense type', 'type of expense', 'type', 'head', 'kind', 'श्रेणी', 'प्रकार', 'मद'],
  work: ['work done', 'service type', 'type of service', 'services', 'service done', 'work', 'job'],
  label: ['description', 'particulars', 'item', 'title', 'details', 'purpose', 'narration', 'विवरण'],
  note: [/^(notes?|remarks?|comments?|memo)$/, 'नोट', 'टिप्पणी'],
  place: [
    'workshop',
    'garage',
    /^servicecent/,
    'vendor',
    /^(petrol|fuel|gas)?(pump|bunk|station)$/,
    'place',
    'location',
  ],
  full: [/^(is)?(full(tank|fill)?|tankfull|fill(ed)?(tofull|up|(the)?tank(completely)?))$/, 'फुल टैंक'],
  partial: [/^partial/],
  missed: [/^missed/],
  vehicle: [/^(vehicle|car|bike)(name|no|number)?$/, 'गाड़ी', 'वाहन'],
};

const numberIn = (cell) => readCellNumber(cell).value ?? readCellNumber(cell, 'comma').value;
const isNumber = (cell) => numberIn(cell) != null;
const isDate = (cell) => !isNumber(cell) && Boolean(readCellDay(cell));
const mostly = (items, test) => items.filter(test).length > items.length / 2;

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

/** A column called "KM" holds either readings, which are large or keep one direction, or each stretch's distance. */
function holdsReadings({ cells }) {
  const values = cells.map(numberIn).filter(Boolean);
  const rises = values.slice(1).filter((value, index) => value >= values[index]).length;
  const steps = values.length - 1;
  const keepsDirection = Math.max(rises, steps - rises) >= 0.9 * steps;
  return mostly(values, (value) => value >= 1000) || (keepsDirection && (steps >= 4 || Math.max(...values) >= 1000));
}

/** A column called "Petrol" beside an amount holds litres if the two give a believable price. */
const holdsQuantity = (body, position, amountAt) =>
  mostly(body.filter(({ cells }) => cells[position]).slice(0, SAMPLE_ROWS), ({ cells }) => {
    const price = numberIn(cells[amountAt] ?? '') / numberIn(cells[position]);
    return price >= 40 && price <= 200;
  });

/**
 * The table with its `positions`, the `splits` (columns that each hold one category's amounts) and the titles of
 * `unused` columns; or a `problem`.
 */
export function findLayout(rows, ask) {
  const table = tableIn(rows);
  const { header, body, positions: at } = table;
  const sample = body.slice(0, SAMPLE_ROWS);
  const width = Math.max(header.cells.length, ...sample.map(({ cells }) => cells.length));
  const columns = Array.from({ length: width }, (_, position) => {
    const cells = body
      .map((row) => row.cells[position])
      .filter((cell) => cell && cell !== '-')
      .slice(0, SAMPLE_ROWS);
    return { position, cells, title: header.cells[position] ?? '', isNumeric: mostly(cells, isNumber) };
  });
  const free = () => columns.filter(({ position, cells }) => cells.length && !Object.values(at).includes(position));
  const numeric = () => free().filter(({ isNumeric }) => isNumeric);
  const has = (field) => at[field] !== undefined;
  const move = (from, to) => ([at[to], at[from]] = [at[to] ?? at[from], undefined]);
  const pick = (id, choices) =>
    ask(
      id,
      choices.map(({ position, title, cells }) => ({ value: position, label: title, example: cells[0] })),
    );
  if (!body.length) return { problem: 'empty' };

  if (!has('date')) {
    const dated = free().filter(({ cells }) => mostly(cells, isDate));
    if (!dated.length) return { problem: 'noDates' };
    at.date = dated.length > 1 ? pick('dateColumn', dated) : dated[0].position;
  }
  if (columns[at.amount]?.cells.length && !columns[at.amount].cells.some((cell) => /\d/.test(cell)))
    move('amount', 'label');
  if (has('distance')) move('distance', holdsReadings(columns[at.distance]) ? 'odometer' : 'distance');

  const fuelColumn = free().find(({ title }) => categoryNamedIn(title) === 'fuel');
  if (fuelColumn?.cells.some(readCellFuel)) at.fuel ??= fuelColumn.position;
  else if (fuelColumn && holdsQuantity(body, fuelColumn.position, at.amount)) at.quantity ??= fuelColumn.position;

  const splits = numeric()
    .filter(
      ({ title }) =>
        !/econom|effici|consum|average|avg|level|due|next|\/|\b(id|no|km|per)\b/i.test(title.replace(/_/g, ' ')),
    )
    .flatMap((column) => (categoryNamedIn(column.title) ? { ...column, category: categoryNamedIn(column.title) } : []))
    // Beside an amount, a tax or "other" column is a part of that amount.
    .filter(({ category }, _, all) => !has('amount') || category !== 'other' || all.length > 1);
  const isAllSplit = splits.some(({ category }) => category === 'fuel') || (splits.length > 1 && !has('quantity'));

  if (isAllSplit) at.amount = undefined;
  if (has('price')) {
    const couldBeTotal = !has('amount') && !isAllSplit;
    const about = { example: columns[at.price].cells[0], column: columns[at.price].title };
    const isTotal =
      couldBeTotal && (!has('quantity') || has('unitPrice') || ask('priceIs', ['total', 'perUnit'], about) === 'total');
    move('price', isTotal ? 'amount' : 'unitPrice');
  }
  const hasOwnAmount = () => has('amount') || (!isAllSplit && has('unitPrice') && has('quantity'));
  if (!hasOwnAmount() && !splits.length) {
    if (!numeric().length) return { problem: 'noAmounts' };
    at.amount = pick('amountColumn', numeric());
  }

  const unused = free().filter(({ title, position }) => title && !splits.some((split) => split.position === position));
  return { ...table, splits, hasOwnAmount: hasOwnAmount(), unused: unused.map(({ title }) => title) };
}
