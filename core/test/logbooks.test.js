import { describe, expect, test } from 'vitest';
import { OWN_SHEETS, readLogbook } from '@pahiya/core/logbooks';
import { mileageOf } from '@pahiya/core/mileage';
import { writeSheet } from '@pahiya/core/sheets';
import { DRIVVO, FUELIO, FUELLY, SPREADSHEET } from '../../test/support/logbooks.js';

/** Some fields of each entry, as one line of text for each. */
const lines = (entries, fields) =>
  entries.map((entry) =>
    fields
      .split(' ')
      .map((field) => String(entry[field]))
      .join(' '),
  );
const spent = (text, answers) => lines(readLogbook(text, answers).expenses, 'category amountInr');
const asks = (text, answers) => readLogbook(text, answers).questions.map(({ id }) => id);

describe('Fuelio', () => {
  test('two tanks, translated categories, equal rows, and rows that are not spending', () => {
    const { expenses, maintenance, skipped, questions } = readLogbook(FUELIO);
    const fills = expenses.filter(({ category }) => category === 'fuel');
    expect(lines(fills, 'fuelType quantity amountInr odometerKm fullTank')).toEqual([
      'cng 7.95 715.5 20000 true',
      'cng 8 720 20240 true',
      'petrol 7.5 780 20300 false',
      'cng 8 720 20480 true',
    ]);
    expect(fills[2].note).toBe('two\nlines · Hadapsar');
    expect(
      lines(
        expenses.filter(({ category }) => category === 'toll'),
        'amountInr odometerKm',
      ),
    ).toEqual(['100 null', '100 null']);
    expect(lines(maintenance, 'type date costInr')).toEqual(['oilChange 2026-03-21 2400']);
    expect(lines(skipped, 'line reason')).toEqual(['21 template', '22 income', '23 noAmount']);
    expect(questions).toEqual([]);
  });

  test.each([
    ['us gallons', 37.854],
    ['uk gallons', 45.461],
    ['litres', 10],
  ])('the Log table alone, in miles and %s', (unit, quantity) => {
    const { expenses } = readLogbook(`Data,Odo (mi),Fuel (${unit}),Full,Price (optional)\n2026-01-05,1000,10,1,55`);
    expect(expenses).toMatchObject([{ quantity, odometerKm: 1609, amountInr: 55, fullTank: true }]);
  });

  test('an old file says its own date order, and gives a price where the total is blank', () => {
    const { expenses, questions } = readLogbook(
      '## Vehicle,,\nName,DistUnit,ImportCSVDateFormat\nCar,0,MM.dd.yyyy\n## Log,,\nData,Odo(km),Fuel(litres),Price(optional),VolumePrice\n01.02.2026,500,10,,104.5',
    );
    expect([lines(expenses, 'date amountInr'), questions]).toEqual([['2026-01-02 1045'], []]);
  });
});

describe('Drivvo', () => {
  test('a translated file, whose service rows at one time are one visit', () => {
    const { expenses, maintenance, skipped } = readLogbook(DRIVVO);
    expect(spent(DRIVVO)).toEqual(['fuel 780', 'insurance 1800.5', 'fuel 520', 'fuel 1040']);
    expect(expenses[2].note).toBe('half, for now · HP');
    expect(mileageOf({ fuelType: 'petrol' }, expenses)).toMatchObject({ kind: 'measured', kmPerUnit: 40 });
    expect(lines(maintenance, 'type otherTypes costInr odometerKm workshop')).toEqual([
      'oilChange battery 900 1300 Raju Motors',
    ]);
    expect(skipped).toEqual([]);
  });

  test('yes and no in a language that we do not know', () => {
    const { expenses } = readLogbook(DRIVVO.replaceAll('"Ja"', '"ஆம்"').replaceAll('Nein', 'இல்லை'));
    expect(expenses.map(({ fullTank }) => fullTank)).toEqual([true, undefined, false, true]);
  });

  test('a title under a marker is not its header', () => {
    expect(spent(DRIVVO.replace('\n', '\nExported by,me\n'))).toEqual(spent(DRIVVO));
  });

  test('a second fuel at one stop is a fill of its own', () => {
    const { expenses } = readLogbook(DRIVVO.replace('"Ja","","0","0","0","Nein"', '"Ja","CNG","90","450","5","Ja"'));
    expect(lines(expenses.slice(-2), 'fuelType quantity amountInr').sort()).toEqual(['cng 5 450', 'petrol 10 1040']);
  });
});

