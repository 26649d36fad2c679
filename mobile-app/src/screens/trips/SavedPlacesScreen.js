import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import CardSlice from '../../components/CardSlice';
import EmptyState from '../../components/EmptyState';
import ChipsField from '../../components/fields/ChipsField';
import SearchField from '../../components/fields/SearchField';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import SyncMark from '../../components/SyncMark';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import { useSavedPlaces } from '../../hooks/trips/useJournal';
import useFormat from '../../hooks/useFormat';
import OpenInMaps from './OpenInMaps';
import OsmCredit from './OsmCredit';
import { categoryOptions } from './PlaceFields';
import { dotted } from './wording';

export default function SavedPlacesScreen({ navigation }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const [category, setCategory] = useState('all');
  const [query, setQuery] = useState('');
  const places = useSavedPlaces(category, query);
  const isFiltered = category !== 'all' || query !== '';

  const filters = (
    <>
      <SearchField label={t('places.search')} value={query} onChange={setQuery} />
      <ChipsField
        label={t('places.category')}
        options={[{ value: 'all', label: t('places.all') }, ...categoryOptions(t)]}
        value={category}
        onChange={setCategory}
      />
    </>
  );
  const empty = isFiltered ? (
    <EmptyState icon={SearchX} title={t('noMatch.title')} message={t('noMatch.message')} />
  ) : (
    <EmptyState icon={MapPin} title={t('places.empty.title')} message={t('places.empty.message')}>
      <Button icon={Navigation} label={t('start.action')} onPress={() => navigation.navigate('TripStart')} />
    </EmptyState>
  );

  const renderPlace = ({ item: { id, name, note, trip, ...place }, index }) => (
    <CardSlice first={index === 0} last={index === places.length - 1}>
      <Row gap="none">
        <Stack grow>
          <ListRow
            icon={PLACE_ICONS[place.category]}
            title={name}
            subtitle={dotted(format.date(trip.date), trip.title, note)}
            trailing={<SyncMark id={id} />}
            onPress={() => navigation.navigate('TripDetail', { id: trip.id })}
          />
        </Stack>
        <OpenInMaps place={{ ...place, name }} />
        <IconButton
          icon={Pencil}
          color="quiet"
          label={t('places.editNamed', { name })}
          onPress={() => navigation.navigate('PlaceForm', { id })}
        />
      </Row>
    </CardSlice>
  );

  return (
    <Screen title={t('places.title')} scrolls={false}>
      <List
        joined
        data={places}
        header={(isFiltered || places.length > 0) && filters}
        empty={empty}
        renderItem={renderPlace}
        ListFooterComponent={<OsmCredit places={places} />}
      />
    </Screen>
  );
}
