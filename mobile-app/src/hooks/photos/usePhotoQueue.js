import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/toast';
import { useServices } from '../useServices';
import usePhotoLibrary from './usePhotoLibrary';

/** Runs the upload queue, and rescues a photo that was being taken when the phone closed the app. */
export default function usePhotoQueue() {
  const { t } = useTranslation('photos');
  const { interruptedPicks, shrink } = useServices().photoPicker;
  const library = usePhotoLibrary();

  const rescue = useEffectEvent(async () => {
    const picked = await interruptedPicks();
    try {
      for (const file of picked) await library.copies.add(await shrink(file));
      if (picked.length) toast.success(t('add.rescued'), { duration: 7000 });
    } catch {
      toast.error(t('add.unreadable', { count: picked.length }));
    }
  });

  useEffect(() => {
    rescue();
    return library.start();
  }, [library]);
}
