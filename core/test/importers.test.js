// What holds for every importer: a file saved another way reads the same, and no damage to one can break it.
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readGpx, tripFromGpx } from '@pahiya/core/gpx';
import { planImport, readLogbook } from '@pahiya/core/logbooks';
import { checkMod } from '@pahiya/core/mods';
import { readModSheet } from '@pahiya/core/modSheets';
import { checkPrice } from '@pahiya/core/prices';
import { readPriceSheet } from '@pahiya/core/priceSheets';
import { checkOp, tableOf } from '@pahiya/core/records';
import { readRows } from '@pahiya/core/sheets';
import { packPoints, unpackPoints } from '@pahiya/core/trips';
import { DAMAGE_RUNS, damaged } from '../../test/support/damage.js';
import { gpxFile } from '../../test/support/gpx.js';
import { DRIVVO, FUELIO, FUELLY, SPREADSHEET } from '../../test/support/logbooks.js';

const LOGBOOKS = [FUELIO, DRIVVO, FUELLY, SPREADSHEET];
const PRICES = 'State,City,Petrol,Diesel,Date\nMaharashtra,Bombay,111.2,98,25/12/2026\nKerala,,107.5,96.4,25/12/2026\n';
const MODS =
  'Name,Category,Lowest price,Highest price,Fits,Sellers\nFog lamps,Lighting,1800,6500,Bike,Shop https://shop.example/fog\nSeat cover,Seat covers,900,2400,Car,\n';
const MONTHS = 'Jan Feb Mar'.split(' ');
const [vehicleId, now, today] = ['0b6c1c1e-52c4-4a56-9d0e-3f1f6f0f7a11', '2027-01-07T06:00:00.000Z', '2027-01-07'];

const DATE_SPELLINGS = [
  (year, month, day) => `${day}/${month}/${year}`,
  (year, month, day) => `${Number(month)}/${Number(day)}/${year.slice(2)}`,
  (year, month, day) => `${day}.${month}.${year}`,
  (year, month, day) => `${day}-${MONTHS[month - 1]}-${year.slice(2)}`,
  (year, month, day) => `${MONTHS[month - 1]} ${Number(day)}, ${year}`,
  (year, month, day) => `${year}/${month}/${day}`,
];

const savings = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  start: fc.constantFrom('', '\ufeff'),
  casing: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  spell: fc.constantFrom(...DATE_SPELLINGS),
  hasDecimalCommas: fc.boolean(),
  isPadded: fc.boolean(),
});

function savedAgain(text, { start, casing, spell, hasDecimalCommas, isPadded, ...dialect }) {
  const swapMarks = (cell) => cell.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const respell = (cell) =>
    (hasDecimalCommas && dialect.delimiter === ';' && /^[\d.,]+$/.test(cell) ? swapMarks(cell) : cell)
      .replace(/^(\d\d)\/(\d\d)\/(\d{4})/, '$3-$2-$1')
      .replace(/^(\d{4})-(\d\d)-(\d\d)/, (_, ...parts) => spell(...parts));
  const rows = readRows(text).rows.map(({ cells }) => [
    ...cells.map(respell),
    ...Array(isPadded ? 24 - cells.length : 0).fill(''),
  ]);
  return start + Papa.unparse(rows, dialect)[casing]();
}

function figuresIn(text) {
  const { expenses, maintenance, skipped, questions } = readLogbook(text);
  const entries = [...expenses, ...maintenance].map(({ line, note, notes, workshop, ...figures }) => figures);
  return { entries, questions, skipped: skipped.map(({ reason }) => reason) };
}

test('a logbook saved with other separators, line ends, case, dates and decimals reads the same', () => {
  fc.assert(
    fc.property(fc.constantFrom(...LOGBOOKS), savings, (text, saving) => {
      expect(figuresIn(savedAgain(text, saving))).toEqual(figuresIn(text));
    }),
    { numRuns: 200 },
  );
});

test('whatever is read from a damaged logbook can be saved', () => {
  const tables = { vehicle: tableOf([{ id: vehicleId }]) };
  fc.assert(
    fc.property(damaged(...LOGBOOKS, PRICES), (text) => {
      const { groups, skipped } = planImport(readLogbook(text), { tables, vehicleId, usedIds: new Set(), now, today });
      expect(groups.flat().flatMap((op) => checkOp(op, { now, today }).issues ?? [])).toEqual([]);
      expect(skipped.filter(({ line, reason }) => !(line > 0 && reason))).toEqual([]);
    }),
    DAMAGE_RUNS,
  );
});

test('whatever is read from a damaged price table is in range', () => {
  fc.assert(
    fc.property(damaged(PRICES, SPREADSHEET), (text) => {
      const { rows, errors } = readPriceSheet(text, { today });
      expect(rows.length + errors.length).toBeGreaterThan(0);
      expect(rows.filter(({ fuelType, pricePerUnit }) => checkPrice(fuelType, pricePerUnit).error)).toEqual([]);
    }),
    DAMAGE_RUNS,
  );
});

test('whatever is read from a damaged catalogue is a valid mod', () => {
  fc.assert(
    fc.property(damaged(MODS), (text) => {
      const { rows, errors } = readModSheet(text);
      expect(rows.length + errors.length).toBeGreaterThan(0);
      expect(rows.filter(({ mod }) => !checkMod(mod).success)).toEqual([]);
    }),
    DAMAGE_RUNS,
  );
});

test.each(['"', '"a', ',"', ', ', '1,', '1/', ' ', '9', '"",\n"'])('a megabyte of %j is refused', (piece) => {
  const text = `Date,Amount\n${piece.repeat(1e6 / piece.length)}`;
  expect(readLogbook(text).expenses).toEqual([]);
  expect([readPriceSheet(text, { today }).rows, readModSheet(text).rows]).toEqual([[], []]);
});

test('whatever is read from a damaged GPX file can be saved', async () => {
  const road = [0, 1, 2, 3].map((step) => ({ lat: 18 + step / 100, lng: 73 }));
  const timed = road.map((point, step) => ({ ...point, ts: Date.parse(now) + step * 60_000 }));
  const waypoint = '<wpt lat="18.01" lon="73"><name>Dhaba</name><desc><![CDATA[Tea]]></desc></wpt>';
  const isAccepted = (type, set) => Boolean(checkOp({ type, id: vehicleId, set }, { now, today }).op);
  await fc.assert(
    fc.asyncProperty(damaged(gpxFile([timed, timed], waypoint), gpxFile([road], waypoint)), async (text) => {
      const gpx = await readGpx(text);
      const { problem, trip, points, places } = gpx.problem
        ? gpx
        : await tripFromGpx(gpx, { untimedAt: now, placeName: 'Pin' });
      if (problem) return;
      expect(isAccepted('trip', { ...trip, vehicleId })).toBe(true);
      expect(places.every((place) => isAccepted('savedPlace', { ...place, tripId: vehicleId }))).toBe(true);
      expect(unpackPoints(packPoints(points))).toHaveLength(points.length);
    }),
    DAMAGE_RUNS,
  );
});
