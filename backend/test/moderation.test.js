import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, test } from 'vitest';
import { addComment, addCommunity, addPost, crowdOf, itemsOf, join, report } from '../../test/support/community.js';
import { addPhoto } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let staff, moderator, author, readers, community, post;

beforeEach(async () => {
  staff = await server.signUp({ role: 'platformModerator' });
  [moderator, author, ...readers] = await crowdOf(server, 5);
  community = await addCommunity(moderator);
  await Promise.all([author, ...readers].map((person) => join(person, community)));
  post = await addPost(author, { communityId: community.id });
});

const decide = (person, action, target = post, targetType = 'post') =>
  person.post('/moderation/actions', { targetType, targetId: target.id, action, reason: 'Rule 2' });
const asAuthorSees = async () => (await author.get(`/posts/${post.id}`).expect(200)).body;
const queueOf = (person) => itemsOf(person, `/moderation/queue?communityId=${community.id}`);
const allReport = () => Promise.all(readers.map((reader) => report(reader, post)));

test('three reports at once hide a post, queue it and tell its author why', async () => {
  await allReport();
  expect(await itemsOf(readers[0], '/feed')).toEqual([]);
  expect(await itemsOf(author, '/feed')).toMatchObject([
    { status: 'hidden', statusBy: 'reports', statusReason: 'spam' },
  ]);
  expect(await queueOf(moderator)).toMatchObject([
    {
      targetId: post.id,
      reportCount: 3,
      reasons: [{ reason: 'spam', count: 3 }],
      author: { id: author.id },
      content: { text: post.text, status: 'hidden' },
    },
  ]);
});

test('one person reporting three times opens one report', async () => {
  await Promise.all([1, 2, 3].map(() => report(readers[0], post)));
  expect((await asAuthorSees()).status).toBe('visible');
  expect(await queueOf(moderator)).toMatchObject([{ reportCount: 1 }]);
});

test.each(['dismiss', 'restore'])('after %s, the same three people open nothing by reporting again', async (action) => {
  await allReport();
  await decide(moderator, action).expect(204);
  await allReport();
  expect(await asAuthorSees()).toMatchObject({ status: 'visible', statusReason: null });
  expect(await queueOf(moderator)).toEqual([]);
});

test('each action needs a reason, is logged with it, and a removal shows it to the author', async () => {
  await report(readers[0], post);
  await moderator
    .post('/moderation/actions', { targetType: 'post', targetId: post.id, action: 'hide', reason: ' ' })
    .expect(400);
  await decide(moderator, 'hide').expect(204);
  expect(await queueOf(moderator)).toMatchObject([{ content: { status: 'hidden' } }]);
  await decide(moderator, 'remove').expect(204);
  await decide(moderator, 'dismiss').expect(409);
  expect(await queueOf(moderator)).toEqual([]);
  expect(await asAuthorSees()).toMatchObject({ status: 'removed', statusBy: 'moderator', statusReason: 'Rule 2' });
  const logged = { reason: 'Rule 2', actor: { id: moderator.id }, author: { id: author.id } };
  expect(await itemsOf(moderator, '/moderation/actions')).toMatchObject([
    { action: 'remove', ...logged },
    { action: 'hide' },
  ]);
});

test('a moderator acts only in their own community, and staff have the last word everywhere', async () => {
  const onProfile = await addPost(author);
  await addCommunity(readers[0]);
  await decide(readers[0], 'remove').expect(403);
  await readers[0].get(`/moderation/queue?communityId=${community.id}`).expect(403);
  await readers[1].get('/moderation/queue').expect(403);
  await decide(moderator, 'remove', onProfile).expect(403);
  await decide(staff, 'remove', onProfile).expect(204);
  await decide(staff, 'remove').expect(204);
  await decide(moderator, 'restore').expect(403);
  await decide(staff, 'restore').expect(204);
});

test("a post's photos leave the profile when staff remove it, but not when a community does", async () => {
  const photo = await addPhoto(author, { isShared: true });
  const pictured = await addPost(author, { communityId: community.id, photoIds: [photo.id] });
  await decide(moderator, 'remove', pictured).expect(204);
  await readers[0].get(photo.blobUrl).expect(200);
  await decide(staff, 'remove', pictured).expect(204);
  await readers[0].get(photo.blobUrl).expect(404);
  await author.get(photo.blobUrl).expect(200);
});

