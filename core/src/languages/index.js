import * as LANGUAGES from './list.js';

/**
 * @typedef {object} Language
 * @property {string} name What its speakers call it.
 * @property {() => Promise<object>} loadWords Its words, by namespace. In a browser this is a download of its own.
 * @property {string} [places] Its names for states and cities. They are understood whichever language is chosen.
 */

/** Each {@link Language}, by its ISO 639 code. */
export { LANGUAGES };

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

export const LANGUAGE_NAMES = Object.fromEntries(LANGUAGE_CODES.map((code) => [code, LANGUAGES[code].name]));

/** English stands in for a language that we lack, and for a word that a language lacks. */
export const FALLBACK_LANGUAGE = 'en';

export * as FALLBACK_WORDS from './en/words-en.js';

/** How i18next reads the words, in the app and on the server. */
export const WORD_OPTIONS = {
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
};

/** The first language that we have among these tags, such as 'ta' or 'hi-IN'. */
export function pickLanguage(...tags) {
  const codes = tags.map((tag) => tag?.split(/[-_]/)[0].toLowerCase());
  return codes.find((code) => LANGUAGE_CODES.includes(code)) ?? FALLBACK_LANGUAGE;
}
