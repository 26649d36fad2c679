import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { edit, erase, make } from '../../test/support/ops.js';
import { drive, moved, ORIGIN, parked } from '../../test/support/tracks.js';
import { indiaDay } from '../src/dates/index.js';
import { applyOps, checkOp, odometerIn, recordsOf } from '../src/records/index.js';
import {
  decodeRoute,
  encodeRoute,
  finishedTrip,
  haversineKm,
  journalRows,
  manualTripOps,
  MAX_TRIP_POINTS,
  measureTrack,
  meterOf,
  packForUpload,
  packPoints,
  pointAlong,
  redatedTiming,
  trailOf,
  tripCost,
  unpackPoints,
  yearTotals,
} from '../src/trips/index.js';

const iso = (ts) => new Date(ts).toISOString();
const clockAt = (ts) => ({ now: iso(ts), today: indiaDay(ts) });

/** A car whose odometer was typed as 9,000 at `typedAt`, and the records saved for it. */
function garage(typedAt = ORIGIN.ts - 60_000) {
  const car = make('vehicle', { odometerKm: 9000 });
  const own = { car, tables: {}, odometer: () => odometerIn(own.tables, car.id).km };
  own.save = (ts, ...ops) => {
    const checked = ops.map((op) =>
      op.delete ? { op } : checkOp(op, { before: own.tables[op.type]?.get(op.id), ...clockAt(ts) }),
    );
    expect(checked.flatMap(({ issues }) => issues ?? [])).toEqual([]);
    own.tables = applyOps(
      own.tables,
      checked.map(({ op }) => op),
    );
  };
  own.record = (points, [from, stoppedAt] = [points[0].ts, points.at(-1).ts]) => {
    const trip = make('trip', { vehicleId: car.id, ...finishedTrip({ startedAt: iso(from) }, points, { stoppedAt }) });
    own.save(from, trip);
    return trip;
  };
  own.type = (ts, fields) =>
    own.save(
      ts,
      ...manualTripOps(
        own.tables,
        { id: make('trip').id, vehicleId: car.id, date: indiaDay(ts), ...fields },
        clockAt(ts),
      ),
    );
  own.fill = (ts, odometerKm) =>
    own.save(ts, make('expense', { vehicleId: car.id, category: 'fuel', date: indiaDay(ts), odometerKm }));
  own.save(typedAt, car);
  return own;
}

const hoursOn = (hours) => ORIGIN.ts + hours * 3_600_000;

describe('a recorded trip and the odometer', () => {
  test('9,000, then 20 km with 9,010 typed at a pump halfway, is 9,020, however uneven the pace', () => {
    const fast = drive({ km: 10, kmph: 90 });
    const pump = parked(fast.at(-1), 900);
    const points = [...fast, ...pump, ...drive({ km: 10, kmph: 12, from: pump.at(-1) })];
    for (const { ts } of [pump[5], pump[450], pump[895]]) {
      const own = garage();
      own.fill(ts, 9010);
      own.record(points);
      expect(own.odometer()).toBe(9020);
    }
  });

  test('ten trips of 0.4 km add 4 km, and a false 2,000 km trip adds nothing once deleted', () => {
    const own = garage();
    for (let hour = 0; hour < 10; hour += 1) own.record(drive({ km: 0.4, from: { ...ORIGIN, ts: hoursOn(hour) } }));
    const mistake = own.record(drive({ km: 2000, kmph: 100, every: 60, from: { ...ORIGIN, ts: hoursOn(11) } }));
    expect(own.odometer()).toBe(11_004);
    own.tables = applyOps(own.tables, [erase(mistake)]);
    expect(own.odometer()).toBe(9004);
  });

  test("fixes whose clock is an hour from the phone's still place a mid-trip reading", () => {
    const own = garage();
    own.record(drive({ km: 20 }), [hoursOn(1), hoursOn(1) + 2_000_000]);
    own.fill(hoursOn(1) + 500_000, 9005);
    expect(own.odometer()).toBe(9020);
  });

  test('a corrected distance moves the odometer', () => {
    const own = garage();
    own.save(hoursOn(2), edit(own.record(drive({ km: 20 })), { distanceKm: 23 }));
    expect(own.odometer()).toBe(9023);
  });

  test('under 0.1 km is discarded unless kept', () => {
    const statusOf = (points, keepShort) =>
      finishedTrip({ startedAt: iso(ORIGIN.ts) }, points, { stoppedAt: hoursOn(1), keepShort }).status;
    expect(statusOf(drive({ km: 0.09 }))).toBe('discarded');
    expect([statusOf(drive({ km: 0.09 }), true), statusOf([], true), statusOf(drive({ km: 0.11 }))]).toEqual(
      Array(3).fill('completed'),
    );
  });
});

