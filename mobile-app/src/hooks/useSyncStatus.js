import { useTranslation } from 'react-i18next';
import { toast } from '../components/toast';
import { reportFailure } from '../i18n/messages';
import { memoize } from '../libs/memoize';
import { UPLOAD_KINDS } from '../offline/account';
import { isSetAside } from '../offline/exchange';
import { useAccount, useAccountState } from './useAccount';

const marksOf = memoize((changes) => new Map(changes.flatMap(({ ops, status }) => ops.map(({ id }) => [id, status]))));

/** 'waiting', 'blocked' or 'refused' for a record with an unsent change; otherwise undefined. */
export const useSyncMark = (recordId) => useAccountState(({ changes }) => marksOf(changes).get(recordId));

/** True until the device has all its owner's records. Till then, "nothing here" would not be the truth. */
export const useIsFirstPull = () => useAccountState(({ syncedAt }) => !syncedAt);

/** The account's state, with the `refused` changes that need their owner, and a count of all that is `unsent`. */
export function syncStatusOf(state) {
  const { changes, uploads } = state;
  const refused = changes.filter((change) => change.status === 'refused' && !isSetAside(change));
  const unsent = Object.values(uploads).reduce((total, count) => total + count, changes.length);
  const isCounting = !UPLOAD_KINDS.every((kind) => kind in uploads);
  return { ...state, refused, unsent, isCounting, hasSetAside: changes.some(isSetAside) };
}

export const useSyncStatus = () => syncStatusOf(useAccountState((state) => state));

/** What an owner can do with the outbox. A write that fails is shown, and leaves the change where it was. */
export function useSyncActions() {
  const { t } = useTranslation();
  const { syncNow, dismissDamagedChanges, retry } = useAccount();
  const attempt =
    (write) =>
    (...input) =>
      write(...input).catch((error) => toast.error(reportFailure(t, error, 'sync')));
  return {
    syncNow,
    dismissDamagedChanges: attempt(dismissDamagedChanges),
    retry: attempt(retry),
  };
}
