import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isOlderRelease } from '@pahiya/core/sync';
import axios from 'axios';
import { expect, onTestFinished, test, vi } from 'vitest';
import { nameOf, runOn, siblingUrl } from '../../../dev/database.js';
import { request } from '../../../mobile-app/src/api/request.js';
import { openAccount } from '../../../mobile-app/src/offline/account.js';
import { noteProblem, problemLog } from '../../../mobile-app/src/offline/problems.js';
import { edit, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, foreignReply, noNetwork } from './device.js';

const server = useServer({ env: { OLDEST_APP_RELEASE: '1.10.0' } });
const online = (send) => send();
const expensesOf = (owner) => server.ctx.db.expense.count({ where: { ownerId: owner.id } });

async function phoneOf(owner, traits) {
  const phone = await Object.assign(createDevice(server), traits).launch(owner);
  onTestFinished(phone.kill);
  return phone;
}

async function ownerWithPhone() {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle');
  const phone = await phoneOf(owner);
  await phone.account.sync();
  return { owner, phone, toll: (set) => make('expense', { vehicleId, ...set }) };
}

test('a request lasts as long as something keeps arriving, and fails once nothing does', async () => {
  const slow = createServer().listen(0, '127.0.0.1');
  await once(slow, 'listening');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
  onTestFinished(() => (vi.useRealTimers(), slow.close().closeAllConnections()));

  let onHeard;
  let outcome = 'running';
  const http = axios.create({ baseURL: `http://127.0.0.1:${slow.address().port}`, timeout: 20_000, proxy: false });
  const sending = request(http, { url: '/', onDownloadProgress: () => onHeard() }).catch(
    ({ code }) => (outcome = code),
  );
  const [, response] = await once(slow, 'request');
  for (let part = 0; part < 10; part += 1) {
    response.write('a part');
    await new Promise((resolve) => (onHeard = resolve));
    await vi.advanceTimersByTimeAsync(15_000);
  }
  expect(outcome).toBe('running');
  await vi.advanceTimersByTimeAsync(6000);
  await sending;
  expect(outcome).toBe('offline');
});

test('on a link that cuts any large request or reply, a backlog goes up and a new phone gets it all', async () => {
  const { owner, phone, toll } = await ownerWithPhone();
  const received = [];
  async function narrowLink(send, { data }) {
    if (data.length > 10_000) return noNetwork();
    const reply = await send();
    if (reply.data.length > 20_000) return noNetwork();
    received.push(...(JSON.parse(reply.data).records ?? []));
    return reply;
  }
  phone.onRequest = noNetwork;
  for (let count = 0; count < 150; count += 1) await phone.account.save([toll()]);
  await Object.assign(phone, { onRequest: narrowLink }).launch(owner);
  for (let tries = 0; tries < 60 && phone.state().changes.length; tries += 1) await phone.account.sync();
  expect([await expensesOf(owner), phone.state().changes]).toEqual([150, []]);

  received.length = 0;
  const newPhone = await phoneOf(owner, { onRequest: narrowLink });
  while (!received.length) await newPhone.account.sync();
  expect(newPhone.state()).toMatchObject({ syncedAt: null, progress: { left: 151 - received.length, total: 151 } });
  await newPhone.launch(owner);
  for (let tries = 0; tries < 60 && !newPhone.state().syncedAt; tries += 1) await newPhone.account.sync();
  expect([newPhone.records('expense').length, received.length, newPhone.state().progress]).toEqual([150, 151, null]);
});

test('a change that alone gets 500 goes up by itself once the server is mended, and so does its edit', async () => {
  const { owner, phone, toll } = await ownerWithPhone();
  const poison = toll({ note: 'poison' });
  phone.onRequest = (send, { data }) => (data.includes('poison') ? foreignReply(500, '') : send());
  for (const op of [poison, edit(poison, { amountInr: 99 }), toll()]) await phone.account.save([op]);
  await phone.account.sync();
  expect([await expensesOf(owner), phone.state().changes.length]).toEqual([1, 2]);

  await Object.assign(phone, { onRequest: online }).launch(owner);
  await phone.account.sync();
  expect(phone.state().changes).toEqual([]);
  expect((await owner.get(`/expenses/${poison.id}`)).body.amountInr).toBe(99);
});

