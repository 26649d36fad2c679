import { RECORD_TYPES } from '@pahiya/core/records';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import useRateQuestion from '../expenses/useRateQuestion';
import useEntryForm, { useFormState } from '../useEntryForm';
import useFormat from '../useFormat';
import { useFuelPrice } from '../useFuelPrice';

/** useEntryForm over a trip's fields. A form with a price gives `fuelTypeOf(values)`, by which a slip is questioned. */
export function useTripForm({ fields, inputs, fuelTypeOf, onSubmit, ...options }) {
  const { t } = useTranslation('trips');
  const { amount, distance, mileage } = useFormat().inputs;
  const acceptRate = useRateQuestion();
  return useEntryForm({
    ...options,
    fields: { ...RECORD_TYPES.trip.fields, ...fields },
    inputs: { fuelPricePerUnit: amount, mileageKmpl: mileage, distanceKm: distance, ...inputs },
    async onSubmit(values, changed) {
      if (changed.distanceKm === 0) return { distanceKm: t('fields.noDistance') };
      const isAccepted = !changed.fuelPricePerUnit || (await acceptRate(changed.fuelPricePerUnit, fuelTypeOf(values)));
      return isAccepted ? onSubmit(values, changed) : { fuelPricePerUnit: t('fields.checkPrice') };
    },
  });
}

/**
 * The `form` of a trip that is new, and the `price` of its day. It has the vehicle's mileage and that price, which may
 * arrive late but never replaces a typed one.
 */
export function useNewTripForm({ vehicle, initial, ...options }) {
  const todaysPrice = useFuelPrice(vehicle.fuelType).pricePerUnit;
  const form = useTripForm({
    ...options,
    fuelTypeOf: () => vehicle.fuelType,
    initial: { ...initial, fuelPricePerUnit: todaysPrice, mileageKmpl: vehicle.mileageKmpl },
  });
  const price = useFuelPrice(vehicle.fuelType, { day: useFormState(form, ({ values }) => values.date) });
  const { pricePerUnit } = price;

  const fillPrice = useEffectEvent(() => form.fill('fuelPricePerUnit', pricePerUnit));
  const offerPrice = useEffectEvent(() => form.isTyped('fuelPricePerUnit') || fillPrice());
  const fillMileage = useEffectEvent(() => form.fill('mileageKmpl', vehicle.mileageKmpl));
  useEffect(() => void fillPrice(), [vehicle.fuelType]);
  useEffect(() => void offerPrice(), [pricePerUnit]);
  useEffect(() => void fillMileage(), [vehicle.id, vehicle.mileageKmpl]);
  return { form, price };
}
