import { countedExpenses, coveredEstimates, freeChargeAsFill } from '@pahiya/core/expenses';
import { costPerKm, mileageOf } from '@pahiya/core/mileage';
import { recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { useCallback, useMemo } from 'react';
import { useFocusedTables } from '../useRecords';

const ownedBy = (vehicleId, table) => recordsLinkedTo(table, 'vehicleId', vehicleId);

/** One vehicle's expenses, or with no id the whole garage's. */
export function useExpenses(vehicleId) {
  const { expense } = useFocusedTables();
  return vehicleId ? ownedBy(vehicleId, expense) : recordsOf(expense);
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
  const { expense, freeCharge, maintenanceEvent, reading, trip } = useFocusedTables();
  return useCallback(
    (id) => ({
      expenses: ownedBy(id, expense).concat(ownedBy(id, freeCharge).map(freeChargeAsFill)),
      services: ownedBy(id, maintenanceEvent),
      readings: ownedBy(id, reading),
      trips: ownedBy(id, trip),
    }),
    [expense, freeCharge, maintenanceEvent, reading, trip],
  );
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
