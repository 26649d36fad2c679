import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DAY_MS } from '@pahiya/core/dates';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect } from '../../../backend/src/database.js';
import { purgeAccounts } from '../../../backend/src/services/account/purge.js';
import { startSession } from '../../../backend/src/services/auth/sessions.js';
import { saveRestoreList } from '../../../backend/src/services/restore/restoreList.js';
import { dropDatabase } from '../../../dev/database.js';
import { addComment, addCommunity, addPost, follow, join } from '../../support/community.js';
import { edit, make } from '../../support/ops.js';
import { callerAt } from '../../support/people.js';
import { startProcess } from '../../support/processes.js';
import { useServer } from '../../support/useServer.js';
import { createDevice } from '../sync/device.js';
import { restoredCopyOf } from './drill.js';

const server = useServer({ env: { LOG_LEVEL: 'error' } });
const SOON = { timeout: 30_000 };
const people = {};
const restored = {};
const links = {};
let phone;

const listIn = (folder) => path.join(folder, 'restore-list');
const asRestored = (person) => callerAt(restored.api.url, person.accessToken);
const warning = async () => (await asRestored(people.staff).get('/staff/dashboard').expect(200)).body.restoreListLostAt;
const suspend = (person, suspended) =>
  people.staff.put(`/users/${person.id}/suspension`, { suspended, reason: 'Spam' }).expect(204);

const decide = (targetType, { id: targetId }, action) =>
  people.staff.post('/moderation/actions', { targetType, targetId, action, reason: 'Spam' }).expect(204);

/** Makes posts with public links, and gives what becomes of them after the backup. */
async function linkPosts(author) {
  const posts = {};
  for (const fate of ['withdrawn', 'hidden', 'removed', 'cleared']) {
    posts[fate] = await addPost(author, { text: fate });
    links[fate] = new URL((await author.post(`/posts/${posts[fate].id}/link`)).body.url).pathname;
  }
  const comment = await addComment(author, posts.withdrawn);
  for (const post of [posts.removed, posts.cleared]) await decide('post', post, 'hide');
  return async () => {
    await author.delete(`/posts/${posts.withdrawn.id}/link`).expect(204);
    await decide('post', posts.hidden, 'hide');
    await decide('post', posts.removed, 'remove');
    await decide('post', posts.cleared, 'restore');
    await decide('comment', comment, 'remove');
  };
}

async function listText(folder) {
  const files = await readdir(listIn(folder));
  return (await Promise.all(files.map((name) => readFile(path.join(listIn(folder), name))))).join();
}

async function restart() {
  await restored.api?.stop();
  restored.api = await startProcess('backend/src/server.js', restored.env);
}

beforeAll(async () => {
  for (const name of ['erased', 'leaving', 'staying', 'suspended', 'reinstated', 'signedOut', 'author', 'pest']) {
    people[name] = await server.signUp();
  }
  people.staff = await server.signUp({ role: 'platformModerator' });
  const { erased, leaving, staying, suspended, reinstated, signedOut, author, pest } = people;
  await erased.add('vehicle');
  await suspend(reinstated, true);
  await follow(pest, author);
  const regretted = await addPost(author);
  const comment = await addComment(author, await addPost(author));
  const community = await addCommunity(author);
  await join(pest, community);
  phone = await createDevice(server).launch(author);
  const car = make('vehicle', { isPublic: true });
  await phone.account.save([car]).then(phone.account.sync);
  const endLinks = await linkPosts(await server.signUp());
  await saveRestoreList(server.ctx);

  const DATABASE_URL = await restoredCopyOf(server.env.DATABASE_URL);
  restored.env = { ...server.env, DATABASE_URL, MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'pahiya-media-')) };
  restored.database = connect({ ...server.ctx.settings, DATABASE_URL });

  await erased.delete('/me').expect(200);
  server.clock.advance(14 * DAY_MS);
  await purgeAccounts(server.ctx);
  server.clock.reset();
  await Promise.all([
    leaving.delete('/me'),
    staying.delete('/me'),
    suspend(suspended, true),
    suspend(reinstated, false),
  ]);
  await callerAt(server.url, (await startSession(server.ctx, staying)).accessToken)
    .delete('/me/deletion')
    .expect(200);
  await server.signedOut.post('/auth/sign-out', { refreshToken: signedOut.refreshToken }).expect(204);
  await phone.account.save([edit(car, { isPublic: false })]).then(phone.account.sync);
  await author.put(`/communities/${community.id}/bans/${pest.id}`, { reason: 'Spam' }).expect(204);
  await author.post(`/users/${pest.id}/blocks`);
  await author.delete(`/posts/${regretted.id}`).expect(204);
  await author.delete(`/posts/${comment.postId}/comments/${comment.id}`).expect(204);
  await endLinks();
  people.newcomer = await server.signUp();
  await saveRestoreList(server.ctx);
});

