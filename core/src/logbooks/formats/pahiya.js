import { EXPENSE_CATEGORIES } from '../../expenses/index.js';
import { searchKey } from '../../input/index.js';
import { SERVICE_TYPES } from '../../service/index.js';
import { findTable, overflowTest, readCellFuel, valuesOf } from '../../sheets/index.js';
import { OWN_SHEETS } from '../ownSheets.js';
import { categoryNamedIn, isYes } from '../words.js';

function oneOf(values, cell) {
  const key = searchKey(cell);
  return values.find((value) => value.toLowerCase() === key);
}

const READERS = {
  // A service's bill stays an expense here. Importing the services as well joins the two again.
  expenses: ({ category, amountInr, fuelType, quantity, fullTank, missedFill, isEstimate, note }) => ({
    isExpense: true,
    category: oneOf(EXPENSE_CATEGORIES, category) ?? categoryNamedIn(category) ?? 'other',
    amount: amountInr,
    fuelType: readCellFuel(fuelType),
    fullTank: isYes(fullTank),
    missedFill: isYes(missedFill),
    isEstimate: isYes(isEstimate),
    quantity,
    note,
  }),
  services: ({ jobs, costInr, expenseId, workshop, notes }) => ({
    category: 'service',
    jobs: jobs.split('+', SERVICE_TYPES.length).map((job) => oneOf(SERVICE_TYPES, job) ?? 'other'),
    amount: costInr,
    logAsExpense: isYes(expenseId),
    workshop,
    note: notes,
  }),
};

export default function readPahiya(rows) {
  for (const [name, { names, header }] of Object.entries(OWN_SHEETS)) {
    const table = findTable(rows, names);
    if (Object.keys(table.positions).length < header.length) continue;
    if (!READERS[name]) return { problem: 'otherOwnSheet' };

    const overflows = overflowTest(table);
    const drafts = table.body.map((row) => {
      const { date, vehicle, odometerKm, ...values } = valuesOf(row, table.positions);
      const skip = overflows(row) && 'extraCells';
      return { row, date, vehicle, skip, odometer: odometerKm, distanceUnit: 'km', ...READERS[name](values) };
    });
    return { format: 'pahiya', drafts };
  }
  return null;
}
