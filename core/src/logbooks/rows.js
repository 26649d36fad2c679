// The rows of a file as the owner sees and changes them, between reading and saving.
import { compareDates } from '../dates/index.js';
import { EXPENSE_CATEGORIES } from '../expenses/index.js';
import { searchKey } from '../input/index.js';
import { MAX_AMOUNT_INR, MAX_VEHICLE_PRICE_INR } from '../money/index.js';
import { readCellTime } from '../sheets/index.js';
import { currencyOf } from './conventions.js';
import { figuresOf } from './figures.js';
import { ROW_KINDS } from './kinds.js';
import { hasFigure } from './words.js';

const LEAST_PURCHASE_INR = 5000;

/**
 * @typedef {object} Draft What a format makes of a row. It has the fields of a Row that need no working out, and these
 * cells as text: `date`, `time`, `amount`, `unitPrice`, `quantity`, `odometer`, `startOdometer` and `distance`.
 * @property {{ line: number, cells: string[] }} row
 * @property {string} [vehicle] The name that the file gives its vehicle.
 * @property {string} [volumeUnit]
 * @property {string} [distanceUnit] Without it the owner is asked, unless it `isLikelyKm`.
 * @property {string} [currency]
 * @property {boolean} [isNegated] The amount's minus sign only says that it was spent.
 *
 * @typedef {object} Row
 * @property {number} id Its place among the logbook's rows, which are oldest first.
 * @property {{ line: number, cells: string[] }} source
 * @property {string} [kind] One of ROW_KINDS.
 * @property {boolean} isGuess The kind is worth checking.
 * @property {string | null} reason Why it is left out. A row with none is ticked.
 * @property {string} [value] The cell that the reason is about.
 * @property {string} [overruled] The reason that it had until the owner ticked it.
 * @property {string | null} date
 * @property {number | null} [amountInr]
 * @property {number | null} [quantity]
 * @property {number | null} [odometerKm]
 * @property {number} [countedKm] The distances up to it, added up, where the file has no readings.
 * @property {boolean} [isStatement] A bank wrote it, so it was never corrected, and its `time` tells it from its equals.
 * @property {boolean} [isFree] It is a charge that cost nothing.
 * @property {boolean} [isCounted] It joins a bill that is saved already, and so adds nothing to spending.
 * @property {string} [plate]
 * @property {string} [visit] Services with the same one are one visit.
 */

/** Rows by date. One day's rows, and a row with no date, keep their place among their neighbours. */
function oldestFirst(rows) {
  let date = rows.find((row) => row.date)?.date;
  const placed = rows.map((row) => ({ row, date: (date = row.date ?? date) }));
  const trend = placed.reduce((sum, one, index) => sum + compareDates(one.date, placed[index - 1]?.date), 0);
  return (trend < 0 ? placed.reverse() : placed).sort((a, b) => compareDates(a.date, b.date)).map(({ row }) => row);
}

/** Why a row's figures could not be saved as a kind, if they could not. */
function obstacleTo(kind, { amountInr, odometerKm, isFree }) {
  if (kind === 'reading') return odometerKm ? null : 'noAmount';
  if (amountInr > (kind === 'purchase' ? MAX_VEHICLE_PRICE_INR : MAX_AMOUNT_INR)) return 'amountTooBig';
  return amountInr || kind === 'service' || (kind === 'fuel' && isFree) ? null : 'noAmount';
}

function kindOf(draft, { amountInr, quantity, odometerKm }, { lacksAmounts }, ask) {
  const { kind, label } = draft;
  const saysNothing = !kind || (kind === 'other' && draft.isGuess) || (kind === 'fuel' && (lacksAmounts || !quantity));
  if (!amountInr && odometerKm && saysNothing) return 'reading';
  if (kind === 'purchase' && amountInr < LEAST_PURCHASE_INR) return 'other';
  if (kind || !amountInr) return kind;
  return draft.reason ? 'other' : ask('category', [...new Set(['other', ...EXPENSE_CATEGORIES])], { example: label });
}

