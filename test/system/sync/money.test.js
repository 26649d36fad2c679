import { addDays, indiaDay } from '@pahiya/core/dates';
import { spendingIn } from '@pahiya/core/expenses';
import { ownershipOps } from '@pahiya/core/ownership';
import { agendaOf } from '@pahiya/core/reminders';
import { paymentOps, repeatingCostOps } from '@pahiya/core/repeatingCosts';
import { expect, test } from 'vitest';
import { edit, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { statuses, syncAll, twoPhones } from './twoPhones.js';

const server = useServer();
const today = indiaDay(new Date());
const tablesOf = (phone) => phone.state().tables;

test('two offline phones set the same rent, skip the same day and say their own about the vehicle, with no question', async () => {
  const { owner, vehicleId, one, other } = await twoPhones(server);
  const rent = {
    vehicleId,
    category: 'rent',
    amountInr: 350,
    every: 'day',
    startsOn: addDays(today, -2),
    endsOn: today,
  };
  for (const [phone, set] of [
    [one, { earns: true }],
    [other, { purchaseInr: 2_500_000 }],
  ]) {
    await phone.account.save(repeatingCostOps(tablesOf(phone), owner.id, rent));
    await phone.account.save(paymentOps(tablesOf(phone), spendingIn(tablesOf(phone), today)[1], { kind: 'skip' }));
    await phone.account.save(ownershipOps(tablesOf(phone), { vehicleId, userId: owner.id }, set));
  }
  await syncAll(one, other, one);
  expect([one, other].flatMap(statuses)).toEqual([]);
  expect(one.records('ownership')).toMatchObject([{ earns: true, purchaseInr: 2_500_000 }]);
  expect(spendingIn(tablesOf(other), today).map(({ date }) => date)).toEqual([rent.startsOn, today]);

  const [{ id }] = one.records('repeatingCost');
  const { body } = await owner.get(`/repeating-costs/${id}/payments?limit=2`).expect(200);
  expect(body).toMatchObject({ paidCount: 2, paidInr: 700, items: [{ date: today }, { isSkipped: true }] });
  const rest = await owner.get(`/repeating-costs/${id}/payments?cursor=${body.nextCursor}`);
  expect(rest.body).toMatchObject({ items: [{ date: rent.startsOn }], nextCursor: null });

  for (const change of [undefined, { kind: 'skip' }, undefined, { kind: 'once', amountInr: 100 }]) {
    await one.account.save(paymentOps(tablesOf(one), { repeatingCostId: id, date: addDays(today, -1) }, change));
  }
  await syncAll(one, other);
  expect(statuses(one)).toEqual([]);
  expect(spendingIn(tablesOf(other), today).map(({ amountInr }) => amountInr)).toEqual([350, 100, 350]);
});

test('a free owner sells one of two vehicles and adds another, keeps every record, and can undo only with room', async () => {
  const { owner, car, vehicleId, one } = await twoPhones(server, async (person, id) => {
    await person.add('vehicle');
    await person.add('expense', { vehicleId: id });
    await person.add('reminder', { vehicleId: id, dueDate: '2020-01-01' });
  });
  const third = make('vehicle');
  await one.account.save([edit(car, { soldOn: today })]);
  await one.account.save([third]);
  await syncAll(one);
  expect([statuses(one), agendaOf(tablesOf(one), today)]).toEqual([[], []]);
  expect((await owner.get(`/expenses?vehicleId=${vehicleId}`)).body.items).toHaveLength(1);
  expect((await owner.get('/reminders')).body.items).toMatchObject([{ status: 'done' }]);
  expect((await owner.get(`/vehicles/${vehicleId}`)).body).toMatchObject({ soldOn: today, isDefault: false });

  await owner.patch(`/vehicles/${vehicleId}`, { soldOn: null }).expect(403);
  await owner.patch(`/vehicles/${third.id}`, { soldOn: addDays(today, 5) }).expect(400);
  await owner.patch(`/vehicles/${third.id}`, { soldOn: today }).expect(200);
  await owner.patch(`/vehicles/${vehicleId}`, { soldOn: null }).expect(200);
  expect((await owner.get('/reminders')).body.items).toMatchObject([{ status: 'overdue' }]);
});
