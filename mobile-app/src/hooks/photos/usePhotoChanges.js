import { MAX_OPS_PER_CHANGE } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAccount } from '../useAccount';
import { useSave } from '../useSave';

export const editOps = (ids, set) => ids.map((id) => ({ type: 'photo', id, set }));

export const deleteOps = (ids) => ids.map((id) => ({ type: 'photo', id, delete: true }));

/** As `useSave`, for any number of ops. More than one change holds cannot be undone. */
export default function usePhotoChanges() {
  const { t } = useTranslation();
  const account = useAccount();
  const save = useSave();

  return async (ops, options = {}) => {
    if (ops.length <= MAX_OPS_PER_CHANGE) return save(ops, options);
    try {
      await account.saveMany(ops.map((op) => [op]));
      if (options.message) toast.success(options.message);
      return true;
    } catch {
      toast.error(t('errors.storage'));
      return false;
    }
  };
}
