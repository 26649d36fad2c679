import { useNavigation } from '@react-navigation/native';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { choose, showMenu } from '../../components/dialogs';
import { deleteOps } from '../../libs/photos/photoOps';
import { useSave } from '../useSave';
import usePhotoActions from './usePhotoActions';

/** Gives a function that opens an album's menu: rename, and delete with or without its photos. */
export default function useAlbumMenu(album, photos) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const save = useSave();
  const { confirmErase } = usePhotoActions();

  /** The ids of the photos that go with the album, or undefined if the owner thinks better of it. */
  async function askAboutPhotos() {
    const option = (key) => ({
      label: t(`album.erase.${key}`, { count: photos.length }),
      subtitle: t(`album.erase.${key}Hint`),
    });
    const ids = await choose({
      title: t('album.erase.title', { name: album.name }),
      options: [
        { ...option('keep'), icon: FolderMinus, value: [] },
        { ...option('all'), icon: Trash, danger: true, value: photos.map(({ id }) => id) },
      ],
    });
    return !ids?.length || (await confirmErase(ids)) ? ids : undefined;
  }

  async function erase() {
    const photoIds = photos.length ? await askAboutPhotos() : [];
    if (!photoIds) return;
    const ops = [...deleteOps(photoIds), { type: 'album', id: album.id, delete: true }];
    if (await save(ops, { message: t('album.erase.done'), undoable: true })) navigation.goBack();
  }

  return () =>
    showMenu(album.name, [
      { label: t('album.rename'), icon: Pencil, run: () => navigation.navigate('AlbumForm', { id: album.id }) },
      { label: t('album.erase.action'), icon: Trash, danger: true, run: erase },
    ]);
}
