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
import { useTourFigures } from '../../hooks/trips/useTours';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useRecord } from '../../hooks/useRecords';
import tripTitle from '../../libs/trips/tripTitle';
import { makeStyles, radius, space } from '../../theme';
import { dotted, roughInr } from './wording';

function JournalCard({ id, title, about, distanceKm, figures, lines, stops, icon, ...card }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Card style={styles.card} {...card}>
      {lines.length ? (
        <RouteDrawing thumbnail lines={lines} places={stops} style={styles.thumbnail} />
      ) : (
        <View style={styles.thumbnail}>
          <Icon icon={icon} color="link" size={28} />
        </View>
      )}
      <Stack gap="none" grow>
        <Row between>
          <Text variant="name" numberOfLines={2}>
            {title}
          </Text>
          <SyncMark id={id} />
        </Row>
        <Text variant="small" color="quiet">
          {about}
        </Text>
        <Text variant="name">
          {format.distance(distanceKm)}
          {Boolean(figures) && <Text variant="small" color="quiet">{` · ${figures}`}</Text>}
        </Text>
      </Stack>
    </Card>
  );
}

export function TripCard({ trip }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const vehicle = useRecord('vehicle', trip.vehicleId);
  const count = useLinkedRecords('savedPlace', 'tripId', trip.id).length;
  const lines = useMemo(() => decodeRoute(trip.route), [trip.route]);
  return (
    <JournalCard
      testID="trip-card"
      id={trip.id}
      title={tripTitle(t, trip, vehicle)}
      about={dotted(format.weekdayDate(trip.date), vehicle?.model, count && t('places.count', { count }))}
      distanceKm={trip.distanceKm}
      figures={dotted(
        trip.movingSeconds && format.duration(trip.movingSeconds),
        roughInr(format, tripCost(trip, vehicle).estCostInr),
      )}
      lines={lines}
      icon={trip.isManual ? PencilLine : Route}
      onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
    />
  );
}

export function TourCard({ tour }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const navigation = useNavigation();
  const { trips, lines, stops, days, distanceKm, spending, models } = useTourFigures(tour.id);
  return (
    <JournalCard
      testID="tour-card"
      id={tour.id}
      title={tour.title}
      about={
        trips.length
          ? dotted(t('tour.length', { count: days }), format.date(trips[0].date), models)
          : t('tour.empty.title')
      }
      distanceKm={distanceKm}
      figures={spending.totalInr > 0 && t('tour.spent', { amount: format.inr(spending.totalInr) })}
      lines={lines}
      stops={stops}
      icon={Route}
      onPress={() => navigation.navigate('Tour', { id: tour.id })}
    />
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
