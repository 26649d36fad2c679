import { DAY_MS, HOUR_MS } from '@pahiya/core/dates';
import { expect, test } from 'vitest';
import { SAMPLES } from '../../test/support/samples.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

test('the free limit of two vehicles holds when five are sent at once', async () => {
  const owner = await server.signUp();
  const replies = await Promise.all(Array.from({ length: 5 }, () => owner.post('/vehicles', SAMPLES.vehicle())));
  expect(replies.map(({ status, body }) => body.error?.code ?? status).sort()).toEqual([
    201,
    201,
    ...Array(3).fill('premiumRequired'),
  ]);
});

test('when premium lapses nothing is locked, and only adding is limited', async () => {
  const owner = await server.signUp({ isPremium: true });
  const [, , third] = [await owner.add('vehicle'), await owner.add('vehicle'), await owner.add('vehicle')];
  await server.ctx.db.user.update({ where: { id: owner.id }, data: { premiumUntil: new Date(Date.now() - DAY_MS) } });
  await owner.patch(`/vehicles/${third.id}`, { year: 2020 }).expect(200);
  await owner.add('expense', { vehicleId: third.id });
  expect((await owner.post('/vehicles', SAMPLES.vehicle())).status).toBe(403);
});

test('the odometer, the default vehicle, trip cost and reminder status are derived', async () => {
  const owner = await server.signUp();
  const first = await owner.add('vehicle');
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9490, mileageKmpl: 40, isDefault: true });
  const reminder = await owner.add('reminder', { vehicleId, dueOdometerKm: 10_000 });
  const trip = await owner.add('trip', {
    vehicleId,
    distanceKm: 20,
    fuelPricePerUnit: 100,
    endedAt: new Date(Date.now() + HOUR_MS),
  });

  expect([first.isDefault, reminder.status, trip.fuelUsed, trip.estCostInr]).toEqual([true, 'upcoming', 0.5, 50]);
  expect((await owner.get('/vehicles')).body.items).toMatchObject([
    { odometerKm: 9510, isDefault: true },
    { odometerKm: 0, isDefault: false },
  ]);
  expect((await owner.get(`/reminders/${reminder.id}`)).body.status).toBe('due');
  await owner.delete(`/trips/${trip.id}`).expect(204);
  expect((await owner.get(`/vehicles/${vehicleId}`)).body.odometerKm).toBe(9490);
});

