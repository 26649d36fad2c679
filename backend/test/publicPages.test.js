import { expect, test } from 'vitest';
import { useServer } from '../../test/support/useServer.js';

const server = useServer({ env: { OPERATOR_NAME: 'Rao & Sons <Garage>' } });

const submit = (path, fields) => server.signedOut.post(path).type('form').send(fields);

async function deleteByPage(contact, address = contact) {
  const asked = await submit('/delete-account/code', { contact }).expect(200);
  const done = await submit('/delete-account', { contact, code: server.inbox.codeFor(address) }).expect(200);
  return [asked.text, done.text].map((html) => html.replaceAll(contact, ''));
}

test.each(['/terms', '/privacy'])('%s names the operator, as text, and the grievance contact', async (path) => {
  const { text } = await server.signedOut.get(path).expect('Content-Type', /html/);
  expect(text).toContain('Rao &amp; Sons &lt;Garage&gt;');
  expect(text).toContain('grievance@pahiya.example');
});

test.each([
  ['', 'hi-IN,en;q=0.5', 'hi'],
  ['', 'fr', 'en'],
  ['?lang=en', 'hi', 'en'],
  ['', 'ta-IN', 'ta'],
  ['?lang=fr', 'hi', 'hi'],
])('a page asked for as "%s" by a browser in %s is in %s', async (query, accepted, language) => {
  const { text } = await server.signedOut.get(`/delete-account${query}`).set('Accept-Language', accepted);
  expect(text).toContain(`<html lang="${language}">`);
});

test('the deletion page reads the same with and without an account, and makes none', async () => {
  const owner = await server.signUp();
  expect(await deleteByPage('nobody@pahiya.example')).toEqual(await deleteByPage(owner.email));
  await owner.get('/me').expect(401);
  expect(await server.ctx.db.user.count({ where: { email: 'nobody@pahiya.example' } })).toBe(0);
});

test('a mobile number works as people type it', async () => {
  const { id, phone } = await server.signUp({ email: null, phone: '+919876543210' });
  await deleteByPage('098765-43210', phone);
  expect((await server.ctx.db.user.findUnique({ where: { id } })).deletionRequestedAt).toBeInstanceOf(Date);
});

test('without the right code nothing is deleted', async () => {
  const owner = await server.signUp();
  const contact = owner.email;
  expect((await submit('/delete-account', { contact, code: '123456' }).expect(401)).text).toContain('no longer works');
  await submit('/delete-account/code', { contact });
  const code = server.inbox.codeFor(contact) === '000000' ? '000001' : '000000';
  expect((await submit('/delete-account', { contact, code }).expect(401)).text).toContain("isn't right");
  expect((await owner.get('/me')).body.deletionRequestedAt).toBeNull();
});

test('what cannot be read comes back in its field as text, with the cause', async () => {
  const { text } = await submit('/delete-account/code', { contact: '"><img src=x>' }).expect(400);
  expect(text).toContain('value="&quot;&gt;&lt;img src=x&gt;"');
  expect(text).toContain('ten-digit mobile number');
  await server.signedOut.post('/delete-account').expect(400);
});
