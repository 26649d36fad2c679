import { id, requiredText } from '../../fields/index.js';

export default {
  path: '/albums',
  fields: { name: requiredText(60), vehicleId: id.nullable() },
  links: { vehicleId: { to: 'vehicle' } },
};
