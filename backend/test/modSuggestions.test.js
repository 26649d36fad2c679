import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { itemsOf } from '../../test/support/community.js';
import { addMod, modFields, STAFF, SUGGESTION, suggestMod } from '../../test/support/mods.js';
import { addPhoto } from '../../test/support/photos.js';
import { share } from '../../test/support/sharing.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let staff;
let owner;

beforeEach(async () => {
  await server.ctx.db.modSuggestion.deleteMany();
  staff = await server.signUp(STAFF);
  owner = await server.signUp();
});

const decide = ({ id }, action, body) => staff.post(`/staff/mod-suggestions/${id}/${action}`, body);

test('a part from a build log is edited and approved once, its owner hears, and the build shows on it', async () => {
  const car = await owner.add('vehicle', { isPublic: true });
  const entry = await owner.add('buildEntry', { vehicleId: car.id });
  const suggestion = await suggestMod(owner, { buildEntryId: entry.id });
  expect(await itemsOf(staff, '/staff/mod-suggestions')).toMatchObject([{ ...SUGGESTION, user: { id: owner.id } }]);

  const replies = await Promise.all([1, 2].map(() => decide(suggestion, 'approve', modFields({ name: 'Gel pad' }))));
  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual(['decided', undefined]);
  const [{ id: modId }] = await itemsOf(owner, '/mods?q=gel');
  expect(await itemsOf(owner, '/activity')).toMatchObject([
    { kind: 'modApproved', details: { name: 'Gel pad', modId } },
  ]);
  expect(await itemsOf(owner, '/mod-suggestions')).toMatchObject([{ status: 'approved', modId }]);
  expect(await itemsOf(await server.signUp(), `/mods/${modId}/builds`)).toMatchObject([
    { id: entry.id, owner: { id: owner.id }, vehicle: { model: 'Swift' } },
  ]);
  expect(await itemsOf(staff, '/staff/mod-suggestions')).toEqual([]);
});

test('a part that is already listed waits until it is matched, and a declined one carries its reason', async () => {
  const { id: modId, name } = await addMod(staff);
  const twin = await suggestMod(owner, { name });
  expect((await decide(twin, 'approve', modFields({ name })).expect(409)).body.error.code).toBe('nameTaken');
  await decide(twin, 'match', { modId, reason: 'Already listed' }).expect(200);
  await decide(await suggestMod(staff), 'decline', { reason: 'Not safe' }).expect(204);

  expect(await itemsOf(owner, '/mod-suggestions')).toMatchObject([{ status: 'approved', modId }]);
  expect(await itemsOf(staff, '/activity')).toMatchObject([{ kind: 'modDeclined', details: { reason: 'Not safe' } }]);
});

test("sending again corrects one's own waiting suggestion, and no other", async () => {
  const id = randomUUID();
  await suggestMod(owner, { id });
  await suggestMod(owner, { id, priceInr: 950 });
  await staff.post('/mod-suggestions', { ...SUGGESTION, id }).expect(409);
  await decide({ id }, 'decline', { reason: 'No' }).expect(204);
  await suggestMod(owner, { id, priceInr: 99 });
  expect(await itemsOf(owner, '/mod-suggestions')).toMatchObject([{ priceInr: 950, status: 'declined' }]);
});

test.each([
  { url: 'http://shop.example' },
  { url: 'https://shop.example@evil.example' },
  { priceInr: 1.2 },
  { fits: [] },
])('a suggestion with %j is refused at its field', async (fields) => {
  const { body } = await owner.post('/mod-suggestions', { ...SUGGESTION, ...fields }).expect(400);
  expect(Object.keys(body.error.fields)).toEqual(Object.keys(fields));
});

test.each(
  Object.entries({
    'its vehicle is private': (car) => owner.patch(`/vehicles/${car.id}`, { isPublic: false }),
    'staff hide its vehicle': (car) =>
      staff.put(`/staff/vehicles/${car.id}/hiding`, { isHidden: true, reason: 'Rude' }),
    'its owner blocks the reader': (car, reader) => owner.post(`/users/${reader.id}/blocks`),
    'its owner is suspended': () => staff.put(`/users/${owner.id}/suspension`, { suspended: true, reason: 'Spam' }),
    'its owner leaves': () => owner.delete('/me'),
  }),
)('a build shows on its mod, without its cost or private photos, until %s', async (_, hide) => {
  const { id: modId } = await addMod(staff);
  const reader = await server.signUp();
  const car = await owner.add('vehicle', { isPublic: true });
  await owner.add('buildEntry', { vehicleId: car.id, modId, costInr: 777, photoIds: [(await addPhoto(owner)).id] });
  const [build] = await itemsOf(reader, `/mods/${modId}/builds`);
  expect([build.photoIds, build.costInr]).toEqual([[], undefined]);
  await hide(car, reader);
  expect(await itemsOf(reader, `/mods/${modId}/builds`)).toEqual([]);
});

test("a member's entry is linked and their wish names the shared car, but neither is made public", async () => {
  const { id: vehicleId } = await owner.add('vehicle', { isPublic: true });
  const member = await share(owner, vehicleId, await server.signUp());
  const entry = await member.add('buildEntry', { vehicleId });
  const suggestion = await suggestMod(member, { buildEntryId: entry.id });
  const { id: modId } = (await decide(suggestion, 'approve', modFields()).expect(201)).body;
  await member.put(`/wishlist/${modId}`, { vehicleId }).expect(204);

  expect(await itemsOf(owner, '/build-entries')).toMatchObject([{ modId }]);
  expect(await itemsOf(member, '/wishlist')).toMatchObject([{ vehicleId }]);
  expect(await itemsOf(staff, `/mods/${modId}/builds`)).toEqual([]);
});
