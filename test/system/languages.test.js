import { readdirSync, readFileSync } from 'node:fs';
import { LEGAL_NAMES, legalDocument } from '@pahiya/core/legal';
import { describe, expect, test } from 'vitest';
import { PAGE_WORDS } from '../../backend/src/pages/words.js';
import { translationCalls } from '../support/translationCalls.js';

const SOURCE = new URL('../../mobile-app/src/', import.meta.url);
const read = (file) => readFileSync(new URL(file, SOURCE), 'utf8');
const filesOf = (language) => readdirSync(new URL(`i18n/${language}`, SOURCE));

const flatten = (words, prefix = '') =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'object' ? flatten(value, `${prefix}${name}.`) : [[prefix + name, String(value)]],
  );

const placeholdersIn = (text) => [...new Set([...text.matchAll(/{{\s*(\w+)/g)].map(([, name]) => name))].sort();

const NAMESPACES = filesOf('en').map((file) => file.replace('.json', ''));
const appWords = (namespace, language) => JSON.parse(read(`i18n/${language}/${namespace}.json`));

test('Hindi has the same files as English', () => {
  expect(filesOf('hi')).toEqual(filesOf('en'));
});

describe.each([
  ...NAMESPACES.map((namespace) => [namespace, (language) => appWords(namespace, language)]),
  ...LEGAL_NAMES.map((name) => [name, (language) => legalDocument(name, language, null)]),
  ['public pages', (language) => PAGE_WORDS[language]],
])('%s', (_, wordsIn) => {
  const [english, hindi] = ['en', 'hi'].map((language) => flatten(wordsIn(language)));

  test('has the same keys and placeholders in both languages', () => {
    const shapeOf = (words) => Object.fromEntries(words.map(([key, text]) => [key, placeholdersIn(text)]));
    expect(shapeOf(hindi)).toEqual(shapeOf(english));
  });

  test('has both forms of every plural', () => {
    const stems = (form) => english.flatMap(([key]) => (key.endsWith(form) ? key.slice(0, -form.length) : [])).sort();
    expect(stems('_one')).toEqual(stems('_other'));
  });

  test('has no Hindi that is blank or still an English phrase', () => {
    const isEnglish = (text) => !/\p{Script=Devanagari}/u.test(text) && /[a-z] [a-z]/.test(text);
    expect(hindi.filter(([, text]) => !text.trim() || isEnglish(text))).toEqual([]);
  });
});

describe('the words that the source asks for', () => {
  const entries = NAMESPACES.flatMap((namespace) =>
    flatten(appWords(namespace, 'en')).map(([key, text]) => ({ name: `${namespace}:${key}`, text })),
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
