import { HOUR_MS, MINUTE_MS } from '../dates/index.js';
import { metresBetween } from './geometry.js';

/** A parked phone's fixes drift, and its owner carries it indoors, so a halt is more than one spot. */
export const HALT_RADIUS_M = 200;
const PARKING_MS = 2 * MINUTE_MS;
const STANDSTILL_MS = 2 * HOUR_MS;

const minuteOf = ({ ts }) => Math.floor(ts / MINUTE_MS);

/**
 * Each halt of at least `shortestMs`. Only the last point of each minute is tried as a halt's start, which bounds the
 * work however dense the points are; a halt may then be noticed a minute late, so it may be that much shorter.
 * @returns {{ middle: object, seconds: number }[]} `middle` is where the vehicle was halfway through.
 */
export function haltsOf(trail, shortestMs) {
  const halts = [];
  for (let first = 0; first < trail.length - 1; first += 1) {
    const start = trail[first];
    if (minuteOf(start) === minuteOf(trail[first + 1])) continue;
    let last = first;
    while (trail[last + 1] && metresBetween(start, trail[last + 1]) <= HALT_RADIUS_M) last += 1;
    const leftAt = (trail[last + 1] ?? trail[last]).ts;
    if (leftAt - start.ts < shortestMs - MINUTE_MS) continue;
    const middle = trail.slice(first, last + 1).findLast(({ ts }) => ts <= (start.ts + leftAt) / 2);
    halts.push({ middle, seconds: (leftAt - start.ts) / 1000 });
    first = last;
  }
  return halts;
}

/** The time of the fix at which the driving stopped, if the vehicle has stood for hours by `now`. Otherwise null. */
export function standstillSince({ tally }, now) {
  const nearby = [];
  for (let link = tally.trail; link && metresBetween(link.value, tally.last) <= HALT_RADIUS_M; link = link.earlier) {
    nearby.push(link.value.ts);
  }
  const parkedAt = nearby.find((ts) => ts <= nearby.at(-1) + PARKING_MS);
  return now - parkedAt >= STANDSTILL_MS ? parkedAt : null;
}
