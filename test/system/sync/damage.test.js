import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { edit, make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork, shownOn } from './device.js';

const server = useServer();
const online = (send) => send();
const totalOn = (phone) => phone.records('expense').reduce((total, { amountInr }) => total + amountInr, 0);
const keyOn = (phone, part) => [...phone.disk.values.keys()].find((key) => key.includes(part));

function alter(phone, part, change) {
  const key = keyOn(phone, part);
  phone.disk.values.set(key, JSON.stringify(change(JSON.parse(phone.disk.values.get(key)))));
}

/** The server and the phone have ₹600 of expenses, and the phone has ₹77 more that is unsent. */
async function phoneWithUnsent() {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle');
  for (const amountInr of [100, 200, 300]) await owner.add('expense', { vehicleId, amountInr });
  await owner.add('album');
  const phone = await createDevice(server).launch(owner);
  onTestFinished(phone.kill);
  await phone.account.sync();
  phone.onRequest = noNetwork;
  await phone.account.save([make('expense', { vehicleId, amountInr: 77 })]).then(phone.account.sync);
  await phone.kill();
  phone.onRequest = online;
  const relaunchAndSync = async () => (await phone.launch(owner)).account.sync();
  return { owner, phone, vehicleId, relaunchAndSync };
}

const DAMAGES = ['', '{"cut', 'null', '7', '"text"', '{}', '[null]', '[{}]', '{"ops":[null],"cursor":{},"format":1}'];

test('whatever happens to any one stored value, the app opens offline, and is whole again after a sync', async () => {
  const { owner, phone, relaunchAndSync } = await phoneWithUnsent();
  await relaunchAndSync();
  const whole = shownOn(phone);
  const sound = new Map([...phone.disk.values].filter(([key]) => key !== 'tokens'));
  for (const key of sound.keys()) {
    for (const damage of [...DAMAGES, undefined]) {
      await phone.kill();
      sound.forEach((value, name) => phone.disk.values.set(name, value));
      if (damage === undefined) phone.disk.values.delete(key);
      else phone.disk.values.set(key, damage);
      await Object.assign(phone, { onRequest: noNetwork }).launch(owner);
      if (totalOn(phone) !== 677) expect(phone.state().syncedAt, `${key} as ${damage}`).toBeNull();
      await Object.assign(phone, { onRequest: online }).account.sync();
      expect([shownOn(phone), phone.state().changes, phone.state().failure], `${key} as ${damage}`).toEqual([
        whole,
        [],
        null,
      ]);
    }
  }
}, 120_000);

test('a cursor that the server cannot read is damage too', async () => {
  const { phone, relaunchAndSync } = await phoneWithUnsent();
  alter(phone, '/position', (position) => ({ ...position, cursor: 'smudge' }));
  await relaunchAndSync();
  expect([totalOn(phone), phone.state().changes, phone.state().failure]).toEqual([677, [], null]);
});

test.each(DAMAGES)('an unsent change that reads as %j is reported until its owner has seen that', async (damage) => {
  const { phone, relaunchAndSync } = await phoneWithUnsent();
  phone.disk.values.set(keyOn(phone, '/outbox/'), damage);
  await relaunchAndSync().then(relaunchAndSync);
  expect([totalOn(phone), phone.state().damagedChanges]).toEqual([600, 1]);
  await phone.account.dismissDamagedChanges().then(relaunchAndSync);
  expect(phone.state().damagedChanges).toBe(0);
});

test.each([
  ['lacks a record', (records) => records.slice(1)],
  [
    'holds an old version',
    ([first, ...rest]) => [{ ...first, amountInr: 5, updatedAt: '2020-01-01T00:00:00.000Z' }, ...rest],
  ],
])('a sound-looking copy that %s is pulled again, and nothing is deleted for it', async (_, damage) => {
  const { phone, relaunchAndSync } = await phoneWithUnsent();
  alter(phone, '/records/expense/', damage);
  await relaunchAndSync();
  expect([totalOn(phone), phone.state().changes]).toEqual([677, []]);
  expect(keyOn(phone, '/incoming/')).toBeUndefined();
});

test('a sound copy is not pulled again', async () => {
  const { phone, relaunchAndSync } = await phoneWithUnsent();
  const cursors = [];
  phone.onRequest = (send, { data }) => (cursors.push(JSON.parse(data).cursor), send());
  await relaunchAndSync();
  expect(cursors).toEqual([expect.any(String)]);
});

test('the old copy shows until the new is whole, and a relaunch goes on with the pull', async () => {
  const { owner, phone, relaunchAndSync } = await phoneWithUnsent();
  phone.disk.values.delete(keyOn(phone, '/records/album/'));
  const received = [];
  let pagesLeft;
  phone.onRequest = async (send, config) => {
    if (!pagesLeft--) return noNetwork();
    config.data = JSON.stringify({ ...JSON.parse(config.data), limit: 2 });
    const reply = await send();
    received.push(...JSON.parse(reply.data).records);
    return reply;
  };
  pagesLeft = 1;
  await relaunchAndSync();
  expect([totalOn(await phone.launch(owner)), phone.records('album'), phone.state().syncedAt]).toEqual([677, [], null]);

  pagesLeft = Infinity;
  await relaunchAndSync();
  expect([totalOn(phone), phone.records('album').length, received.length]).toEqual([677, 1, 6]);
});

test('what the server lacks is offered, with the types, fields and values of a later release', async () => {
  const { owner, phone, relaunchAndSync } = await phoneWithUnsent();
  const lost = { id: randomUUID(), amountInr: 1000, category: 'towing', paidBy: 'upi' };
  const challan = { id: randomUUID(), fineInr: 500, updatedAt: new Date().toISOString() };
  alter(phone, '/records/expense/', (records) => [...records, { ...records[0], ...lost }]);
  phone.disk.values.set(`account/${owner.id}/records/challan/1`, JSON.stringify([challan]));
  await relaunchAndSync();

  expect(totalOn(phone)).toBe(1677);
  expect(phone.state().changes).toMatchObject([
    { error: { code: 'restored' }, ops: [{ id: lost.id, set: { amountInr: 1000, category: 'towing' } }] },
    {
      error: { code: 'restored' },
      ops: [
        { type: 'challan', set: { fineInr: 500 } },
        { id: lost.id, set: { paidBy: 'upi' } },
      ],
    },
  ]);
});

test("an unknown value reads as 'other', and its record can still be edited and used", async () => {
  const { owner, phone, vehicleId } = await phoneWithUnsent();
  await owner.patch(`/vehicles/${vehicleId}`, { isPublic: true });
  await (await phone.launch(owner)).account.sync();
  await phone.kill();
  alter(phone, '/records/vehicle/', ([car]) => [{ ...car, type: 'tractor', fuelType: 'hydrogen' }]);
  const [tractor] = (await phone.launch(owner)).records('vehicle');
  expect(tractor).toMatchObject({ type: 'other', fuelType: 'other' });

  await phone.account.save([edit({ type: 'vehicle', id: vehicleId }, { isPublic: false })]);
  await phone.account.save([make('trip', { vehicleId, fuelType: tractor.fuelType })]).then(phone.account.sync);
  expect((await owner.get(`/vehicles/${vehicleId}`)).body).toMatchObject({ isPublic: false, fuelType: 'petrol' });
  expect((await owner.get('/trips')).body.items).toHaveLength(1);
});
