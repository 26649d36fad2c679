import {
  findMake,
  findModel,
  isElectricOnly,
  makeKey,
  modelKey,
  MODELS,
  searchMakes,
  searchModels,
} from '@pahiya/core/catalogue';
import { RECORD_TYPES } from '@pahiya/core/records';
import { findState, searchCities, searchStates } from '@pahiya/core/regions';
import {
  formatPlate,
  hasUnknownStateCode,
  inGarageOrder,
  LOOKED_UP_FIELDS,
  readPlate,
  readRegistration,
} from '@pahiya/core/vehicles';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('plates', () => {
  test.each([
    ['mh-12 ab 1234', { value: 'MH12AB1234' }],
    ['dl 1c aa 1111', { value: 'DL1CAA1111' }],
    ['22 bh 1234 aa', { value: '22BH1234AA' }],
    ['MH.१२.AB.१२३४', { value: 'MH12AB1234' }],
    ['KA 01 AB 171', { problem: 'plate', suggestion: 'KA01AB0171' }],
    ['MMA 1234', { problem: 'plate' }],
  ])('%s', (typed, expected) => expect(readPlate(typed)).toEqual(expected));

  test('a plate reads back from the way it is shown', () => {
    const plates = fc.stringMatching(/^([A-Z]{2}\d{1,2}[A-Z]{1,3}\d{4}|\d{2}BH\d{4}[A-Z]{1,2})$/);
    fc.assert(
      fc.property(plates, (plate) => void expect(readPlate(formatPlate(plate).toLowerCase()).value).toBe(plate)),
    );
  });

  test('old state codes are known, and invented ones are not', () => {
    expect(['TS09AB1234', 'OR02A1234', '22BH1234AA', 'ZZ01AB1234'].map(hasUnknownStateCode)).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });
});

