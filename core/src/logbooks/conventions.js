// What holds for a whole file, whichever vehicle's rows are wanted.
import { findDateOrder, findDecimalMark, otherCurrencyIn, readCellDay } from '../sheets/index.js';
import { figuresOf, isInGallons, showsCommaGroups } from './figures.js';
import { mostly, remembering } from './samples.js';
import { hasFigure } from './words.js';

const ABOUT_AMOUNTS = ['amountColumn', 'priceIs', 'decimalMark'];
const SAMPLE_FILLS = 200;
const MOST_RUPEES_A_UNIT = 400;

/** Less than any fuel sold for in India around a day. */
const leastRupeesAUnit = (fuelType, date) =>
  fuelType === 'electric' ? 2 : (date >= '2022' && 48) || (date >= '2013' && 28) || 15;

/**
 * @typedef {object} Conventions
 * @property {(cell: string) => string | null} dayOf
 * @property {'point' | 'comma'} mark What starts decimals.
 * @property {boolean} groupsWithCommas
 * @property {(draft: object) => 'km' | 'mile'} distanceUnitOf
 * @property {string} [currency] The sign or name of the file's currency, if it names one other than the rupee.
 * @property {number} rupeesPerUnit What one of the file's currency is worth.
 * @property {number} fuelPrice Rupees for a litre in a file with no amounts, or 0 to keep only its readings.
 */

const saysRupees = ({ currency, amount }) => /₹|\brs|inr|rupee/i.test(currency ?? amount);

/** A draft's currency, if it is not the rupee. */
export function currencyOf(draft) {
  const { currency, amount = '', unitPrice = '' } = draft;
  if (currency) return saysRupees(draft) ? undefined : currency.toUpperCase();
  return /[^\d.,]/.test(amount + unitPrice) ? otherCurrencyIn(`${amount} ${unitPrice}`) : undefined;
}

function spellingOf(drafts, { dateOrder, separator }, ask) {
  const dates = findDateOrder(drafts.map(({ date }) => date ?? ''));
  const numbers = drafts.flatMap(({ amount, unitPrice, quantity, odometer }) => [
    amount,
    unitPrice,
    quantity,
    odometer,
  ]);
  const { mark, doubt } = findDecimalMark(numbers.filter(Boolean), separator);
  const groupsWithCommas = drafts.some(showsCommaGroups);
  const isSettled = !doubt || (groupsWithCommas && /,\d{3}$/.test(doubt));
  const orders = ['dayFirst', 'monthFirst'].map((value) => ({ value, day: readCellDay(dates.doubt ?? '', value) }));
  const order = dates.doubt ? (dateOrder ?? ask('dateOrder', orders, { example: dates.doubt })) : dates.order;
  return {
    dayOf: remembering((cell) => readCellDay(cell, order)),
    mark: isSettled ? mark : ask('decimalMark', ['point', 'comma'], { example: doubt }),
    groupsWithCommas,
  };
}

/** Whether the fills' usual price could not be in rupees: a file from abroad seldom names its currency. */
function hasForeignPrices(fills, spelling) {
  const plain = { ...spelling, distanceUnitOf: () => 'km', rupeesPerUnit: 1, fuelPrice: 0 };
  const priced = fills
    .slice(0, SAMPLE_FILLS)
    .map((fill) => ({ ...figuresOf(fill, plain), fuelType: fill.fuelType }))
    .filter(({ amountInr, quantity }) => amountInr && quantity);
  return mostly(priced, ({ amountInr, quantity, fuelType, date }) => {
    const price = amountInr / quantity;
    return price < leastRupeesAUnit(fuelType, date) || price > MOST_RUPEES_A_UNIT;
  });
}

/** @returns {Conventions} */
export function conventionsOf(file, { ask, results }) {
  const drafts = file.drafts.filter(({ date }) => date);
  const spelling = spellingOf(drafts, file, ask);
  // While the amounts themselves are in doubt, their size says nothing.
  const areAmountsKnown = !results().questions.some(({ id, topic = id }) => ABOUT_AMOUNTS.includes(topic));
  const fills = drafts.filter(({ kind }) => kind === 'fuel');
  const isPaid = ({ amount, unitPrice }) => hasFigure(amount) || hasFigure(unitPrice);

  const paid = drafts.filter(isPaid);
  const signed = paid.filter(currencyOf);
  // A few payments abroad, among rupees, do not make a file foreign.
  const isSigned =
    signed.length > 0 && !paid.some(saysRupees) && (signed.length * 2 > paid.length || signed[0] === paid[0]);
  const currency = isSigned ? currencyOf(signed[0]) : file.currency;
  const isForeign =
    Boolean(currency) ||
    (file.format !== 'pahiya' && areAmountsKnown && !paid.some(saysRupees) && hasForeignPrices(fills, spelling));
  const lacksAmounts = fills.some(({ quantity }) => hasFigure(quantity)) && !fills.some(isPaid);
  return {
    ...spelling,
    currency,
    lacksAmounts,
    rupeesPerUnit: isForeign ? ask('currency', [1], { takesNumber: true, currency }) : 1,
    fuelPrice: lacksAmounts ? ask('fuelPrice', [0], { takesNumber: true }) : 0,
    distanceUnitOf: (draft) =>
      draft.distanceUnit ??
      (draft.isLikelyKm && !isForeign && !isInGallons(draft) ? 'km' : ask('distanceUnit', ['km', 'mile'])),
  };
}
