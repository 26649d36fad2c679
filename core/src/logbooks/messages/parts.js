// The parts of a bank's message, each found by the words around it and not by its place in a layout.
import { readCellDay } from '../../sheets/index.js';
import { plateIn } from '../words.js';

const FIGURE = '(\\d[\\d,]*(?:\\.\\d{1,2})?(?: ?(?:(?:lakh|lac|crore)s?\\b|लाख|லட்சம்))?)';
const MONEY = new RegExp(
  [
    `(?:\\b(rs|inr|usd|eur|gbp|aed)|([₹$€£]|र[ुू]|ரூ(?:பாய்)?))\\.?[:\\s]*(?:${FIGURE}|(\\.\\d\\d))`,
    `\\b${FIGURE}\\s*(?:(?:rs|inr)\\b(?![.:\\s]*\\d)|rupees|रुपये|ரூபாய்|/-)`,
    `\\b(?:debited|credited|paid|spent|sent|amount|amt)\\s*(?:by|for|with|of|:)?\\s*${FIGURE}(?![\\d/:-]|[a-z])`,
  ].join('|'),
  'gi',
);
const BEFORE_BALANCE =
  /(\bbal|balance|limit|\blmt|outstanding|\bavb?l|available|बैलेंस|शेष|இருப்பு|பேலன்ஸ்|மீத[ிம]|வரம்பு)[^\d.]{0,25}\.?[:\s-]*$|(\bbal|balance)\b.{0,60}\b(is|of)[:\s]*$/i;
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const YEAR = "[-/ ,']{0,2}(?:20)?\\d\\d(?![\\d]|:\\d\\d(?!:\\d\\d:))";
const WITH_YEAR = new RegExp(
  `\\b(?:\\d{4}[-/.]\\d\\d?[-/.]\\d\\d?|\\d\\d?[-/.]\\d\\d?[-/.](?:20)?\\d\\d|\\d\\d?(?:st|nd|rd|th)?[-/ ]?${MONTH}${YEAR}|${MONTH} \\d\\d?,? \\d{4})(?!\\d)`,
  'gi',
);
const WITHOUT_YEAR = new RegExp(
  `\\b(\\d\\d?(?:st|nd|rd|th)?[- ]?${MONTH}|${MONTH} \\d\\d?)\\b|\\bon (\\d\\d?[-/]\\d\\d?)\\b`,
  'i',
);
const BEFORE_PAYEE =
  /\b(?:at|to|towards|for|merchant|plaza(?: name)?(?=\s*:)|location|info)\b[:\s-]+(?:vpa\s+)?|\s@\s*|\b(?:upi|inb)\/(?:\w+\/)?\w?\d+\//gi;
