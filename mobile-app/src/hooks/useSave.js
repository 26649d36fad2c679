import { odometerWarning } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { confirm } from '../components/dialogs';
import { UNDO_MS } from '../offline/account';
import { useAccount } from './useAccount';
import useFormat from './useFormat';

/** Makes the id of a new record. */
export const useNewId = () => useAccount().newId;

/**
 * Gives `save(ops, { message, undoable })`, which stores one user action and resolves to whether it did.
 * It asks before anything that lowers an odometer, shows `message` (with Undo if `undoable`), and shows a failure.
 */
export function useSave() {
  const account = useAccount();
  const format = useFormat();
  const { t } = useTranslation();

  function acceptOdometer(ops) {
    const warning = odometerWarning(account.state.getState().tables, ops, account.preview);
    if (!warning) return true;
    const figures = { from: format.distance(warning.fromKm, 0), to: format.distance(warning.toKm, 0) };
    const words = (part) => t(`odometer.${warning.kind}.${part}`, figures);
    return confirm({ title: words('title'), message: words('message'), action: words('action') });
  }

  async function undo(change) {
    toast.dismiss(change.id);
    if (!(await account.undo(change).catch(() => false))) toast.error(t('undoFailed'));
  }

  return async (ops, { message, undoable } = {}) => {
    try {
      if (!(await acceptOdometer(ops))) return false;
      const change = await account.save(ops, { undoable });
      const action = { label: t('undo'), onClick: () => undo(change) };
      if (message) toast.success(message, undoable && change ? { id: change.id, action, duration: UNDO_MS - 500 } : {});
      return true;
    } catch (error) {
      toast.error(t(error.code === 'invalid' ? 'errors.notSaved' : 'errors.storage'));
      return false;
    }
  };
}
