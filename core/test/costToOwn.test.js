import { expect, test } from 'vitest';
import { costToOwn } from '@pahiya/core/costToOwn';
import { moneyBook } from './support/moneyBook.js';

const TODAY = '2026-12-31';

/** Two whole years and 20,000 km, with ₹1,20,000 of logged costs and 24 EMIs of ₹10,000. */
function twoYears(prices) {
  const book = moneyBook(TODAY);
  book.add('ownership', { boughtOn: '2025-01-01', ...prices });
  book.add('expense', { category: 'insurance', amountInr: 50_000, date: '2025-01-01', odometerKm: 100 });
  book.add('expense', { category: 'mod', amountInr: 70_000, date: TODAY, odometerKm: 20_100 });
  book.add('repeatingCost', { amountInr: 10_000, startsOn: '2025-01-05' });
  return { book, cost: (year) => costToOwn(book.vehicle(), book.tables, TODAY, year) };
}

test('with no lost value, EMIs count and the price does not', () => {
  expect(twoYears({ purchaseInr: 1_500_000 }).cost()).toMatchObject({
    totalInr: 360_000,
    perMonth: 15_000,
    perKm: 18,
    isPerKmEstimate: false,
    leftOutEmiInr: 0,
    categories: [{ category: 'emi', amountInr: 240_000 }, { category: 'mod' }, { category: 'insurance' }],
  });
});

test('lost value takes the place of EMIs, and each year bears its share', () => {
  const { cost } = twoYears({ purchaseInr: 1_500_000, valueInr: 1_200_000 });
  expect(cost()).toMatchObject({ totalInr: 420_000, perMonth: 17_500, perKm: 21, leftOutEmiInr: 240_000 });
  expect(cost().trend).toMatchObject([
    { period: '2025', amountInr: 200_000, km: 10_000 },
    { period: '2026', amountInr: 220_000, km: 10_000 },
  ]);
  expect(cost('2025')).toMatchObject({ totalInr: 200_000, perKm: 20 });
  expect(cost('2025').trend).toHaveLength(12);
  expect(cost('2024')).toBeNull();
});

test('a sale price replaces the guess, and may be a gain', () => {
  const { book, cost } = twoYears({ purchaseInr: 500_000, valueInr: 300_000, saleInr: 520_000 });
  book.sell(TODAY);
  expect(cost().totalInr).toBe(100_000);
});

test('two months of logging are not spread over the five years that a car has lost value', () => {
  const book = moneyBook(TODAY);
  book.add('ownership', { boughtOn: '2022-01-01', purchaseInr: 900_000, valueInr: 600_000 });
  book.add('expense', { category: 'fuel', amountInr: 8000, date: '2026-11-01' });
  expect(costToOwn(book.vehicle(), book.tables, TODAY)).toMatchObject({ perMonth: 5000 + 4000, perKm: null });
});

test('value that was lost since an unknown day counts in the total, and gives no rate', () => {
  const { cost } = twoYears({ boughtOn: null, purchaseInr: 700_000, valueInr: 400_000 });
  expect(cost()).toMatchObject({ totalInr: 420_000, perMonth: null, perKm: null });
});

test("a year's premium is not all put on the first two months", () => {
  const book = moneyBook(TODAY);
  book.add('expense', { category: 'insurance', amountInr: 12_000, date: '2026-11-01' });
  book.add('expense', { category: 'fuel', amountInr: 8000, date: '2026-11-01' });
  expect(costToOwn(book.vehicle(), book.tables, TODAY)).toMatchObject({ totalInr: 20_000, perMonth: 1000 + 4000 });
});
