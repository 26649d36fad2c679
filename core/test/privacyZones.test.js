import { cutTrack, isInZone, isWellCovered, touchesZone, zoneOver } from '@pahiya/core/community';
import { haversineKm } from '@pahiya/core/trips';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { driveThrough, fromHome, HOME } from '../../test/support/community.js';

const chance = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
const draws = fc.tuple(chance, chance, chance);
const zoneFrom = (place, [...numbers]) => zoneOver(place, () => numbers.pop());
const km = fc.integer({ min: -3000, max: 3000 }).map((metres) => metres / 1000);
const segmentsOf = (points) => new Set(points.map(({ segment }) => segment)).size;

test('a zone reaches at most 1,000 m, hides 500 m on every side of its place and serves the next street', () => {
  const place = fc.record({ lat: fc.integer({ min: 6, max: 36 }), lng: fc.integer({ min: 68, max: 97 }) });
  fc.assert(
    fc.property(place, draws, (at, numbers) => {
      const zone = zoneFrom(at, numbers);
      expect(zone.radiusM).toBeLessThanOrEqual(1000);
      expect(zone.radiusM - haversineKm(zone, at) * 1000).toBeGreaterThanOrEqual(500);
      expect(isWellCovered([zone], { ...at, lat: at.lat + 0.0015 })).toBe(true);
    }),
  );
});

test('no point or line of a cut track comes within 500 m of the place', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(km, km), { minLength: 2, maxLength: 30 }), draws, (corners, numbers) => {
      const cut = cutTrack(
        [zoneFrom(HOME, numbers)],
        corners.map((corner) => fromHome(...corner)),
      );
      cut.forEach((to, index) => {
        const from = cut[index - 1]?.segment === to.segment ? cut[index - 1] : to;
        const along = Array.from({ length: 21 }, (_, step) => ({
          lat: from.lat + ((to.lat - from.lat) * step) / 20,
          lng: from.lng + ((to.lng - from.lng) * step) / 20,
        }));
        expect(Math.min(...along.map((point) => haversineKm(point, HOME)))).toBeGreaterThan(0.5);
      });
    }),
  );
});

const zones = [{ ...HOME, radiusM: 800 }];

test('a pass through a zone in the middle of a trip is cut as well', () => {
  const cut = cutTrack(zones, driveThrough([0, 0], [5, 0], [-5, 0]));
  expect(segmentsOf(cut)).toBe(2);
  expect(cut.some((point) => isInZone(zones, point))).toBe(false);
});

test('a straight stretch across a zone is cut although neither of its ends is inside', () => {
  const line = [-4, -3, 3, 4].map((north) => fromHome(north));
  expect(touchesZone(zones, line)).toBe(true);
  expect(cutTrack(zones, line).map(({ segment }) => segment)).toEqual([0, 0, 1, 1]);
});

test('a track that is clear of every zone keeps its points and its pauses', () => {
  const line = [2, 3, 4, 5].map((north) => ({ ...fromHome(north), segment: Number(north > 3) }));
  expect(cutTrack(zones, line)).toEqual(line);
});
