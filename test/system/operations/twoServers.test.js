import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, HOUR_MS } from '@pahiya/core/dates';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { change, make } from '../../support/ops.js';
import { callerAt } from '../../support/people.js';
import { startProcess } from '../../support/processes.js';
import { useServer } from '../../support/useServer.js';
import { interruptDatabase, STORE_SETTINGS, WRITES_PER_STAGE } from './drill.js';

const server = useServer({ env: STORE_SETTINGS });
const logged = [];
const SOON = { timeout: 240_000 };
let apis;

const runsOf = (job) => logged.filter((line) => line.includes(job)).length;
const queued = async (job) =>
  (await server.ctx.pool.query('SELECT FROM graphile_worker.jobs WHERE task_identifier = $1', [job])).rowCount;
const priceMornings = () => Math.floor((Date.now() - HOUR_MS) / DAY_MS);
const firstMorning = priceMornings();

const startApi = (env) =>
  startProcess(
    'backend/src/server.js',
    { ...server.env, LOG_LEVEL: 'info', TRUSTED_PROXIES: '1', ...env },
    { onLine: (line) => logged.push(line) },
  );

beforeAll(async () => {
  await server.ctx.pool.query(`
    INSERT INTO graphile_worker._private_known_crontabs (identifier, known_since)
    VALUES ('readFuelPrices', now() - interval '3 days')`);
  apis = await Promise.all([startApi(), startApi()]);
});
afterAll(() => Promise.all(apis.map((api) => api.stop('SIGKILL'))));

// This comes before any kill, which would leave the job locked to the dead server for hours.
test('a scheduled run that was missed is made up at the start', SOON, async () => {
  await expect.poll(() => runsOf('readFuelPrices'), SOON).toBeGreaterThan(0);
  await expect.poll(() => queued('readFuelPrices'), SOON).toBe(0);
});

test("a per-IP limit is shared by both servers, and follows the proxy's word and not the client's", async () => {
  const guess = (api, forwardedFor) =>
    callerAt(api.url)
      .post('/auth/verify', { email: 'someone@pahiya.example', code: '123456' })
      .set('X-Forwarded-For', forwardedFor);
  await guess(apis[0], '127.0.0.2').expect(401);
  await server.ctx.db.rateLimit.updateMany({ data: { points: 1_000_000 } });
  await guess(apis[1], '127.0.0.9, 127.0.0.2').expect(429);
  await guess(apis[1], '127.0.0.3').expect(401);
});

test(
  'under load, a kill and a database outage lose no acknowledged write, and limits hold',
  { timeout: 900_000 },
  async () => {
    const { db } = server.ctx;
    const jpeg = await sharp({ create: { width: 400, height: 300, channels: 3, background: 'orange' } })
      .jpeg()
      .toBuffer();
    const acknowledged = { expenses: [], photos: [] };
    let isLoading = true;

    /** Tries one server, then the other, as a phone behind a balancer would. */
    async function untilAnswered(owner, turn, send) {
      for (let tries = 0; tries < 2000; tries += 1) {
        const reply = await send(callerAt(apis[(turn + tries) % 2].url, owner.accessToken))
          .timeout(20_000)
          .catch(() => null);
        if (reply && reply.status < 500) return reply;
        await sleep(tries && 50);
      }
      throw new Error('Service did not return');
    }

    async function load(owner, vehicleId) {
      for (let turn = 0; isLoading && turn < WRITES_PER_STAGE * 20; turn += 1) {
        const [expense, photo] = [make('expense', { vehicleId }), make('photo')];
        const changes = [change(expense), change(make('vehicle')), ...(turn % 5 ? [] : [change(photo)])];
        const { body } = await untilAnswered(owner, turn, (api) => api.post('/sync', { cursor: '999999999', changes }));
        expect(body.results[0].status).toBe('applied');
        acknowledged.expenses.push(expense.id);
        if (body.results[2]?.status !== 'applied') continue;
        const upload = await untilAnswered(owner, turn, (api) =>
          api.post('/media').field('id', photo.id).attach('file', jpeg, 'photo.jpg'),
        );
        acknowledged.photos.push([owner, upload.body.blobUrl]);
      }
    }

    function moreWrites() {
      const target = acknowledged.expenses.length + WRITES_PER_STAGE;
      return expect.poll(() => acknowledged.expenses.length, SOON).toBeGreaterThan(target);
    }

    const owners = [await server.signUp(), await server.signUp(), await server.signUp()];
    const vehicles = await Promise.all(owners.map((owner) => owner.add('vehicle')));
    const loading = Promise.all([0, 0, 1, 1, 2, 2].map((index) => load(owners[index], vehicles[index].id)));
    try {
      await moreWrites();
      await apis[0].stop('SIGKILL');
      await moreWrites();
      apis[0] = await startApi();
      await interruptDatabase(server.env.DATABASE_URL);
      await moreWrites();
      for (const api of apis) await callerAt(api.url).get('/health').expect(200);
      expect(await apis[1].stop()).toBe(0);
      apis[1] = await startApi();
    } finally {
      isLoading = false;
      await loading;
    }

    expect((await db.expense.findMany()).map(({ id }) => id).sort()).toEqual(acknowledged.expenses.sort());
    expect(await db.vehicle.count()).toBe(2 * owners.length);
    for (const { id } of owners) expect(await db.photo.count({ where: { ownerId: id } })).toBeLessThanOrEqual(200);
    for (const [index, [owner, blobUrl]] of acknowledged.photos.entries())
      await callerAt(apis[index % 2].url, owner.accessToken)
        .get(blobUrl)
        .expect(200);
    console.log({ expenses: acknowledged.expenses.length, photos: acknowledged.photos.length });
  },
);

test('after an outage, a job still runs, and on one server only', SOON, async () => {
  const { pool } = server.ctx;
  const runs = () => runsOf('forgetExpired');
  await interruptDatabase(server.env.DATABASE_URL);
  await expect.poll(() => queued('forgetExpired'), SOON).toBe(0);
  const before = runs();
  await pool.query("SELECT graphile_worker.add_job('forgetExpired', job_key := 'forgetExpired')");
  await expect.poll(() => queued('forgetExpired'), SOON).toBe(0);
  await expect.poll(runs, SOON).toBe(before + 1);
});

test('a scheduled run that every server found to be due happened once', () => {
  expect(runsOf('readFuelPrices')).toBeOneOf([1, 1 + priceMornings() - firstMorning]);
});

test('the logs hold no token, address or id', () => {
  expect(logged.length).toBeGreaterThan(WRITES_PER_STAGE);
  expect(
    logged.filter((line) =>
      /Bearer|eyJ|@pahiya\.example|127\.0\.0\.\d|[\da-f]{8}-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}/.test(
        line.replace(/"hostname":"[^"]*"/, ''),
      ),
    ),
  ).toEqual([]);
});
