import {
  expenseMatching,
  jobsOf,
  joinedBillOps,
  readingOps,
  serviceDeletionOps,
  serviceMatching,
  workshopsOf,
} from '@pahiya/core/maintenance';
import { tableOf } from '@pahiya/core/records';
import { estimatedKmOn, SERVICE_TYPES } from '@pahiya/core/reminders';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const HALF_YEARLY = { everyMonths: 6, everyKm: 5000 };
const OIL = { jobs: ['oilChange'], repeats: { oilChange: HALF_YEARLY } };

describe('a service and its expense', () => {
  test('₹1,200 on 31 March, edited to ₹1,500 on 1 April, is one expense that has moved month', () => {
    const book = serviceBook();
    const { id } = book.visit({ ...OIL, set: { date: '2026-03-31', costInr: 1200 }, logAsExpense: true });
    expect(book.all('expense')).toMatchObject([{ category: 'service', amountInr: 1200, date: '2026-03-31' }]);
    book.visit({ id, set: { date: '2026-04-01', costInr: 1500 }, logAsExpense: true });
    expect(book.all('expense')).toMatchObject([{ amountInr: 1500, date: '2026-04-01', maintenanceId: id }]);
  });

  test("the expense's note follows the workshop until the owner writes their own", () => {
    const book = serviceBook();
    const { id } = book.visit({ ...OIL, set: { costInr: 1200, workshop: 'Om Motrs' }, logAsExpense: true });
    book.visit({ id, set: { workshop: 'Om Motors' }, logAsExpense: true });
    expect(book.all('expense')).toMatchObject([{ note: 'Om Motors' }]);
    book.edit('expense', book.all('expense')[0], { note: 'Paid by UPI' });
    book.visit({ id, set: { workshop: null }, logAsExpense: true });
    expect(book.all('expense')).toMatchObject([{ note: 'Paid by UPI' }]);
  });

  test('a ₹1,200 Service expense and then a ₹1,200 service that day can be one bill', () => {
    const book = serviceBook();
    const typed = { vehicleId: book.vehicleId, date: book.today, costInr: 1200 };
    book.add('expense', { category: 'fuel', amountInr: 1200, date: book.today });
    book.add('expense', { category: 'service', amountInr: 1200, date: '2026-12-07' });
    expect(expenseMatching(book.tables, typed)).toBeUndefined();

    const expense = book.add('expense', { category: 'service', amountInr: 1200, date: book.today });
    const service = book.visit({
      ...OIL,
      set: typed,
      logAsExpense: true,
      billId: expenseMatching(book.tables, typed).id,
    });
    expect([service.expenseId, book.all('expense').length]).toEqual([expense.id, 3]);
  });

  test.each([
    ['that has its expense', { costInr: 1200 }, true],
    ['that has none', { costInr: 1200 }, false],
    ['with no cost', {}, true],
  ])('a service %s and then a ₹1,200 expense can be one bill', (_, set, logAsExpense) => {
    const book = serviceBook();
    book.visit({ ...OIL, set, logAsExpense });
    const typed = { vehicleId: book.vehicleId, category: 'service', amountInr: 1200, date: book.today, note: 'UPI' };
    book.save(joinedBillOps(book.tables, serviceMatching(book.tables, typed), crypto.randomUUID(), typed));
    expect(book.all('expense')).toMatchObject([{ amountInr: 1200, note: 'UPI' }]);
    expect(book.all('maintenanceEvent')).toMatchObject([{ costInr: 1200, expenseId: book.all('expense')[0].id }]);
  });

  test("a date that is corrected on the expense moves the service's estimated kilometres", () => {
    const book = serviceBook({ odometerKm: 2000 });
    book.add('expense', { date: '2026-12-28', odometerKm: 1000 });
    const { expenseId } = book.visit({ ...OIL, set: { costInr: 1200, estimatedKm: 2000 }, logAsExpense: true });
    book.save([{ type: 'expense', id: expenseId, set: { date: '2027-01-02' } }]);
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-07-02', dueOdometerKm: 6500 }]);
  });

  test('after any edits from either side there is one matching expense, or none, and no id is used twice', () => {
    const cost = fc.integer({ min: 1, max: 9999 });
    const step = fc.oneof(
      fc.record({ costInr: fc.option(cost), logAsExpense: fc.boolean() }),
      fc.record({ amountInr: fc.option(cost) }),
    );
    fc.assert(
      fc.property(fc.array(step), (steps) => {
        const book = serviceBook();
        const { id } = book.visit({ ...OIL, set: { costInr: 1200 }, logAsExpense: true });
        let isLogged = true;
        for (const { costInr, logAsExpense, amountInr } of steps) {
          const [bill] = book.all('expense');
          if (logAsExpense !== undefined) {
            book.visit({ id, set: { costInr }, logAsExpense });
            isLogged = logAsExpense && costInr !== null;
          } else if (bill) {
            book.save([{ type: 'expense', id: bill.id, ...(amountInr ? { set: { amountInr } } : { delete: true }) }]);
            isLogged = amountInr !== null;
          }
          const [service] = book.all('maintenanceEvent');
          expect(book.all('expense')).toMatchObject(
            isLogged ? [{ id: service.expenseId, amountInr: service.costInr }] : [],
          );
        }
      }),
    );
  });
});

