import { amountFor, figuresDisagree, isFill, likelyChargePlace } from '@pahiya/core/expenses';
import { fuelsBoughtBy } from '@pahiya/core/fuel';
import { RECORD_TYPES } from '@pahiya/core/records';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  fieldsFrom,
  figuresOf,
  FILL_FIGURES,
  habitsOf,
  isFreeCharge,
  startFrom,
  valuesOf,
} from '../../libs/expenses/expenseValues';
import { formatRate } from '../../libs/expenses/formatRate';
import { fillUntyped, presentValues } from '../../libs/service/prefill';
import { useAccount } from '../useAccount';
import useEntryForm, { useFormState } from '../useEntryForm';
import useFormat from '../useFormat';
import { useFuelPrice } from '../useFuelPrice';
import { useAllVehicles } from '../useRecords';
import useToday from '../useToday';
import useRateQuestion from './useRateQuestion';
import useSaveExpense from './useSaveExpense';

// The form's `chargePlace` may also be 'free', its category a private one, and its amount left to be worked out.
const { chargePlace: _, category: __, amountInr: amount, ...otherFields } = RECORD_TYPES.expense.fields;
const FIELDS = { ...otherFields, amountInr: amount.nullable() };
const REPRICING = [...FILL_FIGURES, 'category', 'chargePlace'];

/** The values that decide which fields show. The typed figures are left to the few parts that draw them. */
function useChoices(form) {
  const useValue = (name) => useFormState(form, ({ values }) => values[name]);
  return {
    vehicleId: useValue('vehicleId'),
    category: useValue('category'),
    fuelType: useValue('fuelType'),
    chargePlace: useValue('chargePlace'),
    date: useValue('date'),
  };
}

/**
 * The form behind every expense and free charge. Gives it with its `choices`, the chosen `vehicle` and the `local` price
 * on offer. A saved fill has its own, and is offered one only if it turns out to be from another charger.
 */
