import { randomUUID } from 'node:crypto';
import { addDays } from '@pahiya/core/dates';
import { meterChangeOps, readingOps, readingsIn, unexplainedFall } from '@pahiya/core/maintenance';
import { withLowering } from '@pahiya/core/records';
import { estimatedKmOn, expectedArrival } from '@pahiya/core/reminders';
import { endReadingOp, manualTripOps, tripReadings } from '@pahiya/core/trips';
import { describe, expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const clockOf = (book) => ({ now: book.now(), today: book.today });
const read = (book, km) => book.save(readingOps(book.tables, book.vehicleId, km, book.now()));

function bookFrom(odometerKm) {
  return Object.assign(serviceBook({ odometerKm }, '2026-12-01'), { today: '2027-01-08' });
}

test('eight fortnightly readings at 100 km a day put a service 3,000 km off at 30 days', () => {
  const book = serviceBook({ odometerKm: 10_000 });
  for (let count = 1; count < 8; count += 1) {
    book.today = addDays(book.today, 14);
    read(book, 10_000 + count * 1400);
  }
  const arrival = expectedArrival(book.vehicle(), readingsIn(book.tables, book.vehicleId), 3000, book.today);
  expect(arrival).toEqual({ date: addDays(book.today, 30), isMeasured: true });
  book.add('reminder', { dueOdometerKm: 22_800 });
  expect(book.agenda()).toMatchObject([{ daysAway: 30 }]);
});

describe('trips typed as two readings', () => {
  function type(book, date, fromKm, toKm) {
    const trip = { id: randomUUID(), vehicleId: book.vehicleId, date, readings: { fromKm, toKm } };
    return book.save(withLowering(book.tables, manualTripOps(book.tables, trip, clockOf(book)), false));
  }

  test.each(['2027-01-07', '2027-01-08'])(
    'end at the later one when a slip in the first, of %s, is corrected',
    (date) => {
      const book = bookFrom(20_000);
      const first = type(book, date, 20_000, 20_900);
      type(book, book.today, 20_090, 20_150);
      const reading = book.all('reading').find(({ tripId }) => tripId === first.id);
      expect(tripReadings(first, reading)).toEqual({ fromKm: 20_000, toKm: 20_900 });
      book.save([{ type: 'trip', id: first.id, set: { distanceKm: 90 } }, endReadingOp(reading, 20_090)]);
      expect(book.odometer().km).toBe(20_150);
    },
  );

  test.each([[[0, 1]], [[1, 0]]])('leave nothing behind when deleted in the order %j', (order) => {
    const book = bookFrom(10_000);
    const trips = [type(book, book.today, 10_000, 10_100), type(book, book.today, 10_100, 10_150)];
    expect(book.odometer().km).toBe(10_150);
    for (const index of order) book.save([{ type: 'trip', id: trips[index].id, delete: true }]);
    expect([book.odometer().km, book.vehicle().odometerKm]).toEqual([10_000, 10_000]);
  });
});

describe('a meter change', () => {
  const changeMeter = (book, fields) =>
    book.save(
      meterChangeOps(
        book.tables,
        { id: randomUUID(), vehicleId: book.vehicleId, odometerKm: 0, ...fields },
        clockOf(book),
      ),
    );

  test.each([
    [21_000, '2026-12-20'],
    [21_000, '2027-01-08'],
    [100_000, '2026-12-20'],
  ])('at %d km on %s leaves oil that was due 1,000 km on overdue by 500 at 1,500', (oldMeterKm, date) => {
    const book = bookFrom(oldMeterKm - 600);
    book.add('reminder', { dueOdometerKm: oldMeterKm + 1000 });
    changeMeter(book, { oldMeterKm, date, presentKm: 1500 });
    expect(book.agenda()).toMatchObject([{ kmLeft: -500, dueOdometerKm: 1000, status: 'overdue' }]);
    expect(book.odometer()).toMatchObject({ km: 1500, reading: { totalKm: oldMeterKm + 1500 } });
  });

  test('moves a reminder that counts from a service on the old meter, and not one from the new', () => {
    const book = bookFrom(20_000);
    changeMeter(book, { oldMeterKm: 21_000, date: '2026-12-20' });
    const every = { everyMonths: null, everyKm: 15_000 };
    book.visit({ jobs: ['oilChange'], set: { date: '2026-12-10', odometerKm: 20_500 }, repeats: { oilChange: every } });
    book.visit({ jobs: ['brakePads'], set: { odometerKm: 700 }, repeats: { brakePads: every } });
    expect(book.agenda().map(({ dueOdometerKm }) => dueOdometerKm)).toEqual([14_500, 15_700]);
    expect(estimatedKmOn(book.tables, book.vehicleId, '2026-12-15', book.today)).toBe(20_750);
  });

  test('is not suggested by a slip that later readings rose from', () => {
    const book = bookFrom(9200);
    book.add('expense', { date: '2026-12-20', odometerKm: 940 });
    read(book, 9600);
    expect(unexplainedFall(book.odometer().readings)).toBeNull();
  });

  test("tells the day's readings apart by their numbers, whichever was typed first", () => {
    const book = bookFrom(20_000);
    read(book, 30);
    expect(unexplainedFall(book.odometer().readings)).toMatchObject({ before: { km: 20_000 }, after: { km: 30 } });
    changeMeter(book, { oldMeterKm: 21_000, date: book.today });
    book.add('maintenanceEvent', { date: book.today, odometerKm: 21_000, odometerAt: `${book.today}T09:00:00.000Z` });
    expect(book.odometer().readings.map(({ totalKm }) => totalKm)).toEqual([20_000, 21_000, 21_000, 21_030]);
    expect([book.odometer().km, unexplainedFall(book.odometer().readings)]).toEqual([30, null]);
  });
});
