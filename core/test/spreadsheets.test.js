// Sheets as people really keep them. Each is read rightly, or asks about the very thing in doubt.
import { describe, expect, test } from 'vitest';
import { readLogbook } from '@pahiya/core/logbooks';
import { mileageOf } from '@pahiya/core/mileage';
import { importFile } from '../../test/support/imports.js';

const read = (sheet, answers) => readLogbook(sheet.endsWith('.csv') ? String(importFile(sheet)) : sheet, answers);
const outcome = ({ rows }) =>
  rows.map(({ reason, kind, amountInr }) => `${reason ? `no:${reason}` : kind} ${amountInr ?? 0}`).join();
const asked = ({ questions }) => questions.map(({ id }) => id);
const kmPerLitre = ({ expenses }) => mileageOf({ fuelType: 'petrol' }, expenses).kmPerUnit;

test.each([
  ['household.csv', 'no:income 60000,no:household 120,fuel 400,parking 30,no:transfer 9000'],
  ['repairs.csv', 'fuel 3000,service 4500,fuel 3000,service 6500,service 2500,fuel 3000'],
  ['title-says-fuel.csv', 'service 6500,service 1200'],
  ['second-table.csv', 'fuel 1050,service 4500'],
  ['kind-columns.csv', 'fuel 500,toll 95,service 8000,fuel 1000,service 4500,papers 100'],
  ['date-once.csv', 'fuel 500,toll 95,parking 40,fuel 600,toll 95'],
  ['pump-named-total.csv', 'fuel 3000,fuel 2500,fuel 3000,fuel 2000'],
  ['purchase.csv', 'purchase 600000,fuel 3000,fuel 3000'],
  ['twice.csv', 'fuel 2000,no:repeated 2010.5,fuel 2010.5'],
  ['negative.csv', 'fuel 500,toll 85'],
  ['fuelio-reminder.csv', 'no:reminder 0'],
  [
    'Date,Uber,Ola,Cash,Total Income,CNG\n13/3/26,900,400,200,1500,300\n14/3/26,800,0,100,900,',
    'earning 1500,fuel 300,earning 900',
  ],
  [
    'Date,Litres,Cost,,Date,Work,Cost\n13/3/26,5,520,,20/3/26,Chain lube,150\n23/3/26,5,530,,,,',
    'fuel 520,service 150,fuel 530',
  ],
  ['Date,Fuel,Price,Total\n,L,Rs/L,Rs\n13/3/26,5,104,520\n23/3/26,6,104,624', 'fuel 520,fuel 624'],
  ['Date,Odometer\n13/3/26,1000', 'reading 0'],
  ['Date,Item,Amount\n13/3/26,Petrol,500\n,Toll,120\n,,620', 'fuel 500,toll 120,no:noDate 0'],
  [
    'Date,Part,Qty,Total\n13/3/26,Brake pads,2,900\n14/3/26,Fuel sender,1,150\n15/3/26,Wiper,2,300',
    'service 900,service 150,service 300',
  ],
  ['Date,Toll\n13/3/26,₹85\n14/3/26,$4', 'toll 85,no:otherCurrency 0'],
  [
    `Date,Narration,Ref No,Withdrawal,Deposit,Balance
14/03/26,UPI-SHREE PETROLEUM,601,500,,9500
15/03/26,UPI-SHARMA ENGINEERING,622,900,,8600
16/03/26,UPI-CITY GAS BILL,643,700,,7900
17/03/26,UPI-PAYTM FASTAG,654,500,,7400
18/03/26,NEFT-ACME,675,,50000,57400`,
    'fuel 500,no:household 900,no:household 700,no:recharge 500,no:income 50000',
  ],
])('%s needs no question', (sheet, expected) => {
  expect([outcome(read(sheet)), asked(read(sheet))]).toEqual([expected, []]);
});

test('parts and work are never fuel or a wash, whatever words they share', () => {
  const others = read('words.csv').rows.filter(({ kind }) => kind !== 'service' && kind !== 'mod');
  expect(others).toMatchObject([{ label: 'Petrol', kind: 'fuel' }]);
});

test("a day's rows at one workshop are one visit", () => {
  expect(read('one-visit.csv').maintenance.map(({ costInr }) => costInr)).toEqual([null, 3900, 3500, 1500]);
});

