import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MODELS, namesOfMake } from '../src/catalogue/index.js';
import {
  fitsVehicle,
  formatPriceRange,
  hasRtoCaution,
  isEnginePart,
  sellerHost,
  totalPriceRange,
} from '../src/mods/index.js';

const WAGON_R = { type: 'car', make: 'maruti', model: 'WagonR' };
const listed = fc.constantFrom(...MODELS);

describe('fit', () => {
  test.each([
    [{ vehicleType: 'car' }, true],
    [{ vehicleType: 'bike' }, false],
    [{ vehicleType: 'car', make: 'Maruti Suzuki' }, true],
    [{ vehicleType: 'car', make: 'Tata' }, false],
    [{ vehicleType: 'car', make: 'MARUTI SUZUKI', model: 'Wagon R' }, true],
    [{ vehicleType: 'car', make: 'Maruti Suzuki', model: 'Swift' }, false],
    [{ vehicleType: 'car', model: 'wagon-r' }, true],
    [{ vehicleType: 'car', make: 'Tata', model: 'Wagon R' }, false],
    [{ vehicleType: 'bike', make: 'Maruti Suzuki', model: 'Wagon R' }, false],
  ])('%o and a "maruti WagonR": %s', (fit, expected) => {
    expect(fitsVehicle({ fits: [fit] }, WAGON_R)).toBe(expected);
  });

  test('one entry must match whole: a type from one and a make from another do not', () => {
    const fits = [
      { vehicleType: 'car', make: 'Tata' },
      { vehicleType: 'bike', make: 'Honda' },
    ];
    expect(fitsVehicle({ fits }, { type: 'car', make: 'Honda', model: 'City' })).toBe(false);
  });

  test("an entry fits every spelling of the vehicles that the spec's rule names, and no other", () => {
    fc.assert(
      fc.property(listed, listed, fc.nat(), (one, other, pick) => {
        const spell = (names) => names[pick % names.length].toUpperCase();
        for (const { type, make, model, names } of [one, other]) {
          const vehicle = { type, make: spell(namesOfMake(make)), model: spell(names).replaceAll(' ', '') };
          const fits = (entry) => fitsVehicle({ fits: [{ vehicleType: one.type, ...entry }] }, vehicle);
          expect(fits({})).toBe(type === one.type);
          expect(fits({ make: one.make })).toBe(type === one.type && make === one.make);
          expect(fits({ make: one.make, model: one.model })).toBe(make === one.make && model === one.model);
        }
      }),
    );
  });
});

test.each([
  ['https://www.Parts.example/a?b=1;c,d#e', 'parts.example'],
  ['https://parts.example:8443', 'parts.example'],
  ['http://parts.example', undefined],
  ['javascript:void(0)//https://parts.example', undefined],
  ['https://parts.example@other.example', undefined],
  ['https://parts.example\\.other.example', undefined],
  ['https://parts.example/a b', undefined],
  ['https://', undefined],
])('the seller link %s opens %s', (url, host) => expect(sellerHost(url)).toBe(host));

test("a wishlist's total is summed in paise, without retired mods", () => {
  const total = totalPriceRange([
    { active: true, priceMinInr: 900.1, priceMaxInr: 2400 },
    { active: true, priceMinInr: 4800.2, priceMaxInr: 160_000 },
    { active: false, priceMinInr: 500, priceMaxInr: 500 },
  ]);
  expect([total.count, formatPriceRange(total)]).toEqual([2, '₹5,700.30 – ₹1,62,400']);
  expect(formatPriceRange({ priceMinInr: 500, priceMaxInr: 500 })).toBe('₹500');
});

test.each([
  ['Cabin bulb', 'lighting', false, false],
  ['H4 LED headlight bulbs', 'lighting', true, false],
  ['Cabin and fog lamp kit', 'lighting', true, false],
  ['Lowering springs', 'suspension', true, false],
  ['Locking wheel nuts', 'alloys', false, false],
  ['18-inch alloys with nuts', 'alloys', true, false],
  ['Mesh seat cover', 'seatCovers', false, false],
  ['Slip-on exhaust', 'exhaust', true, true],
  ['Iridium spark plug', 'performance', false, true],
  ['Sintered brake pads', 'performance', false, false],
  ['टर्बो किट', 'performance', true, true],
])('%s, in %s: caution %s, engine part %s, unless staff say otherwise', (name, category, caution, engine) => {
  const traitsOf = (mod) => [hasRtoCaution(mod), isEnginePart(mod)];
  expect(traitsOf({ name, category, rtoCaution: null })).toEqual([caution, engine]);
  expect(traitsOf({ name, category, rtoCaution: !caution, needsEngine: !engine })).toEqual([!caution, !engine]);
});
