import { FALLBACK_LANGUAGE, FALLBACK_WORDS, LANGUAGES, WORD_OPTIONS } from '@pahiya/core/languages';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';

// A later release's category, fuel, type, kind or status has no word here, and reads as "Other".
const NAME_OF_A_CHOICE = /(^|\.)(categories|\w*[tT]ypes|kinds|subjects|status)\.\w+$/;
const parseMissingKeyHandler = (key, fallback) => fallback ?? (NAME_OF_A_CHOICE.test(key) ? i18next.t('other') : key);

if (Platform.OS === 'web') i18next.on('languageChanged', (code) => (document.documentElement.lang = code));
i18next
  .use(initReactI18next)
  .init({ ...WORD_OPTIONS, parseMissingKeyHandler, resources: { [FALLBACK_LANGUAGE]: { ...FALLBACK_WORDS } } });

let lastAsked;

/** Shows the app in a language. In a browser that must download it, this can fail, and the words stay as they are. */
export async function showLanguage(code) {
  lastAsked = code;
  if (!i18next.hasResourceBundle(code, WORD_OPTIONS.defaultNS)) {
    const namespaces = Object.entries(await LANGUAGES[code].loadWords());
    for (const [namespace, words] of namespaces) i18next.addResourceBundle(code, namespace, words);
  }
  if (code === lastAsked && code !== i18next.language) await i18next.changeLanguage(code);
}

export default i18next;
