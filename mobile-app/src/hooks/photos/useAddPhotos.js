import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from '../../components/toast';
import { choosePhotos, shrink, takePhoto } from '../../services/photoPicker';
import useLimit from '../useLimit';
import usePhotoLibrary from './usePhotoLibrary';

const MOST_AT_ONCE = 50;
const LINGERING = { duration: 7000 };

/**
 * Gives `add(from, { most, albumId, onTooMany })`, where `from` is 'camera' or 'library'. It resolves to the new photos' ids, or
 * to null if the picker was closed, and says why any was left out. `progress` is `{ done, total }` while it works.
 * `onTooMany(words)` is for a caller that shows those words itself, where a sheet or a question would cover a toast.
 */
export default function useAddPhotos() {
  const { t } = useTranslation('photos');
  const { copies } = usePhotoLibrary();
  const hasRoom = useLimit('photo');
  const [progress, setProgress] = useState(null);

  async function keep(picked, fields) {
    const ids = [];
    let unreadable = 0;
    try {
      for (const [done, file] of picked.entries()) {
        if (!hasRoom()) break;
        setProgress({ done, total: picked.length });
        const picture = await shrink(file).catch(() => null);
        if (picture) ids.push(await copies.add(picture, fields));
        else unreadable += 1;
      }
    } catch {
      toast.error(t('errors.storage'), LINGERING);
    }
    setProgress(null);
    if (unreadable) toast.error(t('add.unreadable', { count: unreadable }), LINGERING);
    return ids;
  }

  async function add(
    from,
    { most = MOST_AT_ONCE, onTooMany = (words) => toast.error(words, LINGERING), ...fields } = {},
  ) {
    if (!hasRoom()) return [];
    const picked = await (from === 'camera' ? takePhoto() : choosePhotos(most)).catch(() => null);
    if (!picked) {
      const action = { label: t('openSettings'), onClick: () => Linking.openSettings() };
      toast.error(t(`add.refused.${from}`), { ...LINGERING, action });
      return [];
    }
    if (picked.length > most) onTooMany(t('add.tooMany', { count: most }));
    return picked.length ? keep(picked.slice(0, most), fields) : null;
  }

  return { add, progress };
}
