import { isWholePdf, MAX_COPY_BYTES, MAX_COPY_MB, startsAsPdf } from '@pahiya/core/papers';
import { COPY_LIMITS } from '@pahiya/core/plans';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFailure } from '../../i18n/messages';
import { nullUnlessStorageFailure } from '../../offline/problems';
import { useWhilePicking } from '../photos/useInterruptedPick';
import { useAccount } from '../useAccount';
import { useServices } from '../useServices';
import useCopyFiles from './useCopyFiles';

const MOST_AT_ONCE = 10;

/** Gives `add(from)`, where `from` is 'camera', 'library' or 'pdf', and the `problem` that left a file out, in words. */
export default function useAddCopies(paper) {
  const { t } = useTranslation('papers');
  const { photoPicker, pickFile } = useServices();
  const account = useAccount();
  const { copyFiles } = useCopyFiles();
  const whilePicking = useWhilePicking();
  const [problem, setProblem] = useState(null);
  const [isStoring, setStoring] = useState(false);
  const type = paper.type === 'licence' ? 'licenceCopy' : 'paperCopy';

  async function storePhoto(file) {
    const picture = await photoPicker.shrink(file, { hasThumb: false }).catch(nullUnlessStorageFailure);
    if (!picture) return setProblem(t('refused.notPhoto'));
    return copyFiles.addPhoto(paper.id, picture);
  }

  async function storePdf(file) {
    if (file.size > MAX_COPY_BYTES) return setProblem(t('refused.tooLarge', { limit: MAX_COPY_MB }));
    const bytes = await file.bytes();
    if (!isWholePdf(bytes)) return setProblem(t(startsAsPdf(bytes) ? 'refused.cutShort' : 'refused.notPdf'));
    return copyFiles.addPdf(paper.id, bytes);
  }

  async function storeEach(files, store) {
    const limit = COPY_LIMITS[type];
    setStoring(true);
    for (const file of files) {
      if (account.state.getState().tables[type]?.size >= limit) setProblem(t('refused.tooMany', { limit }));
      else await store(file);
    }
  }

  async function pickPhotos(from) {
    const picking = from === 'camera' ? photoPicker.takePhoto() : photoPicker.choosePhotos(MOST_AT_ONCE);
    const picked = await picking.catch(nullUnlessStorageFailure);
    return picked ? storeEach(picked, storePhoto) : setProblem(t(`photos:add.refused.${from}`));
  }

  function add(from) {
    setProblem(null);
    const adding =
      from === 'pdf'
        ? pickFile((file) => storeEach([file], storePdf))
        : whilePicking({ paperId: paper.id }, () => pickPhotos(from));
    adding.catch((error) => setProblem(reportFailure(t, error, 'paperCopy'))).finally(() => setStoring(false));
  }

  return { add, problem, isStoring };
}
