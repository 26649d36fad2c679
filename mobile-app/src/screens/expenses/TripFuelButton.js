import { fillsAround, tripEstimate } from '@pahiya/core/expenses';
import { tripCost } from '@pahiya/core/trips';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { confirm } from '../../components/dialogs';
import useFormat from '../../hooks/useFormat';
import { useLinkedRecords, useRecord } from '../../hooks/useRecords';
import { useNewId, useSave } from '../../hooks/useSave';
import { iconOf } from './categories';

/** Adds a trip's estimated fuel to the expenses, once. A trip with no estimate opens the fuel form instead. */
export default function TripFuelButton({ trip }) {
  const { t } = useTranslation('expenses');
  const [navigation, format, save, newId] = [useNavigation(), useFormat(), useSave(), useNewId()];
  const vehicle = useRecord('vehicle', trip.vehicleId);
  const expenses = useLinkedRecords('expense', 'vehicleId', trip.vehicleId);
  const added = useLinkedRecords('expense', 'tripId', trip.id).find(({ category }) => category === 'fuel');
  const { estCostInr } = tripCost(trip, vehicle);
  const icon = iconOf({ category: 'fuel', fuelType: vehicle?.fuelType });
  const ofFuel = { context: vehicle?.fuelType };

  function acceptDespite(fills) {
    const [{ amountInr, date }] = fills;
    return confirm({
      title: t('estimate.twice.title'),
      message: t('estimate.twice.message', {
        count: fills.length,
        amount: format.inr(amountInr),
        date: format.date(date),
      }),
      action: t('estimate.twice.action', { amount: format.inr(estCostInr) }),
      cancel: t('estimate.twice.cancel'),
    });
  }

  async function addEstimate() {
    const fills = fillsAround(trip, expenses);
    if (fills.length && !(await acceptDespite(fills))) return;
    await save([{ type: 'expense', id: newId(), set: tripEstimate(trip, vehicle, estCostInr) }]);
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
  const openForm = () => navigation.navigate('FuelForm', { vehicleId: trip.vehicleId });
  return (
    <Button
      kind="outline"
      icon={icon}
      label={t('estimate.add', ofFuel)}
      onPress={estCostInr ? addEstimate : openForm}
    />
  );
}
