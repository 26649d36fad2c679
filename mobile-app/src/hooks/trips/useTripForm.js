import { RECORD_TYPES } from '@pahiya/core/records';
import { useEffect, useEffectEvent } from 'react';
import useEntryForm from '../useEntryForm';
import useFormat from '../useFormat';

/** useEntryForm over a trip's fields. */
export function useTripForm({ fields, inputs, ...options }) {
  const { amount, distance, mileage } = useFormat().inputs;
  return useEntryForm({
    ...options,
    fields: { ...RECORD_TYPES.trip.fields, ...fields },
    inputs: { fuelPricePerUnit: amount, mileageKmpl: mileage, distanceKm: distance, ...inputs },
  });
}

/**
 * The form of a trip that is new. It has the vehicle's mileage and the local `price`, which may arrive late but never
 * replaces a typed one.
 */
export function useNewTripForm({ vehicle, price, initial, ...options }) {
  const { pricePerUnit } = price;
  const form = useTripForm({
    ...options,
    initial: { ...initial, fuelPricePerUnit: pricePerUnit, mileageKmpl: vehicle.mileageKmpl },
  });

  const fillPrice = useEffectEvent(() => form.fill('fuelPricePerUnit', pricePerUnit));
  const offerPrice = useEffectEvent(() => form.isTyped('fuelPricePerUnit') || fillPrice());
  const fillMileage = useEffectEvent(() => form.fill('mileageKmpl', vehicle.mileageKmpl));
  useEffect(() => void fillPrice(), [vehicle.fuelType]);
  useEffect(() => void offerPrice(), [pricePerUnit]);
  useEffect(() => void fillMileage(), [vehicle.id, vehicle.mileageKmpl]);
  return form;
}
