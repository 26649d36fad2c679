import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { fitsVehicle, formatPriceRange, hasRtoCaution, isRegulated, lacksEngineFor } from '@pahiya/core/mods';
import Badge from '../../components/Badge';
import Banner from '../../components/Banner';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useVehicles } from '../../hooks/useRecords';

function Caution({ mod }) {
  const { t } = useTranslation('mods');
  const isCautioned = hasRtoCaution(mod);
  // A category's words are for its usual parts, and would mislead about an exception.
  const advice = isCautioned === isRegulated(mod.category) ? t(`cautions.${mod.category}`, { defaultValue: '' }) : '';
  if (isCautioned) return <Banner icon={Scale} title={t('checkRules')} message={`${advice} ${t('law')}`.trim()} />;
  return Boolean(advice) && <Banner tone="link" message={advice} />;
}

/** A mod's name, price, fit and caution. `fitted` are the owner's vehicles that it fits. */
export default function ModSummary({ mod, fitted }) {
  const { t } = useTranslation('mods');
  const vehicles = useVehicles();
  const electric = vehicles.find((one) => fitsVehicle(mod, one) && lacksEngineFor(one, mod));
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
          {vehicles.length > 0 && !fitted.length && (
            <Badge tone="quiet" label={t(electric ? 'electric.badge' : 'fitsYour.none')} />
          )}
        </Row>
      </Stack>
      {Boolean(mod.description) && <Text>{mod.description}</Text>}
      {electric && <Banner tone="link" message={t('electric.note', { model: electric.model })} />}
      <Caution mod={mod} />
    </>
  );
}