test.each([
  ['unit-column.csv', ['currency'], {}, 12.76],
  ['acar.csv', ['currency'], {}, 12.76],
  ['miles.csv', ['currency', 'distanceUnit'], { distanceUnit: 'mile' }, 16.1],
  ['unknown-names.csv', [], {}, 15],
  ['day-month-year.csv', [], {}, 45],
  ['start-end-km.csv', [], {}, 15],
  ['trip-meter.csv', [], {}, 15],
])('%s asks %j and gives its mileage', (sheet, questions, answers, expected) => {
  expect(asked(read(sheet))).toEqual(questions);
  expect(kmPerLitre(read(sheet, answers))).toBeCloseTo(expected, 1);
});

test('other money is converted at the rate that the owner gives', () => {
  expect(outcome(read('unit-column.csv', { currency: 84 }))).toBe('fuel 2940,fuel 2940');
  expect(asked(read('unit-column.csv', { currency: -84 }))).toEqual(['currency']);
});

test('litres with no cost are never rupees', () => {
  expect(read('no-cost.csv')).toMatchObject({ expenses: [], questions: [{ id: 'fuelPrice' }] });
  expect(read('no-cost.csv', { fuelPrice: 0 }).readings).toMatchObject([{ odometerKm: 1000 }, { odometerKm: 1450 }]);
  expect(outcome(read('no-cost.csv', { fuelPrice: 100 }))).toBe('fuel 2800,fuel 3000');
});

test('a charge that cost nothing keeps its energy', () => {
  const { expenses, freeCharges } = read('Date,Odo,kWh,Cost\n13/3/26,1000,25,200\n16/3/26,1180,18,0');
  expect([expenses.length, freeCharges]).toMatchObject([1, [{ quantity: 18, odometerKm: 1180 }]]);
});

describe('the owner changes a column', () => {
  test('of figures that was not understood, and so is asked about', () => {
    const sheet = 'Date,Litres,Amount,Ginti\n13/3/26,5,520,1000\n23/3/26,5,520,1200';
    const [{ id, column, options }] = read(sheet).questions;
    expect([column, options[0].value]).toEqual(['Ginti', 'odometer']);
    expect(read(sheet, { [id]: 'ignore' })).toMatchObject({ expenses: [{ odometerKm: null }, {}], questions: [] });
  });

  test('in its meaning, its unit or its sign', () => {
    const sheet = 'Date,Item,Odometer,Amount\n13/3/26,Toll,1000,85\n14/3/26,Toll,1100,-40';
    const [, , odometer, amount] = read(sheet).tables[0].columns;
    expect(odometer).toMatchObject({ meaning: 'odometer', samples: ['1000', '1100'] });
    expect(read(sheet, { [odometer.unitId]: 'mile' }).expenses).toMatchObject([{ odometerKm: 1609 }]);
    expect(outcome(read(sheet, { [amount.unitId]: 'negative' }))).toBe('no:income 85,toll 40');
    expect(outcome(read(sheet, { [odometer.id]: 'amount' }))).toBe('toll 1000,toll 1100');
  });
});

test.each(['axis', 'icici', 'idfc', 'one-amount', 'paytm-tag'])('the FASTag statement %s gives two tolls', (name) => {
  expect(read(`fastag-${name}.csv`).expenses).toMatchObject([
    { category: 'toll', date: '2026-03-15', amountInr: 85, note: expect.stringMatching(/^Sample Ghat/) },
    { category: 'toll', date: '2026-03-16', amountInr: 40, note: expect.stringMatching(/^Nadipur/) },
  ]);
});

test('the limit counts rows, and not the title or the header', () => {
  const sheet = (rows) => `Tolls\nDate,Toll\n${'2026-01-15,50\n'.repeat(rows)}`;
  expect([read(sheet(100_000)).expenses.length, read(sheet(100_001)).problem]).toEqual([100_000, 'tooManyRows']);
});

test("a word with a second meaning is not a vehicle's beside a household's word", () => {
  const ofHome = ['Groceries', 'Milk', 'Aadhar PUC card', '2nd PUC college fees', 'Kitchen motor repair'];
  const ofVehicle = ['PUC renewal', 'Family car PUC', 'Motor insurance'];
  const sheet = ['Date,Item,Amount', ...[...ofHome, ...ofVehicle].map((item) => `2026-03-13,${item},100`)];
  const { expenses, maintenance } = readLogbook(sheet.join('\n'));
  expect([expenses.map(({ note }) => note), maintenance]).toEqual([ofVehicle, []]);
});
