import { describe, expect, test } from 'vitest';
import { localPrices } from '@pahiya/core/fuel';
import { currentPrice, newerStatePrice, priceOnDay, withArrivals } from '@pahiya/core/prices';
import { readPriceSheet } from '@pahiya/core/priceSheets';
import { tableOf } from '@pahiya/core/records';

const read = (text) => readPriceSheet(text, { today: '2027-01-07' });
const pricesIn = (text) =>
  read(text).rows.map(({ state, city, fuelType, pricePerUnit, date }) =>
    [state, city, fuelType, pricePerUnit, date].join(),
  );

test.each([
  ['a column for each fuel', 'State,City,Petrol,Diesel,CNG,Date\nMaharashtra,Mumbai,111.2,98,0,2027-01-05\nGoa,,,,,'],
  [
    'a row for each fuel',
    'state,city,fuelType,pricePerUnit,date\nMH,Mumbai,petrol,111.2,5 Jan 2027\nMH,Mumbai,HSD,98,5 Jan 2027',
  ],
  [
    'a BOM, semicolons, a title, capitals, ₹ and an old name',
    '\ufeffRates;;;\r\n;;;\r\nCITY;PETROL (₹/L);DIESEL PRICE;AS ON\r\nBOMBAY;₹ 111,20;Rs. 98/-;05/01/2027\r\n',
  ],
  ['its date in the title', 'Fuel prices as on 05-01-2027\nCity,Petrol,Diesel\nMumbai,111.20,98.00'],
  ['several days', 'City,Petrol,Diesel,Date\nMumbai,111.2,98,05/01/2027\nBombay,110,97,04/01/2027'],
])('a table with %s', (_, text) => {
  expect(pricesIn(text)).toEqual([
    'Maharashtra,Mumbai,petrol,111.2,2027-01-05',
    'Maharashtra,Mumbai,diesel,98,2027-01-05',
  ]);
  expect(read(text).errors).toEqual([]);
});

test("a row with no city is its state's, and a town that we do not list is marked", () => {
  expect(read('State,City,CNG\nOrissa,,90\n,Goa,91\nKerala,Chinnagramam,92').rows).toMatchObject([
    { state: 'Odisha', city: '', date: '2027-01-07' },
    { state: 'Goa', city: '' },
    { state: 'Kerala', city: 'Chinnagramam', isListed: false },
  ]);
});

test.each([
  ['Goa,,petrol,1.17,', 'Petrol at ₹1.17 looks like a mistake. It must be ₹60 to ₹200 a litre.'],
  ['Goa,,LPG,903,', 'LPG at ₹903 looks like a mistake'],
  ['Goa,,CNG,90 L,', 'CNG is priced by the kg.'],
  ['Goa,,petrol,ask,', '"ask" is not a price'],
  ['Goa,,petrol,,', 'The row has no price.'],
  ['Goa,,kerosene,70,', '"kerosene" is not a fuel'],
  ['Gondor,,petrol,100,', '"Gondor" is not a state'],
  ['Delhi,دہلی,petrol,100,', 'in English'],
  [',Aurangabad,petrol,100,', 'Give its state.'],
  ['Goa,,petrol,100,31/02/2026', 'is not a date'],
  ['Goa,,petrol,100,01/07/2027', 'is in the future'],
  ['Goa,,petrol,100,50,05/01/2027', 'more cells than the header'],
])('%s is refused by itself', (row, message) => {
  const { rows, errors } = read(`State,City,Fuel,Price,Date\nKerala,,diesel,96,\n${row}`);
  expect([rows.length, errors]).toEqual([1, [{ line: 3, message: expect.stringContaining(message) }]]);
});

test('two prices for one place and day are both refused', () => {
  const message = 'Petrol in Chennai has different prices on lines 2 and 3.';
  expect(read('City,Petrol\nChennai,108\nMadras,109')).toEqual({
    rows: [],
    errors: [2, 3].map((line) => ({ line, message })),
  });
});

test.each(['', '<html>Sign in</html>', 'City,Notes\nPune,x', 'State,Petrol\nGoa,'])('%j is refused whole', (text) => {
  expect(read(text)).toEqual({ rows: [], errors: [{ line: null, message: expect.any(String) }] });
});

