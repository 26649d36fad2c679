import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import RowCard from '../../components/RowCard';
import SectionTitle from '../../components/SectionTitle';
import Stack from '../../components/Stack';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import { usePlacesOf } from '../../hooks/trips/usePlaces';
import OpenInMaps from './OpenInMaps';
import OsmCredit from './OsmCredit';
import { HaltChips } from './PositionField';
import { dotted } from './wording';

export function PlaceList({ places }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  if (!places.length) return null;
  return (
    <>
      <RowCard>
        {places.map((place) => (
          <Row key={place.id} gap="none">
            <Stack grow>
              <ListRow
                icon={PLACE_ICONS[place.category]}
                title={place.name}
                subtitle={dotted(t(`places.categories.${place.category}`), place.note)}
                trailing={null}
                onPress={() => navigation.navigate('PlaceForm', { id: place.id })}
              />
            </Stack>
            <OpenInMaps place={place} />
          </Row>
        ))}
      </RowCard>
      <OsmCredit places={places} />
    </>
  );
}

/** A finished trip's places, and the ways to add one. `trail` is absent until its points are here. */
export default function TripPlaces({ trip, trail }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { places } = usePlacesOf(trip);
  const add = (params) => navigation.navigate('NewPlace', { id: trip.id, ...params });
  return (
    <>
      <SectionTitle title={t('places.heading')}>
        <Button kind="link" icon={Plus} label={t('places.add')} onPress={() => add()} />
      </SectionTitle>
      <PlaceList places={places} />
      {trail && <HaltChips trip={trip} trail={trail} onPick={(share) => add({ share: String(share) })} />}
    </>
  );
}
