// While a change is stopped, its owner goes on working, and so does the other phone.
import { buildEntryOps } from '@pahiya/core/buildLog';
import { derivedId } from '@pahiya/core/records';
import { describe, expect, test } from 'vitest';
import { edit, erase, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { noNetwork } from './device.js';
import { chooseMine, statuses, syncAll, twoPhones, withRecord } from './twoPhones.js';

const server = useServer();

async function saveEach(phone, ...ops) {
  for (const op of ops) await phone.account.save([op]);
}

/** Adds a `third` vehicle on phone `one`, which the free plan refuses. The phone then loses its signal. */
async function overLimit(phones) {
  const third = make('vehicle', { odometerKm: 100 });
  await phones.owner.add('vehicle');
  await phones.one.account.save([third]);
  await syncAll(phones.one);
  phones.one.onRequest = noNetwork;
  return { ...phones, third };
}

async function upgrade({ owner, one }) {
  await server.ctx.db.user.update({ where: { id: owner.id }, data: { isPremium: true } });
  await one.account.retry(({ error }) => error.limit);
  await syncAll(one);
}

const withBill = () =>
  twoPhones(server, async (owner, vehicleId) => {
    const { id, date } = await owner.add('maintenanceEvent', { vehicleId, costInr: 1800 });
    const bill = { id: derivedId(id, 'expense'), vehicleId, date, amountInr: 1800, maintenanceId: id };
    await owner.add('expense', bill);
    return { service: { type: 'maintenanceEvent', id }, bill: { type: 'expense', id: bill.id } };
  });

/** Syncs a phone that is killed at its `nth` write, and again once it is reopened. Gives whether it was killed. */
async function syncThroughKill(phone, owner, nth) {
  let writes = 0;
  phone.onWrite = (write, kill) => {
    if ((writes += 1) !== nth) return write();
    kill();
    throw new Error('Killed');
  };
  await syncAll(phone);
  const wasKilled = writes >= nth;
  phone.onWrite = (write) => write();
  await syncAll(await phone.launch(owner));
  return wasKilled;
}

describe('a deletion that is in question', () => {
  async function asked() {
    const phones = await twoPhones(server);
    const fine = await phones.owner.add('expense', { vehicleId: phones.vehicleId });
    await phones.one.account.save([erase(phones.car)]);
    await syncAll(phones.one);
    return { ...phones, fine };
  }

  test('never goes ahead unanswered, since its owner may have gone on using the vehicle', async () => {
    const { one, owner, vehicleId, fine } = await asked();
    await one.account.save([make('expense', { vehicleId, amountInr: 3000 })]);
    await syncAll(one);
    await owner.delete(`/expenses/${fine.id}`);
    await syncAll(one);
    expect([statuses(one), one.records('expense')]).toMatchObject([['wouldDelete'], [{ amountInr: 3000 }]]);
  });

  test('does not take an entry that is moved to its vehicle afterwards', async () => {
    const phones = await overLimit(await twoPhones(server));
    const { one, owner, car, vehicleId, third } = phones;
    const toll = make('expense', { vehicleId: third.id, amountInr: 85 });
    await owner.add('reminder', { vehicleId });
    await saveEach(one, toll, erase(car));
    await syncAll(one);
    await saveEach(one, edit(toll, { vehicleId }));
    await syncAll(one);
    await upgrade(phones);
    expect([statuses(one), one.records('expense')]).toMatchObject([['wouldDelete'], [{ vehicleId, amountInr: 85 }]]);
  });

  test('needs no answer once the vehicle is deleted elsewhere', async () => {
    const { one, owner, vehicleId } = await asked();
    await owner.delete(`/vehicles/${vehicleId}`);
    await syncAll(one);
    expect(statuses(one)).toEqual([]);
  });
});

describe('a deletion that makes room for a refused vehicle', () => {
  test('keeps every reading typed on the new vehicle, and the last of two notes', async () => {
    const { one, car, record, third } = await overLimit(await withRecord(server, 'expense'));
    await saveEach(one, edit(record, { note: 'Khalapur' }), edit(record, { vehicleId: third.id, note: 'Urse' }));
    await saveEach(one, edit(third, { odometerKm: 200 }), erase(car));
    await syncAll(one);
    expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ note: 'Urse' }]]);
    const readings = one.records('reading').filter(({ vehicleId }) => vehicleId === third.id);
    expect(readings.map(({ odometerKm }) => odometerKm).sort()).toEqual([100, 200]);
  });

  test('does not overtake an earlier change that a slow link has yet to send', async () => {
    const { one, car, record, third } = await overLimit(await withRecord(server, 'expense'));
    one.onRequest = async (send) => {
      one.onRequest = (next) => next();
      await saveEach(one, edit(record, { note: 'Khalapur' }), edit(record, { vehicleId: third.id, note: 'Urse' }));
      await saveEach(one, erase(car));
      return send();
    };
    await one.account.sync();
    expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ note: 'Urse' }]]);
  });

  test('keeps the last of two notes wherever the app is killed', async () => {
    for (let nth = 1, wasKilled = true; wasKilled; nth += 1) {
      const { one, owner, car, record, third } = await overLimit(await withRecord(server, 'expense'));
      await saveEach(one, edit(record, { vehicleId: third.id, note: 'Khalapur' }));
      await saveEach(one, edit(record, { vehicleId: third.id, note: 'Urse' }), erase(car));
      wasKilled = await syncThroughKill(one, owner, nth);
      expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ note: 'Urse' }]]);
    }
  });
});

