import { z } from 'zod';
import { amount, id, text } from '../../fields/index.js';
import { TRIP_BILL_CATEGORIES } from '../../trips/index.js';

// What the traveller spent, as opposed to the vehicle. It is no expense, so no vehicle's total or cost per km has it.
export default {
  path: '/trip-bills',
  fields: { tripId: id, category: z.enum(TRIP_BILL_CATEGORIES), amountInr: amount, note: text(500).nullable() },
  links: { tripId: { to: 'trip', cascade: true } },
};