const AFTER_PAYEE =
  /\s+(?:on|at|for|from|via|with|using|thru|through|by|is|was|has|dated|value|ref\w*|upi|utr|txn|avb?l|bal\w*|not you)\b|[.;!](?:\s|$)|\.(?=av|bal|not|ref|upi)|[\n(]|,? \d+[-/:]\d/i;
const POSTPOSITION = /^(को|पर|में)$|(க்கு|ற்கு|இல்|ில்|(^|-)ல்)$/;
const ENDS_PHRASE = /^[^@]*\d[^@]*$|[.,:;!।]$|^(से|ने|का|के|लिए|द्वारा|आपने|அன்று|மூலம்|ஐ|நீங்கள்)$|(ருந்து|க்கான|ப்பட்டு)$/;
const NO_PAYEE =
  /^(your?|ur|the|a\/?c|acct?|account|card|rs|inr|veh\w*|block|report|dispute|know|details|help|any|more|avoid|assistance|confirm|order|upi)\b|^[^\w\u0904-\u0dff]*(\d[\d\s:./-]*([ap]m)?)?$|^₹|^\d{6}\d*(?!\d*@)|bank (a\/c|card)|आपक|खाते|कार्ड|உங்கள|கணக்க|கார்ட|^மணி$/i;

/** The amount that moved, `{ amount, index }`, as opposed to a balance or a limit. */
export function amountIn(text) {
  for (const match of text.matchAll(MONEY)) {
    const [, code, sign, ...figures] = match;
    const before =
      text
        .slice(Math.max(0, match.index - 80), match.index)
        .split('\n')
        .filter(Boolean)
        .at(-1) ?? '';
    if (!BEFORE_BALANCE.test(before.replace(/.*(debited|credited)/i, '')))
      return { amount: `${code ?? sign ?? '₹'} ${figures.find(Boolean).replace(/,$/, '')}`, index: match.index };
  }
  return null;
}

/** Whether a message gives a one-time code. Many others only warn against sharing one. */
export const isCode = (text) =>
  /\b(\d{4,8} is|is (your|the))\b.{0,40}\b(otp|code|password|pin)\b|\b(otp|code|one.?time password)(\W{0,3}|.{0,120}?(\bis|:)\W{0,3})\d{4,8}\b(?![-/])|(ओटीपी|ஓடிபி|கடவுச்சொல்).{0,60}\d{4}/i.test(
    text,
  );

/** The day of a payment, and the `rest` of the text. A day with no year is the last such day. */
export function dayIn(text, today) {
  for (const [spelt] of text.matchAll(WITH_YEAR)) {
    const days = [readCellDay(spelt), readCellDay(spelt, 'monthFirst'), readCellDay(`20${spelt}`)].filter(Boolean);
    if (days.length) return { day: days.find((day) => day <= today) ?? days[0], rest: text.replace(spelt, ' ') };
  }
  const spelt = WITHOUT_YEAR.exec(text)?.slice(1).find(Boolean);
  const year = Number(today.slice(0, 4));
  const days = spelt ? [year, year - 1].map((one) => readCellDay(`${spelt} ${one}`)) : [];
  return { day: days.find((day) => day && day <= today), rest: text };
}

/** Tamil joins its postposition to a name, and changes the name's last letter. */
const withoutPostposition = (phrase) =>
  phrase
    .replace(/த்த(ில்|ுக்கு|ிற்கு)$/, 'ம்')
    .replace(/[வய](ில்|ுக்கு|ிற்கு)$/, '')
    .replace(/(ில்|ுக்கு|ிற்கு)$/, '்')
    .replace(POSTPOSITION, '');

/** The names that come before a Hindi or Tamil "to" or "at". */
function namesBeforePostpositions(text) {
  const names = [];
  let words = [];
  for (const word of text.split(/\s+/)) {
    words.push(word);
    const isLast = POSTPOSITION.test(word);
    if (isLast) names.push(withoutPostposition(words.join(' ')));
    if (isLast || ENDS_PHRASE.test(word)) words = [];
  }
  return names;
}

/** Who was paid, or where. */
export function payeeIn(text) {
  const following = [...text.matchAll(BEFORE_PAYEE)]
    .sort((a, b) => /^(at|plaza)/i.test(b[0]) - /^(at|plaza)/i.test(a[0]))
    .map((match) => ` ${text.slice(match.index + match[0].length).replace(/^\W+/, '')}`.split(AFTER_PAYEE)[0]);
  const credited = /(?:[;&]|\band)\s*([^;&.]{2,50}?) credited/i.exec(text)?.[1];
  // Some banks give the name a line of its own.
  const alone = text
    .split('\n')
    .slice(1)
    .find((line) => /^[A-Z][A-Z &.'-]{3,40}$/.test(line));
  return [credited, ...following, ...namesBeforePostpositions(text), alone]
    .map((name = '') => name.replace(/^[\s._*-]+|[\s._*,-]+$/g, ''))
    .find((name) => !NO_PAYEE.test(name) && !plateIn(name))
    ?.slice(0, 60);
}

/** The run of capitalised words around the first match of a pattern: a name, wherever a layout has put it. */
export const nameAround = (pattern, text) =>
  (text.match(/[A-Z][A-Z&']+(?: [A-Z][A-Z&']*)*(?![a-z])/g) ?? []).find((name) => pattern.test(name));

export const referenceIn = (text) =>
  /(?:\b(?:ref\w*|utr|rrn|upi|txn id)\b|संदर्भ|குறிப்பு)\D{0,10}(\d{9,})/i.exec(text)?.[1];
