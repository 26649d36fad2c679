// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import enAuth from './en/auth.json';
import enCommon from './en/common.json';
import hiAuth from './hi/auth.json';
import hiCommon from './hi/common.json';

/** Each language under its own name. */
export const LANGUAGES = { en: 'English', hi: 'हिन्दी' };

/** The language for a preference, which may be 'device'. */
export const languageFor = (choice) =>
  [choice, ...getLocales().map(({ languageCode }) => languageCode)].find((code) => code in LANGUAGES) ?? 'en';

// Only what Sign-in needs is here. areaWords.js adds the rest with the signed-in app.
i18next.use(initReactI18next).init({
  lng: languageFor('device'),
  fallbackLng: 'en',
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
  resources: { en: { common: enCommon, auth: enAuth }, hi: { common: hiCommon, auth: hiAuth } },
});

export default i18next;
