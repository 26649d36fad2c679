import { MIN_COST_KM } from '@pahiya/core/mileage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { explain } from '../../components/dialogs';
import Explained from '../../components/Explained';
import Figure from '../../components/Figure';
import { useCostsPerKm } from '../../hooks/expenses/useSpending';
import useFormat from '../../hooks/useFormat';
import { formatRate } from '../../libs/expenses/formatRate';
import { makeStyles, space } from '../../theme';
import CostSum from './CostSum';

/** A vehicle's cost per km, or the reading that it still needs. */
export default function RunningCost({ vehicle }) {
  const styles = useStyles();
  const { t } = useTranslation('figures');
  const format = useFormat();
  const cost = useCostsPerKm({ vehicleId: vehicle.id })[0]?.cost;
  const rate = (perKm) => formatRate(perKm * format.kmPerUnit);
  const isAllFuel = cost && rate(cost.fuelPerKm) === rate(cost.perKm);
  const words = {
    context: vehicle.fuelType,
    unit: format.distanceUnit,
    distance: format.distance(cost?.km ?? MIN_COST_KM, 0),
  };
  return (
    <View testID="cost-per-km" style={styles.cost}>
      {cost ? (
        <Explained onPress={() => explain(t('cost.title', words), <CostSum vehicle={vehicle} cost={cost} />)}>
          <Figure
            label={t(cost.isEstimate ? 'cost.estimate' : 'cost.title', words)}
            value={rate(cost.perKm)}
            note={t(isAllFuel ? 'cost.allFuel' : 'cost.note', { ...words, rate: rate(cost.fuelPerKm) })}
          />
        </Explained>
      ) : (
        <Figure label={t('cost.title', words)} value={format.inr(null)} note={t('cost.needs', words)} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  cost: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
