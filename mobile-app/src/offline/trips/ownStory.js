import { cutStory } from '@pahiya/core/community';
import { placesOf, pointsWithin, storyTrips, totalKmOf } from '@pahiya/core/trips';
import { loadTrack } from './trackTransfer';

const ZONES = 'privacyZones';
const PATIENCE = { timeout: 8000 };

/** The story of some trips, cut on this device by the server's rule. The zones that it makes are kept for the next. */
async function cutOnDevice(account, trips) {
  const tracks = [];
  for (const trip of trips) tracks.push(pointsWithin(await loadTrack(account, trip), trip));
  const zones = (await account.storage.read(ZONES, Array.isArray)) ?? [];
  const source = {
    tracks: tracks.filter(({ length }) => length),
    typedKm: totalKmOf(trips.filter((_, index) => !tracks[index].length)),
    isUntimed: trips.some(({ isUntimed }) => isUntimed),
    places: placesOf(trips, account.state.getState().tables.savedPlace),
    zones,
  };
  // The last 48 bits of a new id come from the system's secure source.
  const secretRandom = () => parseInt(account.newId().slice(-12), 16) / 2 ** 48;
  const { story, newZones } = cutStory(source, secretRandom);
  if (newZones.length) await account.storage.write(ZONES, [...zones, ...newZones]);
  return story;
}

export const storyUrl = ({ tripId, tourId }) => (tourId ? `/tours/${tourId}/story` : `/trips/${tripId}/story`);

/**
 * The story of a `{ tripId }` or `{ tourId }`. The server's cut comes first, since each further
 * circle drawn over a home tells a little more of where it is.
 */
export function ownStory(account, subject) {
  const { tables, changes } = account.state.getState();
  const trips = storyTrips(tables.trip, subject);
  const isOnServer = !changes.length && trips.every(({ pointCount, storedPoints }) => storedPoints || !pointCount);
  const cutHere = () => cutOnDevice(account, trips);
  return isOnServer ? account.api.get(storyUrl(subject), undefined, PATIENCE).catch(cutHere) : cutHere();
}
