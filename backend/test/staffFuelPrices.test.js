import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { addDays, DAY_MS, indiaDay } from '@pahiya/core/dates';
import { useServer } from '../../test/support/useServer.js';
import job from '../src/jobs/readFuelPrices.js';

let answer;
const feedHost = createServer((req, res) => answer(res, req));
afterAll(() => feedHost.close().closeAllConnections());

const server = useServer(async () => {
  await once(feedHost.listen(0, '127.0.0.1'), 'listening');
  const FUEL_PRICES_URL = `http://127.0.0.1:${feedHost.address().port}/prices.csv?key=secret`;
  return { env: { FUEL_PRICES_URL, FUEL_PRICES_TIMEOUT_MS: '3000' } };
});

let staff;
beforeEach(async () => {
  await server.ctx.db.fuelPrice.deleteMany();
  staff = await server.signUp({ role: 'platformModerator' });
});

const edit = (prices, place) =>
  staff.patch('/staff/fuel-prices', { state: 'Maharashtra', city: 'Poona', prices, reason: 'New day', ...place });
const sendCsv = (path, csv) => staff.post(`/staff/fuel-prices/import${path}`).type('text/csv').send(csv);
const logged = async () =>
  (await server.ctx.db.moderationAction.findMany({ where: { actorId: staff.id } })).map(({ action }) => action);

/** What an owner in Pune is given. */
async function inPune(field = 'pricePerUnit') {
  const { body } = await (await server.signUp()).get('/fuel-prices');
  return Object.fromEntries(body.items.map((price) => [price.fuelType, price[field]]));
}

describe('editing', () => {
  test("a city's price stands before its state's until it is removed", async () => {
    await edit({ petrol: 110, diesel: 97 }, { city: '' }).expect(204);
    await edit({ petrol: 111.25 }).expect(204);
    expect(await inPune()).toEqual({ petrol: 111.25, diesel: 97 });
    await edit({ petrol: null }).expect(204);
    expect(await inPune()).toEqual({ petrol: 110, diesel: 97 });
    expect(await logged()).toEqual(Array(3).fill('editPrices'));
  });

  test('a phone learns from its next sync that a price was corrected or removed', async () => {
    const owner = await server.signUp();
    const stamp = async () => (await owner.post('/sync', {}).expect(200)).body.stamps.fuelPrices;
    const stamps = [];
    for (const petrol of [110, 101, null]) {
      await edit({ petrol }).expect(204);
      stamps.push(await stamp());
    }
    expect(new Set(stamps).size).toBe(3);
    expect(await stamp()).toBe(stamps.at(-1));
  });

  test('a mistake is refused whole', async () => {
    const { body } = await edit({ diesel: 97, petrol: 1.17 }).expect(400);
    expect(body.error.fields['prices.petrol']).toContain('looks like a mistake');
    await edit({ petrol: 110 }, { state: 'Gondor' }).expect(400);
    await edit({ hybrid: 110 }).expect(400);
    await edit({}).expect(400);
    expect([await inPune(), await logged()]).toEqual([{}, []]);
  });

  test('places are paged and searched, and a town keeps one spelling', async () => {
    for (const city of ['', 'Pune', 'Mumbai', 'Navagaon Khurd']) await edit({ petrol: 110 }, { city });
    await edit({ cng: 90 }, { city: 'NAVAGAON-KHURD' });
    const list = async (query) => (await staff.get('/staff/fuel-prices').query(query).expect(200)).body;
    const first = await list({ limit: 3 });
    expect(first.items.map(({ city, prices }) => `${city}:${prices.length}`)).toEqual([
      ':1',
      'Mumbai:1',
      'Navagaon Khurd:2',
    ]);
    expect(await list({ cursor: first.nextCursor })).toMatchObject({ items: [{ city: 'Pune' }], nextCursor: null });
    expect((await list({ q: 'bombay' })).items).toMatchObject([{ city: 'Mumbai' }]);
  });

  test('an ordinary account gets nowhere', async () => {
    staff = await server.signUp();
    await edit({ petrol: 110 }).expect(403);
    await sendCsv('/preview', 'City,Petrol\nPune,110').expect(403);
    await sendCsv('?reason=x', 'City,Petrol\nPune,110').expect(403);
    await staff.get('/staff/fuel-prices').expect(403);
    await staff.post('/staff/fuel-prices/feed', { reason: 'x' }).expect(403);
  });
});

