import { describe, expect, test } from 'vitest';
import { edit, erase, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { noNetwork } from './device.js';
import { chooseMine, chooseTheirs, statuses, syncAll, twoPhones, withRecord } from './twoPhones.js';

const server = useServer();

describe('a question', () => {
  async function asked() {
    const phones = await withRecord(server, 'expense');
    await phones.one.account.save([edit(phones.record, { note: 'Khalapur' })]);
    await phones.other.account.save([edit(phones.record, { note: 'Talegaon' })]);
    await syncAll(phones.other, phones.one);
    expect(statuses(phones.one)).toEqual(['editedElsewhere']);
    return phones;
  }

  test.each([
    ['the other phone comes to agree', ({ other, record }) => other.account.save([edit(record, { note: 'Khalapur' })])],
    ['its author types another value', ({ one, record }) => one.account.save([edit(record, { note: 'Urse' })])],
    ['its author deletes the vehicle', ({ one, car }) => one.account.save([erase(car)])],
  ])('goes by itself when %s', async (_, act) => {
    const phones = await asked();
    await act(phones);
    await syncAll(phones.other, phones.one);
    expect(statuses(phones.one)).toEqual([]);
  });

  test('is asked again if the other side has moved on before the answer arrives', async () => {
    const { one, other, record } = await asked();
    one.onRequest = noNetwork;
    await chooseMine(one);
    await other.account.save([edit(record, { note: 'Urse' })]);
    await syncAll(other, one);
    expect([statuses(one), one.records('expense')[0].note]).toEqual([['editedElsewhere'], 'Urse']);
  });
});

test.each([
  ['changed', 'editedElsewhere', (record) => edit(record, { amountInr: 150 })],
  ['deleted', 'deletedElsewhere', erase],
])('what is %s elsewhere while a form is open was not seen by its author', async (_, question, opFor) => {
  const { one, other, record } = await withRecord(server, 'expense');
  const view = one.state();
  await other.account.save([opFor(record)]);
  await syncAll(other, one);
  await one.account.save([edit(record, { amountInr: 120 })], { view });
  await syncAll(one);
  expect(statuses(one)).toEqual([question]);
  await chooseMine(one);
  await syncAll(one, other);
  expect(other.records('expense')).toMatchObject([{ amountInr: 120 }]);
});

test('an edit that an unsent move kept off the screen was not seen by whoever deletes its vehicle', async () => {
  const { one, other, owner, car, record } = await withRecord(server, 'expense');
  const bike = await owner.add('vehicle');
  await syncAll(one);
  await owner.delete(`/vehicles/${bike.id}`);
  await one.account.save([edit(record, { vehicleId: bike.id })]);
  await other.account.save([edit(record, { amountInr: 150 })]);
  await syncAll(other, one);
  await one.account.save([erase(car)]);
  await chooseTheirs(one);
  await syncAll(one);
  expect([statuses(one), one.records('expense')]).toMatchObject([['wouldDelete'], [{ amountInr: 150 }]]);
});

test('bringing a vehicle back outlasts an earlier deletion of it that is still in the outbox', async () => {
  const { one, owner, car, toll } = await twoPhones(server, async (person) => ({
    toll: await person.add('expense', { vehicleId: (await person.add('vehicle')).id }),
  }));
  await one.account.save([erase(car)]);
  const storedDeletion = [...one.disk.values].filter(([key]) => key.includes('outbox/'));
  await one.account.save([edit({ ...toll, type: 'expense' }, { note: 'Khalapur' })]);
  await owner.patch(`/expenses/${toll.id}`, { vehicleId: car.id });
  // The phone hears of the move from a page that comes before its deletion is answered.
  for (const [key, value] of one.disk.values) {
    if (key.includes('records/expense/')) one.disk.values.set(key, value.replace(toll.vehicleId, car.id));
  }
  await owner.delete(`/vehicles/${car.id}`);
  await owner.add('vehicle');
  await syncAll(await one.launch(owner));

  // Storage failed to remove the applied deletion.
  for (const entry of storedDeletion) one.disk.values.set(...entry);
  await Object.assign(one, { onRequest: noNetwork }).launch(owner);
  await one.account.insist(one.state().changes.find(({ error }) => error).id);
  await syncAll(one);
  expect(statuses(one)).toContain('premiumRequired');
  expect(one.records('expense')).toMatchObject([{ note: 'Khalapur' }]);
});

test('a question stays when its record was moved, unseen, to a vehicle that this phone has tried to delete', async () => {
  const { one, owner, car, toll } = await twoPhones(server, async (person) => ({
    toll: await person.add('expense', { vehicleId: (await person.add('vehicle')).id }),
  }));
  await one.account.save([edit({ ...toll, type: 'expense' }, { amountInr: 85 })]);
  // This one waits behind the first, and the deletion behind it.
  await one.account.save([edit({ ...toll, type: 'expense' }, { note: 'Khalapur' }), edit(car, { variant: 'VXi' })]);
  await one.account.save([erase(car)]);
  await owner.patch(`/expenses/${toll.id}`, { vehicleId: car.id, amountInr: 90 });
  await syncAll(one);
  expect(statuses(one)).toEqual(['editedElsewhere', 'wouldDelete']);
});

test('a place is kept when its trip was moved, unseen, to a vehicle that both phones then deleted', async () => {
  const { one, owner, car, trip } = await twoPhones(server, async (person) => ({
    trip: await person.add('trip', { vehicleId: (await person.add('vehicle')).id }),
  }));
  await owner.patch(`/trips/${trip.id}`, { vehicleId: car.id }).expect(200);
  // News of the move is on its way while these are saved.
  one.onRequest = async (send) => {
    one.onRequest = noNetwork;
    const response = await send();
    await one.account.save([make('savedPlace', { tripId: trip.id })]);
    await one.account.save([erase(car)]);
    return response;
  };
  await one.account.sync();
  await owner.delete(`/vehicles/${car.id}`).expect(204);
  await syncAll(one);
  expect(statuses(one)).toEqual(['parentDeleted']);
});

test.each([
  ['corrected', (reading) => edit(reading, { odometerKm: 4520 }), [4520]],
  ['deleted', erase, []],
])('the first reading of a vehicle that waits for room can be %s meanwhile', async (_, opFor, readings) => {
  const { one, owner, car } = await twoPhones(server, (person) => person.add('vehicle').then(() => {}));
  const bike = make('vehicle', { odometerKm: 45_200 });
  const ofBike = ({ vehicleId }) => vehicleId === bike.id;
  await one.account.save([bike]);
  await one.account.save([opFor({ ...one.records('reading').find(ofBike), type: 'reading' })]);
  await syncAll(one);
  expect(statuses(one)).toEqual(['premiumRequired', 'blocked']);
  await owner.delete(`/vehicles/${car.id}`);
  await one.account.retry(() => true).then(one.account.sync);
  const { items } = (await owner.get('/readings')).body;
  expect(items.filter(ofBike).map(({ odometerKm }) => odometerKm)).toEqual(readings);
});

test('a deletion is not asked about the same phone’s edit from release 1.0', async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  const { id, order, savedAt } = await one.account.save([edit(record, { amountInr: 85 })]);
  const asRelease1 = { id, order, savedAt, ops: [edit(record, { amountInr: 85 })] };
  one.disk.values.set(`account/${owner.id}/outbox/${id}`, JSON.stringify(asRelease1));
  await one.launch(owner);
  await one.account.save([erase(record)]);
  await syncAll(one);
  expect([statuses(one), (await owner.get('/expenses')).body.items]).toEqual([[], []]);
});

