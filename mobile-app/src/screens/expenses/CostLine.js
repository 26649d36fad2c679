import { datedIn } from '@pahiya/core/expenses';
import { combinedCostPerKm } from '@pahiya/core/mileage';
import { vehicleName } from '@pahiya/core/vehicles';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../components/dialogs';
import Explained from '../../components/Explained';
import Text from '../../components/Text';
import { useCostsPerKm, useExpenses } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import CostSum from './CostSum';

/** The caption of a month's total: its cost per km and distance, or else the `fallback` words. */
export default function CostLine({ vehicleId, month, fallback }) {
  const { t } = useTranslation('figures');
  const format = useFormat();
  const unit = format.distanceUnit;
  const expenses = useExpenses(vehicleId);
  const all = useCostsPerKm({ vehicleId, month });
  const known = all.filter(({ cost }) => cost);
  const caption = (words) => (
    <Text variant="small" color="quiet">
      {words}
    </Text>
  );
  if (!known.length) return caption(fallback ?? t('cost.noneInMonth', { unit }));

  // A total for several vehicles takes a rate only if that rate is of them all.
  const hasSpent = ({ id }) => datedIn(month, expenses).some((expense) => expense.vehicleId === id);
  const isOfAll =
    all.length === 1 || (known.length > 1 && all.every(({ vehicle, cost }) => cost || !hasSpent(vehicle)));
  const { km, perKm } = combinedCostPerKm(known.map(({ cost }) => cost));
  const line = known.some(({ cost }) => cost.isEstimate) ? 'cost.estimatedLine' : 'cost.line';
  const figures = { distance: format.distance(km, 0), rate: formatRate(perKm * format.kmPerUnit), unit };

  const showSums = () =>
    explain(
      t('cost.inMonth', { unit, month: format.monthName(month) }),
      known.map(({ vehicle, cost }) => (
        <Fragment key={vehicle.id}>
          {all.length > 1 && <Text variant="strong">{vehicleName(vehicle)}</Text>}
          <CostSum vehicle={vehicle} cost={cost} />
        </Fragment>
      )),
    );

  return (
    <Explained testID="cost-line" isCaption onPress={showSums}>
      {caption(t(isOfAll ? line : 'cost.byVehicle', figures))}
    </Explained>
  );
}
