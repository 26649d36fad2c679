import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { formatPriceRange, totalPriceRange } from '@pahiya/core/mods';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { useWishlist } from '../../hooks/mods/useWishlist';
import { useVehicles } from '../../hooks/useRecords';
import ModRow from './ModRow';
import OfflineNote from './OfflineNote';
import WishButton from './WishButton';

export default function WishlistScreen({ navigation }) {
  const { t } = useTranslation('mods');
  const query = useWishlist();
  const vehicles = useVehicles();
  const items = query.data ?? [];
  const { count, ...total } = totalPriceRange(items.map(({ mod }) => mod));

  if (!items.length) {
    return (
      <Screen title={t('wishlist.title')}>
        <QueryState query={query}>
          <EmptyState icon={Heart} title={t('wishlist.emptyTitle')} message={t('wishlist.emptyMessage')}>
            <Button label={t('wishlist.browse')} onPress={() => navigation.popTo('Tabs', { screen: 'Mods' })} />
          </EmptyState>
        </QueryState>
      </Screen>
    );
  }

  return (
    <Screen title={t('wishlist.title')}>
      <OfflineNote />
      <HeroCard>
        <Figure
          size="title"
          label={t('wishlist.total', { count })}
          value={formatPriceRange(total)}
          note={t('wishlist.note')}
        />
      </HeroCard>
      <RowCard>
        {items.map(({ mod, vehicleId }) => (
          <Row key={mod.id} gap="none">
            <Stack grow>
              <ModRow
                mod={mod}
                note={vehicles.find(({ id }) => id === vehicleId)?.model}
                onPress={() => navigation.navigate('ModDetail', { id: mod.id, ...(vehicleId && { vehicleId }) })}
              />
            </Stack>
            <WishButton mod={mod} vehicleId={vehicleId} />
          </Row>
        ))}
      </RowCard>
    </Screen>
  );
}
