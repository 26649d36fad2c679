import { COLLECTIONS } from '@pahiya/core/photos';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import List from '../../components/List';
import ListRow from '../../components/ListRow';
import UploadBanner from '../../components/photos/UploadBanner';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import { useAlbums } from '../../hooks/photos/usePhotos';
import { useRecords } from '../../hooks/useRecords';
import AlbumCard from './AlbumCard';
import NoAlbums from './NoAlbums';
import PhotoAllowance from './PhotoAllowance';
import useNewAlbum from './useNewAlbum';

const ICONS = { all: Images, loose: FolderMinus, shared: Users };

export default function AlbumsScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const [albums, photos, addAlbum] = [useAlbums(), useRecords('photo'), useNewAlbum()];
  const collections = Object.entries(COLLECTIONS)
    .map(([id, holds]) => ({ id, count: photos.filter(holds).length }))
    .filter(({ count }) => count > 0);

  const header = (
    <>
      <PhotoAllowance count={photos.length} />
      <UploadBanner />
      {photos.length > 0 && (
        <RowCard>
          {collections.map(({ id, count }) => (
            <ListRow
              key={id}
              icon={ICONS[id]}
              title={t(`collections.${id}.name`)}
              subtitle={t('count', { count })}
              onPress={() => navigation.navigate('Album', { id })}
            />
          ))}
        </RowCard>
      )}
      {albums.length > 0 && <SectionTitle title={t('albums.yours')} />}
    </>
  );

  return (
    <Screen
      title={t('albums.title')}
      scrolls={false}
      floating={albums.length > 0 && <FloatingButton label={t('albums.add')} onPress={addAlbum} />}
    >
      <List
        header={header}
        data={albums}
        renderItem={({ item }) => <AlbumCard album={item} />}
        empty={<NoAlbums onAdd={addAlbum} />}
      />
    </Screen>
  );
}
