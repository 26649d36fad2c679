import { z } from 'zod';
import { checkHealth, publicSetup } from '../services/platform.js';

export default [
  {
    method: 'get',
    path: '/health',
    who: 'anyone',
    summary: 'Whether the server and its database answer',
    reply: z.object({ status: z.literal('ok') }),
    handle: ({ ctx }) => checkHealth(ctx),
  },
  {
    method: 'get',
    path: '/setup',
    who: 'anyone',
    summary: 'What this server offers, and who runs it',
    reply: z.object({
      phoneSignIn: z.boolean(),
      operatorName: z.string().nullable(),
      grievanceContact: z.string().nullable(),
    }),
    handle: ({ ctx }) => publicSetup(ctx),
  },
];
