import { earnsWith, ownershipOf, ownershipOps } from '@pahiya/core/ownership';
import { recordsOf } from '@pahiya/core/records';
import { inGarageOrder } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useAccount, useAccountState, useUser } from '../useAccount';
import { useSave } from '../useSave';

export const useOwnership = (vehicleId) => useAccountState(useShallow(({ tables }) => ownershipOf(tables, vehicleId)));

/** Gives `opsFor(vehicleId, set)`, the ops that set fields of this person's ownership of a vehicle. */
export function useOwnershipOps() {
  const account = useAccount();
  const userId = useUser().id;
  return (vehicleId, set) => ownershipOps(account.state.getState().tables, { vehicleId, userId }, set);
}

/** Gives `setEarns(vehicleId, earns)`, which saves the answer to "I earn with this vehicle". */
export function useSetEarns() {
  const { t } = useTranslation('earnings');
  const save = useSave();
  const opsFor = useOwnershipOps();
  return (vehicleId, earns) =>
    save(opsFor(vehicleId, { earns }), { message: t(earns ? 'earns.nowOn' : 'earns.nowOff') });
}

/** The vehicles in the garage that this person earns with, the default one first. */
export const useEarningVehicles = () =>
  useAccountState(
    useShallow(({ tables }) => inGarageOrder(recordsOf(tables.vehicle)).filter(({ id }) => earnsWith(tables, id))),
  );
