import { addMonths } from '@pahiya/core/dates';
import { estimatesCoveredBy } from '@pahiya/core/expenses';
import { mileageOf } from '@pahiya/core/mileage';
import { sumInr } from '@pahiya/core/money';
import { recordsLinkedTo } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/dialogs';
import { useAccount } from '../useAccount';
import useFormat from '../useFormat';
import { useSave } from '../useSave';

/** The tank that a new fill closes, if it closes one: its `kmPerUnit`, and whether it `isLeftOut`. */
function tankClosedBy(fill, vehicle, expenses) {
  if (!fill.fullTank || fill.odometerKm == null) return undefined;
  const since = addMonths(fill.date, -18);
  const { trend, leftOut } = mileageOf(vehicle, [...expenses.filter(({ date }) => date >= since), fill]);
  const tank = [...trend, ...leftOut].find(({ id }) => id === fill.id);
  return tank && { ...tank, isLeftOut: leftOut.includes(tank) };
}

/** Gives `saveFill(id, set)` for a new fill. It first offers to replace the trip estimates that the fill pays for. */
export default function useSaveFill() {
  const { t } = useTranslation('expenses');
  const [account, format, save] = [useAccount(), useFormat(), useSave()];

  function askAbout(estimates) {
    const figures = { count: estimates.length, amount: format.inr(sumInr(estimates)) };
    return choose({
      title: t('replace.title', figures),
      message: t('replace.message', figures),
      options: [
        { value: estimates, label: t('replace.yes', figures), subtitle: t('replace.yesHint') },
        { value: [], label: t('replace.no'), subtitle: t('replace.noHint') },
      ],
    });
  }

  return async (id, set) => {
    const { tables } = account.state.getState();
    const vehicle = tables.vehicle.get(set.vehicleId);
    const expenses = recordsLinkedTo(tables.expense, 'vehicleId', set.vehicleId);
    const estimates = estimatesCoveredBy(set, vehicle, expenses);
    const replaced = estimates.length ? await askAbout(estimates) : [];
    if (!replaced) return false;

    const tank = tankClosedBy({ ...set, id, createdAt: new Date().toISOString() }, vehicle, expenses);
    const message = tank
      ? t(tank.isLeftOut ? 'savedLeftOut' : 'savedWithMileage', {
          mileage: format.mileage(tank.kmPerUnit, set.fuelType),
        })
      : t('savedAmount', { amount: format.inr(set.amountInr) });
    const deletions = replaced.map((estimate) => ({ type: 'expense', id: estimate.id, delete: true }));
    return save([{ type: 'expense', id, set }, ...deletions], { message, undoable: deletions.length > 0 });
  };
}
