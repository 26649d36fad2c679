// Apart from `prices`, so that the app does not download the sheet readers with it.
import { PRICED_FUELS, priceKey } from '../prices/index.js';
import { findState, searchCities } from '../regions/index.js';
import { findDateOrder, readCellDay, readCellFuel, readSheet } from '../sheets/index.js';
import { quoted, readPlace, readPrice } from './cells.js';

export { readPlace, readPrice };

const MAX_PLACES = 10_000;
const FUELS = Object.keys(PRICED_FUELS);
const PRICE_WORDS = '(retail|selling)*(prices?|rates?|rsp)?(in)?(rs|inr)?((per)?(l|ltr|lit(re|er)|kg|kwh|unit))?';
const DATE_IN_TITLE = /\d{1,4}(st|nd|rd|th)?[ ./-]([a-z]{3,9}|\d{1,2}),?[ ./-]\d{1,4}/i;

const priceTitle = (names) => new RegExp(`^(${names})${PRICE_WORDS}$`);

const COLUMNS = {
  state: ['State', /^state/, 'राज्य'],
  city: ['City', /^(nameof(the)?)?(city|town|district|location|place|or)+(name)?$/, 'शहर'],
  date: [
    'Date',
    /^(effective|price|revision)?(date|from)$/,
    /^as(on|of)(date)?$/,
    /^dateof/,
    'wef',
    /^(last)?updated(on|at)?$/,
    'fetchedAt',
    'तारीख',
  ],
  fuel: ['Fuel', 'fuel type', 'product', 'type', 'ईंधन'],
  petrol: ['Petrol', priceTitle('petrol|ms|पेट्रोल')],
  diesel: ['Diesel', priceTitle('diesel|hsd|डीजल')],
  cng: ['CNG', priceTitle('cng|सीएनजी')],
  lpg: ['LPG', priceTitle('(auto)?lpg|autogas|एलपीजी')],
  electric: ['Electricity', priceTitle('electric(ity)?|ev|बिजली')],
  price: ['Price', priceTitle('fuel|'), 'कीमत'],
};

const looksLikeDate = (cell) => /\D/.test(cell) && Boolean(readCellDay(cell));

/** @type {import('../sheets/columns.js').SheetFormat} */
export const PRICE_SHEET = {
  names: COLUMNS,
  looks: {
    date: looksLikeDate,
    state: (cell) => cell.length > 2 && findState(cell),
    city: (cell) => searchCities(cell, 1)[0]?.name.toLowerCase() === cell.toLowerCase(),
  },
};

/** A column that may say where or when. Left unread, it would make a town's old price its state's price today. */
function doubtfulColumn({ columns, fields, rows }) {
  const mayBeTowns = (samples) =>
    samples.every((cell) => !/\d/.test(cell)) && samples.length * 5 > Math.min(rows.length, 50);
  return columns.find(
    ({ field, title, samples }) =>
      !field &&
      ((!fields.includes('date') && samples.some(looksLikeDate)) ||
        (!fields.includes('city') && mayBeTowns(samples) && !/note|remark|source|code|unit|currency/i.test(title))),
  );
}

/** A row's prices, each `{ fuelType, value }` or `{ error }`. A zero under a fuel's own column means "not sold here". */
function pricesIn(values, hasFuelColumns) {
  const priceOf = (fuelType, cell) => ({ fuelType, ...readPrice(fuelType, cell) });
  if (hasFuelColumns) {
    return FUELS.filter((fuel) => !/^0([.,]0+)?$/.test(values[fuel])).map((fuel) => priceOf(fuel, values[fuel]));
  }
  const fuelType = readCellFuel(values.fuel.replace(/^ms$/i, 'petrol'));
  if (fuelType) return [priceOf(fuelType, values.price)];
  return [{ error: `${quoted(values.fuel)} is not a fuel. Use petrol, diesel, CNG, LPG or electricity.` }];
}

