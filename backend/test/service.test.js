import { randomUUID } from 'node:crypto';
import { indiaDay } from '@pahiya/core/dates';
import { serviceOps } from '@pahiya/core/maintenance';
import { checkOp } from '@pahiya/core/records';
import { renewalOps } from '@pahiya/core/reminders';
import { expect, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const HALF_YEARLY = { everyMonths: 6, everyKm: 5000 };
const moment = () => ({ now: new Date().toISOString(), today: indiaDay(new Date()), newId: randomUUID });
const listOf = async (owner, path) => (await owner.get(path).expect(200)).body.items;
const openReminders = async (owner) => (await listOf(owner, '/reminders')).filter(({ status }) => status !== 'done');

/** A phone that has pulled everything once, and sends what is worked out from those records. */
async function phoneOf(owner) {
  const { records, cursor: seen } = (await owner.post('/sync', { cursor: 0, changes: [] })).body;
  const device = randomUUID();
  const tables = {};
  for (const { type, id, data } of records) if (data) (tables[type] ??= new Map()).set(id, { ...data, id });

  async function send(given) {
    const ops = given.map((op) =>
      op.delete ? op : checkOp(op, { before: tables[op.type]?.get(op.id), ...moment() }).op,
    );
    const { results } = (await owner.post('/sync', { cursor: 0, changes: [{ id: randomUUID(), ops, device, seen }] }))
      .body;
    expect(results).toMatchObject([{ status: 'applied' }]);
    return ops[0].id;
  }
  return { send, visit: (visit) => send(serviceOps(tables, { repeats: {}, ...visit }, moment())) };
}

async function ownerWithReminder(fields) {
  const owner = await server.signUp();
  const vehicle = await owner.add('vehicle');
  const reminder = await owner.add('reminder', { vehicleId: vehicle.id, ...HALF_YEARLY, ...fields });
  const done = {
    reminderId: reminder.id,
    jobs: ['oilChange'],
    set: { vehicleId: vehicle.id, date: '2026-08-31', odometerKm: 15_000, costInr: 1200 },
    logAsExpense: true,
    repeats: { oilChange: HALF_YEARLY },
  };
  return { owner, vehicle, reminder, done };
}

test('two offline phones that mark one reminder done make one service, one expense and one next reminder', async () => {
  const { owner, done } = await ownerWithReminder();
  for (const phone of [await phoneOf(owner), await phoneOf(owner)]) await phone.visit(done);
  const bills = await listOf(owner, '/expenses');
  expect(bills).toMatchObject([{ amountInr: 1200 }]);
  expect(await listOf(owner, '/maintenance')).toMatchObject([{ expenseId: bills[0].id }]);
  expect(await openReminders(owner)).toMatchObject([{ dueOdometerKm: 20_000 }]);
});

test('the bill survives when the second phone marks it done with no cost', async () => {
  const { owner, done } = await ownerWithReminder();
  const [first, second] = [await phoneOf(owner), await phoneOf(owner)];
  const id = await first.visit(done);
  await second.visit({ ...done, set: { ...done.set, costInr: null } });
  expect(await listOf(owner, '/expenses')).toMatchObject([{ amountInr: 1200, maintenanceId: id }]);

  await (await phoneOf(owner)).visit({ id, set: { notes: 'Filter too' }, logAsExpense: true });
  const [bill] = await listOf(owner, '/expenses');
  expect(await listOf(owner, '/maintenance')).toMatchObject([{ costInr: 1200, expenseId: bill.id }]);
});

test('two offline phones that renew one paper make one expense and one next reminder', async () => {
  const { owner, vehicle, reminder } = await ownerWithReminder({ type: 'insurance', dueDate: '2026-11-03' });
  const renewal = { date: '2026-10-08', validUntil: '2027-11-03', amountInr: 8200 };
  for (const phone of [await phoneOf(owner), await phoneOf(owner)]) {
    await phone.send(renewalOps(reminder, vehicle, renewal, moment().now));
  }
  expect(await listOf(owner, '/expenses')).toMatchObject([{ category: 'insurance', amountInr: 8200 }]);
  expect(await openReminders(owner)).toMatchObject([{ dueDate: '2027-11-03' }]);
});

test('"log as expense" can be switched off and on again', async () => {
  const { owner, done } = await ownerWithReminder();
  const id = await (await phoneOf(owner)).visit(done);
  for (const logAsExpense of [false, true]) {
    await (await phoneOf(owner)).visit({ id, logAsExpense });
    expect(await listOf(owner, '/expenses')).toHaveLength(Number(logAsExpense));
  }
});

test('over REST too, the next reminder follows a correction of its service', async () => {
  const { owner, done } = await ownerWithReminder();
  const id = await (await phoneOf(owner)).visit(done);
  await owner.patch(`/maintenance/${id}`, { odometerKm: 10_500 }).expect(200);
  expect(await openReminders(owner)).toMatchObject([{ dueDate: '2027-02-28', dueOdometerKm: 15_500 }]);
});

test('a reminder needs a target, and a paper needs a date', async () => {
  const { owner, vehicle } = await ownerWithReminder();
  for (const fields of [{ type: 'battery' }, { type: 'puc', dueOdometerKm: 500 }]) {
    const { body } = await owner.post('/reminders', { vehicleId: vehicle.id, ...fields }).expect(400);
    expect(Object.keys(body.error.fields)).toEqual(['dueDate']);
  }
});

test('a service that is added over REST settles its reminder, and deleting it brings that back', async () => {
  const { owner, vehicle } = await ownerWithReminder();
  for (let round = 0; round < 2; round += 1) {
    const { id } = await owner.add('maintenanceEvent', { vehicleId: vehicle.id, odometerKm: 9800 });
    expect(await openReminders(owner)).toMatchObject([{ dueOdometerKm: 14_800, maintenanceId: id }]);
    await owner.delete(`/maintenance/${id}`).expect(204);
    expect(await openReminders(owner)).toMatchObject([{ dueOdometerKm: 10_000 }]);
  }
});

test('two offline phones that each add an oil reminder leave one open, the one made later', async () => {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle');
  const made = [
    { phone: await phoneOf(owner), dueOdometerKm: 12_000, createdAt: '2026-05-02T06:00:00.000Z' },
    { phone: await phoneOf(owner), dueOdometerKm: 10_000, createdAt: '2026-05-01T06:00:00.000Z' },
  ];
  for (const { phone, ...fields } of made) {
    await phone.send([{ type: 'reminder', id: randomUUID(), set: { vehicleId, type: 'oilChange', ...fields } }]);
  }
  expect(await openReminders(owner)).toMatchObject([{ dueOdometerKm: 12_000 }]);
});

test('a bill’s corrected date moves its service’s estimated kilometres, over REST and sync alike', async () => {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 20_000 });
  await owner.add('expense', { vehicleId, date: '2025-03-01', odometerKm: 10_000 });
  await owner.add('expense', { vehicleId, date: '2025-03-11', odometerKm: 11_000 });
  const visit = { vehicleId, date: '2025-03-10' };
  const service = await owner.add('maintenanceEvent', {
    ...visit,
    odometerKm: null,
    estimatedKm: 10_900,
    costInr: 1200,
  });
  const bill = await owner.add('expense', {
    ...visit,
    category: 'service',
    amountInr: 1200,
    maintenanceId: service.id,
  });

  await owner.patch(`/expenses/${bill.id}`, { date: '2025-03-06' }).expect(200);
  expect(await listOf(owner, '/maintenance')).toMatchObject([{ date: '2025-03-06', estimatedKm: 10_500 }]);
  await (await phoneOf(owner)).send([{ type: 'expense', id: bill.id, set: { date: '2025-03-03' } }]);
  expect(await listOf(owner, '/maintenance')).toMatchObject([{ date: '2025-03-03', estimatedKm: 10_200 }]);
});
