import { useCallback, useEffect, useState } from 'react';
import { useProblemCapture } from './useProblemCapture';

/** Claims and reads the device's store. `stage` is 'opening', 'open', 'elsewhere' (another tab has it) or 'failed'. */
export default function useLaunch({ storage, preferences, session, network, diagnostics }) {
  const [stage, setStage] = useState('opening');

  const open = useCallback(
    (takeOver) =>
      storage
        .claim({ takeOver, onLost: () => setStage('elsewhere') })
        .then(async (isOwner) => {
          await Promise.all([preferences.load(), isOwner && session.load()]);
          setStage(isOwner ? 'open' : 'elsewhere');
        })
        .catch(() => setStage('failed')),
    [storage, preferences, session],
  );

  useEffect(() => {
    open(false);
  }, [open]);

  useProblemCapture({ storage, diagnostics }, stage === 'open');
  useEffect(() => network.watch(session.finishSignOut), [network, session]);

  return { stage, retry: () => open(stage === 'elsewhere') };
}
