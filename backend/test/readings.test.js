import { addDays, DAY_MS, HOUR_MS, indiaDay } from '@pahiya/core/dates';
import { odometerIn, tableOf } from '@pahiya/core/records';
import { describe, expect, test } from 'vitest';
import { createDice } from '../../test/support/dice.js';
import { change, edit, erase, make } from '../../test/support/ops.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const hoursOn = (hours, from = Date.now()) => new Date(from + hours * HOUR_MS).toISOString();

/** An owner whose car was read at `odometerKm` a month ago. */
async function carAt(odometerKm) {
  const owner = await server.signUp();
  const car = make('vehicle', { odometerKm, odometerAt: hoursOn(-720) });
  async function sync(cursor, ...ops) {
    const { body } = await owner.post('/sync', { cursor, changes: ops.map((own) => change(...[own].flat())) });
    expect(body.results.filter(({ status }) => status !== 'applied')).toEqual([]);
    return body;
  }
  const { cursor } = await sync(0, car);
  return {
    owner,
    car,
    vehicleId: car.id,
    cursor,
    sync,
    km: async () => (await owner.get(`/vehicles/${car.id}`)).body.odometerKm,
    readings: async () => (await owner.get('/readings').query({ vehicleId: car.id })).body.items,
    synced: async () => (await sync(0)).records.find(({ id }) => id === car.id).data,
  };
}

test("each odometer set on a vehicle is a reading, and the vehicle's fields follow corrections and deletions", async () => {
  const { owner, vehicleId, readings, synced } = await carAt(9000);
  await owner.patch(`/vehicles/${vehicleId}`, { odometerKm: 9300, odometerAt: hoursOn(-48) });
  const { odometerAt } = (await owner.patch(`/vehicles/${vehicleId}`, { odometerKm: 96_000 })).body;
  await owner.patch(`/vehicles/${vehicleId}`, { odometerKm: 9600, odometerAt });
  const [last, middle, first] = await readings();
  expect((await readings()).map(({ odometerKm }) => odometerKm)).toEqual([9600, 9300, 9000]);
  expect(await synced()).toMatchObject({ odometerKm: 9600, odometerAt, firstOdometerKm: 9000 });

  await owner.patch(`/readings/${middle.id}`, { odometerKm: 9350 }).expect(200);
  await owner.delete(`/readings/${last.id}`).expect(204);
  expect(await synced()).toMatchObject({ odometerKm: 9350, odometerAt: middle.odometerAt });
  for (const { id } of [first, middle]) await owner.delete(`/readings/${id}`);
  expect(await synced()).toMatchObject({ odometerKm: 0, odometerAt: null, firstOdometerKm: null });
});

describe('a lower reading', () => {
  test.each([
    ['an earlier one on the vehicle', ({ car }) => edit(car, { odometerKm: 45_200, odometerAt: hoursOn(-3) })],
    ['a later one on the vehicle', ({ car }) => edit(car, { odometerKm: 45_200, odometerAt: hoursOn(-1) })],
    ['a later record', ({ vehicleId }) => make('reading', { vehicleId, odometerKm: 45_200, mayLower: false })],
    ['a later fill', ({ vehicleId }) => make('expense', { vehicleId, odometerKm: 45_200, mayLower: false })],
  ])('is history if its author had not seen the higher: %s', async (_, opFor) => {
    const own = await carAt(45_000);
    await own.sync(own.cursor, edit(own.car, { odometerKm: 45_900, odometerAt: hoursOn(-2) }));
    await own.sync(own.cursor, opFor(own));
    expect([await own.km(), (await own.synced()).odometerKm]).toEqual([45_900, 45_900]);
  });

  test('lowers the odometer if it was confirmed, typed over one that was seen, or written over REST', async () => {
    const { owner, car, vehicleId, cursor, sync, km } = await carAt(45_000);
    await sync(cursor, edit(car, { odometerKm: 44_000, odometerAt: hoursOn(-2) }));
    expect(await km()).toBe(44_000);
    await sync(cursor, make('reading', { vehicleId, odometerKm: 43_000, mayLower: true }));
    expect(await km()).toBe(43_000);
    await owner.add('reading', { vehicleId, odometerKm: 42_000 });
    expect(await km()).toBe(42_000);
  });
});

