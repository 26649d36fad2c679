import { useEffect, useState } from 'react';
import { clearErasedAccounts } from '../../offline/erasedAccounts';
import { createRetrier } from '../../offline/retrier';
import { useServices } from '../useServices';

/** Clears erased accounts from this device, once it can ask. Gives whether it has; null during the first try. */
export default function useErasedAccounts() {
  const services = useServices();
  const [hasCleared, setCleared] = useState(null);

  useEffect(() => {
    const clearer = createRetrier('erasedAccounts', async () => {
      try {
        if (await clearErasedAccounts(services)) setCleared(true);
        clearer.stop();
      } finally {
        setCleared((before) => before ?? false);
      }
    });
    const stopWatching = services.network.watch(clearer.run);
    return () => {
      stopWatching();
      clearer.stop();
    };
  }, [services]);

  return hasCleared;
}