describe('the price that a form starts from', () => {
  const dayOf = (day) => `2027-01-0${day}`;
  const at = (day, hour) => new Date(2027, 0, day, hour).toISOString();
  const entry = (day, more) => ({ id: day, vehicleId: 'auto', date: dayOf(day), createdAt: at(day, 12), ...more });
  const fill = (day, pricePerUnit, more) => entry(day, { category: 'fuel', pricePerUnit, ...more });
  const listing = (day, pricePerUnit, city) => ({ fuelType: 'cng', pricePerUnit, city, fetchedAt: at(day, 6) });

  function priceFrom({ fills = [], trips = [], listed, fuel = 'cng', day }) {
    const vehicle = tableOf([{ id: 'auto', fuelType: 'cng' }]);
    const tables = { vehicle, expense: tableOf(fills), trip: tableOf(trips) };
    const sources = { listed, tables, today: dayOf(7) };
    return day ? priceOnDay(fuel, day, sources) : currentPrice(fuel, sources);
  }

  test('is that of the latest fill or trip on the fuel, dated from when it was first typed', () => {
    const backDated = fill(2, 70, { createdAt: at(7, 9) });
    const fills = [fill(1, 90), backDated, fill(5, 90), fill(6, 100, { fuelType: 'petrol' })];
    const trips = [entry(3, { fuelPricePerUnit: 90 }), entry(7, { fuelPricePerUnit: null })];
    expect(priceFrom({ fills, trips })).toEqual({ pricePerUnit: 90, date: dayOf(3) });
    expect(priceFrom({ fills, trips, fuel: 'petrol' })).toEqual({ pricePerUnit: 100, date: dayOf(6) });
  });

  test('is the listed one, unless another was typed since', () => {
    const listed = listing(4, 95, 'Lucknow');
    expect(priceFrom({ listed, fills: [fill(3, 90)] })).toMatchObject({ city: 'Lucknow', date: dayOf(4) });
    expect(priceFrom({ listed, fills: [fill(4, 90), fill(5, 95)] }).city).toBe('Lucknow');
    expect(priceFrom({ listed, fills: [fill(4, 90)] })).toEqual({ pricePerUnit: 90, date: dayOf(4) });
  });

  test("is the new city's after a move, though entries since its date carry the old city's", () => {
    const before = withArrivals(null, [listing(1, 95, 'Lucknow')], at(2, 9));
    const moved = withArrivals(before, [listing(1, 92, 'Kanpur')], at(4, 9));
    const { cng: listed } = withArrivals(moved, [listing(1, 92, 'Kanpur')], at(6, 9));
    expect(priceFrom({ listed, fills: [fill(3, 95)] }).city).toBe('Kanpur');
    expect(priceFrom({ listed, fills: [fill(3, 95), fill(5, 93)] }).pricePerUnit).toBe(93);
  });

  test("is one from near its day for a back-dated fill, and never today's for last year's", () => {
    const known = { listed: listing(7, 95, 'Lucknow'), fills: [fill(1, 78, { date: '2026-01-20' })] };
    const prices = ['2026-01-07', '2026-06-01', dayOf(6)].map((day) => priceFrom({ ...known, day })?.pricePerUnit);
    expect(prices).toEqual([78, undefined, 95]);
  });

  test("is the city's though it is 200 days old, with the state's newer one beside it", () => {
    const old = { ...listing(7, 88, 'Lucknow'), fetchedAt: '2026-06-21T06:00:00.000Z' };
    const [listed] = localPrices([listing(7, 95, ''), old], 'Lucknow');
    expect(priceFrom({ listed }).pricePerUnit).toBe(88);
    expect(newerStatePrice(priceFrom({ listed }))).toMatchObject({ pricePerUnit: 95, date: dayOf(7) });
  });

  test("is not one that staff have removed, but may be another state's as the last one known", () => {
    const stored = withArrivals(null, [{ ...listing(1, 95), state: 'Goa' }], at(2, 9), 'Goa');
    expect(withArrivals(stored, [], at(3, 9), 'Goa')).toEqual({});
    expect(withArrivals(stored, [], at(3, 9), 'Kerala')).toEqual(stored);
  });

  test('is otherwise what a recent fill paid, if that is believable', () => {
    const bought = (day, quantity, more) => fill(day, null, { amountInr: 300, quantity, ...more });
    expect(priceFrom({ fills: [bought(2, 3.2), bought(3, 32)] })).toEqual({ pricePerUnit: 93.75, date: dayOf(2) });
    expect(priceFrom({ fills: [bought(2, 6, { date: '2019-05-01' })] })).toBeNull();
  });
});
