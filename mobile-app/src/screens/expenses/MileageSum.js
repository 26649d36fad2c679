import { useTranslation } from 'react-i18next';
import Sum from '../../components/Sum';
import useFormat from '../../hooks/useFormat';

/** The working behind a `mileageOf`. */
export default function MileageSum({ mileage: { kind, fuel, km, quantity, kmPerUnit, topUps } }) {
  const { t } = useTranslation('figures');
  const format = useFormat();
  const isMeasured = kind === 'measured';
  const distance = format.distance(km, 0);
  const bought = format.quantity(quantity, fuel);
  return (
    <Sum
      terms={[
        {
          label: t('distance'),
          note: t(isMeasured ? 'mileage.between' : 'mileage.betweenReadings', { context: fuel }),
          value: distance,
        },
        {
          label: t('mileage.quantity', { context: fuel }),
          note: topUps.length > 0 && t('mileage.topUps', { count: topUps.length }),
          value: bought,
        },
      ]}
      result={{
        label: t(isMeasured ? 'expenses:mileage.title' : 'mileage.estimate'),
        note: `${distance} ÷ ${bought}`,
        value: format.mileage(kmPerUnit, fuel),
      }}
    />
  );
}
