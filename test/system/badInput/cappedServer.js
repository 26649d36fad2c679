import { onTestFinished } from 'vitest';
import { startProcess } from '../../support/processes.js';
import { startSmtp } from '../../support/smtp.js';

/** The production server on a test server's database, with a heap of 256 MB. Gives its address. */
export async function startCappedServer({ env }) {
  const { url: SMTP_URL } = await startSmtp();
  const api = await startProcess('backend/src/server.js', {
    ...env,
    SMTP_URL,
    NODE_OPTIONS: '--max-old-space-size=256',
  });
  onTestFinished(() => api.stop());
  return api.url;
}
