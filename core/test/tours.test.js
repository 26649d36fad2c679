import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LONAVALA, PUNE, roadBetween } from '../../test/support/roads.js';
import { odometerOf } from '../src/odometer/index.js';
import { applyOps, tableOf } from '../src/records/index.js';
import { endsOfRoute, townsAlong } from '../src/towns/index.js';
import {
  finishedTrip,
  journalRows,
  meterOf,
  spendingOn,
  standstillSince,
  tourDayOf,
  trailOf,
  trimmedTrip,
  tripsOfTour,
  ungroupOps,
  unnamedHalts,
} from '../src/trips/index.js';
import { inDrivenOrder } from '../src/trips/recording/index.js';

const HOUR = 3_600_000;
const START = Date.parse('2026-03-01T03:00:00Z');
// A tenth of a degree of latitude is 11.12 km.
const north = (tenths) => ({ lat: 18 + tenths / 10, lng: 73 });
const standing = ({ ts, ...spot }, minutes) =>
  Array.from({ length: minutes }, (_, minute) => ({ ...spot, ts: ts + (minute + 1) * 60_000 }));

const out = roadBetween(north(0), north(1), START);
const tea = standing(out.at(-1), 20);
const onward = roadBetween(north(1), north(3), tea.at(-1).ts + 10_000);
const points = [...out, ...tea, ...onward];

test('batches that arrive in any order are put back as they were driven, and a wrong clock is left alone', () => {
  const fixes = out.slice(0, 30).map((fix) => ({ ...fix, segment: 0 }));
  const batches = [0, 5, 10, 15, 20, 25].map((from) => fixes.slice(from, from + 5));
  fc.assert(
    fc.property(fc.shuffledSubarray(batches, { minLength: 6 }), (arrived) => {
      expect(inDrivenOrder(arrived.flat())).toEqual(fixes);
    }),
  );
  const afterWrongClock = [{ ...fixes[0], ts: START + 24 * HOUR }, ...fixes];
  expect(inDrivenOrder(afterWrongClock)).toEqual(afterWrongClock);
});

test('hours at one spot are a standstill from the arrival, and tea is not', () => {
  const arrival = onward.at(-1);
  const meter = meterOf([...points, ...standing(arrival, 180)]);
  expect(standstillSince(meter, arrival.ts + 3 * HOUR)).toBe(arrival.ts);
  expect(standstillSince(meterOf([...out, ...tea]), tea.at(-1).ts)).toBeNull();
  expect(standstillSince(meterOf([]), START)).toBeNull();
});

test('a halt is offered until a place is saved there', () => {
  const trail = trailOf(meterOf(points));
  const [halt, ...others] = unnamedHalts(trail, [{ lat: null, lng: null }]);
  expect(others).toEqual([]);
  expect(halt.middle).toMatchObject(north(1));
  expect(Math.floor(halt.seconds / 60)).toBe(20);
  expect(unnamedHalts(trail, [north(1)])).toEqual([]);
});

test('trimming changes the distance, the start and the odometer, and can be taken back', () => {
  const startedAt = new Date(START).toISOString();
  const whole = { startedAt, ...finishedTrip({ startedAt }, points, { stoppedAt: onward.at(-1).ts }) };
  const trimmed = { ...whole, ...trimmedTrip(whole, points, { fromTs: onward[0].ts, untilTs: null }) };
  const kmOn = (trip) => odometerOf({}, { entries: [], trips: [trip] }).km;
  expect([kmOn(whole), kmOn(trimmed), kmOn({ ...whole, isOffOdometer: true })]).toEqual([33, 22, 0]);
  expect(Date.parse(trimmed.startedAt)).toBe(onward[0].ts);
  expect({ ...trimmed, ...trimmedTrip(trimmed, points, { fromTs: null, untilTs: null }) }).toMatchObject(whole);
  expect(trimmedTrip(whole, points, { fromTs: tea[0].ts, untilTs: tea[9].ts })).toBeNull();
});

test('a route is named by its towns', () => {
  const there = [PUNE, LONAVALA];
  expect(endsOfRoute([there], 'en')).toEqual({ from: 'Pune', to: 'Lonavala', shape: 'oneWay' });
  expect(endsOfRoute([[...there, PUNE]], 'en')).toEqual({ from: 'Pune', to: 'Lonavala', shape: 'return' });
  expect(endsOfRoute([there], 'hi').from).toBe('पुणे');
  expect(endsOfRoute([[PUNE, { lat: 18, lng: 70 }]], 'en')).toBeNull();
  const names = townsAlong([there], 'en').map(({ name }) => name);
  expect(names.slice(0, 2)).toEqual(['Pune', 'Lonavala']);
  expect(names).not.toContain('Mumbai');
});

const tour = { id: 'tour', title: 'Konkan', notes: 'Take the ferry' };
const day = (id, date, distanceKm, more) => ({ id, date, distanceKm, status: 'completed', tourId: 'tour', ...more });
const tables = {
  tour: tableOf([tour]),
  trip: tableOf([
    day('b', '2026-03-02', 50),
    day('a', '2026-02-28', 100, { notes: 'Rain' }),
    day('c', '2026-03-01', 7, { tourId: null }),
  ]),
  vehicle: new Map(),
  expense: tableOf([
    { id: 1, tripId: 'b', category: 'fuel', amountInr: 300, isEstimate: true },
    { id: 2, tripId: 'b', category: 'fuel', amountInr: 900 },
    { id: 3, tripId: 'c', category: 'toll', amountInr: 85 },
  ]),
  tripBill: tableOf([
    { id: 4, tripId: 'a', category: 'stay', amountInr: 2200.1 },
    { id: 5, tripId: 'b', category: 'stay', amountInr: 1800.2 },
  ]),
};

test('a tour is one row, numbers its days by the calendar, and totals what was paid by kind', () => {
  const trips = tripsOfTour(tables.trip, 'tour');
  expect(journalRows([...tables.trip.values()], tables.tour)).toMatchObject([
    { distanceKm: 157 },
    { tour },
    { id: 'c' },
  ]);
  expect(trips.map(({ date }) => tourDayOf(trips, date))).toEqual([1, 3]);
  expect(spendingOn(trips, tables)).toMatchObject({
    totalInr: 4900.3,
    kinds: [
      { category: 'stay', amountInr: 4000.3 },
      { category: 'fuel', amountInr: 900 },
    ],
  });
});

test('ungrouping keeps the trips, their bills and the notes of the tour', () => {
  const after = applyOps(tables, ungroupOps(tour, tripsOfTour(tables.trip, 'tour')));
  expect([after.tour.size, after.trip.size, after.tripBill.size]).toEqual([0, 3, 2]);
  expect(after.trip.get('a')).toMatchObject({ tourId: null, notes: 'Rain\n\nKonkan\nTake the ferry' });
  expect(ungroupOps(tour, [{ notes: 'x'.repeat(3990) }])).toBeNull();
});
