import { id as idSchema } from '@pahiya/core/fields';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import LightStatusBar from '../../components/LightStatusBar';
import Screen from '../../components/Screen';
import usePhotoMenu from '../../hooks/photos/usePhotoMenu';
import { useSteadyPhotosIn } from '../../hooks/photos/usePhotos';
import { useRecord } from '../../hooks/useRecords';
import { Scheme } from '../../theme';
import PhotoDetails from './PhotoDetails';
import PhotoPage from './PhotoPage';
import PhotoPager, { PagerArrows } from './PhotoPager';

const idsListed = (list) => [...new Set(list.split(','))].filter((id) => idSchema.safeParse(id).success);

/** Shows the photo `id`, among those of `albumId` or among `ids`, a list with commas. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation('photos');
  const { id, albumId, ids: listed = id } = route.params;
  const inAlbum = useSteadyPhotosIn(albumId);
  const ids = useMemo(
    () => (albumId ? inAlbum.map((photo) => photo.id) : idsListed(listed)),
    [albumId, inAlbum, listed],
  );

  // When the open photo is moved or deleted, the one that takes its place shows.
  const [lastIndex, setLastIndex] = useState(-1);
  const index = ids.includes(id) ? ids.indexOf(id) : Math.min(lastIndex, ids.length - 1);
  if (index !== lastIndex) setLastIndex(index);

  const own = useRecord('photo', ids[index]);
  const turnTo = useCallback((page) => navigation.setParams({ id: ids[page] }), [navigation, ids]);
  const openMenu = usePhotoMenu(own, { onRemoved: () => ids.length === 1 && navigation.goBack() });
  if (index < 0) return <GoneScreen />;

  const renderPage = (page, { onShape }) => (
    <PhotoPage id={ids[page]} label={t('photoOf', { place: page + 1, total: ids.length })} onShape={onShape} />
  );

  return (
    <Scheme value="dark">
      <LightStatusBar />
      <Screen
        title={ids.length > 1 ? t('viewer.place', { place: index + 1, total: ids.length }) : t('viewer.title')}
        scrolls={false}
        actions={
          <>
            <PagerArrows ids={ids} index={index} onTurn={turnTo} />
            {Boolean(albumId) && <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />}
          </>
        }
        footer={own && <PhotoDetails photo={own} />}
      >
        <PhotoPager ids={ids} index={index} onTurn={turnTo} renderPage={renderPage} />
      </Screen>
    </Scheme>
  );
}
