import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import SubmitButton from '../../components/fields/SubmitButton';
import Text from '../../components/Text';
import CostFields from './CostFields';

/** Asks for what useMissingCost found `missing`, so that a trip's cost can fill in. */
export default function CostPrompt({ missing, vehicle }) {
  const { t } = useTranslation('trips');
  return (
    <Card>
      <Text variant="name">{t('costPrompt.title')}</Text>
      <CostFields {...missing} vehicle={vehicle} />
      <SubmitButton form={missing.form} small kind="outline" label={t('costPrompt.action')} />
    </Card>
  );
}
