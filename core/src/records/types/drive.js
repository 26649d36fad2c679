import { id } from '../../fields/index.js';
import trip from './trip.js';

const { date, startedAt, endedAt, distanceKm, progress } = trip.fields;

// All that others learn of a trip in a shared vehicle, which is what its odometer needs.
export default {
  path: '/drives',
  fields: { vehicleId: id, tripId: id, date, startedAt, endedAt, distanceKm, progress },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
  shared: { changedBy: 'server' },
};
