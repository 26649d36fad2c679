import { formatInr, formatNumber, roundTo, sumInr, toPaise } from '@pahiya/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const paise = fc.integer({ min: 1, max: 100_000_000 });

test('₹0.10 and ₹0.20 make ₹0.30', () => {
  const total = sumInr([{ amountInr: 0.1 }, { amountInr: 0.2 }]);
  expect([total, formatInr(total)]).toEqual([0.3, '₹0.30']);
});

test.each([
  [1234567.5, '₹12,34,567.50'],
  [0, '₹0'],
  [999, '₹999'],
  [1200, '₹1,200'],
  [1_000_000, '₹10,00,000'],
  [123_456_789.05, '₹12,34,56,789.05'],
  [99_999.999, '₹1,00,000'],
  [-1500, '-₹1,500'],
])('%d is written %s', (rupees, written) => {
  expect(formatInr(rupees)).toBe(written);
});

test('halves round up, although floating point holds them a little low', () => {
  expect([roundTo(1.005, 2), roundTo(8.345, 2), formatNumber(17.45, 1)]).toEqual([1.01, 8.35, '17.5']);
});

test('a figure drops its idle zeros unless it is padded, and zero has no sign', () => {
  expect([formatNumber(18.5, 2), formatNumber(100, 2), formatNumber(-0.001, 2)]).toEqual(['18.5', '100', '0']);
  expect(formatNumber(111, 2, { padded: true })).toBe('111.00');
});

test('any amounts add up to the exact paisa', () => {
  fc.assert(
    fc.property(fc.array(paise, { maxLength: 500, size: 'max' }), (all) => {
      const exact = all.reduce((total, one) => total + one, 0);
      expect(sumInr(all, (one) => one / 100)).toBe(exact / 100);
    }),
  );
});

test('any amount is grouped in the Indian way and keeps its value', () => {
  fc.assert(
    fc.property(paise, (amount) => {
      const written = formatInr(amount / 100);
      expect(written).toMatch(/^₹(\d{1,3}|\d{1,2}(,\d\d)*,\d{3})(\.\d\d)?$/);
      expect(toPaise(Number(written.replace(/[₹,]/g, '')))).toBe(amount);
    }),
  );
});
