import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase, runOn, siblingUrl } from '../../../dev/database.js';
import { importFrom } from '../../bench/servers.js';
import { accountAt } from '../../support/people.js';
import { freePort, ROOT, startProcess } from '../../support/processes.js';
import { startSmtp } from '../../support/smtp.js';

/** A hosted PostgreSQL gives an operator no superuser. */
async function databaseOfPlainOwner(atEnd) {
  const name = `pahiya_test_${randomUUID().slice(0, 8)}`;
  const password = randomUUID();
  const url = Object.assign(new URL(siblingUrl(name)), { username: name, password }).href;
  await runOn(siblingUrl('postgres'), `CREATE ROLE ${name} LOGIN PASSWORD '${password}'`);
  atEnd(() => dropDatabase(url).then(() => runOn(siblingUrl('postgres'), `DROP ROLE ${name}`)));
  await runOn(siblingUrl('postgres'), `CREATE DATABASE ${name} OWNER ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return url;
}

/** Runs the old checkout's production server on its demo data. `upgrade` puts this checkout's at the same address. */
export async function deploy(oldCheckout, atEnd) {
  const { startServer } = await importFrom(oldCheckout, 'test/support/server.js');
  const { DEMO_OWNER, DEMO_STAFF, loadDemo } = await importFrom(oldCheckout, 'dev/demo/index.js');
  const { startSession } = await importFrom(oldCheckout, 'backend/src/services/auth/sessions.js');
  const loader = await startServer({ env: { DATABASE_URL: await databaseOfPlainOwner(atEnd) } });
  atEnd(loader.stop);
  await loadDemo(loader.ctx);

  const smtp = await startSmtp(atEnd);
  const env = { ...loader.env, SMTP_URL: smtp.url, PORT: await freePort() };
  const start = (checkout) => startProcess(path.join(checkout, 'backend/src/server.js'), env, { onLine: console.log });
  let running = await start(oldCheckout);
  atEnd(() => running.stop('SIGKILL'));

  const people = [];
  for (const user of await loader.ctx.db.user.findMany()) {
    people.push({ ...user, ...accountAt(running.url, (await startSession(loader.ctx, user)).accessToken) });
  }
  return {
    url: running.url,
    people,
    owner: people.find(({ email }) => email === DEMO_OWNER),
    staff: people.find(({ email }) => email === DEMO_STAFF),
    latestCode: () => /\d{6}/.exec(smtp.mails.at(-1).text)[0],
    async upgrade() {
      await running.stop();
      await promisify(execFile)(process.execPath, ['backend/src/commands/migrate.js'], { cwd: ROOT, env });
      running = await start(ROOT);
    },
  };
}
