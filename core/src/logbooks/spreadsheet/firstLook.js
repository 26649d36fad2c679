// What a column is by itself, from its title and its cells.
import { isBlankCell, otherCurrencyIn, readCellFuel, readCellNumber } from '../../sheets/index.js';
import { meaningOf } from '../kinds.js';
import { isNumber, mostly, shareOf } from '../samples.js';
import { isYes, plateIn } from '../words.js';
import { countsRows, valuesIn } from './evidence.js';
import { amountsOfKind } from './meanings.js';
import { figureMeaning, flagMeaning, namesAmount, namesDate, namesMoney, wordMeaning } from './titles.js';

const NO = /^(n|no|false|0([.,]0*)?|part(ial)?|nahi|नहीं|இல்லை)$/i;
const SIDES = Object.entries({
  debit: /^(d|dr|db|debit(ed)?|exp(ense)?s?|out|paid|withdrawal|खर्च|செலவு)\.?$/i,
  credit: /^(c|cr|credit(ed)?|income|in|received|deposit|जमा|आय|வரவு)\.?$/i,
  transfer: /^transfer/i,
});
const LENGTHS = ['length', 'distance', 'odometer'];
const MEANING_OF_UNIT = {
  litre: 'quantity',
  gallon: 'quantity',
  kg: 'quantity',
  kwh: 'quantity',
  km: 'length',
  mile: 'length',
};

/** Which way money went, if a cell says only that: 'debit', 'credit' or 'transfer'. */
export const sideIn = (cell) => SIDES.find(([, words]) => words.test(cell))?.[0];

const BY_CELLS = Object.entries({
  time: (cell) => /^\d{1,2}:\d\d(:\d\d)?\s*([ap]m)?$/i.test(cell),
  volumeUnit: (cell) => /^((us|uk|imp\w*)\.? )?(l|ltrs?|lit(re|er)s?|gal(lon)?s?|kg|kwh)\b[^\d/]*$/i.test(cell),
  distanceUnit: (cell) => /^(kms?|kilomet(er|re)s?|mi|miles?)$/i.test(cell),
  currency: (cell) => cell.length <= 4 && otherCurrencyIn(cell),
  side: sideIn,
  vehicle: (cell) => cell.length < 15 && plateIn(cell),
});

function ofWords({ words, cells }) {
  const byCells = BY_CELLS.find(([, test]) => shareOf(cells, test) >= 0.9)?.[0];
  const meaning = byCells ?? wordMeaning(words);
  if (meaning) return meaning;
  if (meaningOf(words).kind === 'fuel' && cells.some(readCellFuel)) return 'fuel';
  const namesSomething = (cell) => Boolean(meaningOf(cell).kind ?? meaningOf(cell).reason);
  return shareOf(cells, namesSomething) > 0.25 ? 'label' : undefined;
}

function ofFigures(column) {
  const { words, cells } = column;
  const { kind } = meaningOf(words);
  // "Trip cost" and "Meter fare" are no distances.
  const isMoney = namesMoney(words) || kind === 'earning';
  const named = [figureMeaning(words)].find((meaning) => !(isMoney && LENGTHS.includes(meaning)));
  // "Toll price" and "Fare received" are amounts of a kind, but "Fuel price" may be a litre's.
  if (kind && (!named || (kind !== 'fuel' && (named === 'price' || named === 'credit')))) return amountsOfKind(kind);
  if (named) return named;
  const byUnit = MEANING_OF_UNIT[readCellNumber(cells[0]).unit];
  if (byUnit || namesAmount(words)) return byUnit ?? 'amount';
  const ofText = wordMeaning(words);
  if (ofText === 'vehicle' || ofText === 'note') return ofText;
  // Figures under a title such as "Record type" are another app's codes.
  return ofText || countsRows(column) || !valuesIn(column).length ? 'ignore' : undefined;
}

/** A meaning, 'length' or 'price' (see figureMeaning), or nothing for a column that is not understood. */
export function firstLookAt(column) {
  const { words, cells, holds } = column;
  if (holds === 'dates' || (namesDate(words) && !figureMeaning(words.replace(/ time$/, '')))) return 'date';
  const flag = !mostly(cells, (cell) => !isYes(cell) && !NO.test(cell)) && flagMeaning(words);
  if (flag) return flag;
  if (holds === 'figures') return ofFigures(column);
  // Mistyped figures do not change what their column is.
  const hasDigits = mostly(cells, (cell) => /^\W*\d/.test(cell) || isBlankCell(cell));
  const isSpoilt =
    (hasDigits || cells.some(isNumber)) && (figureMeaning(words) ?? (namesAmount(words) || meaningOf(words).kind));
  return ofWords(column) ?? (isSpoilt ? ofFigures(column) : undefined);
}
