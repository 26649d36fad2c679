import { expect, test } from 'vitest';
import { distanceBehind, periodsUpTo, takingsIn } from '@pahiya/core/earnings';
import { entriesToRepeat, expenseEditOps, figureRecordsIn } from '@pahiya/core/expenses';
import { distancesOf } from '@pahiya/core/mileage';
import { earnsWith, ownershipOps } from '@pahiya/core/ownership';
import { derivedId, recordsOf } from '@pahiya/core/records';
import { moneyBook } from './support/moneyBook.js';

const FRIDAY = '2027-01-08';

test('kept is the fares less what I paid for that vehicle, by day, by week from Monday, and by month', () => {
  const book = moneyBook(FRIDAY);
  book.add('repeatingCost', { category: 'rent', amountInr: 350, every: 'day', startsOn: '2027-01-07' });
  book.add('earning', { amountInr: 1290, date: FRIDAY });
  book.add('earning', { amountInr: 500, date: '2027-01-03' });
  book.add('expense', { category: 'fuel', amountInr: 300, date: FRIDAY });
  book.add('expense', { vehicleId: book.add('vehicle').id, date: FRIDAY });
  book.add('expense', { date: FRIDAY }).loggedBy = 'someone who shares it';
  const kept = (unit) =>
    takingsIn(
      book.tables,
      { userId: book.userId, today: FRIDAY, vehicles: [book.vehicle()] },
      periodsUpTo(FRIDAY, { unit, count: 2 }),
    ).map(({ keptInr }) => keptInr);
  expect(['day', 'week', 'month'].map(kept)).toEqual([
    [-350, 640],
    [500, 290],
    [0, 790],
  ]);
});

test('a fare says that one earns with a vehicle, until the owner says otherwise', () => {
  const book = moneyBook(FRIDAY);
  expect(earnsWith(book.tables, book.vehicleId)).toBeNull();
  book.add('earning');
  expect(earnsWith(book.tables, book.vehicleId)).toBe(true);
  book.save(ownershipOps(book.tables, book, { earns: false }));
  expect(earnsWith(book.tables, book.vehicleId)).toBe(false);
});

test('distance is read between readings, and goes on at the usual pace after the last', () => {
  const book = moneyBook(FRIDAY);
  book.add('expense', { date: '2026-12-27', odometerKm: 5000 });
  book.add('expense', { date: '2027-01-06', odometerKm: 6200 });
  const all = { from: '2026-12-27', to: FRIDAY };
  const distanceIn = distancesOf(book.vehicle(), figureRecordsIn(book.tables, FRIDAY, book.vehicleId), all);
  expect(distanceIn({ ...all, to: '2027-01-06' })).toMatchObject({ km: 1200, edgeKm: 120, isEstimate: false });
  expect(distanceIn({ ...all, from: FRIDAY })).toMatchObject({ km: 120, knownKm: 0, isEstimate: true });
});

function kmThisMonth(book, today) {
  const whose = { userId: book.userId, today, vehicles: [book.vehicle()] };
  const [takings] = takingsIn(book.tables, whose, periodsUpTo(today, { unit: 'month', count: 1 }));
  return distanceBehind(takings, book.tables, today).km;
}

test('a driver who begins on the 20th, at 100 km a day, has earned over 11 days and not 30', () => {
  const book = moneyBook('2027-01-30');
  book.add('expense', { date: '2027-01-20', odometerKm: 5000 });
  book.add('expense', { date: '2027-01-30', odometerKm: 6000 });
  for (const date of ['2027-01-20', '2027-01-30']) book.add('earning', { date });
  expect(kmThisMonth(book, '2027-01-30')).toBe(1100);
});

test("three days' fares are not divided by one day's distance", () => {
  const book = moneyBook(FRIDAY);
  book.add('reading', { odometerKm: 50_000, odometerAt: `${FRIDAY}T01:00:00.000Z` });
  book.add('reading', { odometerKm: 50_110, odometerAt: `${FRIDAY}T05:00:00.000Z` });
  book.add('earning', { date: FRIDAY });
  expect(kmThisMonth(book, FRIDAY)).toBe(110);
  book.add('earning', { date: '2027-01-06' });
  expect(kmThisMonth(book, FRIDAY)).toBe(0);
});

test('the commonest recent small costs are offered again, and no fill or old toll', () => {
  const book = moneyBook(FRIDAY);
  for (const date of ['2027-01-02', '2027-01-03']) book.add('expense', { amountInr: 85, date });
  book.add('expense', { category: 'parking', amountInr: 20, date: FRIDAY });
  book.add('expense', { category: 'fuel', date: FRIDAY });
  book.add('expense', { amountInr: 320, date: '2026-06-01' });
  expect(entriesToRepeat(book.tables, FRIDAY, book.vehicleId).map(({ amountInr }) => amountInr)).toEqual([85, 20]);
});

test('an expense that turns out to be an EMI leaves the shared records', () => {
  const book = moneyBook(FRIDAY);
  const expense = book.add('expense', { category: 'other', amountInr: 9500, note: 'Loan', date: FRIDAY });
  book.save(expenseEditOps(expense, { category: 'emi', fullTank: false }, derivedId(expense.id, 'spare')));
  expect(recordsOf(book.tables.expense)).toEqual([]);
  expect(recordsOf(book.tables.fixedPayment)).toMatchObject([
    { category: 'emi', amountInr: 9500, note: 'Loan', date: FRIDAY },
  ]);
});
