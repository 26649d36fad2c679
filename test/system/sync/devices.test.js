import { randomUUID } from 'node:crypto';
import { buildEntryOps } from '@pahiya/core/buildLog';
import { odometerIn } from '@pahiya/core/records';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { expect, test } from 'vitest';
import { opsMovedTo } from '../../../mobile-app/src/offline/conflicts.js';
import { edit, erase, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { foreignReply, noNetwork, shownOn } from './device.js';
import { storedOn } from './serverRecords.js';
import { online, statuses, syncAll, twoPhones } from './twoPhones.js';

const server = useServer();

test('a trip whose reply is lost counts once', async () => {
  const { one, other, vehicleId } = await twoPhones(server);
  one.onRequest = (send) => send().then(noNetwork);
  await one.account.save([make('trip', { vehicleId, distanceKm: 20 })]);
  await one.account.sync();
  expect(statuses(one)).toEqual(['waiting']);
  await syncAll(one, other);
  expect([one, other].map((phone) => odometerIn(phone.state().tables, vehicleId).km)).toEqual([9020, 9020]);
});

test('₹500 changed to ₹550 while its creation is in flight is one record of ₹550, and never shows ₹500 again', async () => {
  const { one, owner, vehicleId } = await twoPhones(server);
  const expense = make('expense', { vehicleId, amountInr: 500 });
  const shown = new Set();
  one.onRequest = async (send) => {
    one.onRequest = online;
    await one.account.save([edit(expense, { amountInr: 550 })]);
    one.account.state.subscribe(() => shown.add(one.records('expense')[0].amountInr));
    return send();
  };
  await one.account.save([expense]);
  await one.account.sync();
  expect((await owner.get('/expenses')).body.items).toMatchObject([{ amountInr: 550 }]);
  expect([...shown]).toEqual([550]);
});

test.each([500, 200, 401])(
  "fifty pages of someone else's HTML with status %i leave a change waiting",
  async (status) => {
    const { one, owner, vehicleId } = await twoPhones(server);
    one.onRequest = () => foreignReply(status, '<html>Sign in to the Wi-Fi</html>');
    await one.account.save([make('expense', { vehicleId })]);
    for (let tries = 0; tries < 50; tries += 1) await one.account.sync();
    expect([statuses(one), one.isRunning()]).toEqual([['waiting'], true]);
    await syncAll(one);
    expect([statuses(one), (await owner.get('/expenses')).body.items.length]).toEqual([[], 1]);
  },
);

test('one change that keeps failing a healthy server is set aside, and the others go', async () => {
  const { one, owner, vehicleId } = await twoPhones(server);
  for (const note of ['first', 'poison', 'last']) await one.account.save([make('expense', { vehicleId, note })]);
  one.onRequest = (send, { data }) => (data.includes('poison') ? foreignReply(500, '') : send());
  for (let tries = 0; tries < 4; tries += 1) await one.account.sync();
  expect(statuses(one)).toEqual(['setAside']);
  expect((await owner.get('/expenses')).body.items.map(({ note }) => note).sort()).toEqual(['first', 'last']);
});

test('a second vehicle on each of two phones: one is kept with its records until an upgrade', async () => {
  const { one, other, owner, vehicleId } = await twoPhones(server);
  const third = make('vehicle');
  await one.account.save([make('vehicle')]);
  for (const op of [third, make('expense', { vehicleId: third.id }), make('expense', { vehicleId })])
    await other.account.save([op]);
  await syncAll(one, other);
  await other.launch(owner);
  expect([statuses(other), other.records('expense').length]).toEqual([['premiumRequired', 'blocked'], 2]);

  await server.ctx.db.user.update({ where: { id: owner.id }, data: { isPremium: true } });
  await other.account.retry(() => true);
  await syncAll(other, one);
  expect([one.records('vehicle').length, one.records('expense').length, statuses(other)]).toEqual([3, 2, []]);
});

test('deleting a refused vehicle takes its refusal and its records with it, and frees what waited beside them', async () => {
  const { one, owner } = await twoPhones(server);
  await owner.add('vehicle');
  const third = make('vehicle');
  const linked = { vehicleId: third.id };
  for (const op of [third, make('expense', linked), make('album', linked), erase(third)]) await one.account.save([op]);
  await syncAll(one);
  expect([statuses(one), (await owner.get('/albums')).body.items]).toMatchObject([[], [{ vehicleId: null }]]);
});

test('an expense for a vehicle deleted elsewhere is explained, and can move to another vehicle', async () => {
  const { one, other, car, vehicleId } = await twoPhones(server);
  const bike = make('vehicle');
  await one.account.save([erase(car), bike]);
  await other.account.save([make('expense', { vehicleId, amountInr: 320 })]);
  await syncAll(one, other);
  expect([statuses(other), other.records('expense'), other.records('vehicle').length]).toEqual([
    ['parentDeleted'],
    [],
    1,
  ]);

  const { changes, tables } = other.state();
  await other.account.save(opsMovedTo(bike.id, changes[0], tables), { replacing: changes[0].id });
  await syncAll(other, one);
  expect(one.records('expense')).toMatchObject([{ vehicleId: bike.id, amountInr: 320 }]);
});

test('two phones that each pick a default vehicle end with the same one', async () => {
  const { one, other, car } = await twoPhones(server);
  const bike = make('vehicle', { isDefault: true });
  other.clockErrorMs = 60_000;
  await one.account.save([edit(car, { isDefault: true })]);
  await other.account.save([bike]);
  await syncAll(other, one, other);
  expect([one, other].map((phone) => inGarageOrder(phone.records('vehicle'))[0].id)).toEqual([bike.id, bike.id]);
});

test('30 changes outlive an expired sign-in, unseen by the next account, and sync when their owner is back', async () => {
  const { one, owner, vehicleId } = await twoPhones(server);
  const guest = await server.signUp();
  for (let count = 0; count < 30; count += 1) await one.account.save([make('expense', { vehicleId })]);
  await owner.delete('/me/sessions');
  await syncAll(one);
  expect(one.session.state.getState()).toMatchObject({ user: null, hasExpired: true });

  await syncAll(await one.launch(guest));
  expect([shownOn(one), statuses(one), await storedOn(server, guest)]).toEqual([[], [], []]);
  await one.account.clear().then(one.session.signOut);

  await syncAll(await one.launch(owner));
  expect(await server.ctx.db.expense.count({ where: { ownerId: owner.id } })).toBe(30);
});

test('a type and a field that this release does not know survive a relaunch and an edit', async () => {
  const { one, owner, car } = await twoPhones(server);
  const news = [
    { type: 'challan', id: randomUUID(), data: { fineInr: 500 } },
    { type: 'vehicle', id: car.id, data: { ...one.records('vehicle')[0], colour: 'red' } },
  ];
  one.onRequest = async (send) => {
    const reply = await send();
    return { ...reply, data: { ...JSON.parse(reply.data), records: news } };
  };
  await one.account.sync();
  await Object.assign(one, { onRequest: noNetwork }).launch(owner);
  await one.account.save([edit(car, { year: 2020 })]);
  expect([...one.records('challan'), ...one.records('vehicle')]).toMatchObject([
    { fineInr: 500 },
    { colour: 'red', year: 2020 },
  ]);
});

test('a store that cannot be read is a failure, never an empty garage', async () => {
  const { one, owner } = await twoPhones(server);
  const { read } = one.disk;
  one.disk.read = (keys) =>
    keys.some((key) => key.includes('/records/')) ? Promise.reject(new Error('I/O error')) : read(keys);
  await expect(one.launch(owner)).rejects.toThrow('I/O error');
});

test.each([
  ['made private', (photo) => edit(photo, { isShared: false })],
  ['deleted', erase],
])('a shared photo that is %s behind a refused change is hidden from others at once', async (_, opFor) => {
  const { one, owner } = await twoPhones(server);
  const [photo, album] = [make('photo', { isShared: true }), make('album')];
  for (const op of [photo, album, edit(photo, { albumId: album.id }), opFor(photo)]) await one.account.save([op]);
  for (let count = 0; count < 3; count += 1) await owner.add('album');
  await syncAll(one);
  expect(statuses(one)).toEqual(['premiumRequired', 'blocked', 'blocked']);
  expect((await owner.get(`/photos/${photo.id}`)).body).toMatchObject({ isShared: false, albumId: null });
});

test('two offline phones that log the same cost of one build entry make one expense', async () => {
  const { one, other, owner, vehicleId } = await twoPhones(server);
  const { id } = await owner.add('buildEntry', { vehicleId });
  await syncAll(one, other);
  for (const phone of [one, other]) {
    phone.onRequest = noNetwork;
    const cost = { id, set: { costInr: 4500 }, logAsExpense: true };
    await phone.account.save(buildEntryOps(phone.state().tables, cost));
  }
  await syncAll(one, other, one);
  for (const phone of [one, other])
    expect(phone.records('expense')).toMatchObject([{ id: phone.records('buildEntry')[0].expenseId, amountInr: 4500 }]);
});
