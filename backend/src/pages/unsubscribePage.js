import { translator } from '../translate.js';
import { paragraphs, publicPage } from './publicPage.js';

/** `step` is 'ask', 'done' or 'broken'. Opening the link only asks, since mail scanners open every link. */
export function unsubscribePage(language, token, step) {
  const t = translator(language, 'pages');
  const form = step === 'ask' ? `<form method="post"><button>${t('unsubscribe.action')}</button></form>` : '';
  return publicPage({
    language,
    path: `/unsubscribe/${encodeURIComponent(token)}`,
    title: t('unsubscribe.title'),
    body: paragraphs([t(`unsubscribe.${step}`)]) + form,
  });
}
