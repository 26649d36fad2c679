import { z } from 'zod';
import { day, id, moment, odometerKm, rule, text } from '../../fields/index.js';
import { oneOpenReminder } from '../../maintenance/reminderRules.js';
import { hasTarget } from '../../reminders/intervals.js';
import { isPaper, SERVICE_TYPES, VEHICLE_PAPER_TYPES } from '../../reminders/kinds.js';

export default {
  path: '/reminders',
  fields: {
    vehicleId: id,
    type: z.enum([...SERVICE_TYPES, ...VEHICLE_PAPER_TYPES]),
    title: text(80).nullable(),
    dueDate: day.nullable(),
    dueOdometerKm: odometerKm.nullable(),
    // When `dueOdometerKm` was last changed, which tells the meter that it was meant for.
    retargetedAt: moment.nullable(),
    everyMonths: z.int().min(1).max(240).nullable(),
    everyKm: z.int().min(1).max(500_000).nullable(),
    snoozedUntil: day.nullable(),
    doneAt: moment.nullable(),
    // The service that it counts from, and the one that settled it.
    maintenanceId: id.nullable(),
    doneById: id.nullable(),
  },
  readOnly: { status: z.enum(['upcoming', 'due', 'overdue', 'done', 'snoozed']) },
  links: {
    vehicleId: { to: 'vehicle', cascade: true },
    maintenanceId: { to: 'maintenanceEvent' },
    doneById: { to: 'maintenanceEvent' },
  },
  automatic: ['retargetedAt', 'snoozedUntil', 'doneAt', 'maintenanceId', 'doneById'],
  prepare: (set, { before, now }) => ({
    ...(set.status === 'done' && !before?.doneAt && { doneAt: now }),
    ...(set.status === 'upcoming' && { doneAt: null, doneById: null, snoozedUntil: null }),
    ...(before && 'dueOdometerKm' in set && set.dueOdometerKm !== before.dueOdometerKm && { retargetedAt: now }),
    // A target that is set by hand no longer follows a service.
    ...(before?.maintenanceId && ('dueDate' in set || 'dueOdometerKm' in set) && { maintenanceId: null }),
  }),
  followUp: oneOpenReminder,
  shared: { changedBy: 'all' },
  checks: [
    [hasTarget, rule('required', 'A reminder needs a date, an odometer reading or both', ['dueDate'])],
    [({ type, dueDate }) => dueDate || !isPaper(type), rule('required', 'A paper needs its expiry date', ['dueDate'])],
  ],
};
