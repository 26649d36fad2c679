import fc from 'fast-check';
import { expect, test } from 'vitest';
import { translator } from '../../backend/src/translate.js';
import { percentSaved } from '../src/billing/index.js';
import { isPastGrace, purgeDateOf } from '../src/deletion/index.js';
import { contactLink, legalDocument } from '../src/legal/index.js';

test('an account is erased 14 days after the request, and not a moment sooner', () => {
  const user = { deletionRequestedAt: '2027-02-20T18:45:00.000Z' };
  const purgeAt = new Date('2027-03-06T18:45:00.000Z');
  expect(purgeDateOf(user.deletionRequestedAt)).toEqual(purgeAt);
  expect([purgeAt - 1, purgeAt].map((now) => isPastGrace(user, new Date(now)))).toEqual([false, true]);
  expect(isPastGrace({ deletionRequestedAt: null }, purgeAt)).toBe(false);
});

const saving = (monthly, yearly) => {
  const offers = [
    { months: 12, priceInr: yearly },
    { months: 1, priceInr: monthly },
  ];
  return percentSaved(offers[0], offers);
};

test("an offer's saving is never overstated, and is out by less than one percent", () => {
  expect([saving(59, 499), saving(100, 960), saving(10, 500)]).toEqual([29, 20, 0]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 999 }), fc.integer({ min: 1, max: 9999 }), (monthly, yearly) => {
      const exact = (100 * Math.max(0, 12 * monthly - yearly)) / (12 * monthly);
      return saving(monthly, yearly) === Math.floor(exact);
    }),
  );
});

test.each([
  ['help@example.in', 'mailto:help@example.in'],
  ['A. Rao, Grievance Officer <Help@Example.in>, 98765 43210', 'mailto:help@example.in'],
  ['Write at https://example.in/help.', 'https://example.in/help'],
  ['A. Rao (+91 98765 43210), Pune 411001', 'tel:+919876543210'],
  ['12 MG Road, Pune 411001', null],
])('the contact "%s" opens %s', (contact, link) => {
  expect(contactLink(contact)).toBe(link);
});

test('a document leaves no gap where the operator is not known or not set', () => {
  const contactOf = (setup) => legalDocument('privacy', translator('en'), setup).sections.at(-1).paragraphs;
  expect(contactOf(null)[0]).toContain('once you are online');
  expect(contactOf({ operatorName: null, grievanceContact: null })).toEqual([
    expect.stringContaining('You can report'),
  ]);
});
