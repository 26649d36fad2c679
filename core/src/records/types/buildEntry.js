import { z } from 'zod';
import { amount, day, id, requiredText, text } from '../../fields/index.js';
import maintenanceEvent from './maintenanceEvent.js';

export default {
  path: '/build-entries',
  fields: {
    vehicleId: id,
    title: requiredText(100),
    notes: text(2000).nullable(),
    date: day,
    photoIds: z.array(id).max(10),
    modId: id.nullable(),
    part: text(120).nullable(),
    costInr: amount.nullable(),
    expenseId: id.nullable(),
  },
  defaults: { photoIds: [] },
  shared: { changedBy: 'logger' },
  links: {
    vehicleId: { to: 'vehicle', cascade: true },
    photoIds: { to: 'photo' },
    expenseId: maintenanceEvent.links.expenseId,
  },
};
