// Works out what a table's columns are: each by itself, then by how their figures fit together, and last by asking.
import { readCellNumber } from '../../sheets/index.js';
import { meaningOf } from '../kinds.js';
import { medianOf, mostly, numberIn } from '../samples.js';
import { distanceUnitIn, volumeUnitIn } from '../words.js';
import { hasRatio, holdsReadings, isProductOf, isSumOf, standsAlone, valuesIn, variesWith } from './evidence.js';
import { firstLookAt } from './firstLook.js';
import { COLUMN_MEANINGS, COLUMN_UNITS, KIND_AMOUNTS } from './meanings.js';
import { dateRank, namesMoney } from './titles.js';

const RUPEES_A_LITRE = [40, 200];
const KM_A_LITRE = [5, 90];
// More columns of unknown figures than this are not searched for a product, which takes the cube of their number.
const MAX_FACTORS = 10;

/** A table's columns while their meanings are settled. What the owner chose is never changed. */
function createLayout(table, index, { answers, ask }) {
  const columns = table.columns.map((column) => {
    const id = `column:${index}:${column.position}`;
    const chosen = COLUMN_MEANINGS[column.holds].find((meaning) => meaning === answers[id]);
    return {
      ...column,
      id,
      unitId: `unit:${index}:${column.position}`,
      chosen,
      meaning: chosen ?? firstLookAt(column),
    };
  });
  const all = (...meanings) => columns.filter(({ meaning }) => meanings.includes(meaning));
  const set = (column, meaning) => column && Object.assign(column, { meaning: column.chosen ?? meaning });
  // The first table's questions have plain ids.
  const askHere = (topic, options, about) => ask(index ? `${topic}:${index}` : topic, options, { topic, ...about });

  /** Gives one of some rivals a meaning, and leaves the others out. */
  function pick(meaning, rivals, topic, { isDoubtful = rivals.length > 1 } = {}) {
    const options = rivals.map(({ position, title, cells }) => ({ value: position, label: title, example: cells[0] }));
    const owners = columns.find(({ chosen }) => chosen === meaning);
    const position = (owners ?? (isDoubtful && rivals.length ? { position: askHere(topic, options) } : rivals[0]))
      ?.position;
    rivals.forEach((rival) => set(rival, rival.position === position ? meaning : 'ignore'));
  }

  /** Asks what a column is, with the likeliest meanings first. */
  function askAbout(column, ...likeliest) {
    const about = { topic: 'column', column: column.title, position: column.position, example: column.cells[0] };
    set(column, ask(column.id, [...new Set([...likeliest, ...COLUMN_MEANINGS[column.holds]])], about));
  }

  return {
    columns,
    all,
    set,
    pick,
    askHere,
    askAbout,
    one: (meaning) => all(meaning).find(({ chosen }) => chosen) ?? all(meaning)[0],
    unknown: () => all(undefined).filter(({ holds }) => holds === 'figures'),
    kindAmounts: () => all(...Object.keys(KIND_AMOUNTS)),
  };
}

function settleDate({ all, one, set, pick }) {
  const isSplit = one('month') && one('year');
  // Beside a month and a year, a "Date" of small figures is the day.
  if (isSplit)
    all('date').forEach(
      (column) => Math.max(...valuesIn(column)) <= 31 && column.holds === 'figures' && set(column, 'day'),
    );
  const rankOf = ({ words, holds }) => dateRank(words) + (holds === 'dates' ? 0.5 : 0);
  const best = Math.max(...all('date').map(rankOf));
  all('date').forEach((column) => rankOf(column) < best && set(column, 'ignore'));
  pick('date', all('date'), 'dateColumn');
  if (one('date')) all('day', 'month', 'year').forEach((column) => set(column, 'ignore'));
  return Boolean(one('date') ?? (isSplit && one('day')));
}

/** Where quantity × rate = amount, each of the three is known, even under a title such as "Fill amount". */
function settleByProduct({ all, set }) {
  const figures = (...meanings) =>
    all(...meanings)
      .filter(({ holds }) => holds === 'figures')
      .slice(0, MAX_FACTORS);
  for (const amount of figures('amount', 'fuelAmount', 'price', undefined)) {
    for (const quantity of figures('quantity', 'fuelAmount', 'amount', undefined)) {
      const rate = figures('unitPrice', 'price', 'amount', 'fuelAmount', undefined).find(
        (column) =>
          new Set([amount, quantity, column]).size === 3 &&
          (quantity.meaning === 'quantity' || (/price$/i.test(column.meaning) && !all('quantity').length)) &&
          isProductOf(amount, [quantity, column]),
      );
      if (!rate) continue;
      set(quantity, 'quantity');
      set(rate, 'unitPrice');
      if (amount.meaning !== 'fuelAmount') set(amount, 'amount');
      return;
    }
  }
}

