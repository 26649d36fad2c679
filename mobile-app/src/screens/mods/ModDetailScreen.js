import { useTranslation } from 'react-i18next';
import { suitsVehicle } from '@pahiya/core/mods';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useMod } from '../../hooks/mods/useMods';
import { useVehicles } from '../../hooks/useRecords';
import CompatibleVehicles from './CompatibleVehicles';
import ModActions from './ModActions';
import ModBuilds from './ModBuilds';
import ModGallery from './ModGallery';
import ModSummary from './ModSummary';
import OfflineNote from './OfflineNote';
import SellerLinks from './SellerLinks';
import WishButton from './WishButton';
import WishChips from './WishChips';

export default function ModDetailScreen({ route: { params } }) {
  const { t } = useTranslation('mods');
  const query = useMod(params.id);
  const vehicles = useVehicles();
  const mod = query.data;

  if (!mod) {
    return (
      <Screen title={t('tabs.Mods')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const fitted = vehicles.filter((one) => suitsVehicle(mod, one));
  const vehicle = vehicles.find(({ id }) => id === params.vehicleId) ?? fitted[0];
  return (
    <Screen
      title={t(`categories.${mod.category}`)}
      actions={<WishButton isAlone mod={mod} vehicleId={vehicle?.id} />}
      footer={<ModActions mod={mod} vehicle={vehicle} />}
    >
      <OfflineNote />
      <ModGallery mod={mod} />
      <ModSummary mod={mod} fitted={fitted} />
      {mod.active && fitted.length > 1 && <WishChips mod={mod} vehicles={fitted} />}
      {mod.active && <SellerLinks links={mod.sellerLinks} />}
      <ModBuilds mod={mod} vehicle={vehicle} />
      <CompatibleVehicles fits={mod.fits} />
    </Screen>
  );
}
