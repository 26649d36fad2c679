// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getCalendars, getLocales } from 'expo-localization';

/** The phone's own language and regional settings. */
export default {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  usesMiles: () => ['us', 'uk'].includes(getLocales()[0].measurementSystem),
  uses24HourClock: () => Boolean(getCalendars()[0].uses24hourClock),
};