describe.each([1, 1461])('with a clock that is %d days ahead', (days) => {
  const ahead = () => Date.now() + days * DAY_MS;

  test('a reading and the trip after it move back together, and a later fill is followed', async () => {
    const { owner, car, vehicleId, cursor, sync, km, readings } = await carAt(9000);
    const clock = ahead();
    const trip = make('trip', {
      vehicleId,
      date: indiaDay(clock),
      startedAt: hoursOn(1, clock),
      endedAt: hoursOn(2, clock),
    });
    await sync(cursor, edit(car, { odometerKm: 9150, odometerAt: hoursOn(0, clock) }), trip);
    await sync(cursor, edit(car, { odometerKm: 9100, odometerAt: hoursOn(0, clock) }));
    const { startedAt, endedAt, date } = (await owner.get(`/trips/${trip.id}`)).body;
    expect([Date.parse(endedAt) - Date.parse(startedAt), date]).toEqual([HOUR_MS, indiaDay(startedAt)]);
    expect([await km(), (await readings()).length]).toEqual([9120, 2]);
    await owner.add('expense', { vehicleId, category: 'fuel', odometerKm: 9500 });
    expect(await km()).toBe(9500);
  });

  test('a fill that was saved after the clock was put right still comes last', async () => {
    const { car, vehicleId, cursor, sync, km } = await carAt(9000);
    const fill = make('expense', {
      vehicleId,
      odometerKm: 9500,
      odometerAt: hoursOn(-0.01),
      createdAt: hoursOn(-0.01),
    });
    await sync(cursor, edit(car, { odometerKm: 9100, odometerAt: hoursOn(0, ahead()) }), fill);
    expect(await km()).toBe(9500);
  });

  test('a fill keeps its date, but does not hold the odometer back', async () => {
    const { owner, vehicleId, cursor, sync, km } = await carAt(9000);
    await sync(
      cursor,
      make('expense', { vehicleId, odometerKm: 9100, date: indiaDay(ahead()), odometerAt: hoursOn(0, ahead()) }),
    );
    await owner.add('expense', { vehicleId, odometerKm: 9500 });
    expect(await km()).toBe(9500);
  });
});

test("a typed trip's end reading, as release 1.0 sends it, follows the trip's distance and goes with it", async () => {
  const { owner, car, vehicleId, cursor, sync, synced } = await carAt(20_000);
  const end = Date.now() - HOUR_MS;
  const trip = make('trip', {
    vehicleId,
    isManual: true,
    distanceKm: 900,
    startedAt: hoursOn(0, end),
    endedAt: hoursOn(0, end),
  });
  const reply = await sync(cursor, [trip, edit(car, { odometerKm: 20_900, odometerAt: hoursOn(0, end + 1) })]);
  await owner.patch(`/trips/${trip.id}`, { distanceKm: 90 });
  expect((await synced()).odometerKm).toBe(20_090);
  await sync(reply.cursor, erase(trip));
  expect((await synced()).odometerKm).toBe(20_000);
});

test('a reminder runs on across a replaced meter', async () => {
  const { owner, vehicleId, km } = await carAt(20_000);
  const { id } = await owner.add('reminder', { vehicleId, dueOdometerKm: 22_000 });
  await owner.add('reading', { vehicleId, oldMeterKm: 21_000, odometerKm: 0, odometerAt: hoursOn(-240) });
  await owner.add('reading', { vehicleId, odometerKm: 1500 });
  expect(await km()).toBe(1500);
  expect((await owner.get(`/reminders/${id}`)).body).toMatchObject({ dueOdometerKm: 1000, status: 'overdue' });
  const { body } = await owner.patch(`/reminders/${id}`, { dueOdometerKm: 15_000 });
  expect(body).toMatchObject({ dueOdometerKm: 15_000, status: 'upcoming' });
});

test('the API and a device work out the same odometer from any history', async () => {
  const dice = createDice();
  const { vehicleId, sync, km } = await carAt(5000);
  for (let step = 0; step < 60; step += 1) {
    const date = addDays(indiaDay(Date.now()), Math.floor(step / 3) - 25 - dice.below(4));
    const at = hoursOn(dice.below(12), Date.parse(date) + step);
    const reading = {
      vehicleId,
      odometerKm: 5000 + step * 50 + dice.below(400),
      odometerAt: at,
      mayLower: dice.pick([true, false, null]),
    };
    const { records } = await sync(
      0,
      dice.pick([
        make('reading', { ...reading, oldMeterKm: dice.chance(0.2) ? 9000 : null }),
        make(dice.pick(['expense', 'maintenanceEvent', 'freeCharge']), { ...reading, date }),
        make('trip', { vehicleId, startedAt: at, endedAt: hoursOn(5, Date.parse(at)) }),
      ]),
    );
    const tableFor = (type) =>
      tableOf(records.filter((record) => record.type === type).map(({ id, data }) => ({ ...data, id })));
    const tables = Object.fromEntries(records.map(({ type }) => [type, tableFor(type)]));
    expect(await km()).toBe(odometerIn(tables, vehicleId).km);
  }
});