test('what an unsent deletion of the vehicle keeps off the screen was not seen by whoever insists on deleting it', async () => {
  const { one, owner, car, record: trip } = await withRecord(server, 'trip');
  await one.account.save([erase(trip)]);
  await owner.add('savedPlace', { tripId: trip.id });
  await syncAll(one);
  const slip = await one.account.save([erase(car)], { undoable: true });
  await owner.add('tripBill', { tripId: trip.id, amountInr: 2200 });
  await syncAll(one);
  await chooseMine(one);
  await one.account.undo(slip).then(one.account.sync);
  expect([statuses(one), one.records('tripBill')]).toMatchObject([['wouldDelete'], [{ amountInr: 2200 }]]);
});

test('a value that its author has corrected is not offered, even before the sync has ended', async () => {
  const { one, owner, record } = await withRecord(server, 'expense');
  await one.account.save([edit(record, { amountInr: 850 })]);
  await one.account.save([edit(record, { amountInr: 85 })]).then(one.account.sync);
  await owner.patch(`/expenses/${record.id}`, { amountInr: 90 });
  const offered = new Set();
  one.account.state.subscribe(({ changes }) => {
    for (const { error, ops } of changes) if (error) offered.add(ops[0].set.amountInr);
  });
  await syncAll(one);
  expect([...offered]).toEqual([85]);
});

describe('a trip that was moved off a refused vehicle', () => {
  async function movedTrip(homeFor) {
    const phones = await twoPhones(server, (person) => person.add('vehicle').then(() => {}));
    const { one } = phones;
    const third = make('vehicle');
    const trip = make('trip', { vehicleId: third.id });
    for (const op of [third, trip, make('savedPlace', { tripId: trip.id })]) await one.account.save([op]);
    await syncAll(one);
    one.onRequest = noNetwork;
    const home = await homeFor(phones);
    await one.account.save([edit(trip, { vehicleId: home.id })]);
    return { ...phones, third, home };
  }

  async function expectBackedUp({ one, other, home }) {
    await syncAll(one, other);
    expect(statuses(one)).toEqual([]);
    expect([other.records('trip'), other.records('savedPlace')]).toMatchObject([[{ vehicleId: home.id }], [{}]]);
  }

  test('outlasts the deletion of that vehicle', async () => {
    const phones = await movedTrip(({ car }) => car);
    await phones.one.account.save([erase(phones.third)]);
    await expectBackedUp(phones);
  });

  test('outlasts its discarding, even on a vehicle that was added later', async () => {
    const phones = await movedTrip(async ({ one, car }) => {
      const bike = make('vehicle');
      await one.account.save([erase(car), bike]);
      return bike;
    });
    await chooseTheirs(phones.one);
    await expectBackedUp(phones);
  });
});

test('a bill that was moved off a vehicle is not given up with that vehicle', async () => {
  const { one, owner, car, bike, bill } = await twoPhones(server, async (person, vehicleId) => {
    const { id } = await person.add('buildEntry', { vehicleId, costInr: 100 });
    return { bike: await person.add('vehicle'), bill: await person.add('expense', { vehicleId, buildEntryId: id }) };
  });
  await one.account.save([edit({ ...bill, type: 'expense' }, { vehicleId: bike.id })]);
  await one.account.save([erase(car)]);
  await owner.delete(`/vehicles/${car.id}`);
  await syncAll(one);
  expect(one.state().changes[0]).toMatchObject({ error: { kind: 'deletedElsewhere' }, ops: [{ id: bill.id }] });
});
