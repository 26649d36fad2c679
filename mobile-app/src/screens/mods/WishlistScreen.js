import { useNavigation } from '@react-navigation/native';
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
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useWishlist } from '../../hooks/mods/useWishlist';
import { useAllVehicles } from '../../hooks/useRecords';
import ModRow from './ModRow';
import OfflineNote from './OfflineNote';
import WishButton from './WishButton';

function VehicleWishes({ vehicle, wishes, hasTotal }) {
  const { t } = useTranslation('mods');
  const navigation = useNavigation();
  const total = totalPriceRange(wishes.map(({ mod }) => mod));
  return (
    <>
      <SectionTitle title={vehicle?.model ?? t('fit.any')}>
        {hasTotal && total.count > 0 && (
          <Text variant="strong" color="quiet">
            {formatPriceRange(total)}
          </Text>
        )}
      </SectionTitle>
      <RowCard>
        {wishes.map(({ mod, vehicleId }) => (
          <Row key={`${mod.id} ${vehicleId}`} gap="none">
            <Stack grow>
              <ModRow
                mod={mod}
                onPress={() => navigation.navigate('ModDetail', { id: mod.id, ...(vehicleId && { vehicleId }) })}
              />
            </Stack>
            <WishButton mod={mod} vehicleId={vehicleId} />
          </Row>
        ))}
      </RowCard>
    </>
  );
}

export default function WishlistScreen({ navigation }) {
  const { t } = useTranslation('mods');
  const query = useWishlist();
  const vehicles = useAllVehicles();
  const items = query.data ?? [];
  const { count, ...total } = totalPriceRange(items.map(({ mod }) => mod));
  const vehicleOf = ({ vehicleId }) => vehicles.find(({ id }) => id === vehicleId);
  const groups = [...vehicles, undefined]
    .map((vehicle) => ({ vehicle, wishes: items.filter((item) => vehicleOf(item) === vehicle) }))
    .filter(({ wishes }) => wishes.length);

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
      {groups.map(({ vehicle, wishes }) => (
        <VehicleWishes key={vehicle?.id ?? 'any'} vehicle={vehicle} wishes={wishes} hasTotal={groups.length > 1} />
      ))}
    </Screen>
  );
}
