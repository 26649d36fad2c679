import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import List from '../List';
import PhotoTile from './PhotoTile';

const HALF_GAP = space.xs / 2;

/** Any number of photos, three to a row. `tileOf(photo)` gives the props of each one's PhotoTile. */
export default function PhotoGrid({ photos, tileOf, ...props }) {
  const { t } = useTranslation('photos');
  return (
    <List
      joined
      data={photos}
      numColumns={3}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <PhotoTile id={item.id} label={t('photoOf', { place: index + 1, total: photos.length })} {...tileOf(item)} />
        </View>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingBottom: space.lg },
  cell: { padding: HALF_GAP },
});
