import { addMonths, newestFirst } from '@pahiya/core/dates';
import { expenseOps, fillsIn, topUpDoubt } from '@pahiya/core/expenses';
import { mileageOf } from '@pahiya/core/mileage';
import { recordsLinkedTo } from '@pahiya/core/records';
import { useTranslation } from 'react-i18next';
import { choose } from '../../components/dialogs';
import { useAccount } from '../useAccount';
import useFormat from '../useFormat';
import { useSave } from '../useSave';

/** A vehicle's usual mileage shows in this many months or fills, so a save need not go through years of them. */
const USUAL_MONTHS = 18;
const USUAL_FILLS = 60;

function fillsAround(day, fills) {
  const since = addMonths(day, -USUAL_MONTHS);
  const recent = fills.filter(({ date }) => date >= since).sort(newestFirst);
  const later = recent.filter(({ date }) => date > day).length;
  return recent.slice(Math.max(0, later - USUAL_FILLS), later + USUAL_FILLS);
}

/** The tank that a new fill closes, if it closes one: its `kmPerUnit`, and whether it `isLeftOut`. */
function tankClosedBy(fill, vehicle, fills, readings) {
  if (!fill.fullTank || fill.odometerKm == null) return undefined;
  const { trend, leftOut } = mileageOf(vehicle, [...fills, fill], { readings });
  const tank = [...trend, ...leftOut].find(({ id }) => id === fill.id);
  return tank && { ...tank, isLeftOut: leftOut.includes(tank) };
}

/** Gives `saveFill(id, fields)` for a new fill. It first asks about a full tank that looks like a top-up. */
export default function useSaveFill() {
  const { t } = useTranslation('expenses');
  const account = useAccount();
  const format = useFormat();
  const save = useSave();

  /** Resolves to the fields that the owner's answer corrects, or to nothing if they back out. */
  function askIfFull(fill, vehicle, fills) {
    const doubt = fill.fullTank && topUpDoubt(fill, vehicle, fills, mileageOf(vehicle, fills).kmPerUnit);
    if (!doubt) return {};
    const ofFuel = { context: fill.fuelType };
    const figures = {
      quantity: format.quantity(doubt.quantity, fill.fuelType),
      distance: format.distance(doubt.km, 0),
    };
    return choose({
      title: t('topUp.title', ofFuel),
      message: t('topUp.message', figures),
      options: [
        { value: { fullTank: false }, label: t('topUp.part') },
        { value: { missedFill: true }, label: t('topUp.missed', ofFuel) },
        { value: {}, label: t('topUp.full') },
      ],
    });
  }

  function messageFor(fill, tank) {
    const { amountInr, quantity, fuelType } = fill;
    if (!tank)
      return t('savedAmount', { amount: amountInr ? format.inr(amountInr) : format.quantity(quantity, fuelType) });
    return t(tank.isLeftOut ? 'savedLeftOut' : 'savedWithMileage', {
      mileage: format.mileage(tank.kmPerUnit, fuelType),
    });
  }

  return async (id, typed) => {
    const { tables } = account.state.getState();
    const vehicle = tables.vehicle.get(typed.vehicleId);
    const fills = fillsAround(typed.date, fillsIn(tables, vehicle.id));
    const correction = await askIfFull(typed, vehicle, fills);
    if (!correction) return false;

    const fill = { ...typed, ...correction };
    const readings = recordsLinkedTo(tables.reading, 'vehicleId', vehicle.id);
    const tank = tankClosedBy({ ...fill, id, createdAt: new Date().toISOString() }, vehicle, fills, readings);
    return save(expenseOps(id, fill), { message: messageFor(fill, tank) });
  };
}
