import { finishedTrip, OPEN_TRIP_STATUSES } from '@pahiya/core/trips';
import { UNDO_MS } from '../account';
import { createRetrier } from '../retrier';
import { trackStore } from './trackStore';
import { sweepTracks, tripIn, unsentTracks, uploadTracks } from './trackTransfer';

const DELETION_GRACE_MS = UNDO_MS + 1000;

/** Turns a stopped recording into its trip's figures. Each step can be repeated after a kill. */
async function finish(account, store, recording) {
  const { tripId } = recording;
  // A trip that waits on the Sync screen for another vehicle may come back.
  if (!tripIn(account, tripId)) return;
  const points = await store.points(tripId);
  if (points.length) await store.markWhole(tripId);

  const trip = tripIn(account, tripId);
  if (!trip.pointCount && trip.status !== 'discarded') {
    const vehicle = account.state.getState().tables.vehicle.get(trip.vehicleId);
    const trim = recording.untilTs && { pointsUntil: new Date(recording.untilTs).toISOString() };
    const set = {
      ...trim,
      ...finishedTrip({ ...trip, ...trim }, points, recording),
      mileageKmpl: trip.mileageKmpl ?? vehicle.mileageKmpl,
      // A distance that the owner has typed on another phone stays.
      ...(trip.distanceKm > 0 && { distanceKm: trip.distanceKm }),
    };
    await account.save([{ type: 'trip', id: tripId, set }]);
  }
  await store.removeRecording(tripId);
}

/**
 * Keeps an open account's trip records in step with the recorder, and sends their points up after each sync.
 * `onCutShort('deleted' | 'ended')` tells why a recording was stopped for its owner. Gives a function that ends it all.
 */
export function keepTrips({ account, recorder, onOpened, onCutShort }) {
  const store = trackStore(account.storage);
  let isOpen = false;
  let missingSince = null;
  let graceTimer;

  async function followRecording() {
    const { recording } = recorder.state.getState();
    const trip = recording && tripIn(account, recording.tripId);
    // Until the server's copy is whole, a trip that is missing from it has not been deleted.
    if (recording && !trip && !account.state.getState().syncedAt) return;
    missingSince = recording && !trip ? (missingSince ?? Date.now()) : null;
    clearTimeout(graceTimer);
    if (!recording || trip?.status === recording.status) return;

    if (missingSince && Date.now() - missingSince < UNDO_MS) {
      graceTimer = setTimeout(keeper.run, DELETION_GRACE_MS);
    } else if (OPEN_TRIP_STATUSES.includes(trip?.status)) {
      await account.save([{ type: 'trip', id: trip.id, set: { status: recording.status } }]);
    } else {
      await recorder.stop({ keepShort: true });
      onCutShort(trip ? 'ended' : 'deleted');
    }
  }

  const keeper = createRetrier('trip', async () => {
    if (!isOpen) {
      await recorder.open(account.id);
      isOpen = true;
      onOpened();
    }
    await followRecording();
    for (const recording of await store.recordings()) {
      if (recording.status === 'stopped') await finish(account, store, recording);
    }
    const unsent = await unsentTracks(account);
    account.countUploads('tracks', unsent.length + Number(Boolean(recorder.state.getState().recording)));
  });

  const uploader = createRetrier('tripUpload', async () => {
    await sweepTracks(account, () => recorder.state.getState().recording?.tripId);
    await uploadTracks(account);
  });

  const subscriptions = [
    account.state.subscribe((state, before) => state.tables.trip !== before.tables.trip && keeper.run()),
    recorder.state.subscribe((state, before) => state.recording !== before.recording && keeper.run()),
    account.onSynced(() => void keeper.run().then(uploader.run)),
    account.onClear(() => (stop(), recorder.forget())),
  ];

  function stop() {
    [...subscriptions, keeper.stop, uploader.stop].forEach((end) => end());
    clearTimeout(graceTimer);
  }

  keeper.run();
  return stop;
}