describe('a manual trip', () => {
  test('dated today, it adds to a reading typed earlier today; dated before that reading, it does not', () => {
    const own = garage();
    own.fill(hoursOn(8), 9100);
    own.type(hoursOn(8), { distanceKm: 30 });
    expect(own.odometer()).toBe(9130);
    own.type(hoursOn(9), { distanceKm: 500, date: '2027-01-03' });
    expect(own.odometer()).toBe(9130);
  });

  test.each([
    ['from the odometer', 9000, 9042, undefined, 9042],
    ['after distance that was never logged', 9200, 9250, undefined, 9250],
    ['around a reading typed on the way', 8990, 9010, undefined, 9010],
    ['earlier today, before the last reading', 8900, 8950, undefined, 9000],
    ['last week, before the last reading', 8500, 8600, '2026-12-29', 9000],
    ['last week, yet past the last reading', 9000, 9120, '2026-12-29', 9120],
  ])('by two readings, %s', (_, fromKm, toKm, date, odometer) => {
    const own = garage();
    own.type(hoursOn(1), { readings: { fromKm, toKm }, ...(date && { date }) });
    expect(recordsOf(own.tables.trip)).toMatchObject([
      { distanceKm: toKm - fromKm, isManual: true, status: 'completed' },
    ]);
    expect(own.odometer()).toBe(odometer);
  });

  test.each([
    ['today', '2027-01-05'],
    ['yesterday', '2027-01-04'],
  ])('by two readings, forgotten %s before a recorded trip', (_, date) => {
    const own = garage(hoursOn(-72));
    own.record(drive({ km: 50 }));
    own.type(hoursOn(3), { date, readings: { fromKm: 9000, toKm: 9020 } });
    expect(own.odometer()).toBe(9070);
  });

  test.each([
    ['by two readings', { readings: { fromKm: 9000, toKm: 9052 } }, null],
    ['before a fill today', { distanceKm: 52 }, 9052],
    ['from before the last reading', { distanceKm: 52, date: '2026-12-05' }, null],
  ])('%s, it counts once when its date is corrected to today', (_, fields, filledAtKm) => {
    const own = garage(hoursOn(-72));
    own.type(hoursOn(1), { date: '2027-01-04', ...fields });
    if (filledAtKm) own.fill(hoursOn(2), filledAtKm);
    const [[trip], clock] = [recordsOf(own.tables.trip), clockAt(hoursOn(3))];
    own.save(hoursOn(3), edit({ type: 'trip', id: trip.id }, redatedTiming(own.tables, trip, clock.today, clock)));
    expect(own.odometer()).toBe(9052);
  });

  test.each([
    ['its own end reading follows a corrected distance', -72, 9500, 50, 9050],
    ['its own end reading goes back when it is deleted', -72, 9500, 0, 9000],
    ['a later reading that included it stays when it is deleted', 1, 8900, 0, 9000],
  ])('%s', (_, readHoursOn, toKm, distanceKm, expected) => {
    const own = garage(hoursOn(readHoursOn));
    own.type(hoursOn(1), { readings: { fromKm: toKm - 500, toKm } });
    const [trip] = recordsOf(own.tables.trip);
    const target = { type: 'trip', id: trip.id };
    own.save(hoursOn(2), distanceKm ? edit(target, { distanceKm }) : erase(target));
    expect(own.odometer()).toBe(expected);
  });
});

