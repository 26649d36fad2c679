// Turns read rows, `{ draft, figures }`, into the fields of records.
import { z } from 'zod';
import { compareDates } from '../dates/index.js';
import { sumInr } from '../money/index.js';
import { RECORD_TYPES } from '../records/index.js';
import { jobsNamedIn, joinNotes } from './words.js';

const SHOWN_CELLS = 5;
const SHOWN_CHARACTERS = 80;
const REASONS = { odometerKm: 'badOdometer', quantity: 'badQuantity', costInr: 'amountTooBig' };
const SAYS_NOTHING_MORE =
  /^(fuel|gas|petrol|diesel|cng|lpg|tolls?|parking|wash(ing)?|fines?|insurance|service|others?)$/i;

const schemaOf = (type) => z.object(RECORD_TYPES[type].fields).partial();
const [EXPENSE, SERVICE] = [schemaOf('expense'), schemaOf('maintenanceEvent')];

const clipped = (text, max) => (text.length > max ? `${text.slice(0, max - 1)}…` : text || null);
const labelOf = ({ label = '' }) => (SAYS_NOTHING_MORE.test(label) ? '' : label);

function expenseOf([{ draft, figures }], followsSkippedFill) {
  const { quantity, ...common } = figures;
  const fill = draft.category === 'fuel' && {
    quantity,
    fuelType: draft.fuelType ?? null,
    fullTank: Boolean(draft.fullTank),
    missedFill: Boolean(draft.missedFill) || followsSkippedFill,
    isEstimate: Boolean(draft.isEstimate),
  };
  return { ...common, ...fill, category: draft.category, note: clipped(joinNotes([labelOf(draft), draft.note]), 500) };
}

function serviceOf(rows) {
  const drafts = rows.map(({ draft }) => draft);
  const named = drafts.flatMap(({ jobs, label, note }) => jobs ?? jobsNamedIn(label || note || ''));
  const [type = drafts[0].usualJob ?? 'other', ...otherTypes] = new Set(named);
  const { date, odometerKm } = rows[0].figures;
  return {
    type,
    otherTypes,
    date,
    odometerKm,
    costInr: sumInr(rows, ({ figures }) => figures.amountInr) || null,
    workshop: clipped(joinNotes(drafts.map(({ workshop }) => workshop)), 100),
    notes: clipped(joinNotes([joinNotes(drafts.map(labelOf), ', '), ...drafts.map(({ note }) => note)]), 2000),
  };
}

/** Rows by date. One day's rows, and a row with no date, keep their place among their neighbours. */
function oldestFirst(rows) {
  let date = rows.find(({ figures }) => figures.date)?.figures.date;
  const placed = rows.map((row) => ({ row, date: (date = row.figures.date ?? date) }));
  const trend = placed.reduce((sum, one, index) => sum + compareDates(one.date, placed[index - 1]?.date), 0);
  return (trend < 0 ? placed.reverse() : placed).sort((a, b) => compareDates(a.date, b.date)).map(({ row }) => row);
}

/** Each row by itself, but for the rows of one workshop visit, which come together in the file's order. */
function inVisits(rows) {
  const visits = new Map();
  for (const row of rows) {
    const key = (!row.figures.reason && row.draft.visit) || row;
    if (visits.has(key)) visits.get(key).push(row);
    else visits.set(key, [row]);
  }
  return [...visits.values()].map((visit) => visit.sort((a, b) => a.draft.row.line - b.draft.row.line));
}

export function entriesOf(rows) {
  const [expenses, maintenance, skipped] = [[], [], []];
  // Mileage across a fill that was left out would be too good, so the next fill is marked.
  const fuelsWithGap = new Set();

  function skip(visit, reason, value = '') {
    for (const { draft } of visit) {
      const text = clipped(draft.row.cells.filter(Boolean).slice(0, SHOWN_CELLS).join(' · '), SHOWN_CHARACTERS);
      skipped.push({ line: draft.row.line, reason, value: clipped(String(value), SHOWN_CHARACTERS), text });
      const wasBought = /[1-9]/.test(`${draft.quantity}${draft.amount}`) && reason !== 'total';
      if (draft.category === 'fuel' && wasBought) fuelsWithGap.add(draft.fuelType);
    }
  }

  for (const visit of inVisits(oldestFirst(rows))) {
    const [{ draft, figures }] = visit;
    const isService = draft.category === 'service' && !draft.isExpense;
    if (figures.reason || !(isService || figures.amountInr)) {
      skip(visit, figures.reason ?? 'noAmount', figures.value);
      continue;
    }
    const { data, error } = isService
      ? SERVICE.safeParse(serviceOf(visit))
      : EXPENSE.safeParse(expenseOf(visit, draft.category === 'fuel' && fuelsWithGap.delete(draft.fuelType)));
    const [field] = error?.issues[0].path ?? [];
    if (error) skip(visit, REASONS[field] ?? 'badAmount', figures[field]);
    else if (isService) maintenance.push({ line: draft.row.line, ...data, logAsExpense: draft.logAsExpense ?? true });
    else expenses.push({ line: draft.row.line, ...data });
  }
  return { expenses, maintenance, skipped: skipped.sort((a, b) => a.line - b.line) };
}
