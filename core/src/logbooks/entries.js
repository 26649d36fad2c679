// Turns ticked rows into the fields of records.
import { text } from '../fields/index.js';
import { MAX_AMOUNT_INR, sumInr, toPaise } from '../money/index.js';
import { groupedBy } from './samples.js';
import { jobsNamedIn, joinNotes } from './words.js';

const QUOTED_CELLS = 5;
const QUOTED_CHARACTERS = 80;
const SAYS_NOTHING_MORE =
  /^(fuel|gas|petrol|diesel|cng|lpg|tolls?|parking|wash(ing)?|fines?|insurance|service|expense|others?)$/i;
// A fill that is left out for one of these reasons leaves no hole in this vehicle's fuel.
const LEAVES_NO_GAP = ['total', 'repeated', 'twin', 'alreadyThere', 'otherVehicle', 'failed', 'notPayment'];

const storable = text(Infinity);

function clipped(words, max) {
  if (!words) return null;
  return storable.parse(words.length > max ? `${words.slice(0, max - 1)}…` : words) || null;
}

const labelOf = ({ label = '' }) => (SAYS_NOTHING_MORE.test(label) ? '' : label);
const noteOf = (row) => clipped(joinNotes([labelOf(row), row.note, row.place, row.isStatement && row.time]), 500);

/** The start of a row as its file has it. */
export const quoteOf = ({ source }) =>
  clipped(source.cells.filter(Boolean).slice(0, QUOTED_CELLS).join(' · '), QUOTED_CHARACTERS);

/** Where an entry came from: its first `line`, the ids of its `rows`, and any `plate` that they name. */
const originOf = (rows) => ({
  line: rows[0].source.line,
  rowIds: rows.map(({ id }) => id),
  ...(rows[0].plate && { plate: rows[0].plate }),
});

function expenseOf(row, followsGap) {
  const { kind: category, date, amountInr, odometerKm, quantity, fuelType, fullTank, isEstimate, chargePlace } = row;
  const expense = Object.assign(originOf([row]), { date, category, amountInr, odometerKm, note: noteOf(row) });
  if (category !== 'fuel') return expense;
  return Object.assign(
    expense,
    { quantity, fuelType, fullTank, isEstimate, missedFill: row.missedFill || followsGap },
    chargePlace && { chargePlace },
  );
}

function freeChargeOf(row, followsGap) {
  const { category, amountInr, fuelType, isEstimate, chargePlace, ...charge } = expenseOf(row, followsGap);
  return charge;
}

function serviceOf(visit) {
  const rows = [...visit].sort((a, b) => a.source.line - b.source.line);
  const named = rows.flatMap(({ jobs, label, note }) => jobs ?? jobsNamedIn(label || note || ''));
  const [{ date, odometerKm, title, usualJob = 'other', logAsExpense = true }] = rows;
  const [type = usualJob, ...otherTypes] = new Set(named);
  return {
    ...originOf(rows),
    type,
    otherTypes,
    date,
    odometerKm,
    logAsExpense,
    ...(title && { title: clipped(title, 80) }),
    costInr: sumInr(rows) || null,
    workshop: clipped(joinNotes(rows.map(({ place }) => place)), 100),
    notes: clipped(joinNotes([joinNotes(rows.map(labelOf), ', '), ...rows.map(({ note }) => note)]), 2000),
  };
}

const isWork = ({ kind, isExpense }) => kind === 'service' && !isExpense;

/** The ticked rows of each visit to a workshop. One whose bill would be over the cap stays as its rows. */
const visitsIn = (rows) =>
  [
    ...groupedBy(
      rows.filter((row) => isWork(row) && !row.reason),
      (row) => row.visit ?? row,
    ).values(),
  ].flatMap((visit) => (sumInr(visit) > MAX_AMOUNT_INR ? visit.map((row) => [row]) : [visit]));

/** What a plan's ticked rows come to. Earnings and a purchase price are kept `apart` from spending. */
export function tallyOf(rows) {
  const paise = {};
  const vehicleIds = [];
  const tally = { ticked: 0 };
  // One plain pass, since it runs over every row after each tick.
  for (const { reason, kind, amountInr, date, vehicleId, isCounted } of rows) {
    if (reason) continue;
    tally.ticked += 1;
    tally.from ??= date;
    tally.to = date;
    if (!isCounted) paise[kind] = (paise[kind] ?? 0) + toPaise(amountInr);
    if (!vehicleIds.includes(vehicleId)) vehicleIds.push(vehicleId);
  }
  const totals = Object.keys(paise).map((kind) => ({ kind, amountInr: paise[kind] / 100 }));
  const apart = totals.filter(({ kind }) => kind === 'earning' || kind === 'purchase');
  return { ...tally, vehicleIds, apart, spentInr: sumInr(totals.filter((total) => !apart.includes(total))) };
}

/** How many entries the ticked rows make. */
export const countEntries = (rows) =>
  rows.reduce((count, row) => (row.reason || isWork(row) ? count : count + 1), visitsIn(rows).length);

/**
 * The entries that the ticked rows make, oldest first, by the record that each becomes.
 * @param {import('./rows.js').Row[]} rows
 */
export function entriesOf(rows) {
  const entries = { expenses: [], freeCharges: [], readings: [], earnings: [], purchases: [] };
  // Mileage across a fill that was left out would be too good, so the next fill is marked.
  const fuelsWithGap = new Set();
  for (const row of rows) {
    const { kind, reason, date, amountInr, odometerKm } = row;
    if (reason) {
      if (kind === 'fuel' && row.wasBought && !LEAVES_NO_GAP.includes(reason)) fuelsWithGap.add(row.fuelType);
    } else if (kind === 'reading') entries.readings.push({ ...originOf([row]), date, odometerKm });
    else if (kind === 'earning') entries.earnings.push({ ...originOf([row]), date, amountInr, note: noteOf(row) });
    else if (kind === 'purchase') entries.purchases.push({ ...originOf([row]), date, amountInr });
    else if (row.isFree) entries.freeCharges.push(freeChargeOf(row, fuelsWithGap.delete(row.fuelType)));
    else if (!isWork(row)) entries.expenses.push(expenseOf(row, kind === 'fuel' && fuelsWithGap.delete(row.fuelType)));
  }
  return { ...entries, maintenance: visitsIn(rows).map(serviceOf) };
}

/** `{ line, reason, value, text }` for each row that is left out, in the file's order. */
export const skippedOf = (rows) =>
  rows
    .filter(({ reason }) => reason)
    .map((row) => ({
      line: row.source.line,
      reason: row.reason,
      value: clipped(row.value, QUOTED_CHARACTERS),
      text: quoteOf(row),
    }))
    .sort((a, b) => a.line - b.line);
