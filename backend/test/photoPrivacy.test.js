import { randomUUID } from 'node:crypto';
import { linksTo, RECORD_TYPES } from '@pahiya/core/records';
import { beforeEach, describe, expect, test } from 'vitest';
import { addCommunity, addPost, join, report } from '../../test/support/community.js';
import { addPhoto, jpeg, upload } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let [owner, other, photo] = [];

beforeEach(async () => {
  [owner, other] = [await server.signUp(), await server.signUp()];
  photo = await addPhoto(owner);
});

const share = (isShared) => owner.patch(`/photos/${photo.id}`, { isShared }).expect(200);

/** Whether a person is given the photo. Both sizes and its owner's list of shared photos must agree. */
async function isSeenBy(person) {
  const [thumb, display] = await Promise.all(['?size=thumb', ''].map((size) => person.get(photo.blobUrl + size)));
  const { items } = (await person.get(`/shared-photos?userId=${owner.id}`).expect(200)).body;
  expect([thumb.status, display.status]).toEqual(items.length ? [200, 200] : [404, 404]);
  return items.length > 0;
}

/** Shares the photo as an avatar, a cover, and in a build log and a post. Gives the paths that then name it. */
async function showEverywhere() {
  await share(true);
  const vehicle = await owner.add('vehicle', { isPublic: true, coverPhotoId: photo.id });
  await owner.add('buildEntry', { vehicleId: vehicle.id, photoIds: [photo.id] });
  await owner.patch('/me', { avatarPhotoId: photo.id }).expect(200);
  const fields = { kind: 'build', text: 'Look', vehicleId: vehicle.id, photoIds: [photo.id] };
  const { body: post } = await owner.post('/posts', fields).expect(201);
  await owner.post(`/posts/${post.id}/comments`, { text: 'Thanks' }).expect(201);
  await other.post(`/users/${owner.id}/followers`);
  return [
    '/feed',
    `/posts/${post.id}`,
    `/posts/${post.id}/comments`,
    `/users/${owner.id}`,
    `/users/${other.id}/following`,
    `/users/${owner.id}/vehicles/${vehicle.id}/build-entries`,
  ];
}

async function namingIt(paths, person) {
  const replies = await Promise.all(paths.map((path) => person.get(path).expect(200)));
  return paths.filter((_, index) => replies[index].text.includes(photo.id));
}

describe('Acceptance 11: private photo', () => {
  test('others, staff included, are answered just as if it did not exist', async () => {
    for (const person of [other, await server.signUp({ role: 'platformModerator' })]) {
      expect(await isSeenBy(person)).toBe(false);
      expect((await person.get(photo.blobUrl)).body).toEqual((await person.get(`/media/${randomUUID()}`)).body);
    }
    await server.signedOut.get(photo.blobUrl).expect(401);
  });

  test('others cannot read, share, replace, delete or sync it', async () => {
    const path = `/photos/${photo.id}`;
    await other.get(path).expect(404);
    await other.patch(path, { isShared: true }).expect(404);
    await other.delete(path).expect(404);
    await other.post('/photos', { id: photo.id, width: 1, height: 1, isShared: true }).expect(404);
    await upload(other, await jpeg(), { id: photo.id }).expect(404);
    await upload(other, await jpeg(), { albumId: (await owner.add('album')).id }).expect(404);

    const changes = [{ id: randomUUID(), ops: [{ type: 'photo', id: photo.id, set: { isShared: true } }] }];
    expect((await other.post('/sync', { changes })).body).toMatchObject({
      results: [{ status: 'refused' }],
      records: [],
    });
    expect((await other.get('/photos')).body.items).toEqual([]);
    expect((await owner.get(path)).body).toEqual(photo);
  });

  test("its address in another person's own Photo gives them nothing", async () => {
    const copy = await other.add('photo', { blobUrl: photo.blobUrl });
    expect(copy.blobUrl).toBeNull();
    await other.get(`/media/${copy.id}`).expect(404);
  });

  test.each(linksTo('photo'))("its id is refused in another person's $from $field", async ({ from, field }) => {
    const vehicle = await other.add('vehicle');
    const { id } = from === 'vehicle' ? vehicle : await other.add(from, { vehicleId: vehicle.id });
    const set = { [field]: field.endsWith('Ids') ? [photo.id] : photo.id };
    await other.patch(`${RECORD_TYPES[from].path}/${id}`, set).expect(404);
    const { body } = await other.post('/sync', { changes: [{ id: randomUUID(), ops: [{ type: from, id, set }] }] });
    expect(body.results).toMatchObject([{ status: 'refused', error: { code: 'notFound' } }]);
  });

  test('it is refused as an avatar and in a post, even from its owner', async () => {
    for (const [person, status] of [
      [other, 404],
      [owner, 400],
    ]) {
      await person.patch('/me', { avatarPhotoId: photo.id }).expect(status);
      await person.post('/posts', { kind: 'general', text: 'Look', photoIds: [photo.id] }).expect(status);
    }
  });

  test('once unshared it goes at once from the avatar, the cover, the build log and posts', async () => {
    const paths = await showEverywhere();
    expect([await isSeenBy(other), await namingIt(paths, other)]).toEqual([true, paths]);
    await share(false);
    expect([await isSeenBy(other), await namingIt(paths, other)]).toEqual([false, []]);
    expect((await owner.get('/me')).body.avatarUrl).toBeNull();
  });
});