test('Sync now gets past a request that hangs', async () => {
  const { owner, phone, toll } = await ownerWithPhone();
  const hanging = new Promise((resolve) => {
    phone.onRequest = (send, { signal }) => (resolve(), once(signal, 'abort').then(noNetwork));
  });
  await phone.account.save([toll()]);
  await hanging;
  await Object.assign(phone, { onRequest: online }).account.syncNow();
  expect(await expensesOf(owner)).toBe(1);
});

test('a release that is too old keeps its outbox until it is updated; one with no name is let in', async () => {
  const { owner, phone, toll } = await ownerWithPhone();
  expect(phone.state().failure).toBeNull();
  async function install(release) {
    await phone.account.close();
    phone.account = await openAccount({
      userId: owner.id,
      storage: phone.disk,
      api: phone.account.api,
      newId: randomUUID,
      release,
    });
  }

  await install('1.9.3');
  await phone.account.save([toll()]).then(phone.account.sync);
  expect(phone.state()).toMatchObject({ failure: 'updateRequired', changes: [{ status: 'waiting' }] });

  await install('1.10.0');
  await phone.account.sync();
  expect(await expensesOf(owner)).toBe(1);
  expect(['0.99.99', '1.10.0', '1.10.1', '2.0.0'].filter((one) => isOlderRelease(one, '1.10.1'))).toEqual([
    '0.99.99',
    '1.10.0',
  ]);
});

test('a fault in the app is not called full storage, and the log holds nothing that was typed', async () => {
  const { phone } = await ownerWithPhone();
  phone.onRequest = async (send) => ({ ...(await send()), data: { results: [null], records: [], cursor: '1~' } });
  await phone.account.sync();
  expect(phone.state().failure).toBe('unexpected');
  expect(problemLog.getState().problems[0]).toMatchObject({
    place: 'sync',
    summary: expect.stringMatching(/^TypeError/),
    frames: expect.arrayContaining([expect.stringMatching(/^round exchange\.js:\d+:\d+$/)]),
  });

  Object.assign(phone, { onRequest: online, onWrite: () => Promise.reject(new Error('SQLITE_FULL')) });
  await phone.account.sync();
  expect(phone.state().failure).toBe('storage');

  noteProblem(new TypeError('Bad note "Lunch with Meera"\n at meera@pahiya.example MH12AB1234:1:1'), 'save');
  expect(JSON.stringify(problemLog.getState())).not.toMatch(/meera|lunch|MH12/i);
});

test('a read-only database answers 503, and what waited goes up afterwards', async () => {
  const { owner, phone, toll } = await ownerWithPhone();
  const name = nameOf(server.env.DATABASE_URL);
  async function setReadOnly(isOn) {
    await runOn(siblingUrl('postgres'), `ALTER DATABASE ${name} SET default_transaction_read_only = ${isOn}`);
    await runOn(
      server.env.DATABASE_URL,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
    await expect.poll(() => server.ctx.pool.totalCount, { timeout: 20_000 }).toBe(0);
  }

  await setReadOnly(true);
  await server.signedOut.get('/health').expect(503);
  await owner.post('/expenses', toll().set).expect(503);
  for (let count = 0; count < 4; count += 1) await phone.account.save([toll()]).then(phone.account.sync);
  expect(phone.state().changes.map(({ status }) => status)).toEqual(Array(4).fill('waiting'));

  await setReadOnly(false);
  await server.signedOut.get('/health').expect(200);
  await phone.account.sync();
  expect(await expensesOf(owner)).toBe(4);
});
