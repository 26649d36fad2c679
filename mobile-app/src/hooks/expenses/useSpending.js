import { combinedCostPerKm, costPerKm, mileageOf } from '@pahiya/core/mileage';
import { recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { useMemo } from 'react';
import { useFocusedTables } from '../useRecords';

const ownedBy = (vehicleId, table) => recordsLinkedTo(table, 'vehicleId', vehicleId);

/** One vehicle's expenses, or with no id the whole garage's. */
export function useExpenses(vehicleId) {
  const { expense } = useFocusedTables();
  return vehicleId ? ownedBy(vehicleId, expense) : recordsOf(expense);
}

export function useMileage(vehicle) {
  const expenses = useExpenses(vehicle.id);
  return useMemo(() => mileageOf(vehicle, expenses), [vehicle, expenses]);
}

/**
 * The cost per km of one vehicle or the whole garage, in one month or over all time. When some vehicles lack the
 * readings, `only` lists those that it covers.
 */
export function useCostPerKm({ vehicleId, month }) {
  const { vehicle, expense, maintenanceEvent } = useFocusedTables();
  return useMemo(() => {
    const costOf = (one) =>
      costPerKm(one, { expenses: ownedBy(one.id, expense), services: ownedBy(one.id, maintenanceEvent) }, month);
    const wanted = recordsOf(vehicle).filter(({ id }) => !vehicleId || id === vehicleId);
    const costs = wanted.map(costOf);
    const cost = combinedCostPerKm(costs);
    return cost && { ...cost, only: costs.every(Boolean) ? null : wanted.filter((_, index) => costs[index]) };
  }, [vehicle, expense, maintenanceEvent, vehicleId, month]);
}
