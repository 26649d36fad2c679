import { z } from 'zod';
import { amount, id, odometerKm, text } from '../../fields/index.js';
import { remindersFollowService } from '../../maintenance/reminderRules.js';
import { SERVICE_TYPES } from '../../reminders/kinds.js';
import { readingFields, stampReading } from './odometerEntry.js';

export default {
  path: '/maintenance',
  fields: {
    vehicleId: id,
    type: z.enum(SERVICE_TYPES),
    otherTypes: z.array(z.enum(SERVICE_TYPES)).max(SERVICE_TYPES.length),
    // The name of its job of type 'other', such as "Timing belt".
    title: text(80).nullable(),
    ...readingFields,
    // What the odometer was worked out to be, where the owner typed none. It is never a reading.
    estimatedKm: odometerKm.nullable(),
    costInr: amount.nullable(),
    workshop: text(100).nullable(),
    notes: text(2000).nullable(),
    expenseId: id.nullable(),
    receiptPhotoId: id.nullable(),
  },
  defaults: { otherTypes: [] },
  links: {
    vehicleId: { to: 'vehicle', cascade: true },
    expenseId: { to: 'expense', shares: { costInr: 'amountInr', date: 'date', vehicleId: 'vehicleId' } },
    receiptPhotoId: { to: 'photo' },
  },
  automatic: ['odometerAt', 'mayLower', 'estimatedKm', 'expenseId'],
  prepare: stampReading,
  shared: { changedBy: 'logger' },
  followUp: remindersFollowService,
};
