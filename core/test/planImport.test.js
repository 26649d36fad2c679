import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  mileageAfterImport,
  planImport,
  readLogbook,
  readMessages,
  rowsLike,
  tallyOf,
  undoImport,
  vehicleNamed,
  withChoice,
} from '@pahiya/core/logbooks';
import { sumInr } from '@pahiya/core/money';
import { applyOps, checkOp, odometerIn, recordsOf } from '@pahiya/core/records';
import { importFile } from '../../test/support/imports.js';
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
    planOf: (logbook) => planImport(logbook, { tables: self.tables, vehicleId, usedIds, ...moment }),
    plan: (text) => self.planOf(readLogbook(String(text))),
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
  expect([phone.total(), phone.all('maintenanceEvent').length]).toEqual([FUELIO_TOTAL, 1]);
  phone.save(undoImport(groups));
  expect(phone.all('expense')).toMatchObject([{ amountInr: 2400, maintenanceId: null }]);
});

const OWN_EXPORT = {
  expenses: [
    'Date,Vehicle,Category,Amount (INR),Odometer (km),Fuel,Quantity (L or kg or kWh),Full tank,Missed a fill,Trip estimate,Note',
    '2026-03-01,Swift,Service,2400,,,,,,,Paid by card',
    '2026-04-01,Swift,Service,900,,,,,,,Sai Motors',
    '2026-05-01,Swift,Service,700,21000,,,,,,',
    '2026-06-01,Swift,Service,500,,,,,,,Polish',
  ],
  services: [
    'Date,Vehicle,Work done,Cost (INR),Logged as expense,Odometer (km),Workshop,Notes',
    '2026-03-01,Swift,Oil change,2400,Yes,20000,Sai Motors,',
    '2026-04-01,Swift,Battery,900,Yes,,Sai Motors,',
    '2026-05-01,Swift,Clutch,700,Yes,,Sai Motors,',
    '2026-06-01,Swift,Other,500,Yes,,,Polish',
  ],
};
const planOwn = (phone, sheet) => phone.plan(OWN_EXPORT[sheet].join('\n'));

test.each([
  ['expenses', 'services'],
  ['services', 'expenses'],
])("our own export's %s and then its %s give each bill once, as it was", (first, second) => {
  const phone = garage();
  phone.save(planOwn(phone, first).groups);
  const plan = planOwn(phone, second);
  phone.save(plan.groups);
  const bills = phone.all('maintenanceEvent').map(({ expenseId }) => phone.tables.expense.get(expenseId));
  expect(bills).toMatchObject([
    { category: 'service', amountInr: 2400, note: 'Paid by card' },
    { category: 'service', amountInr: 900, note: 'Sai Motors' },
    { category: 'service', amountInr: 700, note: null, odometerKm: 21_000 },
    { category: 'service', amountInr: 500, note: 'Polish' },
  ]);
  expect([phone.total(), tallyOf(plan.rows).spentInr]).toEqual([4500, 0]);
  expect([plan.odometer.toKm, odometerIn(phone.tables, vehicleId).km]).toEqual([21_000, 21_000]);
  expect([first, second].flatMap((sheet) => planOwn(phone, sheet).groups)).toEqual([]);
});

