// What a column's title says. Titles are read word by word, so "totKm" and "fuel_amt_l" need no entry of their own.
import { plainText } from '../../input/index.js';
import { otherCurrencyIn } from '../../sheets/index.js';

const anyWord = (list) => new RegExp(`(^| )(${list})( |$)`);

const VOLUME = 'l|lts?|ltrs?|lit[a-z]{0,3}|gal|gals|gallons?|kgs?|kwh|लीटर|किलो|यूनिट|லிட்டர்|கிலோ|யூனிட்';
const LENGTH = 'kms?|kilomet[a-z]+|mi|miles?|mile?age|किमी|किलोमीटर|கி ?மீ|கிலோமீட்டர்';
const METER = 'odo[a-z]*|readings?|meter|metre|speedo[a-z]*|ओडोमीटर|रीडिंग|मीटर|ஓடோமீட்டர்|ரீடிங்|மீட்டர்';
const FUEL = 'fuel|petrol|diesel|cng|lpg|gas';
const RUPEES = 'rs|inr|rupees?|र[ुू]प(ये|ए|या)|ரூ(பாய்)?';
const PAID = `costs?|paid|spen[dt]|expen[a-z]+|debit(ed)?|dr|withdrawals?|charges?|bill|fees?|money|kharcha?|खर्चा?|पैसे|செலவு|பணம்|கட்டணம்|${RUPEES}`;
const AMOUNT = `${PAID}|amount|amt|total|sum|value|kosten|betrag|valor|importe|राशि|रकम|कुल|தொகை|மொத்தம்`;
const OTHER_DATE = anyWord('due|next|expiry|expires?|valid|until|remind[a-z]*');
const DATE = anyWord('[a-z]*date|datetime|dated|dt|timestamp|datum|fecha|tarikh|तारीख|दिनांक|தேதி|நாள்');
const DAY_PARTS = {
  day: /^(day|dd|दिन|நாள்)$/,
  month: /^(month|mm|महीना|மாதம்)$/,
  year: /^(year|yyyy|yr|साल|வருடம்|ஆண்டு)$/,
};
const REFERENCE = /(trans[a-z]*|txn|order|ref[a-z]*) (id|no|num[a-z]*)|^(utr|rrn|ref|reference)$/;

// In each list the first match wins.
const OF_FLAGS = Object.entries({
  partial: /partial|part fill/,
  missed: /missed|skipped/,
  full: /full|fill(ed)? ?(up|(the )?tank)|^filled$|फुल|ஃபுல்/,
});

const OF_FIGURES = [
  ...Object.entries(DAY_PARTS),
  ['reference', REFERENCE],
  ['economy', anyWord(`mpg|kmp[lk]|kpl|(${LENGTH}) per [a-z]+|per 100 ?km|l ?100 ?km|economy|efficiency|average|avg`)],
  ['ignore', anyWord(`per (${LENGTH}|day|month|year)|cumulative|running|so far|to date|next|due|remaining|left`)],
  [
    'ignore',
    anyWord('id|s ?no|s[rl]|serial|index|code|zip|pin|phone|account|lane|class|lat|latitude|lon|lng|long[a-z]*'),
  ],
  [
    'ignore',
    anyWord('bal|balance|limit|pressure|psi|level|percent[a-z]*|soc|temp[a-z]*|speed|octane|grade|range|बैलेंस|இருப்பு'),
  ],
  ['ignore', /(^| )(no|number|num|days|week|hours?|minutes|duration|time)$|^(days|row|unnamed)( |$)/],
  [
    'unitPrice',
    anyWord(`per (us |uk )?(${VOLUME}|unit)|unit (price|cost)|(price|rate) (${VOLUME})|(${VOLUME}) (price|விலை)`),
  ],
  ['unitPrice', anyWord('rate|pp[lg]|रेट|भाव|दर|ரேட்')],
  [
    'startOdometer',
    new RegExp(
      `(?=.*(start|open|begin|from|prev|last|initial|old|शुरू|தொடக்க|ஆரம்ப))(?!.*since).*${anyWord(`${LENGTH}|${METER}`).source}`,
    ),
  ],
  [
    'distance',
    anyWord('trip ?(meter|odo[a-z]*)?|dist|distance|driven|travell?ed|covered|run|since|diff[a-z]*|दूरी|தூரம்'),
  ],
  ['odometer', anyWord(`${METER}|(end|ending|closing|current|final) (${LENGTH})`)],
  ['length', anyWord(LENGTH)],
  ['quantity', anyWord(`${VOLUME}|qty|quantity|vol|volume|units|[a-z]*menge|मात्रा|அளவு`)],
  ['credit', anyWord('credit(ed)?|cr|deposits?|income|received|money in|refunds?|जमा|வரவு')],
  ['ignore', anyWord('[cs]?gst|vat|discount|savings?|points|profit|बचत')],
  ['price', anyWord('price|कीमत|दाम|விலை')],
];

