// Decides which GPS fixes to believe. Trip Live takes one step for each fix, and measureTrack folds the same step.
import { isPosition, metresBetween } from './geometry.js';
import { addToTally, EMPTY_TALLY, GAP_SECONDS, secondsBetween, settled, unlinked } from './tally.js';

const WORST_ACCURACY_M = 50;
const FASTEST_METRES_PER_SECOND = 200 / 3.6;
const PROVING_HOPS = 4;
const FEW_FIXES = 5;
const FEWEST_RIVALS = 3;
const MOST_RIVALS = 60;

/**
 * The first fix after a start, a pause, a gap or a jump may be stale, so it is held in `doubt` until the vehicle has
 * driven on from it. Fixes that contradict it but agree with each other are its `rivals`. If they outnumber the
 * fixes that back it, the tally goes back to what it was before, and takes them instead.
 */
export const EMPTY_METER = { tally: EMPTY_TALLY, doubt: null, rivals: [] };

const isUsable = (fix) =>
  isPosition(fix) && (fix.lat !== 0 || fix.lng !== 0) && Number.isFinite(fix.ts) && !(fix.accuracyM > WORST_ACCURACY_M);

const canFollow = (from, to) =>
  to.ts > from.ts &&
  (from.segment !== to.segment || metresBetween(from, to) <= FASTEST_METRES_PER_SECOND * secondsBetween(from, to));

function believe({ tally, doubt, rivals }, fix) {
  const { last } = tally;
  const next = addToTally(tally, fix);
  const isLeap = rivals.length > 0 && metresBetween(rivals.at(-1), fix) < metresBetween(last, fix);
  if (isLeap || last?.segment !== fix.segment || secondsBetween(last, fix) > GAP_SECONDS) {
    return { tally: next, doubt: { before: tally, fixes: 1, hops: 0 }, rivals: [] };
  }
  const hops = doubt ? doubt.hops + Number(next.trail !== tally.trail) : PROVING_HOPS;
  return { tally: next, doubt: hops < PROVING_HOPS ? { ...doubt, fixes: doubt.fixes + 1, hops } : null, rivals: [] };
}

function contest(meter, fix) {
  const { doubt } = meter;
  const agrees = doubt && meter.rivals.length > 0 && canFollow(meter.rivals.at(-1), fix);
  const rivals = agrees ? [...meter.rivals, fix] : [fix];
  const hasWon = rivals.length >= FEWEST_RIVALS && rivals.length > Math.min(doubt.fixes, MOST_RIVALS);
  return hasWon ? rivals.reduce(stepMeter, { ...EMPTY_METER, tally: doubt.before }) : { ...meter, rivals };
}

/** The meter after one more fix `{ lat, lng, ts, accuracyM?, segment? }`. */
export function stepMeter(meter, given) {
  if (!isUsable(given)) return meter;
  const fix = given.segment == null ? { ...given, segment: 0 } : given;
  const { tally, doubt, rivals } = meter;
  const { last } = tally;
  if (!last) return believe(meter, fix);
  if (fix.ts <= last.ts) {
    // One fix dated far ahead would otherwise make every later one look backward.
    return doubt?.fixes === 1 && secondsBetween(fix, last) > GAP_SECONDS ? contest(meter, fix) : meter;
  }
  const sidesWithRivals =
    doubt?.fixes <= FEW_FIXES &&
    rivals.at(-1)?.segment === fix.segment &&
    metresBetween(rivals.at(-1), fix) < metresBetween(last, fix);
  return canFollow(last, fix) && !sidesWithRivals ? believe(meter, fix) : contest(meter, fix);
}

export const meterOf = (points) => points.reduce(stepMeter, EMPTY_METER);

export function readMeter({ tally }) {
  const { trail, movingSeconds } = settled(tally);
  return { distanceKm: (trail?.value.metres ?? 0) / 1000, movingSeconds: Math.round(movingSeconds) };
}

/** The points that count, each with the `metres` driven by then. A stop leaves only the point of arrival. */
export const trailOf = ({ tally }) => unlinked(settled(tally).trail);

/** The newest fix that was believed, or null. */
export const positionOf = ({ tally }) => tally.last;

/** Each time that fixes stopped coming: `{ ts, seconds, metres }`. */
export const gapsOf = ({ tally }) => unlinked(tally.gap);

export const measureTrack = (points) => readMeter(meterOf(points));
