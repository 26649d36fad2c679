import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitLinks } from '../src/community/index.js';

test.each([
  ['See https://parts.example/pads?id=4&x=1.', ['https://parts.example/pads?id=4&x=1']],
  [
    '(https://a.example/Swift_(car)), यहाँ https://b.example/टायर।',
    ['https://a.example/Swift_(car)', 'https://b.example/टायर'],
  ],
  ['Https://a.example', ['https://a.example']],
  ['https://bank.example@thief.example', ['https://bank.example']],
  ['http://a.example javascript:alert(1) https:// https://word', []],
])('the links of "%s"', (text, urls) => {
  expect(splitLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
});

test('no text is lost or changed', () => {
  const pieces = fc.array(fc.oneof(fc.string(), fc.constantFrom('https://a.example', '/', '.', '(', ')')));
  const isWhole = (whole) =>
    splitLinks(whole)
      .map(({ text }) => text)
      .join('') === whole;
  fc.assert(
    fc.property(pieces, (some) => isWhole(some.join(''))),
    { seed: 1 },
  );
});
