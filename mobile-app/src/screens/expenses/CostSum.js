import { useTranslation } from 'react-i18next';
import Sum from '../../components/Sum';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';

/** The working behind one vehicle's `costPerKm`. */
export default function CostSum({ vehicle, cost }) {
  const { t } = useTranslation('figures');
  const format = useFormat();
  const { km, perKm, fuelInr, otherInr, measuredKm, guessedKm, from, to, isEstimate } = cost;
  const context = vehicle.fuelType;
  const distance = (value) => format.distance(value, 0);
  const fuelBasis = measuredKm === km ? 'measured' : measuredKm ? 'partly' : 'estimated';
  const days = t('cost.days', { from: format.date(from), to: format.date(to) });
  const division = `${format.inr(Math.round(fuelInr) + otherInr)} ÷ ${distance(km)}`;
  return (
    <Sum
      terms={[
        {
          label: t('cost.fuel', { context }),
          note: t(`cost.fuelBasis.${fuelBasis}`, { context, distance: distance(km - measuredKm) }),
          value: format.inr(Math.round(fuelInr)),
        },
        { label: t('cost.other'), note: t('cost.otherNote'), value: format.inr(otherInr) },
        {
          label: t('distance'),
          note: guessedKm ? `${days} · ${t('cost.guessed', { distance: distance(guessedKm) })}` : days,
          value: distance(km),
        },
      ]}
      result={{
        label: t(isEstimate ? 'cost.estimate' : 'cost.title', { unit: format.distanceUnit }),
        note: division,
        value: formatRate(perKm * format.kmPerUnit),
      }}
    />
  );
}