afterAll(async () => {
  await Promise.all([phone.kill(), restored.api?.stop(), restored.database.close()]);
  await Promise.all([dropDatabase(restored.env.DATABASE_URL), rm(restored.env.MEDIA_DIR, { recursive: true })]);
});

test('the list names no one', async () => {
  const text = await listText(server.env.MEDIA_DIR);
  expect(text).toContain(people.erased.id);
  expect(text).not.toMatch(/owner|@|Pune|Spam/i);
});

test('without the list, a restored server starts, and warns staff after a restart too', async () => {
  await restart();
  await restart();
  expect(await warning()).toEqual(expect.any(String));
});

test('with the list copied in, what was deleted, suspended, ended or blocked since the backup stays so', async () => {
  await cp(listIn(server.env.MEDIA_DIR), listIn(restored.env.MEDIA_DIR), { recursive: true });
  await restart();
  const { db } = restored.database;
  const { erased, leaving, suspended, signedOut, author, pest, newcomer } = people;
  expect(await warning()).toBeNull();

  for (const person of [erased, leaving, signedOut]) await asRestored(person).get('/me').expect(401);
  await expect.poll(() => db.user.count({ where: { id: erased.id } }), SOON).toBe(0);
  expect(await db.user.findMany({ where: { deletionRequestedAt: { not: null } } })).toMatchObject([{ id: leaving.id }]);
  expect(await db.user.findMany({ where: { suspended: true } })).toMatchObject([{ id: suspended.id }]);
  expect(await db.block.findMany()).toMatchObject([{ blockerId: author.id, blockedId: pest.id }]);
  const own = { where: { authorId: author.id } };
  expect(await Promise.all([db.follow.count(), db.post.count(own), db.comment.count(own)])).toEqual([0, 1, 0]);

  expect(await db.ban.findMany()).toMatchObject([{ userId: pest.id }]);
  expect(await db.membership.findMany()).toMatchObject([{ userId: author.id }]);

  const ids = [erased.id, leaving.id, newcomer.id];
  expect((await callerAt(restored.api.url).post('/erased-accounts', { ids })).body.ids).toEqual([erased.id]);
});

test('a dead link stays dead, and what moderators decided stands', async () => {
  const visitor = callerAt(restored.api.url);
  for (const [fate, path] of Object.entries(links)) await visitor.get(path).expect(fate === 'cleared' ? 200 : 404);
  expect(await restored.database.db.comment.findMany()).toMatchObject([{ status: 'removed' }]);
  const { body } = await asRestored(people.staff).get('/moderation/queue');
  expect(body.items).toMatchObject([{ content: { text: 'hidden', status: 'hidden' } }]);
});

test('a phone makes private again what its owner had, without asking', async () => {
  await Object.assign(phone, { url: restored.api.url }).account.sync();
  expect(await restored.database.db.vehicle.findMany()).toMatchObject([{ isPublic: false }]);
  expect(phone.state().changes).toEqual([]);
});

test('a running server adds to the list at once', async () => {
  await asRestored(people.staff).delete('/me/sessions').expect(204);
  await expect.poll(() => listText(restored.env.MEDIA_DIR), SOON).toContain(people.staff.id);
});
