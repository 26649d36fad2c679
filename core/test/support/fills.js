import { addDays } from '@pahiya/core/dates';
import { costPerKm } from '@pahiya/core/mileage';

export const CAR = { fuelType: 'petrol' };

export const part = (odometerKm, quantity, more) => ({
  category: 'fuel',
  odometerKm,
  quantity,
  amountInr: quantity * 100,
  ...more,
});
export const full = (odometerKm, quantity, more) => part(odometerKm, quantity, { fullTank: true, ...more });

/** Entries a day apart from 2 January, unless they carry a date. */
export const log = (...entries) =>
  entries.map((entry, index) => {
    const date = addDays('2027-01-02', index);
    return { id: index, date, createdAt: `${date}T05:00:00.000Z`, ...entry };
  });
export const perKm = (vehicle, ...entries) => costPerKm(vehicle, { expenses: log(...entries), services: [] });
