import { newestFirst } from '@pahiya/core/dates';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import Chip from '../../components/Chip';
import { choose } from '../../components/dialogs';
import FieldFrame from '../../components/fields/FieldFrame';
import useFormat from '../../hooks/useFormat';
import { useRecord, useRecords, useTables } from '../../hooks/useRecords';
import tripTitle from '../../libs/trips/tripTitle';

const RECENT_TRIPS = 30;

/** Picks one of the latest finished trips. Older ones, and a `tour`, are shared from the Journal. */
export default function TripField({ value, tour, onChange, error }) {
  const { t } = useTranslation('community');
  const trips = useRecords('trip');
  const tables = useTables();
  const format = useFormat();
  const chosen = useRecord('trip', value);
  const titleOf = (trip) => tripTitle(t, trip, tables.vehicle.get(trip.vehicleId));
  const finished = trips.filter(({ status }) => status === 'completed');

  async function pick() {
    const options = finished
      .sort(newestFirst)
      .slice(0, RECENT_TRIPS)
      .map((trip) => ({
        value: trip.id,
        label: titleOf(trip),
        subtitle: `${format.day(trip.date)} · ${format.distance(trip.distanceKm)}`,
      }));
    const id = await choose({ title: t('compose.pickTrip'), options, value });
    if (id) onChange(id);
  }

  return (
    <FieldFrame label={t('compose.trip')} error={error} hint={!finished.length && t('compose.noTrips')}>
      <Chip
        icon={Route}
        trailingIcon={ChevronDown}
        label={chosen ? titleOf(chosen) : (tour?.title ?? t('compose.pickTrip'))}
        disabled={!finished.length}
        onPress={pick}
      />
    </FieldFrame>
  );
}
