import { expect, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();
const lastCode = () => server.inbox.messages.at(-1).code;

async function setContact(owner, contact) {
  await owner.post('/me/contact/code', contact).expect(200);
  return owner.put('/me/contact', { ...contact, code: lastCode() });
}

async function signIn(contact) {
  await server.signedOut.post('/auth/otp', contact).expect(200);
  return (await server.signedOut.post('/auth/verify', { ...contact, code: lastCode() }).expect(200)).body.user;
}

test('a lost SIM does not lose the garage, and whoever gets the number next gets none of it', async () => {
  const owner = await server.signUp({ email: null, phone: '+919800000001' });
  await setContact(owner, { email: ' Ravi@Pahiya.example' });
  expect(server.inbox.messages.at(-1)).toEqual({ to: '+919800000001' });
  expect((await signIn({ email: 'ravi@pahiya.example' })).id).toBe(owner.id);

  const { body } = await setContact(owner, { phone: '98000 00002' });
  expect(body).toMatchObject({ email: 'ravi@pahiya.example', phone: '+919800000002' });
  expect(server.inbox.messages.slice(-2)).toMatchObject([
    { to: 'ravi@pahiya.example', text: expect.stringContaining('••002') },
    { to: '+919800000001' },
  ]);
  expect((await signIn({ phone: '9800000002' })).id).toBe(owner.id);
  expect((await signIn({ phone: '9800000001' })).id).not.toBe(owner.id);
});

test("another account's contact is refused only once its code is right, and nothing is merged", async () => {
  const [owner, other] = await Promise.all([server.signUp(), server.signUp()]);
  const { email } = other;
  await owner.post('/me/contact/code', { email }).expect(200);
  const code = lastCode();
  const wrong = await owner.put('/me/contact', { email, code: code === '000000' ? '000001' : '000000' });
  expect(wrong.body.error.code).toBe('wrongCode');
  expect((await owner.put('/me/contact', { email, code }).expect(409)).body.error.code).toBe('contactTaken');
  for (const person of [owner, other]) expect((await person.get('/me')).body.email).toBe(person.email);
});

test('a code serves only the purpose and the account that it was sent for', async () => {
  const [owner, other] = await Promise.all([server.signUp(), server.signUp()]);
  const email = 'purpose@pahiya.example';
  await server.signedOut.post('/auth/otp', { email });
  await owner.put('/me/contact', { email, code: lastCode() }).expect(401);

  await owner.post('/me/contact/code', { email });
  const code = lastCode();
  await server.signedOut.post('/auth/verify', { email, code }).expect(401);
  await other.put('/me/contact', { email, code }).expect(401);
  await owner.put('/me/contact', { email, code }).expect(200);
  await owner.post('/me/contact/code', { email }).expect(409);
});