describe('Fuelly', () => {
  test("a fuel-up's price is per unit, and its flag means partial", () => {
    const fields = 'date amountInr quantity odometerKm fullTank missedFill';
    expect(lines(readLogbook(FUELLY).expenses, fields)).toEqual([
      '2026-01-09 32.5 37.854 1770 true true',
      '2026-01-28 14 15.142 2092 false false',
    ]);
    const metric = FUELLY.replace('mpg', 'km/l').replace('miles, gallons', 'km, litres');
    expect(lines(readLogbook(metric).expenses, 'quantity odometerKm')).toEqual(['10 1100', '4 1300']);
  });

  test('services have totals, and a unit that must be asked', () => {
    const text = `car_name, odometer, price, service_date, service_type, sub_service_types, notes
van,1000.0,900,2026-01-05,service,"engine_oil,tire_rotation",
van,1100.0,,2026-01-06,service,battery,
van,1200.0,150,2026-01-07,service,car_wash,
van,10.0,400000,2025-01-01,bought,,`;
    expect(asks(text)).toEqual(['distanceUnit']);
    const { maintenance, purchases } = readLogbook(text, { distanceUnit: 'mile' });
    expect(lines(maintenance, 'type otherTypes costInr odometerKm')).toEqual([
      'oilChange tyreRotation 900 1609',
      'battery  null 1770',
    ]);
    expect([spent(text), lines(purchases, 'date amountInr')]).toEqual([['washing 150'], ['2025-01-01 400000']]);
  });

  test('a file of several vehicles asks whose rows are wanted', () => {
    const text = FUELLY.replace('"van"', '"Old Bike"');
    const [{ options }] = readLogbook(text).questions;
    expect(options.map(({ label }) => label)).toEqual([undefined, 'Old Bike', 'van']);
    expect(options.map(({ value }) => spent(text, { vehicle: value }).join())).toEqual([
      'fuel 32.5,fuel 14',
      'fuel 14',
      'fuel 32.5',
    ]);
  });
});

