import { addDays, HOUR_MS } from '@pahiya/core/dates';
import { needsAttention, planNotices } from '@pahiya/core/reminders';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serviceBook } from './support/serviceBook.js';

const at = (day, time = '09:00') => new Date(`${day}T${time}:00`).getTime();
const NOON = at('2027-01-07', '12:00');
const kindsOf = (notices) => notices.map(({ kind }) => kind);
const addPaper = (book, dueDate) => book.add('reminder', { type: 'puc', dueDate, dueOdometerKm: null });

/** Plans as a device does, carrying over what it was handed. */
function deviceFor(book, capacity = 64) {
  let handed = {};
  return (now = NOON, isOn = true) => {
    const plan = planNotices(book.agenda(), { now, handed, isOn, capacity });
    handed = plan.handed;
    return plan;
  };
}

test('a date is announced a week before, on the day, and one, three and seven days after, at nine', () => {
  const book = serviceBook();
  addPaper(book, '2027-02-10');
  expect(deviceFor(book)()).toMatchObject({
    show: [],
    nextAt: at('2027-02-03'),
    schedule: [
      { kind: 'soon', at: at('2027-02-03') },
      { kind: 'today', at: at('2027-02-10') },
      { kind: 'passed', at: at('2027-02-11') },
      { kind: 'passed', at: at('2027-02-13') },
      { kind: 'passed', at: at('2027-02-17') },
    ],
  });
});

test('what the phone has held is neither shown again nor cancelled once its time has come', () => {
  const book = serviceBook();
  addPaper(book, '2027-02-10');
  const plan = deviceFor(book);
  const [first] = plan().schedule;
  expect(plan(first.at + 1)).toMatchObject({ show: [], wanted: expect.arrayContaining([first.id]) });
});

test('a browser that was closed shows one notice, about how things stand now', () => {
  const book = serviceBook();
  addPaper(book, '2027-02-10');
  const plan = deviceFor(book, 0);
  expect(plan().schedule).toEqual([]);
  expect(kindsOf(plan(at('2027-02-20')).show)).toEqual(['passed']);
  expect(plan(at('2027-02-21')).show).toEqual([]);
});

test('one that is shown early on the due day is not repeated at nine', () => {
  const book = serviceBook();
  addPaper(book, '2027-01-07');
  const plan = deviceFor(book)(at('2027-01-07', '07:00'));
  expect([kindsOf(plan.show), kindsOf(plan.schedule)]).toEqual([['today'], ['passed', 'passed', 'passed']]);
});

test('a distance fires once when it is near and once when it is reached, and again after a corrected slip', () => {
  const book = serviceBook({ odometerKm: 9000 });
  book.add('reminder', { dueOdometerKm: 10_000 });
  const plan = deviceFor(book);
  const shown = [9499, 9500, 9600, 96_000, 9700, 10_000, 10_300].map((odometerKm) => {
    book.edit('vehicle', book.vehicle(), { odometerKm });
    return kindsOf(plan().show);
  });
  expect(shown).toEqual([[], ['near'], [], ['reached'], [], ['reached'], []]);
  expect(plan(at('2027-01-09')).schedule).toMatchObject([
    { kind: 'reached', at: at('2027-01-10') },
    { kind: 'reached', at: at('2027-01-14') },
    { kind: 'reading', at: at('2027-01-21') },
  ]);
});

test('a snooze silences everything up to one notice at its end', () => {
  const book = serviceBook({ odometerKm: 9900 });
  book.add('reminder', { dueOdometerKm: 10_000, dueDate: '2027-01-09', snoozedUntil: '2027-01-10' });
  const plan = deviceFor(book);
  const first = plan();
  expect([first.show, kindsOf(first.schedule)]).toEqual([[], ['awake', 'passed', 'passed', 'reading']]);
  expect(plan(at('2027-01-10', '10:00')).show).toEqual([]);
});

test("a snooze never silences a paper's expiry", () => {
  const book = serviceBook();
  book.edit('reminder', addPaper(book, '2027-01-13'), { snoozedUntil: '2027-02-07' });
  expect(kindsOf(deviceFor(book)().schedule)).toEqual(['today', 'passed', 'awake']);
});

test('a chain that is oiled every 500 km is due at once, but nags only near the end', () => {
  const book = serviceBook({ type: 'bike', odometerKm: 9000 });
  book.add('reminder', { type: 'chain', dueOdometerKm: 9500, everyKm: 500 });
  const plan = deviceFor(book);
  const state = () => [book.agenda()[0].status, needsAttention(book.agenda()[0]), kindsOf(plan().show)];
  expect(state()).toEqual(['due', false, []]);
  book.add('expense', { date: book.today, odometerKm: 9420, odometerAt: `${book.today}T09:00:00.000Z` });
  expect(state()).toEqual(['due', true, ['near']]);
});

test('a reminder that comes back with Undo is not announced again', () => {
  const book = serviceBook();
  const { id } = addPaper(book, '2027-01-01');
  const [plan, { tables }] = [deviceFor(book), book];
  expect(plan().show).toHaveLength(1);
  book.save([{ type: 'reminder', id, delete: true }]);
  expect(plan().wanted).toEqual([]);
  book.tables = tables;
  expect(plan().show).toEqual([]);
});

test('switching off cancels all, and what was missed meanwhile is shown after switching on', () => {
  const book = serviceBook();
  addPaper(book, '2027-02-10');
  const plan = deviceFor(book);
  plan();
  expect(plan(NOON, false)).toMatchObject({ schedule: [], wanted: [] });
  expect(kindsOf(plan(at('2027-02-05')).show)).toEqual(['soon']);
});

test('only the soonest 64 are held', () => {
  const book = serviceBook();
  for (let index = 1; index <= 30; index += 1) addPaper(book, addDays('2027-01-07', index * 20));
  const { schedule } = deviceFor(book)();
  expect(schedule).toHaveLength(64);
  expect(schedule.at(-1).at).toBe(at(addDays('2027-01-07', 260 + 3)));
});

test('whenever the app is opened, no reminder says the same thing twice and each expiry is told', () => {
  const days = fc.array(fc.nat(40), { minLength: 1, maxLength: 5 });
  fc.assert(
    fc.property(days, fc.array(fc.nat(200)), fc.constantFrom(0, 2, 64), (dueIn, gaps, capacity) => {
      const book = serviceBook();
      dueIn.forEach((count) => addPaper(book, addDays('2027-01-07', count)));
      const plan = deviceFor(book, capacity);
      const fired = [];
      let [now, held] = [NOON, []];
      for (const hours of [0, ...gaps, 2000]) {
        now += hours * HOUR_MS;
        const { show, schedule } = plan(now);
        fired.push(...held.filter((notice) => notice.at <= now), ...show);
        held = schedule;
      }
      expect(new Set(fired.map(({ id }) => id)).size).toBe(fired.length);
      const expiries = fired.filter(({ kind }) => kind === 'passed');
      expect(new Set(expiries.map(({ item }) => item.id)).size).toBe(dueIn.length);
      expect(expiries.length).toBeLessThanOrEqual(3 * dueIn.length);
    }),
  );
});
