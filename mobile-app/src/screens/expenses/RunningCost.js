import { MIN_COST_KM } from '@pahiya/core/mileage';
import { useTranslation } from 'react-i18next';
import Figure from '../../components/Figure';
import { useCostPerKm } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import { makeStyles, space } from '../../theme';

/** A vehicle's cost per km, or the reading that it still needs. */
export default function RunningCost({ vehicle }) {
  const styles = useStyles();
  const { t } = useTranslation('expenses');
  const format = useFormat();
  const cost = useCostPerKm({ vehicleId: vehicle.id });
  const rate = (perKm) => formatRate(perKm * format.kmPerUnit);
  const distance = format.distance(cost?.km ?? MIN_COST_KM, 0);
  return (
    <Figure
      testID="cost-per-km"
      style={styles.cost}
      label={t('cost.title', { unit: format.distanceUnit })}
      value={cost ? rate(cost.perKm) : format.inr(null)}
      note={
        cost
          ? t('cost.note', { context: vehicle.fuelType, distance, rate: rate(cost.fuelPerKm) })
          : t('cost.needs', { distance })
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  cost: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
