import { MINUTE_MS } from '../dates/index.js';
import { metresBetween } from '../trips/index.js';

const REST_MS = 30 * MINUTE_MS;
/** A parked phone's fixes drift, and its owner carries it indoors, so a halt is more than one spot. */
const HALT_RADIUS_M = 200;

const minuteOf = ({ ts }) => Math.floor(ts / MINUTE_MS);

/** Both sides of every pause, and of every long gap between two points. */
const sidesOfBreaks = (trail) =>
  trail.slice(1).flatMap((to, index) => {
    const from = trail[index];
    return from.segment !== to.segment || to.ts - from.ts >= REST_MS ? [from, to] : [];
  });

/**
 * Where the vehicle was halfway through each long halt. Only the last point of each minute is tried as a halt's start,
 * which bounds the work however dense the points are; a halt may then be noticed a minute late, so it may be that short.
 */
function middlesOfHalts(trail) {
  const middles = [];
  for (let first = 0; first < trail.length - 1; first += 1) {
    const start = trail[first];
    if (minuteOf(start) === minuteOf(trail[first + 1])) continue;
    let last = first;
    while (trail[last + 1] && metresBetween(start, trail[last + 1]) <= HALT_RADIUS_M) last += 1;
    const leftAt = (trail[last + 1] ?? trail[last]).ts;
    if (leftAt - start.ts < REST_MS - MINUTE_MS) continue;
    middles.push(trail.slice(first, last + 1).findLast(({ ts }) => ts <= (start.ts + leftAt) / 2));
    first = last;
  }
  return middles;
}

/** Every point of a trip's trail at which the vehicle rested, and which may therefore be a home or a workplace. */
export const restsOf = (trail) =>
  trail.length ? [...new Set([trail[0], trail.at(-1), ...sidesOfBreaks(trail), ...middlesOfHalts(trail)])] : [];
