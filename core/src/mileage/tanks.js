// Which tanks to believe. A part-fill marked as full makes its tank look good and the next one poor. A fill that was
// never logged makes its tank look good with no such rebound. A vehicle's other tanks give both away.
import { daysBetween } from '../dates/index.js';
import { hasQuantities, quantileOf, stretchOf, tankRangeKm, totalOf, withoutGaps } from './stretches.js';

/** Of two tanks that differ, there is no telling which is right. */
const FEWEST_TANKS = 3;
const TANKS_TO_KNOW_SPREAD = 12;
const LONGEST_RUN = 6;

// Multiples of the vehicle's usual mileage.
const MOST = 1.75;
const MOST_ON_TOUR = 2.5;
const LEAST = 1 / MOST_ON_TOUR;
const ORDINARY_SWING = 0.12;
const STEADY_SWING = 0.2;
const SEASONAL_SWING = 0.07;
const REBOUND = 0.8;

/** A tour covers this many times the usual distance in a day. A missing fill leaves the daily distance as it was. */
const TOUR_PACE = 3;

/** More than any vehicle of its kind gets from a litre, a kilogram or a kWh. */
const BEST_KM_PER_UNIT = { car: 60, bike: 120, autoRickshaw: 80 };

export const isPossible = (kmPerUnit, vehicle) =>
  kmPerUnit >= 0.5 && kmPerUnit <= (BEST_KM_PER_UNIT[vehicle.type] ?? 300);

const medianOf = (items, valueOf) => quantileOf(items.map(valueOf), 0.5);
const kmPerDay = ({ from, to, km }) => km / Math.max(1, daysBetween(from.date, to.date));

function joined(run) {
  if (run.length === 1) return run[0];
  const burnt = run.flatMap((tank) => tank.burnt);
  return stretchOf(run[0].from, run.at(-1).to, burnt);
}

/** How many tanks from the start of `tanks` only moved fuel between them, so that together they are one ordinary tank. */
function lengthOfEvenRun(tanks, usual) {
  const swingOf = (kmPerUnit) => kmPerUnit / usual - 1;
  const first = swingOf(tanks[0].kmPerUnit);
  for (let length = 2; length <= tanks.length && tanks[length - 2].to === tanks[length - 1].from; length += 1) {
    const last = swingOf(tanks[length - 1].kmPerUnit);
    const swing = Math.max(Math.abs(first), length === 2 ? Math.abs(last) : 0);
    if (swing <= ORDINARY_SWING) break;
    const run = tanks.slice(0, length);
    const hidesMissingFill =
      run.some(({ kmPerUnit }) => kmPerUnit > MOST * usual) &&
      run.every(({ kmPerUnit }) => kmPerUnit > REBOUND * usual);
    const together = swingOf(totalOf(run, 'km') / totalOf(run, 'quantity'));
    const isEven = Math.abs(together) <= Math.min(ORDINARY_SWING, swing / 4);
    if (first * last < 0 && isEven && !hidesMissingFill) return length;
  }
  return 1;
}

/** Tanks joined into runs, where `lengthAt(tanks)` says how many from the start of those that remain belong together. */
function joinRuns(tanks, lengthAt) {
  const runs = [];
  for (let start = 0; start < tanks.length;) {
    const length = lengthAt(tanks.slice(start, start + LONGEST_RUN));
    runs.push(joined(tanks.slice(start, start + length)));
    start += length;
  }
  return runs;
}

/** Of tanks, those whose figure some kind of driving explains. */
function inLine(tanks) {
  const usual = medianOf(tanks, ({ kmPerUnit }) => kmPerUnit);
  const usualPace = medianOf(tanks, kmPerDay);
  const spread = quantileOf(
    tanks.map(({ kmPerUnit }) => kmPerUnit / usual - 1),
    0.8,
  );
  const knowsSpread = tanks.length >= TANKS_TO_KNOW_SPREAD;
  // A steady vehicle gives a missing fill away sooner, and driving evens out over a tank of many fills.
  const mostFor = ({ burnt }) =>
    knowsSpread
      ? Math.min(MOST, 1 + Math.max(SEASONAL_SWING, Math.max(STEADY_SWING, 5 * spread) / Math.sqrt(burnt.length)))
      : MOST;

  const believed = [];
  for (const tank of tanks) {
    const ratio = tank.kmPerUnit / usual;
    // A poor tank may only be making up for a start that was not full, unless the tank before vouches for that start.
    const least = knowsSpread && believed.at(-1)?.to !== tank.from ? 1 / mostFor(tank) : LEAST;
    const isTour = () => ratio <= MOST_ON_TOUR && kmPerDay(tank) >= TOUR_PACE * usualPace;
    if (ratio >= least && (ratio <= mostFor(tank) || isTour())) believed.push(tank);
  }
  return believed;
}

/**
 * Sorts the stretches between fills marked as full. Gives the `tanks` that can be believed, those `leftOut`, and the
 * `topUps`: fills that were not full after all, whose fuel counts towards the next tank.
 */
export function judgeTanks(stretches, vehicle) {
  const possible = (tanks) =>
    withoutGaps(tanks, vehicle).filter((tank) => !hasQuantities(tank) || isPossible(tank.kmPerUnit, vehicle));
  const sample = possible(stretches);
  const usual = sample.length >= FEWEST_TANKS ? medianOf(sample, ({ kmPerUnit }) => kmPerUnit) : null;
  const expected = usual ?? vehicle.mileageKmpl ?? Infinity;
  const tankful = quantileOf(
    stretches.map(({ from }) => from.quantity),
    0.75,
  );

  const endsInTopUp = (tank) =>
    tank.to.quantity < tankful / 2 &&
    tank.km <= tankRangeKm(vehicle) &&
    (usual || hasQuantities(tank)) &&
    tank.kmPerUnit > Math.min(MOST * expected, BEST_KM_PER_UNIT[vehicle.type] ?? Infinity);
  function lengthToFullTank(tanks) {
    let length = 1;
    while (tanks[length]?.from === tanks[length - 1].to && endsInTopUp(joined(tanks.slice(0, length)))) length += 1;
    return length;
  }

  const evened = usual ? joinRuns(stretches, (tanks) => lengthOfEvenRun(tanks, usual)) : stretches;
  const whole = joinRuns(evened, lengthToFullTank).filter((tank) => !endsInTopUp(tank));
  const tanks = usual ? inLine(possible(whole)) : possible(whole);
  const believed = new Set(tanks);
  const ends = new Set(whole.map(({ to }) => to));
  return {
    tanks,
    leftOut: whole.filter((tank) => !believed.has(tank)),
    topUps: stretches.map(({ to }) => to).filter((stop) => !ends.has(stop)),
  };
}
