import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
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
import { addPhoto } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const feedOf = async (person) => (await itemsOf(person, '/feed')).map(({ text }) => text);
const read = async (person, post) => (await person.get(`/posts/${post.id}`).expect(200)).body;

test('the feed holds my posts, those of people I follow and those of my communities, each once', async () => {
  const [me, friend, neighbour, stranger] = await crowdOf(server, 4);
  const community = await addCommunity(neighbour);
  await Promise.all([follow(me, friend), join(me, community), join(friend, community)]);
  await addPost(me, { text: 'mine' });
  await addPost(friend, { text: 'friend' });
  await addPost(friend, { text: 'both', communityId: community.id });
  await addPost(neighbour, { text: 'community', communityId: community.id });
  await addPost(neighbour, { text: 'only on their profile' });
  await addPost(stranger, { text: 'stranger' });
  expect(await feedOf(me)).toEqual(['community', 'both', 'friend', 'mine']);
});

test('pages have no repeats or gaps, with posts made in the same instant and new ones arriving', async () => {
  const [me, ...friends] = await crowdOf(server, 4);
  await Promise.all(friends.map((friend) => follow(me, friend)));
  const data = Array.from({ length: 45 }, (_, n) => ({
    id: randomUUID(),
    authorId: friends[n % 3].id,
    kind: 'general',
    text: `${n}`,
    createdAt: new Date(1e12 + Math.floor(n / 10)),
  }));
  await server.ctx.db.post.createMany({ data });
  const seen = [];
  for (let next = ''; next !== null;) {
    const { body } = await me.get(`/feed?limit=7${next && `&cursor=${next}`}`).expect(200);
    seen.push(...body.items.map(({ id }) => id));
    next = body.nextCursor;
    await addPost(friends[0]);
  }
  expect(seen.sort()).toEqual(data.map(({ id }) => id).sort());
});

test('twenty likes at once, some repeated, count the people', async () => {
  const [author, ...fans] = await crowdOf(server, 15);
  const post = await addPost(author);
  const likes = `/posts/${post.id}/likes`;
  await Promise.all([...fans, ...fans.slice(0, 6)].map((fan) => fan.post(likes).expect(200)));
  expect(await read(fans[0], post)).toMatchObject({ likeCount: 14, isLiked: true });
  await Promise.all([fans[0], fans[0], fans[1], author].map((fan) => fan.delete(likes).expect(200)));
  expect(await read(fans[0], post)).toMatchObject({ likeCount: 12, isLiked: false });
});

test('a post or comment that is sent twice is made once, and its id gives no one else anything', async () => {
  const [author, other] = await crowdOf(server, 2);
  const [post, comment] = [randomUUID(), randomUUID()].map((id) => ({ id, text: 'once' }));
  await Promise.all([addPost(author, post), addPost(author, post)]);
  await Promise.all([1, 2].map(() => author.post(`/posts/${post.id}/comments`, comment).expect(201)));
  expect(await itemsOf(author, '/feed')).toMatchObject([{ text: 'once', commentCount: 1 }]);
  await other.post('/posts', post).expect(409);
  await other.post(`/posts/${post.id}/comments`, comment).expect(409);
});

test('people delete their posts, their comments and comments on their posts, and the count follows', async () => {
  const [author, reader] = await crowdOf(server, 2);
  const post = await addPost(author);
  const comment = await addComment(reader, post);
  const thanks = await addComment(author, post, 'Thanks');
  await reader.delete(`/posts/${post.id}/comments/${thanks.id}`).expect(403);
  await author.delete(`/posts/${post.id}/comments/${(await addComment(reader, post)).id}`).expect(204);
  await reader.delete(`/posts/${post.id}/comments/${comment.id}`).expect(204);
  expect(await itemsOf(reader, `/posts/${post.id}/comments`)).toMatchObject([
    { text: 'Thanks', author: { handle: author.handle } },
  ]);
  expect((await read(reader, post)).commentCount).toBe(1);
  await reader.delete(`/posts/${post.id}`).expect(403);
  await author.delete(`/posts/${post.id}`).expect(204);
  await author.get(`/posts/${post.id}`).expect(404);
});

test('deleting a post while people act on it gives them a refusal, never a fault', async () => {
  const [author, ...fans] = await crowdOf(server, 7);
  const post = await addPost(author);
  const path = `/posts/${post.id}`;
  const comments = await Promise.all(fans.map((fan) => addComment(fan, post)));
  const requests = fans.flatMap((fan, n) => [
    fan.post(`${path}/likes`),
    fan.delete(`${path}/likes`),
    fan.post(`${path}/comments`, { text: 'Late' }),
    fan.delete(`${path}/comments/${comments[n].id}`),
    fan.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' }),
    ...(n === 2 ? [author.delete(path).expect(204)] : []),
  ]);
  for (const { status } of await Promise.all(requests)) expect([200, 201, 204, 404]).toContain(status);
});

