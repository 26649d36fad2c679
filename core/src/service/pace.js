import { addDays, daysBetween } from '../dates/index.js';

const USUAL_KM_PER_DAY = { car: 30, bike: 25, autoRickshaw: 80 };
const RECENT_DAYS = 90;
const SHORTEST_SPAN_DAYS = 7;
const FURTHEST_GUESS_DAYS = 5 * 365;

export const usualKmPerDay = (vehicle) => USUAL_KM_PER_DAY[vehicle.type] ?? USUAL_KM_PER_DAY.car;

/** Kilometres a day over about the last three months of readings, or null if they span too little to tell. */
function measuredKmPerDay(readings) {
  const last = readings.at(-1);
  if (!last) return null;
  const since = addDays(last.date, -RECENT_DAYS);
  const first = readings[Math.max(0, readings.findIndex(({ date }) => date > since) - 1)];
  const days = daysBetween(first.date, last.date);
  return days >= SHORTEST_SPAN_DAYS && last.km > first.km ? (last.km - first.km) / days : null;
}

/** About when a vehicle will have gone `kmLeft` further: `{ date, isMeasured }`, or null if that is past or far off. */
export function expectedArrival(vehicle, readings, kmLeft, today) {
  const measured = measuredKmPerDay(readings);
  const days = Math.ceil(kmLeft / (measured ?? usualKmPerDay(vehicle)));
  return days > 0 && days <= FURTHEST_GUESS_DAYS ? { date: addDays(today, days), isMeasured: measured !== null } : null;
}
