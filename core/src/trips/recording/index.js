// What the trip recorder needs. It loads before sign-in, and the rest of this subject would bring the records along.
export { standstillSince } from '../halts.js';
export { EMPTY_METER, positionOf, stepMeter } from '../meter.js';
export { isPackable, packPoints, unpackPoints } from '../packing.js';
export { withShortTrail } from '../route.js';
export { runSeconds } from '../summary.js';
export { GAP_SECONDS } from '../tally.js';
export * from './lateFixes.js';
