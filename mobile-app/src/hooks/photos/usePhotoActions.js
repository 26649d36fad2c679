import { usesOf } from '@pahiya/core/photos';
import FolderMinus from 'lucide-react-native/icons/folder-minus';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { choose, confirm } from '../../components/dialogs';
import { deleteOps, editOps } from '../../libs/photos/photoOps';
import { useAccount, useUser } from '../useAccount';
import { useSave } from '../useSave';
import useAskToShare from './useAskToShare';
import { useAlbums } from './usePhotos';

/** What an owner can do to a list of photo ids. Each action resolves to whether it was done. */
export default function usePhotoActions() {
  const { t } = useTranslation('photos');
  const account = useAccount();
  const user = useUser();
  const albums = useAlbums();
  const save = useSave();
  const askToShare = useAskToShare();

  /** "a trip, an expense's receipt": where these photos show, or an empty string. */
  function placesOf(ids) {
    const uses = new Set(ids.flatMap((id) => usesOf(account.state.getState().tables, user, id)));
    return [...uses].map((use) => t(`uses.${use}`)).join(', ');
  }

  function confirmErase(ids) {
    const count = ids.length;
    const places = placesOf(ids);
    return confirm({
      title: t('erase.title', { count }),
      message: [t('erase.message', { count }), places && t('erase.inUse', { places })].filter(Boolean).join(' '),
      action: t('erase.action', { count }),
      danger: true,
    });
  }

  return {
    placesOf,
    confirmErase,
    canMove: albums.length > 0,

    setShared: (ids, isShared) =>
      isShared
        ? askToShare(ids)
        : save(editOps(ids, { isShared }), { message: t('share.undone', { count: ids.length }) }),

    async move(ids, fromId) {
      const options = [
        ...albums.map(({ id, name }) => ({ value: id, label: name, icon: Images })),
        { value: null, label: t('collections.loose.name'), icon: FolderMinus },
      ].filter(({ value }) => (value ?? 'loose') !== fromId);
      const albumId = await choose({ title: t('move.title', { count: ids.length }), options });
      return (
        albumId !== undefined && save(editOps(ids, { albumId }), { message: t('move.done', { count: ids.length }) })
      );
    },

    erase: async (ids) =>
      (await confirmErase(ids)) &&
      save(deleteOps(ids), { message: t('erase.done', { count: ids.length }), undoable: true }),
  };
}
