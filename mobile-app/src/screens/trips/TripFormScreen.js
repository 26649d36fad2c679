import { roundTo } from '@pahiya/core/money';
import { endReadingOp, mileageOps, redatedTiming, tripReadings } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import SwitchField from '../../components/fields/SwitchField';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { useTripForm } from '../../hooks/trips/useTripForm';
import { useFormState } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useTables } from '../../hooks/useRecords';
import { useFormSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import CostFields from './CostFields';
import FinishedTripFrame from './FinishedTripFrame';
import JourneyFields, { DURATION_FIELDS, journeyValues, secondsIn } from './JourneyFields';
import ReadingFields, { checkReadings, READING_FIELDS } from './ReadingFields';
import StoryFields from './StoryFields';

const NAMES = ['vehicleId', 'title', 'notes', 'photoIds', 'date', 'distanceKm', 'fuelPricePerUnit', 'mileageKmpl'];

function TripForm({ trip, vehicle: savedVehicle, navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const save = useFormSave();
  const tables = useTables();
  const today = useToday();
  const [reading] = useLinkedRecords('reading', 'tripId', trip.id);

  const form = useTripForm({
    initial: {
      ...Object.fromEntries(NAMES.map((name) => [name, trip[name]])),
      ...journeyValues(trip),
      isOffOdometer: Boolean(trip.isOffOdometer),
      ...(reading && tripReadings(trip, reading)),
    },
    fields: { ...READING_FIELDS, ...DURATION_FIELDS },
    inputs: {
      fromKm: format.inputs.distance,
      toKm: format.inputs.distance,
      hours: format.inputs.number,
      minutes: format.inputs.number,
    },
    check: (values) => reading && checkReadings(values, t, format),
    fuelTypeOf: ({ vehicleId }) => (vehicleId === trip.vehicleId && trip.fuelType) || vehicle.fuelType,
    async onSubmit(values, { fromKm, toKm, hours, minutes, ...changed }) {
      const set = {
        ...changed,
        ...((fromKm ?? toKm) !== undefined && { distanceKm: roundTo(values.toKm - values.fromKm, 3) }),
        ...((hours !== undefined || minutes !== undefined) && { movingSeconds: secondsIn(values) }),
        ...(changed.vehicleId && { fuelType: vehicle.fuelType }),
        ...(changed.date && redatedTiming(tables, trip, changed.date, { now: new Date().toISOString(), today })),
      };
      const following = [
        ...mileageOps(vehicle, set.mileageKmpl),
        ...(reading && set.distanceKm ? [endReadingOp(reading, values.toKm)] : []),
      ];
      if (await save([{ type: 'trip', id: trip.id, set }, ...following])) navigation.goBack();
    },
  });
  const vehicle = tables.vehicle.get(useFormState(form, ({ values }) => values.vehicleId)) ?? savedVehicle;

  function takeFiguresOf(vehicleId) {
    const { fuelType, mileageKmpl } = tables.vehicle.get(vehicleId);
    form.fill('mileageKmpl', vehicleId === trip.vehicleId ? trip.mileageKmpl : mileageKmpl);
    form.fill('fuelPricePerUnit', fuelType === savedVehicle.fuelType ? trip.fuelPricePerUnit : null);
  }

  // A typed trip may have left its end reading on its vehicle, so it stays there.
  const picker = !trip.isManual && (
    <FormField form={form} name="vehicleId" as={VehiclePicker} onChange={takeFiguresOf} />
  );

  return (
    <FormScreen form={form} title={t('editTrip')} actions={picker} submitLabel={t('saveTrip')}>
      <StoryFields form={form} trip={trip} vehicle={vehicle} />
      {reading ? (
        <ReadingFields form={form} />
      ) : (
        <FormField
          form={form}
          name="distanceKm"
          label={t('distance')}
          unit={format.distanceUnit}
          hint={!trip.isManual && t('fields.distanceHint')}
          inputMode="decimal"
          required
        />
      )}
      {trip.isManual && <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} />}
      {trip.isManual && <JourneyFields form={form} />}
      {Boolean(trip.importKey) && (
        <FormField form={form} name="isOffOdometer" as={SwitchField} label={t('gpx.offOdometer')} />
      )}
      <CostFields form={form} vehicle={vehicle} trip={vehicle.id === trip.vehicleId ? trip : undefined} asksMileage />
    </FormScreen>
  );
}

export default function TripFormScreen() {
  return <FinishedTripFrame as={TripForm} />;
}
