import { DAY_MS, HOUR_MS } from '@pahiya/core/dates';
import { expect, onTestFinished, test, vi } from 'vitest';
import { addComment, addCommunity, addPost, crowdOf, follow, itemsOf, join } from '../../test/support/community.js';
import { callerAt } from '../../test/support/people.js';
import { addPhoto, storedFiles } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';
import purgeJob from '../src/jobs/purgeAccounts.js';

const server = useServer();

async function signInAgain({ email }) {
  await server.signedOut.post('/auth/otp', { email });
  const { body } = await server.signedOut.post('/auth/verify', { email, code: server.inbox.codeFor(email) });
  return { ...body.user, ...callerAt(server.url, body.accessToken) };
}

test('asking signs out every device and hides the person at once; cancelling brings it all back', async () => {
  const [owner, friend] = await crowdOf(server, 2);
  const otherPhone = await signInAgain(owner);
  const photo = await addPhoto(owner, { isShared: true });
  const [post, friendsPost] = [await addPost(owner), await addPost(friend)];
  await addComment(owner, friendsPost);
  await follow(friend, owner);
  const seenByFriend = async () => [
    (await friend.get(`/users/${owner.id}`)).ok,
    (await friend.get(`/posts/${post.id}`)).ok,
    (await friend.get(photo.blobUrl)).ok,
    (await itemsOf(friend, '/feed')).some(({ id }) => id === post.id),
    (await itemsOf(friend, `/posts/${friendsPost.id}/comments`)).length > 0,
  ];

  const { body } = await owner.delete('/me').expect(200);
  expect(new Date(body.purgeAt) - new Date(body.deletionRequestedAt)).toBe(14 * DAY_MS);
  await owner.get('/me').expect(401);
  await otherPhone.get('/me').expect(401);
  await server.signedOut.post('/auth/refresh', { refreshToken: owner.refreshToken }).expect(401);
  expect(await seenByFriend()).toEqual(Array(5).fill(false));

  const back = await signInAgain(owner);
  expect(back.deletionRequestedAt).toBe(body.deletionRequestedAt);
  await back.post('/posts', { text: 'Still here' }).expect(403);
  expect(await seenByFriend()).toEqual(Array(5).fill(false));
  expect((await back.delete('/me/deletion').expect(200)).body.deletionRequestedAt).toBeNull();
  expect(await seenByFriend()).toEqual(Array(5).fill(true));
});

test('a person leaves the like, comment and member counts when they ask, and returns if they cancel', async () => {
  const [owner, friend] = await crowdOf(server, 2);
  const community = await addCommunity(friend);
  const post = await addPost(friend, { communityId: community.id });
  await join(owner, community);
  for (const person of [owner, friend]) {
    await person.post(`/posts/${post.id}/likes`);
    await addComment(person, post);
  }
  const rude = { targetType: 'comment', targetId: (await addComment(owner, post)).id };
  await friend.post('/moderation/actions', { ...rude, action: 'remove', reason: 'Rude' });
  async function counts() {
    const [{ likeCount, commentCount }] = await itemsOf(friend, '/feed');
    const [{ memberCount }] = await itemsOf(friend, '/communities?joined=true');
    return [likeCount, commentCount, memberCount];
  }

  await owner.delete('/me');
  expect(await counts()).toEqual([1, 1, 1]);
  await (await signInAgain(owner)).delete('/me/deletion');
  expect(await counts()).toEqual([2, 2, 2]);
});

test('an account that is kept in its last hour is never erased', async () => {
  const owner = await server.signUp();
  const { id } = await owner.add('vehicle');
  await owner.delete('/me');
  server.clock.advance(14 * DAY_MS - HOUR_MS);
  await purgeJob.run(server.ctx);
  await (await signInAgain(owner)).delete('/me/deletion').expect(200);

  server.clock.advance(30 * DAY_MS);
  await purgeJob.run(server.ctx);
  await (await signInAgain(owner)).get(`/vehicles/${id}`).expect(200);
});

test('asking again does not put the purge off, and after 14 days it cannot be cancelled', async () => {
  const owner = await server.signUp({ suspended: true });
  const { body } = await owner.delete('/me').expect(200);
  server.clock.advance(10 * DAY_MS);
  await (await signInAgain(owner)).delete('/me').expect(200, body);

  server.clock.advance(4 * DAY_MS);
  await (await signInAgain(owner)).delete('/me/deletion').expect(409);
  await purgeJob.run(server.ctx);
  const afresh = await signInAgain(owner);
  expect(afresh.id).not.toBe(owner.id);
  expect(afresh.handle).toBeNull();
});

test('files that the media store failed to remove go at the next run', async () => {
  const before = await storedFiles(server);
  const owner = await server.signUp();
  await addPhoto(owner);
  await owner.delete('/me');
  server.clock.advance(14 * DAY_MS);

  const remove = vi.spyOn(server.ctx.mediaStore, 'remove').mockRejectedValueOnce(new Error('The store is down'));
  onTestFinished(() => remove.mockRestore());
  await expect(purgeJob.run(server.ctx)).rejects.toThrow('The store is down');
  expect(await storedFiles(server)).not.toEqual(before);
  await purgeJob.run(server.ctx);
  expect(await storedFiles(server)).toEqual(before);
});
