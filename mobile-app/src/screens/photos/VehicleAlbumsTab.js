import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import List from '../../components/List';
import SectionTitle from '../../components/SectionTitle';
import useNewAlbum from '../../hooks/photos/useNewAlbum';
import { useAlbums } from '../../hooks/photos/usePhotos';
import AlbumCard from './AlbumCard';
import NoAlbums from './NoAlbums';

export default function VehicleAlbumsTab({ vehicle, header }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const albums = useAlbums().filter(({ vehicleId }) => vehicleId === vehicle.id);
  const addAlbum = useNewAlbum(vehicle.id);

  return (
    <List
      header={
        <>
          {header}
          {albums.length > 0 && (
            <SectionTitle title={t('albums.title')}>
              <Button small icon={Plus} label={t('albums.add')} onPress={addAlbum} />
            </SectionTitle>
          )}
        </>
      }
      data={albums}
      renderItem={({ item }) => <AlbumCard album={item} />}
      empty={<NoAlbums onAdd={addAlbum} />}
      ListFooterComponent={
        <Button kind="link" label={t('albums.seeAll')} onPress={() => navigation.navigate('Albums')} />
      }
    />
  );
}
