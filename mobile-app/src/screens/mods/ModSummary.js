import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { formatPriceRange, isRegulated } from '@pahiya/core/mods';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useVehicles } from '../../hooks/useRecords';

/** A mod's name, price, fit and caution. `fitted` are the owner's vehicles that it fits. */
export default function ModSummary({ mod, fitted }) {
  const { t } = useTranslation('mods');
  const hasVehicles = useVehicles().length > 0;
  const caution = t(`cautions.${mod.category}`, { defaultValue: '' });
  return (
    <>
      <Stack gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {mod.name}
        </Text>
        {mod.active && <Text variant="title">{formatPriceRange(mod)}</Text>}
        <Row wrap gap="xs">
          {!mod.active && <Badge tone="bad" label={t('retired')} />}
          {fitted.map(({ id, model }) => (
            <Badge key={id} label={t('fitsYour.model', { model })} />
          ))}
          {hasVehicles && !fitted.length && <Badge tone="quiet" label={t('fitsYour.none')} />}
        </Row>
      </Stack>
      {Boolean(mod.description) && <Text>{mod.description}</Text>}
      {isRegulated(mod.category) ? (
        <Banner icon={Scale} title={t('checkRules')} message={`${caution} ${t('law')}`} />
      ) : (
        Boolean(caution) && <Banner tone="link" message={caution} />
      )}
    </>
  );
}
