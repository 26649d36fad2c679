import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { haversineKm } from '@pahiya/core/trips';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { DAMAGE_RUNS, damaged } from '../../test/support/damage.js';
import { createDice } from '../../test/support/dice.js';
import { ROOT } from '../../test/support/processes.js';
import { moved, ORIGIN } from '../../test/support/tracks.js';
import { useServer } from '../../test/support/useServer.js';
import { loadPlaces } from '../src/services/places/loadPlaces.js';
import { readFeature } from '../src/services/places/osmFeature.js';

const server = useServer();
beforeEach(() => server.ctx.db.place.deleteMany().then(() => {}));

const pairAt = (north, east) => [moved(ORIGIN, { east }).lng, moved(ORIGIN, { north }).lat];
const feature = (properties, type = 'Point', coordinates = pairAt(0, 0)) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});
const node = (id, tags, north = 0, east = 0) =>
  feature({ '@type': 'node', '@id': id, ...tags }, 'Point', pairAt(north, east));
const collection = (features) => JSON.stringify({ type: 'FeatureCollection', features });
const load = (features) => loadPlaces(server.ctx, Readable.from([Buffer.from(collection(features))]));
const nearby = async (person) =>
  (await person.get(`/places/nearby?lat=${ORIGIN.lat}&lng=${ORIGIN.lng}`).expect(200)).body.items;

describe('loading places', () => {
  test('a damaged file loads or is refused as JSON, and never fails in the database', async () => {
    const outline = [[pairAt(0, 0), pairAt(0, 9), pairAt(9, 9)]];
    const file = collection([
      node(1, { amenity: 'fuel', name: 'HP' }),
      feature({ '@id': 'way/2', tourism: 'hotel', name: 'Ganga' }, 'Polygon', outline),
    ]);
    const property = fc.asyncProperty(damaged(file), async (text) => {
      const outcome = await loadPlaces(server.ctx, Readable.from([Buffer.from(text)])).then(
        () => 'Loaded',
        ({ message }) => message,
      );
      expect(outcome).toMatch(/^(Loaded|Parser |Top-level object should be an array)/);
    });
    await fc.assert(property, DAMAGE_RUNS);
  });

  test.each([
    [
      { amenity: 'fuel', operator: 'HP' },
      { category: 'fuel', name: 'HP' },
    ],
    [
      { amenity: 'cafe', name: ' Chai  Point\0' },
      { category: 'restaurant', name: 'Chai Point' },
    ],
    [
      { tourism: 'guest_house', amenity: 'restaurant', 'name:hi': 'गंगा निवास' },
      { category: 'hotel', name: 'गंगा निवास' },
    ],
    [
      { historic: 'fort', name: 1947, '@id': 'way/7' },
      { category: 'scenic', name: '1947', placeRef: 'way/7' },
    ],
    [
      { shop: 'tyres', name: 'x'.repeat(300) },
      { category: 'other', name: 'x'.repeat(120) },
    ],
  ])('tags become a category and a name (%#)', (tags, place) => {
    expect(readFeature(feature(tags))).toMatchObject({ place });
  });

  test('a building that comes as a line and as an area is one place, with or without ids', async () => {
    const ring = [pairAt(0, 0), pairAt(0, 200), pairAt(200, 200), pairAt(200, 0), pairAt(0, 0)];
    const twice = (tags) => [feature(tags, 'LineString', ring), feature(tags, 'MultiPolygon', [[[...ring].reverse()]])];
    await load([
      ...twice({ '@type': 'way', '@id': 1, tourism: 'hotel', name: 'A' }),
      ...twice({ tourism: 'hotel', name: 'B' }),
    ]);
    expect(await nearby(await server.signUp())).toMatchObject([{ distanceKm: 0.141 }, { distanceKm: 0.141 }]);
  });

  test('odd features are counted and skipped', async () => {
    const pump = { amenity: 'fuel', name: 'Pump' };
    const odd = [
      null,
      feature(null),
      node(1, { amenity: 'bench' }),
      { ...feature(pump), geometry: null },
      feature(pump, 'Point', [8e6, 2e6]),
    ];
    expect(await load(odd)).toEqual({ features: 5, unlisted: 2, unnamed: 1, unplaced: 2, closed: 0 });
  });

  test('a byte-order mark, and letters split between chunks, are read rightly', async () => {
    const bytes = Buffer.from(`\ufeff${collection([node(1, { amenity: 'restaurant', name: 'शर्मा ढाबा' })])}`);
    await loadPlaces(server.ctx, Readable.from([...bytes].map((byte) => Buffer.of(byte))));
    expect(await nearby(await server.signUp())).toMatchObject([{ name: 'शर्मा ढाबा' }]);
  });

  test('the command shows progress, can be run again, and says what is wrong with a bad file', async () => {
    const file = path.join(server.env.MEDIA_DIR, 'places.geojson');
    async function run(text) {
      await writeFile(file, text);
      return promisify(execFile)(process.execPath, ['backend/src/commands/loadPlaces.js', file], {
        cwd: ROOT,
        env: server.env,
      });
    }
    await run(collection([node(1, { amenity: 'fuel', name: 'Old name' })]));
    const { stdout } = await run(collection([node(1, { amenity: 'fuel', name: 'New name' })]));
    expect(stdout).toBe('100%: 1 features read\nSkipped: none.\nPlaces now: 1 fuel.\n');
    expect(await nearby(await server.signUp())).toMatchObject([{ name: 'New name', placeRef: 'node/1' }]);

    for (const bad of ['<osm version="0.6">', '{"elements":[]}', collection([node(2, {})]).slice(0, -9)]) {
      await expect(run(bad)).rejects.toMatchObject({
        code: 1,
        stderr: expect.stringContaining('GeoJSON FeatureCollection'),
      });
    }
  });
});

