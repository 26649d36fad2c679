import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../../backend/src/database.js';
import { dropDatabase } from '../../../dev/database.js';
import { loadDemo } from '../../../dev/demo/index.js';
import { edit, erase, make } from '../../support/ops.js';
import { startProcess } from '../../support/processes.js';
import { everyRow } from '../../support/everyRow.js';
import { callerAt } from '../../support/people.js';
import { startServer } from '../../support/server.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork, shownOn } from '../sync/device.js';
import { storedOn } from '../sync/serverRecords.js';
import { statuses, syncAll, withRecord } from '../sync/twoPhones.js';
import { restoredCopyOf } from './drill.js';

const server = useServer();

const withoutTimes = (records) => records.map(({ updatedAt, ...record }) => record);

test('a backup restores whole, and a device that is ahead of it loses nothing', { timeout: 180_000 }, async () => {
  await loadDemo(server.ctx);
  const owner = await server.signUp();
  const phone = await createDevice(server).launch(owner);
  const save = (...ops) => phone.account.save(ops).then(phone.account.sync);

  const car = make('vehicle');
  const [corrected, mistaken] = [make('expense', { vehicleId: car.id }), make('expense', { vehicleId: car.id })];
  await save(car, corrected, mistaken);
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  const restored = { ctx: connect({ ...server.ctx.settings, DATABASE_URL }) };
  onTestFinished(() => restored.ctx.close().then(() => dropDatabase(DATABASE_URL)));
  expect(await everyRow(restored.ctx)).toEqual(await everyRow(server.ctx));

  const bike = make('vehicle');
  const service = make('maintenanceEvent', { vehicleId: bike.id, costInr: 1200 });
  await save(edit(corrected, { amountInr: 550 }), erase(mistaken));
  await save(bike, service, make('expense', { vehicleId: bike.id, amountInr: 1200, maintenanceId: service.id }));
  await phone.account.saveMany(Array.from({ length: 150 }, () => [make('expense', { vehicleId: bike.id })]));
  await phone.account.sync();
  phone.onRequest = noNetwork;
  await save(make('expense', { vehicleId: bike.id, note: 'Typed while the server was down' }));
  const before = shownOn(phone);

  const api = await startProcess('backend/src/server.js', { ...server.env, DATABASE_URL });
  onTestFinished(() => Promise.all([phone.kill(), api.stop()]));
  await Object.assign(phone, { url: api.url, onRequest: (send) => send() }).account.sync();
  expect(phone.state().changes.map(({ error, status }) => error?.code ?? status)).toEqual([
    'restored',
    'restored',
    'blocked',
  ]);
  expect(withoutTimes(shownOn(phone))).toEqual(withoutTimes(before));

  await phone.account.retry(() => true).then(phone.account.sync);
  expect(phone.state().changes).toEqual([]);
  expect(withoutTimes(await storedOn(restored, owner))).toEqual(withoutTimes(before));
});

test('what a device offers a restored server destroys nothing typed since', { timeout: 180_000 }, async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  const bike = { ...(await owner.add('vehicle')), type: 'vehicle' };
  await syncAll(one);
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  await one.account.save([erase(bike), edit(record, { amountInr: 550 })]).then(one.account.sync);

  const restored = await startServer({ env: { DATABASE_URL } });
  onTestFinished(restored.stop);
  const script = callerAt(restored.url, owner.accessToken);
  await script.post('/expenses', make('expense', { vehicleId: bike.id, amountInr: 2500 }).set).expect(201);
  await syncAll(Object.assign(one, { url: restored.url }));
  await script.patch(`/expenses/${record.id}`, { amountInr: 600 }).expect(200);
  await one.account.retry(() => true).then(one.account.sync);

  expect(statuses(one).sort()).toEqual(['editedElsewhere', 'wouldDelete']);
  expect((await script.get('/expenses')).body.items.map(({ amountInr }) => amountInr).sort()).toEqual([2500, 600]);
});

test('a value that a device resends for another is not one that its own unsent edit had seen', async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  await owner.add('vehicle');
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  // A third vehicle is refused, which keeps the edit on the phone.
  await one.account.save([make('vehicle'), edit(record, { amountInr: 85 })]);
  await owner.patch(`/expenses/${record.id}`, { amountInr: 600 }).expect(200);
  await syncAll(one);

  const restored = await startServer({ env: { DATABASE_URL } });
  onTestFinished(restored.stop);
  await restored.ctx.db.user.updateMany({ data: { isPremium: true } });
  await syncAll(Object.assign(one, { url: restored.url }));
  await one.account.retry(() => true).then(one.account.sync);
  expect([statuses(one), one.records('expense')]).toMatchObject([['editedElsewhere'], [{ amountInr: 600 }]]);
});

test('an unsent deletion does not cancel the offer of an entry that it had not seen', async () => {
  const { one, owner, car, vehicleId } = await withRecord(server, 'expense');
  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  await one.account.save([erase(car)], { undoable: true });
  const fine = await owner.add('expense', { vehicleId, amountInr: 2500 });
  await syncAll(one);
  one.onRequest = noNetwork;

  const restored = await startServer({ env: { DATABASE_URL } });
  onTestFinished(restored.stop);
  await syncAll(Object.assign(one, { url: restored.url }));
  expect(one.state().changes[0]).toMatchObject({ error: { code: 'restored' }, ops: [{ id: fine.id }] });
});
