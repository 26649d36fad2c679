import { compareDates, daysBetween } from '../dates/index.js';
import { recordsLinkedTo } from '../records/tables.js';
import { FINISHED_TRIP_STATUSES, MAX_TRIP_NOTES } from './kinds.js';

/** A tour is taken to go on through a rest of this many days. */
const LONGEST_REST_DAYS = 3;

export const totalKmOf = (trips) => trips.reduce((total, { distanceKm }) => total + distanceKm, 0);

/** A tour's finished trips, the first first. */
export const tripsOfTour = (tripTable, tourId) =>
  recordsLinkedTo(tripTable, 'tourId', tourId)
    .filter(({ status }) => FINISHED_TRIP_STATUSES.includes(status))
    .sort((a, b) => compareDates(a.date, b.date) || compareDates(a.startedAt, b.startedAt));

/** The trips that a story of a `{ tripId }` or a `{ tourId }` shows. */
export const storyTrips = (tripTable, { tripId, tourId }) =>
  tourId ? tripsOfTour(tripTable, tourId) : [tripTable?.get(tripId)].filter(Boolean);

/** Which day of a tour a date is. Rest days count, and two trips of one date share a day. */
export const tourDayOf = (trips, date) => (trips.length ? daysBetween(trips[0].date, date) + 1 : 1);

export const tourLengthInDays = (trips) => (trips.length ? tourDayOf(trips, trips.at(-1).date) : 0);

export const isTourUnderWay = (trips, today) =>
  !trips.length || daysBetween(trips.at(-1).date, today) <= LONGEST_REST_DAYS;

/** The ops that change a tour's trips from one list of ids to another. */
export function tourMemberOps(tourId, idsBefore, ids) {
  const moved = (some, others, set) =>
    some.filter((id) => !others.includes(id)).map((id) => ({ type: 'trip', id, set }));
  return [...moved(ids, idsBefore, { tourId }), ...moved(idsBefore, ids, { tourId: null })];
}

/** The ops that dissolve a tour. Its notes go to its first trip that has room for them; null if none has. */
export function ungroupOps(tour, trips) {
  const erase = { type: 'tour', id: tour.id, delete: true };
  if (!tour.notes) return [erase];
  const withTourNotes = (trip) => [trip.notes, `${tour.title}\n${tour.notes}`].filter(Boolean).join('\n\n');
  const heir = trips.find((trip) => withTourNotes(trip).length <= MAX_TRIP_NOTES);
  return heir ? [{ type: 'trip', id: heir.id, set: { notes: withTourNotes(heir) } }, erase] : null;
}
