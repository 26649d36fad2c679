import { figureRecordsIn } from '@pahiya/core/expenses';
import { mileageOf } from '@pahiya/core/mileage';
import { recordsOf } from '@pahiya/core/records';
import { useMemo } from 'react';
import {
  cachedCostPerKm,
  cachedCounted,
  cachedCovered,
  cachedFigureRecords,
  cachedSpending,
} from '../../libs/expenses/spending';
import { useFocusedTables } from '../useRecords';
import useToday from '../useToday';

/** One vehicle's expenses, or with no id every vehicle's, with EMIs, rent and repeating payments among them. */
export const useExpenses = (vehicleId) => cachedSpending(useFocusedTables(), useToday(), vehicleId);

/** The expenses that totals are made of. */
export const useCountedExpenses = (vehicleId) => cachedCounted(useExpenses(vehicleId));

/** The set of the garage's trip estimates that count in no total. */
export const useCoveredEstimates = () => cachedCovered(useExpenses());

export function useMileage(vehicle) {
  const tables = useFocusedTables();
  const today = useToday();
  return useMemo(() => {
    const records = figureRecordsIn(tables, today, vehicle.id);
    return mileageOf(vehicle, records.expenses, records);
  }, [vehicle, tables, today]);
}

/** `{ vehicle, cost }` for one vehicle or for each in the garage, in one month or over all time. */
export function useCostsPerKm({ vehicleId, month }) {
  const tables = useFocusedTables();
  const today = useToday();
  return recordsOf(tables.vehicle)
    .filter(({ id }) => !vehicleId || id === vehicleId)
    .map((vehicle) => ({ vehicle, cost: cachedCostPerKm(cachedFigureRecords(tables, today, vehicle.id), month) }));
}