describe('readRegistration', () => {
  const swift = { maker: 'MARUTI SUZUKI INDIA LTD', model: 'SWIFT' };

  test.each([
    [
      'TOYOTA KIRLOSKAR MOTOR PVT LTD',
      'INNOVA CRYSTA 2.4 ZX (AT)',
      'MAXI CAB',
      ['car', 'Toyota', 'Innova Crysta', 'ZX'],
    ],
    ['HERO MOTOCORP LTD', 'SPLENDOR+(SELF-DRUM) BSVI', null, ['bike', 'Hero', 'Splendor Plus', null]],
    ['HERO HONDA MOTORS LTD', 'PASSION PLUS', 'Moped', ['bike', 'Hero Honda', 'Passion Plus', null]],
    ['BAJAJ AUTO LTD', 'KTM DUKE 200 BS-VI', 'M-Cycle/Scooter(2WN)', ['bike', 'KTM', '200 Duke', null]],
    ['SUZUKI MOTORCYCLE INDIA PVT LTD', 'ACCESS-125 DISK', 'NA', ['bike', 'Suzuki', 'Access 125', 'Disc']],
    [
      'PIAGGIO VEHICLES PVT LTD',
      "APE' CITY CNG",
      'Three Wheeler (Goods)',
      ['autoRickshaw', 'Piaggio', 'Ape City', null],
    ],
    ['N/A', 'HYUNDAI MOTOR INDIA LTD / GRAND I10 SPORTZ', 'L.M.V. (CAR)', ['car', 'Hyundai', 'Grand i10', 'Sportz']],
    ['MARUTIUDYOGLTD', 'MARUTIWAGONRLXI', 'LMV', ['car', 'Maruti Suzuki', 'Wagon R', 'LXi']],
    ['TATA MOTORS LTD', 'TATA NEWNAME XZ', 'MOTOR CAR', ['car', 'Tata', 'Newname XZ', null]],
    ['M/S. SUNRISE WHEELS PVT. LTD.', 'SAWARI', 'e-Rickshaw(P)', ['autoRickshaw', 'Sunrise Wheels', 'Sawari', null]],
  ])('%s, %s', (maker, model, vehicleClass, expected) => {
    const read = readRegistration({ maker, model, vehicleClass });
    expect([read.type, read.make, read.model, read.variant]).toEqual(expected);
  });

  test.each(['Goods Carrier', 'Agricultural Tractor', 'Bus(HPV)'])('a %s is not covered', (vehicleClass) =>
    expect(readRegistration({ maker: 'TATA MOTORS LTD', model: 'ACE GOLD', vehicleClass })).toBeNull(),
  );

  test.each(
    Object.entries({
      petrol: ['PETROL', 'PETROL(E20)', 'PETROL/ETHANOL', 'FLEX-FUEL(ETHANOL)'],
      diesel: ['Diesel', 'DIESEL/HYBRID', 'DUAL DIESEL/CNG'],
      cng: ['CNG ONLY', 'PETROL/CNG', 'PETROL(E20)/CNG', 'PETROL/HYBRID/CNG', 'CNG PETROL'],
      lpg: ['LPG ONLY', 'PETROL/LPG'],
      electric: ['ELECTRIC(BOV)', 'PURE EV', 'BATTERY'],
      hybrid: ['STRONG HYBRID EV', 'PLUG-IN HYBRID EV', 'PETROL/HYBRID'],
    }),
  )('fuel: %s', (fuelType, raws) => {
    expect(raws.map((fuel) => readRegistration({ ...swift, fuel }).fuelType)).toEqual(raws.map(() => fuelType));
  });

  test('dates in every spelling, with the year built before the year registered', () => {
    const papers = {
      insurance: '26-Jan-2027',
      puc: '27/2/2027',
      fitness: '25-01-2032',
      permit: '2027-07-29T18:30:00Z',
      registration: 'NA',
    };
    expect(readRegistration({ ...swift, manufactured: '12/2016', registered: '26-Jan-2017', papers })).toMatchObject({
      year: 2016,
      papers: { insurance: '2027-01-26', puc: '2027-02-27', fitness: '2032-01-25', permit: '2027-07-30' },
    });
    const undated = readRegistration({
      ...swift,
      manufactured: 'Not Available',
      registered: '2021-07-30',
      papers: { puc: '1900-01-01' },
    });
    expect([undated.year, undated.papers]).toEqual([2021, {}]);
  });

  test('every listed model is found as a register would write it', () => {
    const classes = { car: 'MOTOR CAR', bike: 'MOTOR CYCLE', autoRickshaw: 'AUTO RICKSHAW' };
    for (const { type, make, model } of MODELS) {
      const raw = { maker: `${make} INDIA LTD`, model: `${model} BSVI-PH2`.toUpperCase(), vehicleClass: classes[type] };
      expect(readRegistration(raw)).toMatchObject({ type, make, model, variant: null });
    }
  });

  test('whatever a provider sends, the result fits the Vehicle Form', () => {
    const value = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300 }),
      fc.string(),
      fc.jsonValue(),
      fc.constantFrom('HONDA', 'CITY + ('),
    );
    const raws = fc.record({ maker: value, model: value, fuel: value, vehicleClass: value, manufactured: value });
    fc.assert(
      fc.property(raws, (raw) => {
        const read = readRegistration({ ...raw, papers: { puc: raw.manufactured } });
        const faults = LOOKED_UP_FIELDS.filter(
          (name) => read && !RECORD_TYPES.vehicle.fields[name].nullable().safeParse(read[name]).success,
        );
        expect(faults).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});

describe('names', () => {
  test('spellings of a make or model agree', () => {
    expect(makeKey('maruti')).toBe(makeKey('Maruti Suzuki'));
    expect(modelKey('maruti', 'WagonR')).toBe(modelKey('Maruti Suzuki', 'Wagon R'));
    expect(modelKey('Hero', 'Splendor+')).not.toBe(modelKey('Hero', 'Splendor'));
    expect([findMake('Tata Motors'), findMake('Suzuki'), findMake('Hero Electric')]).toEqual([
      'Tata',
      'Suzuki',
      'Hero Electric',
    ]);
    expect(searchModels('activ')[0]).toMatchObject({ make: 'Honda', model: 'Activa', type: 'bike' });
  });

  test('places and makes are found by old names and in Devanagari', () => {
    expect(searchCities('bangalore')[0]).toMatchObject({ name: 'Bengaluru', state: 'Karnataka' });
    expect([searchCities('गाजियाबाद')[0].name, searchStates('महा')[0].name, searchMakes('बजाज')[0]]).toEqual([
      'Ghaziabad',
      'Maharashtra',
      'Bajaj',
    ]);
    expect(['orissa', 'Jammu & Kashmir', 'up', '', '?'].map((name) => findState(name)?.name)).toEqual([
      'Odisha',
      'Jammu and Kashmir',
      'Uttar Pradesh',
      undefined,
      undefined,
    ]);
  });
});

test('there is one default vehicle: the last one chosen, or else the oldest', () => {
  const [old, young] = [
    { id: 'b', createdAt: '2020' },
    { id: 'a', createdAt: '2021' },
  ];
  expect(inGarageOrder([young, old])[0].id).toBe('b');
  expect(
    inGarageOrder([
      { ...old, defaultAt: '2025' },
      { ...young, defaultAt: '2026' },
    ])[0].id,
  ).toBe('a');
});

test.each([
  ['TVS', 'iQube', true],
  ['Ather', '450X', true],
  ['Tata', 'Nexon EV', true],
  ['Piaggio', 'Ape E-City', true],
  ['Tata', 'Nexon', false],
  ['Bajaj', 'Chetak', false],
  ['Mercedes-Benz', 'E-Class', false],
  ['Royal Enfield', 'Bullet Electra', false],
])('that a %s %s is always electric is %s', (make, model, isElectric) => {
  expect(isElectricOnly(findModel(make, model))).toBe(isElectric);
});
