import { amount, day, id, text } from '../../fields/index.js';
import expense from './expense.js';

// One fare, or a whole day's.
export default {
  path: '/earnings',
  fields: {
    vehicleId: id,
    amountInr: amount,
    date: day,
    // 'cash', 'upi' or the name of a ride app.
    paidBy: text(30).nullable(),
    note: expense.fields.note,
  },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
};