test('the queue is oldest first, with comments for their community and people for staff alone', async () => {
  const comment = await addComment(readers[0], post, 'Buy cheap parts');
  await report(readers[1], comment, 'comment');
  await report(readers[1], author, 'user');
  await report(readers[1], post);
  const { body: first } = await moderator.get('/moderation/queue?limit=1').expect(200);
  expect(first.items).toMatchObject([{ targetType: 'comment', content: { text: comment.text, postId: post.id } }]);
  expect(await itemsOf(moderator, `/moderation/queue?cursor=${first.nextCursor}`)).toMatchObject([
    { targetType: 'post' },
  ]);
  expect(await itemsOf(staff, '/moderation/queue?targetType=user')).toMatchObject([
    { author: { id: author.id }, content: null },
  ]);
  await decide(moderator, 'dismiss', author, 'user').expect(403);
  await decide(staff, 'remove', author, 'user').expect(400);
  await decide(staff, 'dismiss', author, 'user').expect(204);

  await decide(moderator, 'remove', comment, 'comment').expect(204);
  expect(await itemsOf(author, `/posts/${post.id}/comments`)).toEqual([]);
  expect((await asAuthorSees()).commentCount).toBe(0);
  await decide(moderator, 'restore', comment, 'comment').expect(204);
  expect((await asAuthorSees()).commentCount).toBe(1);
});

test('blocking the moderator does not keep a post out of the queue', async () => {
  await author.post(`/users/${moderator.id}/blocks`).expect(204);
  await report(readers[0], post);
  expect(await queueOf(moderator)).toHaveLength(1);
  await decide(moderator, 'remove').expect(204);
});

test.each(['post', 'comment', 'user'])('a report of a %s that does not exist is not found', async (targetType) => {
  await author.post('/reports', { targetType, targetId: randomUUID(), reason: 'spam' }).expect(404);
  await decide(staff, 'dismiss', { id: randomUUID() }, targetType).expect(404);
});

test('a suspended person reads and keeps their garage, and posts again once it is lifted', async () => {
  const suspend = (suspended, { id } = author) => staff.put(`/users/${id}/suspension`, { suspended, reason: 'Spam' });
  await suspend(true, staff).expect(400);
  await suspend(true).expect(204);
  for (const path of ['/posts', `/posts/${post.id}/comments`, `/posts/${post.id}/likes`, '/reports', '/communities']) {
    expect((await author.post(path, {}).expect(403)).body.error.code).toBe('suspended');
  }
  expect(await itemsOf(author, '/feed')).toHaveLength(1);
  await author.add('vehicle');
  await suspend(false).expect(204);
  await addPost(author);
  expect(await itemsOf(staff, `/moderation/actions?targetId=${author.id}`)).toMatchObject([
    { action: 'unsuspend' },
    { action: 'suspend' },
  ]);
});

test('the operator grants and revokes the staff role by email or number', { timeout: 60_000 }, async () => {
  const run = (...words) =>
    promisify(execFile)(process.execPath, ['backend/src/commands/staff.js', ...words], { env: server.env });
  const person = await server.signUp({ phone: '+919876543210' });
  await run('grant', person.email.toUpperCase());
  await person.get('/moderation/queue').expect(200);
  await run('revoke', '98765', '43210');
  await person.get('/moderation/queue').expect(403);
  await expect(run('grant', 'nobody@pahiya.example')).rejects.toThrow('No account has nobody@pahiya.example');
});

test('no one but staff clears reports about their own post', async () => {
  post = await addPost(moderator, { communityId: community.id });
  await allReport();
  expect((await decide(moderator, 'restore').expect(403)).body.error.code).toBe('ownContent');
  expect(await queueOf(staff)).toMatchObject([{ targetId: post.id, content: { status: 'hidden' } }]);
});

test('a second report says that it is a repeat', async () => {
  expect((await report(readers[0], post)).isRepeat).toBe(false);
  await decide(moderator, 'dismiss').expect(204);
  expect(await report(readers[0], post)).toMatchObject({ isRepeat: true, status: 'dismissed' });
});

