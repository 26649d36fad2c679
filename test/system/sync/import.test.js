import { planImport, readLogbook, undoImport } from '@pahiya/core/logbooks';
import { expect, onTestFinished, test } from 'vitest';
import { longSpreadsheet } from '../../support/logbooks.js';
import { make } from '../../support/ops.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork } from './device.js';

const ROWS = 250;
const server = useServer();
const logbook = readLogbook(longSpreadsheet(ROWS));

async function ownerWithCar() {
  const owner = await server.signUp();
  const { id: vehicleId } = await owner.add('vehicle');
  const sync = (phone) => Object.assign(phone, { onRequest: (send) => send() }).account.sync();
  return {
    owner,
    vehicleId,

    async offlinePhone() {
      const phone = await createDevice(server).launch(owner);
      onTestFinished(phone.kill);
      await sync(phone);
      return Object.assign(phone, { onRequest: noNetwork });
    },

    async importOn({ account, state }) {
      const moment = { now: new Date().toISOString(), today: '2027-01-07' };
      const { groups } = planImport(logbook, {
        usedIds: await account.usedIds(),
        tables: state().tables,
        vehicleId,
        ...moment,
      });
      await account.saveMany(groups);
      return groups;
    },

    async expectAfterSync(phones, count) {
      for (const phone of phones) await sync(phone);
      expect(phones.flatMap((phone) => phone.state().changes)).toEqual([]);
      expect(await server.ctx.db.expense.count({ where: { vehicleId } })).toBe(count);
    },
  };
}

test('two offline phones that import one file make each row once', async () => {
  const { offlinePhone, importOn, expectAfterSync } = await ownerWithCar();
  const phones = [await offlinePhone(), await offlinePhone()];
  for (const phone of phones) expect(await importOn(phone)).toHaveLength(ROWS);
  await expectAfterSync(phones, ROWS);
});

test('an import that was killed halfway is finished by importing again', async () => {
  const { owner, offlinePhone, importOn, expectAfterSync } = await ownerWithCar();
  const phone = await offlinePhone();
  phone.onWrite = (write, kill) => write().then(kill);
  await expect(importOn(phone)).rejects.toThrow('Killed');
  phone.onWrite = (write) => write();
  expect(await importOn(await phone.launch(owner))).toHaveLength(ROWS - 100);
  await expectAfterSync([phone], ROWS);
});

test('deleted rows import again, before they were sent and on a phone that never saw them', async () => {
  const { offlinePhone, importOn, expectAfterSync } = await ownerWithCar();
  const old = await offlinePhone();
  await old.account.saveMany(undoImport(await importOn(old)));
  const again = await importOn(old);
  await expectAfterSync([old], ROWS);
  await old.account.saveMany(undoImport(again));
  await expectAfterSync([old], 0);

  const fresh = await offlinePhone();
  await importOn(fresh);
  await expectAfterSync([fresh], ROWS);
});

test("a long backlog that loses the network midway still shows all its rows, and another phone's edit", async () => {
  const { owner, vehicleId, offlinePhone, expectAfterSync } = await ownerWithCar();
  const phone = await offlinePhone();
  await phone.account.saveMany(Array.from({ length: 1200 }, () => [make('expense', { vehicleId })]));
  await phone.account.sync();
  await owner.patch(`/vehicles/${vehicleId}`, { variant: 'ZXi' });

  phone.onRequest = (send) => ((phone.onRequest = noNetwork), send());
  await phone.account.sync();
  expect(phone.state().changes.length).toSatisfy((left) => left > 5 && left < 12);
  expect(phone.records('expense')).toHaveLength(1200);
  expect(phone.records('vehicle')).toMatchObject([{ variant: 'ZXi' }]);
  await expectAfterSync([phone], 1200);
});
