import { isTotalsRow, overflowTest, readCellFuel, valuesOf } from '../../sheets/index.js';
import { categoryNamedIn, distanceUnitIn, isYes, joinNotes, volumeUnitIn } from '../words.js';
import { findLayout } from './spreadsheetLayout.js';
import { COLUMNS } from './spreadsheetNames.js';

const FIELDS = Object.keys(COLUMNS);

const hasFigure = (cell) => /[1-9१-९]/.test(cell);

/** The fuel that a quantity's title names, or that alone is sold by its unit. "Litres/kg" says nothing. */
function fuelMeasuredIn(title) {
  if (/\/| or /.test(title)) return null;
  if (/kwh|यूनिट/i.test(title)) return 'electric';
  return readCellFuel(title) ?? (/kg|किलो/i.test(title) ? 'cng' : null);
}

/** What a sheet as a whole says of rows that do not say it themselves. */
function contextOf({ title, header, positions }) {
  const titles = valuesOf(header, positions, FIELDS);
  const volumeUnit = volumeUnitIn(titles.quantity);
  // Beside the names of things bought, a bare "Qty" may count anything.
  const countsFuel =
    Boolean(titles.quantity) && !((titles.label || titles.category) && /^q\w+\.?$/i.test(titles.quantity));
  const isFuelLog = countsFuel || (Boolean(titles.unitPrice) && !titles.label);
  const byColumns = [isFuelLog && 'fuel', titles.work && 'service'].filter(Boolean);
  return {
    volumeUnit,
    countsFuel,
    distanceUnit: distanceUnitIn(titles.odometer) ?? (volumeUnit ? undefined : 'km'),
    category: byColumns.length === 1 ? byColumns[0] : categoryNamedIn(title),
    fuelType: fuelMeasuredIn(titles.quantity),
    marksPartial: Boolean(titles.partial),
  };
}

function categoryOf({ category, work, fuel, quantity, label, note }, context) {
  const named = categoryNamedIn(category) ?? (work ? 'service' : undefined);
  const hasFuel = fuel || (context.countsFuel && hasFigure(quantity));
  if (named) return named;
  // Litres make a row a fill, unless they are litres of engine oil.
  if (hasFuel) return /engine oil|^oil\b|coolant/i.test(label) ? 'service' : 'fuel';
  if (category) return categoryNamedIn(label) ?? 'other';
  return categoryNamedIn(label) ?? categoryNamedIn(note) ?? context.category;
}

function draftsOf(row, { positions, splits, hasOwnAmount }, context) {
  const values = valuesOf(row, positions, FIELDS);
  const { date, odometer, quantity, unitPrice, vehicle } = values;
  const draftOf = (category, amount, name) => ({
    row,
    date,
    odometer,
    vehicle,
    category,
    amount,
    quantity,
    unitPrice,
    distanceUnit: context.distanceUnit,
    volumeUnit: context.volumeUnit,
    fuelType: readCellFuel(`${values.fuel} ${name}`) ?? context.fuelType ?? readCellFuel(values.label),
    fullTank: context.marksPartial ? !isYes(values.partial) : isYes(values.full),
    missedFill: isYes(values.missed),
    label: joinNotes([category !== 'fuel' && name, values.work, values.label]),
    workshop: values.place,
    note: joinNotes([values.note, category !== 'service' && values.place]),
  });

  const parts = splits
    .filter(({ position }) => hasFigure(row.cells[position]))
    .map(({ category, position, title }) => draftOf(category, row.cells[position], title));
  const hasOwn = hasOwnAmount && (hasFigure(values.amount) || hasFigure(quantity));
  if (parts.length && !hasOwn) return parts;
  return [draftOf(categoryOf(values, context), values.amount, values.category), ...parts];
}

export default function readSpreadsheet(rows, ask) {
  const layout = findLayout(rows, ask);
  if (layout.problem) return layout;
  const [context, overflows] = [contextOf(layout), overflowTest(layout)];
  const drafts = layout.body.flatMap((row) => {
    if (isTotalsRow(row)) return { row, skip: 'total' };
    return overflows(row) ? { row, skip: 'extraCells' } : draftsOf(row, layout, context);
  });
  return { format: 'spreadsheet', drafts, unusedColumns: layout.unused };
}
