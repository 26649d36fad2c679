import {
  addDays,
  addMonths,
  daysBetween,
  indiaDay,
  isDay,
  localDay,
  monthOf,
  shiftMonth,
  weekdayOf,
} from '@pahiya/core/dates';
import { monthTotals } from '@pahiya/core/expenses';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

const days = fc.integer({ min: 0, max: 40_000 }).map((count) => addDays('1990-01-01', count));
const shifts = fc.integer({ min: -600, max: 600 });
const HALF_PAST_MIDNIGHT = '2027-04-01T00:30:00+05:30';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'America/New_York', 'Pacific/Auckland'])(
  'an expense at 00:30 IST on 1 April is in April when seen from %s',
  (zone) => {
    vi.stubEnv('TZ', 'Asia/Kolkata');
    const date = localDay(HALF_PAST_MIDNIGHT);
    vi.stubEnv('TZ', zone);
    expect([date, indiaDay(HALF_PAST_MIDNIGHT), weekdayOf(date)]).toEqual(['2027-04-01', '2027-04-01', 4]);
    expect(monthTotals([{ date, amountInr: 500 }])).toEqual([{ month: '2027-04', amountInr: 500 }]);
  },
);

test("today is the day on the device's own calendar", () => {
  vi.stubEnv('TZ', 'America/New_York');
  expect(localDay(HALF_PAST_MIDNIGHT)).toBe('2027-03-31');
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-7', '07-01-2027', '0027-01-07', '2027-01-07T00:00', ''])(
  '%j is not a day',
  (text) => expect(isDay(text)).toBe(false),
);

test.each([
  ['2026-08-31', 6, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-01-15', -1, '2026-12-15'],
])('%s plus %d months is %s', (day, months, expected) => {
  expect(addMonths(day, months)).toBe(expected);
});

test('days that are added can be counted back, across changes of the clocks', () => {
  vi.stubEnv('TZ', 'America/New_York');
  fc.assert(
    fc.property(days, shifts, (day, count) => {
      expect(isDay(addDays(day, count))).toBe(true);
      expect(daysBetween(day, addDays(day, count))).toBe(count);
    }),
  );
});

test("adding months keeps the date, or else stops at that month's end", () => {
  fc.assert(
    fc.property(days, shifts, (day, months) => {
      const moved = addMonths(day, months);
      expect(shiftMonth(monthOf(moved), -months)).toBe(monthOf(day));
      const sameDate = `${monthOf(moved)}${day.slice(7)}`;
      expect(moved).toBe(isDay(sameDate) ? sameDate : addDays(`${shiftMonth(monthOf(moved), 1)}-01`, -1));
    }),
    { numRuns: 1000 },
  );
});
