import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAlbums, usePhotosIn } from '../../hooks/photos/usePhotos';
import { space } from '../../theme';
import Button from '../Button';
import Chip from '../Chip';
import FieldFrame from '../fields/FieldFrame';
import Sheet from '../Sheet';
import Text from '../Text';
import AddPhotoButtons from './AddPhotoButtons';
import PhotoGrid from './PhotoGrid';

/** Picks up to `most` photos from the camera, the gallery or the owner's albums, leaving out those `taken`. */
export default function PhotoPickerSheet({ title, most, taken, onPick, onTooMany, onClose }) {
  const { t } = useTranslation('photos');
  const [albumId, setAlbumId] = useState('all');
  const [chosen, setChosen] = useState([]);
  const albums = [{ id: 'all', name: t('collections.all.name') }, ...useAlbums()];
  const photos = usePhotosIn(albumId).filter(({ id }) => !taken.includes(id));

  function tileOf({ id }) {
    if (most === 1) return { onPress: () => onPick([id]) };
    const isSelected = chosen.includes(id);
    const onPress = () => setChosen(isSelected ? chosen.filter((other) => other !== id) : [...chosen, id]);
    return { isSelected, onPress, disabled: !isSelected && chosen.length >= most };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {(photos.length > 0 || albumId !== 'all') && (
        <FieldFrame label={t('add.fromAlbums')}>
          {albums.length > 1 && (
            <ScrollView
              horizontal
              role="radiogroup"
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.chips}
            >
              {albums.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  aria-checked={id === albumId}
                  selected={id === albumId}
                  label={name}
                  onPress={() => setAlbumId(id)}
                />
              ))}
            </ScrollView>
          )}
          <View style={styles.grid}>
            <PhotoGrid
              key={albumId}
              nestedScrollEnabled
              photos={photos}
              tileOf={tileOf}
              contentContainerStyle={undefined}
              empty={<Text color="quiet">{t('add.noneLeft')}</Text>}
            />
          </View>
        </FieldFrame>
      )}
      {chosen.length ? (
        <Button label={t('add.use', { count: chosen.length })} onPress={() => onPick(chosen)} />
      ) : (
        <AddPhotoButtons most={most} onTooMany={onTooMany} onAdded={(ids) => onPick(ids, { areNew: true })} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { gap: space.sm }, grid: { height: 270 } });
