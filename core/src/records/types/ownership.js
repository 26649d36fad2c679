import { z } from 'zod';
import { day, id, vehiclePrice } from '../../fields/index.js';
import { SALE_STEPS } from '../../vehicles/index.js';

// What one person keeps private about a vehicle, which others may share. It is read through `ownershipOf`.
export default {
  path: '/ownerships',
  fields: {
    vehicleId: id,
    // "I earn with this vehicle". Until it is answered, any earning says yes.
    earns: z.boolean().nullable(),
    boughtOn: day.nullable(),
    purchaseInr: vehiclePrice.nullable(),
    // What the owner thinks that it would fetch today.
    valueInr: vehiclePrice.nullable(),
    saleInr: vehiclePrice.nullable(),
    saleStepsDone: z.array(z.enum(SALE_STEPS)).max(SALE_STEPS.length),
  },
  defaults: { saleStepsDone: [] },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
};
