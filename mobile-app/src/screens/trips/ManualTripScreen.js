import { RECORD_TYPES } from '@pahiya/core/records';
import { manualTripOps, mileageOps } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import SegmentedTabs from '../../components/SegmentedTabs';
import DateField from '../../components/fields/DateField';
import FormField from '../../components/fields/FormField';
import FormFold from '../../components/fields/FormFold';
import ReadingDoubt from '../../components/garage/ReadingDoubt';
import { useNewTripForm } from '../../hooks/trips/useTripForm';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer, useTables } from '../../hooks/useRecords';
import { useNewId, useSave } from '../../hooks/useSave';
import useToday from '../../hooks/useToday';
import CostFields from './CostFields';
import JourneyFields, { DURATION_FIELDS, journeyValues, secondsIn } from './JourneyFields';
import NewTripFrame from './NewTripFrame';
import ReadingFields, { checkReadings, READING_FIELDS } from './ReadingFields';

const { distanceKm: tripKm } = RECORD_TYPES.trip.fields;
const FIELDS = { distanceKm: tripKm.positive().nullable(), ...READING_FIELDS, ...DURATION_FIELDS };
const NO_JOURNEY = journeyValues({});
const FIELDS_OF = { distance: ['distanceKm'], odometer: ['fromKm', 'toKm'] };

function ManualTrip({ vehicle, tourId, frame }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { inputs, distanceUnit, kmPerUnit } = format;
  const navigation = useNavigation();
  const save = useSave();
  const newId = useNewId();
  const tables = useTables();
  const today = useToday();
  const odometer = useOdometer(vehicle.id);
  const [way, setWay] = useState('distance');

  const check = (values) =>
    way === 'distance'
      ? { distanceKm: values.distanceKm === null && t('problems.required') }
      : checkReadings(values, t, format);

  const { form, price } = useNewTripForm({
    vehicle,
    check,
    initial: { distanceKm: null, fromKm: null, toKm: null, date: today, ...NO_JOURNEY },
    fields: FIELDS,
    inputs: { fromKm: inputs.distance, toKm: inputs.distance, hours: inputs.number, minutes: inputs.number },
    async onSubmit({ fromKm, toKm, hours, minutes, ...values }) {
      const mileageKmpl = vehicle.mileageKmpl ?? values.mileageKmpl;
      const trip = {
        ...values,
        id: newId(),
        tourId,
        movingSeconds: secondsIn({ hours, minutes }),
        vehicleId: vehicle.id,
        fuelType: vehicle.fuelType,
        mileageKmpl,
        readings: way === 'odometer' && { fromKm, toKm },
      };
      const ops = manualTripOps(tables, trip, { now: new Date().toISOString(), today });
      if (!(await save([...ops, ...mileageOps(vehicle, mileageKmpl)]))) return;
      navigation.replace('TripSummary', { id: trip.id });
    },
  });

  function chooseWay(chosen) {
    if (chosen === way) return;
    FIELDS_OF[way].forEach((name) => form.fill(name, null));
    setWay(chosen);
  }

  const offerStart = useEffectEvent(
    () =>
      form.isTyped('fromKm') ||
      form.fill('fromKm', odometer.reading && Math.round(odometer.km / kmPerUnit) * kmPerUnit),
  );
  useEffect(() => {
    if (way === 'odometer') offerStart();
  }, [way, vehicle.id]);

  const typed = useFormValues(form);

  return (
    <FormScreen {...frame} form={form} submitLabel={t('saveTrip')}>
      <SegmentedTabs
        options={Object.keys(FIELDS_OF).map((value) => ({ value, label: t(`manual.by.${value}`) }))}
        value={way}
        onChange={chooseWay}
      />
      {way === 'distance' ? (
        <FormField
          form={form}
          name="distanceKm"
          unit={distanceUnit}
          inputMode="decimal"
          required
          label={t('distance')}
          autoFocus
        />
      ) : (
        <ReadingFields form={form} autoFocus />
      )}
      <FormField form={form} name="date" as={DateField} label={t('fields.date')} max={today} />
      <ReadingDoubt vehicleId={vehicle.id} odometerKm={typed.toKm} date={typed.date} />
      <CostFields form={form} vehicle={vehicle} price={price} />
      <FormFold form={form} names={Object.keys(NO_JOURNEY)} label={t('manual.more')}>
        <JourneyFields form={form} />
      </FormFold>
    </FormScreen>
  );
}

export default function ManualTripScreen() {
  const { t } = useTranslation('trips');
  return <NewTripFrame as={ManualTrip} title={t('manual.title')} />;
}
