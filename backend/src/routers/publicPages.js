import { text } from '@pahiya/core/fields';
import { readEmail, readPhone, readSignInCode } from '@pahiya/core/input';
import { FALLBACK_WORDS } from '@pahiya/core/languages';
import { LEGAL_NAMES } from '@pahiya/core/legal';
import express from 'express';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { codePage, contactPage, donePage } from '../pages/deletionPages.js';
import { legalPage } from '../pages/legalPage.js';
import { pageRoute } from '../pages/pageRoute.js';
import { unsubscribePage } from '../pages/unsubscribePage.js';
import { requestDeletionByCode } from '../services/account/deletion.js';
import { sendCode } from '../services/auth/signInCodes.js';
import { subscriberOf, unsubscribe } from '../services/emailReminders/subscription.js';
import { publicSetup } from '../services/platform.js';

const FORM = {
  method: 'post',
  consumes: 'application/x-www-form-urlencoded',
  before: () => [express.urlencoded({ limit: '10kb' })],
  body: z.object({ contact: text(300).default(''), code: text(300).default('') }),
};

const unreadable = (field) => new ApiError(400, field, `The ${field} could not be read.`);

function contactIn(body) {
  const email = readEmail(body.contact).value;
  const phone = readPhone(body.contact).value;
  if (!email && !phone) throw unreadable('contact');
  return email ? { email } : { phone };
}

const unsubscribeStep = (step, work, route) =>
  pageRoute({
    ...route,
    path: '/unsubscribe/:token',
    params: z.object({ token: z.string().max(200) }),
    async render({ ctx, params }, language) {
      await work(ctx, params.token);
      return unsubscribePage(language, params.token, step);
    },
    refused: (language) => unsubscribePage(language, 'unknown', 'broken'),
  });

export default [
  unsubscribeStep('ask', subscriberOf, { summary: 'The page that a reminder mail links to' }),
  unsubscribeStep('done', unsubscribe, { method: 'post', summary: 'Stop reminders by email, with no sign-in' }),
  ...LEGAL_NAMES.map((name) =>
    pageRoute({
      path: `/${name}`,
      summary: FALLBACK_WORDS.legal[name].title,
      render: ({ ctx }, language) => legalPage(name, language, publicSetup(ctx)),
    }),
  ),
  pageRoute({
    path: '/delete-account',
    summary: 'The page for deleting an account without the app',
    render: (call, language) => contactPage(language),
  }),
  pageRoute({
    ...FORM,
    path: '/delete-account/code',
    summary: 'Send the code that confirms a deletion',
    async render({ ctx, body, req }, language) {
      await sendCode(ctx, { ...contactIn(body), language }, req.ip);
      return codePage(language, body);
    },
    refused: contactPage,
  }),
  pageRoute({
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
