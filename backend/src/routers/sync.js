import { id } from '@pahiya/core/fields';
import { changeSchema } from '@pahiya/core/records';
import { RELEASE } from '@pahiya/core/sync';
import { z } from 'zod';
import { stampsFor } from '../services/account/stamps.js';
import { cursorSchema } from '../services/sync/cursor.js';
import { sync } from '../services/sync/sync.js';

export default [
  {
    method: 'post',
    path: '/sync',
    who: 'signedIn',
    oneAtATime: true,
    summary: "Apply a device's changes, and return the records written since its cursor",
    body: z.object({
      cursor: cursorSchema.default(0),
      changes: z.array(changeSchema.extend({ seen: cursorSchema.optional() })).default([]),
      device: id.optional().describe('The sender, if some of its changes name none. It is never asked about those'),
      release: z.string().max(40).regex(RELEASE).optional().describe("The app's release. One that is too old gets 426"),
      limit: z.int().min(1).optional().describe('The most records wanted in the reply'),
      check: z.boolean().optional().describe('Asks for checksums with the last page'),
    }),
    reply: z.object({
      results: z.array(
        z.object({
          id,
          status: z.enum(['applied', 'refused']),
          error: z.looseObject({ code: z.string(), message: z.string() }).optional(),
        }),
      ),
      records: z.array(
        z.object({ type: z.string(), id, data: z.looseObject({}).optional(), deleted: z.literal(true).optional() }),
      ),
      cursor: z.string(),
      more: z.boolean(),
      remaining: z.int().optional().describe('How many records the later pages hold'),
      checksums: z.record(z.string(), z.string()).optional().describe('For each type, to hold a copy against'),
      restored: z.literal(true).optional().describe('The server was restored from a backup: records start again'),
      stamps: z
        .object({
          me: z.string(),
          fuelPrices: z.string(),
          activity: z.string().describe('Empty while nothing is unseen'),
        })
        .describe('Each changes when its route would answer differently'),
    }),
    handle: async ({ ctx, user, body }) => ({ ...(await sync(ctx, user, body)), stamps: await stampsFor(ctx, user) }),
  },
];
