// Names for the places that a route passes. The table is large, so the app loads this only when it draws one.
import { placeIn } from '../regions/index.js';
import { boundsOf, haversineKm } from '../trips/index.js';
import rows from './positions.js';

const VILLAGE_REACH_KM = 4;
const MARGIN_DEGREES = 0.3;
const STEP_KM = 2;

const TOWNS = rows
  .trim()
  .split('\n')
  .map((row) => row.split('|'))
  .map(([city, state, lat, lng, thousands]) => ({
    city,
    state,
    lat: Number(lat),
    lng: Number(lng),
    // About 6 km for a lakh of people, and 25 km for Mumbai.
    reachKm: VILLAGE_REACH_KM + 0.19 * Math.sqrt(thousands),
  }));

const nameOf = (town, language) => placeIn(language, town).city;

/** The town that a position lies deepest in, for the town's size. A city thus wins over its smaller suburbs. */
function townAt(position, towns) {
  const depthIn = (town) => town.reachKm - haversineKm(town, position);
  return towns.filter((town) => depthIn(town) >= 0).sort((a, b) => depthIn(b) - depthIn(a))[0];
}

function townsAround(positions) {
  const { southWest, northEast } = boundsOf(positions);
  const isWithin = (town, axis) =>
    town[axis] >= southWest[axis] - MARGIN_DEGREES && town[axis] <= northEast[axis] + MARGIN_DEGREES;
  return TOWNS.filter((town) => isWithin(town, 'lat') && isWithin(town, 'lng'));
}

/** A simplified line can cross a town in one stroke, so long strokes are filled in. */
const stepsAlong = (line) =>
  line.flatMap((to, index) => {
    const from = line[index - 1] ?? to;
    const steps = Math.min(20, Math.max(1, Math.ceil(haversineKm(from, to) / STEP_KM)));
    const at = (axis, step) => from[axis] + ((to[axis] - from[axis]) * (step + 1)) / steps;
    return Array.from({ length: steps }, (_, step) => ({ lat: at('lat', step), lng: at('lng', step) }));
  });

/**
 * The towns that some lines pass through, each at the spot where they come nearest to it.
 * @returns {{ name: string, lat: number, lng: number }[]} Those where a line ends first, and then the largest.
 */
export function townsAlong(lines, language) {
  const steps = lines.flatMap(stepsAlong);
  if (!steps.length) return [];
  const around = townsAround(steps);
  const spots = new Map();
  for (const step of steps) {
    const town = townAt(
      step,
      around.filter(({ lat }) => Math.abs(lat - step.lat) <= MARGIN_DEGREES),
    );
    if (town && !(spots.has(town) && haversineKm(town, spots.get(town)) <= haversineKm(town, step)))
      spots.set(town, step);
  }
  const ends = [steps[0], steps.at(-1), ...lines.map((line) => line.at(-1))]
    .map((end) => townAt(end, around))
    .filter(Boolean);
  const largestFirst = around.filter((town) => spots.has(town));
  return [...new Set([...ends, ...largestFirst])].map((town) => ({ name: nameOf(town, language), ...spots.get(town) }));
}

/**
 * The towns for a route's title, or null if an end is in none. A route that comes back names its furthest town as `to`.
 * @returns {{ from: string, to: string, shape: 'oneWay' | 'return' | 'local' } | null}
 */
export function endsOfRoute(lines, language) {
  const positions = lines.flat();
  if (!positions.length) return null;
  const around = townsAround(positions);
  const from = townAt(positions[0], around);
  const last = townAt(positions.at(-1), around);
  if (!from || !last) return null;
  const furthest = positions.reduce((a, b) => (haversineKm(from, b) > haversineKm(from, a) ? b : a));
  const to = last === from ? (townAt(furthest, around) ?? from) : last;
  const shape = last !== from ? 'oneWay' : to === from ? 'local' : 'return';
  return { from: nameOf(from, language), to: nameOf(to, language), shape };
}
