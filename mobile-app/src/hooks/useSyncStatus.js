import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useAccount, useAccountState } from './useAccount';

const marksByOutbox = new WeakMap();

function marksOf(changes) {
  if (!marksByOutbox.has(changes)) {
    const marks = changes.flatMap(({ ops, status }) => ops.map(({ id }) => [id, status]));
    marksByOutbox.set(changes, new Map(marks));
  }
  return marksByOutbox.get(changes);
}

/** 'waiting', 'blocked' or 'refused' for a record with an unsent change; otherwise undefined. */
export const useSyncMark = (recordId) => useAccountState(({ changes }) => marksOf(changes).get(recordId));

/** True while a device that has never synced is still fetching, when "nothing here" would not be the truth. */
export const useIsFirstPull = () => useAccountState(({ syncedAt, failure }) => !syncedAt && !failure);

/** Where the backup stands. `unsent` counts changes, trip routes and photos. */
export function useSyncStatus() {
  const { changes, uploads, syncedAt, isSyncing, failure } = useAccountState((state) => state);
  const refused = changes.filter(({ status }) => status === 'refused');
  const unsent = Object.values(uploads).reduce((total, count) => total + count, changes.length);
  return { changes, refused, uploads, unsent, syncedAt, isSyncing, failure };
}

/** What an owner can do with the outbox. A write that fails is shown, and leaves the change where it was. */
export function useSyncActions() {
  const { t } = useTranslation();
  const { sync, retry, discard, lostWith, moveToVehicle } = useAccount();
  const attempt =
    (write) =>
    (...input) =>
      write(...input).catch(() => toast.error(t('errors.storage')));
  return { sync, lostWith, retry: attempt(retry), discard: attempt(discard), moveToVehicle: attempt(moveToVehicle) };
}
