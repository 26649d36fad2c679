// The three steps of deleting an account without the app. `typed` is what the visitor entered.
import { GRACE_DAYS } from '@pahiya/core/deletion';
import { escapeHtml } from '@pahiya/core/html';
import { translator } from '../translate.js';
import { paragraphs, publicPage } from './publicPage.js';

const PATH = '/delete-account';

const wordsIn = (language, { contact } = {}) =>
  translator(language)('pages:deletion', { returnObjects: true, days: GRACE_DAYS, contact });

const page = (language, body) => publicPage({ language, path: PATH, title: wordsIn(language).title, body });

function field(words, { name, value = '', problem, attributes }) {
  const marks = problem ? 'aria-invalid="true" aria-describedby="problem" autofocus' : '';
  return `<label for="${name}">${words[name]}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required ${attributes} ${marks}>
    ${problem ? `<p id="problem" role="alert">${words.problems[problem]}</p>` : ''}`;
}

export function contactPage(language, typed = {}, problem) {
  const words = wordsIn(language);
  const attributes = 'maxlength="254" inputmode="email" autocomplete="username" autocapitalize="none"';
  return page(
    language,
    `${paragraphs(words.intro)}
    <form method="post" action="${PATH}/code?lang=${language}">
      ${field(words, { name: 'contact', value: typed.contact, problem, attributes })}
      <button>${words.sendCode}</button>
    </form>`,
  );
}

export function codePage(language, typed, problem) {
  const words = wordsIn(language, typed);
  const attributes = 'maxlength="20" inputmode="numeric" autocomplete="one-time-code"';
  return page(
    language,
    `${paragraphs([words.sent])}
    <form method="post" action="${PATH}?lang=${language}">
      <input type="hidden" name="contact" value="${escapeHtml(typed.contact)}">
      ${field(words, { name: 'code', value: typed.code, problem, attributes })}
      <button>${words.confirm}</button>
    </form>
    <a href="${PATH}?lang=${language}">${words.startAgain}</a>`,
  );
}

export function donePage(language) {
  const { done, afterwards } = wordsIn(language);
  return page(language, `<p class="summary" role="status">${done}</p>${paragraphs([afterwards])}`);
}
