import { MINUTE_MS } from '../dates/index.js';
import { haltsOf } from '../trips/index.js';

const REST_MS = 30 * MINUTE_MS;

/** Both sides of every pause, and of every long gap between two points. */
const sidesOfBreaks = (trail) =>
  trail.slice(1).flatMap((to, index) => {
    const from = trail[index];
    return from.segment !== to.segment || to.ts - from.ts >= REST_MS ? [from, to] : [];
  });

const middlesOfHalts = (trail) => haltsOf(trail, REST_MS).map(({ middle }) => middle);

/** Every point of a trip's trail at which the vehicle rested, and which may therefore be a home or a workplace. */
export const restsOf = (trail) =>
  trail.length ? [...new Set([trail[0], trail.at(-1), ...sidesOfBreaks(trail), ...middlesOfHalts(trail)])] : [];
