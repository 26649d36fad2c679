import { useEffect, useRef, useState } from 'react';
import { exportFileName } from '@pahiya/core/logbooks';
import { useAccount } from '../useAccount';
import { useRefreshProfile } from '../useProfile';
import { useServices } from '../useServices';
import useToday from '../useToday';

/**
 * Syncs, downloads the export and hands it over. `step` is 'idle', 'syncing', 'downloading' (with `bytes` so far) or
 * 'ready' (with its `file`). `saveCopy` is there only where handing the file over does not save it.
 */
export default function useExport() {
  const account = useAccount();
  const { exportFile, shareFile } = useServices();
  const refreshProfile = useRefreshProfile();
  const name = exportFileName(useToday());
  const [state, setState] = useState({ step: 'idle' });
  const running = useRef(null);
  useEffect(() => () => running.current?.abort(), []);

  const noteFailure = (failure) => setState((before) => ({ ...before, failure }));
  const share = (file) => shareFile(file).catch(noteFailure);

  async function start() {
    const { signal } = (running.current = new AbortController());
    const show = (next) => signal.aborted || setState(next);
    show({ step: 'syncing' });
    await account.sync();
    if (signal.aborted) return;
    const { changes, uploads } = account.state.getState();
    const isIncomplete = changes.length > 0 || Object.values(uploads).some(Boolean);
    try {
      const onBytes = (bytes) => show({ step: 'downloading', bytes });
      onBytes(0);
      const zip = await exportFile.download(account.api, { name, signal, onBytes });
      const file = { ...zip, name, isIncomplete, mimeType: 'application/zip' };
      show({ step: 'ready', file });
      if (!exportFile.saveCopy) await share(file);
    } catch (failure) {
      if (failure.code === 'premiumRequired') refreshProfile();
      show({ step: 'idle', failure });
    }
  }

  function cancel() {
    running.current.abort();
    setState({ step: 'idle' });
  }

  return {
    ...state,
    start,
    cancel,
    share: () => share(state.file),
    saveCopy:
      exportFile.saveCopy && (() => exportFile.saveCopy(state.file).catch(() => noteFailure({ code: 'storage' }))),
  };
}
