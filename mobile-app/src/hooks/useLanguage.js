import { pickLanguage } from '@pahiya/core/languages';
import { useEffect, useState, useSyncExternalStore } from 'react';
import i18n, { showLanguage } from '../i18n';
import { usePreference, useServices } from './useServices';
import useSettled from './useSettled';

// On a link that hangs, the app opens in English and changes over when the words arrive.
const LONGEST_WAIT_MS = 3000;

function onLanguageChange(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** The language that the app is in. Far lighter than `useTranslation`, for hooks that every row of a list uses. */
export const useCurrentLanguage = () => useSyncExternalStore(onLanguageChange, () => i18n.language);

/** The language that the owner wants, and whether the app is still without its words. */
export function useChosenLanguage() {
  const { locale } = useServices();
  const [choice] = usePreference('language');
  const language = pickLanguage(choice, ...locale.languages());
  return { language, isMissing: useCurrentLanguage() !== language };
}

/** Keeps the app in the chosen language, trying again on reconnecting. Tells whether there is reason to draw yet. */
export function useLanguageReady() {
  const { network, webApp } = useServices();
  const { language, isMissing } = useChosenLanguage();
  const [hasWaited, setHasWaited] = useState(false);

  useEffect(() => webApp?.keepLanguage(language), [language, webApp]);

  useEffect(() => {
    const stopWaiting = () => setHasWaited(true);
    const show = () => showLanguage(language).then(stopWaiting, stopWaiting);
    const timer = setTimeout(stopWaiting, LONGEST_WAIT_MS);
    const stopWatching = network.watch((isOnline) => isOnline && show());
    show();
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [language, network]);

  return hasWaited || !isMissing;
}

/** Whether the chosen language has been missing for long enough to say so. */
export function useIsLanguageLate() {
  const { isMissing } = useChosenLanguage();
  return useSettled(isMissing) && isMissing;
}
