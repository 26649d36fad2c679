import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  addComment,
  addCommunity,
  addPost,
  addRecordedTrip,
  crowdOf,
  driveThrough,
  fromHome,
  HOME,
  itemsOf,
  report,
} from '../../test/support/community.js';
import { STAFF } from '../../test/support/mods.js';
import { addPhoto } from '../../test/support/photos.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const visit = (path) => server.signedOut.get(path);
const linkTo = async (author, post) =>
  new URL((await author.post(`/posts/${post.id}/link`).expect(201)).body.url).pathname;
const decide = (staff, post, action) =>
  staff.post('/moderation/actions', { targetType: 'post', targetId: post.id, action, reason: 'Checked' }).expect(204);

async function linkedPost(fields, account) {
  const author = await server.signUp(account);
  const photo = await addPhoto(author, { isShared: true });
  const post = await addPost(author, { photoIds: [photo.id], ...fields });
  return { author, photo, post, path: await linkTo(author, post) };
}

test('the page shows the post to anyone, as text, in their language, and shows no one else', async () => {
  const { post, path } = await linkedPost(
    { text: '"><script>alert(1)</script> & $t(appName)' },
    { displayName: '<b>Asha</b>' },
  );
  const commenter = await server.signUp();
  await addComment(commenter, post, 'A comment');

  const { text, headers } = await visit(path).expect(200);
  expect(path).toMatch(/^\/p\/[0-9a-f]{32}$/);
  expect(text).toContain('og:description" content="&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt; &amp; $t(appName)"');
  expect(text).toContain('<h1>A post by &lt;b&gt;Asha&lt;/b&gt;</h1>');
  for (const absent of ['<script', '<b>', 'A comment', commenter.handle]) expect(text).not.toContain(absent);
  expect(headers['x-robots-tag']).toContain('noindex');
  expect((await visit(path).set('Accept-Language', 'hi-IN')).text).toContain('की पोस्ट');
});

test('a story shows its cut route and figures, and its preview is that route', async () => {
  const author = await server.signUp();
  const trip = await addRecordedTrip(author, (await author.add('vehicle')).id, driveThrough([0, 0], [10, 0], [10, 10]));
  await author.add('savedPlace', { tripId: trip.id, name: 'My door', ...HOME });
  await author.add('savedPlace', { tripId: trip.id, name: '<Tea> stall', ...fromHome(10) });
  const post = await addPost(author, { kind: 'tripStory', tripId: trip.id });
  const path = await linkTo(author, post);

  const { text } = await visit(path).expect(200);
  expect(Number(/<strong>([\d.]+) km/.exec(text)[1])).toBeLessThan(19);
  expect(text).toContain('&lt;Tea&gt; stall');
  expect(text).not.toContain('My door');
  const { body } = await visit(`${path}/preview.jpg`).expect(200);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
});

test('a tour is one story, with a line for each day', async () => {
  const author = await server.signUp();
  const vehicle = await author.add('vehicle');
  const { id: tourId } = await author.add('tour');
  for (const corners of [
    [
      [0, 0],
      [20, 0],
    ],
    [
      [20, 0],
      [20, 20],
    ],
  ]) {
    const trip = await addRecordedTrip(author, vehicle.id, driveThrough(...corners));
    await author.patch(`/trips/${trip.id}`, { tourId }).expect(200);
  }
  const { text } = await visit(await linkTo(author, await addPost(author, { kind: 'tripStory', tourId })));
  expect(Number(/<strong>([\d.]+) km/.exec(text)[1])).toBeGreaterThan(25);
  expect(/<path d="([^"]+)"/.exec(text)[1].match(/M/g)).toHaveLength(2);
});

test.each(
  Object.entries({
    'it is withdrawn': ({ author, post }) => author.delete(`/posts/${post.id}/link`).expect(204),
    'the post is deleted': ({ author, post }) => author.delete(`/posts/${post.id}`).expect(204),
    'the post is hidden': ({ staff, post }) => decide(staff, post, 'hide'),
    'the post is removed': ({ staff, post }) => decide(staff, post, 'remove'),
    async 'three people report the post'({ post }) {
      for (const reporter of await crowdOf(server, 3)) await report(reporter, post);
    },
    'the author is suspended': ({ staff, author }) =>
      staff.put(`/users/${author.id}/suspension`, { suspended: true, reason: 'Spam' }).expect(204),
    'the author leaves': ({ author }) => author.delete('/me').expect(200),
  }),
)('a link and its pictures, which no cache may keep, die when %s', async (_, end) => {
  const made = await linkedPost();
  const paths = ['', `/photos/${made.photo.id}`, `/photos/${made.photo.id}?size=thumb`, '/preview.jpg'];
  for (const path of paths)
    await visit(made.path + path)
      .expect(200)
      .expect('Cache-Control', 'no-store');
  await end({ ...made, staff: await server.signUp(STAFF) });
  for (const path of paths) await visit(made.path + path).expect(404);
  expect((await visit(made.path)).text).toBe((await visit('/p/cut-short%00').expect(404)).text);
});

test('a link opens only the photos that its post shows now', async () => {
  const { author, photo, path } = await linkedPost();
  await visit(`${path}/photos/${(await addPhoto(author, { isShared: true })).id}`).expect(404);
  await author.patch(`/photos/${photo.id}`, { isShared: false }).expect(200);
  for (const picture of [`photos/${photo.id}`, 'preview.jpg']) await visit(`${path}/${picture}`).expect(404);
  expect((await visit(path).expect(200)).text).not.toContain(photo.id);
});

test('only the author has a say, asking twice gives one link, and a withdrawn one never returns', async () => {
  const author = await server.signUp();
  const post = await addPost(author, { communityId: (await addCommunity(author)).id });
  const route = `/posts/${post.id}/link`;
  expect((await author.get(route)).body).toEqual({ url: null });
  const [first, second] = await Promise.all([linkTo(author, post), linkTo(author, post)]);
  expect(second).toBe(first);

  const staff = await server.signUp(STAFF);
  for (const method of ['get', 'post', 'delete']) await staff[method](route).expect(403);
  await decide(staff, post, 'hide');
  await author.post(route).expect(409);
  await author.delete(route).expect(204);
  await decide(staff, post, 'restore');
  await visit(await linkTo(author, post)).expect(200);
  await visit(first).expect(404);
});

test('someone whom the author blocked can report the post through its link, once', async () => {
  const { author, post, path } = await linkedPost();
  const blocked = await server.signUp();
  await author.post(`/users/${blocked.id}/blocks`).expect(204);
  const send = async () => (await blocked.post(`${path}/reports`, { reason: 'privacy' }).expect(201)).body.isRepeat;
  expect([await send(), await send()]).toEqual([false, true]);
  const queue = await itemsOf(await server.signUp(STAFF), '/moderation/queue');
  expect(queue.find(({ targetId }) => targetId === post.id)).toMatchObject({ reportCount: 1 });
});
