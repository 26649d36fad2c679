import { cutStory } from '@pahiya/core/community';
import { decodeRoute, metresBetween } from '@pahiya/core/trips';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { driveThrough, fromHome, nearestKm } from '../../test/support/community.js';
import { createDice } from '../../test/support/dice.js';
import { moved } from '../../test/support/tracks.js';

const dice = createDice();
const random = () => dice.below(1000) / 1000;
const cut = (tracks, { zones = [], places = [] } = {}) => cutStory({ tracks, zones, places }, random);

const driveTo = (from, to) => {
  const steps = Math.ceil(metresBetween(from, to) / 100);
  return Array.from({ length: steps }, (_, step) => ({
    ...from,
    lat: from.lat + ((to.lat - from.lat) * (step + 1)) / steps,
    lng: from.lng + ((to.lng - from.lng) * (step + 1)) / steps,
    ts: from.ts + (step + 1) * 10_000,
    accuracyM: 5,
  }));
};

const wander = (metres, accuracyM) => (from, minutes) =>
  Array.from({ length: minutes * 2 }, (_, index) =>
    moved(from, {
      north: (random() * 2 - 1) * metres,
      east: (random() * 2 - 1) * metres,
      seconds: (index + 1) * 30,
      accuracyM,
    }),
  );

/** What a phone records while the vehicle stands, after the fix of its arrival. */
const STAYS = {
  'left recording in the open': wander(4, 8),
  'carried about the building': wander(60, 12),
  'indoors, with useless fixes': wander(150, 90),
  'switched off': (from, minutes) => [moved(from, { seconds: minutes * 60 })],
  paused: (from, minutes) => [moved(from, { seconds: minutes, segment: from.segment + 1 })],
};

const km = fc.integer({ min: -120, max: 120 }).map((tenths) => tenths / 10);
const day = fc.array(
  fc.record({
    place: fc.nat(3),
    stay: fc.constantFrom(...Object.keys(STAYS)),
    minutes: fc.integer({ min: 30, max: 600 }),
  }),
  { minLength: 2, maxLength: 6 },
);

test('no story of any day comes near a home, an office or a stop, however Stop was forgotten', () => {
  let linesShown = 0;
  const town = fc.array(fc.tuple(km, km), { minLength: 4, maxLength: 4 });
  fc.assert(
    fc.property(town, fc.array(day, { minLength: 1, maxLength: 3 }), (corners, days) => {
      const places = corners.map((corner) => fromHome(...corner));
      const zones = [];
      const visited = new Set();
      for (const visits of days) {
        const track = [{ ...places[visits[0].place], ts: 1.8e12, accuracyM: 5, segment: 0 }];
        for (const { place, stay, minutes } of visits) {
          track.push(...driveTo(track.at(-1), places[place]));
          track.push(...STAYS[stay](track.at(-1), minutes));
          visited.add(places[place]);
        }
        const { story, newZones } = cut([track], { zones, places: [...visited] });
        zones.push(...newZones);
        linesShown += Number(Boolean(story.route));
        expect(story.places).toEqual([]);
        for (const place of visited) expect(nearestKm(story, place)).toBeGreaterThan(0.2);
      }
    }),
  );
  expect(linesShown).toBeGreaterThan(50);
});

test.each(Object.keys(STAYS))('half an hour %s hides 400 m on every side, and the rest of the road shows', (stay) => {
  const track = driveThrough([0, 0], [10, 0]);
  track.push(...STAYS[stay](track.at(-1), 30));
  track.push(...driveTo(track.at(-1), fromHome(20)));
  const { story } = cut([track]);
  expect(nearestKm(story, fromHome(10))).toBeGreaterThan(0.4);
  expect(story.distanceKm).toBeGreaterThan(14);
});

test('a tea stop of twenty minutes stays on the line, with its place', () => {
  const track = driveThrough([0, 0], [10, 0]);
  track.push(...wander(4, 8)(track.at(-1), 20));
  track.push(...driveTo(track.at(-1), fromHome(20)));
  const { story } = cut([track], { places: [fromHome(10)] });
  expect(decodeRoute(story.route)).toHaveLength(1);
  expect(story.places).toHaveLength(1);
});

test("several days make one story, in which no day shows another's night stop", () => {
  const { story } = cut([driveThrough([0, 0], [30, 0]), driveThrough([15, 0], [15, 20])]);
  expect(decodeRoute(story.route)).toHaveLength(3);
  expect(nearestKm(story, fromHome(15))).toBeGreaterThan(0.5);
  expect(story.distanceKm).toBeGreaterThan(41);
  expect(story.distanceKm).toBeLessThan(47);
});

test('a track with thousands of pauses shows no line and makes no zones', () => {
  const track = driveThrough([0, 0], [600, 0]).map((point, index) => ({ ...point, segment: Math.floor(index / 3) }));
  expect(cut([track])).toMatchObject({ story: { route: null }, newZones: [] });
});

test("a tour with a typed day does not give its recorded days' time as that of the whole", () => {
  const tracks = [driveTo({ lat: 18.5, lng: 73.8, ts: Date.UTC(2026, 0, 1), segment: 0 }, { lat: 18.7, lng: 73.8 })];
  expect(cut(tracks).story.movingSeconds).toBeGreaterThan(0);
  const { story } = cutStory({ tracks, zones: [], places: [], typedKm: 210 }, random);
  expect(story.distanceKm).toBeGreaterThan(220);
  expect(story.movingSeconds).toBeNull();
});
