import { decodeRoute, tripCost } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import Text from '../../components/Text';
import RouteDrawing from '../../components/trips/RouteDrawing';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useRecord } from '../../hooks/useRecords';
import tripTitle from '../../libs/trips/tripTitle';
import { makeStyles, radius, space } from '../../theme';
import { dotted, roughInr } from './wording';

export default function TripCard({ trip }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const vehicle = useRecord('vehicle', trip.vehicleId);
  const count = useLinkedRecords('savedPlace', 'tripId', trip.id).length;
  const lines = useMemo(() => decodeRoute(trip.route), [trip.route]);
  const figures = dotted(
    trip.movingSeconds && format.duration(trip.movingSeconds),
    roughInr(format, tripCost(trip, vehicle).estCostInr),
  );

  return (
    <Card testID="trip-card" style={styles.card} onPress={() => navigation.navigate('TripDetail', { id: trip.id })}>
      {lines.length ? (
        <RouteDrawing thumbnail lines={lines} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon icon={trip.isManual ? PencilLine : Route} color="link" size={28} />
        </View>
      )}
      <Stack gap="none" grow>
        <Row between>
          <Text variant="name" numberOfLines={2}>
            {tripTitle(t, trip, vehicle)}
          </Text>
          <SyncMark id={trip.id} />
        </Row>
        <Text variant="small" color="quiet">
          {dotted(format.weekdayDate(trip.date), vehicle?.model, count && t('places.count', { count }))}
        </Text>
        <Text variant="name">
          {format.distance(trip.distanceKm)}
          <Text variant="small" color="quiet">{` · ${figures}`}</Text>
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  thumbnail: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
}));
