import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import FormField from '../../components/fields/FormField';
import Row from '../../components/Row';

const span = z.number().min(0).max(999).nullable();

export const DURATION_FIELDS = { hours: span, minutes: span };

/** What JourneyFields show for a trip. */
export function journeyValues({ origin = null, destination = null, movingSeconds = 0 }) {
  const minutes = Math.round(movingSeconds / 60);
  return { origin, destination, hours: Math.floor(minutes / 60) || null, minutes: minutes % 60 || null };
}

export const secondsIn = ({ hours, minutes }) => Math.round((hours ?? 0) * 3600 + (minutes ?? 0) * 60);

/** Where a typed trip went, and how long it took. */
export default function JourneyFields({ form }) {
  const { t } = useTranslation('trips');
  return (
    <>
      <Row align="flex-start">
        <FormField form={form} name="origin" label={t('manual.origin')} autoCapitalize="words" grow />
        <FormField form={form} name="destination" label={t('manual.destination')} autoCapitalize="words" grow />
      </Row>
      <Row align="flex-start">
        <FormField form={form} name="hours" label={t('manual.hours')} inputMode="decimal" grow />
        <FormField form={form} name="minutes" label={t('manual.minutes')} inputMode="numeric" grow />
      </Row>
    </>
  );
}
