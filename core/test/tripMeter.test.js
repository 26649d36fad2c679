import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createDice } from '../../test/support/dice.js';
import { drive, moved, ORIGIN, parked } from '../../test/support/tracks.js';
import {
  bridgesOf,
  elapsedSeconds,
  EMPTY_METER,
  gapsOf,
  haversineKm,
  linesOf,
  MAX_DRAWN_VERTICES,
  measureTrack,
  meterOf,
  readMeter,
  stepMeter,
  trailOf,
  withShortTrail,
} from '../src/trips/index.js';

const kmOf = (points) => measureTrack(points).distanceKm;
const road = drive({ km: 5 });
const withInserted = (index, ...fixes) => [...road.slice(0, index + 1), ...fixes, ...road.slice(index + 1)];

function scattered(points, metres) {
  const dice = createDice();
  const noise = () => (dice.below(2001) / 1000 - 1) * metres;
  return points.map((point) => moved(point, { north: noise(), east: noise() }));
}

test('a degree along the equator is 111.195 km', () => {
  expect(haversineKm({ lat: 0, lng: 10 }, { lat: 0, lng: 11 })).toBeCloseTo(111.195, 3);
});

describe('distance', () => {
  test.each([
    ['a highway', { km: 20, kmph: 110 }],
    ['hairpins', { km: 3, kmph: 20, bendM: 60 }],
    ['slow traffic', { km: 2, kmph: 8 }],
    ['walking pace', { km: 1, kmph: 4 }],
    ['a fix every 5 seconds', { km: 10, every: 5 }],
    ['a fix every 10 minutes', { km: 20, kmph: 60, every: 600 }],
    ['fixes with no accuracy', { km: 5, from: { ...ORIGIN, accuracyM: undefined } }],
    ['fixes of exactly 50 m accuracy', { km: 5, from: { ...ORIGIN, accuracyM: 50 } }],
  ])('%s comes out within half a percent', (_, trip) => {
    const points = drive(trip);
    expect(Math.abs(kmOf(points) / trip.km - 1)).toBeLessThan(0.005);
    expect(measureTrack(points).movingSeconds).toBe((points.at(-1).ts - ORIGIN.ts) / 1000);
  });

  test('scatter at walking pace adds under 4%, where the plain sum would double', () => {
    expect(Math.abs(kmOf(scattered(drive({ km: 1, kmph: 4 }), 2.5)) - 1)).toBeLessThan(0.04);
  });

  test('no points, or one, measure nothing', () => {
    expect([[], [ORIGIN]].map(measureTrack)).toEqual(Array(2).fill({ distanceKm: 0, movingSeconds: 0 }));
  });
});

describe('a parked phone', () => {
  test('600 fixes hopping 8 m add under 0.05 km', () => {
    expect(kmOf(parked(ORIGIN, 600))).toBeLessThan(0.05);
  });

  test('nor does scatter in every direction, or hopping with no accuracy given', () => {
    expect(kmOf(scattered(parked(ORIGIN, 600), 15))).toBeLessThan(0.05);
    expect(kmOf(parked(ORIGIN, 600).map(({ accuracyM, ...fix }) => fix))).toBeLessThan(0.05);
  });

  test('a tea stop adds neither distance nor moving time, but a red light is moving time', () => {
    const withStop = (seconds) => {
      const stop = parked(road.at(-1), seconds);
      return measureTrack([...road, ...stop, ...drive({ km: 5, from: stop.at(-1) })]);
    };
    expect(withStop(1200).distanceKm).toBeCloseTo(10, 1);
    expect(withStop(1200).movingSeconds).toBeCloseTo(1000, -1);
    expect(withStop(90).movingSeconds).toBe(1090);
  });
});

