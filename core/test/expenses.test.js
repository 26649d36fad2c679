import { addDays, shiftMonth } from '@pahiya/core/dates';
import {
  categoryTotals,
  chartMonths,
  datedIn,
  estimatesCoveredBy,
  EXPENSE_CATEGORIES,
  fillsAround,
  monthTotals,
  priceFill,
  pricingOf,
  spentIn,
} from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const amounts = fc.integer({ min: 1, max: 100_000_000 }).map((paise) => paise / 100);
const fuel = (date, more) => ({ category: 'fuel', date, createdAt: `${date}T05:00:00.000Z`, ...more });
const estimate = (date, more) => fuel(date, { isEstimate: true, ...more });

test('months, years and categories each add up to the running total', () => {
  const date = fc.nat(700).map((days) => addDays('2026-01-01', days));
  const expense = fc.record({ date, amountInr: amounts, category: fc.constantFrom(...EXPENSE_CATEGORIES) });
  fc.assert(
    fc.property(fc.array(expense, { maxLength: 60, size: 'max' }), (expenses) => {
      const totals = monthTotals(expenses);
      const years = sumInr(['2026', '2027'], (year) => spentIn(totals, year));
      expect([spentIn(totals), years, sumInr(categoryTotals(expenses))]).toEqual(Array(3).fill(sumInr(expenses)));
      for (const { month, amountInr } of totals) expect(sumInr(datedIn(month, expenses))).toBe(amountInr);
    }),
  );
});

test('the chart ends with the present month, and stays put when one of its bars is picked', () => {
  expect(chartMonths('2027-01', '2027-01').join()).toBe('2026-08,2026-09,2026-10,2026-11,2026-12,2027-01');
  fc.assert(
    fc.property(fc.nat(130), fc.nat(5), (monthsBack, bar) => {
      const month = shiftMonth('2027-01', -monthsBack);
      const months = chartMonths(month, '2027-01');
      expect(months).toContain(month);
      expect(chartMonths(months[bar], '2027-01')).toEqual(months);
    }),
  );
});

test.each([
  [{}, 111, { quantity: 18.02, pricePerUnit: 111, rate: 111 }],
  [{ pricePerUnit: 100 }, 111, { quantity: 20, pricePerUnit: 100, rate: 100 }],
  [{ quantity: 16 }, 111, { quantity: 16, pricePerUnit: null, rate: 125 }],
  [{}, null, { quantity: null, pricePerUnit: null, rate: null }],
])('₹2,000 with %j typed and a local price of %j', (typed, localPrice, expected) => {
  expect(priceFill({ amountInr: 2000, ...typed }, localPrice)).toEqual(expected);
});

test("a corrected amount moves a worked-out quantity at the fill's own price, and leaves a given one", () => {
  const corrected = (fill) => priceFill({ ...pricingOf({ amountInr: 200, ...fill }), amountInr: 2000 }).quantity;
  expect(corrected({ quantity: 2, pricePerUnit: 100 })).toBe(20);
  expect(corrected({ quantity: 19.5, pricePerUnit: null })).toBe(19.5);
  expect(corrected({ quantity: 19.5, pricePerUnit: 100 })).toBe(19.5);
  expect(corrected({})).toBeNull();
});

test('a trip may have run on the fills of the weeks before it, or been paid for by the next', () => {
  const fills = ['2026-09-01', '2026-12-20', '2027-01-05', '2027-01-09', '2027-01-20'].map((date) => fuel(date));
  const found = fillsAround({ date: '2027-01-05' }, [...fills, estimate('2027-01-04')]);
  expect(found.map(({ date }) => date)).toEqual(['2027-01-09', '2027-01-05', '2026-12-20']);
});

test('a fill covers the estimates of its own fuel since the fill before it', () => {
  const covered = [estimate('2027-01-03', { createdAt: '2027-01-03T09:00:00.000Z' }), estimate('2027-01-07')];
  const others = [
    estimate('2027-01-02'),
    fuel('2027-01-03'),
    fuel('2027-01-05', { fuelType: 'petrol' }),
    estimate('2027-01-08'),
  ];
  const coveredBy = (fuelType) =>
    estimatesCoveredBy({ date: '2027-01-07', fuelType }, { fuelType: 'cng' }, [...others, ...covered]);
  expect(coveredBy('cng')).toEqual(covered);
  expect(coveredBy('petrol')).toEqual([]);
});
