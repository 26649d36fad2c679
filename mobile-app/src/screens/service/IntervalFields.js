import { useTranslation } from 'react-i18next';
import Row from '../../components/Row';
import FormField from '../../components/fields/FormField';
import useFormat from '../../hooks/useFormat';

/** "Every 6 months or every 5,000 km". `months` and `km` name the form's fields; without `km` there is only the first. */
export default function IntervalFields({ form, months, km, onChange }) {
  const { t } = useTranslation('service');
  const { distanceUnit } = useFormat();
  const shared = { form, onChange, inputMode: 'numeric', grow: true };
  return (
    <Row align="flex-start">
      <FormField {...shared} name={months} label={t('fields.everyMonths')} unit={t('fields.months')} />
      {km && <FormField {...shared} name={km} label={t('fields.everyKm')} unit={distanceUnit} />}
    </Row>
  );
}
