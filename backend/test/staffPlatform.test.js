import { randomUUID } from 'node:crypto';
import { addDays, addMonths, indiaDay } from '@pahiya/core/dates';
import { beforeEach, expect, test } from 'vitest';
import { addPost } from '../../test/support/community.js';
import { addMod, STAFF } from '../../test/support/mods.js';
import { addPhoto } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';
import mergeDayCounts from '../src/jobs/mergeDayCounts.js';
import { ROUTES } from '../src/routers/index.js';

const server = useServer({ real: ['sms', 'registration'], env: { GRIEVANCE_CONTACT: '' } });
let staff;
let owner;

beforeEach(async () => {
  await server.ctx.db.user.deleteMany();
  staff = await server.signUp(STAFF);
  owner = await server.signUp({
    handle: 'ghat_runner',
    displayName: 'Asha Rao',
    email: 'asha.rao@post.example',
    phone: '+919876543210',
  });
});

const read = async (path, query = {}) => (await staff.get(path).query(query).expect(200)).body;
const idsFor = async (query, path = '/staff/users') => (await read(path, query)).items.map(({ id }) => id);

test('an ordinary account gets nowhere in the staff API, nor does suspended or former staff', async () => {
  const suspended = await server.signUp({ ...STAFF, suspended: true });
  await server.ctx.db.user.update({ where: { id: staff.id }, data: { role: 'user' } });
  const routes = ROUTES.filter(({ path, who }) => who === 'staff' || path.startsWith('/staff/'));
  expect(routes.length).toBeGreaterThan(15);

  const reads = ['/moderation/queue', '/moderation/actions'].map((path) => ({ method: 'get', path }));
  for (const { method, path } of [...routes, ...reads]) {
    const url = path.replace(/:\w+/g, randomUUID());
    await server.signedOut[method](url).expect(401);
    for (const person of [owner, suspended, staff]) await person[method](url).expect(403);
  }
});

test('staff never see private photos, trips or spending', async () => {
  const { id: vehicleId } = await owner.add('vehicle');
  const [trip, expense] = [await owner.add('trip', { vehicleId }), await owner.add('expense', { vehicleId })];
  for (const path of [(await addPhoto(owner)).blobUrl, `/trips/${trip.id}`, `/expenses/${expense.id}`]) {
    await owner.get(path).expect(200);
    await staff.get(path).expect(404);
  }
});

test('emails and numbers are masked, and found only when typed whole', async () => {
  expect(await read(`/staff/users/${owner.id}`)).toMatchObject({
    email: 'a•••@p•••.example',
    phone: '+91 ••••• ••210',
  });
  expect(JSON.stringify(await read('/staff/users'))).not.toMatch(/asha\.rao|9876543/);
  for (const q of ['@GHAT_', 'sha ra', 'Asha.Rao@post.example ', '098765-43210'])
    expect(await idsFor({ q })).toEqual([owner.id]);
  for (const q of ['asha.rao@', '9876543', '%', 'g_at', '\\']) expect(await idsFor({ q })).toEqual([]);
});

test('Premium is granted for a time or for good, and ended, each with its reason', async () => {
  async function set(body) {
    await staff.put(`/staff/users/${owner.id}/premium`, { reason: 'Goodwill', ...body }).expect(204);
    return (await owner.get('/me')).body;
  }
  const { premiumUntil } = await set({ isPremium: true, months: 3 });
  expect(indiaDay(premiumUntil)).toBe(addMonths(indiaDay(new Date()), 3));
  expect(await idsFor({ group: 'premium' })).toEqual([owner.id]);
  expect(await set({ isPremium: true })).toMatchObject({ isPremium: true, premiumUntil: null });
  expect(await set({ isPremium: false })).toMatchObject({ isPremium: false });

  const { items } = await read('/moderation/actions', { targetId: owner.id });
  expect(items.map(({ action }) => action)).toEqual(['endPremium', 'grantPremium', 'grantPremium']);
});

test('deletion requests are listed oldest first, masked', async () => {
  const later = await server.signUp({ deletionRequestedAt: new Date('2027-01-02') });
  const earlier = await server.signUp({ deletionRequestedAt: new Date('2027-01-01') });
  const { items, nextCursor } = await read('/staff/deletions', { limit: 1 });
  expect(items).toMatchObject([{ id: earlier.id, email: 'o•••@p•••.example' }]);
  expect(await idsFor({ cursor: nextCursor }, '/staff/deletions')).toEqual([later.id]);
});

test("the dashboard counts by India's days, and shows what is waiting or not set up", async () => {
  const yesterday = addDays(indiaDay(new Date()), -1);
  await server.signUp({ createdAt: new Date(`${yesterday}T00:30+05:30`) });
  await server.signUp({ createdAt: new Date('2020-01-01') });
  expect((await read('/staff/dashboard')).notSetUp).toEqual([
    'communities',
    'sms',
    'lookup',
    'prices',
    'priceFeed',
    'places',
    'mods',
    'grievanceContact',
  ]);

  await addMod(staff);
  await owner.add('vehicle');
  const fetchedAt = '2027-01-01T00:30:00.000Z';
  await server.ctx.db.fuelPrice.create({
    data: { state: 'Goa', city: '', fuelType: 'petrol', pricePerUnit: 99, fetchedAt },
  });
  const { body: report } = await staff.post('/reports', { targetType: 'user', targetId: owner.id, reason: 'spam' });
  expect(await read('/staff/dashboard', { days: 3 })).toMatchObject({
    growth: { owners: { total: 4, added: [0, 1, 2] }, vehicles: { total: 1, added: [0, 0, 1] }, posts: { total: 0 } },
    reports: { open: 1, oldestAt: report.createdAt },
    prices: { count: 1, newestAt: fetchedAt },
    notSetUp: ['communities', 'sms', 'lookup', 'priceFeed', 'places', 'grievanceContact'],
  });
});

test("the dashboard's counts follow edits and cascading deletions, before and after they are merged", async () => {
  const noonAgo = (days) => `${addDays(indiaDay(new Date()), -days)}T12:00:00+05:30`;
  const [earlier, later] = [noonAgo(9), noonAgo(5)];
  async function counts() {
    const { days, growth } = await read('/staff/dashboard');
    const tripsOn = (moment) => growth.trips.added[days.indexOf(indiaDay(moment))];
    return { totals: Object.values(growth).map(({ total }) => total), trips: [earlier, later].map(tripsOn) };
  }
  async function expectCounts(expected) {
    expect(await counts()).toEqual(expected);
    await mergeDayCounts.run(server.ctx);
    expect(await counts()).toEqual(expected);
  }

  const [car, bike] = [await owner.add('vehicle'), await owner.add('vehicle')];
  const [trip] = await Promise.all(
    [car, bike, bike].map(({ id }) => owner.add('trip', { vehicleId: id, createdAt: later })),
  );
  await addPost(owner);
  await owner.patch(`/trips/${trip.id}`, { title: 'Ghat run' }).expect(200);
  await expectCounts({ totals: [2, 2, 3, 1], trips: [0, 3] });
  await owner.patch(`/trips/${trip.id}`, { createdAt: earlier }).expect(200);
  await owner.delete(`/vehicles/${bike.id}`).expect(204);
  await expectCounts({ totals: [2, 1, 1, 1], trips: [1, 0] });
  await server.ctx.db.user.delete({ where: { id: owner.id } });
  await expectCounts({ totals: [1, 0, 0, 0], trips: [0, 0] });
  expect(await server.ctx.db.dayCount.count()).toBe(1);
});
