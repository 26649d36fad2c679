import { beforeEach, expect, test } from 'vitest';
import { addComment, addCommunity, addPost, crowdOf, itemsOf, join } from '../../test/support/community.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const reason = 'Adverts';
let owner, moderator, member, community, path;

beforeEach(async () => {
  [owner, moderator, member] = await crowdOf(server, 3);
  community = await addCommunity(owner);
  path = `/communities/${community.id}`;
  for (const person of [moderator, member]) await join(person, community);
  await owner.patch(`${path}/members/${moderator.id}`, { role: 'moderator' }).expect(204);
});

const ban = (actor, { id }) => actor.put(`${path}/bans/${id}`, { reason });
const expel = (actor, { id }) => actor.delete(`${path}/members/${id}?reason=${reason}`);

test('blocking its moderators hides nothing in a community from them, and everything outside it', async () => {
  for (const { id } of [owner, moderator]) await member.post(`/users/${id}/blocks`).expect(204);
  const inside = await addPost(member, { communityId: community.id });
  const outside = await addPost(member);
  await addComment(member, inside);
  for (const person of [owner, moderator]) {
    expect(await itemsOf(person, `/posts?communityId=${community.id}`)).toMatchObject([{ canModerate: true }]);
    expect(await itemsOf(person, `/posts/${inside.id}/comments`)).toHaveLength(1);
    expect(await itemsOf(person, `${path}/members`)).toHaveLength(3);
    await person.get(`/posts/${outside.id}`).expect(404);
  }
  await ban(moderator, member).expect(204);
});

test('an owner who blocks a commenter no longer sees the comment on their own post', async () => {
  const post = await addPost(owner, { communityId: community.id });
  await addComment(member, post);
  await owner.post(`/users/${member.id}/blocks`).expect(204);
  expect(await itemsOf(owner, `/posts/${post.id}/comments`)).toEqual([]);
});

test('someone who is removed may come back, and someone who is banned may only read until it is lifted', async () => {
  const post = await addPost(owner, { communityId: community.id });
  await expel(moderator, member).expect(204);
  expect((await member.get(path)).body).toMatchObject({ myRole: null, isBanned: false, memberCount: 2 });
  await join(member, community);

  await ban(moderator, member).expect(204);
  expect((await member.get(path)).body).toMatchObject({ myRole: null, isBanned: true, memberCount: 2 });
  for (const url of [`${path}/members`, '/posts', `/posts/${post.id}/comments`, `/posts/${post.id}/likes`]) {
    const { body } = await member.post(url, { text: 'Hello', communityId: community.id }).expect(403);
    expect(body.error.code, url).toBe('banned');
  }
  await member.get(`/posts/${post.id}`).expect(200);
  expect(await itemsOf(owner, `${path}/bans`)).toMatchObject([{ id: member.id }]);
  await member.get(`${path}/bans`).expect(403);
  await member.delete(`${path}/bans/${member.id}?reason=${reason}`).expect(403);

  await owner.delete(`${path}/bans/${member.id}?reason=${reason}`).expect(204);
  await join(member, community);
  const log = await itemsOf(owner, '/moderation/actions');
  expect(log.map(({ action }) => action)).toEqual(['unban', 'ban', 'removeMember']);
});

test('only a higher role, or staff, removes or bans someone', async () => {
  for (const act of [ban, expel]) {
    await act(member, moderator).expect(403);
    await act(moderator, owner).expect(403);
    await act(owner, owner).expect(400);
  }
  await ban(moderator, await server.signUp()).expect(204);
  await ban(await server.signUp({ role: 'platformModerator' }), owner).expect(204);
  expect((await moderator.get(path)).body.myRole).toBe('owner');
});