test('lists are paged by key, newest first, and filtered by vehicle', async () => {
  const owner = await server.signUp();
  const [car, bike] = [await owner.add('vehicle'), await owner.add('vehicle')];
  await owner.add('expense', { vehicleId: bike.id });
  const dates = ['2026-04-01', '2026-03-31', '2026-03-31', '2026-03-31', '2026-01-02'];
  await Promise.all(dates.map((date) => owner.add('expense', { vehicleId: car.id, date })));

  const seen = [];
  let cursor;
  do {
    const { body } = await owner.get('/expenses').query({ vehicleId: car.id, limit: 2, cursor }).expect(200);
    seen.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  expect(seen.map(({ date }) => date)).toEqual(dates);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(5);
});

test("another person's record is not found by any method", async () => {
  const [owner, stranger] = [await server.signUp(), await server.signUp()];
  const path = `/vehicles/${(await owner.add('vehicle')).id}`;
  const replies = [await stranger.get(path), await stranger.patch(path, { year: 2000 }), await stranger.delete(path)];
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('bad input is refused in the error shape, naming each field', async () => {
  const owner = await server.signUp();
  const { body } = await owner
    .post('/vehicles', { ...SAMPLES.vehicle(), make: ' ', plate: 'MMA 1234', year: '2019' })
    .expect(400);
  expect(Object.keys(body.error.fields).sort()).toEqual(['make', 'plate', 'year']);
  expect((await owner.post('/vehicles').type('json').send('{"make":').expect(400)).body.error.code).toBe('invalid');
  expect((await owner.post('/vehicles', { make: 'x'.repeat(2_200_000) }).expect(413)).body.error.code).toBe('tooLarge');
  await owner.get('/vehicles/not-an-id').expect(404);
  await owner.get('/vehicles?limit=101').expect(400);
  await owner.get('/vehicles?cursor=nonsense').expect(400);
  expect((await owner.add('vehicle', { make: 'Ta\u0000ta \ud83d', model: "'); -- 🛺" })).make).toBe('Tata');
});

test("a fuel price is the city's, or else the state's", async () => {
  const owner = await server.signUp();
  const price = (city, fuelType, pricePerUnit) => ({
    state: 'Karnataka',
    city,
    fuelType,
    pricePerUnit,
    fetchedAt: new Date(),
  });
  await server.ctx.db.fuelPrice.createMany({
    data: [price('Bengaluru', 'petrol', 111), price('', 'petrol', 112), price('', 'diesel', 99)],
  });
  const pricesIn = async (query) => {
    const { items } = (await owner.get('/fuel-prices').query(query).expect(200)).body;
    return Object.fromEntries(items.map(({ fuelType, pricePerUnit }) => [fuelType, pricePerUnit]));
  };
  expect(await pricesIn({ state: 'karnataka', city: 'Bangalore' })).toEqual({ petrol: 111, diesel: 99 });
  expect(await pricesIn({ state: 'Karnataka', city: 'Small Town' })).toEqual({ petrol: 112, diesel: 99 });
  expect(await pricesIn({ state: 'Goa', city: 'Panaji' })).toEqual({});
});

test('a vehicle that is read and sent back keeps its odometer, and takes a changed one as read now', async () => {
  const owner = await server.signUp();
  const { id } = await owner.add('vehicle', { odometerKm: 9000 });
  await owner.add('trip', { vehicleId: id, distanceKm: 200 });
  const sendBack = async (fields) =>
    (await owner.patch(`/vehicles/${id}`, { ...(await owner.get(`/vehicles/${id}`)).body, ...fields })).body;
  expect(await sendBack({})).toMatchObject({ odometerKm: 9200 });
  expect(await sendBack({ variant: 'ZXi' })).toMatchObject({ variant: 'ZXi', odometerKm: 9200 });
  expect(await sendBack({ odometerKm: 9250 })).toMatchObject({ odometerKm: 9250 });
});

test("a trip's date and its start follow from each other", async () => {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle', { odometerKm: 9000 });
  const { id } = await owner.add('trip', { vehicleId, date: '2026-03-02', distanceKm: 300 });
  expect((await owner.get(`/vehicles/${vehicleId}`)).body.odometerKm).toBe(9000);
  expect((await owner.patch(`/trips/${id}`, { startedAt: '2026-03-31T19:00:00Z' })).body.date).toBe('2026-04-01');
});

test("a reminder's status is brought about or refused, never ignored", async () => {
  const owner = await server.signUp();
  const { id } = await owner.add('reminder', { vehicleId: (await owner.add('vehicle')).id, status: 'upcoming' });
  const patch = async (fields) => (await owner.patch(`/reminders/${id}`, fields)).body;
  expect((await patch({ status: 'junk' })).error.fields).toHaveProperty('status');
  expect((await patch({ status: 'snoozed' })).error.fields).toHaveProperty('snoozedUntil');
  for (const fields of [{ status: 'snoozed', snoozedUntil: '2099-01-01' }, { status: 'done' }, { status: 'upcoming' }])
    expect(await patch(fields)).toMatchObject(fields);
});

test('the description of the API names the fields that a new record needs', async () => {
  const { paths } = (await server.signedOut.get('/openapi.json')).body;
  const needs = (path) => paths[path].post.requestBody.content['application/json'].schema.required;
  expect(needs('/expenses')).toEqual(['vehicleId', 'category', 'amountInr', 'date']);
  expect(needs('/trips')).toEqual(['vehicleId']);
});

test('a reading with a mistyped year is refused', async () => {
  const owner = await server.signUp();
  const fields = { ...SAMPLES.expense(), vehicleId: (await owner.add('vehicle')).id, odometerKm: 500 };
  const { id } = await owner.add('expense', fields);
  const replies = [
    owner.post('/expenses', { ...fields, date: '2072-01-07' }),
    owner.patch(`/expenses/${id}`, { date: '2072-01-07' }),
  ];
  for (const reply of replies) expect((await reply.expect(400)).body.error.fields).toHaveProperty('date');
});