describe('a spreadsheet', () => {
  test('with a title, blank rows, rupee signs and a total', () => {
    const { expenses, skipped, questions } = readLogbook(SPREADSHEET);
    expect(lines(expenses, 'category date odometerKm quantity amountInr note')).toEqual([
      'fuel 2026-02-04 21300 4.25 450 null',
      'fuel 2026-02-23 21550 4.75 500 दफ़्तर',
      'fuel 2026-03-01 21800 null 1050 no bill',
    ]);
    expect([lines(skipped, 'line reason'), questions]).toEqual([['8 total'], []]);
  });

  test.each([
    [
      'a column for each kind',
      'Date,Petrol,Toll,Misc,Total\n15/1/26,500,100,,600\n16/1/26,-,0,30,30',
      'fuel 500,toll 100,other 30',
    ],
    ['tolls beside the fuel', 'Date,Litres,Amount,Toll\n15/1/26,5,520,100', 'fuel 520,toll 100'],
    ['a rate and no amount', 'Date,Qty,₹/L\n15/1/26,5,104.5', 'fuel 522.5'],
    ['litres under the name of the fuel', 'Date,Petrol,Amount\n15/1/26,5,520', 'fuel 520'],
    [
      'Tamil',
      'தேதி,விவரம்,தொகை\n15 ஜனவரி 2026,பெட்ரோல்,ரூ.500\nவெள்ளிக்கிழமை 16 ஜன 2026,அபராதம்,1000 ரூபாய்',
      'fuel 500,fine 1000',
    ],
    ['Tamil columns of costs', 'தேதி,கேஸ்,டோல்\n15/1/26,300,20', 'fuel 300,toll 20'],
    ['Hindi', 'तारीख,विवरण,रकम\n१५/१/२०२६,पेट्रोल,५००\n16/1/2026,चालान,1000', 'fuel 500,fine 1000'],
    ["a driver's words", 'तारीख,विवरण,खर्चा\n15/1/26,गैस,300', 'fuel 300'],
    ['a column for gas', 'तारीख,गैस,पार्किंग\n15/1/26,300,20', 'fuel 300,parking 20'],
    ['only remarks', 'Date,Rs,Remarks\n15/1/26,500,petrol after the toll\n16/1/26,200,FASTag', 'fuel 500,toll 200'],
    [
      'commas for both decimals and thousands',
      'Date;Odo;Litres;Amount\n15/1/26;12,400;4,5;470,5\n16/1/26;;9,5;1,025',
      'fuel 470.5,fuel 1025',
    ],
    ['semicolons and thousands', 'Date;Toll\n15/1/26;1,200', 'toll 1200'],
    ['figures that are not money', 'Date,Amount,Litres,Tyre pressure,Fuel left\n15/1/26,500,5,32,2', 'fuel 500'],
    ['kinds under any name', 'Date,What,Amount\n15/1/26,Indian Oil,500\n16/1/26,PUC,100', 'fuel 500,papers 100'],
    ['a count of things', 'Date,Item,Qty,Amount\n15/1/26,Toll,2,100\n16/1/26,Petrol,5,520', 'toll 100,fuel 520'],
    ['a category of its own', 'Date,Type,Cost\n15/1/26,Puja,51', 'other 51'],
  ])('with %s needs no question', (_, text, expected) => {
    expect([spent(text).join(), asks(text)]).toEqual([expected, []]);
  });

  test.each([
    ['dateOrder', 'monthFirst', 'Date,Toll\n01/02/2026,50', { date: '2026-01-02' }],
    ['amountColumn', 2, 'Date,Slip,Diya,Litres\n15/1/26,7781,520,5', { amountInr: 520 }],
    ['amountColumn', 3, 'Date,Litres,Cost,Total\n15/1/26,5,104,520', { amountInr: 520 }],
    ['amountColumn', 2, 'Date,Fuel,Cost,Note\n15/1/26,40,60,diesel', { amountInr: 60 }],
    ['priceIs', 'total', 'Date,Amount (L),Price\n15/1/26,5,520', { amountInr: 520, quantity: 5 }],
    ['priceIs', 'perUnit', 'Date,Litres,Price\n15/1/26,5,104', { amountInr: 520 }],
    ['decimalMark', 'comma', 'Date;Toll\n15/1/26;1.200', { amountInr: 1200 }],
    ['category', 'parking', 'Date,Amount\n15/1/26,20', { category: 'parking' }],
  ])('asks %s, and follows the answer', (id, answer, text, expected) => {
    expect([asks(text), asks(text, { [id]: 'nonsense' })]).toEqual([[id], [id]]);
    expect(readLogbook(text, { [id]: answer })).toMatchObject({ expenses: [expected], questions: [] });
  });

  test('with no header loses no row', () => {
    expect(spent('15/1/26,500\n16/1/26,300', { amountColumn: 1, category: 'fuel' })).toEqual(['fuel 500', 'fuel 300']);
  });

  test('lists each bad row with its cause, and never guesses at it', () => {
    const rows = [
      '15/1/26,"15,65",,',
      '15/1/26,-5,,',
      '15/1/26,1000000.01,,',
      '31/2/26,5.5,,',
      ',5.5,,',
      '15/1/26,5,12x00,',
      '15/1/26,5,99999999,',
      '15/1/26,1,200,,',
    ];
    const { expenses, skipped } = readLogbook(`Date,Toll,Odometer,Note\n${rows.join('\n')}`);
    expect(expenses).toEqual([]);
    expect(lines(skipped, 'line reason value').join()).toBe(
      '2 badAmount 15,65,3 badAmount -5,4 amountTooBig null,5 badDate 31/2/26,6 noDate null,7 badOdometer 12x00,8 badOdometer 99999999,9 extraCells null',
    );
  });

  test('a fill that is left out does not flatter the mileage', () => {
    const { expenses } = readLogbook(
      'Date,Odo,Litres,Amount,Full\n13/1/26,1000,5,500,y\n14/1/26,1200,5,,y\n15/1/26,1400,5,500,y\n16/1/26,1600,5,500,y',
    );
    expect(mileageOf({ fuelType: 'petrol' }, expenses).kmPerUnit).toBe(40);
  });

  test("a day's kilometres are not taken for an odometer", () => {
    const { expenses, unusedColumns } = readLogbook('Date,KM,CNG\n13/1/26,120,300\n14/1/26,95,250\n15/1/26,140,320');
    expect([lines(expenses, 'fuelType odometerKm'), unusedColumns]).toEqual([Array(3).fill('cng null'), ['KM']]);
  });
});

test.each([
  ['empty', 'Date,Amount\n'],
  ['noDates', 'Name,Phone\nAsha,98765'],
  ['noAmounts', 'Date,Notes\n15/1/26,hello'],
  ['otherOwnSheet', writeSheet([OWN_SHEETS.trips.header])],
])('a file is refused as %s', (problem, text) => {
  expect(readLogbook(text)).toEqual({ problem, expenses: [], maintenance: [], skipped: [], questions: [] });
});

test.each([
  ['तारीख,रुपए,किलो', 'cng'],
  ['तारीख,पैसे,यूनिट', 'electric'],
])('a sheet headed %s holds fills of %s', (header, fuelType) => {
  expect(readLogbook(`${header}\n१५/०१/२०२६,३६०,४`)).toMatchObject({
    expenses: [{ date: '2026-01-15', category: 'fuel', fuelType, amountInr: 360, quantity: 4 }],
    questions: [],
  });
});
