import { categoryTotals, countedExpenses } from '@pahiya/core/expenses';
import { sumInr } from '@pahiya/core/money';
import { expect, test } from 'vitest';

const fill = (day, amountInr, more) => ({
  vehicleId: 'car',
  category: 'fuel',
  date: `2027-${day}`,
  amountInr,
  ...more,
});
const estimate = (day, amountInr, more) => fill(day, amountInr, { isEstimate: true, ...more });

test.each([
  ['counts where there are no fills', [estimate('03-02', 280), estimate('03-05', 120)], 400],
  ["stops counting after last month's fill", [fill('02-25', 3000), estimate('03-02', 280)], 3000],
  ['stops counting once the fuel is bought back', [estimate('03-02', 280), fill('03-09', 250)], 250],
  [
    'does not count between two fills of a little-used vehicle',
    [fill('01-02', 500), estimate('04-02', 80), fill('08-01', 500)],
    1000,
  ],
  ['counts from months before the first fill', [estimate('01-02', 280), fill('06-01', 3000)], 3280],
  ['counts long after the last fill', [fill('01-02', 3000), estimate('06-01', 280)], 3280],
  [
    'counts beyond what a small fill bought',
    [fill('03-01', 300), ...['02', '03', '04'].map((day) => estimate(`03-${day}`, 300))],
    900,
  ],
  ["counts beside another vehicle's fill", [fill('03-01', 3000, { vehicleId: 'bike' }), estimate('03-02', 280)], 3280],
  [
    'of gas counts beside a petrol fill',
    [fill('03-01', 500, { fuelType: 'petrol' }), estimate('03-02', 280, { fuelType: 'cng' })],
    780,
  ],
])('a trip estimate %s', (_, expenses, total) => {
  expect(sumInr(countedExpenses(expenses))).toBe(total);
});

test("a fuel total knows whether it is of charging, by each entry's fuel or else its vehicle's", () => {
  const vehicles = new Map([['scooter', { fuelType: 'electric' }]]);
  const petrol = fill('01-01', 500, { fuelType: 'petrol' });
  const charge = fill('01-02', 40, { vehicleId: 'scooter' });
  const mixes = [[petrol], [charge], [petrol, charge]].map((fills) => categoryTotals(fills, vehicles)[0].fuelMix);
  expect(mixes).toEqual([undefined, 'electric', 'mixed']);
});
