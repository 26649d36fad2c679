import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { PLACE_ICONS } from '../../components/trips/placeIcons';
import { useNearbyPlaces } from '../../hooks/trips/usePlaces';
import useFormat from '../../hooks/useFormat';
import { space, TARGET } from '../../theme';
import OsmCredit from './OsmCredit';
import { dotted } from './wording';

/** Suggestions in one sideways row of a fixed height, so that the fields under it stay put while they load. */
export default function NearbyPlaces({ position, pickedRef, onPick }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { data, isError } = useNearbyPlaces(position);
  const places = data?.items ?? [];
  const excuse = isError ? 'failed' : data ? 'none' : 'looking';
  return (
    <View>
      <Row between style={styles.row}>
        <Text variant="label" color="quiet">
          {t('places.nearby.title')}
        </Text>
        <OsmCredit places={places} />
      </Row>
      {places.length ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
          {places.map((place) => (
            <Chip
              key={place.placeRef}
              icon={PLACE_ICONS[place.category]}
              label={dotted(place.name, format.distance(place.distanceKm, place.distanceKm < 0.1 ? 2 : 1))}
              selected={place.placeRef === pickedRef}
              onPress={() => onPick(place)}
            />
          ))}
        </ScrollView>
      ) : (
        <Row style={styles.row}>
          <Text color="quiet">{t(position ? `places.nearby.${excuse}` : 'live.finding')}</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TARGET }, chips: { gap: space.sm } });
