import { fuelOf, isFill, lastFillOf, priceFill, pricingOf } from '@pahiya/core/expenses';
import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { checkPrice } from '@pahiya/core/prices';
import { RECORD_TYPES, recordsLinkedTo } from '@pahiya/core/records';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { formatRate } from '../../libs/expenses/formatRate';
import { useAccount } from '../useAccount';
import useEntryForm, { useFormValues } from '../useEntryForm';
import useFormat from '../useFormat';
import { useFuelPrice } from '../useFuelPrice';
import { useVehicles } from '../useRecords';
import { useSave } from '../useSave';
import useToday from '../useToday';
import useSaveFill from './useSaveFill';

const { fields } = RECORD_TYPES.expense;
const NOT_A_FILL = { fuelType: null, quantity: null, pricePerUnit: null, fullTank: false, missedFill: false };
const NAMES = ['vehicleId', 'category', 'amountInr', 'date', 'odometerKm', 'note', 'receiptPhotoId'];
const REPRICING = ['amountInr', 'pricePerUnit', 'quantity', 'category'];

/**
 * The form behind every expense. Gives it with its `values`, the chosen `vehicle`, the `local` price on offer and the
 * fill's `pricing`. Only a new fill is offered the local price: an old one was bought at another day's.
 */
export default function useExpenseForm({ expense, vehicleId, fuelOnly }) {
  const { t } = useTranslation('expenses');
  const { inputs, inr, fuelUnit } = useFormat();
  const [navigation, account, vehicles, today] = [useNavigation(), useAccount(), useVehicles(), useToday()];
  const [save, saveFill] = [useSave(), useSaveFill()];
  const vehicleWith = (id) => vehicles.find((one) => one.id === id) ?? vehicles[0];
  const lastFill = (vehicle, fuel) =>
    lastFillOf(vehicle, recordsLinkedTo(account.state.getState().tables.expense, 'vehicleId', vehicle.id), fuel);

  const [opened] = useState(() => {
    const vehicle = vehicleWith(expense?.vehicleId ?? vehicleId);
    const fuelType = fuelOf(expense ?? {}, vehicle);
    const last = expense ?? lastFill(vehicle, fuelType);
    const start = expense ?? { vehicleId: vehicle.id, category: fuelOnly ? 'fuel' : 'other', date: today };
    const switches = { fullTank: Boolean(last?.fullTank), missedFill: Boolean(start.missedFill) };
    const plain = Object.fromEntries(NAMES.map((name) => [name, start[name]]));
    return {
      id: expense?.id ?? account.newId(),
      initial: { ...plain, ...switches, ...pricingOf(start), fuelType },
      wasAsked: Boolean(last && !last.quantity),
    };
  });

  const form = useEntryForm({
    namespace: 'expenses',
    initial: opened.initial,
    fields,
    inputs: {
      amountInr: inputs.amount,
      pricePerUnit: inputs.amount,
      quantity: inputs.number,
      odometerKm: inputs.odometer,
    },
    async onSubmit(values, changed) {
      if (vehicle.id !== values.vehicleId) throw Object.assign(new Error('No such vehicle'), { code: 'vehicleGone' });
      const fill = isFill({ ...expense, ...values }) && priceFill(values, local?.pricePerUnit);
      if (fill && !fields.quantity.safeParse(fill.quantity).success) return { amountInr: t('problems.tooMuchFuel') };
      const isTyped = (values.pricePerUnit || values.quantity) && REPRICING.some((name) => name in changed);
      if (fill && isTyped && !(await acceptRate(fill.rate, values.fuelType))) return undefined;
      const priced = fill && { fuelType: values.fuelType, quantity: fill.quantity, pricePerUnit: fill.pricePerUnit };
      if (!(await (expense ? update(changed, priced) : add(values, priced)))) return undefined;
      return navigation.goBack();
    },
  });
  const values = useFormValues(form);
  const vehicle = vehicleWith(values.vehicleId);
  const price = useFuelPrice(values.fuelType);
  const local = expense ? null : price;

  /** A slip such as 9.5 for 95 would spoil this fill's quantity, and the next fills would start from it. */
  function acceptRate(rate, fuel) {
    if (checkPrice(fuel, rate).value) return true;
    const words = (part) => t(`pricing.doubt.${part}`, { rate: formatRate(rate), unit: fuelUnit(fuel) });
    return confirm({
      title: words('title'),
      message: words('message'),
      action: words('action'),
      cancel: words('cancel'),
    });
  }

  function add(given, priced) {
    if (priced) return saveFill(opened.id, { ...given, ...priced });
    const op = { type: 'expense', id: opened.id, set: { ...given, ...NOT_A_FILL } };
    return save([op], { message: t('savedAmount', { amount: inr(given.amountInr) }) });
  }

  function update(changed, priced) {
    const follows = priced ? REPRICING.some((name) => name in changed) && priced : changed.category && NOT_A_FILL;
    return save([{ type: 'expense', id: opened.id, set: { ...changed, ...follows } }], { message: t('saved') });
  }

  /** A price, a quantity and the habit of filling up all belong to one fuel of one vehicle. */
  function follow(vehicle, fuel) {
    const known = fuel === opened.initial.fuelType ? opened.initial : {};
    if (fuel !== values.fuelType) ['pricePerUnit', 'quantity'].forEach((name) => form.fill(name, known[name]));
    form.fill('fuelType', fuel);
    if (!expense && !form.isTyped('fullTank')) form.fill('fullTank', Boolean(lastFill(vehicle, fuel)?.fullTank));
  }

  return {
    form,
    values,
    vehicle,
    local,
    pricing: priceFill(values, local?.pricePerUnit),
    asksPrice: Boolean(local) && !local.isPending && !local.pricePerUnit && !opened.wasAsked,
    onFuelChange: (fuel) => follow(vehicle, fuel),
    onVehicleChange(id) {
      const fuels = fuelsBoughtBy(vehicleWith(id).fuelType);
      follow(vehicleWith(id), expense && fuels.includes(values.fuelType) ? values.fuelType : fuels[0]);
    },
    // Fields that the category hides must not keep half-typed values.
    onCategoryChange(category) {
      if (category === 'fuel') return;
      ['pricePerUnit', 'quantity'].forEach((name) => form.fill(name, opened.initial[name]));
      if (opened.initial.odometerKm == null) form.fill('odometerKm', null);
    },
  };
}
