import { MODERATION_ACTIONS, reasonFields, REPORT_REASONS, REPORT_TARGETS } from '@pahiya/core/community';
import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { moderate, setSuspended } from '../services/moderation/actions.js';
import { listActions, listQueue, queuePaging } from '../services/moderation/queue.js';
import { createReport } from '../services/moderation/reports.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { comment, communityName, person } from './replies/community.js';

const targetType = z.enum(REPORT_TARGETS);
const reason = z.enum(REPORT_REASONS);
const newReport = z.object({ targetType, targetId: id, reason });

const inView = {
  author: person.extend({ suspended: z.boolean() }).nullable(),
  community: communityName,
  content: comment
    .pick({ postId: true, text: true, status: true, statusBy: true, createdAt: true })
    .extend({ photoIds: z.array(id), placeNames: z.array(z.string()) })
    .nullable(),
};

const queueItem = z.object({
  targetType,
  targetId: id,
  reportedAt: moment,
  reportCount: z.int(),
  reasons: z.array(z.object({ reason, count: z.int() })),
  ...inView,
});

const loggedAction = z.object({
  id,
  action: z.string(),
  targetType: z.string(),
  targetId: id.nullable(),
  reason: z.string(),
  createdAt: moment,
  actor: person.nullable(),
  ...inView,
});

export default [
  {
    method: 'post',
    path: '/reports',
    who: 'member',
    summary: 'Report a post, a comment or a person. A repeat opens nothing',
    body: newReport,
    reply: newReport.extend({
      id,
      reporterId: id,
      status: z.enum(['open', 'actioned', 'dismissed']),
      createdAt: moment,
    }),
    status: 201,
    handle: ({ ctx, user, body }) => createReport(ctx, user, body),
  },
  {
    method: 'get',
    path: '/moderation/queue',
    who: 'member',
    summary: 'What has open reports in the communities that you moderate (for staff, anywhere), oldest first',
    query: z.object({ ...queuePaging.query, communityId: id.optional(), targetType: targetType.optional() }),
    reply: pageOf(queueItem),
    handle: ({ ctx, user, query }) => listQueue(ctx, user, query),
  },
  {
    method: 'post',
    path: '/moderation/actions',
    who: 'member',
    summary: 'Hide, restore or remove something that you moderate, or dismiss its reports',
    body: z.object({ targetType, targetId: id, action: z.enum(Object.keys(MODERATION_ACTIONS)), ...reasonFields }),
    handle: ({ ctx, user, body }) => moderate(ctx, user, body),
  },
  {
    method: 'get',
    path: '/moderation/actions',
    who: 'member',
    summary: 'What was decided in the communities that you moderate (for staff, anywhere), newest first',
    query: z.object({ ...newestPaging.query, communityId: id.optional(), targetId: id.optional() }),
    reply: pageOf(loggedAction),
    handle: ({ ctx, user, query }) => listActions(ctx, user, query),
  },
  {
    method: 'put',
    path: '/users/:id/suspension',
    who: 'staff',
    summary: 'Suspend an account, or lift its suspension',
    body: z.object({ suspended: z.boolean(), ...reasonFields }),
    handle: ({ ctx, user, params, body }) => setSuspended(ctx, user, params.id, body),
  },
];
