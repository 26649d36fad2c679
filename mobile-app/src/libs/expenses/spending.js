// Core's figures, each worked out once for all the screens that show it.
import { countedExpenses, coveredEstimates, figureRecordsIn, spendingIn } from '@pahiya/core/expenses';
import { costPerKm } from '@pahiya/core/mileage';
import { isSameList } from '@pahiya/core/records';
import { shallow } from 'zustand/shallow';
import { memoize } from '../memoize';

export const cachedSpending = memoize(spendingIn);
export const cachedCounted = memoize(countedExpenses);
export const cachedCovered = memoize(coveredEstimates);

const lastRecords = new WeakMap();

/** The `vehicle` with its `figureRecordsIn`. They stay the same object through a save for another vehicle. */
export const cachedFigureRecords = memoize((tables, today, vehicleId) => {
  const vehicle = tables.vehicle.get(vehicleId);
  const lists = figureRecordsIn(tables, today, vehicleId);
  const last = lastRecords.get(vehicle);
  const isUnchanged = last && Object.keys(lists).every((name) => isSameList(lists[name], last[name], shallow));
  if (!isUnchanged) lastRecords.set(vehicle, { vehicle, ...lists });
  return lastRecords.get(vehicle);
});

export const cachedCostPerKm = memoize(({ vehicle, ...records }, month) => costPerKm(vehicle, records, month));
