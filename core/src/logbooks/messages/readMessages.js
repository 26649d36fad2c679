import { plainText } from '../../input/index.js';
import { readCellTime } from '../../sheets/index.js';
import { createInterview } from '../interview.js';
import { meaningOf, tagKindAt } from '../kinds.js';
import { logbookOf } from '../logbook.js';
import { plateIn } from '../words.js';
import { amountIn, dayIn, isCode, nameAround, payeeIn, referenceIn } from './parts.js';
import { splitMessages } from './splitMessages.js';
import {
  ADVICE,
  FAILED,
  MONEY_IN,
  MONEY_OUT,
  NOT_YET,
  PAYMENT,
  RECHARGE,
  RECHARGE_ADVICE,
  RETURNED,
  STILL_TO_COME,
} from './verbs.js';

const MAX_CHARACTERS = 1_000_000;
const TAG = /fast ?t?ag|\bnetc\b|\btag\b|\btoll|टोल|பாஸ்(ட் ?)?டேக|டோல்|சுங்க/i;
const PARKING = /parking|पार्किंग|பார்க்கிங்/i;
// Banks run a shop's words together and cut its name short, so these match within words.
const FUEL_SHOP =
  /fuel|\bfue?$|petro(?!n)|filling|\bfill\w*$|hpcl|bpcl|iocl|indian ?oil|nayara|jio.?bp|\b(shell|essar|[hb]p|igl|mgl|cng)\b(?! gas)|ev ?charg/i;
// An oil company's card pays for groceries too.
const BRANDED_CARD = /(\S+ ){1,4}card\b/gi;
const MAY_BE_FOR_VEHICLE =
  /servic|\bauto|motor|garage|wheels|\bcars?\b|honda|hero|bajaj|\btvs|suzuki|hyundai|toyota|mahindra|enfield|yamaha/i;

/** Why a message is not a payment that was made, if it is not. */
function reasonAgainst(text, money) {
  if (!money || isCode(text)) return 'notPayment';
  const told = text.slice(0, money.index) + text.slice(money.index).replace(ADVICE, '');
  // Later sentences often advertise: "Recharge now", "Get cashback".
  const lead =
    told.slice(0, money.index + 5) + told.slice(money.index + 5).split(/[a-z\d]{4}[.!] (?=[A-Z][a-z])|\bbal/)[0];
  if (FAILED.test(told)) return 'failed';
  if (RETURNED.test(told)) return 'income';
  const moved = new RegExp(`(${MONEY_IN.source})|${MONEY_OUT.source}`, 'i').exec(told);
  if (NOT_YET.test(moved ? told.slice(0, moved.index + moved[0].length) : told)) return 'notPayment';
  if (moved && STILL_TO_COME.test(told.slice(moved.index))) return 'notPayment';
  const isAdvice = RECHARGE_ADVICE.test(lead);
  if (RECHARGE.test(lead) && !isAdvice) return 'recharge';
  if (moved?.[1]) return TAG.test(told) ? 'recharge' : 'income';
  if (/\batm\b|withdrawn|एटीएम|ஏடிஎம்|(towards|against) your .{0,30}(card|statement)/i.test(lead)) return 'transfer';
  return moved || (PAYMENT.test(lead) && !isAdvice) ? undefined : 'notPayment';
}

/** What a payment was for. With no `kind` and no `reason`, the owner is asked. */
function purposeOf(text, payee, isAlone) {
  // Money that goes to a FASTag, and not from one, only fills it.
  const goesToTag =
    /fast ?t?ag|netc|பாஸ்(ட் ?)?டேக/i.test(payee) ||
    /\b(to|towards) (\S+ ){0,3}\S*(fastag|netc)/i.test(text.replace(ADVICE, '').replace(/to recharge.*/i, ''));
  if (goesToTag && !/toll|plaza|टोल|டோல்|சுங்க/i.test(text) && !PARKING.test(text)) return { reason: 'recharge' };
  if (FUEL_SHOP.test(payee)) return { kind: 'fuel' };
  if (TAG.test(text.replace(/toll.?free|टोल.?फ़?्री|டோல்.?ஃ?ப்ரீ/gi, '')))
    return { kind: PARKING.test(text) ? 'parking' : tagKindAt(payee) };
  const named = meaningOf(payee);
  if (named.kind && named.isOfVehicle) return { kind: named.kind, isGuess: true };
  if (/challan/i.test(text)) return { kind: 'fine', isGuess: true };
  if (/fuell?ed|fuel (purchase|txn|transaction)/i.test(text)) return { kind: 'fuel', isGuess: true };
  const isWorthAsking = MAY_BE_FOR_VEHICLE.test(payee) || (isAlone && !named.reason);
  return isWorthAsking ? { isGuess: true } : { reason: named.reason ?? 'household' };
}

function draftOf({ line, text }, today, isAlone) {
  const row = { line, cells: [text.replace(/\s+/g, ' ')] };
  const money = amountIn(text);
  const reason = reasonAgainst(text, money);
  if (reason === 'notPayment') return { row, reason };
  const { day, rest } = dayIn(text, today);
  const named = payeeIn(text.replace(ADVICE, '')) ?? '';
  const payee = FUEL_SHOP.test(named) ? named : (nameAround(FUEL_SHOP, text.replace(BRANDED_CARD, '')) ?? named);
  const purpose = purposeOf(text, payee, isAlone);
  return {
    row,
    kind: purpose.kind,
    reason: reason ?? purpose.reason,
    isGuess: purpose.isGuess || !day,
    date: day ?? today,
    time: day && rest,
    amount: money.amount,
    label: payee,
    plate: plateIn(text),
    // With neither a number nor a time, only the same words show that a message was pasted twice.
    reference: referenceIn(text) ?? (readCellTime(rest) ? undefined : text),
    isStatement: true,
  };
}

/**
 * Reads one or many bank, UPI or FASTag messages. One with no date is today's. Of a message, an entry keeps only the
 * amount, the day, the payee and the time.
 * @param {string} text
 * @param {{ today: string }} options Any answers to its questions go here too.
 * @returns {import('../logbook.js').Logbook}
 */
export function readMessages(text, { today, ...answers }) {
  if (text.length > MAX_CHARACTERS) return logbookOf({ problem: 'tooManyMessages' });
  const messages = splitMessages(plainText(text));
  const drafts = messages.map((message) => draftOf(message, today, messages.length === 1));
  return logbookOf({ format: 'messages', drafts }, createInterview(answers));
}
