import { text } from '@pahiya/core/fields';
import { readEmail, readPhone, readSignInCode } from '@pahiya/core/input';
import { FALLBACK_WORDS, pickLanguage } from '@pahiya/core/languages';
import { LEGAL_NAMES } from '@pahiya/core/legal';
import express from 'express';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { codePage, contactPage, donePage } from '../pages/deletionPages.js';
import { legalPage } from '../pages/legalPage.js';
import { requestDeletionByCode } from '../services/account/deletion.js';
import { sendCode } from '../services/auth/signInCodes.js';
import { publicSetup } from '../services/platform.js';

const FORM = {
  method: 'post',
  consumes: 'application/x-www-form-urlencoded',
  before: () => [express.urlencoded({ limit: '10kb' })],
  body: z.object({ contact: text(300).default(''), code: text(300).default('') }),
};

/** `render(call, language)` gives the HTML. If it is refused, `refused(language, body, problem)` gives that page. */
const page = ({ render, refused, ...route }) => ({
  method: 'get',
  who: 'anyone',
  produces: 'text/html',
  query: z.object({ lang: z.string().optional().describe("A language's code, such as hi; the browser's by default") }),
  ...route,
  async handle(call) {
    const { query, body, req, res } = call;
    const language = pickLanguage(query.lang, ...req.acceptsLanguages());
    try {
      res.send(await render(call, language));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      res.status(error.status).send(refused(language, body, error.code));
    }
  },
});

const unreadable = (field) => new ApiError(400, field, `The ${field} could not be read.`);

function contactIn(body) {
  const email = readEmail(body.contact).value;
  const phone = readPhone(body.contact).value;
  if (!email && !phone) throw unreadable('contact');
  return email ? { email } : { phone };
}

export default [
  ...LEGAL_NAMES.map((name) =>
    page({
      path: `/${name}`,
      summary: FALLBACK_WORDS.legal[name].title,
      render: ({ ctx }, language) => legalPage(name, language, publicSetup(ctx)),
    }),
  ),
  page({
    path: '/delete-account',
    summary: 'The page for deleting an account without the app',
    render: (call, language) => contactPage(language),
  }),
  page({
    ...FORM,
    path: '/delete-account/code',
    summary: 'Send the code that confirms a deletion',
    async render({ ctx, body, req }, language) {
      await sendCode(ctx, { ...contactIn(body), language }, req.ip);
      return codePage(language, body);
    },
    refused: contactPage,
  }),
  page({
    ...FORM,
    path: '/delete-account',
    summary: 'Ask for deletion with that code',
    async render({ ctx, body, req }, language) {
      const contact = contactIn(body);
      const code = readSignInCode(body.code).value;
      if (!code) throw unreadable('code');
      await requestDeletionByCode(ctx, contact, code, req.ip);
      return donePage(language);
    },
    refused: (language, body, problem) =>
      (['code', 'wrongCode'].includes(problem) ? codePage : contactPage)(language, body, problem),
  }),
];
