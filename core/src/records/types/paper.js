import { z } from 'zod';
import { day, id, moment, text, typed } from '../../fields/index.js';
import { readHelpline } from '../../input/index.js';
import { VEHICLE_PAPER_TYPES } from '../../reminders/kinds.js';

const details = {
  number: text(60).nullable(),
  issuer: text(80).nullable(),
  helpline: typed(readHelpline, 'Must be one phone number').nullable(),
};

// A copy is never a Photo, so nothing that shares, counts or moderates photos can reach one.
const copyType = (path, parents) => ({
  path,
  fields: { ...Object.fromEntries(parents.map((to) => [`${to}Id`, id])), format: z.enum(['jpg', 'pdf']) },
  readOnly: { blobUrl: z.string().nullable() },
  links: Object.fromEntries(parents.map((to) => [`${to}Id`, { to, cascade: true }])),
  automatic: ['format'],
});

// Its expiry, if it has one, is its reminder's date. Deleting that reminder leaves the paper and its copies.
export const paper = {
  path: '/papers',
  fields: {
    vehicleId: id,
    type: z.enum(VEHICLE_PAPER_TYPES),
    title: text(80).nullable(),
    ...details,
    reminderId: id.nullable(),
  },
  links: { vehicleId: { to: 'vehicle', cascade: true }, reminderId: { to: 'reminder' } },
  automatic: ['reminderId'],
  shared: { isPinned: true, changedBy: 'all' },
};

export const paperCopy = {
  ...copyType('/paper-copies', ['vehicle', 'paper']),
  shared: { isPinned: true, changedBy: 'all', deletedBy: 'owner' },
};

// A driving licence belongs to a person and to no vehicle, so it is its own reminder, with a reminder's field names.
export const licence = {
  path: '/licences',
  fields: { ...details, dueDate: day.nullable(), snoozedUntil: day.nullable(), doneAt: moment.nullable() },
  automatic: ['snoozedUntil', 'doneAt'],
};

export const licenceCopy = copyType('/licence-copies', ['licence']);