test('a shared photo is hidden by a block either way, except from staff, and by a deletion request', async () => {
  await share(true);
  const [blocker, staff] = [await server.signUp(), await server.signUp({ role: 'platformModerator' })];
  await blocker.post(`/users/${owner.id}/blocks`);
  for (const { id } of [other, staff]) await owner.post(`/users/${id}/blocks`);
  expect(await Promise.all([blocker, other, staff].map(isSeenBy))).toEqual([false, false, true]);
  await server.signedOut.get(photo.blobUrl).expect(401);

  await server.ctx.db.user.update({ where: { id: owner.id }, data: { deletionRequestedAt: server.clock.now() } });
  expect(await isSeenBy(await server.signUp())).toBe(false);
});

test('a suspended person cannot show a photo to anyone but staff, until they are reinstated', async () => {
  const staff = await server.signUp({ role: 'platformModerator' });
  const suspend = (suspended) => staff.put(`/users/${owner.id}/suspension`, { suspended, reason: 'Explicit photos' });
  await suspend(true);
  await share(true);
  expect(await Promise.all([other, owner, staff].map(isSeenBy))).toEqual([false, true, true]);
  await suspend(false);
  expect(await isSeenBy(other)).toBe(true);
});

test("a suspended person's photo is named only to those who are given it", async () => {
  const paths = await showEverywhere();
  await server.ctx.db.user.update({ where: { id: owner.id }, data: { suspended: true } });
  expect([await namingIt(paths, other), await namingIt(paths, owner)]).toEqual([[], paths]);
});

test('a shared photo is named nowhere until its bytes arrive', async () => {
  photo = await owner.add('photo');
  const paths = await showEverywhere();
  expect(await namingIt(paths, other)).toEqual([]);
  await upload(owner, await jpeg(), { id: photo.id }).expect(201);
  expect(await namingIt(paths, other)).toEqual(paths);
});

test('blocking a moderator does not hide a photo that was posted to their community', async () => {
  await share(true);
  const community = await addCommunity(other);
  const member = await server.signUp();
  for (const person of [owner, member]) await join(person, community);
  const post = await addPost(owner, { communityId: community.id, photoIds: [photo.id] });
  await report(member, post);
  for (const { id } of [other, member]) await owner.post(`/users/${id}/blocks`);
  expect((await other.get('/moderation/queue')).body.items).toMatchObject([{ content: { photoIds: [photo.id] } }]);
  expect(await Promise.all([other, member].map(isSeenBy))).toEqual([true, false]);

  const decision = { targetType: 'post', targetId: post.id, action: 'dismiss', reason: 'Breaks no rule' };
  await other.post('/moderation/actions', decision).expect(204);
  expect(await isSeenBy(other)).toBe(true);
  await owner.delete(`/posts/${post.id}`).expect(204);
  expect(await isSeenBy(other)).toBe(false);
});

describe('a photo that is shared only for a post or an avatar', () => {
  const attach = (fields) => ({ photoIds: [photo.id], sharePhotoIds: [photo.id], ...fields });
  const isShared = async () => (await owner.get(`/photos/${photo.id}`)).body.isShared;

  test('is private again once the last of them has gone', async () => {
    const posts = [await addPost(owner, attach()), await addPost(owner, { photoIds: [photo.id] })];
    await owner.patch('/me', { avatarPhotoId: photo.id }).expect(200);
    for (const { id } of posts) {
      await owner.delete(`/posts/${id}`).expect(204);
      expect(await isSeenBy(other)).toBe(true);
    }
    const next = await addPhoto(owner);
    await owner.patch('/me', { avatarPhotoId: next.id, shareAvatar: true }).expect(200);
    expect(await isShared()).toBe(false);
    await other.get(photo.blobUrl).expect(404);
    await other.get(next.blobUrl).expect(200);
  });

  test('is not shared by a post or a profile that is refused', async () => {
    await owner.post('/posts', attach({ id: (await addPost(other)).id })).expect(409);
    await owner.patch('/me', { avatarPhotoId: photo.id, shareAvatar: true, handle: other.handle }).expect(409);
    expect(await isShared()).toBe(false);
  });

  test('stays shared if its owner has since shared it for its own sake', async () => {
    const post = await addPost(owner, attach());
    await share(false);
    await share(true);
    await owner.delete(`/posts/${post.id}`).expect(204);
    expect(await isSeenBy(other)).toBe(true);
  });

  test('leaves the profile while its post is hidden', async () => {
    const post = await addPost(owner, attach());
    const staff = await server.signUp({ role: 'platformModerator' });
    const decide = (action) =>
      staff
        .post('/moderation/actions', { targetType: 'post', targetId: post.id, action, reason: 'Checking' })
        .expect(204);
    await decide('hide');
    expect(await Promise.all([other, staff].map(isSeenBy))).toEqual([false, true]);
    await decide('restore');
    expect(await isSeenBy(other)).toBe(true);
  });
});
