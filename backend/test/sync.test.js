import { randomUUID } from 'node:crypto';
import { derivedId } from '@pahiya/core/records';
import { describe, expect, test } from 'vitest';
import { change, edit, erase, make } from '../../test/support/ops.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const sync = async (owner, changes, cursor = 0) => (await owner.post('/sync', { cursor, changes }).expect(200)).body;
const outcomes = ({ results }) => results.map(({ status, error }) => error?.code ?? status);
const find = ({ records }, { id }) => records.find((record) => record.id === id);

async function ownerWithCar(set) {
  const owner = await server.signUp();
  const car = make('vehicle', set);
  const { cursor } = await sync(owner, [change(car)]);
  return { owner, car, cursor, vehicleId: car.id };
}

describe('POST /sync', () => {
  test('no page shows a bill that has outlived its cost', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const service = make('maintenanceEvent', { vehicleId, costInr: 900 });
    const bill = make('expense', { vehicleId, amountInr: 900, maintenanceId: service.id });
    const { cursor } = await sync(owner, [change(service, bill)]);
    const changes = [change(edit(service, { costInr: null }))];
    const { body } = await owner.post('/sync', { cursor, changes, limit: 1 }).expect(200);
    expect(body).toMatchObject({ records: [{ id: bill.id, deleted: true }], more: true });
  });

  test('a trip that is sent again, even twice at once, adds its distance once', async () => {
    const { owner, vehicleId } = await ownerWithCar({ odometerKm: 9000 });
    const trip = change(make('trip', { vehicleId, distanceKm: 20 }));
    await Promise.all([sync(owner, [trip]), sync(owner, [trip])]);
    expect(outcomes(await sync(owner, [trip]))).toEqual(['applied']);
    expect((await owner.get('/trips')).body.items).toHaveLength(1);
    expect((await owner.get(`/vehicles/${vehicleId}`)).body.odometerKm).toBe(9020);
  });

  test('a resent creation does not undo a later edit', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const expense = make('expense', { vehicleId, amountInr: 500 });
    const creation = change(expense);
    const reply = await sync(owner, [creation, change(edit(expense, { amountInr: 550 })), creation]);
    expect(find(reply, expense).data.amountInr).toBe(550);
  });

  test('edits to different fields both survive, and the later one wins a field', async () => {
    const { owner, car } = await ownerWithCar();
    await sync(owner, [change(edit(car, { variant: 'ZXi', year: 2018 }))]);
    const reply = await sync(owner, [change(edit(car, { year: 2020 }))]);
    expect(find(reply, car).data).toMatchObject({ variant: 'ZXi', year: 2020 });
  });

  test('a change is applied whole or not at all', async () => {
    const { owner, vehicleId, cursor } = await ownerWithCar();
    const ops = [make('expense', { vehicleId }), make('expense', { vehicleId, amountInr: -5 })];
    const reply = await sync(owner, [change(...ops)], cursor);
    expect(reply.results[0].error).toMatchObject({ code: 'invalid', fields: { amountInr: 'Must be more than ₹0' } });
    expect(reply.records).toEqual([]);
  });

  test('a vehicle over the free limit waits with its records, holds nothing else up, and arrives with Premium', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const third = make('vehicle');
    const waiting = [change(third), change(make('expense', { vehicleId: third.id }))];
    const reply = await sync(owner, [change(make('vehicle')), ...waiting, change(make('expense', { vehicleId }))]);
    expect(outcomes(reply)).toEqual(['applied', 'premiumRequired', 'waiting', 'applied']);

    await server.ctx.db.user.update({ where: { id: owner.id }, data: { isPremium: true } });
    expect(outcomes(await sync(owner, waiting))).toEqual(['applied', 'applied']);
  });

  test('deletion cascades, leaves empty tombstones, and wins over edits', async () => {
    const { owner, car, vehicleId } = await ownerWithCar();
    const trip = make('trip', { vehicleId });
    const children = [trip, make('savedPlace', { tripId: trip.id }), make('expense', { vehicleId })];
    const album = make('album', { vehicleId });
    const { cursor } = await sync(owner, [change(...children, album)]);

    const late = [change(edit(car, { year: 2020 })), change(make('expense', { vehicleId }))];
    const reply = await sync(owner, [change(erase(car)), ...late], cursor);
    expect(outcomes(reply)).toEqual(['applied', 'applied', 'parentDeleted']);
    for (const { type, id } of [car, ...children]) expect(find(reply, { id })).toEqual({ type, id, deleted: true });
    expect(find(reply, album).data.vehicleId).toBeNull();
  });

  test('a service and its expense share one amount and date, from either side', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const service = make('maintenanceEvent', { vehicleId, costInr: 1200, date: '2026-03-31' });
    const bill = make('expense', { vehicleId, amountInr: 1200, date: '2026-03-31', maintenanceId: service.id });
    let reply = await sync(owner, [
      change(service, bill),
      change(edit(service, { costInr: 1500, date: '2026-04-01' })),
    ]);
    expect(find(reply, bill).data).toMatchObject({ amountInr: 1500, date: '2026-04-01' });

    reply = await sync(owner, [change(edit(bill, { amountInr: 1600.5 }))]);
    expect(find(reply, service).data).toMatchObject({ costInr: 1600.5, expenseId: bill.id });

    reply = await sync(owner, [change(edit(service, { costInr: null }))]);
    expect([find(reply, bill).deleted, find(reply, service).data.expenseId]).toEqual([true, null]);
  });

  test("another person's records can be neither changed, deleted nor named", async () => {
    const { owner, car, vehicleId } = await ownerWithCar();
    const stranger = await server.signUp();
    const tries = [edit(car, { year: 1999 }), car, erase(car), make('expense', { vehicleId })];
    for (const op of tries) expect(outcomes(await sync(stranger, [change(op)]))).toEqual(['notFound']);
    expect((await sync(stranger, [])).records).toEqual([]);
    expect(find(await sync(owner, []), car).data.year).toBeNull();
  });

  test('unknown types and fields are refused by name', async () => {
    const { owner, car } = await ownerWithCar();
    const reply = await sync(owner, [
      change({ type: 'constructor', id: randomUUID(), set: {} }),
      change(make('expense', { vehicleId: { not: 'an id' } })),
      change(edit(car, { colour: 'red' })),
    ]);
    expect(reply.results.map(({ error }) => Object.keys(error.fields))).toEqual([['type'], ['vehicleId'], ['colour']]);
  });

  test('replies are paged at 2,000 records, and requests are refused past 500 ops', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const hundred = () => change(...Array.from({ length: 100 }, () => make('expense', { vehicleId })));
    await owner.post('/sync', { cursor: 0, changes: Array.from({ length: 6 }, hundred) }).expect(413);
    for (let round = 0; round < 4; round += 1) await sync(owner, Array.from({ length: 5 }, hundred));

    const first = await sync(owner, []);
    const second = await sync(owner, [], first.cursor);
    const third = await sync(owner, [], second.cursor);
    expect([first, second, third].map(({ records, more }) => [records.length, more])).toEqual([
      [2000, true],
      [1, false],
      [0, false],
    ]);
  });

  test('a cursor from a history that the database lacks starts again and applies nothing', async () => {
    const { owner, car, cursor } = await ownerWithCar();
    await server.ctx.db.appliedChange.deleteMany({ where: { ownerId: owner.id } });
    await sync(owner, [change(edit(car, { year: 2001 }))]);
    const reply = await sync(owner, [change(edit(car, { year: 2002 }))], cursor);
    expect(reply).toMatchObject({ restored: true, results: [], records: [{ data: { year: 2001 } }] });
  });
});

