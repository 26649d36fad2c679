import { MINUTE_MS } from '@pahiya/core/dates';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryClient } from '../api/queryClient';
import { whenIdle } from '../libs/whenIdle';
import { openAccount } from '../offline/account';
import { useServices } from './useServices';

const POLL_MS = 4 * MINUTE_MS;

// What was saved is drawn before it is sent.
const afterSave = (sync) => whenIdle().then(sync);

/** Syncs at launch, on reconnecting, on coming to the front, and every few minutes while in front. */
function keepInStep(account, { network, foreground }) {
  const stopNetwork = network.watch((isOnline) => {
    onlineManager.setOnline(isOnline);
    account.sync();
  });
  const stopForeground = foreground.watch((isActive) => {
    focusManager.setFocused(isActive);
    if (isActive) account.sync();
  });
  const poll = setInterval(() => focusManager.isFocused() && account.sync(), POLL_MS);
  return () => {
    stopNetwork();
    stopForeground();
    clearInterval(poll);
  };
}

/** Opens an account's records. `account` is null until they are read; a failed read goes to the error boundary. */
export default function useOpenAccount(userId) {
  const { storage, session, newId, network, foreground, release } = useServices();
  const [{ account, error }, setOutcome] = useState({ account: null });
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const opening = openAccount({ userId, storage, newId, release, afterSave, api: session.apiFor(userId) }).then(
      (opened) => ({ account: opened }),
      (failure) => ({ error: failure }),
    );
    opening.then(setOutcome);
    return () => {
      opening.then((outcome) => outcome.account?.close()).then(() => queryClient.clear());
    };
  }, [userId, storage, newId, release, session, queryClient]);

  useEffect(() => (account ? keepInStep(account, { network, foreground }) : undefined), [account, network, foreground]);

  if (error) throw error;
  return { account, queryClient };
}
