import { odometerIn, pastVehicleIdOf } from '@pahiya/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { edit, erase, make } from '../../support/ops.js';
import { startServer } from '../../support/server.js';
import { share, sharedCar } from '../../support/sharing.js';
import { useServer } from '../../support/useServer.js';
import { backUp } from '../operations/drill.js';
import { createDevice, noNetwork } from './device.js';
import { statuses, syncAll } from './twoPhones.js';

const server = useServer();

const storageOf = ({ disk }) => [...disk.values.values()].join();

async function family(on = server) {
  const car = await sharedCar(on);
  const asha = await createDevice(on).launch(car.owner);
  const ravi = await createDevice(on).launch(car.member);
  onTestFinished(() => Promise.all([asha.kill(), ravi.kill()]));
  await syncAll(asha, ravi);
  const remove = () => car.owner.delete(`/vehicles/${car.vehicleId}/members/${car.member.id}`).expect(204);
  return { ...car, asha, ravi, remove };
}

test('two people’s edits of one entry merge, and only two values for one field are asked about', async () => {
  const { asha, ravi, vehicleId } = await family();
  const toll = make('expense', { vehicleId });
  await ravi.account.save([toll]);
  await syncAll(ravi, asha);
  ravi.onRequest = noNetwork;
  await ravi.account.save([edit(toll, { amountInr: 120, note: 'Khalapur' })]);
  await asha.account.save([edit(toll, { amountInr: 150 })]).then(asha.account.sync);
  await syncAll(ravi, asha);
  expect([statuses(ravi), asha.records('expense')]).toMatchObject([
    ['editedElsewhere'],
    [{ amountInr: 150, note: 'Khalapur' }],
  ]);
});

test('a change that is not a member’s to make shows as refused, and nowhere else', async () => {
  const { owner, ravi, vehicleId } = await family();
  const { id } = await owner.add('expense', { vehicleId });
  await syncAll(ravi);
  await ravi.account.save([erase({ type: 'expense', id })]).then(ravi.account.sync);
  expect(ravi.state().changes).toMatchObject([{ error: { code: 'forbidden' } }]);
  expect(ravi.records('expense')).toHaveLength(1);
});

test('a member who is removed while offline keeps a running trip, is shown an unsent fill, and sends it on return', async () => {
  const { owner, member, asha, ravi, vehicleId, remove } = await family();
  const running = make('trip', { vehicleId, status: 'active' });
  const typed = make('trip', { vehicleId, isManual: true });
  ravi.onRequest = noNetwork;
  await ravi.account.save([typed, make('expense', { vehicleId, tripId: typed.id, amountInr: 2000 })]);
  await ravi.account.save([edit(typed, { title: 'Airport' }), running, make('earning', { vehicleId })]);
  await remove();
  const sightings = new Set();
  ravi.account.state.subscribe(({ tables }) => sightings.add(tables.trip.has(running.id)));
  await syncAll(ravi);

  const onPast = { vehicleId: pastVehicleIdOf(vehicleId, member.id) };
  expect(sightings).toEqual(new Set([true]));
  expect((await member.get(`/trips/${typed.id}`)).body).toMatchObject({ ...onPast, title: 'Airport' });
  expect([...ravi.records('trip'), ...ravi.records('earning')]).toMatchObject([onPast, onPast, onPast]);
  expect(ravi.state().changes).toMatchObject([{ error: { code: 'notShared' }, ops: [{ set: { amountInr: 2000 } }] }]);
  expect(storageOf(ravi)).not.toMatch(/MH12AB1234|Asha/);

  await share(owner, vehicleId, member);
  await syncAll(ravi, asha);
  expect([ravi.state().changes, asha.records('expense')]).toMatchObject([
    [],
    [{ amountInr: 2000, loggedBy: member.id }],
  ]);
});

test('a trip that is deleted offline leaves its author’s odometer at once', async () => {
  const { ravi, vehicleId } = await family();
  const trip = make('trip', { vehicleId, distanceKm: 42 });
  await ravi.account.save([trip]).then(ravi.account.sync);
  expect(odometerIn(ravi.state().tables, vehicleId).km).toBe(10_042);
  ravi.onRequest = noNetwork;
  await ravi.account.save([erase(trip)]);
  expect(odometerIn(ravi.state().tables, vehicleId).km).toBe(10_000);
});

test('after a restore a member offers only what they logged, and neither a removal nor an invite is undone', async () => {
  const own = await startServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => own.stop());
  const { owner, member, asha, ravi, vehicleId } = await family(own);
  const driver = await share(owner, vehicleId, await own.signUp());
  const { code, id } = (await owner.post(`/vehicles/${vehicleId}/invites`)).body;
  const bike = await owner.add('vehicle');
  const moved = await member.add('expense', { vehicleId, amountInr: 3 });
  const restore = await backUp(own);
  await owner.patch(`/expenses/${moved.id}`, { vehicleId: bike.id }).expect(200);
  await owner.delete(`/vehicles/${vehicleId}/members/${driver.id}`).expect(204);
  await owner.delete(`/vehicles/${vehicleId}/invites/${id}`).expect(204);
  await owner.add('expense', { vehicleId, amountInr: 1 });
  await member.add('expense', { vehicleId, amountInr: 2 });
  await syncAll(asha, ravi);

  await restore();
  [asha, ravi].forEach((phone) => (phone.url = own.url));
  await syncAll(asha, ravi);
  expect(ravi.state().changes).toMatchObject([{ error: { code: 'restored' }, ops: [{ set: { amountInr: 2 } }] }]);
  await asha.account.retry(() => true);
  await syncAll(asha, ravi);
  const payers = ravi.records('expense').map(({ amountInr, loggedBy }) => [amountInr, loggedBy]);
  expect(Object.fromEntries(payers)).toEqual({ 1: owner.id, 2: member.id });
  expect(ravi.state().changes).toEqual([]);
  expect(asha.state().tables.expense.get(moved.id)).toMatchObject({ vehicleId: bike.id });

  const phone = await createDevice(own).launch(driver);
  onTestFinished(phone.kill);
  await syncAll(phone);
  expect(phone.records('vehicle')).toMatchObject([{ id: pastVehicleIdOf(vehicleId, driver.id) }]);
  await expect(phone.account.api.post('/invites/accept', { code })).rejects.toMatchObject({ code: 'inviteUnknown' });
});

test('an entry that a former member took to their own vehicle since a backup is shown to them after a restore', async () => {
  const own = await startServer({ env: { LOG_LEVEL: 'silent' } });
  onTestFinished(() => own.stop());
  const { member, ravi, vehicleId, remove } = await family(own);
  const scooter = await member.add('vehicle');
  const { id } = await member.add('expense', { vehicleId, amountInr: 85 });
  const restore = await backUp(own);
  await member.patch(`/expenses/${id}`, { vehicleId: scooter.id }).expect(200);
  await syncAll(ravi);
  await remove();

  await restore();
  await syncAll(Object.assign(ravi, { url: own.url }));
  expect(ravi.state().changes).toMatchObject([{ ops: [{ set: { vehicleId: scooter.id, amountInr: 85 } }] }]);
});
