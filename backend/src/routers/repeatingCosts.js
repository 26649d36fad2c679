import { day } from '@pahiya/core/fields';
import { z } from 'zod';
import { pageOf } from '../services/paging.js';
import { listPayments, paymentPaging } from '../services/repeatingCosts.js';

export default [
  {
    method: 'get',
    path: '/repeating-costs/:id/payments',
    who: 'signedIn',
    summary: 'The payments of a repeating cost of yours up to today, newest first',
    query: z.object(paymentPaging.query),
    reply: pageOf(z.object({ date: day, amountInr: z.number(), isSkipped: z.boolean() })).extend({
      paidCount: z.int(),
      paidInr: z.number(),
      nextOn: day.nullable(),
    }),
    handle: ({ ctx, user, params, query }) => listPayments(ctx, user, params.id, query),
  },
];
