import { z } from 'zod';
import { id, moment } from '../../fields/index.js';

// One of the people who share a vehicle, its owner included. It outlasts the membership, since their entries do.
export default {
  path: '/vehicle-members',
  fields: { vehicleId: id, userId: id, name: z.string().nullable(), isOwner: z.boolean(), endedAt: moment.nullable() },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
  shared: { changedBy: 'server', isLogged: false },
};
