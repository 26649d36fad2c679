import { communityFields, MEMBER_ROLES, reasonFields } from '@pahiya/core/community';
import { id, moment, text } from '@pahiya/core/fields';
import { VEHICLE_TYPES } from '@pahiya/core/vehicles';
import { z } from 'zod';
import { createCommunity, updateCommunity } from '../services/community/communities.js';
import { communityForPost, communityForVehicle, suggestCommunities } from '../services/community/communityFit.js';
import { communityPaging, getCommunity, listCommunities } from '../services/community/communityViews.js';
import { joinCommunity, leaveCommunity, listMembers, memberPaging, setRole } from '../services/community/members.js';
import { createStarterCommunities } from '../services/community/starterCommunities.js';
import { ban, expelMember, listBans, unban } from '../services/moderation/bans.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { seenSchema } from '../services/staleEdit.js';
import { community, person } from './replies/community.js';

const role = z.enum(MEMBER_ROLES);
const withReason = z.object(reasonFields);
const personIn = (params, { reason }) => ({ communityId: params.id, userId: params.userId, reason });
const filters = z.object({ q: text(80), vehicleType: z.enum(VEHICLE_TYPES), joined: z.stringbool() }).partial();
const oneOrNone = z.object({ community: community.nullable() });

export default [
  {
    method: 'get',
    path: '/communities',
    who: 'signedIn',
    summary: 'Search communities, the largest first',
    query: filters.extend(communityPaging.query),
    reply: pageOf(community),
    handle: ({ ctx, user, query }) => listCommunities(ctx, user, query),
  },
  {
    method: 'get',
    path: '/communities/suggested',
    who: 'signedIn',
    summary: 'Communities for your vehicles that you have not joined',
    reply: pageOf(community),
    handle: ({ ctx, user }) => suggestCommunities(ctx, user),
  },
  {
    method: 'get',
    path: '/communities/for-vehicle',
    who: 'signedIn',
    summary: 'The community that fits a vehicle best, whether or not you have joined it',
    query: z.object({ type: z.enum(VEHICLE_TYPES), make: text(200), model: text(200) }),
    reply: oneOrNone,
    handle: ({ ctx, user, query }) => communityForVehicle(ctx, user, query),
  },
  {
    method: 'get',
    path: '/communities/for-post',
    who: 'signedIn',
    summary: 'Where a new post of yours starts: the community that you last posted to, or the one that fits best',
    query: z.object({ vehicleId: id.optional().describe('The vehicle that the post is about') }),
    reply: oneOrNone,
    handle: ({ ctx, user, query }) => communityForPost(ctx, user, query),
  },
  {
    method: 'post',
    path: '/staff/starter-communities',
    who: 'staff',
    summary: 'Start a community, as its owner, for each vehicle type and common model that has none',
    reply: z.object({ created: z.int() }),
    handle: ({ ctx, user }) => createStarterCommunities(ctx, user),
  },
  {
    method: 'post',
    path: '/communities',
    who: 'member',
    summary: 'Start a community, as its owner',
    body: z.object(communityFields),
    reply: community,
    status: 201,
    handle: ({ ctx, user, body }) => createCommunity(ctx, user, body),
  },
  {
    method: 'get',
    path: '/communities/:id',
    who: 'signedIn',
    summary: 'One community',
    reply: community,
    handle: ({ ctx, user, params }) => getCommunity(ctx, user, params.id),
  },
  {
    method: 'patch',
    path: '/communities/:id',
    who: 'member',
    summary: 'Change a community, as its owner or as staff',
    body: z
      .object(communityFields)
      .partial()
      .extend({ seen: seenSchema(communityFields) }),
    reply: community,
    handle: ({ ctx, user, params, body }) => updateCommunity(ctx, user, params.id, body),
  },
  {
    method: 'get',
    path: '/communities/:id/members',
    who: 'signedIn',
    summary: 'The members of a community, with its owner and moderators first',
    query: z.object(memberPaging.query),
    reply: pageOf(z.object({ communityId: id, userId: id, role, joinedAt: moment, user: person })),
    handle: ({ ctx, user, params, query }) => listMembers(ctx, user, params.id, query),
  },
  {
    method: 'post',
    path: '/communities/:id/members',
    who: 'signedIn',
    summary: 'Join a community',
    reply: community,
    handle: ({ ctx, user, params }) => joinCommunity(ctx, user, params.id),
  },
  {
    method: 'delete',
    path: '/communities/:id/members',
    who: 'signedIn',
    summary: 'Leave a community. An owner hands it on, and the last member closes it',
    handle: ({ ctx, user, params }) => leaveCommunity(ctx, user, params.id),
  },
  {
    method: 'patch',
    path: '/communities/:id/members/:userId',
    who: 'member',
    summary: 'Give a member another role, as the owner',
    body: z.object({ role }),
    handle: ({ ctx, user, params, body }) => setRole(ctx, user, params.id, params.userId, body.role),
  },
  {
    method: 'delete',
    path: '/communities/:id/members/:userId',
    who: 'member',
    summary: 'Remove a member whose role is below yours. They may join again',
    query: withReason,
    handle: ({ ctx, user, params, query }) => expelMember(ctx, user, personIn(params, query)),
  },
  {
    method: 'get',
    path: '/communities/:id/bans',
    who: 'member',
    summary: 'Who is banned from a community that you moderate, the latest first',
    query: z.object(newestPaging.query),
    reply: pageOf(person),
    handle: ({ ctx, user, params, query }) => listBans(ctx, user, params.id, query),
  },
  {
    method: 'put',
    path: '/communities/:id/bans/:userId',
    who: 'member',
    summary: 'Stop someone joining, posting, commenting and liking in a community that you moderate',
    body: withReason,
    handle: ({ ctx, user, params, body }) => ban(ctx, user, personIn(params, body)),
  },
  {
    method: 'delete',
    path: '/communities/:id/bans/:userId',
    who: 'member',
    summary: 'Lift a ban',
    query: withReason,
    handle: ({ ctx, user, params, query }) => unban(ctx, user, personIn(params, query)),
  },
];
