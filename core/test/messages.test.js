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

const TAMIL_DEBIT =
  'உங்கள் கணக்கு XX1234 இலிருந்து ரூ.500.00 05-01-2027 அன்று Sri Murugan Fuels க்கு டெபிட் செய்யப்பட்டது. இருப்பு ரூ.4,500. இதை நீங்கள் செய்யவில்லை எனில் ரத்து செய்ய அழைக்கவும்.';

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
  ['आपने 05-01-2027 को शर्मा पेट्रोल पंप पर ₹500 का भुगतान किया', 'fuel 500 2027-01-05'],
  [TAMIL_DEBIT, 'fuel 500 2027-01-05'],
  ['இருப்பு ரூ.9,000. 05-01-2027 அன்று முருகன் பெட்ரோல் பங்கில் 300 ரூபாய் செலுத்தினீர்கள்', 'fuel 300 2027-01-05'],
  ['உங்கள் கிரெடிட் கார்டு XX12 மூலம் HPCL ADYAR இல் ரூ.2,000 04/01/27 அன்று செலவிடப்பட்டது', 'fuel 2000 2027-01-04'],
  ['பரனூர் சுங்கச்சாவடியில் 03-01-2027 அன்று ரூ.70 கழிக்கப்பட்டது. மீதி ரூ.90. ரீசார்ஜ் செய்யவும்', 'toll 70 2027-01-03'],
  ['Rs 1.2 lakh paid to Sample Car Insurance on 04/01/27', 'insurance 120000 2027-01-04'],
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
  'SHARMA FUELS को ₹500 डेबिट किए जाएंगे',
  'SHARMA FUELS से आपके खाते में ₹500 क्रेडिट किए गए, भुगतान संदर्भ 123456789012',
  'HPCL இலிருந்து உங்கள் கணக்கில் ரூ.500 வரவு வைக்கப்பட்டது',
  'HPCL க்கு ரூ.500 09-01-2027 அன்று டெபிட் செய்யப்படும்',
  'HPCL இல் ரூ.500 பரிவர்த்தனை தோல்வியடைந்தது',
  'HPCL இல் ரூ.500 பரிவர்த்தனைக்கான ஓடிபி 482913',
  'HPCL இல் செலுத்தப்பட்ட ரூ.500 திருப்பி அளிக்கப்பட்டது',
  'உங்கள் FASTag ரூ.500 ரீசார்ஜ் செய்யப்பட்டது',
  'ஃபாஸ்டேக்கிற்கு ரூ.500 செலுத்தப்பட்டது',
  'ATM இல் ரூ.2,000 எடுக்கப்பட்டது',
  'அண்ணாச்சி மளிகை கடைக்கு ரூ.350 செலுத்தப்பட்டது',
])('%s is no spending', (text) => expect(read(text)).toMatchObject({ expenses: [], maintenance: [] }));

test('Tamil messages pasted together each keep their payee', () => {
  const toll = '06-01-2027 அன்று பரனூர் டோல் பிளாசாவில் உங்கள் FASTag மூலம் ரூ.70 செலுத்தப்பட்டது';
  const notes = read(`${TAMIL_DEBIT}\n${toll}`).expenses.map(({ note }) => note);
  expect(notes).toEqual(['Sri Murugan Fuels', 'பரனூர் டோல் பிளாசா']);
});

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