function readDate(cell, order, { today, undated }) {
  const value = cell ? readCellDay(cell, order) : undated;
  if (!value) return { error: `${quoted(cell)} is not a date. Write it like 31/01/2027.` };
  return value > today
    ? { error: `The date ${quoted(cell || value)} is in the future. Put the day first.` }
    : { value };
}

/** One price for each place and fuel: the latest. Two that differ on one day are both refused. */
function latestOf(prices, errors) {
  const byKey = new Map();
  for (const price of prices) {
    const rivals = byKey.get(priceKey(price));
    if (!rivals || price.date > rivals[0].date) byKey.set(priceKey(price), [price]);
    else if (price.date === rivals[0].date) rivals.push(price);
  }
  return [...byKey.values()].flatMap((rivals) => {
    const [first] = rivals;
    const other = rivals.find(({ pricePerUnit }) => pricePerUnit !== first.pricePerUnit);
    if (!other) return first;
    const subject = `${PRICED_FUELS[first.fuelType].name} in ${first.city || first.state}`;
    const message = `${subject} has different prices on lines ${first.line} and ${other.line}.`;
    rivals.forEach(({ line }) => errors.push({ line, message }));
    return [];
  });
}

/**
 * A CSV of fuel prices, with either a Fuel and a Price column or a column for each fuel. Gives `rows`, each
 * `{ line, state, city, isListed, fuelType, pricePerUnit, date }`, and `errors`, each `{ line, message }` with a null
 * line for the whole file. A price with no date takes the one in the file's title, or else `undated`. `columns`
 * gives the field at each position, where staff have said.
 */
export function readPriceSheet(text, { today, undated = today, columns }) {
  const refusal = (message) => ({ rows: [], errors: [{ line: null, message }] });
  const sheet = readSheet(text, COLUMNS, [], { looks: PRICE_SHEET.looks, chosen: columns });
  if (sheet.problem) return refusal(sheet.message);
  const has = (field) => sheet.fields.includes(field);
  const hasFuelColumns = FUELS.some(has);
  if (!has('state') && !has('city')) return refusal('The file needs a "State" column, a "City" column or both.');
  if (!hasFuelColumns && !(has('fuel') && has('price'))) {
    return refusal('The file needs a column for each fuel, such as "Petrol", or a "Fuel" and a "Price" column.');
  }
  const doubtful = !columns && doubtfulColumn(sheet);
  if (doubtful)
    return refusal(`The column ${quoted(doubtful.title)} may hold cities or dates. Say what it holds, or remove it.`);

  const { order } = findDateOrder(sheet.rows.map(({ values }) => values.date));
  const days = { today, undated: readCellDay(DATE_IN_TITLE.exec(sheet.title)?.[0] ?? '') ?? undated };
  const prices = [];
  const errors = [];
  const places = new Map();
  for (const { line, values, overflows } of sheet.rows) {
    const typedPlace = `${values.state}/${values.city}`;
    if (!places.has(typedPlace)) places.set(typedPlace, readPlace(values));
    if (places.size > MAX_PLACES) return refusal('The file names over 10,000 places. Split it into smaller files.');

    const place = places.get(typedPlace);
    const date = readDate(values.date, order, days);
    const read = pricesIn(values, hasFuelColumns).filter(({ value }) => value !== null);
    const messages = overflows
      ? ['The row has more cells than the header. Put any cell with a comma in quotes.']
      : [place, date, ...(read.length || hasFuelColumns ? read : [{ error: 'The row has no price.' }])].flatMap(
          ({ error }) => error ?? [],
        );
    errors.push(...messages.map((message) => ({ line, message })));
    if (messages.length) continue;
    prices.push(
      ...read.map(({ fuelType, value }) => ({ line, ...place.value, fuelType, pricePerUnit: value, date: date.value })),
    );
  }
  if (!prices.length && !errors.length) return refusal('The file has no prices.');
  return { rows: latestOf(prices, errors), errors: errors.sort((a, b) => a.line - b.line) };
}
