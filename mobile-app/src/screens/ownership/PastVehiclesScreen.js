import { pastVehicles, vehicleName } from '@pahiya/core/vehicles';
import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import VehicleCover from '../../components/photos/VehicleCover';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import useFormat from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';

export default function PastVehiclesScreen({ navigation }) {
  const { t } = useTranslation('ownership');
  const format = useFormat();
  const vehicles = pastVehicles(useRecords('vehicle'));
  const renderItem = ({ item: vehicle }) => (
    <RowCard>
      <ListRow
        leading={<VehicleCover vehicle={vehicle} size="thumb" style={styles.cover} />}
        title={vehicleName(vehicle)}
        subtitle={t(vehicle.wasShared ? 'sharing:past.until' : 'past.until', { date: format.fullDate(vehicle.soldOn) })}
        onPress={() => navigation.navigate('PastVehicle', { vehicleId: vehicle.id })}
      />
    </RowCard>
  );
  return (
    <Screen title={t('past.title')} scrolls={false}>
      <List
        data={vehicles}
        renderItem={renderItem}
        empty={<EmptyState icon={Archive} title={t('past.empty.title')} message={t('past.empty.message')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { width: 88, height: 64 } });
