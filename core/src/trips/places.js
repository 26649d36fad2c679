import { compareDates, MINUTE_MS } from '../dates/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { isPosition, metresBetween } from './geometry.js';
import { HALT_RADIUS_M, haltsOf } from './halts.js';

const NOTICED_HALT_MS = 6 * MINUTE_MS;

const reachedFirst = (a, b) => compareDates(a.reachedAt ?? a.createdAt, b.reachedAt ?? b.createdAt);

/** The saved places of some trips, in the order in which they were reached. */
export const placesOf = (trips, placeTable) =>
  trips.flatMap(({ id }) => [...recordsLinkedTo(placeTable, 'tripId', id)].sort(reachedFirst));

/** The halts that were long enough for tea, and that have no saved place yet. */
export const unnamedHalts = (trail, places) =>
  haltsOf(trail, NOTICED_HALT_MS).filter(
    ({ middle }) => !places.some((place) => isPosition(place) && metresBetween(place, middle) <= HALT_RADIUS_M),
  );

/** How far along a trail (0 to 1) it comes nearest to a position. */
export function shareNearest(trail, position) {
  const nearest = trail.reduce((a, b) => (metresBetween(b, position) < metresBetween(a, position) ? b : a));
  return nearest.metres / trail.at(-1).metres || 0;
}
