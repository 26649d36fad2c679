import { MAX_OPS_PER_CHANGE, odometerWarning } from '@pahiya/core/records';
import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import { confirm } from '../components/dialogs';
import { reportFailure } from '../i18n/messages';
import { UNDO_MS } from '../offline/account';
import { reachesServer, visibilityAfter } from '../offline/visibility';
import { useAccount } from './useAccount';
import useFormat from './useFormat';

/** Makes the id of a new record. */
export const useNewId = () => useAccount().newId;

/**
 * Gives `save(ops, { message, undoable, onUndone, replacing })`, which stores one user action and resolves to whether it did.
 * It asks before anything that lowers an odometer, shows `message` (with Undo if `undoable`), and shows a failure.
 * More ops than one change holds must not depend on each other, and cannot be undone.
 */
export function useSave(view) {
  const account = useAccount();
  const format = useFormat();
  const { t } = useTranslation();

  function acceptOdometer(ops) {
    const warning = odometerWarning(account.state.getState().tables, ops, (given) => account.preview(given, view));
    if (!warning) return true;
    const figures = { from: format.distance(warning.fromKm, 0), to: format.distance(warning.toKm, 0) };
    const words = (part) => t(`odometer.${warning.kind}.${part}`, figures);
    return confirm({ title: words('title'), message: words('message'), action: words('action') });
  }

  async function undo(change, onUndone) {
    toast.dismiss(change.id);
    if (await account.undo(change).catch(() => false)) onUndone?.();
    else toast.error(t('undoFailed'));
  }

  async function announce(message, { ops, change, visibility, undoable, onUndone }) {
    const action = { label: t('undo'), onClick: () => undo(change, onUndone) };
    const options = undoable && change ? { id: change.id, action, duration: UNDO_MS - 500 } : {};
    // An undoable change is not sent until its message has gone, so only the connection can be judged.
    const isConnected = onlineManager.isOnline() && !account.state.getState().failure;
    const isTrue = !visibility || (undoable ? isConnected : await reachesServer(account, ops));
    if (isTrue) toast.success(message, options);
    else toast.info(t(`notYet.${visibility}`), { duration: UNDO_MS, ...options });
  }

  return async (ops, { message, undoable, onUndone, replacing } = {}) => {
    try {
      if (!(await acceptOdometer(ops))) return false;
      const visibility = visibilityAfter(account.state.getState().tables, ops);
      const isOneChange = ops.length <= MAX_OPS_PER_CHANGE;
      const change = await (isOneChange
        ? account.save(ops, { undoable, view, replacing })
        : account.saveMany(ops.map((op) => [op])));
      if (message) announce(message, { ops, change, visibility, undoable, onUndone });
      return true;
    } catch (error) {
      toast.error(error.code === 'invalid' ? t('errors.notSaved') : reportFailure(t, error, 'save'));
      return false;
    }
  };
}

/** `useSave` for a form. It shows records as they were when it opened, so its author has not seen what came since. */
export function useFormSave() {
  const [view] = useState(useAccount().state.getState);
  return useSave(view);
}
