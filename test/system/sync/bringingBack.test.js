import { expect, test } from 'vitest';
import { edit } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { noNetwork } from './device.js';
import { chooseMine, statuses, syncAll, twoPhones } from './twoPhones.js';

const server = useServer();

const withBilledService = () =>
  twoPhones(server, async (owner, vehicleId) => {
    const { id } = await owner.add('maintenanceEvent', { vehicleId, costInr: 900 });
    const bill = await owner.add('expense', { vehicleId, amountInr: 900, maintenanceId: id });
    return { service: { type: 'maintenanceEvent', id }, bill: { type: 'expense', id: bill.id } };
  });

test('a service that is brought back counts in the expenses again', async () => {
  const { one, other, owner, service } = await withBilledService();
  await one.account.save([edit(service, { costInr: 950 })]);
  await owner.delete(`/maintenance/${service.id}`).expect(204);
  await syncAll(one);
  await chooseMine(one);
  await syncAll(one, other);
  expect(other.records('expense')).toMatchObject([{ amountInr: 950, maintenanceId: service.id }]);
});

test('a service that is brought back without its cost shows no bill, even halfway through a sync', async () => {
  const { one, owner, service } = await withBilledService();
  await one.account.save([edit(service, { costInr: null })]);
  await owner.delete(`/maintenance/${service.id}`).expect(204);
  await syncAll(one);
  one.onRequest = async (send) => {
    const response = await send();
    one.onRequest = noNetwork;
    return { ...response, data: { ...JSON.parse(response.data), more: true } };
  };
  await chooseMine(one);
  await one.account.sync();
  expect([one.records('maintenanceEvent'), one.records('expense')]).toMatchObject([[{ costInr: null }], []]);
});

test('a bill that is brought back keeps its note, though its service’s cost has been cleared meanwhile', async () => {
  const { one, other, owner, service, bill } = await withBilledService();
  await one.account.save([edit(bill, { note: 'Paid by UPI' })]);
  await owner.delete(`/expenses/${bill.id}`).expect(204);
  await syncAll(one);
  await owner.patch(`/maintenance/${service.id}`, { costInr: null }).expect(200);
  await chooseMine(one);
  await syncAll(one, other);
  expect(other.records('expense')).toMatchObject([{ amountInr: 900, note: 'Paid by UPI' }]);
  expect(other.records('maintenanceEvent')).toMatchObject([{ costInr: null }]);
});

test('two phones that each bring a vehicle back with a reading keep both, with no question', async () => {
  const { one, other, owner, car } = await twoPhones(server);
  await one.account.save([edit(car, { odometerKm: 9100 })]);
  other.clockErrorMs = 1;
  await other.account.save([edit(car, { odometerKm: 9200 })]);
  await owner.delete(`/vehicles/${car.id}`).expect(204);
  await syncAll(one, other);
  one.onRequest = noNetwork;
  await Promise.all([chooseMine(one), chooseMine(other)]);
  await syncAll(other, one);
  expect([statuses(one), one.records('vehicle')]).toMatchObject([[], [{ odometerKm: 9200 }]]);
  expect(one.records('reading').map(({ odometerKm }) => odometerKm)).toContain(9100);
});