describe('importing', () => {
  const csv = 'City;Petrol;Diesel\nPoona;₹ 111,50;97\nBombay;1,17;98';

  test('nothing is written until it is confirmed, and then only the good rows', async () => {
    await edit({ petrol: 110 });
    const { body } = await sendCsv('/preview', csv).expect(200);
    expect(body.counts).toEqual({ added: 1, updated: 1, unchanged: 0, refused: 1 });
    expect(body.rows[0]).toMatchObject({ line: 2, city: 'Pune', previous: 110, pricePerUnit: 111.5 });
    expect(await inPune()).toEqual({ petrol: 110 });

    await sendCsv('?reason=Daily', csv).expect(200);
    expect([await inPune(), await server.ctx.db.fuelPrice.count()]).toEqual([{ petrol: 111.5, diesel: 97 }, 2]);
    expect(await logged()).toContain('importPrices');
    expect((await sendCsv('/preview', csv)).body.counts.unchanged).toBe(2);
  });

  test('an old file does not replace newer prices', async () => {
    await edit({ petrol: 110 });
    const { body } = await sendCsv('?reason=Old', 'City,Petrol,Date\nPune,99,25/12/2020').expect(400);
    expect([body.error.message, await inPune()]).toEqual([
      'Petrol in Pune already has a newer price.',
      { petrol: 110 },
    ]);
  });
});

describe('the daily job', () => {
  const lastRun = async () => (await staff.get('/staff/fuel-prices/feed')).body.lastRun;

  test('follows a redirect, loads the good rows and notes the others', async () => {
    const csv = 'City,Petrol\nPune,111\nMumbai,111\nNagpur,111\nNashik,111\nThane,1.17';
    answer = (res, req) => (req.url === '/moved' ? res.end(csv) : res.writeHead(307, { Location: '/moved' }).end());
    await job.run(server.ctx);
    expect(await inPune()).toEqual({ petrol: 111 });
    expect(await lastRun()).toMatchObject({
      failure: null,
      priceCount: 4,
      rowErrors: [expect.stringContaining('Line 6')],
    });
  });

  test("keeps staff's correction for the day, and replaces it the next", async () => {
    answer = (res) => res.end('City,Petrol\nPune,111');
    const noon = Date.parse(`${addDays(indiaDay(new Date()), 1)}T12:00:00+05:30`);
    server.clock.advance(noon - Date.now());
    staff = await server.signUp({ role: 'platformModerator' });
    await edit({ petrol: 112 });
    await staff.post('/staff/fuel-prices/feed', { reason: 'Check' }).expect(200);
    expect(await inPune()).toEqual({ petrol: 112 });
    server.clock.advance(DAY_MS);
    await job.run(server.ctx);
    expect(await inPune()).toEqual({ petrol: 111 });
  });

  test('does not pass a stale file off as fresh', async () => {
    answer = (res) => res.setHeader('Last-Modified', 'Tue, 01 Dec 2026 10:00:00 GMT').end('City,Petrol\nPune,111');
    await job.run(server.ctx);
    expect(await inPune('fetchedAt')).toEqual({ petrol: '2026-12-01T00:30:00.000Z' });
  });

  test.each([
    ['status 500', (res) => res.writeHead(500).end('City,Petrol\nPune,120')],
    ['needs a "State" column', (res) => res.end('<html>\nSign in</html>')],
    ['has no rows', (res) => res.end()],
    ['Too many rows have errors', (res) => res.end('City,Petrol\nPune,120\nMumbai,1\0')],
    ['over 10 MB', (res) => res.end('x'.repeat(11e6))],
    ['broke off', (res) => res.setHeader('Content-Length', 500).write('City,Petrol\nPune,120', () => res.destroy())],
    ['too long', () => {}],
  ])('keeps the last good table and says "%s"', async (failure, reply) => {
    await sendCsv('?reason=Start', 'City,Petrol,Date\nPune,110,25/12/2026');
    answer = reply;
    await expect(job.run(server.ctx)).rejects.toThrow(failure);
    expect([await inPune(), (await lastRun()).failure]).toEqual([{ petrol: 110 }, expect.stringContaining(failure)]);
  });

  test('does nothing with no address', async () => {
    await expect(job.run({ ...server.ctx, priceFeed: null })).resolves.toBeUndefined();
  });
});