/** A column called "Petrol", beside an amount, holds litres if the two give a believable price. */
function settleFuelColumn({ all, one, set }) {
  if (one('quantity')) return;
  const isQuantity = (column) =>
    !namesMoney(column.words) &&
    all('amount', 'price', 'fuelAmount').some((paid) => hasRatio(paid, column, RUPEES_A_LITRE));
  set(
    all('fuelAmount').find(isQuantity) ??
      all('fuelAmount').find(
        ({ words }) => /added|filled|used|consumed/.test(words) && !namesMoney(words) && all('amount', 'price').length,
      ),
    'quantity',
  );
}

/** "KM" and "Mileage" name readings, each tank's distance or the distance on a litre. */
function settleLengths({ all, one, set, askAbout }) {
  for (const column of all('length')) {
    const usual = medianOf(valuesIn(column));
    if (!one('odometer') && (holdsReadings(column) || usual >= 1500)) set(column, 'odometer');
    else if (/mile?age/.test(column.words) && usual <= KM_A_LITRE[1]) set(column, 'economy');
    else set(column, 'distance');
  }
  if (one('odometer')) return;
  const distance = one('distance');
  const isRising = distance && holdsReadings(distance) && valuesIn(distance).length > 1;
  if (isRising && !hasRatio(distance, one('quantity'), KM_A_LITRE)) set(distance, 'odometer');
  else if (isRising) askAbout(distance, 'odometer', 'distance');
  else if (!distance) set(one('startOdometer'), 'odometer');
}

const namesTotal = ({ words }) => /total|sum|कुल|மொத்த/.test(words);

/** Beside "Uber", "Ola" and "Cash", or "Parts" and "Labour", only their total counts. */
function settleParts({ all, one, set, kindAmounts, unknown }) {
  if (kindAmounts().length && !one('amount')) {
    all('credit').forEach((column) => /income|received/.test(column.words) && set(column, 'earningAmount'));
  }
  const isBill = kindAmounts().length > 0 && kindAmounts().length === all('serviceAmount').length && !one('quantity');
  const bill = isBill && all('amount').find((column) => namesTotal(column) || isSumOf(column, all('serviceAmount')));
  if (bill) {
    all('serviceAmount').forEach((part) => set(part, 'ignore'));
    set(bill, (one('work') ?? one('category')) ? 'amount' : 'serviceAmount');
  }
  for (const total of kindAmounts().filter(namesTotal)) {
    const parts = kindAmounts().filter((column) => column !== total && column.meaning === total.meaning);
    const withUnknown = unknown().filter((column) => parts.length && isSumOf(total, [...parts, column]));
    [...parts, ...withUnknown].forEach((part) => set(part, 'ignore'));
  }
}

/** Beside a column for each kind, an amount is their total. It counts only in a row that has nothing else. */
function settleRowTotal({ all, set, askAbout, kindAmounts, unknown }) {
  const spent = kindAmounts().filter(({ meaning }) => meaning !== 'earningAmount');
  for (const column of spent.length ? all('amount') : []) {
    const parts = [...spent, ...all('amount').filter((other) => other !== column)];
    const includesUnknown =
      unknown().length > 0 && !isSumOf(column, parts) && isSumOf(column, [...parts, ...unknown()]);
    if (includesUnknown) unknown().forEach((part) => set(part, 'otherAmount'));
    if (includesUnknown || isSumOf(column, parts) || (spent.length > 1 && namesTotal(column))) {
      set(column, standsAlone(column, parts) ? 'total' : 'ignore');
    } else if (spent.length > 1 && all('fuelAmount').length) askAbout(column, 'ignore', 'amount');
  }
}

