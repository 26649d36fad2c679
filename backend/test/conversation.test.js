import { beforeEach, describe, expect, test } from 'vitest';
import { addComment, addCommunity, addPost, crowdOf, itemsOf, join, report } from '../../test/support/community.js';
import { STAFF } from '../../test/support/mods.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
let founder, author, reader, staff, community, post;

beforeEach(async () => {
  [founder, author, reader] = await crowdOf(server, 3);
  staff = await server.signUp(STAFF);
  community = await addCommunity(founder);
  await join(author, community);
  post = await addPost(author, { communityId: community.id, text: 'As first written' });
});

const reply = (parent, text) => reader.post(`/posts/${post.id}/comments`, { text, parentId: parent.id });

test('replies follow their comment on one level, across pages, and outlast it', async () => {
  const first = await addComment(author, post, 'A');
  await addComment(author, post, 'B');
  const { body: answer } = await reply(first, 'A1').expect(201);
  expect((await reply(answer, 'A2')).body.parentId).toBe(first.id);

  const texts = [];
  let cursor;
  do {
    const { body } = await reader.get(`/posts/${post.id}/comments`).query({ limit: 1, cursor }).expect(200);
    texts.push(body.items[0].text);
    cursor = body.nextCursor;
  } while (cursor);
  expect(texts).toEqual(['A', 'A1', 'A2', 'B']);

  await author.delete(`/posts/${post.id}/comments/${first.id}`).expect(204);
  expect(await itemsOf(reader, `/posts/${post.id}/comments`)).toHaveLength(3);
  for (const parent of [first, await addComment(author, await addPost(author))]) {
    expect((await reply(parent, 'Lost').expect(409)).body.error.code).toBe('parentGone');
  }
});

describe.each(['post', 'comment'])('editing a %s', (targetType) => {
  let target, path;
  const edit = (text, person = author) => person.patch(path, { text });
  const queue = () => itemsOf(founder, '/moderation/queue');
  const decide = (action, more) =>
    founder.post('/moderation/actions', { targetType, targetId: target.id, action, reason: 'Rule 1', ...more });

  beforeEach(async () => {
    target = targetType === 'post' ? post : await addComment(author, post, post.text);
    path = targetType === 'post' ? `/posts/${post.id}` : `/posts/${post.id}/comments/${target.id}`;
  });

  test('marks it, and is for its author alone, who must leave something and not be banned', async () => {
    expect((await edit(target.text).expect(200)).body.editedAt).toBeNull();
    expect((await edit('Changed')).body).toMatchObject({ text: 'Changed', editedAt: expect.any(String) });
    for (const person of [founder, staff]) await edit('Theirs', person).expect(403);
    await edit('  ').expect(400);
    await founder.put(`/communities/${community.id}/bans/${author.id}`, { reason: 'Spam' }).expect(204);
    await edit('More spam').expect(403);
  });

  test('leaves moderators what was reported, and stops a decision on the older text', async () => {
    await report(reader, target, targetType);
    for (const text of ['Harmless', 'Quite harmless']) await edit(text).expect(200);
    expect(await queue()).toMatchObject([{ content: { text: 'Quite harmless', reportedTexts: ['As first written'] } }]);
    await decide('dismiss', { revision: target.revision }).expect(409);
    await decide('remove').expect(204);
    await edit('Back again').expect(409);
  });

  test('lets someone whose report was dismissed report the new text', async () => {
    await report(reader, target, targetType);
    await decide('dismiss').expect(204);
    await edit('Now abusive').expect(200);
    expect(await report(reader, target, targetType)).toMatchObject({ isRepeat: false, status: 'open' });
    expect(await queue()).toMatchObject([{ content: { text: 'Now abusive', reportedTexts: [] } }]);
  });

  test('holds it for a listed word', async () => {
    await staff.patch('/staff/word-list', { add: ['lottery'], reason: 'Spam' }).expect(200);
    expect((await edit('Win the lottery')).body).toMatchObject({ status: 'hidden', statusBy: 'words' });
    expect(await queue()).toMatchObject([{ targetId: target.id }]);
  });
});

test('moderators pin one post at a time, which shows only while its author may be heard', async () => {
  const pinned = () => itemsOf(reader, `/posts?communityId=${community.id}&pinned=true`);
  const earlier = await addPost(founder, { communityId: community.id });
  await author.put(`/posts/${post.id}/pin`).expect(403);
  await staff.put(`/posts/${(await addPost(author)).id}/pin`).expect(403);
  for (const { id } of [earlier, post]) await founder.put(`/posts/${id}/pin`).expect(204);
  await founder.delete(`/posts/${earlier.id}/pin`).expect(204);
  expect(await pinned()).toMatchObject([{ id: post.id, isPinned: true }]);
  await founder.put(`/communities/${community.id}/bans/${author.id}`, { reason: 'Spam' }).expect(204);
  expect(await pinned()).toEqual([]);
});
