import { isCollection } from '@pahiya/core/photos';
import { useIsFocused } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import GoneScreen from '../../components/GoneScreen';
import IconButton from '../../components/IconButton';
import FirstPull from '../../components/sync/FirstPull';
import Screen from '../../components/Screen';
import AddPhotoButtons from '../../components/photos/AddPhotoButtons';
import PhotoGrid from '../../components/photos/PhotoGrid';
import useAlbumMenu from '../../hooks/photos/useAlbumMenu';
import usePhotoActions from '../../hooks/photos/usePhotoActions';
import { useSteadyPhotosIn } from '../../hooks/photos/usePhotos';
import useBackButton from '../../hooks/useBackButton';
import { useRecord } from '../../hooks/useRecords';
import { useIsFirstPull } from '../../hooks/useSyncStatus';
import AlbumSummary from './AlbumSummary';
import SelectionBar from './SelectionBar';

/** One album, or one of the collections that every owner has. */
export default function AlbumScreen({ navigation, route }) {
  const { t } = useTranslation('photos');
  const albumId = route.params.id;
  const album = useRecord('album', albumId);
  const photos = useSteadyPhotosIn(albumId);
  const isFirstPull = useIsFirstPull();
  const openMenu = useAlbumMenu(album, photos);
  const { setShared } = usePhotoActions();
  const [selection, setSelection] = useState(null);
  const stopSelecting = () => setSelection(null);
  useBackButton(useIsFocused() && Boolean(selection), stopSelecting);
  if (!album && !isCollection(albumId)) return <GoneScreen />;

  const selected = selection && photos.map(({ id }) => id).filter((id) => selection.has(id));
  const select = (some) => setSelection(new Set(some.map(({ id }) => id)));

  function toggle(id) {
    const next = new Set(selection);
    if (!next.delete(id)) next.add(id);
    setSelection(next);
  }

  const tileOf = ({ id, isShared }) => ({
    isSelected: selection?.has(id),
    onPress: () => (selection ? toggle(id) : navigation.navigate('PhotoViewer', { id, albumId })),
    onLongPress: () => toggle(id),
    corner: {
      role: 'switch',
      'aria-label': t('share.toggle'),
      'aria-checked': isShared,
      icon: isShared ? Users : Lock,
      ground: isShared ? 'action' : 'scrim',
      onPress: () => setShared([id], !isShared),
    },
  });

  const frame = selection
    ? {
        title: t('select.count', { count: selected.length }),
        actions: <IconButton icon={X} label={t('select.stop')} onPress={stopSelecting} />,
        footer: <SelectionBar ids={selected} albumId={albumId} onDone={stopSelecting} />,
      }
    : {
        title: album?.name ?? t(`collections.${albumId}.name`),
        actions: album && <IconButton icon={EllipsisVertical} label={t('more')} onPress={openMenu} />,
        footer: albumId !== 'shared' && <AddPhotoButtons albumId={album?.id} />,
      };
  const advice = t(albumId === 'shared' ? 'collections.shared.empty' : 'album.empty.message');

  return (
    <Screen scrolls={false} {...frame}>
      <PhotoGrid
        photos={photos}
        tileOf={tileOf}
        header={
          photos.length > 0 && (
            <AlbumSummary {...{ albumId, photos }} isSelecting={Boolean(selection)} onSelect={select} />
          )
        }
        empty={
          isFirstPull ? <FirstPull /> : <EmptyState icon={ImagePlus} title={t('album.empty.title')} message={advice} />
        }
      />
    </Screen>
  );
}
