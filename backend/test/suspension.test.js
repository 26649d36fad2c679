import { beforeEach, expect, test } from 'vitest';
import {
  addCommunity,
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  follow,
  fromHome,
  itemsOf,
  join,
} from '../../test/support/community.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const reason = 'Adverts';
let staff, person, reader, vehicle, entry, buildLog;

beforeEach(async () => {
  staff = await server.signUp({ role: 'platformModerator' });
  [person, reader] = await crowdOf(server, 2);
  vehicle = await person.add('vehicle', { isPublic: true });
  entry = await person.add('buildEntry', { vehicleId: vehicle.id });
  buildLog = `/users/${person.id}/vehicles/${vehicle.id}/build-entries`;
});

const suspend = (suspended) => staff.put(`/users/${person.id}/suspension`, { suspended, reason }).expect(204);

test('nothing that a suspended person writes or does reaches others', async () => {
  const trip = await addRecordedTrip(person, vehicle.id, driveThrough([0, 0], [10, 0]));
  const place = await person.add('savedPlace', { tripId: trip.id, ...fromHome(5) });
  const post = await addPost(person, { vehicleId: vehicle.id, tripId: trip.id });
  const community = await addCommunity(reader);
  await suspend(true);

  await person.patch(`/build-entries/${entry.id}`, { notes: 'ADVERT' }).expect(200);
  await person.patch(`/vehicles/${vehicle.id}`, { model: 'ADVERT' }).expect(200);
  await person.patch(`/saved-places/${place.id}`, { name: 'ADVERT' }).expect(200);
  await person.patch('/me', { displayName: 'ADVERT' }).expect(403);
  await person.patch('/me', { handle: 'advert' }).expect(403);
  await person.patch('/me', { city: 'Nashik', handle: person.handle }).expect(200);
  await follow(person, reader);
  await join(person, community);

  for (const path of [`/users/${person.id}`, `/posts/${post.id}`, buildLog]) {
    expect((await reader.get(path)).text, path).not.toContain('ADVERT');
  }
  expect(await itemsOf(reader, `/users/${reader.id}/followers`)).toEqual([]);
  expect(await itemsOf(reader, `/users/${person.id}/following`)).toEqual([]);
  expect((await reader.get(`/users/${reader.id}`)).body.followerCount).toBe(0);
  expect((await reader.get(`/users/${person.id}`)).body.followingCount).toBe(0);
  expect(await itemsOf(await server.signUp(), `/communities/${community.id}/members`)).toHaveLength(1);

  await suspend(false);
  expect(await itemsOf(reader, buildLog)).toHaveLength(1);
  expect(await itemsOf(reader, `/users/${reader.id}/followers`)).toHaveLength(1);
});

test('staff reset a name, and hide a vehicle whatever its owner does next', async () => {
  await person.post(`/users/${staff.id}/blocks`).expect(204);
  const post = await addPost(person, { vehicleId: vehicle.id });
  const hide = (isHidden) => staff.put(`/staff/vehicles/${vehicle.id}/hiding`, { isHidden, reason }).expect(204);
  await staff.post(`/staff/users/${person.id}/name-reset`, { reason }).expect(204);
  await hide(true);
  for (const isPublic of [false, true]) await person.patch(`/vehicles/${vehicle.id}`, { isPublic }).expect(200);

  const { body: profile } = await reader.get(`/users/${person.id}`);
  expect(profile).toMatchObject({ displayName: 'Rider', handle: expect.stringMatching(/^rider_\d+$/), vehicles: [] });
  expect((await reader.get(`/posts/${post.id}`)).body.vehicle).toBeNull();
  expect((await reader.get(buildLog)).text).not.toContain(entry.title);
  expect(await itemsOf(staff, `/staff/users/${person.id}/vehicles`)).toMatchObject([{ isHidden: true }]);
  expect(await itemsOf(staff, buildLog)).toHaveLength(1);
  await hide(false);
  expect(await itemsOf(reader, buildLog)).toHaveLength(1);
});

test('a phone learns of a suspension, and of its end, from its next sync', async () => {
  const stamp = async () => (await person.post('/sync', {}).expect(200)).body.stamps.me;
  const atFirst = await stamp();
  expect(await stamp()).toBe(atFirst);
  await suspend(true);
  const whileSuspended = await stamp();
  expect(whileSuspended).not.toBe(atFirst);
  await suspend(false);
  expect(await stamp()).not.toBe(whileSuspended);
});
