import { vehicleName } from '@pahiya/core/vehicles';
import { useTranslation } from 'react-i18next';
import Text from '../../components/Text';
import { useCostPerKm } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';

/** A month's distance between readings and its cost per km, or else the `fallback` words. */
export default function CostLine({ vehicleId, month, fallback }) {
  const { t } = useTranslation('expenses');
  const { distance, distanceUnit: unit, kmPerUnit } = useFormat();
  const cost = useCostPerKm({ vehicleId, month });
  const figures = cost && { distance: distance(cost.km, 0), rate: formatRate(cost.perKm * kmPerUnit), unit };
  const names = cost?.only?.map(vehicleName).join(', ');
  return (
    <Text variant="small" color="quiet">
      {cost
        ? [names, t('cost.line', figures)].filter(Boolean).join(': ')
        : (fallback ?? t('cost.noneInMonth', { unit }))}
    </Text>
  );
}
