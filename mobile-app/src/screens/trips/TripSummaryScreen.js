import { decodeRoute } from '@pahiya/core/trips';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormScreen from '../../components/FormScreen';
import RouteDrawing from '../../components/trips/RouteDrawing';
import useMissingCost from '../../hooks/trips/useMissingCost';
import { useTripForm } from '../../hooks/trips/useTripForm';
import { useLinkedRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { space } from '../../theme';
import CostPrompt from './CostPrompt';
import FinishedTripFrame from './FinishedTripFrame';
import StoryFields from './StoryFields';
import TripActions from './TripActions';
import TripHero from './TripHero';

function TripSummary({ trip, vehicle, navigation }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const missing = useMissingCost(trip, vehicle);
  const places = useLinkedRecords('savedPlace', 'tripId', trip.id);
  const lines = useMemo(() => decodeRoute(trip.route), [trip.route]);
  const nextStep = useRef(null);
  const { title, notes, photoIds } = trip;

  const form = useTripForm({
    initial: { title, notes, photoIds },
    async onSubmit(_, set) {
      if (missing && !(await missing.saveTyped())) return;
      if (!(await save([{ type: 'trip', id: trip.id, set }]))) return;
      navigation.popTo('Tabs', { screen: 'Trips' });
      nextStep.current?.();
    },
  });

  async function saveThen(step) {
    nextStep.current = step;
    await form.submit();
    nextStep.current = null;
  }

  return (
    <FormScreen form={form} title={t('summary')} submitLabel={t('done')}>
      <TripHero trip={trip} vehicle={vehicle}>
        <RouteDrawing thumbnail lines={lines} places={places} style={styles.route} />
      </TripHero>
      {missing && <CostPrompt missing={missing} vehicle={vehicle} />}
      <TripActions trip={trip} onShare={saveThen} />
      <StoryFields form={form} trip={trip} vehicle={vehicle} />
    </FormScreen>
  );
}

export default function TripSummaryScreen() {
  return <FinishedTripFrame as={TripSummary} />;
}

const styles = StyleSheet.create({
  route: { position: 'absolute', top: space.xs, right: space.lg, width: 88, height: 88 },
});
