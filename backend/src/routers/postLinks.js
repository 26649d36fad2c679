import { REPORT_REASONS } from '@pahiya/core/community';
import { id, text } from '@pahiya/core/fields';
import { PHOTO_SIZES } from '@pahiya/core/photos';
import { z } from 'zod';
import { sendImage } from '../middleware/sendImage.js';
import { originOf } from '../middleware/originOf.js';
import { pageRoute } from '../pages/pageRoute.js';
import { noPostPage, postPage } from '../pages/postPage.js';
import { findLink, makeLink, withdrawLink } from '../services/postLinks/links.js';
import {
  drawPreview,
  getLinkedPostWithPhotos,
  openLinkedPhoto,
  reportLinkedPost,
} from '../services/postLinks/visits.js';
import { networkOf, spend } from '../services/rateLimit.js';

// A mobile network puts many people behind one address, and a page's photos count too.
const VISITS = { name: 'linkVisits', uses: 1200, seconds: 60, message: 'Too many requests. Try again in a minute.' };

const codeParams = z.object({ code: text(200) });
const present = (ctx, req, link) => ({ url: link && `${originOf(ctx, req)}/p/${link.code}` });

function admitVisitor({ ctx, req, res }) {
  res.set('X-Robots-Tag', 'noindex, nofollow, noarchive');
  return spend(ctx, VISITS, networkOf(req.ip));
}

export default [
  {
    method: 'get',
    path: '/posts/:id/link',
    who: 'signedIn',
    summary: 'The public link of a post of yours, if it has one',
    reply: z.object({ url: z.url().nullable() }),
    handle: async ({ ctx, user, params, req }) => present(ctx, req, await findLink(ctx, user, params.id)),
  },
  {
    method: 'post',
    path: '/posts/:id/link',
    who: 'member',
    summary: 'Make a link that shows a post of yours to anyone who has it. Safe to repeat',
    reply: z.object({ url: z.url() }),
    status: 201,
    handle: async ({ ctx, user, params, req }) => present(ctx, req, await makeLink(ctx, user, params.id)),
  },
  {
    method: 'delete',
    path: '/posts/:id/link',
    who: 'signedIn',
    summary: 'Withdraw that link for good. Safe to repeat',
    handle: ({ ctx, user, params }) => withdrawLink(ctx, user, params.id),
  },
  pageRoute({
    path: '/p/:code',
    summary: "The page of a post's public link",
    queuesVisitors: true,
    params: codeParams,
    async render(call, language) {
      const { code } = call.params;
      await admitVisitor(call);
      return postPage(language, await getLinkedPostWithPhotos(call.ctx, code), {
        origin: originOf(call.ctx, call.req),
        code,
      });
    },
    refused: (language, body, problem) => noPostPage(language, problem),
  }),
  {
    method: 'get',
    path: '/p/:code/photos/:id',
    who: 'anyone',
    summary: 'A photo on that page',
    queuesVisitors: true,
    params: codeParams.extend({ id }),
    query: z.object({ size: z.enum(PHOTO_SIZES).default('display') }),
    produces: 'image/jpeg',
    async handle(call) {
      const { ctx, params, query, res } = call;
      await admitVisitor(call);
      await sendImage(res, await openLinkedPhoto(ctx, params.code, params.id, query.size));
    },
  },
  {
    method: 'get',
    path: '/p/:code/preview.jpg',
    who: 'anyone',
    summary: "That page's picture for chat apps",
    queuesVisitors: true,
    oneAtATime: true,
    params: codeParams,
    produces: 'image/jpeg',
    async handle(call) {
      await admitVisitor(call);
      const picture = await drawPreview(call.ctx, call.params.code);
      call.res.type('jpeg').send(picture);
    },
  },
  {
    method: 'post',
    path: '/p/:code/reports',
    who: 'member',
    summary: "Report that page's post. A repeat opens nothing",
    params: codeParams,
    body: z.object({ reason: z.enum(REPORT_REASONS) }),
    reply: z.object({ isRepeat: z.boolean() }),
    status: 201,
    handle: ({ ctx, user, params, body }) => reportLinkedPost(ctx, user, params.code, body.reason),
  },
];
