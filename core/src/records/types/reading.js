import { id, moment, odometerKm } from '../../fields/index.js';
import { vehicleFollowsReadings } from '../readingRules.js';
import { readingFields } from './odometerEntry.js';

export default {
  path: '/readings',
  fields: {
    vehicleId: id,
    odometerKm,
    odometerAt: moment,
    mayLower: readingFields.mayLower,
    // Where a replaced or rolled-over meter ended. `odometerKm` is then where the new one began.
    oldMeterKm: odometerKm.nullable(),
    // The typed trip that ended at this reading.
    tripId: id.nullable(),
  },
  links: { vehicleId: { to: 'vehicle', cascade: true }, tripId: { to: 'trip', cascade: true, withinVehicle: true } },
  shared: { changedBy: 'logger' },
  automatic: ['odometerAt', 'mayLower'],
  prepare: (set, { before, now }) => (before ? {} : { odometerAt: now }),
  followUp: vehicleFollowsReadings,
};
