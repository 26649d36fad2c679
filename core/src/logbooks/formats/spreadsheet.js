import { isTotalsRow, overflowTest, readCellFuel, valuesOf } from '../../sheets/index.js';
import { categoryNamedIn, distanceUnitIn, isYes, joinNotes, volumeUnitIn } from '../words.js';
import { COLUMNS, findLayout } from './spreadsheetColumns.js';

const FIELDS = Object.keys(COLUMNS);

const hasFigure = (cell) => /[1-9१-९]/.test(cell);

/** What a sheet as a whole says of rows that do not say it themselves. */
function contextOf({ title, header, positions }) {
  const titles = valuesOf(header, positions, FIELDS);
  const volumeUnit = volumeUnitIn(titles.quantity);
  const byColumns = titles.work
    ? titles.quantity
      ? undefined
      : 'service'
    : titles.quantity || titles.unitPrice
      ? 'fuel'
      : undefined;
  const byUnit = /kwh/i.test(titles.quantity) ? 'electric' : /kg/i.test(titles.quantity) ? 'cng' : null;
  return {
    volumeUnit,
    distanceUnit: distanceUnitIn(titles.odometer) ?? (volumeUnit ? undefined : 'km'),
    category: byColumns ?? categoryNamedIn(title),
    fuelType: /\/| or /.test(titles.quantity) ? null : (readCellFuel(titles.quantity) ?? byUnit),
    marksPartial: Boolean(titles.partial),
  };
}

function categoryOf({ category, work, fuel, quantity, label, note }, context) {
  const named = categoryNamedIn(category) ?? (work ? 'service' : undefined);
  if (named) return named;
  if (category) return hasFigure(quantity) ? 'fuel' : 'other';
  // Litres make a row a fill, unless they are litres of engine oil.
  if (fuel || hasFigure(quantity)) return categoryNamedIn(label) === 'service' ? 'service' : 'fuel';
  return categoryNamedIn(label) ?? categoryNamedIn(note) ?? context.category;
}

export default function readSpreadsheet(rows, ask) {
  const layout = findLayout(rows, ask);
  if (layout.problem) return layout;
  const context = contextOf(layout);
  const overflows = overflowTest(layout);

  const drafts = layout.body.flatMap((row) => {
    if (isTotalsRow(row) || overflows(row)) return { row, skip: isTotalsRow(row) ? 'total' : 'extraCells' };
    const values = valuesOf(row, layout.positions, FIELDS);
    const { date, odometer, quantity, unitPrice, vehicle } = values;
    const draftOf = (category, amount, name) => ({
      ...{ row, date, odometer, vehicle, category, amount, quantity, unitPrice },
      distanceUnit: context.distanceUnit,
      volumeUnit: context.volumeUnit,
      fuelType: readCellFuel(`${values.fuel} ${name}`) ?? context.fuelType ?? readCellFuel(values.label),
      fullTank: context.marksPartial ? !isYes(values.partial) : isYes(values.full),
      missedFill: isYes(values.missed),
      label: joinNotes([name, values.work, values.label]),
      workshop: values.place,
      note: joinNotes([values.note, category !== 'service' && values.place]),
    });

    const parts = layout.splits
      .filter(({ position }) => hasFigure(row.cells[position]))
      .map(({ category, position, title }) => draftOf(category, row.cells[position], title));
    const hasOwn = layout.hasOwnAmount && (hasFigure(values.amount) || hasFigure(quantity));
    if (parts.length && !hasOwn) return parts;
    return [draftOf(categoryOf(values, context), values.amount, values.category), ...parts];
  });
  return { format: 'spreadsheet', drafts, unusedColumns: layout.unused };
}
