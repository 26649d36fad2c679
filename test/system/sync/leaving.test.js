import { pastVehicleIdOf } from '@pahiya/core/records';
import { describe, expect, onTestFinished, test } from 'vitest';
import { purgeAccounts } from '../../../backend/src/services/account/purge.js';
import { edit, erase } from '../../support/ops.js';
import { startServer } from '../../support/server.js';
import { share, sharedCar } from '../../support/sharing.js';
import { useServer } from '../../support/useServer.js';
import { backUp } from '../operations/drill.js';
import { createDevice, noNetwork } from './device.js';
import { chooseMine, statuses, syncAll } from './twoPhones.js';

const server = useServer();

test('deleting a past vehicle does not take the trips that a second ending has moved to it unseen', async () => {
  const { owner, member, vehicleId } = await sharedCar(server);
  const remove = () => owner.delete(`/vehicles/${vehicleId}/members/${member.id}`).expect(204);
  await remove();
  await share(owner, vehicleId, member);
  const trip = await member.add('trip', { vehicleId });
  const phone = await createDevice(server).launch(member);
  onTestFinished(phone.kill);
  await syncAll(phone);
  phone.onRequest = noNetwork;
  await phone.account.save([erase({ type: 'vehicle', id: pastVehicleIdOf(vehicleId, member.id) })]);
  await remove();
  await syncAll(phone);
  expect([statuses(phone), phone.records('trip')]).toMatchObject([['wouldDelete'], [{ id: trip.id }]]);
});

test('a deletion that is in question when its member is removed is still shown', async () => {
  const { owner, member, vehicleId } = await sharedCar(server);
  const { id } = await member.add('expense', { vehicleId });
  const phone = await createDevice(server).launch(member);
  onTestFinished(phone.kill);
  await syncAll(phone);
  await owner.patch(`/expenses/${id}`, { amountInr: 150 }).expect(200);
  await phone.account.save([erase({ type: 'expense', id })]).then(phone.account.sync);
  await owner.delete(`/vehicles/${vehicleId}/members/${member.id}`).expect(204);
  await syncAll(phone);
  expect(statuses(phone)).toEqual(['notShared']);
});

test('a member can delete their own photo from an entry that has become the owner’s', async () => {
  const { owner, member, vehicleId } = await sharedCar(server);
  const photo = await member.add('photo');
  const entry = await member.add('buildEntry', { vehicleId, photoIds: [photo.id] });
  const bike = await owner.add('vehicle');
  await owner.patch(`/build-entries/${entry.id}`, { vehicleId: bike.id }).expect(200);
  await share(owner, bike.id, member);
  await member.delete(`/photos/${photo.id}`).expect(204);
  expect((await owner.get(`/build-entries/${entry.id}`)).body.photoIds).toEqual([]);
});

async function eraseAccount({ ctx }, { id }) {
  await ctx.db.user.update({ where: { id }, data: { deletionRequestedAt: new Date(0) } });
  await purgeAccounts(ctx);
}

test('erasing a member takes their photos off their entry, and leaves the owner’s', async () => {
  const { owner, member, vehicleId } = await sharedCar(server);
  const photoIds = [(await member.add('photo')).id, (await owner.add('photo')).id];
  const entry = await member.add('buildEntry', { vehicleId, photoIds: photoIds.slice(0, 1) });
  await owner.patch(`/build-entries/${entry.id}`, { photoIds }).expect(200);
  await eraseAccount(server, member);
  expect((await owner.get(`/build-entries/${entry.id}`)).body.photoIds).toEqual(photoIds.slice(1));
});

describe('after a restore, the owner’s phone offers', () => {
  /** One of the owner's lists, once `work` has been done after a backup, and the phone has resent what a restore lost. */
  async function listAfterRestore({ prepare, work, path = '/expenses' }) {
    const own = await startServer({ env: { LOG_LEVEL: 'silent' } });
    onTestFinished(() => own.stop());
    const { owner, member, vehicleId } = await sharedCar(own);
    const toll = { ...(await member.add('expense', { vehicleId, note: 'Clinic' })), type: 'expense' };
    const phone = await createDevice(own).launch(owner);
    onTestFinished(phone.kill);
    await syncAll(phone);
    phone.onRequest = noNetwork;
    await phone.account.save([edit(toll, { amountInr: 150 })]);
    await prepare?.({ own, member, toll });
    const restore = await backUp(own);
    await syncAll(phone);
    await work({ own, owner, member, phone, toll });
    await restore();
    await syncAll(Object.assign(phone, { url: own.url }));
    await phone.account.retry(() => true).then(phone.account.sync);
    if (statuses(phone).length) await chooseMine(phone).then(phone.account.sync);
    return (await phone.account.api.get(path)).items;
  }

  test.each([true, false])(
    'a correction to an erased member’s entry, but not their note (erasure heard: %s)',
    async (isHeard) => {
      async function work({ own, member, phone }) {
        await eraseAccount(own, member);
        if (isHeard) await syncAll(phone);
      }
      expect(await listAfterRestore({ work })).toMatchObject([{ amountInr: 150, loggedBy: null, note: null }]);
    },
  );

  test('the entry of someone who joined and was erased since the backup, but not their note', async () => {
    async function work({ own, owner, phone, toll: { vehicleId } }) {
      const driver = await share(owner, vehicleId, await own.signUp());
      await driver.add('maintenanceEvent', { vehicleId, workshop: 'Sai Motors', notes: 'After the clinic' });
      await syncAll(phone);
      await eraseAccount(own, driver);
    }
    const services = await listAfterRestore({ work, path: '/maintenance' });
    expect(services).toMatchObject([{ workshop: 'Sai Motors', loggedBy: null, notes: null }]);
  });

  test('the drive of someone who joined and left since the backup', async () => {
    let driver;
    const prepare = async ({ own }) => (driver = await own.signUp());
    async function work({ owner, phone, toll: { vehicleId } }) {
      await share(owner, vehicleId, driver);
      await driver.add('trip', { vehicleId, distanceKm: 42 });
      await driver.delete(`/vehicles/${vehicleId}/members/${driver.id}`).expect(204);
      await syncAll(phone);
    }
    const drives = await listAfterRestore({ prepare, work, path: '/drives' });
    expect(drives).toMatchObject([{ distanceKm: 42, loggedBy: driver.id }]);
  });

  test('an entry that was deleted before the backup and brought back since', async () => {
    const expenses = await listAfterRestore({
      prepare: ({ member, toll }) => member.delete(`/expenses/${toll.id}`),
      work: ({ phone }) => chooseMine(phone).then(phone.account.sync),
    });
    expect(expenses).toMatchObject([{ amountInr: 150 }]);
  });

  test('the deletion of a member’s entry', async () => {
    const work = ({ member, phone, toll }) => member.delete(`/expenses/${toll.id}`).then(() => syncAll(phone));
    expect(await listAfterRestore({ work })).toEqual([]);
  });
});
