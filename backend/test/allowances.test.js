import { DAY_MS, MINUTE_MS } from '@pahiya/core/dates';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { addPost } from '../../test/support/community.js';
import { useServer } from '../../test/support/useServer.js';
import { networkOf } from '../src/services/rateLimit.js';

const server = useServer({
  env: { LOG_LEVEL: 'silent', TRUSTED_PROXIES: '1', SMS_DAILY_LIMIT: '52', RC_DAILY_LIMIT: '12' },
});
const post = (path, body) => server.signedOut.post(`/auth/${path}`, body);
const codeOf = async (request) => (await request).body.error?.code;

async function codeFor(contact) {
  await post('otp', contact).expect(200);
  return server.inbox.messages.at(-1).code;
}

afterEach(async () => {
  vi.restoreAllMocks();
  await server.ctx.db.rateLimit.deleteMany();
});

describe('slow and failed sends', () => {
  test('tries while mail is down cost nothing, and the code that arrived before still works', async () => {
    const email = 'patient@pahiya.example';
    const code = await codeFor({ email });
    const send = vi.spyOn(server.ctx.mail, 'send').mockRejectedValue(new Error('Down'));
    for (let tries = 0; tries < 7; tries += 1) expect(await codeOf(post('otp', { email }))).toBe('notSent');
    const [firstUnsent] = /\d{6}/.exec(send.mock.calls[0][0].text);
    send.mockRestore();

    expect(await codeOf(post('verify', { email, code: firstUnsent }))).toBe('wrongCode');
    await post('verify', { email, code }).expect(200);
    for (let sends = 0; sends < 4; sends += 1) await codeFor({ email });
    await post('otp', { email }).expect(429);
  });

  test('an SMS that arrives though its gateway timed out works', async () => {
    const phone = '9000000001';
    const send = vi.spyOn(server.ctx.sms, 'sendCode').mockRejectedValueOnce(new DOMException('Slow', 'TimeoutError'));
    await post('otp', { phone }).expect(503);
    await codeFor({ phone });
    await post('verify', { phone, code: send.mock.calls[0][0].code }).expect(200);
  });

  test.each([0, 1])('after a resend either code works (%i), and that ends the other', async (index) => {
    const phone = '9000000002';
    const codes = [await codeFor({ phone }), await codeFor({ phone })];
    await post('verify', { phone, code: codes[index] }).expect(200);
    await post('verify', { phone, code: codes[1 - index] }).expect(401);
  });

  test('a resend gives the older code no more time, and no more tries', async () => {
    const phone = '9000000003';
    const older = await codeFor({ phone });
    const guess = () => codeOf(post('verify', { phone, code: older === '000000' ? '000001' : '000000' }));
    await Promise.all([guess(), guess(), guess()]);
    server.clock.advance(6 * MINUTE_MS);
    const newer = await codeFor({ phone });
    server.clock.advance(6 * MINUTE_MS);
    expect(await codeOf(post('verify', { phone, code: older }))).toBe('wrongCode');
    await guess();
    expect(await codeOf(post('verify', { phone, code: newer }))).toBe('codeExpired');
  });
});

describe('what the operator pays for', () => {
  const paidCalls = async () =>
    (await (await server.signUp({ role: 'platformModerator' })).get('/staff/dashboard')).body.paidCalls;

  test("SMS stop at one network's share, then at the day's ceiling, and email goes on", async () => {
    let sent = 0;
    const sendFrom = (ip) => post('otp', { phone: String(9_100_000_000 + (sent += 1)) }).set('X-Forwarded-For', ip);
    for (let host = 1; host <= 50; host += 1) await sendFrom(`2001:db8:0:1::${host}`).expect(200);
    expect(await codeOf(sendFrom('2001:db8:0:1:ffff::1'))).toBe('smsPaused');
    await sendFrom('2001:db8:0:2::1').expect(200);
    await sendFrom('203.0.113.1').expect(200);
    expect(await codeOf(sendFrom('203.0.113.2'))).toBe('smsPaused');
    await codeFor({ email: 'instead@pahiya.example' });
    expect(await paidCalls()).toContainEqual({ service: 'sms', used: 52, ceiling: 52 });

    server.clock.advance(DAY_MS);
    await sendFrom('203.0.113.2').expect(200);
  });

  test('failed lookups cost no allowance, and the rest stop at the ceiling', async () => {
    const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
    async function lookUp(owner, times) {
      const codes = [];
      while (codes.length < times) codes.push(await codeOf(owner.post('/vehicles/lookup', { plate: 'MH12AB1234' })));
      return codes.map((code) => code ?? 'found');
    }
    server.lookup.answer = 'down';
    expect(await lookUp(first, 13)).toEqual(Array(13).fill('lookupFailed'));
    server.lookup.answer = 'car';
    expect(await lookUp(first, 11)).toEqual([...Array(10).fill('found'), 'tooMany']);
    expect(await lookUp(second, 3)).toEqual(['found', 'found', 'lookupPaused']);
    expect(await paidCalls()).toContainEqual({ service: 'lookup', used: 12, ceiling: 12 });
  });

  test('an IPv4 address is itself however the socket writes it', () => {
    expect(networkOf('::ffff:203.0.113.1')).toBe(networkOf('203.0.113.1'));
    expect(networkOf('::ffff:203.0.113.1')).not.toBe(networkOf('::ffff:203.0.113.2'));
  });
});

test('community routes refuse someone who has used up their allowance', async () => {
  const person = await server.signUp({ role: 'platformModerator' });
  const { id } = await addPost(person);
  const calls = [
    ['get', '/communities/for-post'],
    ['get', '/communities/for-vehicle?type=car&make=Tata&model=Nexon'],
    ['get', '/discover'],
    ['get', '/activity'],
    ['get', '/post-search?q=clutch'],
    ['put', `/posts/${id}/mute`],
    ['get', `/posts/${id}/link`],
    ['delete', `/posts/${id}/link`],
    ['get', `/mods/${id}/builds`],
    ['get', '/mod-suggestions'],
    ['get', '/staff/mod-suggestions'],
    ['post', `/staff/mod-suggestions/${id}/decline`, { reason: 'Not road legal' }],
  ];
  for (const [method, path, body] of calls) expect((await person[method](path, body)).status, path).not.toBe(429);
  await server.ctx.db.rateLimit.updateMany({ data: { points: 1_000_000 } });
  for (const [method, path, body] of calls) expect((await person[method](path, body)).status, path).toBe(429);
});