describe('a deletion of more than a page of records', () => {
  test('is whole, or waits whole for something unseen', async () => {
    const { owner, car, vehicleId } = await ownerWithCar();
    const hundred = () => change(...Array.from({ length: 100 }, () => make('expense', { vehicleId })));
    let cursor;
    for (let round = 0; round < 3; round += 1)
      ({ cursor } = await sync(owner, Array.from({ length: 5 }, hundred), cursor));
    const trip = make('trip', { vehicleId });
    const latest = await sync(owner, [change(trip)], cursor);
    const deleteHavingSeen = (seen) =>
      sync(owner, [{ ...change(erase(car)), device: randomUUID(), seen }], latest.cursor);

    for (const seen of [0, cursor]) {
      const { results, records } = await deleteHavingSeen(seen);
      expect([results[0].error, records]).toMatchObject([{ kind: 'wouldDelete', disputed: [{ id: car.id }] }, []]);
    }
    expect(await server.ctx.db.expense.count({ where: { vehicleId } })).toBe(1500);
    const { records } = await deleteHavingSeen(latest.cursor);
    expect(records.filter(({ deleted }) => deleted)).toHaveLength(1502);
  });
});

describe('when releases overlap', () => {
  test('a column that is added under a running server breaks no read or write, and keeps its values', async () => {
    const { pool } = server.ctx;
    const { owner, vehicleId } = await ownerWithCar();
    const toll = make('expense', { vehicleId });
    await sync(owner, [change(toll)]);
    async function useEveryPath() {
      const { id } = await owner.add('expense', { vehicleId });
      await owner.patch(`/expenses/${id}`, { note: 'Toll' }).expect(200);
      await owner.get('/expenses').expect(200);
      await owner.delete(`/expenses/${id}`).expect(204);
      expect(outcomes(await sync(owner, [change(edit(toll, { note: id }))]))).toEqual(['applied']);
    }
    await useEveryPath();
    for (const table of ['User', 'Vehicle', 'Expense', 'RecordVersion', 'AppliedChange']) {
      await pool.query(`ALTER TABLE "${table}" ADD COLUMN "later" integer NOT NULL DEFAULT 1`);
    }
    await pool.query('UPDATE "Expense" SET "later" = 2 WHERE "id" = $1', [toll.id]);
    await useEveryPath();
    expect((await pool.query('SELECT "later" FROM "Expense" WHERE "id" = $1', [toll.id])).rows).toEqual([{ later: 2 }]);
  });

  test('a record with a value that this release does not know can be edited and made private', async () => {
    const { owner, car } = await ownerWithCar({ isPublic: true });
    await server.ctx.db.vehicle.update({ where: { id: car.id }, data: { fuelType: 'hydrogen' } });
    const reply = await sync(owner, [change(edit(car, { isPublic: false, year: 2030 }))]);
    expect(find(reply, car).data).toMatchObject({ fuelType: 'hydrogen', isPublic: false, year: 2030 });
  });

  test('a service that release 1.0 generates a second time does not blank the first with its defaults', async () => {
    const { owner, vehicleId } = await ownerWithCar();
    const id = derivedId(randomUUID(), 'service');
    const markDone = (set) => change({ ...make('maintenanceEvent', { vehicleId, createdAt: new Date(), ...set }), id });
    await sync(owner, [markDone({ costInr: 1800, workshop: null })]);
    const reply = await sync(owner, [markDone({ costInr: null, workshop: 'Sai Motors' })]);
    expect(find(reply, { id }).data).toMatchObject({ costInr: 1800, workshop: 'Sai Motors' });
  });
});
