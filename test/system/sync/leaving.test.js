import { pastVehicleIdOf } from '@pahiya/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { erase } from '../../support/ops.js';
import { share, sharedCar } from '../../support/sharing.js';
import { useServer } from '../../support/useServer.js';
import { createDevice, noNetwork } from './device.js';
import { statuses, syncAll } from './twoPhones.js';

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
