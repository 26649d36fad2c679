import { useTranslation } from 'react-i18next';
import NewerPriceButton from '../../components/expenses/NewerPriceButton';
import FormField from '../../components/fields/FormField';
import { useFormValues } from '../../hooks/useEntryForm';
import useFormat from '../../hooks/useFormat';
import MileageOffer from './MileageOffer';

/** The two figures that a trip's cost comes from. `price` is useFuelPrice's, for a trip that is new. */
export default function CostFields({
  form,
  vehicle,
  trip,
  price,
  asksPrice = true,
  asksMileage = !vehicle.mileageKmpl,
}) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { fuelPricePerUnit, mileageKmpl } = useFormValues(form);
  const fuelType = trip?.fuelType ?? vehicle.fuelType;
  const isOwnPrice = fuelPricePerUnit && fuelPricePerUnit !== price?.pricePerUnit;
  return (
    <>
      {asksPrice && (
        <FormField
          form={form}
          name="fuelPricePerUnit"
          label={t(fuelType === 'electric' ? 'fields.powerPrice' : 'fields.price')}
          prefix="₹"
          unit={t('fields.per', { unit: format.fuelUnit(fuelType) })}
          hint={
            price &&
            (isOwnPrice
              ? t('price.yours')
              : (price.origin ?? t(price.hasFailed ? 'fields.priceFailed' : 'fields.noPrice')))
          }
          inputMode="decimal"
        />
      )}
      {price?.newer && !isOwnPrice && <NewerPriceButton form={form} name="fuelPricePerUnit" price={price.newer} />}
      {asksMileage && (
        <FormField
          form={form}
          name="mileageKmpl"
          label={t('fields.mileage')}
          unit={format.mileageUnit(fuelType)}
          hint={!vehicle.mileageKmpl && t('fields.noMileage', { name: vehicle.model })}
          inputMode="decimal"
        />
      )}
      {asksMileage && !mileageKmpl && (
        <MileageOffer vehicle={vehicle} onTake={(real) => form.fill('mileageKmpl', real)} />
      )}
    </>
  );
}
