import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { reportFailure } from '../../i18n/messages';
import { nullUnlessStorageFailure } from '../../offline/problems';
import useLimit from '../useLimit';
import { useServices } from '../useServices';
import { useWhilePicking } from './useInterruptedPick';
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
  const { photoPicker, openSettings } = useServices();
  const whilePicking = useWhilePicking();
  const { copies } = usePhotoLibrary();
  const hasRoom = useLimit('photo');
  const [progress, setProgress] = useState(null);
  const sayFailed = (error) => toast.error(reportFailure(t, error, 'photo'), LINGERING);

  async function store(picked, fields) {
    const ids = [];
    let unreadable = 0;
    try {
      for (const [done, file] of picked.entries()) {
        if (!hasRoom()) break;
        setProgress({ done, total: picked.length });
        const picture = await photoPicker.shrink(file).catch(nullUnlessStorageFailure);
        if (picture) ids.push(await copies.add(picture, fields));
        else unreadable += 1;
      }
    } catch (error) {
      sayFailed(error);
    }
    setProgress(null);
    if (unreadable) toast.error(t('add.unreadable', { count: unreadable }), LINGERING);
    return ids;
  }

  async function pickAndStore(from, { most, onTooMany, fields }) {
    if (!hasRoom()) return [];
    const picked = await (from === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhotos(most)).catch(
      nullUnlessStorageFailure,
    );
    if (!picked) {
      const action = { label: t('openSettings'), onClick: () => openSettings() };
      toast.error(t(`add.refused.${from}`), { ...LINGERING, action });
      return [];
    }
    if (picked.length > most) onTooMany(t('add.tooMany', { count: most }));
    return picked.length ? store(picked.slice(0, most), fields) : null;
  }

  const add = (from, { most = MOST_AT_ONCE, onTooMany = (words) => toast.error(words, LINGERING), ...fields } = {}) =>
    whilePicking(fields, () => pickAndStore(from, { most, onTooMany, fields })).catch((error) => {
      sayFailed(error);
      return [];
    });

  return { add, progress };
}