test("an export's expenses leave a note that was typed since, and undoing them leaves the bills", () => {
  const phone = garage();
  const notes = () => phone.all('expense').map(({ note }) => note);
  phone.save(planOwn(phone, 'services').groups);
  phone.add('expense', { note: 'Paid in cash' }, phone.all('expense')[0].id);
  const groups = phone.save(planOwn(phone, 'expenses').groups);
  expect(notes()).toEqual(['Paid in cash', 'Sai Motors', null, 'Polish']);
  phone.save(undoImport(groups));
  expect(notes()).toEqual(['Paid in cash', 'Sai Motors', 'Sai Motors', null]);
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

const reasonsIn = ({ rows }) => rows.map(({ reason }) => reason);
const DIARY =
  'Date,Item,Amount,Odometer\n13/03/2026,Petrol,500,1000\n15/03/2026,Toll,85,\n20/03/2026,Oil change,900,1200';

test.each([
  ['500', '550', 0],
  ['1000', '1010', 0],
  ['13/03', '14/03', 0],
  ['85', '185', 1],
  ['15/03', '16/03', 1],
  ['Toll', 'Parking', 1],
  ['900', '950', 2],
])('a sheet imported again with %s corrected to %s has a twin, which the owner may tick', (from, to, index) => {
  const phone = garage();
  phone.save(phone.plan(DIARY).groups);
  const logbook = readLogbook(DIARY.replace(from, to));
  const { rows, groups } = phone.planOf(logbook);
  expect([groups, rows[index].reason]).toEqual([[], 'twin']);
  expect(phone.planOf({ ...logbook, rows: withChoice(rows, [rows[index]], { isTicked: true }) }).groups).toHaveLength(
    1,
  );
});

test('a sheet that has only grown has no twins', () => {
  const phone = garage();
  phone.save(phone.plan(DIARY).groups);
  expect(phone.plan(`${DIARY}\n21/03/2026,Toll,85,\n22/03/2026,Petrol,500,1300`).groups).toHaveLength(2);
});

test("each toll goes to its plate's vehicle, and a stranger's is left out", () => {
  const phone = garage();
  phone.add('vehicle', { plate: 'MH12AB0002' }, vehicleId);
  expect(reasonsIn(phone.plan(importFile('fastag-axis.csv')))).toEqual(['otherVehicle', 'recharge', null]);
  const otherId = randomUUID();
  phone.add('vehicle', { ...SAMPLES.vehicle(), plate: 'MH12AB0001' }, otherId);
  expect(phone.plan(importFile('fastag-axis.csv')).expenses).toMatchObject([
    { vehicleId, amountInr: 40 },
    { vehicleId: otherId, amountInr: 85 },
  ]);
});

test('messages and statements that overlap add each toll once, and the way back is another toll', () => {
  const phone = garage();
  const paste = (time) =>
    phone.planOf(readMessages(`Rs.85 paid at Sample Ghat on 15-03-2026 ${time} with FASTag`, moment));
  phone.save(paste('18:30').groups);
  phone.save(paste('09:12').groups);
  for (const name of ['icici', 'idfc', 'one-amount', 'paytm-tag'])
    phone.save(phone.plan(importFile(`fastag-${name}.csv`)).groups);
  expect(phone.total()).toBe(85 + 85 + 40);
});

test('rows given another kind are saved as it, and do not come back', () => {
  const phone = garage();
  const logbook = readLogbook(
    'Date,Item,Amount\n13/03/2026,Water service 1,300\n20/03/2026,Water service 2,300\n21/03/2026,Service,900',
  );
  const rows = withChoice(logbook.rows, rowsLike(logbook.rows, logbook.rows[0]), { kind: 'washing' });
  phone.save(phone.planOf({ ...logbook, rows }).groups);
  expect(phone.all('expense').map(({ category }) => category)).toEqual(['washing', 'washing', 'service']);
  expect(phone.planOf(logbook).groups).toEqual([]);
});

test("each tank's distance runs on from the vehicle's own reading", () => {
  const phone = garage();
  phone.save(phone.plan('Date,Odometer\n2026-02-20,50000').groups);
  phone.save(phone.plan(importFile('trip-meter.csv')).groups);
  expect(odometerIn(phone.tables, vehicleId).km).toBe(50_000 + 420 + 450 + 375);
  expect(phone.plan(importFile('trip-meter.csv')).groups).toEqual([]);
});

test("a file's name for a vehicle finds it in the garage", () => {
  const vehicles = [
    { make: 'Maruti Suzuki', model: 'Swift' },
    { make: 'Maruti Suzuki', model: 'Wagon R', plate: 'DL1CA1234' },
  ];
  const names = ['Maruti Suzuki Swift', 'my wagonr', 'DL 01 CA 1234', 'Maruti Suzuki Alto'];
  expect(names.map((name) => vehicleNamed(name, vehicles)?.model)).toEqual(['Swift', 'Wagon R', 'Wagon R', undefined]);
});

test('earnings, an EMI and a purchase price each go to a private record, once, and can be taken back', () => {
  const phone = garage();
  const sheet =
    'Date,What,Amount\n10/3/26,Purchase price,1250000\n13/3/26,Fares,1290\n13/3/26,EMI,9500\n13/3/26,CNG,300';
  const groups = phone.save(phone.plan(sheet).groups);
  const types = ['ownership', 'earning', 'fixedPayment', 'expense'];
  expect(types.map(phone.all)).toMatchObject([
    [{ boughtOn: '2026-03-10', purchaseInr: 1_250_000 }],
    [{ amountInr: 1290 }],
    [{ category: 'emi', amountInr: 9500 }],
    [{ category: 'fuel', amountInr: 300 }],
  ]);
  expect(phone.plan(sheet)).toMatchObject({ groups: [], alreadyThere: 4 });
  phone.save(undoImport(groups));
  expect(types.flatMap(phone.all)).toEqual([]);
});

test('the preview’s mileage runs across a replaced meter', () => {
  const book = garage();
  book.add('reading', { vehicleId, oldMeterKm: 50_500, odometerKm: 0, odometerAt: '2026-03-20T06:00:00.000Z' });
  const plan = book.plan(
    [
      'Date,Odometer,Litres,Amount,Full Tank',
      '2026-03-01,50000,20,2000,Yes',
      '2026-03-14,50300,20,2000,Yes',
      '2026-03-27,160,20,2000,Yes',
      '2026-04-14,460,20,2000,Yes',
    ].join('\n'),
  );
  // 500 km on the old meter and 460 on the new, on 60 litres.
  expect(mileageAfterImport(plan.vehicles[0], book.tables, moment.today)).toMatchObject({
    kmPerUnit: 16,
    fullTanks: 4,
  });
});
