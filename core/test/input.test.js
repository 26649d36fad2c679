import { amount } from '@pahiya/core/fields';
import { matchesQuery, readAmount, readEmail, readNumber, readPhone } from '@pahiya/core/input';
import { formatInr } from '@pahiya/core/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';

/** What an amount field makes of some text: the stored number, or the cause of its refusal. */
function atTheField(text) {
  const { value, problem } = readAmount(text);
  const { data, error } = amount.safeParse(value);
  return problem ?? data ?? error.issues[0].params.problem;
}

test.each([
  ['1,200', 1200],
  ['₹ 1,00,000.50', 100_000.5],
  ['Rs. 500/-', 500],
  ['८०० रुपए', 800],
  ['८०० रूपये', 800],
  ['१२००', 1200],
  ['100,000', 100_000],
  [' 500 rs ', 500],
  ['INR 2 000', 2000],
  ['\u200e₹\u00a0৫০০', 500],
  ['500.', 500],
  ['.5', 0.5],
  ['10,00,000', 1_000_000],
  ['4 lakh', 400_000],
  ['Rs. 4.35 Lakhs/-', 435_000],
  ['1.1lac', 110_000],
  ['₹4.5L', 450_000],
  ['85k', 85_000],
  ['4 lakh 50 thousand', 450_000],
  ['1 lakh, 20,500 rupees', 120_500],
  ['४ लाख', 400_000],
  ['2 हज़ार 500 रुपये', 2500],
  ['ரூ. 4 லட்சம் 50 ஆயிரம்', 450_000],
])('the amount %j is %d', (text, rupees) => {
  expect(atTheField(text)).toBe(rupees);
});

test.each([
  ['15,65', 'strayComma'],
  ['1.200,50', 'strayComma'],
  ['0,500', 'strayComma'],
  ['4,5 lakh', 'strayComma'],
  ['4L', 'lakhOrLitres'],
  ['4 lakh 50', 'bareRemainder'],
  ['2k5', 'bareRemainder'],
  ['4 lakh 5 lakh', 'notANumber'],
  ['4-5 lakh', 'notANumber'],
  ['4 kg', 'notANumber'],
  ['lakh', 'notANumber'],
  ['abc', 'notANumber'],
  ['1e3', 'notANumber'],
  ['1.2.3', 'notANumber'],
  ['₹', 'notANumber'],
  ['0', 'amountTooSmall'],
  ['-5', 'amountTooSmall'],
  ['10,00,000.01', 'amountTooBig'],
  ['10.005', 'paise'],
])('the amount %j is refused as %s', (text, cause) => {
  expect(atTheField(text)).toBe(cause);
});

test.each(['1.2 crore', '1.2 Cr', '1 करोड़ 20 लाख', '1.2 கோடி', '120 lakh'])('the price %j is ₹1,20,00,000', (text) => {
  expect(readAmount(text)).toEqual({ value: 12_000_000 });
});

test('any amount that the app shows can be typed back, in any Indian script', () => {
  const zeros = fc.constantFrom(...'0०০੦૦୦௦౦೦൦');
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 100_000_000 }), zeros, (paise, zero) => {
      const inScript = (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit));
      expect(atTheField(formatInr(paise / 100).replace(/\d/g, inScript))).toBe(paise / 100);
    }),
  );
});

test('a comma before one or two last digits is never guessed at', () => {
  fc.assert(
    fc.property(fc.nat(99_999), fc.nat(99), (whole, part) => {
      expect(readNumber(`${whole},${part}`)).toEqual({ problem: 'strayComma' });
    }),
  );
});

test('any text gives either a number or a problem', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159,. -₹Rs/e१kL') }), (text) => {
      const { value, problem } = readAmount(text);
      expect(Number.isFinite(value)).toBe(problem === undefined);
    }),
    { numRuns: 1000 },
  );
});

test.each(['98765 43210', '098765-43210', '+91 9876543210'])('the phone %j is one number', (text) => {
  expect(readPhone(text)).toEqual({ value: '+919876543210' });
});

test('an email in capitals with a trailing space is the same email', () => {
  expect(readEmail('ASHA@Example.COM ')).toEqual({ value: 'asha@example.com' });
});

test('a search needs every word, in any order and case', () => {
  expect(matchesQuery('TOLL  express', 'Expressway toll', null)).toBe(true);
  expect(matchesQuery('toll airport', 'Expressway toll')).toBe(false);
});
