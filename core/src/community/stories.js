import { roundTo } from '../money/index.js';
import { decodeRoute, encodeRoute, isPosition, measureTrack, meterOf, trailOf } from '../trips/index.js';
import { cutTrack, isInZone, isWellCovered, touchesZone, zoneOver } from './privacyZones.js';
import { restsOf } from './rests.js';

/** No real journey comes near these. A story that passes one shows no line, so the work that it can cause is bounded. */
const MAX_RESTS_IN_STORY = 1000;
const MAX_ZONES_OF_OWNER = 5000;

/**
 * @typedef {object} Story What others see of one or more trips.
 * @property {number | null} distanceKm
 * @property {number | null} movingSeconds
 * @property {string | null} route As `encodeRoute` gives it.
 * @property {{ lat: number, lng: number }[]} places Those of the given places that lie outside every zone.
 */

/** @type {Story} */
const STORY_WITHOUT_LINE = { distanceKm: null, movingSeconds: null, route: null, places: [] };

function zonesNeededFor(rests, zones, random) {
  const all = [...zones];
  for (const rest of rests) if (!isWellCovered(all, rest)) all.push(zoneOver(rest, random));
  return all.slice(zones.length);
}

/**
 * Cuts recorded tracks, which make one story together, at their owner's zones and wherever the vehicle rested.
 * The caller must store `newZones`, since fresh zones for each story could be averaged to find what they hide.
 * @param {{ tracks: object[][], zones: object[], places: object[], typedKm?: number, isUntimed?: boolean }} source
 *   `typedKm` is the distance of its trips that have no track. With no line to measure along, it leads no one anywhere.
 * @param {() => number} random Gives numbers from 0 up to 1 that no one can predict.
 * @returns {{ story: Story, newZones: object[] }}
 */
export function cutStory({ tracks, zones, places, typedKm = 0, isUntimed }, random) {
  const tooMany = { story: STORY_WITHOUT_LINE, newZones: [] };
  const trails = tracks.map((track) => trailOf(meterOf(track)));
  const rests = trails.flatMap(restsOf);
  if (rests.length > MAX_RESTS_IN_STORY) return tooMany;
  const newZones = zonesNeededFor(rests, zones, random);
  const allZones = [...zones, ...newZones];
  if (newZones.length && allZones.length > MAX_ZONES_OF_OWNER) return tooMany;

  const lines = trails.map((trail) => cutTrack(allZones, trail)).filter((line) => line.length);
  if (!lines.length) return { story: { ...STORY_WITHOUT_LINE, distanceKm: Math.round(typedKm) || null }, newZones };
  const figures = lines.map(measureTrack);
  const total = (name) => figures.reduce((sum, one) => sum + one[name], 0);
  const joined = lines.flatMap((line, index) =>
    line.map(({ lat, lng, segment }) => ({ lat, lng, segment: `${index}/${segment}` })),
  );
  // A night's hotel can lie well away from where the day's recording stopped.
  const isNightStop = ({ category }) => tracks.length > 1 && category === 'hotel';
  const story = {
    distanceKm: roundTo(total('distanceKm') + typedKm, 1),
    movingSeconds: isUntimed || typedKm > 0 ? null : total('movingSeconds'),
    route: encodeRoute(joined),
    places: places.filter((place) => isPosition(place) && !isNightStop(place) && !isInZone(allZones, place)),
  };
  return { story, newZones };
}

/** Whether a story shows anything within these zones. */
export const showsZones = ({ route, places }, zones) =>
  places.some((place) => isInZone(zones, place)) || decodeRoute(route).some((line) => touchesZone(zones, line));