describe('a service and its reminders', () => {
  test('every 6 months or 5,000 km, done 31 August at 15,000 and corrected to 10,500, is next 28 February or 15,500', () => {
    const book = serviceBook();
    const reminder = book.add('reminder', HALF_YEARLY);
    const { id } = book.visit({ ...OIL, reminderId: reminder.id, set: { date: '2026-08-31', odometerKm: 15_000 } });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-02-28', dueOdometerKm: 20_000 }]);
    book.visit({ id, set: { odometerKm: 10_500 } });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-02-28', dueOdometerKm: 15_500, maintenanceId: id }]);
  });

  test('a date corrected to before an earlier service gives that one its reminder back', () => {
    const book = serviceBook();
    book.visit({ ...OIL, set: { date: '2026-12-01' } });
    const { id } = book.visit({ ...OIL, set: { date: '2027-01-05' } });
    book.visit({ id, set: { date: '2026-03-01' } });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-06-01' }]);
  });

  test('a date corrected from last year settles the reminder that it had passed over', () => {
    const book = serviceBook();
    book.visit({ ...OIL, set: { date: '2026-05-01' } });
    const { id } = book.visit({ ...OIL, set: { date: '2026-01-05' } });
    book.visit({ ...OIL, id, set: { date: '2027-01-05' } });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-07-05' }]);
  });

  test('96,000 typed for 9,600 and then corrected: the odometer and every reminder follow', () => {
    const book = serviceBook({ odometerKm: 9000 });
    book.add('reminder', { type: 'brakePads', dueOdometerKm: 10_000 });
    const { id } = book.visit({ ...OIL, set: { odometerKm: 96_000 } });
    expect(book.agenda()).toMatchObject([{ status: 'overdue' }, { dueOdometerKm: 101_000 }]);
    book.visit({ id, set: { odometerKm: 9600 } });
    expect(book.odometer().km).toBe(9600);
    expect(book.agenda()).toMatchObject([{ status: 'due' }, { dueOdometerKm: 14_600 }]);
  });

  test('the next reminder follows a date corrected on the expense, until its own target is set', () => {
    const book = serviceBook();
    book.visit({ ...OIL, set: { costInr: 1200 }, logAsExpense: true });
    const [[bill], [next]] = [book.all('expense'), book.agenda()];
    book.edit('expense', bill, { date: '2026-12-01' });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-06-01' }]);
    book.edit('reminder', next, { dueDate: '2027-05-05' });
    book.edit('expense', bill, { date: '2026-11-01' });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-05-05' }]);
  });

  test('several jobs make one service and one bill, and each settles its own reminder', () => {
    const book = serviceBook();
    ['oilChange', 'brakePads', 'battery', 'other'].forEach((type) => book.add('reminder', { type }));
    const jobs = ['oilChange', 'brakePads', 'other'];
    const service = book.visit({ ...OIL, jobs, set: { odometerKm: 9000, costInr: 3000 }, logAsExpense: true });
    expect([jobsOf(service), book.all('expense').length]).toEqual([jobs, 1]);
    const open = Object.fromEntries(book.agenda().map(({ type, dueOdometerKm }) => [type, dueOdometerKm]));
    expect(open).toEqual({ battery: 10_000, other: 10_000, oilChange: 14_000 });
  });

  test('Mark done never overwrites a service: not one saved for another job, nor that of a reopened reminder', () => {
    const book = serviceBook();
    const reminder = book.add('reminder');
    book.visit({ jobs: ['battery'], reminderId: reminder.id });
    book.visit({ ...OIL, reminderId: reminder.id });
    book.edit('reminder', reminder, { doneAt: null });
    book.visit({ ...OIL, reminderId: reminder.id });
    expect(book.all('maintenanceEvent').map(({ type }) => type)).toEqual(['battery', 'oilChange', 'oilChange']);
  });

  test('a reminder that is added today is settled by that job dated yesterday', () => {
    const book = serviceBook();
    book.add('reminder', { dueDate: '2026-12-20', dueOdometerKm: null });
    book.visit({ ...OIL, set: { date: '2027-01-06' } });
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-07-06', status: 'upcoming' }]);
  });

  test('a second reminder for a job replaces the first, and named work is one job only under one name', () => {
    const book = serviceBook();
    for (const dueOdometerKm of [10_000, 12_000]) book.add('reminder', { dueOdometerKm });
    for (const title of ['Timing belt', 'Wipers', 'timing  belt']) book.add('reminder', { type: 'other', title });
    const open = book.agenda().map(({ title, dueOdometerKm }) => title ?? dueOdometerKm);
    expect(open.sort()).toEqual([12_000, 'Wipers', 'timing  belt']);
  });

  test('marking done one of two stored reminders for a job leaves only the next', () => {
    const book = serviceBook();
    const first = book.add('reminder', HALF_YEARLY);
    book.tables = { ...book.tables, reminder: tableOf([first, { ...first, id: crypto.randomUUID() }]) };
    book.visit({ ...OIL, reminderId: first.id, set: { odometerKm: 10_000 } });
    expect(book.agenda()).toMatchObject([{ dueOdometerKm: 15_000 }]);
  });

  test('old history neither settles a reminder nor adds one', () => {
    const book = serviceBook();
    book.visit({ ...OIL, set: { date: '2026-12-01', odometerKm: 9000 } });
    book.add('reminder', { type: 'battery' });
    const before = book.all('reminder');
    book.visit({ ...OIL, jobs: ['oilChange', 'battery'], set: { date: '2026-02-01', odometerKm: 4000 } });
    expect(book.all('reminder')).toEqual(before);
  });

  test('deleting a service takes its expense and reopens its reminder, which can be marked done again', () => {
    const book = serviceBook({ odometerKm: 9600 });
    book.add('reminder', HALF_YEARLY);
    for (let round = 0; round < 2; round += 1) {
      const set = { odometerKm: 9700, costInr: 1200 };
      const service = book.visit({ ...OIL, set, reminderId: book.agenda()[0].id, logAsExpense: true });
      expect(book.agenda()).toMatchObject([{ dueOdometerKm: 14_700 }]);
      book.save(serviceDeletionOps(book.tables, service));
      expect(book.agenda()).toMatchObject([{ dueOdometerKm: 10_000, status: 'due' }]);
      expect(book.all('expense')).toEqual([]);
    }
  });

  test('deleting an earlier service leaves the present reminder alone', () => {
    const book = serviceBook();
    const [, second] = ['2026-01-01', '2026-07-01', '2027-01-01'].map((date) => book.visit({ ...OIL, set: { date } }));
    book.save(serviceDeletionOps(book.tables, second));
    expect(book.agenda()).toMatchObject([{ dueDate: '2027-07-01' }]);
  });

  test('however jobs and switches are edited, each job has one open reminder at most', () => {
    const edit = fc.record({ jobs: fc.subarray(SERVICE_TYPES, { minLength: 1 }), remind: fc.boolean() });
    fc.assert(
      fc.property(fc.array(edit), (edits) => {
        const book = serviceBook();
        book.add('reminder', { type: 'battery' });
        const { id } = book.visit({ ...OIL, reminderId: book.add('reminder').id });
        for (const { jobs, remind } of edits) {
          book.visit({ id, jobs, repeats: Object.fromEntries(jobs.map((job) => [job, remind ? HALF_YEARLY : null])) });
          const open = book.agenda().map(({ type }) => type);
          expect(new Set(open).size).toBe(open.length);
          expect(jobs.filter((job) => open.includes(job))).toEqual(remind ? jobs : []);
        }
      }),
    );
  });
});

