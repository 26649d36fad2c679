import { addDays } from '@pahiya/core/dates';
import { readingOps, readingsIn } from '@pahiya/core/maintenance';
import {
  expectedArrival,
  PAPER_TYPES,
  paperReminderOps,
  readingRequests,
  reminderStatus,
  renewalOps,
  renewedUntil,
  SERVICE_TYPES,
  snoozeDays,
  suggestedInterval,
  typesFor,
} from '@pahiya/core/reminders';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const today = '2027-01-07';
const byDate = (type, dueDate, more) => ({ type, dueDate, dueOdometerKm: null, ...more });

describe('the state of a reminder', () => {
  test.each([
    [9499, 'upcoming'],
    [9500, 'due'],
    [10_000, 'due'],
    [10_001, 'overdue'],
  ])('due at 10,000 with the odometer at %i is %s', (odometerKm, status) => {
    const book = serviceBook({ odometerKm });
    book.add('reminder', { dueOdometerKm: 10_000 });
    expect(book.agenda()).toMatchObject([{ status, kmLeft: 10_000 - odometerKm }]);
  });

  test.each([
    ['2027-01-15', 'upcoming'],
    ['2027-01-14', 'due'],
    ['2027-01-07', 'due'],
    ['2027-01-06', 'overdue'],
  ])('due on %s is %s on 7 January', (dueDate, status) => {
    expect(reminderStatus({ dueDate }, { today, odometerKm: 0 })).toBe(status);
  });

  test('an overdue reminder that is opened twice is still overdue, with the same target', () => {
    const book = serviceBook({ odometerKm: 10_400 });
    book.add('reminder', { dueOdometerKm: 10_000, everyKm: 5000, dueDate: '2026-12-01', everyMonths: 6 });
    for (const day of [today, '2027-09-01']) {
      book.today = day;
      expect(book.agenda()).toMatchObject([{ status: 'overdue', dueOdometerKm: 10_000, dueDate: '2026-12-01' }]);
    }
  });

  test('when a snooze ends the reminder is upcoming again, unless its targets say more', () => {
    const statuses = (dueDate) =>
      ['2027-01-09', '2027-01-10'].map((day) =>
        reminderStatus({ dueDate, snoozedUntil: '2027-01-10' }, { today: day, odometerKm: 0 }),
      );
    expect(statuses('2027-03-01')).toEqual(['snoozed', 'upcoming']);
    expect(statuses('2027-01-01')).toEqual(['snoozed', 'overdue']);
  });

  test('with two targets it is as pressing as the more pressing one', () => {
    const rankOf = (reminder) =>
      ['upcoming', 'due', 'overdue'].indexOf(reminderStatus(reminder, { today, odometerKm: 1000 }));
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 20 }), fc.nat(2000), (days, dueOdometerKm) => {
        const dueDate = addDays(today, days);
        expect(rankOf({ dueDate, dueOdometerKm })).toBe(Math.max(rankOf({ dueDate }), rankOf({ dueOdometerKm })));
      }),
    );
  });
});

describe('the agenda', () => {
  test('runs from overdue to snoozed, leaves out what is done, and knows which target comes first', () => {
    const book = serviceBook({ odometerKm: 9600 });
    book.add('reminder', byDate('battery', '2026-01-01', { snoozedUntil: '2027-02-01' }));
    book.add('reminder', byDate('insurance', '2027-10-07', { everyMonths: 12 }));
    book.add('reminder', { type: 'tyreRotation', dueOdometerKm: 15_000, dueDate: '2027-02-01' });
    book.add('reminder', { dueOdometerKm: 10_000, everyKm: 5000, dueDate: '2027-01-16' });
    book.add('reminder', byDate('puc', '2027-01-04'));
    book.add('reminder', { type: 'brakePads', doneAt: book.now() });
    expect(book.agenda()).toMatchObject([
      { type: 'puc', progress: 1 },
      { type: 'oilChange', isByDistance: true, progress: 0.92 },
      { type: 'tyreRotation', isByDistance: false },
      { type: 'insurance', progress: expect.closeTo(0.25) },
      { type: 'battery' },
    ]);
  });

  test('asks for a reading two weeks after the last, and only for distance reminders', () => {
    const book = serviceBook({ odometerKm: 9000 });
    book.add('reminder', byDate('puc', '2027-06-01'));
    expect(readingRequests(book.agenda())).toEqual([]);
    book.add('reminder');
    book.add('reminder', { type: 'brakePads' });
    expect(readingRequests(book.agenda())).toMatchObject([{ askOn: '2027-01-21' }]);

    book.today = '2027-01-25';
    book.save(readingOps(book.tables, book.vehicleId, 9000, book.now()));
    expect(readingRequests(book.agenda())).toMatchObject([{ askOn: '2027-02-08' }]);
  });

  test('suggests a date from the recent pace, or from typical use until there is one', () => {
    const book = serviceBook();
    const arrival = (km) => expectedArrival(book.vehicle(), readingsIn(book.tables, book.vehicleId), km, today);
    expect(arrival(300)).toEqual({ date: '2027-01-17', isMeasured: false });
    for (const [days, odometerKm] of [
      [-900, 0],
      [-100, 1000],
      [0, 11_000],
    ]) {
      book.add('expense', { date: addDays(today, days), odometerKm });
    }
    expect(arrival(300)).toEqual({ date: '2027-01-10', isMeasured: true });
    expect([arrival(0), arrival(9_000_000)]).toEqual([null, null]);
  });
});