test('60 km from 23:30 on 31 March to 00:30 is counted once, in March', () => {
  const own = garage();
  own.record(drive({ km: 60, kmph: 60, from: { ...ORIGIN, ts: Date.parse('2027-03-31T23:30+05:30') } }));
  own.type(Date.parse('2027-04-01T09:00+05:30'), { distanceKm: 5 });
  const trips = recordsOf(own.tables.trip);
  expect(journalRows(trips).map(({ month, date, distanceKm }) => [month ?? date, distanceKm])).toEqual([
    ['2027-04', 5],
    ['2027-04-01', 5],
    ['2027-03', 60],
    ['2027-03-31', 60],
  ]);
  expect(yearTotals(trips, [{ tripId: trips[0].id }], '2028-03-30')).toEqual({ distanceKm: 65, trips: 2, places: 1 });
  expect(yearTotals(trips, [{ tripId: trips[0].id }], '2028-03-31')).toEqual({ distanceKm: 5, trips: 1, places: 0 });
});

test("cost needs mileage and price, and a trip's own mileage outlasts its vehicle's", () => {
  const trip = { distanceKm: 20, fuelPricePerUnit: 100 };
  expect(tripCost(trip, {})).toEqual({ fuelUsed: null, estCostInr: null });
  expect(tripCost({ distanceKm: 20 }, { mileageKmpl: 40 })).toEqual({ fuelUsed: 0.5, estCostInr: null });
  expect(tripCost({ ...trip, mileageKmpl: 40 }, { mileageKmpl: 10 })).toEqual({ fuelUsed: 0.5, estCostInr: 50 });
});

describe('routes and packed points', () => {
  test('a route keeps its segments and their ends', () => {
    const first = drive({ km: 30 });
    const second = drive({ km: 5, from: moved(first.at(-1), { north: 3000, seconds: 600, segment: 1 }) });
    const ends = (lines) => lines.flatMap((line) => [line[0], line.at(-1)]);
    const drawn = ends(decodeRoute(encodeRoute([...first, ...second])));
    expect(drawn.map((end, index) => haversineKm(end, ends([first, second])[index]))).toEqual(
      Array(4).fill(expect.closeTo(0, 2)),
    );
  });

  test('a trip with 400 pauses still fits its record', () => {
    const hops = Array.from({ length: 400 }, (_, segment) =>
      drive({ km: 0.5, from: moved(ORIGIN, { east: segment * 5000, seconds: segment * 900, segment }) }),
    );
    const own = garage();
    own.record(hops.flat());
    expect(own.odometer()).toBe(9200);
  });

  test('a replay is halfway along the road at half the distance', () => {
    const points = drive({ km: 10 });
    const trail = trailOf(meterOf(points));
    const misses = [0, 0.5, 1].map((share) => haversineKm(pointAlong(trail, share), points[share * 1000]));
    expect(Math.max(...misses)).toBeLessThan(0.002);
    expect(pointAlong(trailOf(meterOf([ORIGIN])), 0.5)).toMatchObject({ lat: ORIGIN.lat, ts: ORIGIN.ts });
  });

  test('any points come back as they were packed', () => {
    const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((millionths) => millionths / 1e6);
    const point = fc.record({
      lat: degrees(90),
      lng: degrees(180),
      ts: fc.integer({ min: 0, max: 4e12 }),
      accuracyM: fc.option(fc.integer({ min: 1, max: 9999 }), { nil: undefined }),
      segment: fc.nat(3),
    });
    fc.assert(fc.property(fc.array(point), (points) => void expect(unpackPoints(packPoints(points))).toEqual(points)));
  });

  test('any text unpacks to valid points or to null', () => {
    const part = fc.stringMatching(/^[?-~]{0,40}$/);
    fc.assert(
      fc.property(
        fc.oneof(
          fc.string(),
          fc.tuple(part, part, part).map((parts) => parts.join(' ')),
        ),
        (text) => {
          const points = unpackPoints(text);
          expect(points && unpackPoints(packPoints(points))).toEqual(points);
        },
      ),
    );
  });

  test('six days of fixes are thinned to fit one request, and keep their distance and their ends', () => {
    const points = drive({ km: 2600, kmph: 40 });
    const packed = packForUpload(points);
    const sent = unpackPoints(packed);
    expect(points.length).toBeGreaterThan(MAX_TRIP_POINTS);
    expect(sent.length).toBeLessThanOrEqual(MAX_TRIP_POINTS);
    expect(packed.length / sent.length).toBeLessThan(10);
    expect([sent[0].ts, sent.at(-1).ts]).toEqual([points[0].ts, points.at(-1).ts]);
    expect(measureTrack(sent).distanceKm).toBeCloseTo(2600, 0);
  });
});
