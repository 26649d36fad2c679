import FileUp from 'lucide-react-native/icons/file-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import PhotoStrip from '../../components/photos/PhotoStrip';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { confirm } from '../../components/dialogs';
import useMissingCost from '../../hooks/trips/useMissingCost';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import useSendGpx from '../../hooks/trips/useSendGpx';
import { useSuggestedTitle } from '../../hooks/trips/useTowns';
import useTrack from '../../hooks/trips/useTrack';
import { useSave } from '../../hooks/useSave';
import tripTitle from '../../libs/trips/tripTitle';
import CostPrompt from './CostPrompt';
import FinishedTripFrame from './FinishedTripFrame';
import GapBanner from './GapBanner';
import TourRow from './TourRow';
import TripHero from './TripHero';
import TripPlaces from './TripPlaces';
import TripReplay from './TripReplay';
import TripSpending from './TripSpending';

function TripDetail({ trip, vehicle, navigation }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const missing = useMissingCost(trip, vehicle);
  const track = useTrack(trip);
  const { pins } = usePlacesOf(trip);
  const tourDayTitle = useSuggestedTitle(trip.tourId && !trip.title ? [trip] : []);
  const sendGpx = useSendGpx(trip);
  const open = (screen, params) => () => navigation.navigate(screen, params);

  async function erase() {
    const question = { title: t('erase.title'), message: t('erase.message'), action: t('erase.action'), danger: true };
    if (!(await confirm(question))) return;
    const ops = [{ type: 'trip', id: trip.id, delete: true }];
    if (await save(ops, { message: t('erase.done'), undoable: true })) navigation.goBack();
  }

  return (
    <Screen
      title={tourDayTitle ?? tripTitle(t, trip, vehicle)}
      actions={
        <>
          <IconButton icon={Share2} label={t('card.open')} onPress={open('ShareCard', { tripId: trip.id })} />
          <IconButton icon={Pencil} label={t('editTrip')} onPress={open('TripForm', { id: trip.id })} />
        </>
      }
    >
      {Boolean(trip.route || track.data) && <TripReplay trip={trip} track={track} places={pins} />}
      <TripHero trip={trip} vehicle={vehicle} />
      {!trip.isManual && !trip.pointCount && !trip.distanceKm && <Banner tone="quiet" message={t('noFigures')} />}
      {track.data && !trip.importKey && <GapBanner gaps={track.data.gaps} />}
      {missing && <CostPrompt missing={missing} vehicle={vehicle} />}
      {Boolean(trip.notes) && (
        <Card>
          <Text selectable>{trip.notes}</Text>
        </Card>
      )}
      <PhotoStrip ids={trip.photoIds} />
      <TripPlaces trip={trip} trail={track.data?.trail} />
      <TripSpending trip={trip} />
      <RowCard>
        <TourRow trip={trip} />
        {Boolean(trip.route) && (
          <ListRow
            icon={Scissors}
            title={t('trim.title')}
            subtitle={t('trim.when')}
            onPress={open('TrimTrip', { id: trip.id })}
          />
        )}
        {Boolean(trip.route) && (
          <ListRow icon={FileUp} title={t('gpx.send')} subtitle={t('gpx.sendAbout')} onPress={sendGpx} />
        )}
        <ListRow icon={Trash} tone="bad" title={t('erase.action')} trailing={null} onPress={erase} />
      </RowCard>
      <Button
        kind="outline"
        icon={Share2}
        label={t('share')}
        onPress={open('Compose', { kind: 'tripStory', tripId: trip.id })}
      />
    </Screen>
  );
}

export default function TripDetailScreen() {
  return <FinishedTripFrame as={TripDetail} />;
}
