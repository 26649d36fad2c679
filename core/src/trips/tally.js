// Adds up fixes that are already believed. A tally is never edited, so an earlier one can be taken up again.
// Its `trail` (the counted points) and its `gap` are chains, newest first, so that adding to them copies nothing.
import { metresBetween } from './geometry.js';

export const GAP_SECONDS = 120;
const LONGEST_HALT_SECONDS = 180;
const TOWN_METRES_PER_SECOND = 8;
const ASSUMED_ACCURACY_M = 8;
const CLEARLY_AWAY_M = 50;

export const EMPTY_TALLY = {
  trail: null,
  gap: null,
  last: null,
  spot: null,
  leaving: null,
  movingSeconds: 0,
  idleSeconds: 0,
};

export const linked = (earlier, value) => ({ value, earlier, length: (earlier?.length ?? 0) + 1 });

/** A chain's values, oldest first. */
export function unlinked(chain) {
  const values = [];
  for (let link = chain; link; link = link.earlier) values.push(link.value);
  return values.reverse();
}

export const secondsBetween = (from, to) => (to.ts - from.ts) / 1000;

/** A halt in traffic counts, and so does driving with no signal. A tea stop or a night does not. */
function travelSeconds(from, to, metres) {
  const seconds = secondsBetween(from, to);
  const slowestMetresPerSecond = seconds > 3600 ? 4 : 0.8;
  const wasTravelling = seconds <= LONGEST_HALT_SECONDS || metres / seconds >= slowestMetresPerSecond;
  return wasTravelling ? seconds : metres / TOWN_METRES_PER_SECOND;
}

function moveTo(tally, fix) {
  const from = tally.trail?.value;
  const isJoined = from?.segment === fix.segment;
  const metres = isJoined ? metresBetween(from, fix) : 0;
  return {
    ...tally,
    trail: linked(tally.trail, { ...fix, metres: (from?.metres ?? 0) + metres }),
    spot: { lat: fix.lat, lng: fix.lng, fixes: 1 },
    leaving: null,
    movingSeconds: tally.movingSeconds + (isJoined ? travelSeconds(from, fix, metres) : 0),
  };
}

/** A parked phone's fixes wander around one spot. It has left when two in a row are outside, or one is far outside. */
function follow(tally, fix) {
  const { spot, leaving } = tally;
  const beyond = metresBetween(spot, fix) - Math.max(10, 1.7 * (fix.accuracyM ?? ASSUMED_ACCURACY_M));
  if (beyond <= 0) {
    const fixes = spot.fixes + 1;
    const mean = (axis) => spot[axis] + (fix[axis] - spot[axis]) / fixes;
    return { ...tally, spot: { lat: mean('lat'), lng: mean('lng'), fixes }, leaving: null };
  }
  if (leaving) return follow(moveTo(tally, leaving), fix);
  return beyond > CLEARLY_AWAY_M ? moveTo(tally, fix) : { ...tally, leaving: fix };
}

/** The tally with the last few metres, up to its newest fix, counted. */
export const settled = (tally) => (tally.last?.ts > tally.trail?.value.ts ? moveTo(tally, tally.last) : tally);

/** A `stretch` is a run of fixes with no pause and no gap in it. */
export function addToTally(tally, { lat, lng, ts, accuracyM, segment }) {
  const { last } = tally;
  const isResumed = last?.segment !== segment;
  const isAfterGap = !isResumed && secondsBetween(last, { ts }) > GAP_SECONDS;
  const fix = { lat, lng, ts, accuracyM, segment, stretch: (last?.stretch ?? -1) + Number(isResumed || isAfterGap) };
  if (isResumed) return moveTo({ ...settled(tally), last: fix }, fix);
  if (!isAfterGap) return follow({ ...tally, last: fix }, fix);

  const gap = { ts: last.ts, seconds: secondsBetween(last, fix), metres: metresBetween(last, fix) };
  const idleSeconds = tally.idleSeconds + gap.seconds - travelSeconds(last, fix, gap.metres);
  return follow({ ...tally, last: fix, gap: linked(tally.gap, gap), idleSeconds }, fix);
}
