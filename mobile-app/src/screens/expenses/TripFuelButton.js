import { fillsIn, tripEstimate } from '@pahiya/core/expenses';
import { tripCost } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import { iconOf } from '../../components/expenses/categoryIcons';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useAccount } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useRecord } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';

/**
 * Adds a trip's fuel to the expenses, once. An owner who logs no fills gets its estimate in one tap. For one who does,
 * an estimate would count the same fuel twice, so the fuel form opens for a real purchase.
 */
export default function TripFuelButton({ trip }) {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const format = useFormat();
  const save = useSave();
  const account = useAccount();
  const vehicle = useRecord('vehicle', trip.vehicleId);
  const added = useLinkedRecords('expense', 'tripId', trip.id).find(({ category }) => category === 'fuel');
  const { estCostInr } = tripCost(trip, vehicle);
  const icon = iconOf({ category: 'fuel', fuelType: vehicle?.fuelType });
  const ofFuel = { context: vehicle?.fuelType };

  async function add() {
    const hasFills = fillsIn(account.state.getState().tables, trip.vehicleId).length > 0;
    if (hasFills || !estCostInr) navigation.navigate('FuelForm', { tripId: trip.id });
    else await save([{ type: 'expense', id: account.newId(), set: tripEstimate(trip, vehicle, estCostInr) }]);
  }

  if (added) {
    return (
      <RowCard>
        <ListRow
          icon={icon}
          tone="good"
          title={t('estimate.added', { amount: format.inr(added.amountInr) })}
          subtitle={added.isEstimate && t('estimate.addedHint', ofFuel)}
          onPress={() => navigation.navigate('ExpenseForm', { id: added.id })}
        />
      </RowCard>
    );
  }
  return <Button kind="outline" icon={icon} label={t('estimate.add', ofFuel)} onPress={add} />;
}
