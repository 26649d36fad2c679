import { odometerIn, RECORD_TYPES, tableOf } from '@pahiya/core/records';
import { fieldsForgetting, opsKeepingOne, readInviteCode, sameFillsIn } from '@pahiya/core/sharing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test('only these types are shared, and a private one names nothing shared but its vehicle', () => {
  const shared = Object.keys(RECORD_TYPES).filter((type) => RECORD_TYPES[type].shared);
  expect(shared.toSorted().join(' ')).toBe(
    'buildEntry drive expense freeCharge maintenanceEvent paper paperCopy reading reminder vehicle vehicleMember',
  );
  const intoShared = Object.values(RECORD_TYPES)
    .flatMap((type) => (type.shared ? [] : type.links))
    .filter(({ to }) => shared.includes(to));
  expect(new Set(intoShared.map(({ field }) => field))).toEqual(new Set(['vehicleId']));
});

test.each([
  ['7kq4m x92td', '7KQ4M-X92TD'],
  ['OIL4M–X92TD.', '0114M-X92TD'],
  ['Join my Swift: https://pahiya.example/app/join?code=7KQ4M-X92TD\nOr type it', '7KQ4M-X92TD'],
  ['7KQ4M-X92T', null],
])('the invite code in %j is %s', (typed, code) => expect(readInviteCode(typed)).toBe(code));

describe('two people’s fills', () => {
  const vehicleMember = tableOf([{ id: 'a', vehicleId: 'car', userId: 'asha', isOwner: true }]);
  const common = { vehicleId: 'car', ownerId: 'asha', category: 'fuel', amountInr: 2000, date: '2027-01-07' };
  const fill = (loggedBy, createdAt, fields) => ({
    ...common,
    id: loggedBy + createdAt,
    loggedBy,
    createdAt,
    ...fields,
  });
  const askedOf = (userId, ...fills) => sameFillsIn({ vehicleMember, expense: tableOf(fills) }, userId, '2027-01-08');

  test.each([
    ['one amount on one day', {}, {}, true],
    ['one amount on two days', {}, { date: '2027-01-08' }, false],
    [
      'one reading, typed a day late and rounded',
      { odometerKm: 900 },
      { odometerKm: 901, amountInr: 1950, date: '2027-01-08' },
      true,
    ],
    ['two shifts of an auto', { odometerKm: 900 }, { odometerKm: 1020 }, false],
    ['petrol and gas at one stop', { fuelType: 'petrol' }, { fuelType: 'cng' }, false],
    ['a pair that was answered', {}, { isSeparate: true }, false],
  ])('%s', (_, one, other, isAsked) => {
    expect(Boolean(askedOf('ravi', fill('asha', '1', one), fill('ravi', '2', other)))).toBe(isAsked);
  });

  test('the fill that is kept takes the reading and litres that only the other had', () => {
    const details = { odometerKm: 10_100, quantity: 20, fullTank: true };
    const keeping = (...pair) => ({ ...pair[0], ...opsKeepingOne(pair[0], pair, 'asha')[1].set });
    expect(keeping(fill('asha', '1'), fill('ravi', '2', details))).toMatchObject(details);
    const own = { odometerKm: 10_101, quantity: 19, fullTank: false };
    expect(keeping(fill('asha', '1', own), fill('ravi', '2', details))).toMatchObject(own);
  });

  test('a member is not offered to delete the only one with a reading, and the owner is asked', () => {
    const fills = [fill('asha', '1'), fill('ravi', '2', { odometerKm: 10_100 })];
    expect([askedOf('ravi', ...fills), askedOf('asha', ...fills)]).toEqual([undefined, fills]);
  });

  test('two members are never both offered to delete their own', () => {
    const fills = [fill('meera', '1'), fill('ravi', '2')];
    expect(askedOf('meera', ...fills)).toBeUndefined();
    const pair = askedOf('ravi', ...fills);
    expect(pair.map((one) => opsKeepingOne(one, pair, 'ravi'))).toEqual([
      [{ type: 'expense', id: 'ravi2', delete: true }],
      null,
    ]);
  });
});

test('forgetting a member never moves the odometer', () => {
  const at = (minutes) => new Date(Date.UTC(2027, 0, 5, 0, minutes, 0, minutes % 997)).toISOString();
  const event = fc.record({
    isDrive: fc.boolean(),
    loggedBy: fc.constantFrom('asha', 'ravi'),
    start: fc.nat(3000),
    minutes: fc.integer({ min: 1, max: 600 }),
  });
  // A drive goes at a kilometre a minute, so that no part of one falls on a half.
  const entryOf = ({ isDrive, loggedBy, start, minutes }, index) => {
    const fields = isDrive
      ? { tripId: `t${index}`, startedAt: at(start), endedAt: at(start + minutes), distanceKm: minutes, progress: [] }
      : { odometerAt: at(start), odometerKm: 1000 + start };
    return {
      type: isDrive ? 'drive' : 'reading',
      record: { id: `${index}`, vehicleId: 'car', loggedBy, createdAt: at(start), ...fields },
    };
  };
  function kmOf(entries) {
    const table = (type) => tableOf(entries.filter((one) => one.type === type).map(({ record }) => record));
    return odometerIn({ vehicle: tableOf([{ id: 'car' }]), drive: table('drive'), reading: table('reading') }, 'car')
      .km;
  }
  fc.assert(
    fc.property(fc.array(event), (events) => {
      const entries = events.map(entryOf);
      const changes = tableOf(fieldsForgetting(entries, 'ravi'));
      const after = entries.map(({ type, record }) => ({
        type,
        record: { ...record, ...changes.get(record.id)?.fields },
      }));
      expect(JSON.stringify(after)).not.toContain('ravi');
      expect(kmOf(after)).toBe(kmOf(entries));
    }),
  );
});
