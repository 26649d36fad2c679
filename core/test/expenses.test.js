import { addDays, shiftMonth } from '@pahiya/core/dates';
import {
  categoryTotals,
  chartMonths,
  datedIn,
  EXPENSE_CATEGORIES,
  figuresDisagree,
  monthTotals,
  priceFill,
  pricingOf,
  spentIn,
  topUpDoubt,
  tripEstimate,
} from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const amounts = fc.integer({ min: 1, max: 100_000_000 }).map((paise) => paise / 100);
const fuel = (date, more) => ({ category: 'fuel', date, createdAt: `${date}T05:00:00.000Z`, ...more });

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

test('28 kWh at ₹8 is ₹224, and the three figures that a pump prints always agree', () => {
  expect(priceFill({ quantity: 28, pricePerUnit: 8 }, 25)).toMatchObject({ amountInr: 224, quantity: 28, rate: 8 });
  expect(figuresDisagree({ amountInr: 2240, quantity: 28, pricePerUnit: 8 })).toBe(true);
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 9000 }), fc.integer({ min: 200, max: 20_000 }), (amountInr, paise) => {
      const { quantity, pricePerUnit } = priceFill({ amountInr, pricePerUnit: paise / 100 });
      expect(figuresDisagree({ amountInr, quantity, pricePerUnit })).toBe(false);
    }),
  );
});

test.each([
  ['₹100 of petrol', { quantity: 0.9 }, [], { km: 230, quantity: 0.9 }],
  ['a real refill', { quantity: 5 }, [], null],
  ['a little after a part-fill', { quantity: 0.9 }, [fuel('2027-01-04', { quantity: 4 })], null],
  ['a little after a missed fill', { quantity: 0.9, missedFill: true }, [], null],
])('whether %s, marked full 230 km after a full tank, is asked about', (_, bought, between, doubt) => {
  const fills = [fuel('2027-01-01', { fullTank: true, odometerKm: 1000, quantity: 9 }), ...between];
  const fill = fuel('2027-01-07', { fullTank: true, odometerKm: 1230, ...bought });
  expect(topUpDoubt(fill, { type: 'bike', fuelType: 'petrol' }, fills)).toEqual(doubt);
});

test("a trip's ₹5 estimate follows it to a diesel car whose price is typed later, until the owner changes it", () => {
  const book = serviceBook({ mileageKmpl: 40 });
  const set = { type: 'car', make: 'Tata', model: 'Nexon', fuelType: 'diesel' };
  const diesel = book.save([{ type: 'vehicle', id: crypto.randomUUID(), set }]);
  const trip = book.add('trip', { distanceKm: 2, mileageKmpl: 40, fuelPricePerUnit: 100 });
  const estimate = book.add('expense', tripEstimate(trip, book.vehicle(), 5));
  book.edit('trip', trip, { vehicleId: diesel.id, mileageKmpl: 20, fuelPricePerUnit: null });
  book.edit('trip', trip, { fuelPricePerUnit: 90 });
  expect(book.all('expense')).toMatchObject([{ vehicleId: diesel.id, fuelType: 'diesel', amountInr: 9 }]);
  book.edit('expense', estimate, { amountInr: 10 });
  book.edit('trip', trip, { distanceKm: 4 });
  expect(book.all('expense')).toMatchObject([{ amountInr: 10 }]);
});

test('a trip keeps the first mileage that its vehicle gets', () => {
  const book = serviceBook();
  book.add('trip');
  for (const mileageKmpl of [20, 10]) book.edit('vehicle', book.vehicle(), { mileageKmpl });
  expect(book.all('trip')).toMatchObject([{ mileageKmpl: 20 }]);
});
