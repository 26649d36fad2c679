import { newestFirst } from '@pahiya/core/dates';
import { decodeRoute, spendingOn, totalKmOf, tourLengthInDays, tripsOfTour } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../components/dialogs';
import { useRecords, useTables } from '../useRecords';
import { useSave } from '../useSave';

const RECENT_TOURS = 8;

/** A tour's `trips` in order, and what they add up to. */
export function useTourFigures(tourId) {
  const tables = useTables();
  const trips = useMemo(() => tripsOfTour(tables.trip, tourId), [tables.trip, tourId]);
  const linesByTrip = useMemo(() => trips.map(({ route }) => decodeRoute(route)), [trips]);
  const lines = useMemo(() => linesByTrip.flat(), [linesByTrip]);
  const stops = useMemo(
    () => [lines[0]?.[0], ...linesByTrip.map((own) => own.at(-1)?.at(-1))].filter(Boolean),
    [lines, linesByTrip],
  );
  return {
    trips,
    lines,
    stops,
    days: tourLengthInDays(trips),
    distanceKm: totalKmOf(trips),
    spending: spendingOn(trips, tables),
    models: [...new Set(trips.map(({ vehicleId }) => tables.vehicle.get(vehicleId)?.model))].join(', '),
  };
}

/** Gives `addToTour()`, which offers a trip the latest tours and a new one. */
export function useAddToTour(trip) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const save = useSave();
  const tours = useRecords('tour');
  const startTour = () => navigation.navigate('TourForm', { tripId: trip.id });
  const joining = ({ id, title }) => ({
    label: title,
    icon: Route,
    run: () => save([{ type: 'trip', id: trip.id, set: { tourId: id } }], { message: t('tour.added', { title }) }),
  });
  const recent = [...tours].sort(newestFirst).slice(0, RECENT_TOURS);
  return () =>
    tours.length
      ? showMenu(t('tour.add'), [...recent.map(joining), { label: t('tour.new'), icon: Plus, run: startTour }])
      : startTour();
}