test('a private photo cannot be posted, and one that is unshared leaves its posts at once', async () => {
  const [author, reader] = await crowdOf(server, 2);
  const photo = await addPhoto(author);
  const { body } = await author.post('/posts', { photoIds: [photo.id] }).expect(400);
  expect(body.error.fields).toEqual({ photoIds: 'Share the photo first' });
  await author.patch(`/photos/${photo.id}`, { isShared: true });
  await reader.post('/posts', { photoIds: [photo.id] }).expect(404);
  const post = await addPost(author, { photoIds: [photo.id, photo.id] });
  expect((await read(reader, post)).photoIds).toEqual([photo.id]);
  await author.patch(`/photos/${photo.id}`, { isShared: false });
  expect((await read(reader, post)).photoIds).toEqual([]);
});

test('a post shows its vehicle only while that is public, and outlives it without the link', async () => {
  const [author, reader] = await crowdOf(server, 2);
  const vehicle = await author.add('vehicle', { isPublic: true, plate: 'MH12AB1234' });
  await reader.post('/posts', { text: 'Not mine', vehicleId: vehicle.id }).expect(404);
  const trip = await author.add('trip', { vehicleId: vehicle.id });
  const post = await addPost(author, { kind: 'build', vehicleId: vehicle.id, tripId: trip.id });
  expect((await read(reader, post)).vehicle).toEqual({
    id: vehicle.id,
    type: 'car',
    make: 'Maruti Suzuki',
    model: 'Swift',
  });
  await author.patch(`/vehicles/${vehicle.id}`, { isPublic: false });
  expect(await read(reader, post)).toMatchObject({ vehicle: null, vehicleId: null });
  await author.delete(`/vehicles/${vehicle.id}`).expect(204);
  expect(await read(author, post)).toMatchObject({ text: post.text, vehicleId: null, tripId: null, story: null });
});

test.each(['=1+1', '<img src=x onerror=alert(1)>', "'; DROP TABLE x; --", 'सफ़र 🏍️'])(
  'the text %s stays as it is',
  async (text) => {
    const author = await server.signUp();
    await addPost(author, { text });
    expect(await feedOf(author)).toEqual([text]);
  },
);

test.each([
  ['nothing', { text: ' \u0000 ' }, 'text'],
  ['too much text', { text: 'a'.repeat(2001) }, 'text'],
  ['eleven photos', { photoIds: Array.from({ length: 11 }, () => randomUUID()) }, 'photoIds'],
  ['an unknown kind', { text: 'a', kind: 'advert' }, 'kind'],
])('a post of %s is refused at its field', async (_, fields, field) => {
  const { body } = await (await server.signUp()).post('/posts', fields).expect(400);
  expect(body.error.fields).toHaveProperty(field);
});

test('only members post to a community', async () => {
  const [owner, outsider] = await crowdOf(server, 2);
  await outsider.post('/posts', { text: 'Hello', communityId: (await addCommunity(owner)).id }).expect(403);
  await outsider.post('/posts', { text: 'Hello', communityId: randomUUID() }).expect(404);
});

test('a post or comment that is sent again with a correction stays one, unless it is rewritten or reported', async () => {
  const [author, reader] = await crowdOf(server, 2);
  const { id } = await addPost(author, { text: 'Hello' });
  await addPost(author, { id, text: 'Hello.' });
  const comment = await addComment(reader, { id }, 'Hi');
  await reader.post(`/posts/${id}/comments`, { id: comment.id, text: 'Hi.' }).expect(201);
  expect(await feedOf(author)).toEqual(['Hello.']);
  expect(await itemsOf(author, `/posts/${id}/comments`)).toMatchObject([{ text: 'Hi.' }]);

  await author.post('/posts', { id, text: 'Another subject' }).expect(409);
  await report(reader, { id });
  expect((await author.post('/posts', { id, text: 'Hello!' }).expect(409)).body.error.code).toBe('alreadySent');
  expect(await feedOf(author)).toEqual(['Hello.']);
});

test.each(['author', 'commenter'])('a block by the %s takes a comment off the post for everyone', async (blocker) => {
  const [author, commenter, reader] = await crowdOf(server, 3);
  const post = await addPost(author);
  await addComment(commenter, post);
  const [one, other] = blocker === 'author' ? [author, commenter] : [commenter, author];
  await one.post(`/users/${other.id}/blocks`).expect(204);
  expect(await itemsOf(reader, `/posts/${post.id}/comments`)).toEqual([]);
  expect((await read(reader, post)).commentCount).toBe(0);
  await one.delete(`/users/${other.id}/blocks`).expect(204);
  expect(await itemsOf(reader, `/posts/${post.id}/comments`)).toHaveLength(1);
});
