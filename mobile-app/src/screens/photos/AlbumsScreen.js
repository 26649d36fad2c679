import { useTranslation } from 'react-i18next';
import FloatingButton from '../../components/FloatingButton';
import List from '../../components/List';
import Screen from '../../components/Screen';
import SectionTitle from '../../components/SectionTitle';
import UploadBanner from '../../components/photos/UploadBanner';
import useNewAlbum from '../../hooks/photos/useNewAlbum';
import { useAlbums } from '../../hooks/photos/usePhotos';
import { useRecords } from '../../hooks/useRecords';
import AlbumCard from './AlbumCard';
import CollectionTiles from './CollectionTiles';
import NoAlbums from './NoAlbums';
import PhotoAllowance from './PhotoAllowance';

export default function AlbumsScreen() {
  const { t } = useTranslation('photos');
  const albums = useAlbums();
  const photos = useRecords('photo');
  const addAlbum = useNewAlbum();

  const header = (
    <>
      <PhotoAllowance count={photos.length} />
      <UploadBanner />
      {photos.length > 0 && <CollectionTiles photos={photos} />}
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
