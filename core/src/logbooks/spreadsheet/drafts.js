// Turns the rows of a table whose columns are understood into drafts.
import {
  isBlankCell,
  isTotalsRow,
  otherCurrencyIn,
  overflowTest,
  readCellDay,
  readCellFuel,
  readCellNumber,
} from '../../sheets/index.js';
import { groupedBy, numberIn, remembering } from '../samples.js';
import { distanceUnitIn, hasFigure, isYes, joinNotes, plateIn, volumeUnitIn } from '../words.js';
import { sideIn } from './firstLook.js';
import { KIND_AMOUNTS } from './meanings.js';
import { createRowJudge } from './rowKinds.js';
import { dateRank } from './titles.js';

const WORDED = ['category', 'work', 'label', 'note'];
const SUMMARY = /\b(sub)?totals?\b|\b(sum|average|avg|balance)\b|कुल|மொத்த/i;
const FAILED = /fail|declin|reject|cancel|revers|unsuccess|void/i;
const FUEL_SOLD_BY = { kg: 'cng', kwh: 'electric' };
// The words that a statement puts before the name of a plaza.
const BEFORE_PLAZA = /^.*?(plaza name\s*[:-]|\bat( plaza)?\s)\s*/i;

const ownersFirst = (columns) => [...columns].sort((a, b) => Boolean(b.chosen) - Boolean(a.chosen));

/** A reader of rows, which gives their cells by meaning. `texts` has those that may say what the money was for. */
function cellReader(columns) {
  const used = columns.filter(({ meaning }) => meaning !== 'ignore' && !KIND_AMOUNTS[meaning]);
  const byMeaning = [...groupedBy(ownersFirst(used), ({ meaning }) => meaning)];
  const spareDates = columns.filter(({ holds, words, chosen }) => holds === 'dates' && dateRank(words) && !chosen);
  const worded = WORDED.flatMap((wanted) => used.filter(({ meaning }) => meaning === wanted));
  return (row) => {
    const textsIn = (some) =>
      some.map(({ position }) => row.cells[position] ?? '').filter((cell) => !isBlankCell(cell));
    const cells = { row, texts: textsIn(worded) };
    for (const [meaning, some] of byMeaning) {
      cells[meaning] =
        some.length > 1 && WORDED.includes(meaning) ? joinNotes(textsIn(some)) : (textsIn(some)[0] ?? '');
    }
    // A statement's recharge has no time at a plaza, only the bank's own.
    cells.date ||= textsIn(spareDates)[0] ?? '';
    if (cells.day) cells.date = `${cells.year?.padStart(4, '20')}-${cells.month}-${cells.day}`;
    return cells;
  };
}

/** Gives rows what is written once above them: a heading, which may name a vehicle, and the date. */
function withWhatIsAbove(rows, { title, columns }) {
  const kindColumns = columns.filter(({ meaning }) => KIND_AMOUNTS[meaning]);
  const isDay = remembering(readCellDay);
  let above = { plate: plateIn(title) };
  let dated;
  return rows.flatMap((cells) => {
    const { row } = cells;
    if (isDay(cells.date ?? '')) {
      dated = cells;
      // A pump may be called Total, but nothing that is bought is.
      return Object.assign(cells, above, {
        isTotal:
          isTotalsRow({ cells: [cells.category || cells.label || cells.work || ''] }) && !hasFigure(cells.odometer),
      });
    }
    const filled = row.cells.filter(Boolean);
    const text = filled.join(' ');
    const isTotal = isTotalsRow(row) || SUMMARY.test(text);
    const isHeading =
      !isTotal && (filled.length === 1 ? numberIn(text) == null : plateIn(text) && !hasFigure(cells.amount));
    if (isHeading) {
      above = { heading: text, plate: plateIn(text) ?? above.plate };
      dated = undefined;
      return [];
    }
    // Bare figures with no date are a sum that nobody labelled.
    const isOneKind =
      kindColumns.length > 1 && kindColumns.filter(({ position }) => hasFigure(row.cells[position])).length === 1;
    const continues = !cells.date && !isTotal && (cells.category || cells.label || cells.work || isOneKind);
    return Object.assign(cells, above, { isTotal }, continues && dated && { date: dated.date, continued: dated });
  });
}

/** Which way a row's money went, and how much, without any sign that only says so. */
function moneyIn(cells, sign) {
  const { total = '', amount = total, credit } = cells;
  if (!hasFigure(amount) && hasFigure(credit)) return { side: 'credit', amount: credit };
  const marked = /[dc]r/i.test(amount) ? readCellNumber(amount.replace(/[\d.,]+/, '1')).side : undefined;
  const side = marked ?? (cells.side && sideIn(cells.side));
  if (!side && sign !== 'negative') return { amount };
  const isNegative = numberIn(amount) < 0;
  return { amount, isNegated: isNegative, side: side || (isNegative || !hasFigure(amount) ? 'debit' : 'credit') };
}