function settleAmount({ all, one, set, pick, askHere, kindAmounts, unknown }) {
  const loneFuel = one('amount') && kindAmounts().length === 1 ? all('fuelAmount').filter(({ chosen }) => !chosen) : [];
  pick('amount', [...all('amount'), ...loneFuel], 'amountColumn');

  for (const price of all('price')) {
    const likeliestFirst = () => (variesWith(price, one('quantity')) ? ['total', 'perUnit'] : ['perUnit', 'total']);
    const askPrice = () => askHere('priceIs', likeliestFirst(), { column: price.title });
    const hasAmount = one('amount') ?? one('fuelAmount');
    const isTotal = !hasAmount && (!one('quantity') || one('unitPrice') || askPrice() === 'total');
    set(price, isTotal ? 'amount' : 'unitPrice');
  }
  const hasMoney = one('amount') || kindAmounts().length || (one('unitPrice') && one('quantity'));
  const candidates = unknown().filter((column) => valuesIn(column).length < 3 || !holdsReadings(column));
  if (hasMoney) return;
  pick('amount', candidates, 'amountColumn', { isDoubtful: true });
  // One of the others may be the litres.
  if (!one('quantity')) candidates.forEach((column) => column.meaning === 'ignore' && set(column, undefined));
}

/** No column of figures is left out unasked, unless it is known to be of no use. */
function settleTheRest({ columns, all, one, set, askAbout, unknown }) {
  for (const meaning of ['quantity', 'odometer']) {
    const rivals = all(meaning).filter((column) => column !== one(meaning));
    rivals.forEach((rival) => (one(meaning).chosen ? set(rival, 'ignore') : askAbout(rival, 'ignore', meaning)));
  }
  for (const column of unknown()) {
    const paid = one('amount') ?? one('fuelAmount');
    const likeliest =
      (!one('odometer') && holdsReadings(column) && 'odometer') ||
      (!one('quantity') && hasRatio(paid, column, RUPEES_A_LITRE) && 'quantity') ||
      (!one('odometer') && !one('distance') && hasRatio(column, one('quantity'), KM_A_LITRE) && 'distance');
    askAbout(column, likeliest || 'ignore');
  }
  const isDescribed = ['label', 'work', 'category', 'quantity'].some(one);
  if (!isDescribed && one('amount')) set(all(undefined)[0], 'label');
  // Distances give mileage only beside quantities.
  if (!one('quantity') && !one('startOdometer')) all('distance').forEach((column) => set(column, 'ignore'));
  columns.forEach((column) => set(column, column.meaning ?? 'ignore'));
}

/** Spending has the sign of the rows that name a vehicle's costs, or else of most rows. */
function signOf({ rows, position }) {
  const isSpending = (cell) => meaningOf(cell).isOfVehicle && !meaningOf(cell).reason;
  const isNegative = ({ cells }) => numberIn(cells[position]) < 0;
  const named = rows.some(isNegative) ? rows.filter(({ cells }) => cells.some(isSpending)) : [];
  return mostly(named.length ? named : rows, isNegative) ? 'negative' : 'positive';
}

function unitOf(column) {
  const { meaning, words, cells } = column;
  if (meaning === 'amount' || KIND_AMOUNTS[meaning]) return signOf(column);
  const typed = readCellNumber(cells[0]).unit;
  if (meaning !== 'quantity') return distanceUnitIn(words) ?? typed;
  if (/ or /.test(words)) return undefined;
  const named = (/kwh|units|यूनिट|யூனிட்/.test(words) && 'kwh') || (/kg|किलो|கிலோ/.test(words) && 'kg');
  return volumeUnitIn(words) ?? (named || typed);
}

/**
 * A table's columns, each with its `meaning` and any `unit`, and the `id` and `unitId` of the answers that change
 * them. Null for a table with no dates.
 */
export function columnsWithMeanings(table, index, interview) {
  const layout = createLayout(table, index, interview);
  if (!settleDate(layout) && !layout.columns.some(({ chosen }) => chosen)) return null;
  [settleByProduct, settleFuelColumn, settleLengths, settleParts, settleRowTotal, settleAmount, settleTheRest].forEach(
    (settle) => settle(layout),
  );
  return layout.columns.map((column) => {
    const units = COLUMN_UNITS[column.meaning];
    const chosenUnit = units?.find((unit) => unit === interview.answers[column.unitId]);
    return { ...column, chosenUnit, unit: chosenUnit ?? (units && unitOf(column)) };
  });
}
