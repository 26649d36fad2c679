import { MINUTE_MS } from '@pahiya/core/dates';
import { describe, expect, test } from 'vitest';
import { callerAt } from '../../test/support/people.js';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const post = (path, body) => server.signedOut.post(`/auth/${path}`, body);
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function codeFor(contact) {
  await post('otp', contact).expect(200);
  return server.inbox.messages.at(-1).code;
}

const signIn = async (contact, extra) =>
  post('verify', { ...contact, ...extra, code: await codeFor(contact) }).expect(200);

describe('sign-in codes', () => {
  test.each([
    ['phone', ['98765 43210', '098765-43210', '+91 9876543210', '९८७६५४३२१०'], '+919876543210'],
    ['email', ['ONE@Pahiya.example ', 'one@pahiya.example'], 'one@pahiya.example'],
  ])('every spelling of one %s is one account', async (way, spellings, stored) => {
    const users = [];
    for (const spelling of spellings) users.push((await signIn({ [way]: spelling })).body.user);
    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
    expect(users[0][way]).toBe(stored);
  });

  test('a code works once, even when sent twice at the same moment, and is not stored readably', async () => {
    const email = 'once@pahiya.example';
    const code = await codeFor({ email });
    expect(JSON.stringify(await server.ctx.db.signInCode.findMany())).not.toMatch(new RegExp(`${code}|${email}`));
    const replies = await Promise.all([1, 2].map(() => post('verify', { email, code })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('a code ends after five wrong tries or ten minutes', async () => {
    const email = 'tries@pahiya.example';
    let code = await codeFor({ email });
    const guesses = await Promise.all(
      Array.from({ length: 9 }, () => post('verify', { email, code: otherThan(code) })),
    );
    expect(guesses.filter(({ body }) => body.error.code === 'wrongCode')).toHaveLength(5);
    expect((await post('verify', { email, code })).body.error.code).toBe('codeExpired');

    code = await codeFor({ email });
    server.clock.advance(10 * MINUTE_MS + 1);
    expect((await post('verify', { email, code })).body.error.code).toBe('codeExpired');
  });

  test('the sixth code in a row for one address is refused, and others on the same IP are not', async () => {
    const replies = await Promise.all(Array.from({ length: 6 }, () => post('otp', { email: 'eager@pahiya.example' })));
    const refused = replies.filter(({ status }) => status === 429);
    expect(refused).toHaveLength(1);
    expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(0);
    await post('otp', { email: 'neighbour@pahiya.example' }).expect(200);
  });

  test('the reply is the same with or without an account, and the mail is in the chosen language', async () => {
    const { email } = await server.signUp();
    const [known, unknown] = [
      await post('otp', { email }),
      await post('otp', { email: 'nobody@pahiya.example', language: 'hi' }),
    ];
    expect(known.body).toEqual(unknown.body);
    expect(server.inbox.messages.at(-1).subject).toContain('साइन-इन कोड');
  });
});

describe('tokens', () => {
  const refresh = (refreshToken) => post('refresh', { refreshToken });

  test('an access token lasts 15 minutes', async () => {
    const owner = await server.signUp();
    server.clock.advance(14 * MINUTE_MS);
    await owner.get('/me').expect(200);
    server.clock.advance(2 * MINUTE_MS);
    expect((await owner.get('/me')).body.error.code).toBe('unauthorized');
  });

  test('an old refresh token repeats its successor until that is used, and later signs the device out', async () => {
    const { refreshToken: first } = await server.signUp();
    const [second, again] = (await Promise.all([refresh(first), refresh(first)])).map(({ body }) => body.refreshToken);
    expect(again).toBe(second);

    const { body: third } = await refresh(second).expect(200);
    await refresh(first).expect(401);
    await callerAt(server.url, third.accessToken).get('/me').expect(200);

    server.clock.advance(MINUTE_MS);
    await refresh(first).expect(401);
    await refresh(third.refreshToken).expect(401);
    await callerAt(server.url, third.accessToken).get('/me').expect(401);
  });

  test('a browser gets its refresh token only as an HttpOnly cookie, one for each site', async () => {
    const { body, headers } = await signIn({ email: 'browser@pahiya.example' }, { cookie: 'app' });
    const [cookie] = headers['set-cookie'];
    expect(body.refreshToken).toBeUndefined();
    expect(cookie).toMatch(/^pahiya_app=.*HttpOnly; SameSite=Strict/);
    await post('refresh', { cookie: 'console' }).set('Cookie', cookie).expect(401);
    await post('refresh', { cookie: 'app' }).set('Cookie', cookie).expect(200);
    await post('sign-out', { cookie: 'app' }).set('Cookie', cookie).expect(204);
    await post('refresh', { cookie: 'app' }).set('Cookie', cookie).expect(401);
  });
});

test('a profile is tidied, and a handle belongs to one person whatever its case', async () => {
  const [one, other] = [await server.signUp(), await server.signUp()];
  const { body } = await one.patch('/me', {
    handle: '@Ghat_Runner',
    city: 'bangalore',
    state: 'karnataka',
    isPremium: true,
  });
  expect(body).toMatchObject({ handle: 'ghat_runner', city: 'Bengaluru', state: 'Karnataka', isPremium: false });
  expect((await other.patch('/me', { handle: 'GHAT_runner' }).expect(409)).body.error.code).toBe('handleTaken');
  expect((await other.patch('/me', { handle: 'a b' }).expect(400)).body.error.fields).toHaveProperty('handle');
});
