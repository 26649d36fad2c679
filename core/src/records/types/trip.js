import { z } from 'zod';
import { indiaDay } from '../../dates/index.js';
import { estimateFollowsTrip } from '../../expenses/tripEstimates.js';
import { day, id, moment, rule, text } from '../../fields/index.js';
import { readingMoment } from '../../odometer/index.js';
import {
  MAX_PROGRESS_MARKS,
  MAX_TRIP_KM,
  MAX_TRIP_NOTES,
  MAX_TRIP_PHOTOS,
  MAX_TRIP_SECONDS,
  TRIP_STATUSES,
} from '../../trips/index.js';
import { allFollowUps } from '../defineType.js';
import { driveFollowsTrip } from '../driveRules.js';
import { readingFollowsTrip } from '../readingRules.js';
import vehicle from './vehicle.js';

const RECORDED = ['status', 'endedAt', 'distanceKm', 'movingSeconds', 'route', 'progress', 'pointCount'];

export default {
  path: '/trips',
  fields: {
    vehicleId: id,
    status: z.enum(TRIP_STATUSES),
    date: day,
    startedAt: moment,
    endedAt: moment.nullable(),
    distanceKm: z.number().min(0).max(MAX_TRIP_KM),
    movingSeconds: z.int().min(0).max(MAX_TRIP_SECONDS),
    fuelPricePerUnit: z.number().positive().max(1000).nullable(),
    // What its vehicle ran on at the time, so that fitting a gas kit does not turn old litres into kilograms.
    fuelType: vehicle.fields.fuelType.nullable(),
    mileageKmpl: vehicle.fields.mileageKmpl,
    title: text(100).nullable(),
    notes: text(MAX_TRIP_NOTES).nullable(),
    isManual: z.boolean(),
    route: text(4000).nullable(),
    progress: z.array(z.int32().min(0)).max(2 * MAX_PROGRESS_MARKS),
    pointCount: z.int32().min(0),
    // A trimmed trip keeps all its points, and counts only those timed within these.
    pointsFrom: moment.nullable(),
    pointsUntil: moment.nullable(),
    photoIds: z.array(id).max(MAX_TRIP_PHOTOS),
    tourId: id.nullable(),
    origin: text(45).nullable(),
    destination: text(45).nullable(),
    // Tells the file that the trip was imported from, so that a second import adds nothing.
    importKey: text(60).nullable(),
    // Its file had no times, so those of its points only give their order.
    isUntimed: z.boolean(),
    isOffOdometer: z.boolean(),
  },
  defaults: {
    status: 'active',
    distanceKm: 0,
    movingSeconds: 0,
    isManual: false,
    isUntimed: false,
    isOffOdometer: false,
    progress: [],
    pointCount: 0,
    photoIds: [],
  },
  // `pointCount` is what the phone recorded. `storedPoints` is what the server holds: null until they arrive.
  readOnly: { fuelUsed: z.number().nullable(), estCostInr: z.number().nullable(), storedPoints: z.int().nullable() },
  links: { vehicleId: { to: 'vehicle', cascade: true }, photoIds: { to: 'photo' }, tourId: { to: 'tour' } },
  mergeAsOne: [['pointsFrom', 'pointsUntil']],
  // The recording phone's figures win over those of a phone that ended its trip for it.
  settle(field, { set, create, record }) {
    if (create) return undefined;
    if (field === 'mileageKmpl' && set.pointCount) return 'theirs';
    if (!set.status || !RECORDED.includes(field)) return undefined;
    return record.pointCount && !set.pointCount ? 'theirs' : 'mine';
  },
  prepare(set, { before, now, today }) {
    const startedAt = moment.safeParse(set.startedAt).data;
    const date = startedAt ? indiaDay(startedAt) : (day.safeParse(set.date).data ?? today);
    if (!before) {
      const endedAt = moment.safeParse(set.endedAt).data;
      const start = readingMoment(date, now, today);
      return { date, startedAt: endedAt < start && indiaDay(endedAt) === date ? endedAt : start };
    }
    return startedAt && date !== indiaDay(before.startedAt) ? { date } : {};
  },
  followUp: allFollowUps(readingFollowsTrip, estimateFollowsTrip, driveFollowsTrip),
  checks: [
    [
      (trip) => !trip.endedAt || trip.endedAt >= trip.startedAt,
      rule('invalid', 'A trip cannot end before it starts', ['endedAt']),
    ],
  ],
};
