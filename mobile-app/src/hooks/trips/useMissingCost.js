import { mileageOps } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import { useSave } from '../useSave';
import { useTripForm } from './useTripForm';

/** `{ form, trip, asksPrice, asksMileage }` for whichever of the two a trip lacks, or null if it has both. */
export default function useMissingCost(trip, vehicle) {
  const { t } = useTranslation();
  const save = useSave();
  const asksMileage = !(trip.mileageKmpl ?? vehicle.mileageKmpl);
  const asksPrice = !trip.fuelPricePerUnit;
  const firstField = asksPrice ? 'fuelPricePerUnit' : 'mileageKmpl';

  const form = useTripForm({
    initial: { fuelPricePerUnit: null, mileageKmpl: null },
    check: (values) => ({ [firstField]: !values.fuelPricePerUnit && !values.mileageKmpl && t('problems.required') }),
    async onSubmit(_, set) {
      await save([{ type: 'trip', id: trip.id, set }, ...mileageOps(vehicle, set.mileageKmpl)]);
    },
  });
  return asksPrice || asksMileage ? { form, trip, asksPrice, asksMileage } : null;
}
