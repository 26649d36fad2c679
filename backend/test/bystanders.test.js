import { once } from 'node:events';
import net from 'node:net';
import { describe, expect, onTestFinished, test } from 'vitest';
import { addCommunity, addPost } from '../../test/support/community.js';
import { holdLock } from '../../test/support/holdLock.js';
import { change, make } from '../../test/support/ops.js';
import { useServer } from '../../test/support/useServer.js';
import { connect, Prisma, runSql, transaction } from '../src/database.js';
import { ROUTES } from '../src/routers/index.js';
import { lockRow, sql } from '../src/services/sql.js';

const server = useServer({ env: { DATABASE_POOL_SIZE: '4' } });

describe('counts come before content', () => {
  test('an overlong list is too large for every route that takes JSON', async () => {
    const staff = await server.signUp({ role: 'platformModerator' });
    for (const { method, path } of ROUTES.filter(({ body, consumes }) => body && !consumes)) {
      const { status } = await staff[method](path.replace(/:\w+/g, staff.id), { list: Array(1001).fill(0) });
      expect([path, status]).toEqual([path, 413]);
    }
  });

  test.each([
    ['600,000 empty changes', Array(600_000).fill({})],
    ['500 changes of 100 empty ops', Array(500).fill({ ops: Array(100).fill({}) })],
  ])('a sync of %s is too large', async (name, changes) => {
    const { body } = await (await server.signUp()).post('/sync', { changes }).expect(413);
    expect(body.error.code).toBe('tooLarge');
  });

  test('commas, brackets and quotes within a text count for nothing', async () => {
    const owner = await server.signUp();
    const text = `\\"${'[,'.repeat(900)}${','.repeat(150)}\\`;
    expect((await addPost(owner, { text })).text).toBe(text);
  });
});

test('requests that wait for locks leave the pool to others, and finish afterwards', async () => {
  const bystander = await server.signUp();
  const owners = await Promise.all(Array.from({ length: 6 }, () => server.signUp()));
  const lock = await holdLock(server, 'SELECT FROM "User" WHERE "id" <> $1 FOR UPDATE', [bystander.id]);

  const waiting = Promise.all(
    owners.flatMap((owner) => [
      owner.patch('/me', { displayName: 'Asha' }),
      owner.post('/sync', { changes: [change(make('vehicle'))] }),
    ]),
  );
  await lock.untilWaitedFor();
  await bystander.add('vehicle');

  await lock.release();
  expect((await waiting).map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('a crowd at a slow public link leaves the pool to owners', async () => {
  const owner = await server.signUp();
  const { url } = (await owner.post(`/posts/${(await addPost(owner)).id}/link`).expect(201)).body;
  const lock = await holdLock(server, 'LOCK "PostLink"');

  const visits = Promise.all(Array.from({ length: 12 }, () => server.signedOut.get(new URL(url).pathname)));
  await lock.untilWaitedFor();
  await owner.add('vehicle');

  await lock.release();
  expect((await visits).map(({ status }) => status)).toEqual(Array(12).fill(200));
});

test('Prisma and SQL share a transaction, and are undone together', async () => {
  const { id } = await server.signUp();
  const failing = transaction(server.ctx, async (db) => {
    await db.user.update({ where: { id }, data: { city: 'Nashik' } });
    const [{ city }] = await runSql(db, sql`UPDATE "User" SET "state" = 'Goa' WHERE "id" = ${id} RETURNING "city"`);
    throw new Error(city);
  });
  await expect(failing).rejects.toThrow('Nashik');
  expect(await server.ctx.db.user.findUnique({ where: { id } })).toMatchObject({ city: 'Pune', state: 'Maharashtra' });
});

test('silent connections are dropped with their locks, and a long statement is left alone', async () => {
  const { id } = await server.signUp();
  const direct = new URL(server.env.DATABASE_URL);
  const sockets = [];
  const proxy = net.createServer((near) => {
    const far = net.connect(direct.port || 5432, direct.hostname);
    sockets.push(...[near, far].map((socket) => socket.on('error', () => {})));
    near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const DATABASE_URL = Object.assign(new URL(direct), { host: `127.0.0.1:${proxy.address().port}` }).href;
  const database = connect({ ...server.ctx.settings, DATABASE_URL, LOG_LEVEL: 'silent' });
  onTestFinished(async () => {
    await database.close();
    sockets.forEach((socket) => socket.destroy());
    proxy.close();
  });
  const read = () => database.db.user.count({ where: { id } });
  await Promise.all([read(), read(), read(), read()]);

  const slow = runSql(server.ctx.db, sql`SELECT true AS "isDone" FROM pg_sleep(11)`);
  let stranded;
  const cutOff = transaction(database, async (db) => {
    await lockRow(db, 'User', id);
    sockets.forEach((socket) => socket.unpipe());
    stranded = Promise.allSettled([read(), read(), read()]);
    await db.user.count();
  });
  await expect(cutOff).rejects.toThrow();
  await stranded;

  expect(await transaction(database, (db) => lockRow(db, 'User', id))).toMatchObject({ id });
  expect(await Promise.all([read(), read(), read(), read()])).toEqual([1, 1, 1, 1]);
  expect(database.pool.idleCount).toBe(database.pool.totalCount);
  expect(await slow).toEqual([{ isDone: true }]);
});

test('a running server goes on after a later release has added a column to every table', async () => {
  const owner = await server.signUp({ role: 'platformModerator', isPremium: true });
  const post = await addPost(owner);
  const community = await addCommunity(owner);
  const idFor = (path) => ({ posts: post.id, communities: community.id })[path.split('/')[1]] ?? owner.id;
  async function statuses() {
    const replies = [await owner.post('/sync', { changes: [change(make('vehicle'))] })];
    for (const { path } of ROUTES.filter(({ method, produces }) => method === 'get' && !produces)) {
      replies.push(await owner.get(path.replace(/:\w+/g, idFor(path))));
    }
    return replies.map(({ req, status }) => `${req.path} ${status}`);
  }
  const before = await statuses();
  for (const table of Object.keys(Prisma.ModelName))
    await server.ctx.pool.query(`ALTER TABLE "${table}" ADD "later" text`);
  expect(await statuses()).toEqual(before);
});
