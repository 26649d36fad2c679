import { CHARGE_PLACES, EXPENSE_CATEGORIES } from '../../expenses/index.js';
import { searchKey } from '../../input/index.js';
import { SERVICE_TYPES } from '../../reminders/index.js';
import { findTable, overflowTest, readCellFuel, valuesOf } from '../../sheets/index.js';
import { categoryNamedIn } from '../kinds.js';
import { OWN_SHEETS } from '../ownSheets.js';
import { isYes } from '../words.js';

// An export from release 1.0 lacks these columns.
const OPTIONAL = ['chargePlace', 'title'];

function oneOf(values, cell) {
  const key = searchKey(cell);
  return values.find((value) => value.toLowerCase() === key);
}

const READERS = {
  // A service's bill stays an expense here. Importing the services as well joins the two again.
  expenses: ({ category, amountInr, fuelType, quantity, fullTank, missedFill, isEstimate, note, chargePlace }) => ({
    isExpense: true,
    kind: oneOf(EXPENSE_CATEGORIES, category) ?? categoryNamedIn(category) ?? 'other',
    amount: amountInr,
    fuelType: readCellFuel(fuelType),
    fullTank: isYes(fullTank),
    missedFill: isYes(missedFill),
    isEstimate: isYes(isEstimate),
    chargePlace: oneOf(CHARGE_PLACES, chargePlace),
    quantity,
    note,
  }),
  services: ({ jobs, costInr, expenseId, workshop, notes, title }) => ({
    kind: 'service',
    jobs: jobs.split('+', SERVICE_TYPES.length).map((job) => oneOf(SERVICE_TYPES, job) ?? 'other'),
    amount: costInr,
    logAsExpense: isYes(expenseId),
    place: workshop,
    note: notes,
    title,
  }),
};

export default function readPahiya(rows) {
  for (const [name, { names }] of Object.entries(OWN_SHEETS)) {
    const table = findTable(rows, names);
    const fields = Object.keys(names);
    if (fields.some((field) => !(field in table.positions) && !OPTIONAL.includes(field))) continue;
    if (!READERS[name]) return { problem: 'otherOwnSheet' };

    const overflows = overflowTest(table);
    const drafts = table.body.map((row) => {
      const { date, vehicle, odometerKm, ...values } = valuesOf(row, table.positions, fields);
      const reason = overflows(row) && 'extraCells';
      return { row, date, vehicle, reason, odometer: odometerKm, distanceUnit: 'km', ...READERS[name](values) };
    });
    return { format: 'pahiya', drafts };
  }
  return null;
}
