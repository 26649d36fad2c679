import { addDays } from '@pahiya/core/dates';
import { tripEstimate } from '@pahiya/core/expenses';
import { costPerKm, mileageOf } from '@pahiya/core/mileage';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CAR, full, log, part, perKm } from './support/fills.js';

const GAS_CAR = { fuelType: 'cng' };

const mileage = (...entries) => mileageOf(CAR, log(...entries));

describe('mileage', () => {
  test('is all the distance over all the fuel, not an average of tanks', () => {
    const { kind, kmPerUnit, fullTanks, trend } = mileage(full(1000, 30), full(1400, 40), full(1500, 5));
    expect([kind, fullTanks, kmPerUnit.toFixed(2)]).toEqual(['measured', 3, '11.11']);
    expect(trend.map((tank) => tank.kmPerUnit)).toEqual([10, 20]);
  });

  test('counts a part-fill towards the next full tank, and gives it no figure', () => {
    const result = mileage(full(1000, 10), part(1300, 8), full(1700, 12));
    expect(result).toMatchObject({ kmPerUnit: 35, trend: [{ id: 2 }] });
  });

  test('leaves out the stretch with a missed fill', () => {
    const result = mileage(full(1000, 20), full(1400, 20), full(2200, 20, { missedFill: true }), full(2600, 20));
    expect(result).toMatchObject({ kmPerUnit: 20, km: 800 });
  });

  test('is not flattered by a fill that was forgotten among many part-fills', () => {
    const tanks = Array.from({ length: 10 }, (_, index) => full(1000 + 400 * index, 20));
    const nineOfTen = Array.from({ length: 9 }, () => part(null, 20));
    expect(mileage(...tanks, ...nineOfTen, full(9000, 20)).kmPerUnit).toBe(20);
  });

  test.each([part, full])('counts a fill with no reading (%#)', (fill) => {
    expect(mileage(full(1000, 5), fill(null, 10), full(1600, 20)).kmPerUnit).toBe(20);
  });

  test('is an estimate for an owner who never fills up, once there are four fills', () => {
    const fills = [1000, 1200, 1400, 1600, 1800].map((km) => part(km, 5));
    expect(mileage(...fills)).toMatchObject({ kind: 'estimate', kmPerUnit: 40, km: 800 });
    expect([3, 4].map((count) => mileage(...fills.slice(0, count)).kind)).toEqual(['none', 'estimate']);
  });

  test('orders two fills of one day by their odometer', () => {
    const date = '2027-01-05';
    expect(mileage(full(5600, 20, { date }), full(5200, 30, { date }))).toMatchObject({ km: 400, kmPerUnit: 20 });
  });

  test('never adds kilograms to litres, while cost per km covers both', () => {
    const entries = [full(1000, 9), full(1100, 5, { fuelType: 'petrol' }), full(1200, 8, { amountInr: 700 })];
    expect(mileageOf(GAS_CAR, log(...entries))).toMatchObject({ fuel: 'cng', kmPerUnit: 25, hasOtherFuel: true });
    expect(perKm(GAS_CAR, ...entries)).toMatchObject({ km: 200, perKm: 6 });
  });

  test("is not fed by a trip's estimate, which cost per km does not count beside the fills either", () => {
    const estimate = { ...tripEstimate({ date: '2027-01-03' }, CAR, 500), quantity: 5 };
    expect(mileage(full(1000, 20), estimate, full(1400, 20)).kmPerUnit).toBe(20);
    expect(perKm(CAR, full(1000, 20), estimate, full(1400, 20)).perKm).toBe(5);
  });

  test('leaves out a stretch whose quantity is not known', () => {
    expect(mileage(full(1000, 20), part(1200, null), full(1400, 10), full(1800, 20)).kmPerUnit).toBe(20);
  });

  test.each([18_000, 180])('is not thrown by %d typed for 1,800', (slip) => {
    const fills = [1000, 1400, slip, 2200, 2600].map((km) => full(km, 20));
    expect(mileage(...fills)).toMatchObject({ kmPerUnit: 20, km: 1600 });
  });

  test('counts a top-up at the same reading with its tank', () => {
    expect(mileage(full(1000, 20), full(1400, 18), full(1400, 2), full(1800, 20)).kmPerUnit).toBe(20);
  });

  test.each([
    ['₹100', 0.9, null],
    ['₹250, on a bike that is known to give 45', 2.25, 45],
  ])('takes a top-up of %s with the switch left on for a part-fill', (_, litres, mileageKmpl) => {
    const bike = { type: 'bike', fuelType: 'petrol', mileageKmpl };
    const fills = [full(5000, 9), full(5230, litres)];
    expect(mileageOf(bike, log(...fills))).toMatchObject({ kind: 'none', topUps: [1], leftOut: [] });
    expect(mileageOf(bike, log(...fills, full(5360, 8 - litres)))).toMatchObject({ kmPerUnit: 45, topUps: [1] });
  });

  test('counts the energy of a free charge', () => {
    const charges = log(full(1000, 30), part(null, 10, { amountInr: 0 }), full(1280, 25, { amountInr: 200 }));
    const car = { type: 'car', fuelType: 'electric' };
    expect(mileageOf(car, charges).kmPerUnit).toBe(8);
    expect(costPerKm(car, { expenses: charges })).toMatchObject({ km: 280, fuelInr: 200 });
  });

  test.each([
    ['firstTank', []],
    ['firstTank', [part(1000, 5)]],
    ['reading', [full(null, 20)]],
    ['secondTank', [full(1000, 20), part(null, 5)]],
    ['secondTank', [full(1000, 20), full(1800, 20, { missedFill: true })]],
    ['quantity', [full(1000, null), full(1400, null)]],
  ])('says that it needs %s (%#)', (needs, entries) => {
    expect(mileage(...entries)).toMatchObject({ kind: 'none', needs });
  });

  test('finds the true figure of any steady vehicle, however it is filled and logged', () => {
    const stop = fc.record({
      km: fc.integer({ min: 20, max: 500 }),
      isFull: fc.boolean(),
      isRead: fc.boolean(),
      isLogged: fc.integer({ min: 0, max: 5 }),
    });
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 70 }), fc.array(stop, { maxLength: 20 }), (truth, stops) => {
        const sure = { km: 300, isFull: true, isRead: true, isLogged: true };
        const fills = [];
        let [odometer, room, missedFill] = [1000, 0, false];
        for (const { km, isFull, isRead, isLogged } of [sure, sure, ...stops, sure]) {
          odometer += km;
          const quantity = (room + km / truth) * (isFull ? 1 : 0.4);
          room += km / truth - quantity;
          if (isLogged) fills.push(part(isRead ? odometer : null, quantity, { fullTank: isFull, missedFill }));
          missedFill = !isLogged;
        }
        expect(mileageOf(CAR, log(...fills).reverse()).kmPerUnit).toBeCloseTo(truth, 6);
      }),
    );
  });
});

