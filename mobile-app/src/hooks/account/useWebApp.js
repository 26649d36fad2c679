import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { toast } from '../../components/toast';
import { useServices } from '../useServices';

const NOT_A_WEB_APP = createStore(() => ({}));
const OFFER_MS = 10_000;

// An update reloads the page. Any other screen may hold something half typed.
const SAFE_TO_RELOAD = ['Tabs', 'Settings'];

/** `{ isInTab, install, update }`: see pwa/webApp.web.js. It is empty where the entry file handed in no web app. */
export const useWebApp = () => useStore(useServices().webApp?.state ?? NOT_A_WEB_APP);

/** The function that switches to a waiting release, or null while there is none or it could lose something. */
export function useUpdate() {
  const container = useContext(NavigationContainerRefContext);
  const { update } = useWebApp();
  const isSafe = useSyncExternalStore(
    useCallback((listener) => container.addListener('state', listener), [container]),
    () => Boolean(update && container.getRootState()?.routes.every(({ name }) => SAFE_TO_RELOAD.includes(name))),
  );
  return isSafe ? update : null;
}

/** Offers a new release once, at the first safe moment. After that it waits in Settings. */
export function useUpdateOffer() {
  const { t } = useTranslation('account');
  const update = useUpdate();
  const wasOffered = useRef(false);

  useEffect(() => {
    if (!update || wasOffered.current) return undefined;
    wasOffered.current = true;
    const id = toast(t('webApp.ready'), { duration: OFFER_MS, action: { label: t('webApp.update'), onClick: update } });
    return () => void toast.dismiss(id);
  }, [update, t]);
}

/** Asks the browser not to clear the app's records when space runs low. */
export function useKeptStorage() {
  const { webApp } = useServices();
  useEffect(() => void webApp?.keepStorage(), [webApp]);
}
