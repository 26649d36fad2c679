import { isOwnedBy, odometerIn, recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { inGarageOrder, pastVehicles } from '@pahiya/core/vehicles';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import { useAccount, useAccountState, useUser } from './useAccount';

// The lists are shared between screens and keep their identity until a record changes. Copy one before sorting it.

export const useRecords = (type) => useAccountState(({ tables }) => recordsOf(tables[type]));

export const useRecord = (type, id) => useAccountState(({ tables }) => tables[type]?.get(id));

/** The records whose link `field` names `id`, such as a vehicle's expenses. */
export const useLinkedRecords = (type, field, id) =>
  useAccountState(({ tables }) => recordsLinkedTo(tables[type], field, id));

export const useTables = () => useAccountState(({ tables }) => tables);

/** The tables for a screen that works over many records. They stand still while another screen hides it. */
export function useFocusedTables() {
  const { state } = useAccount();
  const navigation = useNavigation();
  const seen = useRef();
  // `useIsFocused` would draw the screen again just as it is being left.
  const subscribe = useCallback(
    (listener) => {
      const stops = [state.subscribe(listener), navigation.addListener('focus', listener)];
      return () => stops.forEach((stop) => stop());
    },
    [state, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const { tables } = state.getState();
    if (!seen.current || (seen.current !== tables && navigation.isFocused())) seen.current = tables;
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
export const useOdometer = (vehicleId) =>
  useAccountState(({ tables }) => (tables.vehicle?.has(vehicleId) ? odometerIn(tables, vehicleId) : null));
