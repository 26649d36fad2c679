import { countedExpenses, coveredEstimates, figureRecordsIn, spendingIn } from '@pahiya/core/expenses';
import { costPerKm, mileageOf } from '@pahiya/core/mileage';
import { recordsOf } from '@pahiya/core/records';
import { useCallback, useMemo } from 'react';
import { useFocusedTables } from '../useRecords';
import useToday from '../useToday';

/** One vehicle's expenses, or with no id every vehicle's, with EMIs, rent and repeating payments among them. */
export function useExpenses(vehicleId) {
  const tables = useFocusedTables();
  const today = useToday();
  return useMemo(() => spendingIn(tables, today, vehicleId), [tables, today, vehicleId]);
}

/** The expenses that totals are made of. */
export function useCountedExpenses(vehicleId) {
  const expenses = useExpenses(vehicleId);
  return useMemo(() => countedExpenses(expenses), [expenses]);
}

/** The set of the garage's trip estimates that count in no total. */
export function useCoveredEstimates() {
  const expenses = useExpenses();
  return useMemo(() => coveredEstimates(expenses), [expenses]);
}

/** Gives a function from a vehicle's id to the records that its figures come from. */
function useFigureRecords() {
  const tables = useFocusedTables();
  const today = useToday();
  return useCallback((id) => figureRecordsIn(tables, today, id), [tables, today]);
}

export function useMileage(vehicle) {
  const recordsFor = useFigureRecords();
  return useMemo(() => {
    const records = recordsFor(vehicle.id);
    return mileageOf(vehicle, records.expenses, records);
  }, [vehicle, recordsFor]);
}

/** `{ vehicle, cost }` for one vehicle or for each in the garage, in one month or over all time. */
export function useCostsPerKm({ vehicleId, month }) {
  const vehicles = recordsOf(useFocusedTables().vehicle);
  const recordsFor = useFigureRecords();
  return useMemo(
    () =>
      vehicles
        .filter(({ id }) => !vehicleId || id === vehicleId)
        .map((vehicle) => ({ vehicle, cost: costPerKm(vehicle, recordsFor(vehicle.id), month) })),
    [vehicles, recordsFor, vehicleId, month],
  );
}