describe('a stretch that no tank could have covered', () => {
  const SCOOTER = { type: 'bike', fuelType: 'petrol' };

  test.each([
    ['months with nothing logged', [9000, 9100, 9200, 10_700, 10_800, 10_900]],
    ['a digit missing from the first reading', [900, 9100, 9200, 9300, 9400]],
    ['a digit too many in the last', [9000, 9100, 9200, 9300, 94_000]],
  ])('is left out: %s', (_, readings) => {
    for (const fill of [part, full]) {
      const fills = readings.map((km) => fill(km, 2));
      expect(mileageOf(SCOOTER, log(...fills)).kmPerUnit).toBe(50);
      expect(perKm(SCOOTER, ...fills).fuelPerKm).toBe(2);
    }
  });

  test('is not confused with a small top-up before a long ride', () => {
    const fills = [part(1000, 2), part(1100, 6), part(1150, 0.5), part(1425, 2), part(1525, 2)];
    expect(mileageOf(SCOOTER, log(...fills))).toMatchObject({ km: 525, kmPerUnit: 50 });
  });
});

describe('a tank that is out of line with the others', () => {
  const tanksAt = (...readings) => readings.map((km) => full(km, 20));

  test('is left out of mileage and cost per km, and listed, when a fill was never logged', () => {
    const fills = tanksAt(1000, 1400, 2200, 2600);
    expect(mileage(...fills)).toMatchObject({
      kmPerUnit: 20,
      km: 800,
      trend: [{ id: 1 }, { id: 3 }],
      leftOut: [{ id: 2, kmPerUnit: 40 }],
    });
    expect(perKm(CAR, ...fills).fuelPerKm).toBe(5);
  });

  test.each([
    ['months with nothing logged', tanksAt(1000, 1400, 1800, 9000)],
    ['200 litres typed for 20', [...tanksAt(1000, 1400, 1800), full(2200, 200)]],
  ])('is listed too after %s', (_, fills) => {
    expect(mileage(...fills)).toMatchObject({ kmPerUnit: 20, leftOut: [{ id: 3 }] });
  });

  test.each([
    ['a part-fill was marked as full', [full(1800, 10), full(2200, 30)]],
    ['2,100 was typed for 1,800', tanksAt(2100, 2200)],
  ])('still counts when the next makes up for it, as when %s', (_, pair) => {
    const result = mileage(...tanksAt(1000, 1400), ...pair, ...tanksAt(2600, 3000));
    expect(result).toMatchObject({ kmPerUnit: 20, km: 2000, leftOut: [] });
  });

  test('still counts when a city car gives double on a tour', () => {
    const days = [0, 14, 28, 30, 44];
    const fills = tanksAt(1000, 1180, 1360, 1720, 1900).map((fill, index) => ({
      ...fill,
      date: addDays('2027-01-02', days[index]),
    }));
    expect(mileage(...fills).trend.map((tank) => tank.kmPerUnit)).toEqual([9, 9, 18, 9]);
  });

  test('is left out of CNG mileage but not of cost per km when petrol drove half of it', () => {
    const fills = [...tanksAt(1000, 1400, 1800), part(null, 36, { fuelType: 'petrol' }), full(2600, 20)];
    expect(mileageOf(GAS_CAR, log(...fills))).toMatchObject({ kmPerUnit: 20, hasOtherFuel: false });
    expect(perKm(GAS_CAR, ...fills).fuelPerKm).toBe(6);
  });

  test('does not arise from a full tank that was logged twice', () => {
    expect(mileage(...tanksAt(1000, 1400, 1400, 1800))).toMatchObject({ kmPerUnit: 20, km: 800, leftOut: [] });
  });

  test('is exactly the tank with an unlogged fill, among city and highway tanks of any size', () => {
    const percent = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
    const tankOf = (economy, days, unlogged = fc.constant(0)) =>
      fc.record({ economy, unlogged, size: percent(70, 100), days: fc.integer(days) });
    const city = tankOf(percent(92, 108), { min: 10, max: 14 });
    const unusual = fc.oneof(
      tankOf(percent(120, 160), { min: 1, max: 14 }),
      tankOf(percent(160, 220), { min: 0, max: 2 }),
      tankOf(percent(92, 108), { min: 20, max: 40 }, percent(110, 200)),
    );
    const spells = fc.array(
      fc.tuple(city, city, unusual).chain((tanks) => fc.shuffledSubarray(tanks, { minLength: 3 })),
      { minLength: 1, maxLength: 12 },
    );
    fc.assert(
      fc.property(fc.integer({ min: 8, max: 60 }), spells, (usual, driven) => {
        const fills = [full(1000, 10, { date: '2027-01-02' })];
        const [honest, flattered] = [{ km: 0, quantity: 0 }, []];
        for (const { economy, unlogged, size, days } of driven.flat()) {
          const [last, quantity] = [fills.at(-1), (400 * size) / usual];
          const km = Math.round(400 * size * economy * (1 + unlogged));
          if (unlogged) flattered.push(fills.length);
          else Object.assign(honest, { km: honest.km + km, quantity: honest.quantity + quantity });
          fills.push(full(last.odometerKm + km, quantity, { date: addDays(last.date, days) }));
        }
        const { kmPerUnit, leftOut } = mileage(...fills);
        expect(leftOut.map(({ id }) => id)).toEqual(flattered);
        expect(kmPerUnit).toBeCloseTo(honest.km / honest.quantity, 6);
      }),
    );
  });
});

test('a cost of under a paisa a km is no figure', () => {
  expect(perKm(CAR, part(9000, 2), part(90_000, 2))).toBeNull();
});
