import { LANGUAGES, WORD_OPTIONS } from '@pahiya/core/languages';
import i18next from 'i18next';

const resources = {};
for (const [code, { loadWords }] of Object.entries(LANGUAGES)) resources[code] = { ...(await loadWords()) };
await i18next.init({ ...WORD_OPTIONS, resources });

/** i18next's `t` for a language and, optionally, a namespace. What it gives is plain text, not HTML. */
export const translator = (language, namespace) => i18next.getFixedT(language, namespace);