export default function useExpenseForm({ expense, trip, params, fuelOnly }) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const navigation = useNavigation();
  const account = useAccount();
  const vehicles = useAllVehicles();
  const today = useToday();
  const { add, update } = useSaveExpense();
  const acceptRate = useRateQuestion();
  const isRepeat = useRef(false);
  const vehicleWith = (id) => vehicles.find((one) => one.id === id) ?? vehicles[0];
  const habits = (vehicle, fuel) => habitsOf(account.state.getState().tables, vehicle, fuel);

  const [initial] = useState(() => {
    const vehicle = vehicleWith((expense ?? trip)?.vehicleId ?? params.vehicleId);
    if (expense) return valuesOf(expense, vehicle);
    const start = { vehicleId: vehicle.id, category: fuelOnly ? 'fuel' : 'other', date: trip?.date ?? today };
    return valuesOf(
      { ...start, ...startFrom(params), ...habits(vehicle, fuelsBoughtBy(vehicle.fuelType)[0]) },
      vehicle,
    );
  });

  function check(values) {
    const { amountInr, quantity, pricePerUnit, fuelType } = values;
    if (!isFill({ ...expense, ...values })) return { amountInr: !amountInr && t('problems.required') };
    if (isFreeCharge(values)) return { quantity: !quantity && t('problems.required') };
    if (figuresDisagree(values)) {
      const sum = {
        quantity: format.quantity(quantity, fuelType),
        rate: formatRate(pricePerUnit),
        amount: format.inr(amountFor(quantity, pricePerUnit)),
      };
      return { amountInr: t('problems.disagree', sum) };
    }
    const figures = figuresOf(values, local?.pricePerUnit);
    if (!figures.amountInr) return { amountInr: t(quantity ? 'problems.amountOrPrice' : 'problems.required') };
    const isPossible =
      amount.safeParse(figures.amountInr).success && FIELDS.quantity.safeParse(figures.quantity).success;
    return { amountInr: !isPossible && t('problems.tooMuchFuel') };
  }

  async function onSubmit(values, changed) {
    if (vehicle.id !== values.vehicleId) throw Object.assign(new Error('No such vehicle'), { code: 'vehicleGone' });
    const figures = isFill({ ...expense, ...values }) && figuresOf(values, local?.pricePerUnit);
    const isRepriced = figures ? REPRICING.some((name) => name in changed) : 'category' in changed;
    if (figures && isRepriced && !(await acceptRate(figures.rate, values.fuelType))) return;
    const following = fieldsFrom(values, figures);
    const isSaved = expense
      ? await update(expense, { ...changed, ...(isRepriced && following) })
      : await add(
          { ...values, ...following, tripId: trip?.vehicleId === vehicle.id ? trip.id : null },
          { undoable: isRepeat.current },
        );
    if (isSaved) navigation.goBack();
  }

  const { amount: rupees, number, odometer } = format.inputs;
  const inputs = { amountInr: rupees, pricePerUnit: rupees, quantity: number, odometerKm: odometer };
  const form = useEntryForm({ namespace: 'expenses', initial, fields: FIELDS, inputs, check, onSubmit });
  const choices = useChoices(form);
  const vehicle = vehicleWith(choices.vehicleId);
  const price = useFuelPrice(choices.fuelType, { day: choices.date, chargePlace: choices.chargePlace });
  const local = expense && choices.chargePlace === initial.chargePlace ? null : price;

  /** A price, a quantity and the habits of filling all belong to one fuel of one vehicle. */
  function follow(vehicle, fuel) {
    if (fuel !== choices.fuelType) {
      const known = fuel === initial.fuelType ? initial : {};
      ['pricePerUnit', 'quantity', 'chargePlace'].forEach((name) => form.fill(name, known[name]));
    }
    form.fill('fuelType', fuel);
    if (!expense) fillUntyped(form, habits(vehicle, fuel));
  }

  return {
    form,
    choices,
    vehicle,
    local,
    /** Saves a recent entry again. It takes one tap, so it can be undone. */
    async repeat(entry) {
      ['category', 'amountInr', 'note'].forEach((name) => form.fill(name, entry[name]));
      isRepeat.current = true;
      await form.submit();
      isRepeat.current = false;
    },
    /** Hands what was typed to the form of a repeating cost. */
    makeRepeating() {
      const { vehicleId, category, amountInr, date } = presentValues(form);
      const action = StackActions.replace('RepeatingCostForm', {
        vehicleId,
        category,
        date,
        ...(amountInr && { amountInr }),
      });
      navigation.dispatch({ ...action, keepsTyped: true });
    },
    onFuelChange: (fuel) => follow(vehicle, fuel),
    onVehicleChange(id) {
      const fuels = fuelsBoughtBy(vehicleWith(id).fuelType);
      follow(vehicleWith(id), expense && fuels.includes(choices.fuelType) ? choices.fuelType : fuels[0]);
    },
    // Any two figures give the third, so a saved one makes room. What the owner has typed is never erased.
    onFigureChange() {
      if (!expense) return;
      const values = presentValues(form);
      const spare = FILL_FIGURES.every((name) => values[name]) && FILL_FIGURES.find((name) => !form.isTyped(name));
      if (spare) form.fill(spare, null);
    },
    onChargePlaceChange(place) {
      // A charge that was saved under the wrong place took that place's rate.
      const keepsRate = [initial.chargePlace, likelyChargePlace(initial.pricePerUnit)].includes(place);
      fillUntyped(form, {
        pricePerUnit: keepsRate ? initial.pricePerUnit : null,
        quantity: (place === 'free' && expense?.quantity) || initial.quantity,
      });
      if (!expense) form.controls.get('amountInr')?.focus();
      // Fields that a choice hides must not keep half-typed values.
      if (place === 'free') ['amountInr', 'pricePerUnit'].forEach((name) => form.fill(name, initial[name]));
    },
    onCategoryChange(category) {
      if (category === 'fuel') return;
      ['pricePerUnit', 'quantity'].forEach((name) => form.fill(name, initial[name]));
      if (initial.odometerKm == null) form.fill('odometerKm', null);
    },
  };
}