describe('loading places again', () => {
  // Two states' pumps lie among each other, and both files list the one on their border.
  const pumps = (ids) => ids.map((id) => node(id, { amenity: 'fuel', name: `Pump ${id}` }, id));
  const LARGE_STATE = [1, 3, 5, 7, 9, 11, 13, 15, 17, 20];
  const SMALL_STATE = [2, 4, 6, 8, 20];
  const without = (closed, ids) => ids.filter((id) => !closed.includes(id));
  const BOTH = [...new Set([...LARGE_STATE, ...SMALL_STATE])];
  const loadedIds = async () =>
    new Set((await server.ctx.db.place.findMany()).map(({ placeRef }) => Number(placeRef.split('/')[1])));

  test("removes a state's closed pumps, and none of its neighbour's", async () => {
    await load(pumps(LARGE_STATE));
    await load(pumps(SMALL_STATE));
    expect(await load(pumps(without([7], LARGE_STATE)))).toMatchObject({ closed: 1 });
    expect(await loadedIds()).toEqual(new Set(without([7], BOTH)));
    await load(pumps(without([7, 9, 4], BOTH)));
    expect(await loadedIds()).toEqual(new Set(without([7, 9, 4], BOTH)));
  });

  test('removes nothing for one state after the country, an empty file, or one that is cut short', async () => {
    await load(pumps(BOTH));
    await load(pumps(LARGE_STATE));
    await load([]);
    const cutShort = Buffer.from(collection(pumps(BOTH)).slice(0, -40));
    await expect(loadPlaces(server.ctx, Readable.from([cutShort]))).rejects.toThrow();
    expect(await loadedIds()).toEqual(new Set(BOTH));
  });
});

describe('GET /places/nearby', () => {
  test('gives the nearest twelve, nearest first', async () => {
    const dice = createDice();
    const cafes = Array.from({ length: 500 }, (_, id) =>
      node(id, { amenity: 'cafe', name: `Cafe ${id}` }, dice.below(8000) - 4000, dice.below(8000) - 4000),
    );
    await load(cafes);
    const byDistance = cafes
      .map((cafe) => readFeature(cafe).place)
      .sort((a, b) => haversineKm(ORIGIN, a) - haversineKm(ORIGIN, b));
    expect(await nearby(await server.signUp())).toMatchObject(
      byDistance.slice(0, 12).map(({ placeRef }) => ({ placeRef })),
    );
  });

  test('a place that was mapped twice is suggested once, but a second branch is its own place', async () => {
    const cafe = (id, name, north) => node(id, { amenity: 'cafe', name }, north);
    await load([cafe(1, 'Tea Corner', 10), cafe(2, 'tea corner', 30), cafe(3, 'Tea Corner', 900)]);
    expect(await nearby(await server.signUp())).toMatchObject([{ placeRef: 'node/1' }, { placeRef: 'node/3' }]);
  });

  test("suggests nothing beyond 2 km, and never an owner's saved place", async () => {
    await load([node(1, { amenity: 'fuel', name: 'Far pump' }, 2100)]);
    const owner = await server.signUp();
    const trip = await owner.add('trip', { vehicleId: (await owner.add('vehicle')).id });
    await owner.add('savedPlace', { tripId: trip.id, name: 'Home', lat: ORIGIN.lat, lng: ORIGIN.lng });
    expect(await nearby(await server.signUp())).toEqual([]);
  });

  test.each(['', 'lat=&lng=', 'lat=91&lng=73', 'lat=north&lng=73', 'lat=18&lng=73&limit=101'])(
    'refuses "%s"',
    async (query) => {
      const { body } = await (await server.signUp()).get(`/places/nearby?${query}`).expect(400);
      expect(body.error.code).toBe('invalid');
    },
  );
});
