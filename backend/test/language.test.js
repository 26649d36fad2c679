import { expect, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';

const server = useServer();

async function subjectOfCode(body) {
  await server.signedOut.post('/auth/otp').send(body).expect(200);
  return server.inbox.messages.at(-1).subject;
}

test('a sign-in in a language that the server lacks gets its code in English', async () => {
  expect(await subjectOfCode({ email: 'french@pahiya.example', language: 'fr' })).toContain('sign-in code');
});

test('a sign-in in Tamil gets its code in Tamil', async () => {
  expect(await subjectOfCode({ email: 'tamil@pahiya.example', language: 'ta-IN' })).toContain('பஹியா லாகின்');
});

test("mail comes in the account's language, unless the request names another", async () => {
  const owner = await server.signUp();
  expect((await owner.patch('/me').send({ language: 'hi-IN' })).body.language).toBe('hi');
  expect(await subjectOfCode({ email: owner.email })).toContain('साइन-इन कोड');
  expect(await subjectOfCode({ email: owner.email, language: 'en' })).toContain('sign-in code');
  expect((await owner.get('/me')).body.language).toBe('hi');
});
