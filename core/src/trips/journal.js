import { addMonths, compareDates, monthOf, newestFirst } from '../dates/index.js';

const latestFirst = (a, b) =>
  compareDates(b.date, a.date) || compareDates(b.startedAt, a.startedAt) || newestFirst(a, b);

/** Trips newest first, each month's under a heading `{ id, month, distanceKm }`. A trip belongs to the day it began. */
export function journalRows(trips) {
  const rows = [];
  let heading;
  for (const trip of [...trips].sort(latestFirst)) {
    const month = monthOf(trip.date);
    if (month !== heading?.month) rows.push((heading = { id: month, month, distanceKm: 0 }));
    heading.distanceKm += trip.distanceKm;
    rows.push(trip);
  }
  return rows;
}

/** The distance, trips and saved places of the last twelve months. */
export function yearTotals(trips, places, today) {
  const since = addMonths(today, -12);
  const recent = trips.filter(({ date }) => date > since);
  const ids = new Set(recent.map(({ id }) => id));
  return {
    distanceKm: recent.reduce((total, { distanceKm }) => total + distanceKm, 0),
    trips: recent.length,
    places: places.filter(({ tripId }) => ids.has(tripId)).length,
  };
}
