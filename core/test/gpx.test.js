import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gpxFile } from '../../test/support/gpx.js';
import { roadBetween } from '../../test/support/roads.js';
import { readGpx, tripFromGpx, twinOf, writeGpx } from '../src/gpx/index.js';

// A tenth of a degree of latitude is 11.12 km.
const north = (tenths) => ({ lat: 18 + tenths / 10, lng: 73 });
const NOON = '2026-03-09T06:30:00.000Z';
const morning = roadBetween(north(0), north(1), '2026-03-01T03:00:00Z');
const evening = roadBetween(north(3), north(5), '2026-03-01T12:00:00Z');
const imported = async (text) => tripFromGpx(await readGpx(text), { untimedAt: NOON, placeName: 'Pin' });
const tripIn = async (text) => (await imported(text)).trip;

test('several tracks make one trip in the order of their times, without the way between them', async () => {
  const { trip } = await imported(gpxFile([evening, morning]));
  expect(trip).toMatchObject({ startedAt: '2026-03-01T03:00:00.000Z', isUntimed: false, movingSeconds: 3330 });
  expect(trip.distanceKm).toBeCloseTo(33.36, 1);
});

test('names and waypoints are read as written, and a waypoint with no position is left out', async () => {
  const before = `<metadata><name>Ghats &amp; forts</name><author><name>Asha</name></author></metadata>
    <wpt lat="18.05" lon="73"><name><![CDATA[ढाबा <1>]]></name><cmt>Tea</cmt><sym>Restaurant</sym></wpt>
    <wpt lon='73' lat='18.1'/><wpt lat="" lon=""><name>Nowhere</name></wpt>`;
  const { trip, places } = await imported(`\ufeff${gpxFile([morning], before)}`);
  expect(trip.title).toBe('Ghats & forts');
  expect(places).toMatchObject([
    { name: 'ढाबा <1>', note: 'Tea', category: 'restaurant', lat: 18.05 },
    { name: 'Pin', category: 'other', lat: 18.1 },
  ]);
});

test.each([
  ['2026-03-01T08:30:00+05:30', '2026-03-01T03:00:00.000Z'],
  ['2026-03-01T08:30:00.5+0530', '2026-03-01T03:00:00.500Z'],
  ['2026-03-01T03:00:00', '2026-03-01T03:00:00.000Z'],
])('the time %s is %s', async (time, moment) => {
  const { lines } = await readGpx(`<gpx><rte><rtept lat="18" lon="73"><time>${time}</time></rtept></rte></gpx>`);
  expect(lines[0][0].ts).toBe(Date.parse(moment));
});

test('a file with no times, or one time throughout, keeps its whole distance however far apart its points are', async () => {
  const hops = fc.array(fc.constantFrom(0.01, 0.1, 1, 9), { minLength: 2, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(hops, fc.constantFrom(undefined, Date.parse(NOON)), async (tenths, ts) => {
      let total = 0;
      const points = [0, ...tenths].map((hop) => ({ ...north((total += hop)), ts }));
      const { trip } = await imported(gpxFile([points]));
      expect(trip).toMatchObject({ isUntimed: true, movingSeconds: 0, startedAt: NOON, endedAt: NOON });
      expect(trip.distanceKm).toBeCloseTo(total * 11.1195, 1);
    }),
  );
});

test.each([
  ['notGpx', ''],
  ['notGpx', 'date,amount\n1 March,400'],
  ['notGpx', '<?xml version="1.0"?><kml><Document/></kml>'],
  ['damaged', gpxFile([morning]).slice(0, 900)],
  ['damaged', gpxFile([morning]).replace('</trkseg></trk></gpx>', '')],
  ['noTrack', gpxFile([], '<wpt lat="18" lon="73"/>')],
])('a file is refused as %s', async (problem, text) => expect(await readGpx(text)).toEqual({ problem }));

test('the same file, or the export of a trip, is its twin, and another ride on the same road is not', async () => {
  const { trip, points } = await imported(gpxFile([morning]));
  const recorded = { ...trip, importKey: null };
  expect(twinOf(await tripIn(gpxFile([morning])), [trip])).toBe(trip);
  expect(twinOf(await tripIn(writeGpx(recorded, points, [])), [recorded])).toBe(recorded);
  const nextDay = roadBetween(north(0), north(1), '2026-03-02T03:00:00Z');
  expect(twinOf(await tripIn(gpxFile([nextDay])), [trip])).toBeUndefined();
});

test('a trip with no times is written with none', async () => {
  const { trip, points } = await imported(gpxFile([[north(0), north(1)]]));
  expect(writeGpx(trip, points, [])).not.toContain('<time>');
  expect(twinOf(await tripIn(writeGpx(trip, points, [])), [trip])).toBe(trip);
});

test('a track with no times beside one with times is not dropped', async () => {
  expect((await tripIn(gpxFile([morning, [north(3), north(4)]]))).distanceKm).toBeCloseTo(22.24, 1);
});

test('a long file is read and measured in steps, and gives the whole trip', async () => {
  const ride = Array.from({ length: 5001 }, (_, second) => ({
    ...north(second / 500),
    ts: Date.parse(NOON) + second * 1000,
  }));
  const steps = { reading: [], measuring: [] };
  const gpx = await readGpx(gpxFile([ride]), (share) => steps.reading.push(share));
  const { trip } = await tripFromGpx(gpx, { onProgress: (share) => steps.measuring.push(share) });
  expect(gpx.lines).toEqual([ride]);
  expect(trip.distanceKm).toBeCloseTo(111.2, 1);
  for (const shares of Object.values(steps)) {
    const strides = [...shares, 1].map((share, index) => share - (shares[index - 1] ?? 0));
    expect(strides.filter((stride) => stride <= 0 || stride > 0.25)).toEqual([]);
  }
});
