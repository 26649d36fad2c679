import { useEffect, useEffectEvent } from 'react';

/** Keeps a form's `fuelPricePerUnit` at the local price, which may arrive late. A typed one stays until the fuel changes. */
export default function useTripPrice(form, fuelType, pricePerUnit) {
  const fill = useEffectEvent(() => form.fill('fuelPricePerUnit', pricePerUnit));
  const fillIfUntyped = useEffectEvent(() => form.isTyped('fuelPricePerUnit') || fill());
  useEffect(() => void fill(), [fuelType]);
  useEffect(() => void fillIfUntyped(), [pricePerUnit]);
}
