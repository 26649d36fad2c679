import { isOwnedBy, odometerIn, recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { inGarageOrder, pastVehicles } from '@pahiya/core/vehicles';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useAccountState, useUser } from './useAccount';

// The lists are shared between screens and keep their identity until a record changes. Copy one before sorting it.

export const useRecords = (type) => useAccountState(({ tables }) => recordsOf(tables[type]));

export const useRecord = (type, id) => useAccountState(({ tables }) => tables[type]?.get(id));

/** The records whose link `field` names `id`, such as a vehicle's expenses. */
export const useLinkedRecords = (type, field, id) =>
  useAccountState(({ tables }) => recordsLinkedTo(tables[type], field, id));

export const useTables = () => useAccountState(({ tables }) => tables);

/** The tables for a screen that works over many records. They stand still while another screen hides it. */
export function useFocusedTables() {
  const isFocused = useIsFocused();
  const seen = useRef();
  return useAccountState(({ tables }) => {
    if (isFocused || !seen.current) seen.current = tables;
    return seen.current;
  });
}

/** The garage, with the default vehicle first. */
export function useVehicles() {
  const vehicles = useRecords('vehicle');
  return useMemo(() => inGarageOrder(vehicles), [vehicles]);
}

/** The garage without the vehicles that others share with this person. */
export function useOwnVehicles() {
  const { id } = useUser();
  return useVehicles().filter((vehicle) => isOwnedBy(vehicle, id));
}

/** The garage, and then the past vehicles, whose history stays readable. */
export function useAllVehicles() {
  const vehicles = useRecords('vehicle');
  return useMemo(() => [...inGarageOrder(vehicles), ...pastVehicles(vehicles)], [vehicles]);
}

/** `{ km, reading }`, or null if there is no such vehicle. */
export function useOdometer(vehicleId) {
  const tables = useTables();
  return useMemo(() => (tables.vehicle?.has(vehicleId) ? odometerIn(tables, vehicleId) : null), [tables, vehicleId]);
}
