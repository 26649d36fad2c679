import { isTourUnderWay, spendingOn, tourDayOf } from '@pahiya/core/trips';
import FileDown from 'lucide-react-native/icons/file-down';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import GoneScreen from '../../components/GoneScreen';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PhotoStrip from '../../components/photos/PhotoStrip';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import RouteDrawing from '../../components/trips/RouteDrawing';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import { useTourFigures } from '../../hooks/trips/useTours';
import { useSuggestedTitle } from '../../hooks/trips/useTowns';
import useFormat from '../../hooks/useFormat';
import { useRecord, useTables } from '../../hooks/useRecords';
import useToday from '../../hooks/useToday';
import tripTitle from '../../libs/trips/tripTitle';
import { makeStyles, radius } from '../../theme';
import { PlaceList } from './TripPlaces';
import { dotted, paymentKind } from './wording';

function DayRow({ trip, day, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const format = useFormat();
  const tables = useTables();
  const suggested = useSuggestedTitle([trip]);
  const { places } = usePlacesOf(trip);
  const { totalInr } = spendingOn([trip], tables);
  return (
    <ListRow
      testID="tour-day"
      leading={
        <View style={styles.day}>
          <Text variant="strong" color="link">
            {day}
          </Text>
        </View>
      }
      title={trip.title || suggested || tripTitle(t, trip, tables.vehicle.get(trip.vehicleId))}
      subtitle={dotted(
        format.distance(trip.distanceKm),
        trip.movingSeconds && format.duration(trip.movingSeconds),
        places.length && t('places.count', { count: places.length }),
        trip.photoIds.length && t('tour.photos', { count: trip.photoIds.length }),
      )}
      trailing={totalInr > 0 ? <Text variant="strong">{format.inr(totalInr)}</Text> : undefined}
      onPress={onPress}
    />
  );
}

function TourHero({ days, models, distanceKm, spending: { totalInr, kinds } }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const byKind = kinds.map(
    ({ category, amountInr, fuelMix }) => `${paymentKind(t, category, fuelMix).toLowerCase()} ${format.inr(amountInr)}`,
  );
  return (
    <HeroCard>
      <Figure
        testID="tour-total"
        size="figure"
        label={dotted(t('tour.days', { count: days }), models)}
        value={format.distance(distanceKm, 0)}
        note={
          totalInr
            ? `${t('tour.spent', { amount: format.inr(totalInr) })}: ${byKind.join(', ')}`
            : t('tour.nothingSpent')
        }
      />
    </HeroCard>
  );
}

function Tour({ tour, navigation }) {
  const styles = useStyles();
  const { t } = useTranslation('trips');
  const today = useToday();
  const figures = useTourFigures(tour.id);
  const { trips, lines, stops } = figures;
  const { places } = usePlacesOf(trips);
  const open = (screen, params) => () => navigation.navigate(screen, params);
  const nextTrip = { tourId: tour.id, ...(trips.length && { vehicleId: trips.at(-1).vehicleId }) };
  const startLabel = t(trips.at(-1)?.date === today ? 'tour.continueDay' : 'tour.startDay', {
    day: tourDayOf(trips, today),
  });

  return (
    <Screen
      title={tour.title}
      actions={
        <>
          <IconButton icon={Pencil} label={t('tour.edit')} onPress={open('TourForm', { id: tour.id })} />
          {trips.length > 0 && (
            <IconButton icon={Share2} label={t('card.open')} onPress={open('ShareCard', { tourId: tour.id })} />
          )}
        </>
      }
      footer={
        isTourUnderWay(trips, today) && (
          <Button icon={Navigation} label={startLabel} onPress={open('TripStart', nextTrip)} />
        )
      }
    >
      {lines.length > 0 && (
        <Card style={styles.map}>
          <RouteDrawing overview lines={lines} places={stops} style={styles.route} />
        </Card>
      )}
      {trips.length ? (
        <TourHero {...figures} />
      ) : (
        <EmptyState icon={Route} title={t('tour.empty.title')} message={t('tour.empty.message')} />
      )}
      <RowCard>
        {trips.map((trip) => (
          <DayRow
            key={trip.id}
            trip={trip}
            day={tourDayOf(trips, trip.date)}
            onPress={open('TripDetail', { id: trip.id })}
          />
        ))}
      </RowCard>
      {Boolean(tour.notes) && (
        <Card>
          <Text selectable>{tour.notes}</Text>
        </Card>
      )}
      <PhotoStrip ids={[...new Set(trips.flatMap(({ photoIds }) => photoIds))]} />
      {places.length > 0 && <SectionTitle title={t('places.heading')} />}
      <PlaceList places={places} />
      <Row wrap>
        <Chip icon={FileDown} label={t('gpx.import')} onPress={open('ImportTrip', nextTrip)} />
        <Chip icon={PencilLine} label={t('tour.typeDay')} onPress={open('ManualTrip', nextTrip)} />
      </Row>
    </Screen>
  );
}

export default function TourScreen({ navigation, route }) {
  const tour = useRecord('tour', route.params.id);
  return tour ? <Tour tour={tour} navigation={navigation} /> : <GoneScreen />;
}

const useStyles = makeStyles((colors) => ({
  map: { padding: 0 },
  route: { height: 220 },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
}));
