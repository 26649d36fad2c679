import { randomUUID } from 'node:crypto';
import { indiaDay } from '@pahiya/core/dates';
import { monthTotals } from '@pahiya/core/expenses';
import { isUnlikelyReading, odometerOf, readingsOf } from '@pahiya/core/odometer';
import { applyOps, checkOp, odometerIn, odometerWarning, recordsOf } from '@pahiya/core/records';
import { reminderStatus } from '@pahiya/core/reminders';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SAMPLES } from '../../test/support/samples.js';

const at = (day, time = '10:00') => new Date(`2027-${day}T${time}+05:30`).toISOString();

/** One car's records as a device holds them. Each write gives the record's id and the warning that its owner saw. */
function carAt(odometerKm) {
  let tables = {};
  const vehicleId = randomUUID();
  function write(op, now) {
    const moment = { before: tables[op.type]?.get(op.id), now, today: indiaDay(now) };
    const after = applyOps(tables, [op.delete ? op : checkOp(op, moment).op]);
    const warning = odometerWarning(tables, [op], () => after);
    tables = after;
    return { id: op.id, warning };
  }
  const add = (type, now, set) =>
    write({ type, id: randomUUID(), set: { ...SAMPLES[type](), vehicleId, ...set } }, now);
  write({ type: 'vehicle', id: vehicleId, set: { ...SAMPLES.vehicle(), odometerKm } }, at('01-01'));
  return {
    id: vehicleId,
    add,
    write,
    fill: (now, km, date = indiaDay(now)) => add('expense', now, { category: 'fuel', date, odometerKm: km }),
    drive: (startedAt, endedAt, distanceKm) => add('trip', endedAt, { startedAt, endedAt, distanceKm }),
    km: () => odometerIn(tables, vehicleId).km,
    all: (type) => recordsOf(tables[type]),
  };
}

test('back-dated readings are questioned only where they do not fit their dates, and the odometer stays', () => {
  const car = carAt(5000);
  expect(car.fill(at('01-21'), 6000).warning).toBeNull();
  const backDated = (km, day) => car.fill(at('01-21', '11:00'), km, `2027-01-${day}`).warning;
  expect([17, 11, 14, 12, 18, 13, 16, 15].map((day) => backDated(4000 + day * 100, day))).toEqual(Array(8).fill(null));
  expect(backDated(5150, 19)).toEqual({ kind: 'misfit', fromKm: 5800, toKm: 5150, date: '2027-01-18' });
  expect(backDated(5900, 10)).toEqual({ kind: 'misfit', fromKm: 5100, toKm: 5900, date: '2027-01-11' });
  expect(car.km()).toBe(6000);
});

test.each(['expense', 'vehicle'])('96,000 typed for 9,600 can be corrected on the %s, and reminders follow', (type) => {
  const car = carAt(9000);
  const status = () => reminderStatus({ dueOdometerKm: 10_000 }, { today: '2027-01-11', odometerKm: car.km() });
  const slip = car.fill(at('01-11'), 96_000);
  expect(status()).toBe('overdue');
  const id = type === 'vehicle' ? car.id : slip.id;
  const { warning } = car.write({ type, id, set: { odometerKm: 9600 } }, at('01-11', '10:05'));
  expect(warning).toEqual({ kind: 'lower', fromKm: 96_000, toKm: 9600 });
  expect([car.km(), status()]).toEqual([9600, 'due']);
});

test('2,340 typed for 23,400 and corrected is not kept as the first reading, from which cost per km counts', () => {
  const car = carAt(2340);
  const read = (odometerKm, day) => car.write({ type: 'vehicle', id: car.id, set: { odometerKm } }, at(day));
  read(23_400, '01-03');
  expect(car.all('vehicle')).toMatchObject([{ firstOdometerKm: null }]);
  read(23_700, '01-17');
  expect(car.all('vehicle')).toMatchObject([{ firstOdometerKm: 23_400, firstOdometerAt: at('01-03') }]);
});

test('a reading typed halfway through a trip leaves only the rest of the trip to add', () => {
  const car = carAt(9000);
  car.fill(at('01-05', '10:15'), 9010);
  car.drive(at('01-05', '10:00'), at('01-05', '10:30'), 20);
  expect(car.km()).toBe(9020);
});

test('ten trips of 0.4 km add 4 km, and a deleted false trip adds nothing', () => {
  const car = carAt(9000);
  for (let day = 10; day < 20; day += 1) car.drive(at(`01-${day}`), at(`01-${day}`, '10:05'), 0.4);
  const { id } = car.drive(at('01-21'), at('01-22'), 2000);
  expect(car.km()).toBe(11_004);
  expect(car.write({ type: 'trip', id, delete: true }, at('01-23')).warning).toMatchObject({ kind: 'lower' });
  expect(car.km()).toBe(9004);
});

