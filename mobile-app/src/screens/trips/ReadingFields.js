import { odometerKm } from '@pahiya/core/fields';
import { MAX_TRIP_KM } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import Row from '../../components/Row';
import FormField from '../../components/fields/FormField';
import useFormat from '../../hooks/useFormat';

// Many odometers show tenths of a kilometre.
const reading = z.number().min(0).max(odometerKm.maxValue).nullable();

export const READING_FIELDS = { fromKm: reading, toKm: reading };

/** Messages by field for a trip's two readings. */
export function checkReadings({ fromKm, toKm }, t, format) {
  const required = t('problems.required');
  if (fromKm === null || toKm === null) return { fromKm: fromKm === null && required, toKm: toKm === null && required };
  if (toKm <= fromKm) return { toKm: t('manual.backward') };
  return { toKm: toKm - fromKm > MAX_TRIP_KM && t('manual.tooFar', { limit: format.distance(MAX_TRIP_KM) }) };
}

/** The odometer at the start and at the end of a typed trip. */
export default function ReadingFields({ form, autoFocus }) {
  const { t } = useTranslation('trips');
  const field = { form, unit: useFormat().distanceUnit, inputMode: 'decimal', required: true, grow: true };
  return (
    <Row align="flex-start">
      <FormField {...field} name="fromKm" label={t('manual.from')} />
      <FormField {...field} name="toKm" label={t('manual.to')} autoFocus={autoFocus} />
    </Row>
  );
}
