import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMessages } from '@pahiya/core/logbooks';
import { DAMAGE_RUNS, damaged } from '../../test/support/damage.js';
import { importFile } from '../../test/support/imports.js';

const today = '2027-01-07';
const MESSAGES = JSON.parse(importFile('messages.json'));
const read = (text) => readMessages(text, { today });
const spentIn = (text) =>
  read(text).expenses.map(({ category, amountInr, date }) => `${category} ${amountInr} ${date}`);

test.each(MESSAGES)('$issuer', ({ text, right }) => {
  const { expenses, questions } = read(text);
  const found = expenses.map(({ category, amountInr, date, plate }) => ({
    kind: questions.length ? 'ask' : category,
    amountInr,
    date,
    plate,
  }));
  expect(found).toEqual(right ? [{ ...right, date: right.date ?? today }] : []);
});

test.each([
  ['Avl Bal Rs 5,000.00. Rs 200 debited on 05-01-2027 to VPA shreepetroleum@bank', 'fuel 200 2027-01-05'],
  ['Your FASTag is debited with Rs 115 at Nadipur on 12-Dec-2026. Bal Rs 385. Recharge now', 'toll 115 2026-12-12'],
  ['Toll Paid!\n\nRs.85 for MH12AB0001\n\nAt Nadipur\n\nOn 2026-03-15', 'toll 85 2026-03-15'],
  ['₹300 paid to Jio-bp Baner on 25 Dec', 'fuel 300 2026-12-25'],
  ['Rs 600 paid at NAYARA on 06/01/2027. If the transaction failed, it will be refunded.', 'fuel 600 2027-01-06'],
  ['A/c X1 DEBIT:Rs.983.75 SAMPLE FUELS Bal:Rs.1234.67', 'fuel 983.75 2027-01-07'],
  ['आपके खाते से ₹५०० डेबिट किए गए, 05-01-2027 को SHARMA FILLING STATION को भुगतान', 'fuel 500 2027-01-05'],
])('%s', (text, expected) => expect(spentIn(text)).toEqual([expected]));

test.each([
  'Your FASTag balance is low: Rs 85. Please recharge to avoid double toll.',
  '482913 is your OTP for txn of Rs 2000.00 at HP PETROL PUMP. Do not share it',
  'Txn of Rs 1500 at BPCL PUNE declined due to insufficient funds',
  'Your a/c is credited with Rs 15.00 on 03-01-27 as fuel surcharge waiver',
  'Rs.500.00 debited from A/c XX1234 on 05-01-27 to netc.mh12ab0001@bank',
  'Your credit limit has been increased to Rs 2,00,000',
  'Rs 350 spent on your BPCL SBI Card ending 1234 at SWIGGY on 04/01/27',
  'Shell India has requested Rs 500 from you. On approving, the money will be debited',
])('%s is no spending', (text) => expect(read(text)).toMatchObject({ expenses: [], maintenance: [] }));

test('a payment abroad is asked about', () => {
  expect(read('USD 40 spent at SHELL on 04/01/27').questions).toMatchObject([{ id: 'currency', currency: 'USD' }]);
});

test('messages pasted together, in any order and some twice, read as they do alone', () => {
  const texts = MESSAGES.map(({ text }) => text);
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...texts.slice(0, 10)), { minLength: 1 }),
      fc.constantFrom('\n', '\r\n\r\n'),
      (pasted, gap) => {
        expect(spentIn(pasted.join(gap)).sort()).toEqual([...new Set(pasted.flatMap(spentIn))].sort());
      },
    ),
  );
});

test('whatever is pasted, each message is listed and no entry keeps more than a name', () => {
  fc.assert(
    fc.property(damaged(...MESSAGES.map(({ text }) => text)), (text) => {
      const { rows, problem, expenses } = read(text);
      expect(problem ?? rows[0]).toBeDefined();
      expect(expenses.filter(({ note, amountInr }) => note?.length > 70 || !(amountInr > 0))).toEqual([]);
    }),
    DAMAGE_RUNS,
  );
});
