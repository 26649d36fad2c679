import {
  MODERATION_ACTIONS,
  reasonFields,
  REPORT_REASONS,
  REPORT_TARGETS,
  wordListSchema,
} from '@pahiya/core/community';
import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { listPublicVehicles } from '../services/community/showcase.js';
import { resetName, setSuspended, setVehicleHidden } from '../services/moderation/accounts.js';
import { moderate } from '../services/moderation/actions.js';
import { listActions, listQueue, queuePaging } from '../services/moderation/queue.js';
import { createReport } from '../services/moderation/reports.js';
import { editWordList, readWordList } from '../services/moderation/wordList.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { comment, communityName, person, publicVehicle } from './replies/community.js';

const targetType = z.enum(REPORT_TARGETS);
const reason = z.enum(REPORT_REASONS);
const newReport = z.object({ targetType, targetId: id, reason });
const wordList = z.object({ words: z.array(z.string()) });

const inView = {
  author: person.extend({ suspended: z.boolean() }).nullable(),
  community: communityName,
  content: comment
    .pick({ postId: true, text: true, status: true, statusBy: true, revision: true, createdAt: true })
    .extend({
      photoIds: z.array(id),
      placeNames: z.array(z.string()),
      reportedTexts: z.array(z.string()).describe('What it said when reported, if it has been edited since'),
    })
    .nullable(),
};

const queueItem = z.object({
  targetType,
  targetId: id,
  reportedAt: moment,
  reportCount: z.int(),
  reasons: z.array(z.object({ reason: z.enum([...REPORT_REASONS, 'words']), count: z.int() })),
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
      isRepeat: z.boolean(),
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
    body: z.object({
      targetType,
      targetId: id,
      action: z.enum(Object.keys(MODERATION_ACTIONS)),
      revision: z
        .int32()
        .optional()
        .describe('Of the post or comment as you saw it. The action is refused if there is a newer one'),
      ...reasonFields,
    }),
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
  {
    method: 'post',
    path: '/staff/users/:id/name-reset',
    who: 'staff',
    summary: 'Replace a person’s name and handle with neutral ones',
    body: z.object(reasonFields),
    handle: ({ ctx, user, params, body }) => resetName(ctx, user, params.id, body),
  },
  {
    method: 'get',
    path: '/staff/users/:id/vehicles',
    who: 'staff',
    summary: 'The vehicles that a person has made public, hidden ones included',
    reply: z.object({ items: z.array(publicVehicle) }),
    handle: async ({ ctx, user, params }) => ({ items: await listPublicVehicles(ctx, user, params.id) }),
  },
  {
    method: 'put',
    path: '/staff/vehicles/:id/hiding',
    who: 'staff',
    summary: 'Hide a public vehicle and its build log from others, or show them again',
    body: z.object({ isHidden: z.boolean(), ...reasonFields }),
    handle: ({ ctx, user, params, body }) => setVehicleHidden(ctx, user, params.id, body),
  },
  {
    method: 'get',
    path: '/staff/word-list',
    who: 'staff',
    summary: 'The words that hold a new post or comment for review',
    reply: wordList,
    handle: ({ ctx }) => readWordList(ctx),
  },
  {
    method: 'patch',
    path: '/staff/word-list',
    who: 'staff',
    summary: 'Add words to the list, and take others out',
    body: z.object({ add: wordListSchema.default([]), remove: wordListSchema.default([]), ...reasonFields }),
    reply: wordList,
    handle: ({ ctx, user, body }) => editWordList(ctx, user, body),
  },
];
