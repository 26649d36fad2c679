import { userSchema } from '@pahiya/core/accounts';
import { day, moment, text } from '@pahiya/core/fields';
import { z } from 'zod';
import { PAID_SERVICES } from '../services/ceilings.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { dashboard, SETUP_STEPS } from '../services/staff/dashboard.js';
import { COUNTED_TABLES } from '../services/staff/growth.js';
import { reason } from '../services/staff/reason.js';
import {
  deletionPaging,
  findUser,
  listDeletions,
  searchUsers,
  setPremium,
  USER_GROUPS,
} from '../services/staff/users.js';

export default [
  {
    method: 'get',
    path: '/staff/dashboard',
    who: 'staff',
    summary: "Counts by day, open reports, the age of the fuel prices, today's paid calls, and what is not set up yet",
    query: z.object({ days: z.coerce.number().int().min(1).max(366).default(30) }),
    reply: z.object({
      days: z.array(day),
      growth: z.record(z.enum(Object.keys(COUNTED_TABLES)), z.object({ total: z.int(), added: z.array(z.int()) })),
      reports: z.object({ open: z.int(), oldestAt: moment.nullable() }),
      prices: z.object({ count: z.int(), newestAt: moment.nullable(), oldestAt: moment.nullable() }),
      notSetUp: z.array(z.enum(SETUP_STEPS)),
      paidCalls: z.array(z.object({ service: z.enum(PAID_SERVICES), used: z.int(), ceiling: z.int() })),
      restoreListLostAt: moment.nullable(),
    }),
    handle: ({ ctx, query }) => dashboard(ctx, query),
  },
  {
    method: 'get',
    path: '/staff/users',
    who: 'staff',
    summary: 'Accounts, newest first, with emails and numbers masked',
    query: z.object({
      q: text(254).optional().describe('Part of a name or handle, or a whole email or number'),
      group: z.enum(Object.keys(USER_GROUPS)).optional(),
      ...newestPaging.query,
    }),
    reply: pageOf(userSchema),
    handle: ({ ctx, query }) => searchUsers(ctx, query),
  },
  {
    method: 'get',
    path: '/staff/users/:id',
    who: 'staff',
    summary: 'One account, with its email and number masked',
    reply: userSchema,
    handle: ({ ctx, params }) => findUser(ctx, params.id),
  },
  {
    method: 'put',
    path: '/staff/users/:id/premium',
    who: 'staff',
    summary: 'Grant Premium for some months or with no end, or end it',
    body: z.object({ isPremium: z.boolean(), months: z.int().min(1).max(120).nullish(), reason }),
    handle: ({ ctx, user, params, body }) => setPremium(ctx, user, params.id, body),
  },
  {
    method: 'get',
    path: '/staff/deletions',
    who: 'staff',
    summary: 'Accounts that are waiting to be erased, the oldest request first',
    query: z.object(deletionPaging.query),
    reply: pageOf(userSchema),
    handle: ({ ctx, query }) => listDeletions(ctx, query),
  },
];