function rowOf(draft, conventions, ask) {
  const figures = figuresOf(draft, conventions);
  const kind = kindOf(draft, figures, conventions, ask);
  const currency = currencyOf(draft);
  const isOtherMoney = currency && currency !== conventions.currency;
  const fault = figures.reason ?? (isOtherMoney ? 'otherCurrency' : undefined);
  return {
    id: 0,
    vehicleId: null,
    overruled: null,
    source: draft.row,
    kind,
    isGuess: Boolean(draft.isGuess),
    isReadable: !fault,
    reason: draft.reason || (fault ?? obstacleTo(kind, figures)),
    value: draft.reason ? undefined : figures.value,
    date: figures.date,
    time: draft.time || draft.date?.includes(':') ? readCellTime(draft.time || draft.date) : undefined,
    amountInr: fault ? null : figures.amountInr,
    quantity: figures.quantity,
    odometerKm: figures.odometerKm,
    distanceKm: figures.distanceKm,
    isFree: figures.isFree,
    wasBought: hasFigure(draft.quantity) || hasFigure(draft.amount),
    fuelType: draft.fuelType ?? null,
    fullTank: Boolean(draft.fullTank),
    mayBeFull: draft.mayBeFull,
    missedFill: Boolean(draft.missedFill),
    isEstimate: Boolean(draft.isEstimate),
    label: draft.label,
    note: draft.note,
    place: draft.place,
    vehicle: draft.vehicle,
    plate: draft.plate,
    reference: draft.reference,
    isStatement: draft.isStatement,
    visit: draft.visit,
    jobs: draft.jobs,
    title: draft.title,
    chargePlace: draft.chargePlace,
    usualJob: draft.usualJob,
    isExpense: draft.isExpense,
    logAsExpense: draft.logAsExpense,
  };
}

/** @returns {Row[]} */
export function rowsOf(drafts, conventions, ask) {
  const rows = oldestFirst(drafts.map((draft) => rowOf(draft, conventions, ask)));
  rows.forEach((row, id) => Object.assign(row, { id }));
  return rows;
}

/** The kinds that the owner may give a row. One with none cannot be ticked. */
export const kindsFor = (row) =>
  row.isReadable && row.reason !== 'future' && (row.amountInr || row.odometerKm || row.isFree || row.kind === 'service')
    ? ROW_KINDS.filter((kind) => !obstacleTo(kind, row))
    : [];

const firstReason = ({ reason, overruled }) => overruled ?? (reason === 'unticked' ? null : reason);
const wordsOf = ({ label, note, place }) => label || note || place || '';

/** The rows that one choice could go for as well: those that say the same, figures aside, and fared the same. */
export function rowsLike(rows, row) {
  const keyOf = (one) => (firstReason(one) === 'otherVehicle' ? one.plate : searchKey(wordsOf(one)).replace(/\d/g, ''));
  const key = keyOf(row);
  const isSame = (one) => (wordsOf(one) === wordsOf(row) && one.plate === row.plate) || keyOf(one) === key;
  return rows.filter((one) => one.kind === row.kind && firstReason(one) === firstReason(row) && isSame(one));
}

/** The rows after the owner gave `chosen` of them a `kind`, which ticks them too, or set whether each `isTicked`. */
export function withChoice(rows, chosen, { kind, isTicked = true }) {
  const changed = [...rows];
  for (const { id } of chosen) {
    const row = rows[id];
    const kinds = kindsFor(row);
    const wanted = kind ?? [row.kind, 'other', ...kinds].find((one) => kinds.includes(one));
    if (!kinds.includes(wanted)) continue;
    changed[id] = isTicked
      ? { ...row, kind: wanted, isGuess: row.isGuess && !kind, reason: null, overruled: firstReason(row) }
      : { ...row, reason: firstReason(row) ?? 'unticked', overruled: null };
  }
  return changed;
}
