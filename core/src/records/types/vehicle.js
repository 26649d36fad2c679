import { z } from 'zod';
import { day, id, moment, odometerKm, requiredText, text, typed } from '../../fields/index.js';
import { FUEL_TYPES } from '../../fuel/index.js';
import { tripsKeepMileage } from '../../trips/cost.js';
import { readPlate, VEHICLE_TYPES } from '../../vehicles/index.js';
import { allFollowUps } from '../defineType.js';
import { readingsFollowVehicle } from '../readingRules.js';

const automatic = ['odometerAt', 'firstOdometerKm', 'firstOdometerAt', 'defaultAt'];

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
    // The latest and the first of its reading records. Setting `odometerKm` makes one.
    odometerKm,
    odometerAt: moment.nullable(),
    firstOdometerKm: odometerKm.nullable(),
    firstOdometerAt: moment.nullable(),
    isPublic: z.boolean(),
    defaultAt: moment.nullable(),
    coverPhotoId: id.nullable(),
    // The day that it was sold or returned. With one, it is a past vehicle.
    soldOn: day.nullable(),
    // It stands for someone else's vehicle, of which its owner was a member until `soldOn`.
    wasShared: z.boolean().nullable(),
  },
  defaults: { odometerKm: 0, isPublic: false },
  readOnly: { isDefault: z.boolean() },
  links: { coverPhotoId: { to: 'photo' } },
  // Each `odometerKm` becomes a reading of its own, and two readings never conflict.
  settle: (field) => (field === 'odometerKm' ? 'mine' : undefined),
  automatic,
  // A member may add a reading, and choose their own default.
  shared: { changedBy: 'owner', openFields: ['odometerKm', 'isDefault', ...automatic], isLogged: false },
  publicFlag: 'isPublic',
  followUp: allFollowUps(readingsFollowVehicle, tripsKeepMileage),
  prepare(set, { before, now }) {
    const km = odometerKm.safeParse(set.odometerKm).data;
    // Zero stands for no reading at all on a new vehicle, or beside an empty moment.
    const isReading = km > 0 || (km === 0 && before && set.odometerAt !== null);
    return {
      ...(isReading && { odometerAt: now }),
      ...(set.isDefault === true && { defaultAt: now }),
    };
  },
};
