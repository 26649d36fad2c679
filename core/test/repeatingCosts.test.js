import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '@pahiya/core/dates';
import { figureRecordsIn, spendingIn } from '@pahiya/core/expenses';
import { costPerKm } from '@pahiya/core/mileage';
import { correctionOps, editFromTodayOps, paymentOps, scheduleIn } from '@pahiya/core/repeatingCosts';
import { moneyBook } from './support/moneyBook.js';

function withCost(today, set) {
  const book = moneyBook(today);
  const cost = book.add('repeatingCost', set);
  return {
    book,
    cost,
    schedule: () => scheduleIn(book.tables, cost, today),
    change: (date, change) => book.save(paymentOps(book.tables, { repeatingCostId: cost.id, date }, change)),
    paid: () => spendingIn(book.tables, today).map(({ date, amountInr }) => `${date.slice(5)} ${amountInr}`),
  };
}

const RENT = { category: 'rent', amountInr: 350, every: 'day', startsOn: '2027-01-04' };

test.each([
  [{ every: 'month', startsOn: '2027-01-31' }, '2027-04-29', '2027-01-31 2027-02-28 2027-03-31', '2027-04-30'],
  [
    { every: 'year', startsOn: '2024-02-29' },
    '2027-03-01',
    '2024-02-29 2025-02-28 2026-02-28 2027-02-28',
    '2028-02-29',
  ],
  [
    { every: 'week', startsOn: '2026-12-25', endsOn: '2027-01-08' },
    '2027-02-01',
    '2026-12-25 2027-01-01 2027-01-08',
    null,
  ],
  [
    { every: 'day', startsOn: '2027-01-03', weekdays: [1, 6] },
    '2027-01-11',
    '2027-01-04 2027-01-09 2027-01-11',
    '2027-01-16',
  ],
  [{ every: 'month', startsOn: '2026-01-05', count: 2 }, '2027-01-01', '2026-01-05 2026-02-05', null],
  [{ every: 'month', startsOn: '2027-02-05' }, '2027-01-01', '', '2027-02-05'],
])('%j falls, by %s, on %s', (set, today, dates, nextOn) => {
  const schedule = withCost(today, set).schedule();
  expect([schedule.paid.map(({ date }) => date).join(' '), schedule.nextOn]).toEqual([dates, nextOn]);
});

test('a monthly cost falls once in every month, whatever its first day', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 60 }), (offset, count) => {
      const startsOn = addDays('2020-01-01', offset);
      const { paid } = withCost('2035-01-01', { startsOn, count }).schedule();
      paid.forEach(({ date }, index) => {
        const lastDay = new Date(Date.UTC(startsOn.slice(0, 4), Number(startsOn.slice(5, 7)) + index, 0)).toISOString();
        expect(date).toBe([lastDay.slice(0, 10), lastDay.slice(0, 8) + startsOn.slice(8)].sort()[0]);
      });
      expect(paid).toHaveLength(count);
    }),
    { numRuns: 50 },
  );
});

test('one payment is skipped, changed and put back, and a new amount runs from its day on', () => {
  const { change, paid } = withCost('2027-01-08', RENT);
  change('2027-01-05', { kind: 'skip' });
  change('2027-01-08', { kind: 'onward', amountInr: 999 });
  change('2027-01-06', { kind: 'onward', amountInr: 400 });
  change('2027-01-07', { kind: 'once', amountInr: 200 });
  expect(paid()).toEqual(['01-04 350', '01-06 400', '01-07 200', '01-08 400']);
  change('2027-01-05');
  change('2027-01-07', { kind: 'skip' });
  expect(paid()).toEqual(['01-04 350', '01-05 350', '01-06 400', '01-08 400']);
});

test('a skipped instalment is still owed', () => {
  const { change, paid } = withCost('2027-06-01', { startsOn: '2027-01-10', count: 2 });
  change('2027-02-10', { kind: 'skip' });
  expect(paid()).toEqual(['01-10 9500', '03-10 9500']);
});

test.each([
  [editFromTodayOps, { amountInr: 400 }, ['01-04 350', '01-05 350', '01-06 400']],
  [correctionOps, { amountInr: 400 }, ['01-04 400', '01-05 400', '01-06 400']],
  [editFromTodayOps, { weekdays: [3] }, ['01-04 350', '01-05 350', '01-06 350']],
  [correctionOps, { weekdays: [3] }, ['01-06 350']],
])('%o with %j', (edit, changed, expected) => {
  const { book, cost, paid } = withCost('2027-01-06', RENT);
  book.save(edit(book.tables, cost, changed, '2027-01-06'));
  expect(paid()).toEqual(expected);
});

test('a sale stops the payments, and undoing it brings them back', () => {
  const { book, paid } = withCost('2027-01-08', RENT);
  book.sell('2027-01-05');
  expect(paid()).toEqual(['01-04 350', '01-05 350']);
  book.sell(null);
  expect(paid()).toHaveLength(5);
});

test('an EMI and papers leave cost per km alone, and monthly parking is part of it', () => {
  const book = moneyBook('2027-04-01');
  const fill = { category: 'fuel', amountInr: 5000, quantity: 50, fullTank: true };
  book.add('expense', { ...fill, date: '2027-03-01', odometerKm: 1000 });
  book.add('expense', { ...fill, date: '2027-03-31', odometerKm: 2000 });
  const perKm = () =>
    costPerKm(book.vehicle(), figureRecordsIn(book.tables, '2027-04-01', book.vehicleId), '2027-03').perKm;
  book.add('repeatingCost', { startsOn: '2027-01-31' });
  book.add('expense', { category: 'papers', date: '2027-03-10' });
  expect(perKm()).toBe(5);
  book.add('repeatingCost', { category: 'parking', amountInr: 1000, startsOn: '2027-01-15' });
  expect(perKm()).toBe(6);
});

test("a day's rent that was also typed in counts once, and any other payment beside it", () => {
  const { book, paid } = withCost('2027-01-06', RENT);
  book.add('fixedPayment', { category: 'rent', amountInr: 350, date: '2027-01-04' });
  book.add('fixedPayment', { category: 'rent', amountInr: 100, date: '2027-01-05' });
  book.add('fixedPayment', { category: 'emi', amountInr: 350, date: '2027-01-06' });
  expect(paid().sort()).toEqual(['01-04 350', '01-05 100', '01-05 350', '01-06 350', '01-06 350']);
});