test('a refused vehicle that is then deleted stays deleted wherever the app is killed', async () => {
  for (let nth = 1, wasKilled = true; wasKilled; nth += 1) {
    const { one, owner, third } = await overLimit(await twoPhones(server));
    await saveEach(one, erase(third));
    wasKilled = await syncThroughKill(one, owner, nth);
    expect([statuses(one), one.records('vehicle').length]).toEqual([[], 2]);
  }
});

test("a service's cost does not overtake an earlier amount typed on its bill", async () => {
  const phones = await overLimit(await withBill());
  const { one, service, bill, third } = phones;
  await saveEach(one, edit(bill, { vehicleId: third.id, amountInr: 1900 }), edit(service, { costInr: 2000 }));
  await syncAll(one);
  await upgrade(phones);
  expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ amountInr: 2000 }]]);
});

test('a bill that is brought back for its note takes the cost that its service has by then', async () => {
  const { one, other, service, bill } = await withBill();
  await saveEach(one, edit(bill, { note: 'Paid by UPI' }));
  await saveEach(other, erase(bill), edit(service, { costInr: 2000 }));
  await syncAll(other, one);
  await chooseMine(one);
  await syncAll(one);
  expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ amountInr: 2000, note: 'Paid by UPI' }]]);
});

test('a bill that had to wait does not bring back a cost that its author has since corrected', async () => {
  const { one, other, record, vehicleId } = await withRecord(server, 'buildEntry');
  const logCost = (phone, costInr, logAsExpense = true) =>
    phone.account.save(buildEntryOps(phone.state().tables, { id: record.id, set: { costInr }, logAsExpense }));
  await logCost(other, 4500);
  await logCost(other, null, false);
  await logCost(one, 4800);
  await syncAll(other, one);
  await logCost(one, 5000, false);
  await syncAll(one);
  await chooseMine(one);
  await syncAll(one);
  expect([statuses(one), one.records('expense')]).toMatchObject([[], [{ vehicleId, amountInr: 5000 }]]);
});

test("an amount typed on a bill that has been made again does not replace its service's unseen cost", async () => {
  const { one, other, service, bill, vehicleId } = await withBill();
  await saveEach(one, edit(bill, { amountInr: 1900 }));
  const again = { ...make('expense', { vehicleId, amountInr: 2000, maintenanceId: service.id }), id: bill.id };
  await saveEach(other, erase(bill), edit(service, { costInr: 2000 }), { ...again, suggested: 'all' });
  await syncAll(other, one);
  expect([statuses(one), one.records('expense')]).toMatchObject([['editedElsewhere'], [{ amountInr: 2000 }]]);
});

test('a form does not count as having shown what a stopped change hid, however many syncs it stays open for', async () => {
  const phones = await overLimit(await withRecord(server, 'expense'));
  const { one, owner, record, third, vehicleId } = phones;
  await saveEach(one, edit(record, { vehicleId: third.id, note: 'Khalapur' }));
  await owner.patch(`/expenses/${record.id}`, { note: 'Talegaon' });
  await syncAll(one);
  const view = one.state();
  await owner.add('reminder', { vehicleId });
  await syncAll(one);
  await one.account.save([edit(record, { note: 'Khalapur plaza' })], { view });
  await upgrade(phones);
  expect([statuses(one), one.records('expense')]).toMatchObject([['editedElsewhere'], [{ note: 'Talegaon' }]]);
});

