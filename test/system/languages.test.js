import { readdirSync, readFileSync } from 'node:fs';
import { FALLBACK_WORDS, LANGUAGE_CODES, LANGUAGES, pickLanguage } from '@pahiya/core/languages';
import { describe, expect, test } from 'vitest';
import { translationCalls } from '../support/translationCalls.js';

const SOURCE = new URL('../../mobile-app/src/', import.meta.url);
const read = (file) => readFileSync(new URL(file, SOURCE), 'utf8');
const filesOf = (language) => readdirSync(new URL(`../../core/src/languages/${language}`, import.meta.url));

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${name}.`) : [[prefix + name, String(value)]],
  );

const placeholdersIn = (text) => [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name))].sort();

const NAMESPACES = Object.keys(FALLBACK_WORDS);

test.each([
  [['hi-IN'], 'hi'],
  [['HI_in'], 'hi'],
  [['device', 'fr', 'hi', 'en'], 'hi'],
  [[undefined, null, 'constructor'], 'en'],
])('of %j, the language is %s', (tags, code) => expect(pickLanguage(...tags)).toBe(code));

test.each(NAMESPACES)('%s has both forms of every plural', (namespace) => {
  const keys = flatten(FALLBACK_WORDS[namespace]).map(([key]) => key);
  const stems = (form) => keys.flatMap((key) => (key.endsWith(form) ? key.slice(0, -form.length) : [])).sort();
  expect(stems('_one')).toEqual(stems('_other'));
});

test.each(LANGUAGE_CODES)('%s gives every file in its folder, through a file named for it', async (code) => {
  const files = filesOf(code).map((file) => file.split('.')[0]);
  const given = [...Object.keys(await LANGUAGES[code].loadWords()), `words-${code}`];
  expect(given.sort()).toEqual(files.filter((file) => !['index', 'places'].includes(file)).sort());
});

describe.each(LANGUAGE_CODES.filter((code) => code !== 'en'))('%s', (code) => {
  test('has the same keys and placeholders as English', async () => {
    const shapeOf = (words) => Object.fromEntries(flatten(words).map(([key, text]) => [key, placeholdersIn(text)]));
    expect(shapeOf(await LANGUAGES[code].loadWords())).toEqual(shapeOf(FALLBACK_WORDS));
  });

  test('has nothing that is blank or still an English phrase', async () => {
    const isEnglish = (text) => !/(?!\p{Script=Latin})\p{Letter}/u.test(text) && /[a-z] [a-z]/.test(text);
    const words = flatten(await LANGUAGES[code].loadWords());
    expect(words.filter(([, text]) => !text.trim() || isEnglish(text))).toEqual([]);
  });
});

describe('the words that the source asks for', () => {
  const entries = NAMESPACES.flatMap((namespace) =>
    flatten(FALLBACK_WORDS[namespace]).map(([key, text]) => ({ name: `${namespace}:${key}`, text })),
  );

  function faultOf({ namespace, key, values }) {
    const pattern = new RegExp(`^(common|${namespace}):${key.replaceAll('.', '\\.')}(_[a-z]+)?$`.replaceAll('*', '.*'));
    const found = entries.filter(({ name }) => pattern.test(name));
    if (!found.length) return `${namespace}:${key} is in no language file`;
    const isFilled = ({ text }) => !values || placeholdersIn(text).every((name) => values.includes(name));
    return found.some(isFilled) ? null : `${namespace}:${key} is not given all its values`;
  }

  const faultsIn = (source) =>
    translationCalls(source)
      .filter(faultOf)
      .map((call) => `${call.line} ${faultOf(call)}`);

  test('are checked in their own namespace, with their placeholders', () => {
    const source = `const { t } = useTranslation('auth');
      t('sendCode'), t('cancel'), t('garage:settings'), t(\`errors.\${code}\`), t('ago.days', { count });
      t(isSent ? 'resend' : 'settings');
      t('sentTo', { email });`;
    expect(faultsIn(source)).toEqual([
      '3 auth:settings is in no language file',
      '4 auth:sentTo is not given all its values',
    ]);
  });

  test('all exist', () => {
    const files = readdirSync(SOURCE, { recursive: true }).filter((file) => file.endsWith('.js'));
    expect(files.flatMap((file) => faultsIn(read(file)).map((fault) => `${file}:${fault}`))).toEqual([]);
  });
});
