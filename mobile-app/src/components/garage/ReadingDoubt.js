import { isUnlikelyReading } from '@pahiya/core/odometer';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { useOdometer } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import Banner from '../Banner';
import Text from '../Text';

/** Asks for a second look at a reading that seems mistyped, or notes an earlier one. Either can be saved. */
export default function ReadingDoubt({ vehicleId, odometerKm, date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const odometer = useOdometer(vehicleId);
  if (!odometer?.reading || odometerKm == null) return null;
  if (date < odometer.reading.date && odometerKm < odometer.km) {
    return (
      <Text variant="small" color="quiet">
        {t('odometer.earlier', { km: format.distance(odometer.km, 0) })}
      </Text>
    );
  }
  if (!isUnlikelyReading({ odometerKm, date: date ?? today }, odometer, today)) return null;

  const last = { km: format.distance(odometer.reading.km, 0), date: format.date(odometer.reading.date) };
  return (
    <Banner
      title={t('odometer.doubt.title', { km: format.distance(odometerKm, 0) })}
      message={t('odometer.doubt.message', last)}
    />
  );
}
