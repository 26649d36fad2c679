import { useEffect } from 'react';
import { noteProblem, persistProblemLog } from '../offline/problems';
import { scopedStorage } from '../offline/scopedStorage';

export { noteProblem };

/** Logs the errors that nothing catches, and stores the log while this copy of the app owns the storage. */
export function useProblemCapture({ storage, diagnostics }, isStorageOpen) {
  useEffect(() => diagnostics.watchErrors((error) => noteProblem(error, 'uncaught')), [diagnostics]);

  useEffect(() => {
    if (!isStorageOpen) return undefined;
    const persisting = persistProblemLog(scopedStorage(storage, 'device/'));
    return () => void persisting.then((stop) => stop());
  }, [storage, isStorageOpen]);
}
