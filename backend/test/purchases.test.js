import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pahiya/core/dates';
import { describe, expect, onTestFinished, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

const NOW = Date.now();
const inDays = (days) => new Date(NOW + days * DAY_MS);
const receiptFor = (days, id = randomUUID()) => server.store.receiptFor(id, inDays(days));
const send = (person, receipt, more) => person.post('/me/purchases', { receipt, ...more });
const accountOf = async (person) => (await person.get('/me')).body;

test("premium runs to the store's date, and sending the receipt again does not extend it", async () => {
  const [owner, receipt] = [await server.signUp(), receiptFor(30)];
  const replies = await Promise.all([send(owner, receipt), send(owner, receipt)]);
  replies.push(await send(owner, receipt));
  for (const { body } of replies)
    expect(body).toMatchObject({ isPremium: true, premiumUntil: inDays(30).toISOString() });
});

test('a renewal extends premium, and the older receipt then takes nothing back', async () => {
  const [owner, id] = [await server.signUp(), randomUUID()];
  await send(owner, receiptFor(30, id)).expect(200);
  await send(owner, receiptFor(60, id), { renewalOnly: true }).expect(200);
  await send(owner, receiptFor(30, id)).expect(200);
  expect((await accountOf(owner)).premiumUntil).toBe(inDays(60).toISOString());
});

test('a purchase that staff ended no longer counts, and a new payment does', async () => {
  const [owner, staff] = await Promise.all([server.signUp(), server.signUp({ role: 'platformModerator' })]);
  const end = () => staff.put(`/staff/users/${owner.id}/premium`, { isPremium: false, reason: 'Refunded' }).expect(204);
  const id = randomUUID();
  await send(owner, receiptFor(365, id)).expect(200);
  await end();
  expect((await send(owner, receiptFor(365, id))).body.error.code).toBe('receiptExpired');
  expect((await accountOf(owner)).isPremium).toBe(false);

  expect((await send(owner, receiptFor(30))).body.premiumUntil).toBe(inDays(30).toISOString());
  await end();
  expect((await send(owner, receiptFor(370, id))).body.isPremium).toBe(true);
});

test('of several purchases sent at once, the longest counts', async () => {
  const owner = await server.signUp();
  await Promise.all([365, 30, 60, 90, 10].map((days) => send(owner, receiptFor(days)).expect(200)));
  expect((await accountOf(owner)).premiumUntil).toBe(inDays(365).toISOString());
});

test('a receipt that five accounts send at once serves one of them, and so does its renewal', async () => {
  const people = await Promise.all(Array.from({ length: 5 }, () => server.signUp()));
  const id = randomUUID();
  for (const days of [30, 60]) {
    const replies = await Promise.all(people.map((person) => send(person, receiptFor(days, id))));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
  }
  expect((await Promise.all(people.map(accountOf))).filter(({ isPremium }) => isPremium)).toHaveLength(1);
});

test('a receipt sent only as a renewal is left for its buyer', async () => {
  const [buyer, brother, receipt] = [await server.signUp(), await server.signUp(), receiptFor(30)];
  await send(brother, receipt, { renewalOnly: true }).expect(404);
  await send(buyer, receipt).expect(200);
});

test.each([
  ['with no end', { isPremium: true }, null],
  ['for longer', { isPremium: true, premiumUntil: inDays(400) }, inDays(400)],
  ['for less', { isPremium: true, premiumUntil: inDays(5) }, inDays(30)],
  ['and took back', { isPremium: false, premiumUntil: inDays(400) }, inDays(30)],
])('a 30-day purchase over premium that staff gave %s', async (_, grant, until) => {
  const { body } = await send(await server.signUp(grant), receiptFor(30));
  expect(body).toMatchObject({ isPremium: true, premiumUntil: until?.toISOString() ?? null });
});

test("the app's word grants nothing", async () => {
  const owner = await server.signUp();
  const claim = { isPremium: true, premiumUntil: inDays(30), expiresAt: inDays(30) };
  await owner.patch('/me', claim);
  expect((await send(owner, 'I paid', claim).expect(400)).body.error.code).toBe('receiptRefused');
  expect((await send(owner, receiptFor(-1), claim).expect(400)).body.error.code).toBe('receiptExpired');
  await send(owner, '').expect(400);
  await send(server.signedOut, receiptFor(30)).expect(401);
  expect((await accountOf(owner)).isPremium).toBe(false);
});

test('while the store is down a receipt is not judged, and it works afterwards', async () => {
  const [owner, receipt] = [await server.signUp(), receiptFor(30)];
  onTestFinished(() => (server.store.isDown = false));
  server.store.isDown = true;
  await send(owner, receipt).expect(503);
  server.store.isDown = false;
  await send(owner, receipt).expect(200);
});

describe('as released, with no purchase check', () => {
  const released = useServer({ real: ['purchases'] });

  test('a development receipt is worth nothing', async () => {
    const owner = await released.signUp();
    expect((await send(owner, receiptFor(30)).expect(409)).body.error.code).toBe('noBilling');
    expect((await accountOf(owner)).isPremium).toBe(false);
  });
});
