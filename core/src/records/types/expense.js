import { z } from 'zod';
import { CHARGE_PLACES, EXPENSE_CATEGORIES } from '../../expenses/kinds.js';
import { amount, id, text } from '../../fields/index.js';
import { FUEL_TYPES } from '../../fuel/index.js';
import { estimatedKmFollowsBill } from '../../reminders/estimatedKm.js';
import { readingFields, stampReading } from './odometerEntry.js';
import trip from './trip.js';

const shares = { amountInr: 'costInr', date: 'date', vehicleId: 'vehicleId' };

export default {
  path: '/expenses',
  fields: {
    vehicleId: id,
    category: z.enum(EXPENSE_CATEGORIES),
    amountInr: amount,
    ...readingFields,
    note: text(500).nullable(),
    quantity: z.number().positive().max(100_000).nullable(),
    // The price that the quantity or the amount was worked out from; null when both of those were given.
    pricePerUnit: trip.fields.fuelPricePerUnit,
    fuelType: z.enum(FUEL_TYPES).nullable(),
    chargePlace: z.enum(CHARGE_PLACES).nullable(),
    fullTank: z.boolean(),
    missedFill: z.boolean(),
    isEstimate: z.boolean(),
    // Someone has said that it is not the same fill as another person's that looks like it.
    isSeparate: z.boolean().nullable(),
    tripId: id.nullable(),
    maintenanceId: id.nullable(),
    buildEntryId: id.nullable(),
    receiptPhotoId: id.nullable(),
  },
  defaults: { fullTank: false, missedFill: false, isEstimate: false },
  links: {
    vehicleId: { to: 'vehicle', cascade: true },
    tripId: { to: 'trip' },
    maintenanceId: { to: 'maintenanceEvent', cascade: true, shares },
    buildEntryId: { to: 'buildEntry', cascade: true, shares },
    receiptPhotoId: { to: 'photo' },
  },
  mergeAsOne: [['amountInr', 'quantity', 'pricePerUnit']],
  automatic: ['odometerAt', 'mayLower', 'maintenanceId', 'buildEntryId'],
  prepare: stampReading,
  shared: { changedBy: 'logger' },
  followUp: estimatedKmFollowsBill,
};
