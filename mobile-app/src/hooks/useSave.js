import { MAX_OPS_PER_CHANGE, mayApply, odometerWarning, withLowering } from '@pahiya/core/records';
import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import { confirm } from '../components/dialogs';
import { reportFailure } from '../i18n/messages';
import { whenIdle } from '../libs/whenIdle';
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

  /** Resolves to the ops with the owner's answer in them, or to null if the owner backs out. */
  async function askAboutOdometer(ops) {
    const { tables } = account.state.getState();
    const warning = odometerWarning(tables, withLowering(tables, ops, true), (given) => account.preview(given, view));
    const answered = withLowering(tables, ops, warning?.kind === 'lower');
    if (!warning) return answered;
    const { kind, fromKm, toKm, date } = warning;
    const figures = { from: format.distance(fromKm, 0), to: format.distance(toKm, 0), date: date && format.date(date) };
    const words = (part) => t(`odometer.${kind}.${part}`, figures);
    return (await confirm({ title: words('title'), message: words('message'), action: words('action') }))
      ? answered
      : null;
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
    // What was saved is drawn first.
    await whenIdle();
    if (isTrue) toast.success(message, options);
    else toast.info(t(`notYet.${visibility}`), { duration: UNDO_MS, ...options });
  }

  return async (given, { message, undoable, onUndone, replacing } = {}) => {
    const { tables } = account.state.getState();
    // What the app generates may meet another person's record, and is merged with it.
    if (!given.every((op) => op.suggested || mayApply(op, tables[op.type]?.get(op.id), account.id))) {
      toast.error(t('sharing:entry.notYours'));
      return false;
    }
    try {
      const ops = await askAboutOdometer(given);
      if (!ops) return false;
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
