import { addDays } from '@pahiya/core/dates';
import { tripEstimate } from '@pahiya/core/expenses';
import { combinedCostPerKm, costPerKm, mileageOf } from '@pahiya/core/mileage';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CAR, full, log, part, perKm } from './support/fills.js';

const NEW_YEAR = '2027-01-01T04:00:00.000Z';
const SPRING = '2027-03-01T04:00:00.000Z';

const cost = (category, amountInr) => ({ category, amountInr });

describe('cost per km', () => {
  const added = { ...CAR, odometerKm: 1000, odometerAt: NEW_YEAR };

  test('is not known from ₹2,000 of fuel and one reading, nor from two that are 10 km apart', () => {
    expect(perKm(added, cost('fuel', 2000))).toBeNull();
    expect(perKm(added, part(1010, 20))).toBeNull();
  });

  test('leaves out mods, insurance, and what was spent outside the readings', () => {
    const between = [cost('toll', 300), cost('service', 500), cost('mod', 9000), cost('insurance', 12_000)];
    const result = perKm(CAR, cost('fine', 500), full(1000, 35), ...between, full(1400, 20), cost('toll', 90));
    expect(result).toMatchObject({ km: 400, perKm: 7, fuelPerKm: 5 });
  });

  test('does not count the first tank, bought just after the vehicle was added, on top of the second', () => {
    expect(perKm(added, full(1010, 30), full(1410, 20)).perKm).toBe(5);
  });

  test('works from odometer updates alone', () => {
    const updated = { ...CAR, firstOdometerKm: 1000, firstOdometerAt: NEW_YEAR, odometerKm: 1500, odometerAt: SPRING };
    expect(perKm(updated, cost('fuel', 2000), cost('toll', 500))).toMatchObject({ km: 500, perKm: 5, fuelPerKm: 4 });
  });

  test('takes readings from services, but not from the years before anything was logged', () => {
    const services = [
      { date: '2025-01-01', createdAt: SPRING, odometerKm: 100 },
      { date: '2027-03-01', createdAt: SPRING, odometerKm: 1400 },
    ];
    expect(costPerKm(added, { expenses: log(cost('fuel', 2000)), services })).toMatchObject({ km: 400, perKm: 5 });
  });

  test('is not lowered by a missed fill', () => {
    expect(perKm(CAR, full(1000, 20), full(1400, 20), full(2200, 20, { missedFill: true })).perKm).toBe(5);
  });

  const EIGHT_FILLS = log(
    ...[
      ['2026-10-15', 7000, 3000, 30, true],
      ['2026-10-28', 7300, 1000, 10],
      ['2026-11-08', 7600, 2500, 25, true],
      ['2026-11-20', null, 1500, 15],
      ['2026-12-02', 8300, 2625, 25, true],
      ['2026-12-18', 8800, 3150, 30, true],
      ['2027-01-02', 9200, 1110, 10],
      ['2027-01-08', 9600, 3885, 35, true],
    ].map(([date, km, amountInr, quantity, fullTank]) => part(km, quantity, { date, amountInr, fullTank })),
  );
  const costIn = (period, ...more) => costPerKm(CAR, { expenses: [...EIGHT_FILLS, ...more], services: [] }, period);

  test('is the fuel burnt in a month, whenever it was bought', () => {
    const months = ['2026-10', '2026-11', '2026-12', '2027-01'].map((month) => costIn(month));
    expect(months.map((month) => month.perKm.toFixed(1))).toEqual(['5.8', '5.9', '6.3', '6.2']);
    expect(months.some(({ isEstimate }) => isEstimate)).toBe(false);
    expect(costIn('2027-02')).toBeNull();
  });

  test('adds up over years and any days to the whole', () => {
    const parts = ['2026', { from: '2027-01-01', to: '2027-01-04' }, { from: '2027-01-05', to: '2027-03-01' }];
    const sum = (field) => parts.reduce((total, period) => total + costIn(period)[field], 0);
    expect(costIn()).toMatchObject({ km: 2600, fuelInr: 15_770 });
    expect(sum('km')).toBe(2600);
    expect(sum('fuelInr')).toBeCloseTo(15_770, 1);
  });

  test.each(['2027-01-08', '2027-01-18'])('counts a service on %s with the odometer untouched', (date) => {
    const january = costIn('2027-01', { ...cost('service', 9700), date });
    // About 440 km to 8 January, and 30 km a day from then on.
    const km = date === '2027-01-08' ? 440 : 746;
    expect(january).toMatchObject({ km, otherInr: 9700, to: date });
    expect(january.perKm).toBeCloseTo(6.2 + 9700 / km, 0);
  });

  test('keeps an estimate for each month of an auto whose fills have no readings', () => {
    const readings = ['2027-01-01', '2027-01-29', '2027-02-27'].map((date, index) => ({
      odometerKm: 20_000 + 300 * index,
      odometerAt: `${date}T04:00:00.000Z`,
    }));
    const expenses = log(
      ...['01-05', '01-20', '02-04', '02-19'].map((day) => ({ ...cost('fuel', 400), date: `2027-${day}` })),
    );
    for (const month of ['2027-01', '2027-02']) {
      const result = costPerKm({ type: 'autoRickshaw', fuelType: 'cng' }, { expenses, services: [], readings }, month);
      expect([result.perKm.toFixed(2), result.isEstimate]).toEqual(['2.67', true]);
    }
  });

  test('does not take a first tankful as burnt after 300 km', () => {
    expect(costPerKm(CAR, { expenses: EIGHT_FILLS.slice(0, 2) }, '2026-10')).toBeNull();
  });

  test.each([
    ['replaced', 21_000],
    ['rolled over', 100_000],
  ])('runs on, as does mileage, across a meter that was %s', (_, oldMeterKm) => {
    const expenses = log(full(oldMeterKm - 500, 10), full(oldMeterKm - 200, 10), full(100, 10), full(400, 10));
    const readings = [{ oldMeterKm, odometerKm: 0, odometerAt: '2027-01-04T12:00:00.000Z' }];
    expect(costPerKm(CAR, { expenses, readings })).toMatchObject({ km: 900, fuelInr: 3000 });
    expect(mileageOf(CAR, expenses, { readings })).toMatchObject({ km: 900, kmPerUnit: 30 });
  });

  test('goes by the rate of trip estimates where there are no fills, though most trips were not recorded', () => {
    const trip = { id: 'trip', date: '2027-01-03', status: 'completed', distanceKm: 50 };
    const vehicle = { ...CAR, firstOdometerKm: 1000, firstOdometerAt: NEW_YEAR, odometerKm: 1500, odometerAt: SPRING };
    const records = { expenses: [tripEstimate(trip, CAR, 300)], trips: [trip] };
    expect(costPerKm(vehicle, records)).toMatchObject({ perKm: 6, isEstimate: true });
  });

  test('weighs the vehicles of a garage by their distance', () => {
    const costs = [{ km: 100, perKm: 10, fuelPerKm: 6 }, null, { km: 300, perKm: 2, fuelPerKm: 2 }];
    expect(combinedCostPerKm(costs)).toEqual({ km: 400, perKm: 4, fuelPerKm: 3 });
    expect(combinedCostPerKm([null])).toBeNull();
  });
});

