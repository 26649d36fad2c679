// Android often closes the app while the camera is open. These hooks bring the photo back to where it was going.
import { useRoute } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toast } from '../../components/toast';
import useCopyFiles from '../papers/useCopyFiles';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import usePhotoLibrary from './usePhotoLibrary';

const DRAFT = 'photoPick';

/** The label of the form field that photos are being picked for, if any. */
export const PickingFor = createContext(null);

/**
 * Gives `whilePicking(photoFields, work)`, which notes where photos are going for as long as `work` runs. Those with a
 * `paperId` become copies of that paper, and never Photos.
 */
export function useWhilePicking() {
  const { drafts } = useAccount();
  const { name, params } = useRoute();
  const label = useContext(PickingFor);
  return (photoFields, work) => {
    // Not awaited, since a browser opens its picker only within the tap itself.
    drafts.put(DRAFT, { route: { name, params }, values: { openedAt: Date.now(), photoFields, label } });
    return work().finally(() => drafts.remove(DRAFT));
  };
}

/** At launch, adds the photos that were being picked. */
export function useRescuePhotos() {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();
  const { drafts } = useAccount();
  const library = usePhotoLibrary();
  const { copyFiles } = useCopyFiles();

  const rescue = useEffectEvent(async () => {
    const { openedAt, photoFields, label } = drafts.leftOver(DRAFT)?.values ?? {};
    const picked = await photoPicker.interruptedPicks(openedAt);
    const paperId = photoFields?.paperId;
    const ids = [];
    try {
      for (const file of picked) {
        const picture = await photoPicker.shrink(file, { hasThumb: !paperId });
        ids.push(await (paperId ? copyFiles.addPhoto(paperId, picture) : library.copies.add(picture, photoFields)));
      }
    } catch {
      toast.error(t('add.unreadable', { count: picked.length - ids.length }));
    }
    if (drafts.leftOver(DRAFT)) drafts.remove(DRAFT);
    if (!ids.length) return;
    library.rescued.setState({ ids, label });
    toast.success(t(label || paperId || photoFields?.albumId ? 'add.rescuedHere' : 'add.rescued'), { duration: 7000 });
  });

  useEffect(() => void rescue(), [library]);
}

/** Hands a form field, once, the ids of the photos that were rescued for it. */
export function useRescuedFor(label, take) {
  const { rescued } = usePhotoLibrary();
  const ids = useStore(rescued, (state) => state.label === label && state.ids);
  const onRescued = useEffectEvent(take);
  useEffect(() => {
    if (!ids) return;
    rescued.setState({ ids: null });
    onRescued(ids);
  }, [rescued, ids]);
}