describe('the odometer', () => {
  test('an untouched prefill is no reading, but a distance reminder counts from it', () => {
    const book = serviceBook({ odometerKm: 9000 });
    const trip = book.add('trip', { distanceKm: 600 });
    book.visit({ ...OIL, set: { estimatedKm: estimatedKmOn(book.tables, book.vehicleId, book.today, book.today) } });
    expect(book.agenda()).toMatchObject([{ dueOdometerKm: 14_600 }]);
    book.save([{ type: 'trip', id: trip.id, delete: true }]);
    expect(book.odometer().km).toBe(9000);
  });

  test('5,200 on 11 January stays the odometer after a back-dated service at 5,100', () => {
    const book = serviceBook({ odometerKm: 5200 }, '2027-01-11');
    book.visit({ ...OIL, set: { date: '2027-01-10', odometerKm: 5100 } });
    expect(book.odometer().km).toBe(5200);
  });

  test('an earlier day is estimated between its readings, and not at all long before the first', () => {
    const book = serviceBook({ odometerKm: 2000 });
    book.add('expense', { date: '2026-12-28', odometerKm: 1000 });
    const days = ['2027-01-02', '2026-12-28', '2026-12-27', '2026-06-01'];
    expect(days.map((day) => estimatedKmOn(book.tables, book.vehicleId, day, book.today))).toEqual([
      1500,
      1000,
      1000,
      null,
    ]);
  });

  test('an update is the latest reading although another phone, with a fast clock, logged a fill and a trip', () => {
    const book = serviceBook({ odometerKm: 9000 });
    book.add('expense', { date: book.today, odometerKm: 9100, odometerAt: '2027-01-07T11:00:00.000Z' });
    book.add('trip', { startedAt: '2027-01-07T11:30:00.000Z', endedAt: '2027-01-07T12:00:00.000Z' });
    book.save(readingOps(book.tables, book.vehicleId, 9150, book.now()));
    expect(book.odometer().km).toBe(9150);
  });
});

test('workshops are offered once each, the latest first', () => {
  const services = [
    { date: '2026-01-01', workshop: 'om  motors' },
    { date: '2026-03-01', workshop: 'Om Motors' },
    { date: '2026-02-01', workshop: 'शिंदे गैराज' },
    { date: '2026-04-01', workshop: null },
  ];
  expect(workshopsOf(services)).toEqual(['Om Motors', 'शिंदे गैराज']);
});