describe('fixes that are dropped', () => {
  test.each([
    ['accuracy worse than 50 m', { east: 20, seconds: 0.5, accuracyM: 50.1 }],
    ['a jump of over 200 km/h', { east: 300, seconds: 0.5 }],
    ['a 0,0 fix', { lat: 0, lng: 0, seconds: 0.5 }],
    ['a repeated timestamp', { east: 30 }],
    ['a backward timestamp', { east: 900, seconds: -600 }],
    ['a position that is no number', { lat: NaN, seconds: 0.5 }],
    ['a fix dated next year', { seconds: 3e7 }],
  ])('%s changes nothing, wherever it falls', (_, fault) => {
    for (const index of [0, 1, 2, 250]) {
      expect(measureTrack(withInserted(index, moved(road[index], fault)))).toEqual(measureTrack(road));
    }
  });

  test('a first fix at 0,0 is never the one that others are compared with', () => {
    expect(measureTrack([{ lat: 0, lng: 0, ts: ORIGIN.ts - 1000 }, ...road])).toEqual(measureTrack(road));
  });

  test('a stale first fix is dropped, however far away, however often it repeats, at any interval', () => {
    const cases = fc.record({
      east: fc.integer({ min: 200, max: 900_000 }),
      repeats: fc.integer({ min: 1, max: 5 }),
      every: fc.constantFrom(1, 5, 30),
    });
    const examples = [[{ east: 5000, repeats: 1, every: 1 }]];
    const property = fc.property(cases, ({ east, repeats, every }) => {
      const stale = Array.from({ length: repeats }, (_, index) =>
        moved(ORIGIN, { east: -east * every, seconds: index - repeats }),
      );
      const points = drive({ km: 3, every });
      expect(trailOf(meterOf([...stale, ...points]))).toEqual(trailOf(meterOf(points)));
    });
    fc.assert(property, { examples });
  });

  test('two minutes stuck on a false position 5 km away add nothing', () => {
    const stuck = road.map((fix, index) =>
      index > 200 && index < 320 ? moved(road[200], { east: 5000, ts: fix.ts }) : fix,
    );
    expect(kmOf(stuck)).toBeGreaterThan(4.8);
    expect(kmOf(stuck)).toBeLessThan(5);
  });

  test('a position that froze in a tunnel and then caught up still counts the tunnel', () => {
    const frozen = road.map((fix, index) => (index > 80 && index < 120 ? { ...road[80], ts: fix.ts } : fix));
    expect(kmOf(frozen)).toBeCloseTo(5, 1);
  });

  test('a batch that is delivered twice counts once', () => {
    expect(measureTrack(withInserted(300, ...road.slice(100, 301)))).toEqual(measureTrack(road));
  });
});

describe('pauses and gaps', () => {
  const andThen = (leap) => [...road, ...drive({ km: 2, from: moved(road.at(-1), leap) })];

  test('pause, move 3 km, resume: neither the distance nor the time counts', () => {
    const points = andThen({ north: 3000, seconds: 600, segment: 1 });
    expect(measureTrack(points)).toEqual({ distanceKm: expect.closeTo(7, 3), movingSeconds: 700 });
    expect(gapsOf(meterOf(points))).toEqual([]);
    expect(bridgesOf(linesOf(meterOf(points)))).toEqual([]);
  });

  test('2.9 km driven with no signal counts, and is drawn as a bridge', () => {
    const points = andThen({ north: 2900, seconds: 440 });
    expect(measureTrack(points)).toEqual({ distanceKm: expect.closeTo(9.9, 3), movingSeconds: 1140 });
    const bridges = bridgesOf(linesOf(meterOf(points)));
    expect(bridges.map((ends) => haversineKm(...ends))).toEqual([expect.closeTo(2.9, 1)]);
  });

  test('reopened next morning in the same place: the night is a gap, and is on neither clock', () => {
    const points = andThen({ north: 6, seconds: 36_000 });
    const meter = meterOf(points);
    expect(readMeter(meter)).toEqual({ distanceKm: expect.closeTo(7, 1), movingSeconds: expect.closeTo(700, -1) });
    expect(gapsOf(meter)).toMatchObject([{ ts: road.at(-1).ts, seconds: 36_000 }]);

    const recording = { status: 'active', earlierSeconds: 0, resumedAt: ORIGIN.ts };
    expect(elapsedSeconds(recording, meter, points.at(-1).ts)).toBeCloseTo(700, -1);
    expect(elapsedSeconds(recording, meterOf(road), points.at(-1).ts)).toBe(500);
  });
});

test('the live line stays capped and keeps its ends, with the same figures as measureTrack', () => {
  const points = drive({ km: 100 });
  const meter = points.reduce((before, fix) => withShortTrail(stepMeter(before, fix)), EMPTY_METER);
  const line = linesOf(meter).flat();
  expect(line.length).toBeLessThanOrEqual(MAX_DRAWN_VERTICES);
  expect([line[0], line.at(-1)]).toMatchObject([points[0], points.at(-1)]);
  expect(readMeter(meter)).toEqual(measureTrack(points));
});

test('whatever arrives, the counted points run forward in time at no more than 200 km/h', () => {
  const metres = fc.oneof(fc.integer({ min: -40, max: 40 }), fc.integer({ min: -9000, max: 9000 }));
  const hop = fc.record({
    north: metres,
    east: metres,
    seconds: fc.constantFrom(-500, -1, 0, 1, 1, 1, 5, 500),
    accuracyM: fc.constantFrom(undefined, null, 0, 5, 49, 300),
    segment: fc.constantFrom(0, 0, 0, 0, 0, 1),
  });
  fc.assert(
    fc.property(fc.array(hop, { maxLength: 80, size: 'max' }), (hops) => {
      const trail = trailOf(meterOf(hops.reduce((fixes, next) => [...fixes, moved(fixes.at(-1), next)], [ORIGIN])));
      trail.slice(1).forEach((to, index) => {
        const kmph = ((to.metres - trail[index].metres) / (to.ts - trail[index].ts)) * 3600;
        expect(to.ts).toBeGreaterThan(trail[index].ts);
        expect(kmph).toBeLessThan(200.001);
      });
    }),
  );
});
