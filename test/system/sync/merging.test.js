import { randomUUID } from 'node:crypto';
import { buildEntryOps } from '@pahiya/core/buildLog';
import { addDays, indiaDay } from '@pahiya/core/dates';
import { serviceOps } from '@pahiya/core/maintenance';
import { odometerIn } from '@pahiya/core/records';
import { describe, expect, test } from 'vitest';
import { opsMovedTo } from '../../../mobile-app/src/offline/conflicts.js';
import { edit, erase, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { chooseMine, chooseTheirs, statuses, syncAll, twoPhones, withRecord } from './twoPhones.js';

const server = useServer();

describe('a vehicle is deleted on one phone while a fine is logged on the other', () => {
  async function bothOffline() {
    const phones = await twoPhones(server);
    await phones.one.account.save([erase(phones.car)]);
    await phones.other.account.save([make('expense', { vehicleId: phones.vehicleId, amountInr: 2500 })]);
    return phones;
  }

  test.each([
    ['keeps it', chooseTheirs, 1],
    ['deletes it anyway', chooseMine, 0],
  ])('the fine stays, until whoever deleted it is told and %s', async (_, choose, left) => {
    const { one, other } = await bothOffline();
    await syncAll(other, one);
    const [fine] = one.records('expense');
    expect([fine.amountInr, statuses(one)]).toEqual([2500, ['wouldDelete']]);
    expect(one.state().changes[0].error.unseen).toEqual([{ type: 'expense', id: fine.id, isNew: true }]);
    await choose(one);
    await syncAll(one, other);
    expect([statuses(one), other.records('vehicle').length, other.records('expense').length]).toEqual([[], left, left]);
  });

  test('if the deletion arrives first, the vehicle can be brought back for all that was logged on it', async () => {
    const { one, other, vehicleId } = await bothOffline();
    await other.account.save([make('expense', { vehicleId })]);
    await syncAll(one, other);
    expect(statuses(other)).toEqual(['parentDeleted', 'parentDeleted']);
    await chooseMine(other);
    await syncAll(other, one);
    expect([statuses(other), one.records('vehicle')[0].model, one.records('expense').length]).toEqual([[], 'Swift', 2]);
  });

  test('only the entry that is asked for moves to another vehicle', async () => {
    const { one, other, owner, vehicleId } = await bothOffline();
    await other.account.save([make('expense', { vehicleId, category: 'fuel', odometerKm: 9150 })]);
    const diesel = await owner.add('vehicle', { fuelType: 'diesel', odometerKm: 45_200 });
    await syncAll(one, other);
    const { changes, tables } = other.state();
    await other.account.save(opsMovedTo(diesel.id, changes[0], tables), { replacing: changes[0].id });
    await syncAll(other, one);
    expect(one.records('expense')).toMatchObject([{ vehicleId: diesel.id, amountInr: 2500 }]);
    expect([statuses(other), odometerIn(one.state().tables, diesel.id).km]).toEqual([['parentDeleted'], 45_200]);
  });
});

test('an older reading and variant arrive last: the newer of each stays, and only the variant is asked about', async () => {
  const { one, other, car } = await twoPhones(server);
  await one.account.save([edit(car, { odometerKm: 45_200, variant: 'Old', year: 2019 })]);
  await one.account.save([make('expense', { vehicleId: car.id })]);
  other.clockErrorMs = 5;
  await other.account.save([edit(car, { odometerKm: 45_900, variant: 'New' })]);
  await syncAll(other, one, other);
  for (const phone of [one, other]) {
    expect(odometerIn(phone.state().tables, car.id).km).toBe(45_900);
    expect([phone.records('vehicle')[0], phone.records('expense').length]).toMatchObject([
      { variant: 'New', year: 2019 },
      1,
    ]);
  }
  expect(one.state().changes.map(({ ops }) => ops[0].set)).toEqual([{ variant: 'Old' }]);

  await chooseMine(one);
  await syncAll(one, other);
  expect([other.records('vehicle')[0].variant, odometerIn(other.state().tables, car.id).km]).toEqual(['Old', 45_900]);
});

test.each([
  ['the move', []],
  ['the deletion', ['deletedElsewhere']],
])('a toll that is moved off a vehicle while that is deleted survives, when %s arrives first', async (first, asked) => {
  const { one, other, car, record } = await withRecord(server, 'expense');
  const bike = make('vehicle');
  await other.account.save([bike]);
  await other.account.save([edit(record, { vehicleId: bike.id })]);
  await one.account.save([erase(car)]);
  await (first === 'the move' ? syncAll(other, one) : syncAll(one, other));
  expect([statuses(one), statuses(other)]).toEqual([[], asked]);
  if (asked.length) await chooseMine(other);
  await syncAll(other, one);
  expect([one.records('vehicle').length, one.records('expense')]).toMatchObject([
    1,
    [{ vehicleId: bike.id, amountInr: 100 }],
  ]);
});

test('a deletion waits for a reading typed elsewhere, even after a later one of its own', async () => {
  const { one, other, car } = await twoPhones(server);
  await other.account.save([edit(car, { odometerKm: 9100 })]);
  for (const op of [edit(car, { odometerKm: 9200 }), erase(car)]) await one.account.save([op]);
  await syncAll(other, one);
  expect(statuses(one)).toEqual(['wouldDelete']);
});

test('a deletion does not overtake a move to a vehicle that was refused', async () => {
  const { one, owner, car, record } = await withRecord(server, 'expense');
  await owner.add('vehicle');
  const third = make('vehicle');
  for (const op of [third, edit(record, { vehicleId: third.id }), erase(car)]) await one.account.save([op]);
  await syncAll(one);
  await one.account.retry(() => true);
  await syncAll(one);
  expect(statuses(one)).toEqual([]);
  expect((await owner.get('/expenses')).body.items).toMatchObject([{ vehicleId: third.id }]);
  await owner.get(`/vehicles/${car.id}`).expect(404);
});

test.each([[[0, 1]], [[1, 0]]])(
  'a reminder marked done on two days by two phones is one service, in order %j',
  async (order) => {
    const { one, other, vehicleId, record } = await withRecord(server, 'reminder', { everyKm: 5000 });
    const today = indiaDay(new Date());
    function markDone(phone, set) {
      const visit = { reminderId: record.id, jobs: ['oilChange'], repeats: { oilChange: record }, logAsExpense: true };
      const maker = { now: new Date().toISOString(), today, newId: randomUUID };
      return phone.account.save(
        serviceOps(phone.state().tables, { ...visit, set: { vehicleId, ...set }, suggested: ['date'] }, maker),
      );
    }
    await markDone(one, { date: today, costInr: 1800, workshop: 'Sai Motors', odometerKm: 9900 });
    await markDone(other, { date: addDays(today, -1), estimatedKm: 9000 });
    await syncAll(...[...order, ...order].map((index) => [one, other][index]));
    for (const phone of [one, other]) {
      expect(statuses(phone)).toEqual([]);
      expect(phone.records('maintenanceEvent')).toMatchObject([
        { costInr: 1800, workshop: 'Sai Motors', odometerKm: 9900 },
      ]);
      expect(phone.records('expense')).toMatchObject([{ amountInr: 1800 }]);
      expect(phone.records('reminder').filter(({ doneAt }) => !doneAt)).toHaveLength(1);
    }
  },
);

test('a reminder that came back on one phone alone can still be marked done', async () => {
  const { one, other, record, vehicleId } = await twoPhones(server, async (owner, id) => {
    await owner.add('reminder', { vehicleId: id });
    return { record: { ...(await owner.add('maintenanceEvent', { vehicleId: id })), type: 'maintenanceEvent' } };
  });
  await other.account.save([edit(record, { workshop: 'Sai Motors' })]);
  await one.account.save([erase(record)]);
  const reopened = { id: one.records('reminder').find(({ doneAt }) => !doneAt).id, type: 'reminder' };
  await one.account.save([make('maintenanceEvent', { vehicleId }), edit(reopened, { status: 'done' })]);
  await syncAll(other, one, other);
  expect([statuses(one), other.records('maintenanceEvent').length]).toEqual([['wouldDelete'], 2]);
});

test('each phone adds a photo and a cost to one build entry: both photos, one expense and one choice', async () => {
  const { one, other, record } = await withRecord(server, 'buildEntry');
  for (const [phone, costInr] of [
    [one, 4500],
    [other, 4800],
  ]) {
    const photo = make('photo');
    const entry = { id: record.id, set: { costInr, photoIds: [photo.id] }, logAsExpense: true };
    await phone.account.save([photo]);
    await phone.account.save(buildEntryOps(phone.state().tables, entry));
  }
  const figures = (phone) => [
    phone.records('buildEntry')[0].photoIds.length,
    phone.records('buildEntry')[0].costInr,
    phone.records('expense').map(({ amountInr }) => amountInr),
  ];
  await syncAll(one, other, one);
  expect([figures(one), figures(other), statuses(other)]).toEqual([
    [2, 4500, [4500]],
    [2, 4500, [4500]],
    ['editedElsewhere'],
  ]);
  await chooseMine(other);
  await syncAll(other, one);
  expect(figures(one)).toEqual([2, 4800, [4800]]);
});

test("a build entry's expense can be switched off and on again", async () => {
  const { one, owner, record } = await withRecord(server, 'buildEntry', { costInr: 900 });
  for (const logAsExpense of [true, false, true]) {
    await one.account.save(buildEntryOps(one.state().tables, { id: record.id, set: {}, logAsExpense }));
  }
  await syncAll(one);
  expect([statuses(one), (await owner.get('/expenses')).body.items]).toMatchObject([[], [{ amountInr: 900 }]]);
});

describe('privacy', () => {
  test('sharing a photo does not undo a "private" that its author had not seen', async () => {
    const { one, other, owner, record } = await withRecord(server, 'photo');
    await one.account.save([edit(record, { isShared: true })]);
    for (const isShared of [true, false]) await other.account.save([edit(record, { isShared })]);
    await syncAll(other, one);
    expect([(await owner.get(`/photos/${record.id}`)).body.isShared, one.records('photo')[0].isShared]).toEqual([
      false,
      false,
    ]);
  });

  test('a public vehicle whose deletion has to wait is hidden at once', async () => {
    const { one, owner, car, vehicleId } = await twoPhones(
      server,
      async (user, id) => void (await user.patch(`/vehicles/${id}`, { isPublic: true })),
    );
    await one.account.save([erase(car)]);
    await owner.add('expense', { vehicleId });
    await syncAll(one);
    expect([statuses(one), (await owner.get(`/vehicles/${vehicleId}`)).body.isPublic]).toEqual([
      ['wouldDelete'],
      false,
    ]);
  });
});

test("a fill's amount and quantity are never mixed from two phones", async () => {
  const { one, other, record } = await withRecord(server, 'expense', { category: 'fuel', amountInr: 500, quantity: 5 });
  await one.account.save([edit(record, { amountInr: 600 })]);
  await other.account.save([edit(record, { quantity: 4.8 })]);
  await syncAll(one, other);
  expect([statuses(other), other.records('expense')]).toMatchObject([
    ['editedElsewhere'],
    [{ amountInr: 600, quantity: 5 }],
  ]);
  await chooseMine(other);
  await syncAll(other, one);
  expect(one.records('expense')).toMatchObject([{ amountInr: 500, quantity: 4.8 }]);
});

test.each([[[0, 1]], [[1, 0]]])(
  "the recording phone's figures win over a trip ended elsewhere, in order %j",
  async (order) => {
    const { one, other, record } = await withRecord(server, 'trip', { status: 'active', distanceKm: 0 });
    const ended = (minutes) => ({
      status: 'completed',
      endedAt: new Date(Date.parse(record.startedAt) + minutes).toISOString(),
    });
    await one.account.save([edit(record, { ...ended(1), distanceKm: 42.5, pointCount: 900 })]);
    await other.account.save([edit(record, { ...ended(2), distanceKm: 40, title: 'Lonavala' })]);
    await syncAll(...[...order, ...order].map((index) => [one, other][index]));
    for (const phone of [one, other]) {
      expect([statuses(phone), phone.records('trip')]).toMatchObject([[], [{ distanceKm: 42.5, title: 'Lonavala' }]]);
    }
  },
);
