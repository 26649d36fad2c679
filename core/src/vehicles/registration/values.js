import { indiaDay, isDay } from '../../dates/index.js';

const NOTHING = /^(N\.?\/?A\.?|NULL|NONE|NIL|UNKNOWN|OTHERS?|NOT (AVAILABLE|APPLICABLE)|[-0]*|-1)$/;
const MONTHS = 'JAN FEB MAR APR MAY JUN JUL AUG SEP OCT NOV DEC'.split(' ');

// In both lists the first match wins.
const FUELS = [
  [/DIESEL/, 'diesel'],
  [/CNG/, 'cng'],
  [/LPG/, 'lpg'],
  [/HYBRID|PETROL.*ELECTRIC/, 'hybrid'],
  [/ELECTRIC|BATTERY|\b(EV|BOV)\b/, 'electric'],
  [/PETROL|ETHANOL/, 'petrol'],
];
const CLASSES = [
  [/RICKSHAW|(THREE|3)[ -]?WHEEL|\b3W[TN]?\b|\bE-?CART/, 'autoRickshaw'],
  [/(M|MOTOR)[ .-]*CYCLE|SCOOTER|MOPED|(TWO|2)[ -]?WHEEL|\b(2W[TN]?|MCWO?G)\b/, 'bike'],
  [
    /GOODS|TRACTOR|TRAILER|TRUCK|TIPPER|HARVESTER|EXCAVATOR|CRANE|EQUIPMENT|AMBULANCE|^(?!.*OMNI BUS).*\bBUS\b|\b[LMH]GV\b/,
    'other',
  ],
  [/\b(MOTOR)?CAR\b|\bCAB\b|\bL\.?[MP]\.?V\b|LIGHT MOTOR|JEEP|TAXI|QUADRICYCLE/, 'car'],
];

const firstMatch = (table) => (text) => table.find(([pattern]) => pattern.test(text))?.[1] ?? null;

/** A raw value in upper case, or '' for any of the ways in which registers say that there is none. */
export function given(value) {
  const text = ['string', 'number'].includes(typeof value) ? String(value) : '';
  const tidy = text
    .slice(0, 200)
    .toUpperCase()
    .replace(/[^!-~]+/g, ' ')
    .trim();
  return NOTHING.test(tidy) ? '' : tidy;
}

export const fuelIn = firstMatch(FUELS);

/** A vehicle type, 'other' for a class that we do not cover, or null if the class does not say. */
export const typeIn = firstMatch(CLASSES);

export function dayIn(text) {
  if (/^\d{4}-\d\d-\d\dT.*(Z|[+-]\d\d:\d\d)$/.test(text) && isDay(text.slice(0, 10)) && Date.parse(text)) {
    return indiaDay(text);
  }
  const parts = /^(\d{1,4})[-/. ](\d\d?|[A-Z]{3})[A-Z]*[-/., ]+(\d{1,4})/.exec(text)?.slice(1);
  if (!parts) return null;
  const [date, month, year] = parts[0].length === 4 ? parts.reverse() : parts;
  const twoDigits = (number) => String(number).padStart(2, '0');
  const day = `${year.padStart(4, '20')}-${twoDigits(Number(month) || MONTHS.indexOf(month) + 1)}-${twoDigits(date)}`;
  // Registers write 1900-01-01 or 1970-01-01 for "no date".
  return isDay(day) && day > '1970-01-01' ? day : null;
}

export function yearIn(text) {
  const year = Number(/\b(19|20)\d\d\b/.exec(text)?.[0]);
  return year > 1900 ? year : null;
}
