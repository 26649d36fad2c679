// Adds up fixes that are already believed. A tally is never edited, so an earlier one can be taken up again.
// Its `trail` (the counted points) and its `gap` are chains, newest first, so that adding to them copies nothing.
import { metresBetween } from './geometry.js';

export const GAP_SECONDS = 120;
const LONGEST_HALT_SECONDS = 180;
const TOWN_METRES_PER_SECOND = 8;
const ASSUMED_ACCURACY_M = 8;
const CLEARLY_AWAY_M = 50;
const CRAWL_METRES_PER_SECOND = 3;
const PACE_KEPT_EACH_HOP = 0.85;
const MOST_WINDING = 1.6;

export const EMPTY_TALLY = {
  trail: null,
  gap: null,
  last: null,
  spot: null,
  leaving: null,
  pace: 0,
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

/** At a drive, a hop follows every fix round the bends. At a steady crawl that path is mostly noise, so it goes straight. */
function hopBetween(from, to, recentPace) {
  if (from?.segment !== to.segment) return { metres: 0, seconds: 0, pace: 0 };
  const straight = metresBetween(from, to);
  const pace = Math.max(straight / secondsBetween(from, to), recentPace * PACE_KEPT_EACH_HOP);
  const metres = pace < CRAWL_METRES_PER_SECOND ? straight : Math.min(to.pathM - from.pathM, straight * MOST_WINDING);
  return { metres, seconds: travelSeconds(from, to, metres), pace };
}

function moveTo(tally, fix) {
  const from = tally.trail?.value;
  const { metres, seconds, pace } = hopBetween(from, fix, tally.pace);
  return {
    ...tally,
    trail: linked(tally.trail, { ...fix, metres: (from?.metres ?? 0) + metres }),
    spot: { lat: fix.lat, lng: fix.lng, fixes: 1 },
    leaving: null,
    pace,
    movingSeconds: tally.movingSeconds + seconds,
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

/** A `stretch` is a run of fixes with no pause and no gap in it. `pathM` is the plain sum from fix to fix. */
export function addToTally(tally, { lat, lng, ts, accuracyM, segment }) {
  const { last } = tally;
  const isResumed = last?.segment !== segment;
  const isAfterGap = !isResumed && secondsBetween(last, { ts }) > GAP_SECONDS;
  const metres = isResumed ? 0 : metresBetween(last, { lat, lng });
  const stretch = (last?.stretch ?? -1) + Number(isResumed || isAfterGap);
  const fix = { lat, lng, ts, accuracyM, segment, stretch, pathM: (last?.pathM ?? 0) + metres };
  if (isResumed) return moveTo({ ...settled(tally), last: fix }, fix);
  if (!isAfterGap) return follow({ ...tally, last: fix }, fix);

  const gap = { ts: last.ts, seconds: secondsBetween(last, fix), metres };
  const idleSeconds = tally.idleSeconds + gap.seconds - travelSeconds(last, fix, metres);
  return follow({ ...tally, last: fix, gap: linked(tally.gap, gap), idleSeconds }, fix);
}
