import { isUnlikelyReading } from '@pahiya/core/odometer';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import Banner from '../Banner';

/** Asks for a second look at a reading that seems mistyped. It can be saved all the same. */
export default function ReadingDoubt({ vehicleId, odometerKm, date }) {
  const { t } = useTranslation();
  const [format, today] = [useFormat(), useToday()];
  const odometer = useOdometer(vehicleId);
  if (!odometer || !isUnlikelyReading({ odometerKm, date: date ?? today }, odometer, today)) return null;

  const last = { km: format.distance(odometer.reading.km, 0), date: format.date(odometer.reading.date) };
  return (
    <Banner
      title={t('odometer.doubt.title', { km: format.distance(odometerKm, 0) })}
      message={t('odometer.doubt.message', last)}
    />
  );
}
