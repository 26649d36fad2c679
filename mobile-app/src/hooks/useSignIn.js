import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from './useServices';

/** What the server offers and who runs it, or null until that is known. The last answer is kept for offline use. */
export function useServerSetup() {
  const { session, network } = useServices();
  useEffect(() => network.watch((isOnline) => isOnline && session.fetchSetup()), [session, network]);
  return useStore(session.state, ({ setup }) => setup);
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
