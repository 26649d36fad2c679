import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import useSharedPhotos from '../../hooks/photos/useSharedPhotos';
import useViewPhotos from '../../hooks/photos/useViewPhotos';
import { space } from '../../theme';
import SectionTitle from '../SectionTitle';
import Stack from '../Stack';
import PhotoTile from './PhotoTile';

// The viewer's photos are named in its address, so it is given only those near the one tapped.
const REACH = 25;

/** The photos that a person shares, for their profile. It shows nothing if there are none. */
export default function SharedPhotos({ userId }) {
  const { t } = useTranslation('photos');
  const { ids, loadMore } = useSharedPhotos(userId);
  const view = useViewPhotos();
  if (!ids.length) return null;
  return (
    <Stack gap="sm">
      <SectionTitle title={t('collections.shared.name')} />
      <FlatList
        horizontal
        data={ids}
        keyExtractor={String}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
        onEndReached={loadMore}
        renderItem={({ item, index }) => (
          <PhotoTile
            id={item}
            label={t('photoOf', { place: index + 1, total: ids.length })}
            onPress={() => view(item, ids.slice(Math.max(0, index - REACH), index + REACH))}
            style={styles.tile}
          />
        )}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs }, tile: { width: 104 } });
