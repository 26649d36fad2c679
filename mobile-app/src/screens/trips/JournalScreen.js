import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { showMenu } from '../../components/dialogs';
import EmptyState from '../../components/EmptyState';
import Figure from '../../components/Figure';
import HeroCard from '../../components/HeroCard';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import FirstPull from '../../components/sync/FirstPull';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import Text from '../../components/Text';
import SearchField from '../../components/fields/SearchField';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import VehiclePicker from '../../components/garage/VehiclePicker';
import { useJournal } from '../../hooks/trips/useJournal';
import useFormat from '../../hooks/useFormat';
import { useAllVehicles } from '../../hooks/useRecords';
import { useIsFirstPull } from '../../hooks/useSyncStatus';
import { TourCard, TripCard } from './JournalCards';
import { dotted } from './wording';

function MonthHeading({ month, distanceKm }) {
  const format = useFormat();
  return (
    <SectionTitle title={format.month(month)}>
      <Text testID={`total-${month}`} variant="tag" color="quiet">
        {format.distance(distanceKm)}
      </Text>
    </SectionTitle>
  );
}

const typeOf = (row) => (row.month ? 'month' : row.tour ? 'tour' : 'trip');

function renderRow({ item }) {
  if (item.month) return <MonthHeading {...item} />;
  return item.tour ? <TourCard tour={item.tour} /> : <TripCard trip={item} />;
}

export default function JournalScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const vehicles = useAllVehicles();
  const isFirstPull = useIsFirstPull();
  const [pickedId, setPickedId] = useState(null);
  const [query, setQuery] = useState(null);
  const vehicleId = vehicles.find(({ id }) => id === pickedId)?.id;
  const { rows, totals } = useJournal(vehicleId, query ?? '');
  const isSearching = query !== null;
  const open = (screen) => () => navigation.navigate(screen, vehicleId && { vehicleId });

  const showMore = () =>
    showMenu(t('journal.title'), [
      { label: t('tour.new'), subtitle: t('tour.about'), icon: Route, run: () => navigation.navigate('TourForm') },
      { label: t('gpx.import'), subtitle: t('gpx.empty.title'), icon: FileDown, run: open('ImportTrip') },
    ]);

  if (!vehicles.length) return <NoVehiclesScreen title={t('journal.title')} />;

  const header = (
    <>
      {isSearching ? (
        <SearchField label={t('journal.searchFor')} value={query} onChange={setQuery} autoFocus />
      ) : (
        <HeroCard>
          <Figure
            label={t('journal.year')}
            value={format.distance(totals.distanceKm)}
            note={dotted(
              t('journal.trips', { count: totals.trips }),
              totals.places > 0 && t('journal.places', { count: totals.places }),
            )}
            size="figure"
          />
          <Button icon={Navigation} label={t('start.action')} onPress={open('TripStart')} />
        </HeroCard>
      )}
      <Row wrap>
        {vehicles.length > 1 && (
          <VehiclePicker vehicles={vehicles} value={vehicleId} onChange={setPickedId} noneLabel={t('allVehicles')} />
        )}
        <Chip icon={MapPin} label={t('places.title')} onPress={() => navigation.navigate('SavedPlaces')} />
      </Row>
    </>
  );
  const empty = query ? (
    <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <EmptyState icon={Route} title={t('journal.empty.title')} message={t('journal.empty.message')}>
      <Button kind="outline" icon={PencilLine} label={t('manual.open')} onPress={open('ManualTrip')} />
    </EmptyState>
  );

  return (
    <Screen
      title={t('journal.title')}
      scrolls={false}
      actions={
        <>
          <IconButton icon={PencilLine} label={t('manual.title')} onPress={open('ManualTrip')} />
          <IconButton
            icon={isSearching ? X : Search}
            label={t(isSearching ? 'journal.closeSearch' : 'search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
          <IconButton icon={Ellipsis} label={t('journal.more')} onPress={showMore} />
        </>
      }
    >
      <List
        data={rows}
        header={header}
        empty={isFirstPull ? <FirstPull /> : empty}
        getItemType={typeOf}
        renderItem={renderRow}
      />
    </Screen>
  );
}
