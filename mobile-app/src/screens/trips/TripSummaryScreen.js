import { decodeRoute } from '@pahiya/core/trips';
import Share2 from 'lucide-react-native/icons/share-2';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FormScreen from '../../components/FormScreen';
import RowCard from '../../components/RowCard';
import RouteDrawing from '../../components/trips/RouteDrawing';
import useMissingCost from '../../hooks/trips/useMissingCost';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import useTrack from '../../hooks/trips/useTrack';
import { useTripForm } from '../../hooks/trips/useTripForm';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { space } from '../../theme';
import CostPrompt from './CostPrompt';
import FinishedTripFrame from './FinishedTripFrame';
import StoryFields from './StoryFields';
import TourRow from './TourRow';
import TripHero from './TripHero';
import TripPlaces from './TripPlaces';
import TripSpending from './TripSpending';

function TripSummary({ trip, vehicle, navigation }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const missing = useMissingCost(trip, vehicle);
  const { pins } = usePlacesOf(trip);
  const track = useTrack(trip);
  const hasTours = useRecords('tour').length > 0;
  const lines = useMemo(() => decodeRoute(trip.route), [trip.route]);
  const nextStep = useRef(null);
  const { title, notes, photoIds } = trip;

  const form = useTripForm({
    initial: { title, notes, photoIds },
    async onSubmit(_, set) {
      if (missing && !(await missing.saveTyped())) return;
      if (!(await save([{ type: 'trip', id: trip.id, set }]))) return;
      navigation.popTo('Tabs', { screen: 'Trips' });
      if (nextStep.current) nextStep.current();
      else if (trip.tourId) navigation.navigate('Tour', { id: trip.tourId });
    },
  });

  async function saveThen(step) {
    nextStep.current = step;
    await form.submit();
    nextStep.current = null;
  }

  const compose = () => navigation.navigate('Compose', { kind: 'tripStory', tripId: trip.id });

  return (
    <FormScreen form={form} title={t('summary')} submitLabel={t('done')}>
      <TripHero trip={trip} vehicle={vehicle}>
        <RouteDrawing thumbnail lines={lines} places={pins} style={styles.route} />
      </TripHero>
      {missing && <CostPrompt missing={missing} vehicle={vehicle} />}
      <StoryFields form={form} trip={trip} vehicle={vehicle} />
      <TripPlaces trip={trip} trail={track.data?.trail} />
      <TripSpending trip={trip} />
      {hasTours && (
        <RowCard>
          <TourRow trip={trip} />
        </RowCard>
      )}
      <Button kind="outline" icon={Share2} label={t('share')} onPress={() => saveThen(compose)} />
    </FormScreen>
  );
}

export default function TripSummaryScreen() {
  return <FinishedTripFrame as={TripSummary} />;
}

const styles = StyleSheet.create({
  route: { position: 'absolute', top: space.xs, right: space.lg, width: 88, height: 88 },
});