test('a decision on an older view is refused, with the new state, and changes nothing', async () => {
  const photo = await addPhoto(author, { isShared: true });
  post = await addPost(author, { communityId: community.id, photoIds: [photo.id] });
  await allReport();
  const [{ content }] = await queueOf(staff);
  const late = (action) =>
    staff.post('/moderation/actions', {
      targetType: 'post',
      targetId: post.id,
      action,
      reason: 'Late',
      revision: content.revision,
    });
  await decide(moderator, 'remove').expect(204);
  expect((await late('restore').expect(409)).body.error).toMatchObject({
    code: 'decided',
    current: { status: 'removed' },
  });
  await decide(staff, 'hide').expect(409);
  await decide(moderator, 'restore').expect(204);
  await late('remove').expect(409);
  expect((await readers[0].get(`/posts/${post.id}`).expect(200)).body.photoIds).toEqual([photo.id]);
});

test("an edit of a community is refused where it would overwrite another's", async () => {
  const path = `/communities/${community.id}`;
  await staff.patch(path, { description: 'Track days' }).expect(200);
  const { body } = await moderator.patch(path, { description: 'Street races', seen: community }).expect(409);
  expect(body.error).toMatchObject({ code: 'stale', current: { description: 'Track days' } });
  await moderator.patch(path, { rules: 'Helmets', seen: community }).expect(200);
});

describe('a photo post that is reported for nudity', () => {
  let photo;
  const staffItems = async () =>
    (await itemsOf(staff, '/moderation/queue?limit=100')).filter((item) => item.author.id === author.id);

  beforeEach(async () => {
    photo = await addPhoto(author, { isShared: true });
    post = await addPost(author, { communityId: community.id, photoIds: [photo.id] });
    await readers[0].post('/reports', { targetType: 'post', targetId: post.id, reason: 'explicit' }).expect(201);
    await decide(moderator, 'remove').expect(204);
  });

  test.each([
    ['remove', 404],
    ['uphold', 200],
  ])('goes on to staff once a moderator removes it, and they %s', async (action, photoStatus) => {
    expect(await queueOf(moderator)).toEqual([]);
    await decide(moderator, 'uphold').expect(409);
    expect(await staffItems()).toMatchObject([{ content: { status: 'removed', photoIds: [photo.id] } }]);
    await decide(staff, action).expect(204);
    expect(await staffItems()).toEqual([]);
    await readers[0].get(photo.blobUrl).expect(photoStatus);
  });

  test('stays before staff, as a report of the profile, if its author deletes it', async () => {
    await author.delete(`/posts/${post.id}`).expect(204);
    expect(await staffItems()).toMatchObject([{ targetType: 'user', reasons: [{ reason: 'explicit' }] }]);
  });
});

test('a listed word holds a post or comment until it is reviewed', async () => {
  const edit = async (changes) =>
    (await staff.patch('/staff/word-list', { ...changes, reason: 'Scams' }).expect(200)).body.words;
  expect((await staff.get('/staff/word-list')).body).toEqual({ words: [] });
  expect(await edit({ add: ['Lottery', 'lottery', 'easy money', 'सट्टा', 'ass'] })).toHaveLength(4);
  for (const text of ['Win the LOTTERY!', 'lot\u200btery', 'ｌｏｔｔéｒｙ', 'easy,\n money', 'आओ, सट्टा।']) {
    expect(await addPost(author, { text }), text).toMatchObject({ status: 'hidden', statusBy: 'words' });
  }
  expect((await addPost(author, { text: 'My Classic was easy on money' })).status).toBe('visible');

  const comment = await addComment(readers[0], post, 'Lottery');
  expect(await itemsOf(author, `/posts/${post.id}/comments`)).toEqual([]);
  expect(await queueOf(moderator)).toMatchObject([{ targetId: comment.id, reasons: [{ reason: 'words' }] }]);
  await decide(moderator, 'restore', comment, 'comment').expect(204);
  expect((await asAuthorSees()).commentCount).toBe(1);
  expect((await addPost(author, { id: post.id, text: `${post.text} lottery` })).status).toBe('hidden');

  await edit({ remove: ['LOTTERY'] });
  expect((await addPost(author, { text: 'Lottery' })).status).toBe('visible');
});
