import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import FormField from '../../components/fields/FormField';
import useArrival from '../../hooks/service/useArrival';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';

/** A reminder's odometer target, with the date on which it should be reached on offer. */
export default function DistanceTarget({ form, vehicle }) {
  const { t } = useTranslation('service');
  const format = useFormat();
  const { dueDate, dueOdometerKm } = useFormValues(form);
  const odometer = useOdometer(vehicle.id);
  const isKnown = Boolean(odometer?.reading);
  const arrival = useArrival(vehicle, isKnown && dueOdometerKm !== null ? dueOdometerKm - odometer.km : null);
  const date = arrival && format.date(arrival.date);
  const isOnOffer = arrival && (!dueDate || (form.isTyped('dueOdometerKm') && arrival.date < dueDate));

  return (
    <>
      <FormField
        form={form}
        name="dueOdometerKm"
        label={t('fields.dueOdometerKm')}
        unit={format.distanceUnit}
        inputMode="numeric"
        hint={isKnown ? t('fields.odometerNow', { km: format.distance(odometer.km, 0) }) : t('fields.odometerUnknown')}
      />
      {isOnOffer && (
        <Banner
          tone="link"
          icon={CalendarClock}
          message={t(arrival.isMeasured ? 'arrival.measured' : 'arrival.usual', { date })}
        >
          <Button
            small
            kind="outline"
            label={t('arrival.use', { date })}
            onPress={() => form.fill('dueDate', arrival.date)}
          />
        </Banner>
      )}
    </>
  );
}
