import { addMonths, compareDates, monthOf, newestFirst } from '../dates/index.js';

const latestFirst = (a, b) =>
  compareDates(b.date, a.date) || compareDates(b.startedAt, a.startedAt) || newestFirst(a, b);

/**
 * Trips newest first, each month's under a heading `{ id, month, distanceKm }`. A trip belongs to the day it began.
 * The trips of one of `tours` (a table) are one row `{ id, tour }`, which stands and counts where the latest would.
 */
export function journalRows(trips, tours) {
  const rows = [];
  const tourHeadings = new Map();
  let heading;
  for (const trip of [...trips].sort(latestFirst)) {
    if (tourHeadings.has(trip.tourId)) {
      tourHeadings.get(trip.tourId).distanceKm += trip.distanceKm;
      continue;
    }
    const month = monthOf(trip.date);
    if (month !== heading?.month) rows.push((heading = { id: month, month, distanceKm: 0 }));
    heading.distanceKm += trip.distanceKm;
    const tour = tours?.get(trip.tourId);
    if (tour) tourHeadings.set(tour.id, heading);
    rows.push(tour ? { id: tour.id, tour } : trip);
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
