import { earnsWith } from '@pahiya/core/ownership';
import { recordsOf } from '@pahiya/core/records';
import { inGarageOrder, vehicleName } from '@pahiya/core/vehicles';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useSetEarns } from '../../hooks/ownership/useOwnership';
import { useAccountState } from '../../hooks/useAccount';

const unaskedAuto = ({ tables }) =>
  inGarageOrder(recordsOf(tables.vehicle)).find(
    ({ id, type }) => type === 'autoRickshaw' && earnsWith(tables, id) === null,
  );

/** Asks, until it is answered, whether an auto is driven for fares. */
export default function EarningOffer() {
  const { t } = useTranslation('earnings');
  const auto = useAccountState(unaskedAuto);
  const setEarns = useSetEarns();
  if (!auto) return null;
  return (
    <Banner
      tone="link"
      icon={IndianRupee}
      title={t('offer.title', { name: vehicleName(auto) })}
      message={t('earns.hint')}
    >
      <Row align="stretch">
        <Button small grow kind="outline" label={t('offer.yes')} onPress={() => setEarns(auto.id, true)} />
        <Button small grow kind="plain" label={t('offer.no')} onPress={() => setEarns(auto.id, false)} />
      </Row>
    </Banner>
  );
}