describe('what suits a vehicle', () => {
  test.each([
    ['car', 'petrol', ['insurance', 'puc', 'registration']],
    ['bike', 'electric', ['insurance', 'registration']],
    ['autoRickshaw', 'cng', PAPER_TYPES],
  ])('the papers of a %s on %s', (type, fuelType, papers) => {
    expect(typesFor({ type, fuelType }, PAPER_TYPES)).toEqual(papers);
  });

  test('an electric bike has no oil change and no tyre rotation', () => {
    const jobs = typesFor({ type: 'bike', fuelType: 'electric' }, SERVICE_TYPES);
    expect(jobs).toEqual(['brakePads', 'battery', 'generalService', 'tyreChange', 'other']);
  });

  test.each([
    ['car', 'diesel', 'Tata Nexon', 'wheelAlignment clutch airFilter coolant'],
    ['car', 'electric', 'Tata Nexon EV', 'wheelAlignment coolant'],
    ['autoRickshaw', 'cng', 'Bajaj RE', 'clutch airFilter'],
    ['bike', 'petrol', 'Hero Splendor Plus', 'chain clutch airFilter'],
    ['bike', 'petrol', 'TVS Radeon', 'chain clutch airFilter'],
    ['bike', 'petrol', 'Honda activa6g', 'clutch airFilter'],
    ['bike', 'petrol', 'KTM 390 Duke', 'chain clutch airFilter coolant'],
    ['bike', 'petrol', 'Yamaha Aerox 155', 'clutch airFilter coolant'],
  ])('the parts of a %s on %s, the %s', (type, fuelType, name, jobs) => {
    const [make, ...model] = name.split(' ');
    const parts = ['wheelAlignment', 'chain', 'clutch', 'airFilter', 'coolant'];
    expect(typesFor({ type, fuelType, make, model: model.join(' ') }, parts)).toEqual(jobs.split(' '));
  });

  test.each([
    ['generalService', { type: 'car' }, 12, 10_000],
    ['generalService', { type: 'bike' }, 6, 6000],
    ['oilChange', { type: 'bike' }, 6, 3000],
    ['generalService', { type: 'autoRickshaw' }, null, 5000],
    ['insurance', {}, 12, null],
    ['puc', { year: 2021 }, 12, null],
    ['puc', { year: 2009 }, 6, null],
    ['registration', {}, 60, null],
    ['fitness', { year: 2020 }, 24, null],
    ['fitness', { year: 2019 }, 12, null],
    ['permit', {}, 60, null],
    ['cngTest', {}, 36, null],
  ])('%s of %o repeats after %s months or %s km', (type, vehicle, everyMonths, everyKm) => {
    expect(suggestedInterval(type, vehicle, today)).toEqual({ everyMonths, everyKm });
  });
});

describe('papers', () => {
  function renew(book, paper, date, more) {
    const validUntil = renewedUntil(paper, book.vehicle(), date);
    book.save(renewalOps(paper, book.vehicle(), { date, validUntil, ...more }, book.now()));
    return book.agenda();
  }

  test('yearly insurance due 3 November and renewed 8 October is next due 3 November of the following year', () => {
    const book = serviceBook();
    const paper = book.add('reminder', byDate('insurance', '2026-11-03', { everyMonths: 12 }));
    expect(renew(book, paper, '2026-10-08', { amountInr: 8200 })).toMatchObject([{ dueDate: '2027-11-03' }]);
    expect(book.all('expense')).toMatchObject([{ category: 'insurance', amountInr: 8200, date: '2026-10-08' }]);
  });

  test("one renewed late counts from its renewal, keeps the owner's own repeat, and needs no expense", () => {
    const book = serviceBook({ year: 2022 });
    const paper = book.add('reminder', byDate('puc', '2026-11-03', { everyMonths: 6 }));
    expect(renew(book, paper, today)).toMatchObject([{ dueDate: '2027-07-07', everyMonths: 6 }]);
    expect(book.all('expense')).toEqual([]);
  });

  test('a PUC that ends on 28 January and is renewed on the 8th runs a year from its test', () => {
    const book = serviceBook();
    const [paper] = [1, 2].map(() => book.add('reminder', byDate('puc', '2027-01-28', { everyMonths: 12 })));
    expect(renew(book, paper, '2027-01-08')).toMatchObject([{ dueDate: '2028-01-08' }]);
  });

  test('insurance that ends on 13 January cannot be snoozed past it, and shows as expired even if it was', () => {
    const paper = byDate('insurance', '2027-01-13', { snoozedUntil: '2027-02-07' });
    expect(snoozeDays(paper, '2027-01-08')).toEqual(['2027-01-09', '2027-01-11', '2027-01-13']);
    const statuses = ['12', '13', '18'].map((day) => reminderStatus(paper, { today: `2027-01-${day}`, odometerKm: 0 }));
    expect(statuses).toEqual(['snoozed', 'due', 'overdue']);
  });

  test('fitness turns yearly once the vehicle is eight', () => {
    const book = serviceBook({ type: 'autoRickshaw', year: 2021 });
    const paper = book.save(paperReminderOps(book.vehicle(), { fitness: '2027-01-20' }));
    const [second] = renew(book, paper, today);
    expect(second.dueDate).toBe('2029-01-07');
    expect(renew(book, second, '2029-01-10')).toMatchObject([{ dueDate: '2030-01-10' }]);
  });

  test('looked-up dates double no reminder, and never bring one forward', () => {
    const book = serviceBook();
    book.save(paperReminderOps(book.vehicle(), { insurance: '2027-11-03', puc: '2027-02-01', permit: '2030-01-01' }));
    const again = { insurance: '2026-11-03', puc: '2028-02-01', registration: null };
    book.save(paperReminderOps(book.vehicle(), again, { reminders: book.all('reminder') }));
    expect(book.agenda()).toMatchObject([
      { type: 'insurance', dueDate: '2027-11-03', everyMonths: 12 },
      { type: 'puc', dueDate: '2028-02-01' },
    ]);
  });
});
