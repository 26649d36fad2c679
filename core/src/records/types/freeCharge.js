import { id } from '../../fields/index.js';
import expense from './expense.js';
import { readingFields, stampReading } from './odometerEntry.js';

const { quantity, fullTank, missedFill, note } = expense.fields;

// An expense is always above ₹0, so a charge that cost nothing has a type of its own. Its kWh count in mileage.
export default {
  path: '/free-charges',
  fields: { vehicleId: id, quantity: quantity.unwrap(), ...readingFields, fullTank, missedFill, note },
  defaults: { fullTank: false, missedFill: false },
  links: { vehicleId: { to: 'vehicle', cascade: true } },
  automatic: ['odometerAt', 'mayLower'],
  prepare: stampReading,
  shared: { changedBy: 'logger' },
};
