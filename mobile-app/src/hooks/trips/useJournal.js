import { compareDates } from '@pahiya/core/dates';
import { matchesQuery } from '@pahiya/core/input';
import { recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { FINISHED_TRIP_STATUSES, journalRows, tripsOfTour, yearTotals } from '@pahiya/core/trips';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import tripTitle from '../../libs/trips/tripTitle';
import { useAccountState } from '../useAccount';
import useToday from '../useToday';

const useTable = (type) => useAccountState(({ tables }) => tables[type]);

/** The Journal's `rows` for one vehicle (or all, with null) and a search, and that vehicle's `totals` for a year. */
export function useJournal(vehicleId, typed) {
  const { t } = useTranslation('trips');
  const trips = useTable('trip');
  const tours = useTable('tour');
  const places = useTable('savedPlace');
  const vehicles = useTable('vehicle');
  const query = useDeferredValue(typed.trim());

  const finished = useMemo(
    () =>
      recordsOf(trips).filter(
        (trip) => FINISHED_TRIP_STATUSES.includes(trip.status) && (!vehicleId || trip.vehicleId === vehicleId),
      ),
    [trips, vehicleId],
  );

  const rows = useMemo(() => {
    function matches(trip) {
      const vehicle = vehicles.get(trip.vehicleId);
      const stops = recordsLinkedTo(places, 'tripId', trip.id).flatMap(({ name, note }) => [name, note]);
      const tour = tours?.get(trip.tourId);
      const words = [
        trip.notes,
        trip.origin,
        trip.destination,
        tour?.title,
        tour?.notes,
        vehicle?.make,
        vehicle?.model,
      ];
      return matchesQuery(query, tripTitle(t, trip, vehicle), ...words, ...stops);
    }
    const notBegun = recordsOf(tours).filter(
      ({ id, title }) => !tripsOfTour(trips, id).length && matchesQuery(query, title),
    );
    return [
      ...notBegun.map((tour) => ({ id: tour.id, tour })),
      ...journalRows(query ? finished.filter(matches) : finished, tours),
    ];
  }, [finished, trips, tours, places, vehicles, query, t]);

  const today = useToday();
  const totals = useMemo(() => yearTotals(finished, recordsOf(places), today), [finished, places, today]);
  return { rows, totals };
}

/** Saved places, newest first, each with its `trip`. `category` may be 'all'. */
export function useSavedPlaces(category, query) {
  const trips = useTable('trip');
  const places = useTable('savedPlace');
  return useMemo(
    () =>
      recordsOf(places)
        .map((place) => ({ ...place, trip: trips?.get(place.tripId) }))
        .filter(({ trip }) => trip && trip.status !== 'discarded')
        .filter((place) => ['all', place.category].includes(category))
        .filter(({ name, note, trip }) => matchesQuery(query, name, note, trip.title))
        .sort((a, b) => compareDates(b.createdAt, a.createdAt)),
    [trips, places, category, query],
  );
}
