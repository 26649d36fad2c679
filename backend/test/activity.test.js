import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import {
  addComment,
  addCommunity,
  addPost,
  crowdOf,
  follow,
  itemsOf,
  join,
  report,
} from '../../test/support/community.js';
import { STAFF } from '../../test/support/mods.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let asker, helper, other, staff, community, post;

beforeEach(async () => {
  [asker, helper, other] = await crowdOf(server, 3);
  staff = await server.signUp(STAFF);
  community = await addCommunity(asker);
  post = await addPost(asker, { communityId: community.id, text: 'Which tyres last?' });
});

const activityOf = (person) => itemsOf(person, '/activity');
const kindsOf = async (person) => (await activityOf(person)).map(({ kind }) => kind);
const stampOf = async (person) => (await person.post('/sync', {})).body.stamps.activity;
const like = (person) => person.post(`/posts/${post.id}/likes`).expect(200);
const reply = async (person, { id }) =>
  (await person.post(`/posts/${post.id}/comments`, { text: 'Quite so', parentId: id }).expect(201)).body;
const decide = (action, { id }, targetType = 'post') =>
  staff.post('/moderation/actions', { targetType, targetId: id, action, reason: 'Rule 3' }).expect(204);
const seeAll = async (person) =>
  person.post('/activity/seen', { through: (await activityOf(person))[0].createdAt }).expect(204);

test('a sync tells of a comment until it is seen, and of one that came while the list was open', async () => {
  await addComment(asker, post, 'Anyone?');
  expect(await stampOf(asker)).toBe('');
  const sent = { id: randomUUID(), text: 'MRF' };
  for (const attempt of [sent, sent]) await helper.post(`/posts/${post.id}/comments`, attempt).expect(201);
  const items = await activityOf(asker);
  expect(items).toMatchObject([
    { kind: 'comment', actor: { id: helper.id }, postId: post.id, commentId: sent.id, text: 'MRF', isSeen: false },
  ]);
  await follow(other, asker);
  await asker.post('/activity/seen', { through: items[0].createdAt }).expect(204);
  expect(await activityOf(asker)).toMatchObject([{ kind: 'follow', isSeen: false }, { isSeen: true }]);
  expect(await stampOf(asker)).not.toBe('');
  await seeAll(asker);
  expect(await stampOf(asker)).toBe('');
});

test('a reply tells each person once: the one answered, the one who began the thread, and the post’s author', async () => {
  const first = await addComment(helper, post);
  await reply(other, await reply(asker, first));
  expect(await kindsOf(asker)).toEqual(['reply', 'comment']);
  expect(await kindsOf(helper)).toEqual(['reply', 'reply']);
  expect(await kindsOf(other)).toEqual([]);
});

test('likes are one item, and taking a like or a follow back and giving it again rings nothing', async () => {
  for (const fan of [asker, helper, other]) await like(fan);
  await follow(other, asker);
  await seeAll(asker);
  await other.delete(`/posts/${post.id}/likes`);
  await other.delete(`/users/${asker.id}/followers`);
  expect(await activityOf(asker)).toMatchObject([{ kind: 'like', actor: { id: helper.id }, actorCount: 1 }]);
  await Promise.all([like(other), follow(other, asker)]);
  expect(await activityOf(asker)).toMatchObject([{ kind: 'follow' }, { actor: { id: other.id }, actorCount: 2 }]);
  expect(await stampOf(asker)).toBe('');
});

test('a muted post tells of nothing but moderation', async () => {
  await asker.put(`/posts/${post.id}/mute`).expect(204);
  expect((await asker.get(`/posts/${post.id}`)).body.isMuted).toBe(true);
  await Promise.all([like(helper), addComment(helper, post)]);
  await decide('hide', post);
  await decide('restore', post);
  await asker.delete(`/posts/${post.id}/mute`).expect(204);
  await addComment(helper, post);
  expect(await kindsOf(asker)).toEqual(['comment', 'restore', 'hide']);
});

test.each(
  Object.entries({
    'is blocked': () => asker.post(`/users/${helper.id}/blocks`),
    'blocks the reader': () => helper.post(`/users/${asker.id}/blocks`),
    'is banned': () => asker.put(`/communities/${community.id}/bans/${helper.id}`, { reason: 'Spam' }),
    'is suspended': () => staff.put(`/users/${helper.id}/suspension`, { suspended: true, reason: 'Spam' }),
    'is leaving': () =>
      server.ctx.db.user.update({ where: { id: helper.id }, data: { deletionRequestedAt: new Date() } }),
  }),
)('someone who %s goes from Activity, search and Discover', async (_, silence) => {
  await join(helper, community);
  await addPost(helper, { communityId: community.id, text: 'Ceat is cheap' });
  await addComment(helper, post, 'Try Ceat');
  for (const fan of [other, helper]) await like(fan);
  const paths = ['/activity', `/post-search?q=ceat&communityId=${community.id}`, '/discover'];
  const namesHelper = () =>
    Promise.all(paths.map(async (path) => (await asker.get(path).expect(200)).text.includes(helper.id)));
  expect(await namesHelper()).toEqual([true, true, true]);
  await silence();
  expect(await namesHelper()).toEqual([false, false, false]);
  expect(await activityOf(asker)).toMatchObject([{ kind: 'like', actor: { id: other.id }, actorCount: 1 }]);
  expect(await itemsOf(asker, paths[1])).toEqual([]);
});

test('a removal is told to the author with its reason and to the reporter, and names no moderator', async () => {
  const comment = await addComment(helper, post, 'Buy from me');
  await report(other, comment, 'comment');
  await decide('remove', comment, 'comment');
  expect(await activityOf(helper)).toMatchObject([
    { kind: 'remove', actor: null, commentId: comment.id, details: { reason: 'Rule 3' } },
  ]);
  expect(await activityOf(other)).toMatchObject([{ kind: 'reportActioned', actor: null, text: null }]);
  expect(await activityOf(asker)).toEqual([]);
});

test('a comment that was held for a listed word is new once it is let through, and goes when deleted', async () => {
  await staff.patch('/staff/word-list', { add: ['jackpot'], reason: 'Spam' }).expect(200);
  const comment = await addComment(helper, post, 'These tyres are a jackpot');
  await like(other);
  expect(await kindsOf(asker)).toEqual(['like']);
  await seeAll(asker);
  await decide('restore', comment, 'comment');
  expect(await activityOf(asker)).toMatchObject([{ commentId: comment.id, isSeen: false }, { isSeen: true }]);
  await helper.delete(`/posts/${post.id}/comments/${comment.id}`).expect(204);
  expect(await stampOf(asker)).toBe('');
});
