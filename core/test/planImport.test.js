import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planImport, readLogbook, undoImport } from '@pahiya/core/logbooks';
import { sumInr } from '@pahiya/core/money';
import { applyOps, checkOp, odometerIn, recordsOf } from '@pahiya/core/records';
import { FUELIO } from '../../test/support/logbooks.js';
import { SAMPLES } from '../../test/support/samples.js';

const vehicleId = randomUUID();
const moment = { now: '2027-01-07T06:00:00.000Z', today: '2027-01-07' };
const FUELIO_TOTAL = 5535.5;

function garage() {
  const usedIds = new Set();
  const self = {
    tables: {},
    all: (type) => recordsOf(self.tables[type]),
    total: () => sumInr(self.all('expense')),
    plan: (text) => planImport(readLogbook(text), { tables: self.tables, vehicleId, usedIds, ...moment }),
    add: (type, set, id = randomUUID()) => self.save([[{ type, id, set }]]),
    save(groups) {
      for (const ops of groups) {
        ops.forEach(({ id }) => usedIds.add(id));
        const check = (op) => checkOp(op, { before: self.tables[op.type]?.get(op.id), ...moment }).op;
        self.tables = applyOps(
          self.tables,
          ops.map((op) => (op.delete ? op : check(op))),
        );
      }
      return groups;
    },
  };
  self.add('vehicle', SAMPLES.vehicle(), vehicleId);
  return self;
}

const idsOf = (groups) => groups.flat().map(({ id }) => id);

test('a service counts once in spending, and the odometer follows', () => {
  const phone = garage();
  const plan = phone.plan(FUELIO);
  phone.save(plan.groups);
  const [service] = phone.all('maintenanceEvent');
  expect(phone.tables.expense.get(service.expenseId)).toMatchObject({ amountInr: 2400, maintenanceId: service.id });
  expect([phone.total(), sumInr(plan.expenses)]).toEqual([FUELIO_TOTAL, FUELIO_TOTAL]);
  expect([odometerIn(phone.tables, vehicleId).km, plan.odometer]).toEqual([20480, { fromKm: 0, toKm: 20480 }]);
});

test.each([0, 1, 2, 3, 4, 5, 6, 7])(
  'an import that stopped after %i entries is finished by the next, with the same ids',
  (count) => {
    const phone = garage();
    const { groups } = phone.plan(FUELIO);
    phone.save(groups.slice(0, count));
    const rest = phone.plan(FUELIO);
    expect([rest.alreadyThere, idsOf(rest.groups)]).toEqual([count, idsOf(groups.slice(count))]);
  },
);

test('a toll that was typed in stands for one of two equal rows', () => {
  const phone = garage();
  phone.add('expense', { vehicleId, category: 'toll', amountInr: 100, date: '2026-03-20' });
  phone.add('expense', { vehicleId, category: 'fuel', amountInr: 780, date: '2026-03-18' });
  expect(phone.save(phone.plan(FUELIO).groups)).toHaveLength(5);
  expect([phone.total(), phone.plan(FUELIO).groups]).toEqual([FUELIO_TOTAL, []]);
});

test('a row that was imported and then corrected does not come back', () => {
  const phone = garage();
  const [[first]] = phone.save(phone.plan(FUELIO).groups);
  phone.add('expense', { amountInr: 999 }, first.id);
  expect(phone.plan(FUELIO).groups).toEqual([]);
});

test('rows that were deleted import again under new ids', () => {
  const phone = garage();
  const first = phone.save(phone.plan(FUELIO).groups);
  phone.save(undoImport(first));
  expect([phone.all('expense'), phone.all('maintenanceEvent')]).toEqual([[], []]);
  const second = phone.save(phone.plan(FUELIO).groups);
  expect([phone.total(), new Set(idsOf([...first, ...second])).size]).toEqual([FUELIO_TOTAL, 16]);
});

test('a service takes the bill that is already there, and undoing leaves that bill', () => {
  const phone = garage();
  phone.add('expense', { vehicleId, category: 'service', amountInr: 2400, date: '2026-03-21' });
  const groups = phone.save(phone.plan(FUELIO).groups);
  expect(phone.total()).toBe(FUELIO_TOTAL);
  phone.save(undoImport(groups));
  expect(phone.all('expense')).toMatchObject([{ amountInr: 2400, maintenanceId: null }]);
});

test('a row dated in the future is left out', () => {
  const { groups, skipped } = garage().plan('Date,Toll\n15/01/2026,50\n15/01/2062,50');
  expect([groups.length, skipped]).toEqual([1, [{ line: 3, reason: 'future', value: '2062-01-15' }]]);
});

test('of two equal rows one is corrected, and neither the old file nor a new export adds anything', () => {
  const own = garage();
  const tolls = (...amounts) =>
    ['Date,Category,Amount', ...amounts.map((amount) => `2026-03-20,Toll,${amount}`)].join('\n');
  own.save(own.plan(tolls(100, 100)).groups);
  own.add('expense', { amountInr: 150 }, own.all('expense')[0].id);
  expect(own.plan(tolls(100, 100)).groups).toEqual([]);
  expect(own.plan(tolls(150, 100)).groups).toEqual([]);
  expect(own.plan(tolls(100, 100, 150)).expenses).toMatchObject([{ amountInr: 150 }]);
});
