import { SYSTEM_FONTS } from '@pahiya/core/fonts';
import { escapeHtml } from '@pahiya/core/html';
import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@pahiya/core/languages';
import { LEGAL_NAMES } from '@pahiya/core/legal';
import { translator } from '../translate.js';

/** The colours that are the same in light and dark. */
export const BRAND = { orange: '#ff7a1a', ink: '#1a1c20', cream: '#f6f4ef' };

const STYLE = `
  :root { color-scheme: light dark; --page: #f6f4ef; --card: #fff; --line: #e7e4db; --text: #1a1c20; --quiet: #5b606c;
    --link: #a84f0f; --good: #167552; --good-tint: #e6f5ef; --bad: #bb3732 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #14161a; --card: #1d2026; --line: #2b2f38; --text: #f6f4ef; --quiet: #a9adb6;
      --link: #ff9a52; --good: #5fd3a5; --good-tint: #15302a; --bad: #ff8f8a }
  }
  * { box-sizing: border-box }
  body { max-width: 40rem; margin: 0 auto; padding: 16px; background: var(--page); color: var(--text);
    font: 16px/1.6 ${SYSTEM_FONTS}; overflow-wrap: anywhere }
  header, nav { display: flex; flex-wrap: wrap; column-gap: 24px }
  nav { margin-top: 24px; padding-top: 8px; border-top: 1.5px solid var(--line) }
  a { display: inline-flex; align-items: center; gap: 8px; min-height: 44px; color: var(--link); font-weight: 600;
    text-decoration: none }
  .brand { margin-right: auto; color: var(--text); font-size: 20px }
  h1 { font-size: 28px; line-height: 1.3 }
  h2 { margin: 24px 0 0; font-size: 18px }
  p { margin: 8px 0 }
  small { color: var(--quiet) }
  .summary { padding: 12px 16px; border-radius: 14px; background: var(--good-tint); color: var(--good) }
  form { display: grid; gap: 8px; margin: 16px 0 8px; padding: 16px; border: 1.5px solid var(--line);
    border-radius: 14px; background: var(--card) }
  label, button { font-weight: 600 }
  input, button { width: 100%; min-height: 52px; padding: 8px 12px; border-radius: 14px; font-family: inherit;
    font-size: inherit }
  input { border: 1.5px solid #8f8d88; background: none; color: inherit }
  button { margin-top: 8px; border: 0; background: ${BRAND.orange}; color: ${BRAND.ink}; cursor: pointer }
  [role='alert'] { margin: 0; color: var(--bad) }`;

export const paragraphs = (texts) => texts.map((text) => `<p>${escapeHtml(text)}</p>`).join('');

/** The frame of the pages that need no app and no script. `head` and `body` are HTML; `path` is where the page lives. */
export function publicPage({ language, path, title, head = '', body }) {
  const t = translator(language);
  const inOtherLanguages = LANGUAGE_CODES.filter((code) => code !== language).map(
    (code) => `<a href="${path}?lang=${code}" lang="${code}">${LANGUAGE_NAMES[code]}</a>`,
  );
  const links = [
    ...LEGAL_NAMES.map((name) => [name, t(`legal:${name}.title`)]),
    ['delete-account', t('pages:deletion.title')],
  ];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · ${t('appName')}</title>
<link rel="icon" href="/app/favicon.ico">
<style>${STYLE}</style>
${head}
</head>
<header>
  <a class="brand" href="/app/">${t('appName')}</a>
  ${inOtherLanguages.join('')}
</header>
<main><h1>${escapeHtml(title)}</h1>${body}</main>
<nav>${links.map(([name, label]) => `<a href="/${name}?lang=${language}">${label}</a>`).join('')}</nav>
</html>`;
}