/** @returns {import('../rows.js').Draft[]} */
export function draftsIn(table) {
  const { columns, body } = table;
  const column = remembering((wanted) => ownersFirst(columns).find(({ meaning }) => meaning === wanted));
  const kindColumns = columns.filter(({ meaning }) => KIND_AMOUNTS[meaning]);
  const meter = column('odometer') ?? column('distance');
  const volume = column('quantity');
  const moneyTitles = [column('amount'), column('unitPrice'), ...kindColumns].map((one) => one?.title);
  const currency = otherCurrencyIn(moneyTitles.join(' '));
  // Without a column to say so, someone who works out each tank's mileage fills the tank.
  const fillsTank = !column('full') && ['economy', 'distance', 'startOdometer'].some(column);
  const fuelNamedIn = remembering(readCellFuel);
  const overflows = overflowTest(table);
  const rows = withWhatIsAbove(body.map(cellReader(columns)), table);
  const sign = column('amount')?.unit;
  rows.forEach((cells) => Object.assign(cells, { money: moneyIn(cells, sign) }));
  const { kindOf, sort } = createRowJudge(table, rows);
  const isStatement = sort === 'tag' || (sort === 'ledger' && Boolean(column('reference')));
  const loneKind = !column('amount') && kindColumns.length === 1 ? KIND_AMOUNTS[kindColumns[0].meaning] : undefined;

  function draftOf(cells, own, name) {
    const { row, date, continued = cells } = cells;
    const vehicle = cells.vehicle || continued.vehicle || cells.plate;
    const unitCell = cells.volumeUnit?.toLowerCase();
    const volumeUnit = volume?.chosenUnit ?? (unitCell ? (volumeUnitIn(unitCell) ?? unitCell) : volume?.unit);
    const isAtPlaza =
      (own.kind === 'toll' || own.kind === 'parking') && !own.reason && (isStatement || /tag/i.test(cells.label));
    return {
      row,
      date,
      vehicle,
      volumeUnit,
      isStatement,
      plate: vehicle ? plateIn(vehicle) : isStatement ? plateIn(cells.texts.join(' ')) : undefined,
      time: cells.time,
      reference: cells.reference,
      quantity: cells.quantity,
      unitPrice: cells.unitPrice,
      odometer: cells.odometer,
      distance: column('odometer') || !volume ? undefined : cells.distance,
      startOdometer: cells.startOdometer,
      currency: cells.currency || currency,
      distanceUnit: meter?.chosenUnit ?? distanceUnitIn(cells.distanceUnit) ?? meter?.unit ?? column('distance')?.unit,
      isLikelyKm: !/mile?age/.test(column('odometer')?.words),
      fuelType:
        fuelNamedIn(`${cells.fuel ?? ''} ${name ?? ''}`) ??
        fuelNamedIn(/ or /.test(volume?.words) ? '' : (volume?.words ?? '')) ??
        FUEL_SOLD_BY[volumeUnit] ??
        fuelNamedIn(cells.label ?? ''),
      fullTank: column('partial') ? !isYes(cells.partial) && !/^part/i.test(cells.partial) : isYes(cells.full),
      mayBeFull: fillsTank && !column('partial'),
      missedFill: isYes(cells.missed),
      label: isAtPlaza
        ? cells.place || cells.label?.replace(BEFORE_PLAZA, '').replace(/\.$/, '')
        : joinNotes([own.kind !== 'fuel' && name, cells.work, cells.label]),
      place: cells.place,
      note: cells.note,
      visit: [vehicle, date, continued.odometer, continued.place].join(),
      ...own,
    };
  }

  /** `kind` is that of the amount's column, if it has one. A FASTag's "Toll" column holds its recharges too. */
  function judged(cells, { side, ...money }, kind) {
    const goesByColumn = kind && sort !== 'tag' && (kind === 'earning' || side !== 'credit');
    const own = goesByColumn ? { kind } : kindOf(cells, side);
    return {
      ...money,
      ...own,
      kind: own.kind ?? loneKind,
      reason: FAILED.test(cells.status ?? '') ? 'failed' : own.reason,
    };
  }

  return rows.flatMap((cells) => {
    const { row } = cells;
    if (cells.isTotal) return { row, reason: 'total' };
    if (overflows(row)) return { row, reason: 'extraCells' };
    const parts = kindColumns
      .filter(({ position }) => hasFigure(row.cells[position]) || row.cells[position]?.startsWith('#'))
      .map(({ meaning, position, title, words, unit }) => {
        const money = moneyIn({ amount: row.cells[position], side: cells.side }, unit);
        return draftOf(cells, judged(cells, money, KIND_AMOUNTS[meaning]), /total/.test(words) ? '' : title);
      });
    const hasFill = !column('fuelAmount') && hasFigure(cells.quantity);
    if (parts.length && !hasFigure(cells.amount) && !hasFigure(cells.credit) && !hasFill) return parts;
    const own = judged(cells, cells.money);
    // A ledger's "Transportation" says less than the kind that was found.
    const isNamed = sort === 'ledger' && !own.reason && own.kind !== 'other';
    return [
      { ...draftOf(cells, own, cells.category), ...(isNamed && !isStatement && { label: cells.label }) },
      ...parts,
    ];
  });
}