test('any jumble of entries gives a positive figure or none', () => {
  const day = fc.nat(70).map((days) => addDays('2027-01-01', days));
  const reading = {
    odometerKm: fc.nat(30).map((km) => km * 100),
    odometerAt: day.map((date) => `${date}T05:00:00.000Z`),
  };
  const expense = fc.record({
    ...reading,
    odometerKm: fc.option(reading.odometerKm),
    date: day,
    category: fc.constantFrom('fuel', 'fuel', 'fuel', 'toll'),
    amountInr: fc.constantFrom(0, 100, 2000),
    quantity: fc.constantFrom(null, 1, 20),
    fuelType: fc.constantFrom(null, null, 'petrol'),
    fullTank: fc.boolean(),
  });
  const records = fc.record({
    expenses: fc.array(expense, { maxLength: 25, size: 'max' }),
    readings: fc.array(fc.record({ ...reading, oldMeterKm: fc.constantFrom(null, null, 3000) }), { maxLength: 3 }),
  });
  fc.assert(
    fc.property(records, fc.constantFrom(undefined, '2027-02'), (own, month) => {
      const auto = { type: 'autoRickshaw', fuelType: 'cng' };
      const figures = [costPerKm(auto, own, month)?.perKm, mileageOf(auto, own.expenses, own).kmPerUnit];
      expect(figures.filter((figure) => figure !== undefined && !(figure > 0 && figure < Infinity))).toEqual([]);
    }),
    { numRuns: 1500 },
  );
});
