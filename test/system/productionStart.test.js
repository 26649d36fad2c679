import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { dropDatabase } from '../../dev/database.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { callerAt } from '../support/people.js';
import { ROOT, startProcess } from '../support/processes.js';
import { createTestDatabase } from '../support/server.js';
import { startSmtp } from '../support/smtp.js';

test('with only the required settings, the server signs a user in through SMTP and stops gracefully', async () => {
  const { mails, url: SMTP_URL } = await startSmtp();
  const env = {
    DATABASE_URL: await createTestDatabase(),
    JWT_SECRET: DEV_SETTINGS.JWT_SECRET,
    SMTP_URL,
    MAIL_FROM: DEV_SETTINGS.MAIL_FROM,
  };
  onTestFinished(() => dropDatabase(env.DATABASE_URL));

  await promisify(execFile)(process.execPath, ['backend/src/commands/migrate.js'], { cwd: ROOT, env });
  const server = await startProcess('backend/src/server.js', env);
  onTestFinished(() => server.stop('SIGKILL'));

  const email = 'first@pahiya.example';
  await callerAt(server.url).post('/auth/otp', { email }).expect(200);
  expect([mails[0].to.text, mails[0].from.value[0].address]).toEqual([email, 'hello@pahiya.example']);
  const { body } = await callerAt(server.url).post('/auth/verify', { email, code: /\d{6}/.exec(mails[0].text)[0] });
  expect((await callerAt(server.url, body.accessToken).get('/me')).body.email).toBe(email);
  await callerAt(server.url, body.accessToken).post('/vehicles/lookup', { plate: 'MH12AB1234' }).expect(503);
  await callerAt(server.url).get('/dev/inbox').expect(404);
  expect(await server.stop()).toBe(0);
});
