import { packForUpload, unpackPoints } from '@pahiya/core/trips';
import { ApiFailure } from '../../api/request';
import { trackStore } from './trackStore';

const SLOW_LINK = { timeout: 600_000 };
const CACHED_TRACKS = 50;

const pointsUrl = (tripId) => `/trips/${tripId}/points`;

export const tripIn = (account, tripId) => account.state.getState().tables.trip?.get(tripId);

/** Finished trips whose points are here but not on the server. The record says so, so a restore is noticed too. */
export async function unsentTracks(account) {
  const trips = (await trackStore(account.storage).wholeTripIds()).map((tripId) => tripIn(account, tripId));
  return trips.filter((trip) => trip?.status === 'completed' && !trip.storedPoints);
}

/** One track that the server refuses holds up no other. */
export async function uploadTracks(account) {
  // Only a record that has reached the server has an `updatedAt`.
  const trips = (await unsentTracks(account)).filter(({ updatedAt }) => updatedAt);
  const failures = [];
  for (const { id } of trips) {
    const packed = packForUpload(await trackStore(account.storage).points(id));
    await account.api.put(pointsUrl(id), { packed }, SLOW_LINK).catch((failure) => {
      if (!failure.status) throw failure;
      failures.push(failure);
    });
  }
  if (failures.length < trips.length) await account.sync();
  if (failures.length) throw failures[0];
}

/** After a sync, frees the points of trips that are gone for good, and of older ones that the server holds. */
export async function sweepTracks(account, liveTripId) {
  const store = trackStore(account.storage);
  const stored = await store.tripIds();
  const whole = await store.wholeTripIds();
  const waiting = account.state.getState().changes.flatMap(({ ops }) => ops);
  const mayReturn = (tripId) => tripId === liveTripId() || waiting.some((op) => op.delete || op.id === tripId);
  const isGone = (tripId) => (tripIn(account, tripId)?.status ?? 'discarded') === 'discarded' && !mayReturn(tripId);
  const old = whole.filter((tripId) => tripIn(account, tripId)?.storedPoints).slice(CACHED_TRACKS);
  for (const tripId of [...stored.filter(isGone), ...old]) await store.remove(tripId);
}

/** A trip's points: from this device, or else fetched once and kept. None if no phone has sent them yet. */
export async function loadTrack(account, { id, storedPoints }, signal) {
  const store = trackStore(account.storage);
  if (await store.isWhole(id)) return store.points(id);
  if (!storedPoints) return [];
  const points = unpackPoints((await account.api.get(pointsUrl(id), undefined, { ...SLOW_LINK, signal })).packed);
  if (!points) throw new ApiFailure({ code: 'offline' });
  // With no room to keep them, they are simply fetched again next time.
  await store.cache(id, points).catch(() => {});
  return points;
}
