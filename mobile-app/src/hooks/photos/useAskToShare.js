import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { useAccount } from '../useAccount';
import usePhotoChanges, { editOps } from './usePhotoChanges';

/** Gives `async (ids)`, which offers to share those photos that are private, and resolves to whether all are shared. */
export default function useAskToShare() {
  const { t } = useTranslation('photos');
  const account = useAccount();
  const save = usePhotoChanges();

  return async (ids) => {
    const { tables } = account.state.getState();
    const hidden = [...new Set(ids)].filter((id) => tables.photo?.get(id)?.isShared === false);
    if (!hidden.length) return true;
    const words = (part) => t(`share.${part}`, { count: hidden.length });
    const question = {
      title: words('title'),
      message: words('message'),
      action: words('action'),
      cancel: words('cancel'),
    };
    return (await confirm(question)) && save(editOps(hidden, { isShared: true }));
  };
}
