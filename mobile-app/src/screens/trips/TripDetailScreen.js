import { compareDates } from '@pahiya/core/dates';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import { confirm } from '../../components/dialogs';
import PhotoStrip from '../../components/photos/PhotoStrip';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import useMissingCost from '../../hooks/trips/useMissingCost';
import useTrack from '../../hooks/trips/useTrack';
import { useLinkedRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import tripTitle from '../../libs/trips/tripTitle';
import CostPrompt from './CostPrompt';
import FinishedTripFrame from './FinishedTripFrame';
import GapBanner from './GapBanner';
import OsmCredit from './OsmCredit';
import TripActions from './TripActions';
import TripHero from './TripHero';
import TripReplay from './TripReplay';
import { dotted } from './wording';

function TripDetail({ trip, vehicle, navigation }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const missing = useMissingCost(trip, vehicle);
  const track = useTrack(trip);
  const saved = useLinkedRecords('savedPlace', 'tripId', trip.id);
  const places = useMemo(() => [...saved].sort((a, b) => compareDates(a.createdAt, b.createdAt)), [saved]);

  async function erase() {
    const question = { title: t('erase.title'), message: t('erase.message'), action: t('erase.action'), danger: true };
    if (!(await confirm(question))) return;
    const ops = [{ type: 'trip', id: trip.id, delete: true }];
    if (await save(ops, { message: t('erase.done'), undoable: true })) navigation.goBack();
  }

  return (
    <Screen
      title={tripTitle(t, trip, vehicle)}
      actions={
        <>
          <IconButton
            icon={Pencil}
            label={t('editTrip')}
            onPress={() => navigation.navigate('TripForm', { id: trip.id })}
          />
          <IconButton icon={Trash} label={t('erase.action')} onPress={erase} />
        </>
      }
    >
      {Boolean(trip.route || track.data) && <TripReplay trip={trip} track={track} places={places} />}
      <TripHero trip={trip} vehicle={vehicle} />
      {!trip.isManual && !trip.pointCount && !trip.distanceKm && <Banner tone="quiet" message={t('noFigures')} />}
      {track.data && <GapBanner gaps={track.data.gaps} />}
      {missing && <CostPrompt missing={missing} vehicle={vehicle} />}
      {Boolean(trip.notes) && (
        <Card>
          <Text selectable>{trip.notes}</Text>
        </Card>
      )}
      {trip.photoIds.length > 0 && <PhotoStrip ids={trip.photoIds} />}
      {places.length > 0 && (
        <>
          <SectionTitle title={t('places.title')} />
          <RowCard>
            {places.map(({ id, category, name, note }) => (
              <ListRow
                key={id}
                icon={PLACE_ICONS[category]}
                title={name}
                subtitle={dotted(t(`places.categories.${category}`), note)}
                onPress={() => navigation.navigate('PlaceForm', { id })}
              />
            ))}
          </RowCard>
          <OsmCredit places={places} />
        </>
      )}
      <TripActions trip={trip} />
    </Screen>
  );
}

export default function TripDetailScreen() {
  return <FinishedTripFrame as={TripDetail} />;
}
