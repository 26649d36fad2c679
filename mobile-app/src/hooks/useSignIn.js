import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** What the server offers and who runs it, or null until that is known. It is asked again on reconnecting. */
export function useServerSetup() {
  const { session, network } = useServices();
  const [setup, setSetup] = useState(null);
  useEffect(() => {
    if (setup) return undefined;
    return network.watch((isOnline) => isOnline && session.publicApi.get('/setup').then(setSetup, () => {}));
  }, [session, network, setup]);
  return setup;
}

/** A `contact` is `{ email }` or `{ phone }`. */
export function useSignIn() {
  const { session } = useServices();
  const { i18n } = useTranslation();
  return {
    hasExpired: useStore(session.state, (state) => state.hasExpired),
    sendCode: (contact) => session.publicApi.post('/auth/otp', { ...contact, language: i18n.language }),
    verify: (contact, code) => session.signIn({ ...contact, code }),
  };
}