const OF_WORDS = [
  ['month', DAY_PARTS.month],
  ['reference', REFERENCE],
  ['currency', /currency/],
  ['status', /status/],
  ['fuel', new RegExp(`(${FUEL}) (type|grade|kind)|type of fuel`)],
  ['ignore', /(vehicle|car|tag|payment|pay) (class|type|desc|group|mode|method)|(^| )(mode|account|lane|paid by)( |$)/],
  [
    'vehicle',
    /^(vehicle|veh|car|bike)( (name|no|number|id))?$|plate|(^| )(reg[a-z]* (no|num[a-z]*)|vrn)$|^(registration|गाडी|वाहन|வண்டி|வாகன)/,
  ],
  ['ignore', /(^| )(id|no|number|code|url|link|file)$/],
  [
    'work',
    /^(services?|work|jobs?|repairs?|maintenance)( (done|performed|type|items?|desc[a-z]*|details))?$|type of service/,
  ],
  ['category', anyWord('(sub)?category|type|head|kind|activity|श्रेणी|प्रकार|मद|வகை')],
  [
    'place',
    anyWord(
      'workshop|garage|shop|cent(er|re)|dealer|vendor|merchant|payee|pump|bunk|station|brand|company|plaza|place|location|where|जगह|இடம்|பங்க்',
    ),
  ],
  ['note', anyWord('notes?|remarks?|comments?|memo|नोट|टिप्पणी|குறிப்பு')],
  [
    'label',
    anyWord(
      'desc[a-z]*|particulars?|items?|parts?|title|details?|purpose|narration|expenses?|what|विवरण|खर्चा?|வி[வப]ரம்|செலவு',
    ),
  ],
];

// A title in one case, such as TOTALCOST, hides where its words end.
const RUN_TOGETHER =
  /(transaction|vehicle|registration|description|plaza|amount|total|price|costs?|fuel|status|balance|number|wallet|volume|odometer)/g;

/** A title as lower-case words. */
export const wordsOf = (title) =>
  plainText(title.slice(0, 80))
    .replace(/kWh/g, 'kwh')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\u093c/g, '')
    .replace(/₹/g, ' rs ')
    .replace(/[$€£]/g, ' cost ')
    .replace(/%/g, ' percent ')
    .replace(/#/g, ' no ')
    .replace(new RegExp(`(^|[ (])(${VOLUME}) ?/(?= ?(${VOLUME})\\b)`, 'g'), '$1$2 or ')
    .replace(/\//g, ' per ')
    .replace(RUN_TOGETHER, ' $1 ')
    .replace(/[^\u0900-\u0dffa-z0-9]+/g, ' ')
    .trim();

const firstMatch = (list) => (words) => list.find(([, pattern]) => pattern.test(words))?.[0];

/** What a column of yes and no is. */
export const flagMeaning = firstMatch(OF_FLAGS);

/** What a column of figures is. 'length' and 'price' each leave two meanings open, which its values must settle. */
export const figureMeaning = firstMatch(OF_FIGURES);

/** What a column of text is. */
export const wordMeaning = firstMatch(OF_WORDS);

export const namesAmount = (words) => anyWord(AMOUNT).test(words) || Boolean(otherCurrencyIn(words));

/** "Fuel cost" is money, while "Fuel amount" and "Fuel added" may be litres. */
export const namesMoney = (words) => anyWord(PAID).test(words);

export const namesDate = (words) => DATE.test(words) && !OTHER_DATE.test(words);

/** How likely a column of dates is to say when a thing happened: from 0 for a due date, through a bank's, to 3. */
export function dateRank(words) {
  if (OTHER_DATE.test(words)) return 0;
  if (/process|post|value|settle|wallet|added|creat|updat|modif|statement/.test(words)) return 1;
  return DATE.test(words) && words !== 'timestamp' ? 3 : 2;
}
