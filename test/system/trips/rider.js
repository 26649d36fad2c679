import { onTestFinished } from 'vitest';
import { createRecorder } from '../../../mobile-app/src/offline/trips/recorder.js';
import { keepTrips } from '../../../mobile-app/src/offline/trips/tripKeeper.js';
import { make } from '../../support/ops.js';
import { handFedLocation } from '../../support/tracks.js';
import { createDevice } from '../sync/device.js';

/** A device (see sync/device.js) that also runs the real recorder and trip keeper, for an owner with one vehicle. */
export async function createRider(server) {
  const owner = await server.signUp();
  const vehicle = await owner.add('vehicle', { odometerKm: 9000, mileageKmpl: 40 });
  const phone = createDevice(server);
  const rider = { owner, vehicle, phone, notices: [], location: handFedLocation() };
  let stopKeeping;

  const writing =
    (name) =>
    async (...input) =>
      phone.onWrite(() => phone.disk[name](...input));

  onTestFinished(() => (stopKeeping(), phone.kill()));
  Object.assign(rider, {
    /** Starts the app afresh from its disk. */
    async launch(person = owner) {
      stopKeeping?.();
      const { account } = await phone.launch(person);
      const storage = { ...phone.disk, write: writing('write'), remove: writing('remove') };
      const recorder = (rider.recorder = createRecorder({ storage, location: rider.location }));
      await new Promise((onOpened) => {
        stopKeeping = keepTrips({ account, recorder, onOpened, onCutShort: (reason) => rider.notices.push(reason) });
      });
      await account.sync();
    },

    async start() {
      const trip = make('trip', { vehicleId: vehicle.id, status: 'active', distanceKm: 0 });
      rider.tripId = trip.id;
      await rider.recorder.start({ userId: owner.id, tripId: trip.id });
      await phone.account.save([trip]);
      await phone.account.sync();
    },

    stop: () => rider.recorder.stop({ keepShort: false }),
    trip: () => phone.state().tables.trip?.get(rider.tripId),
    tripOnServer: async () => (await owner.get(`/trips/${rider.tripId}`)).body,
    storedKeys: () => [...phone.disk.values.keys()].filter((key) => key.includes('/trips/')),
  });
  await rider.launch();
  return rider;
}
