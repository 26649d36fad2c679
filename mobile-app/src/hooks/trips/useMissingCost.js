import { mileageOps } from '@pahiya/core/trips';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../useSave';
import { useTripForm } from './useTripForm';

/** `{ form, trip, asksPrice, asksMileage, saveTyped }` for what a trip lacks, or null if it has both. */
export default function useMissingCost(trip, vehicle) {
  const { t } = useTranslation();
  const save = useSave();
  const isSaved = useRef(false);
  const asksMileage = !(trip.mileageKmpl ?? vehicle.mileageKmpl);
  const asksPrice = !trip.fuelPricePerUnit;
  const firstField = asksPrice ? 'fuelPricePerUnit' : 'mileageKmpl';

  const form = useTripForm({
    initial: { fuelPricePerUnit: null, mileageKmpl: null },
    fuelTypeOf: () => trip.fuelType ?? vehicle.fuelType,
    check: (values) => ({ [firstField]: !values.fuelPricePerUnit && !values.mileageKmpl && t('problems.required') }),
    async onSubmit(_, set) {
      isSaved.current = await save([{ type: 'trip', id: trip.id, set }, ...mileageOps(vehicle, set.mileageKmpl)]);
    },
  });

  /** Saves whatever was typed, and resolves to false if something is left to correct. */
  async function saveTyped() {
    if (!form.isDirty(form.api.state.values)) return true;
    isSaved.current = false;
    await form.submit();
    return isSaved.current;
  }

  return asksPrice || asksMileage ? { form, trip, asksPrice, asksMileage, saveTyped } : null;
}