test('bringing a vehicle back for an entry does not overwrite what was typed on that entry meanwhile', async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  const bike = await owner.add('vehicle');
  await syncAll(one);
  await owner.delete(`/vehicles/${bike.id}`);
  await saveEach(one, edit(record, { vehicleId: bike.id, note: 'Khalapur' }));
  await syncAll(one);
  await owner.patch(`/expenses/${record.id}`, { note: 'Talegaon' });
  await syncAll(one);
  await chooseMine(one);
  await syncAll(one);
  expect(statuses(one)).toEqual(['editedElsewhere']);
  expect(one.records('expense')).toMatchObject([{ vehicleId: bike.id, note: 'Talegaon' }]);
});

test('an entry shows on a vehicle as soon as that is brought back, so that no one deletes it unawares', async () => {
  const { one, owner, record, vehicleId } = await withRecord(server, 'expense');
  const bike = await owner.add('vehicle');
  await syncAll(one);
  one.onRequest = noNetwork;
  await owner.delete(`/vehicles/${bike.id}`);
  await saveEach(one, make('reminder', { vehicleId: bike.id }), edit(record, { vehicleId: bike.id }));
  await syncAll(one);
  expect(one.records('expense')).toMatchObject([{ vehicleId }]);
  one.onRequest = noNetwork;
  await chooseMine(one);
  expect(one.records('expense')).toMatchObject([{ vehicleId: bike.id }]);
});

test('only the last of two values is in question, even while something else can still be undone', async () => {
  const { one, owner, car, record } = await withRecord(server, 'expense');
  await saveEach(one, edit(record, { note: 'Khalapur' }), edit(record, { note: 'Urse' }));
  await one.account.save([edit(car, { variant: 'ZXi' })], { undoable: true });
  await owner.patch(`/expenses/${record.id}`, { note: 'Talegaon' });
  await syncAll(one);
  expect(one.state().changes.filter(({ error }) => error)).toMatchObject([{ ops: [{ set: { note: 'Urse' } }] }]);
});

test('a question about an entry outlasts a vehicle that the entry never reached', async () => {
  const phones = await withRecord(server, 'expense');
  const { one, owner, record } = phones;
  await upgrade(phones);
  const bike = { ...(await owner.add('vehicle')), type: 'vehicle' };
  const auto = await owner.add('vehicle');
  await syncAll(one);
  one.onRequest = noNetwork;
  await saveEach(one, edit(record, { vehicleId: bike.id }), edit(record, { note: 'Khalapur' }));
  await owner.patch(`/expenses/${record.id}`, { vehicleId: auto.id, note: 'Talegaon' });
  await syncAll(one);
  await saveEach(one, erase(bike));
  await syncAll(one);
  expect(one.state().changes.at(-1)).toMatchObject({ ops: [{ set: { note: 'Khalapur' } }] });
});

test("a phone is not asked about an edit that its own deletion of the record's vehicle overtook", async () => {
  const { one, owner, car, record, vehicleId } = await withRecord(server, 'expense');
  for (const name of ['Goa', 'Leh', 'Ooty']) await owner.add('album', { name });
  await one.account.save([make('album'), edit(record, { note: 'Khalapur' })]);
  await saveEach(one, edit(record, { amountInr: 150 }));
  await syncAll(one);
  await saveEach(one, erase(car));
  await syncAll(one);
  expect(statuses(one)).toEqual(['premiumRequired']);
  await owner.get(`/vehicles/${vehicleId}`).expect(404);
});

test('one change that moves an entry and deletes where it went cannot take an unseen edit', async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  const bike = { ...(await owner.add('vehicle')), type: 'vehicle' };
  await syncAll(one);
  await owner.patch(`/expenses/${record.id}`, { note: 'Talegaon' });
  await one.account.save([edit(record, { vehicleId: bike.id }), erase(bike)]);
  await syncAll(one);
  expect([statuses(one), one.records('expense')]).toMatchObject([['wouldDelete'], [{ note: 'Talegaon' }]]);
});
