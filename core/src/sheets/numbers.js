import { plainText, readAmount } from '../input/index.js';

const LONGEST_NUMBER = 40;
const BARE = /^-?\d+(\.\d+)?$/;
const NOTHING = /^(|[-–—]+|n\/?a|n\.a\.?|nil|null|none|nan)$/i;
const RUPEES = '₹|rs\\.?|inr|rupees?|रुपये|र[ुू]\\.?|ரூபாய்|ரூ\\.?';
const OTHER_SIGNS = '(?:us|[acrs])?\\$|[€£¥₽₩₺₱฿₫₪₴৳]|zł|kč|руб';
const OTHER_CODES =
  'usd|eur|euros?|gbp|aed|sar|qar|omr|kwd|bhd|[acn][uaz]d|sgd|myr|chf|jpy|cny|zar|[nlp][pk]r|bdt|sek|nok|dkk|pln|czk|kc|kr|zl|huf|brl|thb|idr|php|rub|dollars?|pounds|pence';
const OTHER_CURRENCY = new RegExp(`(${OTHER_SIGNS})|(?:^|[^a-z])(${OTHER_CODES})(?![a-z])`, 'i');
// A file saved in a Windows code page has "?" where the rupee sign was.
const CURRENCY = new RegExp(`^(-?)\\s*(${RUPEES}|[?\\ufffd]|${OTHER_SIGNS}|${OTHER_CODES})\\s*`, 'i');
const CURRENCY_AFTER = new RegExp(`\\s*(/[-=]|${RUPEES}|${OTHER_SIGNS}|${OTHER_CODES})$`, 'i');
const SIDE = /^([dc])r\b\.?\s*|\s*\(?([dc])r\.?\)?$/i;
const UNITS = {
  litre: 'l|lt|ltrs?|lit|litres?|liters?|लीटर|லிட்டர்|லி',
  gallon: 'gal|gallons?',
  kg: 'kgs?|किलो|கிலோ',
  kwh: 'kwh|units?',
  km: 'kms?|किमी|கி\\.?மீ',
  mile: 'mi|miles?',
};
const UNIT = new RegExp(
  `\\s*(/|per )?\\s*(?:${Object.values(UNITS)
    .map((names) => `(${names})`)
    .join('|')})\\.?$`,
  'i',
);

const EITHER_WAY = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const COMMA_DECIMAL = /^-?(\d+|\d{1,3}([. ]\d{3})+),\d+$|^-?\d{1,3}(\.\d{3}){2,}$/;
const POINT_DECIMAL = /^-?[\d, ]*\.\d+$|^-?\d{1,3}(,\d{2,3})+,\d{3}$/;

/** Whether a cell is empty, or says that it is. */
export const isBlankCell = (cell) => NOTHING.test(cell);

/** The sign or name of a currency other than the rupee, if a text has one. */
export const otherCurrencyIn = (text) => OTHER_CURRENCY.exec(text)?.slice(1).join('').toUpperCase();

function splitNumber(cell) {
  if (cell.length > LONGEST_NUMBER) return { digits: '' };
  if (BARE.test(cell)) return { digits: cell };
  const side = SIDE.exec(cell)?.slice(1).join('').toLowerCase();
  // Accountants put a negative amount in brackets.
  const text = plainText(cell.replace(SIDE, ''))
    .replace(/^(\D*)\((.+)\)$/, '-$1$2')
    .replace(/^[−–]/, '-')
    .replace(/^\+\s*|^(-)\s+/, '$1');
  const [suffix = '', per, ...named] = UNIT.exec(text) ?? [];
  const digits = text
    .slice(0, text.length - suffix.length)
    .replace(CURRENCY, '$1')
    .replace(CURRENCY_AFTER, '')
    .replace(/(\d)['’](?=\d{3})/g, '$1');
  const unit = per ? undefined : Object.keys(UNITS)[named.findIndex(Boolean)];
  return { digits, unit, side: { d: 'debit', c: 'credit' }[side] };
}

/**
 * Decides from all of a file's number cells which `mark` starts decimals: 'point' or 'comma'.
 * When the cells leave that open and it matters, `doubt` is one that could be read either way.
 */
export function findDecimalMark(cells, separator) {
  const numbers = cells.map((cell) => splitNumber(cell).digits).filter((digits) => /[.,]/.test(digits));
  const open = numbers.filter((digits) => EITHER_WAY.test(digits));
  const clear = numbers.filter((digits) => !EITHER_WAY.test(digits));
  const commas = clear.filter((digits) => COMMA_DECIMAL.test(digits));
  const points = clear.filter((digits) => POINT_DECIMAL.test(digits));
  if (commas.length > points.length) {
    // Spreadsheets that write decimal commas separate with semicolons. Elsewhere a lone 15,65 may be a slip.
    const isSure = commas.length > Math.max(1, open.length) || (separator === ';' && commas.length * 2 >= open.length);
    return isSure ? { mark: 'comma' } : { mark: 'point', doubt: commas[0] };
  }
  return !points.length && open.length && separator === ';' ? { mark: 'point', doubt: open[0] } : { mark: 'point' };
}

/**
 * A cell's number, whatever currency sign, grouping or unit is typed with it: `{ value, unit?, side? }` or
 * `{ problem }`. A blank cell's value is null. `unit` is 'litre', 'gallon', 'kg', 'kwh', 'km' or 'mile'. `side` is
 * 'debit' or 'credit', for a statement's "85.00 Dr".
 */
export function readCellNumber(cell, mark = 'point') {
  if (isBlankCell(cell)) return { value: null };
  const { digits, unit, side } = splitNumber(cell);
  const pointed = mark === 'comma' ? digits.replace(/[.,]/g, (sign) => (sign === ',' ? '.' : ',')) : digits;
  const read = /^-?\d+(\.\d+)?(e[+-]?\d{1,2})?$/i.test(pointed) ? { value: Number(pointed) } : readAmount(pointed);
  return (unit || side) && !read.problem ? { ...read, unit, side } : read;
}
