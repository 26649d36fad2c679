import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MODELS } from '../src/catalogue/index.js';
import { checkMod, fitText, MOD_CATEGORIES } from '../src/mods/index.js';
import { modSheetTemplate, readModSheet } from '../src/modSheets/index.js';
import { formatInr } from '../src/money/index.js';
import { sheetLines } from '../src/sheets/index.js';

const CELLS = {
  name: 'Fog lamps',
  category: 'Lighting',
  low: '1800',
  high: '6500',
  fits: 'Bike',
  sellers: '',
  description: '',
  listed: '',
};
const read = (...rows) =>
  readModSheet(modSheetTemplate() + sheetLines(rows.map((row) => Object.values({ ...CELLS, ...row }))));
const modOf = (row) => read(row).rows[0]?.mod;

test('a file as a spreadsheet saves it reads the same as a clean one', () => {
  const saved =
    '\ufeffOur parts, January;;;;\r\n\r\nFITS;product name;CATEGORY;Min. price (₹);priceMaxInr\r\nmaruti WagonR; Seat  covers ;seat cover;₹ 1,200.50;Rs. 14,000/-\r\nTotal;;;1200.5;14000\r\n';
  const mod = {
    name: 'Seat covers',
    category: 'seatCovers',
    priceMinInr: 1200.5,
    priceMaxInr: 14_000,
    fits: [{ vehicleType: 'car', make: 'Maruti Suzuki', model: 'Wagon R' }],
  };
  expect(readModSheet(saved)).toEqual({ rows: [{ line: 4, mod }], errors: [] });
});

test.each([
  ['all bikes, Auto-rickshaw | autoRickshaw', 'Bike; Auto'],
  ['Universal', 'Car; Bike; Auto'],
  ['car: tata\n2 wheeler > Honda > activa', 'Car / Tata; Bike / Honda / Activa'],
  ['enfield classic350, Baleno', 'Bike / Royal Enfield / Classic 350; Car / Maruti Suzuki / Baleno'],
  ['Bike / Newco / Zip 9; Car / Any / Swift; Auto / Newco', 'Bike / Newco / Zip 9; Car / Any / Swift; Auto / Newco'],
])('the fits %j are %s', (fits, expected) => expect(modOf({ fits }).fits.map(fitText).join('; ')).toBe(expected));

test('sellers are split between links, never inside one', () => {
  const sellers = 'Sharma, Pune: https://a.example/x;id=1,2;Moto Mart - HTTPS://b.example, https://www.c.example/;';
  expect(modOf({ sellers }).sellerLinks).toEqual([
    { seller: 'Sharma, Pune', url: 'https://a.example/x;id=1,2' },
    { seller: 'Moto Mart', url: 'https://b.example' },
    { seller: 'c.example', url: 'https://www.c.example/' },
  ]);
});

test.each([
  [{ low: '1.17' }, 'Lowest price "1.17": Must be ₹20 or more.'],
  [{ low: '15,65' }, 'Lowest price "15,65": Write it as a number, such as 1200 or 1,200.50.'],
  [{ low: '', high: '' }, 'Lowest price: Must not be empty.'],
  [{ high: '900' }, 'Highest price "900": Must not be below the lowest price.'],
  [{ high: '650000' }, 'Highest price "650000": Must be at most 50 times the lowest price.'],
  [{ high: '10,00,000.01' }, 'Must be at most ₹10,00,000.'],
  [{ category: 'Horns' }, 'Category "Horns": Must be one of Exhausts, '],
  [{ fits: '' }, 'Fits: Must not be empty.'],
  [{ fits: 'Bike; Honda' }, 'Write "Honda" as type / make / model'],
  [{ fits: 'Car: Maruti Swfit' }, 'Write "Car: Maruti Swfit" as type / make / model'],
  [{ fits: 'Bike / Maruti / Swift' }, 'This model is another type of vehicle.'],
  [{ sellers: 'Shop http://shop.example' }, 'Must be a whole link that starts with https://'],
  [{ name: 'x'.repeat(101) }, 'Must have at most 100 characters.'],
  [{ name: 'Caf\ufffd racer seat' }, 'Save the sheet as "CSV UTF-8"'],
  [{ listed: 'maybe' }, 'Listed "maybe": Write yes or no.'],
  [{ name: 'FIRST  part' }, 'Line 2 has the same name.'],
])('%j is refused by its line, and the other rows are kept', (row, message) => {
  const { rows, errors } = read({ name: 'First part' }, row);
  expect(errors).toEqual([{ line: 3, message: expect.stringContaining(message) }]);
  expect(rows).toHaveLength(1);
});

test('prices that could be read two ways are never guessed', () => {
  const header = ['Name', 'Category', 'Fits', 'Lowest price', 'Highest price'];
  expect(readModSheet(`${header.join(';')}\nRims;Alloys;Car;25.000;38.000`).errors[0].message).toContain('"25.000"');
  expect(readModSheet(`${header}\nRims,Alloys,Car,25,500,38,000`).errors[0].message).toContain('more cells');
});

test('a missing column is named', () => {
  expect(readModSheet('Name,Category,Fits,Lowest price\nRims,Alloys,Car,900').errors).toEqual([
    { line: null, message: 'The file needs a column named "Highest price".' },
  ]);
});

test('any category, listed vehicle and price survives being written and read', () => {
  const choices = [fc.constantFrom(...MOD_CATEGORIES), fc.constantFrom(...MODELS), fc.integer({ min: 2000, max: 1e8 })];
  fc.assert(
    fc.property(...choices, (category, { type, make, model }, paise) => {
      const fit = { vehicleType: type, make, model };
      const mod = modOf({ category, fits: fitText(fit), low: formatInr(paise / 100), high: '' });
      expect(mod).toMatchObject({ category, fits: [fit], priceMinInr: paise / 100, priceMaxInr: paise / 100 });
    }),
  );
});

test('whatever a cell holds, its row is a valid mod or has an error', () => {
  const pieces = fc.constantFrom(
    'car',
    'Tata',
    ' ',
    '/',
    ';',
    ',',
    'any',
    'https://',
    'a.example',
    '9',
    '"',
    '\n',
    '*',
  );
  const cell = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ unit: pieces }));
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(CELLS)), cell, (column, text) => {
      const { rows, errors } = read({ [column]: text });
      expect(rows.filter(({ mod }) => checkMod(mod).success).length + errors.length).toBe(1);
    }),
    { numRuns: 500 },
  );
});
