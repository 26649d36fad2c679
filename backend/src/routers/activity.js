import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { listActivity, markActivitySeen } from '../services/activity/readActivity.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { communityName, person } from './replies/community.js';

const item = z.object({
  id,
  kind: z.string().describe('comment, reply, like, follow, or what a moderator did. More may be added'),
  actor: person.nullable(),
  actorCount: z.int().describe('The likes of one post are one item, which names one of their people'),
  postId: id.nullable(),
  commentId: id.nullable(),
  text: z.string().nullable().describe('Of the comment, or else the post'),
  community: communityName,
  details: z.looseObject({}),
  isSeen: z.boolean(),
  createdAt: moment,
});

export default [
  {
    method: 'get',
    path: '/activity',
    who: 'signedIn',
    summary: 'Comments, replies, likes, follows and moderation results for you, newest first',
    query: z.object(newestPaging.query),
    reply: pageOf(item),
    handle: ({ ctx, user, query }) => listActivity(ctx, user, query),
  },
  {
    method: 'post',
    path: '/activity/seen',
    who: 'signedIn',
    summary: 'Mark your activity as seen',
    body: z.object({ through: moment.describe('When the newest item that you saw was made') }),
    handle: ({ ctx, user, body }) => markActivitySeen(ctx, user, body.through),
  },
];
