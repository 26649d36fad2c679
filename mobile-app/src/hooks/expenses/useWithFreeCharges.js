import { freeChargeAsFill } from '@pahiya/core/expenses';
import { recordsLinkedTo, recordsOf } from '@pahiya/core/records';
import { useMemo } from 'react';
import { useFocusedTables } from '../useRecords';

/** A vehicle's `expenses`, or with no id the garage's, together with the free charges that are listed among them. */
export default function useWithFreeCharges(expenses, vehicleId) {
  const { freeCharge } = useFocusedTables();
  const charges = vehicleId ? recordsLinkedTo(freeCharge, 'vehicleId', vehicleId) : recordsOf(freeCharge);
  return useMemo(
    () => (charges.length ? expenses.concat(charges.map(freeChargeAsFill)) : expenses),
    [expenses, charges],
  );
}
