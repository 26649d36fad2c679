import { mileageOps } from '@pahiya/core/trips';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import SubmitButton from '../../components/fields/SubmitButton';
import Text from '../../components/Text';
import { useTripForm } from '../../hooks/trips/useTripForm';
import { useFuelPrice } from '../../hooks/useFuelPrice';
import { useSave } from '../../hooks/useSave';
import CostFields from './CostFields';

/** Asks for whichever of mileage and price a trip lacks, so that its cost can fill in. */
export default function CostPrompt({ trip, vehicle }) {
  const { t } = useTranslation('trips');
  const save = useSave();
  const price = useFuelPrice(vehicle.fuelType);
  const asksMileage = !(trip.mileageKmpl ?? vehicle.mileageKmpl);
  const asksPrice = !trip.fuelPricePerUnit;

  const form = useTripForm({
    initial: { fuelPricePerUnit: null, mileageKmpl: null },
    check: (values) =>
      values.fuelPricePerUnit || values.mileageKmpl
        ? {}
        : { [asksPrice ? 'fuelPricePerUnit' : 'mileageKmpl']: t('problems.required') },
    async onSubmit(_, set) {
      if (set.fuelPricePerUnit && !price.pricePerUnit) await price.remember(set.fuelPricePerUnit);
      await save([{ type: 'trip', id: trip.id, set }, ...mileageOps(vehicle, set.mileageKmpl)]);
    },
  });

  if (!asksMileage && !asksPrice) return null;
  return (
    <Card>
      <Text variant="name">{t('costPrompt.title')}</Text>
      <CostFields form={form} vehicle={vehicle} asksPrice={asksPrice} asksMileage={asksMileage} />
      <SubmitButton form={form} small kind="outline" label={t('costPrompt.action')} />
    </Card>
  );
}
