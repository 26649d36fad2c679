import { FINISHED_TRIP_STATUSES } from '@pahiya/core/trips';
import { useNavigation, useRoute } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GoneScreen from '../../components/GoneScreen';
import Loading from '../../components/Loading';
import Screen from '../../components/Screen';
import { useRecorderState } from '../../hooks/trips/useRecording';
import { useRecord } from '../../hooks/useRecords';
import tripTitle from '../../libs/trips/tripTitle';

/** Gives a screen (`as`) the finished `trip` that the route names and its `vehicle`, or says why it cannot. */
export default function FinishedTripFrame({ as: Content }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const trip = useRecord('trip', useRoute().params.id);
  const vehicle = useRecord('vehicle', trip?.vehicleId);
  const stoppedTripId = useRecorderState((state) => state.stoppedTripId);
  if (!vehicle || trip.status === 'discarded') return <GoneScreen />;
  if (FINISHED_TRIP_STATUSES.includes(trip.status))
    return <Content key={trip.id} trip={trip} vehicle={vehicle} navigation={navigation} />;
  return (
    <Screen title={tripTitle(t, trip, vehicle)}>
      {trip.id === stoppedTripId ? (
        <EmptyState art={<Loading />} title={t('finishing.title')} message={t('finishing.message')} />
      ) : (
        <EmptyState icon={Hourglass} title={t('unfinished.title')} message={t('unfinished.message')}>
          <Button kind="outline" label={t('live.open')} onPress={() => navigation.replace('TripStart')} />
        </EmptyState>
      )}
    </Screen>
  );
}
