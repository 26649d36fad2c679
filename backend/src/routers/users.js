import { moment, text } from '@pahiya/core/fields';
import { z } from 'zod';
import { block, listBlocked, unblock } from '../services/community/blocks.js';
import { follow, listFollowers, listFollowing, unfollow } from '../services/community/follows.js';
import { getProfile } from '../services/community/people.js';
import { searchPaging, searchPeople } from '../services/community/peopleSearch.js';
import { buildLogPaging, listBuildLog, listPublicVehicles } from '../services/community/showcase.js';
import { newestPaging } from '../services/newestPaging.js';
import { pageOf } from '../services/paging.js';
import { person, publicBuildEntry, publicVehicle } from './replies/community.js';

const newestFirst = z.object(newestPaging.query);
const listedPerson = person.extend({ isFollowing: z.boolean() });

const profile = listedPerson.extend({
  avatarUrl: z.string().nullable(),
  createdAt: moment,
  postCount: z.int(),
  followerCount: z.int(),
  followingCount: z.int(),
  vehicles: z.array(publicVehicle),
});

export default [
  {
    method: 'get',
    path: '/users',
    who: 'signedIn',
    summary: 'Find people by handle or name',
    query: z.object({ q: text(80).default(''), ...searchPaging.query }),
    reply: pageOf(listedPerson),
    handle: ({ ctx, user, query }) => searchPeople(ctx, user, query),
  },
  {
    method: 'get',
    path: '/users/:id',
    who: 'signedIn',
    summary: 'A profile, with its public vehicles',
    reply: profile,
    handle: async ({ ctx, user, params }) => ({
      ...(await getProfile(ctx, user, params.id)),
      vehicles: await listPublicVehicles(ctx, user, params.id),
    }),
  },
  {
    method: 'get',
    path: '/users/:id/vehicles/:vehicleId/build-entries',
    who: 'signedIn',
    summary: 'The build log of a public vehicle, without its costs',
    query: z.object(buildLogPaging.query),
    reply: pageOf(publicBuildEntry),
    handle: ({ ctx, user, params, query }) => listBuildLog(ctx, user, params.id, params.vehicleId, query),
  },
  {
    method: 'get',
    path: '/users/:id/followers',
    who: 'signedIn',
    summary: 'Who follows a person',
    query: newestFirst,
    reply: pageOf(listedPerson),
    handle: ({ ctx, user, params, query }) => listFollowers(ctx, user, params.id, query),
  },
  {
    method: 'get',
    path: '/users/:id/following',
    who: 'signedIn',
    summary: 'Whom a person follows',
    query: newestFirst,
    reply: pageOf(listedPerson),
    handle: ({ ctx, user, params, query }) => listFollowing(ctx, user, params.id, query),
  },
  {
    method: 'post',
    path: '/users/:id/followers',
    who: 'signedIn',
    summary: 'Follow a person',
    handle: ({ ctx, user, params }) => follow(ctx, user, params.id),
  },
  {
    method: 'delete',
    path: '/users/:id/followers',
    who: 'signedIn',
    summary: 'Stop following a person',
    handle: ({ ctx, user, params }) => unfollow(ctx, user, params.id),
  },
  {
    method: 'get',
    path: '/me/blocks',
    who: 'signedIn',
    summary: 'The people whom you have blocked',
    query: newestFirst,
    reply: pageOf(person),
    handle: ({ ctx, user, query }) => listBlocked(ctx, user, query),
  },
  {
    method: 'post',
    path: '/users/:id/blocks',
    who: 'signedIn',
    summary: 'Block a person, which hides you from each other',
    handle: ({ ctx, user, params }) => block(ctx, user, params.id),
  },
  {
    method: 'delete',
    path: '/users/:id/blocks',
    who: 'signedIn',
    summary: 'Unblock a person',
    handle: ({ ctx, user, params }) => unblock(ctx, user, params.id),
  },
];
