import { id, moment } from '@pahiya/core/fields';
import { modFieldsSchema, modSuggestionFields } from '@pahiya/core/mods';
import { z } from 'zod';
import { modSchema } from '../services/mods/present.js';
import {
  approveSuggestion,
  declineSuggestion,
  listOwnSuggestions,
  listSuggestionQueue,
  matchSuggestion,
  suggestionQueuePaging,
  suggestMod,
} from '../services/mods/suggestions.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { reason } from '../services/staff/reason.js';
import { person } from './replies/community.js';

const suggestion = z.object({
  id,
  userId: id,
  ...modSuggestionFields,
  status: z.enum(['waiting', 'approved', 'declined']),
  modId: id.nullable(),
  reason: z.string().nullable().describe('Why it was declined'),
  createdAt: moment,
});

export default [
  {
    method: 'post',
    path: '/mod-suggestions',
    who: 'member',
    summary: 'Suggest a part for the catalogue. With an id of your own, it is safe to repeat',
    body: z.object({ id: id.optional(), ...modSuggestionFields }),
    reply: suggestion,
    status: 201,
    handle: ({ ctx, user, body }) => suggestMod(ctx, user, body),
  },
  {
    method: 'get',
    path: '/mod-suggestions',
    who: 'signedIn',
    summary: 'Your suggestions and what became of them, newest first',
    query: z.object(newestPaging.query),
    reply: pageOf(suggestion),
    handle: ({ ctx, user, query }) => listOwnSuggestions(ctx, user, query),
  },
  {
    method: 'get',
    path: '/staff/mod-suggestions',
    who: 'staff',
    summary: 'The suggestions that are waiting, the longest wait first',
    query: z.object(suggestionQueuePaging.query),
    reply: pageOf(suggestion.extend({ user: person })),
    handle: ({ ctx, user, query }) => listSuggestionQueue(ctx, user, query),
  },
  {
    method: 'post',
    path: '/staff/mod-suggestions/:id/approve',
    who: 'staff',
    summary: 'List a suggestion as this new mod, and tell its owner',
    body: modFieldsSchema.safeExtend({ reason }),
    reply: modSchema,
    status: 201,
    handle: ({ ctx, user, params, body }) => approveSuggestion(ctx, user, params.id, body),
  },
  {
    method: 'post',
    path: '/staff/mod-suggestions/:id/match',
    who: 'staff',
    summary: 'Approve a suggestion as a mod that is already listed, and tell its owner',
    body: z.object({ modId: id, reason }),
    reply: modSchema,
    handle: ({ ctx, user, params, body }) => matchSuggestion(ctx, user, params.id, body),
  },
  {
    method: 'post',
    path: '/staff/mod-suggestions/:id/decline',
    who: 'staff',
    summary: 'Decline a suggestion, and tell its owner the reason',
    body: z.object({ reason }),
    handle: ({ ctx, user, params, body }) => declineSuggestion(ctx, user, params.id, body),
  },
];
