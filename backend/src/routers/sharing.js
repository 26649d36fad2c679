import { id, moment } from '@pahiya/core/fields';
import { z } from 'zod';
import { originOf } from '../middleware/originOf.js';
import { pageOf } from '../services/paging.js';
import { acceptInvite, createInvite, listInvites, previewInvite, withdrawInvite } from '../services/sharing/invites.js';
import { removeMember } from '../services/sharing/people.js';
import { recordReply } from './records.js';

const invite = z.object({ id, createdAt: moment, expiresAt: moment });
const withCode = z.object({ code: z.string().max(500).describe('The code, or the whole link') });
const vehicle = recordReply('vehicle');

export default [
  {
    method: 'post',
    path: '/vehicles/:id/invites',
    summary: 'Invite one person to share a vehicle of yours. The code works once, for seven days',
    reply: invite.extend({ code: z.string(), url: z.string() }),
    status: 201,
    async handle({ ctx, user, params, req }) {
      const made = await createInvite(ctx, user, params.id);
      return { ...made, url: `${originOf(ctx, req)}/app/join?code=${made.code}` };
    },
  },
  {
    method: 'get',
    path: '/vehicles/:id/invites',
    summary: 'The open invites to a vehicle of yours',
    reply: pageOf(invite),
    handle: ({ ctx, user, params }) => listInvites(ctx, user, params.id),
  },
  {
    method: 'delete',
    path: '/vehicles/:id/invites/:inviteId',
    summary: 'Withdraw an invite',
    handle: ({ ctx, user, params }) => withdrawInvite(ctx, user, params.id, params.inviteId),
  },
  {
    method: 'post',
    path: '/invites/preview',
    summary: 'What an invite is for. This does not use it up',
    body: withCode,
    reply: z.object({
      vehicle: vehicle.pick({ type: true, make: true, model: true, fuelType: true }),
      ownerName: z.string().nullable(),
    }),
    handle: ({ ctx, user, body, req }) => previewInvite(ctx, { user, ip: req.ip }, body.code),
  },
  {
    method: 'post',
    path: '/invites/accept',
    summary: 'Become a member of the vehicle that an invite is for',
    body: withCode,
    reply: vehicle,
    handle: ({ ctx, user, body, req }) => acceptInvite(ctx, { user, ip: req.ip }, body.code),
  },
  {
    method: 'delete',
    path: '/vehicles/:id/members/:userId',
    summary: 'Leave a vehicle, or remove a member from one of yours',
    handle: ({ ctx, user, params }) => removeMember(ctx, user, params.id, params.userId),
  },
].map((route) => ({ who: 'signedIn', ...route }));
