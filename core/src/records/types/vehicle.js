import { z } from 'zod';
import { id, moment, odometerKm, requiredText, text, typed } from '../../fields/index.js';
import { FUEL_TYPES } from '../../fuel/index.js';
import { isUnlikelyReading, odometerOf } from '../../odometer/index.js';
import { tripsKeepMileage } from '../../trips/cost.js';
import { readPlate, VEHICLE_TYPES } from '../../vehicles/index.js';

/** A new reading replaces the last, but cost per km needs two, so the earliest sound one is kept beside it. */
function keepFirstReading(km, before, today) {
  const hasSoundFirst = before?.firstOdometerAt && before.firstOdometerKm <= before.odometerKm;
  if (!before?.odometerAt || km === undefined || hasSoundFirst) return {};
  // One of the two is a slip, and the owner could never correct it once it was kept.
  if (isUnlikelyReading({ odometerKm: km, date: today }, odometerOf(before, { entries: [], trips: [] }), today))
    return {};
  return { firstOdometerKm: before.odometerKm, firstOdometerAt: before.odometerAt };
}

export default {
  path: '/vehicles',
  fields: {
    type: z.enum(VEHICLE_TYPES),
    make: requiredText(60),
    model: requiredText(60),
    variant: text(80).nullable(),
    fuelType: z.enum(FUEL_TYPES),
    bhp: z.number().positive().max(2000).nullable(),
    torqueNm: z.number().positive().max(3000).nullable(),
    mileageKmpl: z.number().min(0.5).max(300).nullable(),
    plate: typed(readPlate, 'Must look like MH12AB1234 or 22BH1234AA').nullable(),
    year: z.int().min(1900).max(2100).nullable(),
    odometerKm,
    odometerAt: moment.nullable(),
    firstOdometerKm: odometerKm.nullable(),
    firstOdometerAt: moment.nullable(),
    isPublic: z.boolean(),
    defaultAt: moment.nullable(),
    coverPhotoId: id.nullable(),
  },
  defaults: { odometerKm: 0, isPublic: false },
  readOnly: { isDefault: z.boolean() },
  links: { coverPhotoId: { to: 'photo' } },
  automatic: ['odometerKm', 'odometerAt', 'firstOdometerKm', 'firstOdometerAt', 'defaultAt'],
  publicFlag: 'isPublic',
  followUp: tripsKeepMileage,
  prepare(set, { before, now, today }) {
    const km = odometerKm.safeParse(set.odometerKm).data;
    return {
      ...((before ? km !== undefined : km > 0) && { odometerAt: now }),
      ...keepFirstReading(km, before, today),
      ...(set.isDefault === true && { defaultAt: now }),
    };
  },
};
