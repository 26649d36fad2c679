import { id as idSchema } from '@pahiya/core/fields';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import LightStatusBar from '../../components/LightStatusBar';
import Screen from '../../components/Screen';
import usePhotoMenu from '../../hooks/photos/usePhotoMenu';
import { usePhotosIn } from '../../hooks/photos/usePhotos';
import { useRecord } from '../../hooks/useRecords';
import { Scheme } from '../../theme';
import PhotoDetails from './PhotoDetails';
import PhotoPager from './PhotoPager';

const idsListed = (list) => [...new Set(list.split(','))].filter((id) => idSchema.safeParse(id).success);

/** Among the shared photos, one that is made private stays, or its switch would pass to the next photo, still on. */
function useIdsIn(albumId) {
  const isAmongShared = albumId === 'shared';
  const photos = usePhotosIn(isAmongShared ? 'all' : albumId);
  const [wereShared] = useState(() => new Set(photos.filter(({ isShared }) => isShared).map(({ id }) => id)));
  return useMemo(
    () => photos.filter(({ id, isShared }) => !isAmongShared || isShared || wereShared.has(id)).map(({ id }) => id),
    [photos, isAmongShared, wereShared],
  );
}

/** Shows the photo `id`, among those of `albumId` or among `ids`, a list with commas. */
export default function PhotoViewerScreen({ navigation, route }) {
  const { t } = useTranslation('photos');
  const { id, albumId, ids: listed = id } = route.params;
  const inAlbum = useIdsIn(albumId);
  const ids = useMemo(() => (albumId ? inAlbum : idsListed(listed)), [albumId, inAlbum, listed]);

  // When the open photo is moved or deleted, the one that takes its place shows.
  const [lastIndex, setLastIndex] = useState(-1);
  const index = ids.includes(id) ? ids.indexOf(id) : Math.min(lastIndex, ids.length - 1);
  if (index !== lastIndex) setLastIndex(index);

  const own = useRecord('photo', ids[index]);
  const turnTo = useCallback((page) => navigation.setParams({ id: ids[page] }), [navigation, ids]);
  const openMenu = usePhotoMenu(own, { onRemoved: () => ids.length === 1 && navigation.goBack() });
  if (index < 0) return <GoneScreen />;

  const arrow = (icon, label, page) =>
    ids.length > 1 && <IconButton icon={icon} label={t(label)} disabled={!ids[page]} onPress={() => turnTo(page)} />;

  return (
    <Scheme value="dark">
      <LightStatusBar />
      <Screen
        title={ids.length > 1 ? t('viewer.place', { place: index + 1, total: ids.length }) : t('viewer.title')}
        scrolls={false}
        actions={
          <>
            {arrow(ChevronLeft, 'viewer.previous', index - 1)}
            {arrow(ChevronRight, 'viewer.next', index + 1)}
            {Boolean(albumId) && <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />}
          </>
        }
        footer={own && <PhotoDetails photo={own} />}
      >
        <PhotoPager ids={ids} index={index} onTurn={turnTo} />
      </Screen>
    </Scheme>
  );
}
