// A fill that was never logged makes its tank look about twice as good. A vehicle's other tanks give that away.
import { daysBetween } from '../dates/index.js';

/** Of two tanks that differ, there is no telling which is right. */
const FEWEST_TANKS = 3;

// Multiples of the vehicle's usual mileage.
const MOST = 1.75;
const MOST_ON_TOUR = 2.5;
const LEAST = 1 / MOST_ON_TOUR;
const PAIR_TOLERANCE = 0.15;

/** A tour covers this many times the usual distance in a day. A missing fill leaves the daily distance as it was. */
const TOUR_PACE = 3;

function medianOf(values) {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

const kmPerDay = ({ from, to, km }) => km / Math.max(1, daysBetween(from.date, to.date));

/** Of measured tanks in their order, those whose figure no kind of driving explains. Each is given by its last fill. */
export function outOfLine(tanks) {
  if (tanks.length < FEWEST_TANKS) return new Set();
  const usual = medianOf(tanks.map(({ kmPerUnit }) => kmPerUnit));
  let usualPace;
  const isTour = (tank) => kmPerDay(tank) >= TOUR_PACE * (usualPace ??= medianOf(tanks.map(kmPerDay)));

  // A fill that was not quite full, or was misread, only moves fuel or distance between its two tanks. Both must count.
  const evenOut = (first, second) =>
    first?.to === second?.from &&
    Math.abs((first.km + second.km) / (first.quantity + second.quantity) / usual - 1) <= PAIR_TOLERANCE;

  function isInLine(tank, index) {
    const ratio = tank.kmPerUnit / usual;
    if (ratio >= LEAST && (ratio <= MOST || (ratio <= MOST_ON_TOUR && isTour(tank)))) return true;
    return evenOut(tanks[index - 1], tank) || evenOut(tank, tanks[index + 1]);
  }
  return new Set(tanks.filter((tank, index) => !isInLine(tank, index)).map(({ to }) => to));
}
