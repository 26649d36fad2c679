// The three steps of deleting an account without the app. `typed` is what the visitor entered.
import { escapeHtml } from '@pahiya/core/html';
import { paragraphs, publicPage } from './publicPage.js';
import { PAGE_WORDS } from './words.js';

const PATH = '/delete-account';

const page = (language, body) => publicPage({ language, path: PATH, title: PAGE_WORDS[language].title, body });

function field(words, { name, value = '', problem, attributes }) {
  const marks = problem ? 'aria-invalid="true" aria-describedby="problem" autofocus' : '';
  return `<label for="${name}">${words[name]}</label>
    <input id="${name}" name="${name}" value="${escapeHtml(value)}" required ${attributes} ${marks}>
    ${problem ? `<p id="problem" role="alert">${words.problems[problem]}</p>` : ''}`;
}

export function contactPage(language, typed = {}, problem) {
  const words = PAGE_WORDS[language];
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
  const words = PAGE_WORDS[language];
  const attributes = 'maxlength="20" inputmode="numeric" autocomplete="one-time-code"';
  return page(
    language,
    `${paragraphs([words.sent(typed.contact)])}
    <form method="post" action="${PATH}?lang=${language}">
      <input type="hidden" name="contact" value="${escapeHtml(typed.contact)}">
      ${field(words, { name: 'code', value: typed.code, problem, attributes })}
      <button>${words.confirm}</button>
    </form>
    <a href="${PATH}?lang=${language}">${words.startAgain}</a>`,
  );
}

export function donePage(language) {
  const { done, afterwards } = PAGE_WORDS[language];
  return page(language, `<p class="summary" role="status">${done}</p>${paragraphs([afterwards])}`);
}
