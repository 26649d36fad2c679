import { addDays, indiaDay, isDay } from '../dates/index.js';
import { plainText } from '../input/index.js';

const LONGEST_DATE = 60;
const MONTHS = [
  'jan(uary)?|जन(वरी)?|ஜன(வரி)?',
  'feb(ruary)?|फ\u093c?र(वरी)?|பிப்(ரவரி)?',
  'mar(ch)?|मार्च|மார்(ச்)?',
  'apr(il)?|अप्र(ै|े|ॆ)ल|ஏப்(ரல்)?',
  'may|मई|மே',
  'june?|जून|ஜூன்',
  'july?|जुल(ाई|ाइ)?|ஜூலை',
  'aug(ust)?|अग(स्त)?|ஆக(ஸ்ட்|ஸ்டு)?',
  'sep(t|tember)?|सित(ंबर|म्बर)?|செப்(டம்பர்)?',
  'oct(ober)?|अक्[टत]ू(बर)?|அக்(டோபர்)?',
  'nov(ember)?|नव(ंबर|म्बर)?|நவ(ம்பர்)?',
  'dec(ember)?|दिस(ंबर|म्बर)?|டிச(ம்பர்)?',
].map((names) => new RegExp(`^(${names})$`, 'i'));

const WEEKDAY =
  /\(?(\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(सोम|मंगल|बुध|गुरु|गुरू|शुक्र|शनि|रवि)(वार)?|(ஞாயி(று|ற்றுக்)|திங்க[ளட]்|செவ்வாய்(க்)?|புதன்|வியாழ[னக]்|வெள்ளி(க்)?|சனி(க்)?)(கிழமை)?)\)?/i;
const TIME = /(t|:|\s+(at\s+)?)\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]\.?m\.?)?\s*(ist|hrs)?$/i;
const ZONED = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const SPREADSHEET_EPOCH = '1899-12-30';

function dayOf(year, month, date) {
  const century = year.length === 2 ? (year < '70' ? '20' : '19') : '';
  const day = `${century}${year}-${String(month).padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** The day that a cell names if its day comes first, and if its month does. Most spellings leave no choice. */
function readingsOf(cell) {
  const only = (day) => ({ dayFirst: day, monthFirst: day });
  if (cell.length > LONGEST_DATE) return only(null);
  const text = plainText(cell);
  if (ZONED.test(text)) {
    const time = Date.parse(text.replace(' ', 'T'));
    return only(isDay(text.slice(0, 10)) && time ? indiaDay(time) : null);
  }
  // A date whose cell lost its format is a count of days: these are the years 1982 to 2064.
  if (/^[3-5]\d{4}([.,]\d+)?$/.test(text)) return only(addDays(SPREADSHEET_EPOCH, parseInt(text, 10)));

  const parts = text
    .replace(WEEKDAY, '')
    .replace(TIME, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/i, '$1')
    .match(/\d+|[^\d\s,./\\'’॰–-]+/g);
  if (parts?.length !== 3) return only(null);

  const [first, second, third] = parts;
  const monthNamed = (part) => MONTHS.findIndex((names) => names.test(part)) + 1;
  if (/^\d{4}$/.test(first)) return only(dayOf(first, Number(second) || monthNamed(second), third));
  if (monthNamed(second)) return only(dayOf(third, monthNamed(second), first));
  if (monthNamed(first)) return only(dayOf(third, monthNamed(first), second));
  return { dayFirst: dayOf(third, second, first), monthFirst: dayOf(third, first, second) };
}

/**
 * Decides from a column's cells whether its `order` is 'dayFirst' or 'monthFirst'.
 * When the cells leave that open and it matters, `doubt` is one that could be read either way.
 */
export function findDateOrder(cells) {
  const proven = new Set();
  let doubt;
  for (const cell of new Set(cells)) {
    if (/^\d{4}/.test(cell)) continue;
    const { dayFirst, monthFirst } = readingsOf(cell);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) doubt ??= cell;
    else proven.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  return proven.size === 1 ? { order: [...proven][0] } : { order: 'dayFirst', doubt };
}

/** The time of day that a cell holds, such as '09:10', if any. Spreadsheets write midnight where there was none. */
export function readCellTime(cell) {
  const [, hour, minute, half] = /(\d{1,2}):([0-5]\d)(?::[\d.]+)?\s*(?:([ap])\.?m\b)?/i.exec(cell) ?? [];
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const time = `${String(hours).padStart(2, '0')}:${minute}`;
  return hours < 24 && time !== '00:00' && !ZONED.test(cell) ? time : undefined;
}

/** A cell's calendar day, or null. `order` settles only what could be read either way. */
export function readCellDay(cell, order = 'dayFirst') {
  const readings = readingsOf(cell);
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
}
