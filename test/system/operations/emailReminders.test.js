import { expect, onTestFinished, test } from 'vitest';
import { startProcess } from '../../support/processes.js';
import { startSmtp } from '../../support/smtp.js';
import { useServer } from '../../support/useServer.js';

const server = useServer();
const SOON = { timeout: 120_000 };

test('with two servers running, each expiry reaches a real SMTP server once', SOON, async () => {
  const { mails, url: SMTP_URL } = await startSmtp();
  const addresses = [];
  for (let count = 0; count < 8; count += 1) {
    const owner = await server.signUp();
    const { id: vehicleId } = await owner.add('vehicle');
    await owner.add('reminder', { vehicleId, type: 'insurance', dueDate: '2020-01-14', dueOdometerKm: null });
    await owner.put('/me/email-reminders', { isOn: true }).expect(200);
    addresses.push(owner.email);
  }
  const env = { ...server.env, SMTP_URL, PUBLIC_URL: 'https://pahiya.example' };
  const apis = await Promise.all([0, 1].map(() => startProcess('backend/src/server.js', env)));
  onTestFinished(() => Promise.all(apis.map((api) => api.stop('SIGKILL'))));

  // More runs than one server takes at once, so that both are at work together.
  const { pool } = server.ctx;
  await pool.query("SELECT graphile_worker.add_job('sendEmailReminders') FROM generate_series(1, 6)");
  const queued = async () =>
    (await pool.query("SELECT FROM graphile_worker.jobs WHERE task_identifier = 'sendEmailReminders'")).rowCount;
  await expect.poll(queued, SOON).toBe(0);

  expect(mails.map(({ to }) => to.text).sort()).toEqual(addresses.sort());
  expect(mails[0]).toMatchObject({
    subject: 'Reminder: Insurance · Swift',
    text: expect.stringContaining('Expired on 14 January 2020.'),
  });
  expect(mails[0].headers.get('list')).toMatchObject({
    unsubscribe: { url: expect.stringMatching(/^https:\/\/pahiya\.example\/unsubscribe\//) },
    'unsubscribe-post': { name: 'List-Unsubscribe=One-Click' },
  });
});
