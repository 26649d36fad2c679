import { fuelOf } from '@pahiya/core/expenses';
import { roundTo } from '@pahiya/core/money';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { useMileage } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';

/** Offers the mileage that a vehicle's fills show, so that the owner need not remember it. */
export default function MileageOffer({ vehicle, onTake }) {
  const { t } = useTranslation('trips');
  const format = useFormat();
  const { fuel, kmPerUnit } = useMileage(vehicle);
  if (!kmPerUnit || fuel !== fuelOf({}, vehicle)) return null;

  const label = t('fields.useReal', { mileage: format.mileage(kmPerUnit, fuel) });
  return <Button small kind="plain" label={label} onPress={() => onTake(roundTo(kmPerUnit, 1))} />;
}
