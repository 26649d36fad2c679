import { vehicleName } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import Plate from '../../components/garage/Plate';
import VehicleCover from '../../components/photos/VehicleCover';
import NextReminderBadge from '../service/NextReminderBadge';

export default function VehicleCard({ vehicle }) {
  const navigation = useNavigation();
  return (
    <Card
      testID="vehicle-card"
      style={styles.card}
      onPress={() => navigation.navigate('VehicleDetail', { id: vehicle.id })}
    >
      <Stack gap="xs" grow>
        <Row between>
          <Text variant="name" numberOfLines={2}>
            {vehicleName(vehicle)}
          </Text>
          <SyncMark id={vehicle.id} />
        </Row>
        <Plate vehicle={vehicle} />
        <NextReminderBadge vehicle={vehicle} />
      </Stack>
      {/* On this side, the floating button passes over a picture and no figure. */}
      <VehicleCover vehicle={vehicle} size="thumb" style={styles.cover} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  cover: { width: '34%', height: 88 },
});
