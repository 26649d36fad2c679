import { mileageOps, redatedTiming } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormScreen from '../../components/FormScreen';
import { useTripForm } from '../../hooks/trips/useTripForm';
import useFormat from '../../hooks/useFormat';
import { useTables } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import CostFields from './CostFields';
import FinishedTripFrame from './FinishedTripFrame';
import StoryFields from './StoryFields';

const NAMES = ['title', 'notes', 'photoIds', 'date', 'distanceKm', 'fuelPricePerUnit', 'mileageKmpl'];

function TripForm({ trip, vehicle, navigation }) {
  const { t } = useTranslation('trips');
  const { distanceUnit } = useFormat();
  const [save, tables, today] = [useSave(), useTables(), useToday()];

  const form = useTripForm({
    initial: Object.fromEntries(NAMES.map((name) => [name, trip[name]])),
    async onSubmit(_, changed) {
      const set = {
        ...changed,
        ...(changed.date && redatedTiming(tables, trip, changed.date, { now: new Date().toISOString(), today })),
      };
      if (await save([{ type: 'trip', id: trip.id, set }, ...mileageOps(vehicle, set.mileageKmpl)]))
        navigation.goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('editTrip')} submitLabel={t('saveTrip')}>
      <StoryFields form={form} trip={trip} vehicle={vehicle} />
      <FormField
        form={form}
        name="distanceKm"
        label={t('distance')}
        unit={distanceUnit}
        hint={!trip.isManual && t('fields.distanceHint')}
        inputMode="decimal"
        required
      />
      {trip.isManual && <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} />}
      <CostFields form={form} vehicle={vehicle} asksMileage />
    </FormScreen>
  );
}

export default function TripFormScreen() {
  return <FinishedTripFrame as={TripForm} />;
}
