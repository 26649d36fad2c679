import { day } from '@pahiya/core/fields';
import { RECORD_TYPES } from '@pahiya/core/records';
import { PAPER_TYPES } from '@pahiya/core/reminders';
import { LOOKED_UP_FIELDS } from '@pahiya/core/vehicles';
import { z } from 'zod';
import { lookUpPlate } from '../services/plateLookup.js';

const { fields } = RECORD_TYPES.vehicle;

export default [
  {
    method: 'post',
    path: '/vehicles/lookup',
    who: 'signedIn',
    summary: "A vehicle's details, and its papers' expiry dates, from its plate. Ten a day",
    body: z.object({ plate: fields.plate.unwrap() }),
    reply: z.object({
      ...Object.fromEntries(LOOKED_UP_FIELDS.map((name) => [name, fields[name].nullable()])),
      papers: z.partialRecord(z.enum(PAPER_TYPES), day),
    }),
    handle: ({ ctx, user, body, req }) => lookUpPlate(ctx, user, body.plate, req.ip),
  },
];
