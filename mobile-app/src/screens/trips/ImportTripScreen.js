import { indiaDay } from '@pahiya/core/dates';
import { decodeRoute } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ChipsField from '../../components/fields/ChipsField';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import Figure from '../../components/Figure';
import FormScreen from '../../components/FormScreen';
import HeroCard from '../../components/HeroCard';
import ProgressCard from '../../components/ProgressCard';
import Screen from '../../components/Screen';
import RouteDrawing from '../../components/trips/RouteDrawing';
import useGpxImport from '../../hooks/trips/useGpxImport';
import { useNewTripForm } from '../../hooks/trips/useTripForm';
import useFormat from '../../hooks/useFormat';
import useToday from '../../hooks/useToday';
import NewTripFrame from './NewTripFrame';
import { dotted } from './wording';

function ImportForm({ vehicle, tourId, frame, file: { trip, places }, saveTrip }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const lines = useMemo(() => decodeRoute(trip.route), [trip]);
  const date = indiaDay(trip.startedAt);
  const answers = [
    { value: false, label: t('gpx.counts.yes') },
    { value: true, label: t('gpx.counts.no') },
  ];

  const { form } = useNewTripForm({
    vehicle,
    initial: { date, isOffOdometer: null },
    async onSubmit(values) {
      const id = await saveTrip({ ...values, tourId, vehicleId: vehicle.id, fuelType: vehicle.fuelType });
      if (id) navigation.replace('TripSummary', { id });
    },
  });

  return (
    <FormScreen {...frame} form={form} submitLabel={t('saveTrip')}>
      <Card style={styles.card}>
        <RouteDrawing lines={lines} places={places} style={styles.route} />
      </Card>
      <HeroCard>
        <Figure
          size="figure"
          label={trip.title ?? t('distance')}
          value={format.distance(trip.distanceKm)}
          note={dotted(
            trip.isUntimed ? t('gpx.untimed') : dotted(format.fullDate(date), format.duration(trip.movingSeconds)),
            places.length && t('places.count', { count: places.length }),
          )}
        />
      </HeroCard>
      <FormField
        form={form}
        name="isOffOdometer"
        as={ChipsField}
        label={t('gpx.counts.question', { name: vehicle.model })}
        hint={t('gpx.counts.hint')}
        options={answers}
      />
      {trip.isUntimed && <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} />}
    </FormScreen>
  );
}

function ImportTrip(props) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { file, progress, choose, saveTrip } = useGpxImport();
  if (file?.trip && !file.twin) return <ImportForm {...props} file={file} saveTrip={saveTrip} />;
  if (progress !== null) {
    return (
      <Screen {...props.frame}>
        <ProgressCard label={t('gpx.reading')} value={progress} />
      </Screen>
    );
  }
  return (
    <Screen {...props.frame} footer={<Button icon={FileDown} label={t('gpx.choose')} onPress={choose} />}>
      {file?.problem && <Banner tone="bad" message={t(`gpx.problems.${file.problem}`)} />}
      {file?.twin && (
        <Banner tone="link" message={t('gpx.twin')}>
          <Button
            small
            kind="outline"
            label={t('gpx.openTwin')}
            onPress={() => navigation.replace('TripDetail', { id: file.twin.id })}
          />
        </Banner>
      )}
      <EmptyState icon={FileDown} title={t('gpx.empty.title')} message={t('gpx.empty.message')} />
    </Screen>
  );
}

export default function ImportTripScreen() {
  const { t } = useTranslation('trips');
  return <NewTripFrame as={ImportTrip} title={t('gpx.import')} />;
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' }, route: { height: 200 } });