test('60 km from 23:30 on 31 March to 00:30 count once, in March', () => {
  const car = carAt(9000);
  car.drive(at('03-31', '23:30'), at('04-01', '00:30'), 60);
  expect([car.km(), car.all('trip')[0].date]).toEqual([9060, '2027-03-31']);
});

test("one day's readings go by the odometer, whichever was typed first", () => {
  const car = carAt(5000);
  car.fill(at('01-11', '20:00'), 5600);
  car.fill(at('01-11', '20:05'), 5200);
  expect(car.km()).toBe(5600);
});

test('a service moved from 31 March to 1 April takes its one expense along', () => {
  const car = carAt(5000);
  const { id } = car.add('maintenanceEvent', at('03-31'), { date: '2027-03-31', costInr: 1200 });
  car.add('expense', at('03-31'), { category: 'service', date: '2027-03-31', amountInr: 1200, maintenanceId: id });
  expect(monthTotals(car.all('expense'))).toEqual([{ month: '2027-03', amountInr: 1200 }]);
  car.write({ type: 'maintenanceEvent', id, set: { date: '2027-04-01', costInr: 1500 } }, at('04-02'));
  expect(monthTotals(car.all('expense'))).toEqual([{ month: '2027-04', amountInr: 1500 }]);
});

test('the odometer rests on the last of the ordered readings, in whatever order they arrive', () => {
  const moments = fc
    .tuple(fc.integer({ min: 10, max: 13 }), fc.integer({ min: 10, max: 12 }))
    .map(([day, hour]) => at(`01-${day}`, `${hour}:00`));
  const entry = fc
    .record({ odometerKm: fc.option(fc.nat(5)), odometerAt: moments })
    .map((reading) => ({ ...reading, date: indiaDay(reading.odometerAt) }));
  const vehicles = fc.record({ odometerKm: fc.nat(5), odometerAt: fc.option(moments) });
  fc.assert(
    fc.property(vehicles, fc.array(entry), (vehicle, entries) => {
      const { reading } = odometerOf(vehicle, { entries: [...entries].reverse(), trips: [] });
      expect(reading).toEqual(readingsOf(vehicle, entries).at(-1) ?? null);
    }),
    { numRuns: 500 },
  );
});

test.each([
  ['a week of commuting', 9600, '2027-01-17', false],
  ['a long tour', 11_500, '2027-01-17', false],
  ['no reading', null, '2027-01-17', false],
  ['a digit too many', 96_000, '2027-04-17', true],
  ['an earlier, lower reading', 9300, '2027-01-03', false],
  ['an earlier reading above a later one', 9500, '2027-01-03', true],
])('after 9,400 km on 10 January, %s is doubted or not', (_, odometerKm, date, isDoubted) => {
  expect(isUnlikelyReading({ odometerKm, date }, { km: 9400, reading: { date: '2027-01-10' } }, '2027-05-01')).toBe(
    isDoubted,
  );
  expect(isUnlikelyReading({ odometerKm, date }, { km: 0, reading: null }, date)).toBe(false);
});

test("today's reading is not an earlier one on a phone whose day is behind India's", () => {
  const odometer = { km: 9400, reading: { date: '2027-01-10' } };
  expect(isUnlikelyReading({ odometerKm: 9600, date: '2027-01-09' }, odometer, '2027-01-09')).toBe(false);
});

test('an odometer that cannot even be compared with a number is refused', () => {
  const op = { type: 'vehicle', id: randomUUID(), set: { ...SAMPLES.vehicle(), odometerKm: { toString: 1 } } };
  expect(checkOp(op, { now: at('01-01'), today: '2027-01-01' }).issues).toMatchObject([{ path: ['odometerKm'] }]);
});

test('an odometer that is followed entry by entry is the one that all the entries give at once', () => {
  const step = fc.record({
    type: fc.constantFrom('expense', 'expense', 'expense', 'maintenanceEvent', 'reading'),
    day: fc.integer({ min: 10, max: 14 }),
    hour: fc.integer({ min: 10, max: 13 }),
    odometerKm: fc.nat(9).map((hundreds) => hundreds * 100),
    oldMeterKm: fc.constantFrom(null, 900),
    mayLower: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const vehicle = { id: 'car' };
      let tables = { vehicle: new Map([['car', vehicle]]) };
      steps.forEach(({ type, day, hour, oldMeterKm, ...fields }, id) => {
        const own = type === 'reading' ? { oldMeterKm } : { date: `2027-01-${day}` };
        const record = { ...fields, ...own, id, vehicleId: 'car', odometerAt: at(`01-${day}`, `${hour}:00`) };
        tables = { ...tables, [type]: new Map(tables[type]).set(id, record) };
        const entries = [...recordsOf(tables.maintenanceEvent), ...recordsOf(tables.expense)];
        const atOnce = odometerOf(vehicle, { entries, trips: [], readings: recordsOf(tables.reading) });
        expect(odometerIn(tables, 'car')).toEqual(atOnce);
      });
    }),
  );
});
