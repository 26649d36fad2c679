import { freeChargeAsFill } from '@pahiya/core/expenses';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import ExpenseForm from './ExpenseForm';

/** Adds an expense, or opens any expense or free charge by its id. `fuelOnly` leaves out the choice of category. */
export default function ExpenseFormScreen({ navigation, route: { params = {} }, fuelOnly }) {
  const { t } = useTranslation('expenses');
  const save = useSave();
  const vehicles = useVehicles();
  const freeCharge = useRecord('freeCharge', params.id);
  const expense = useRecord('expense', params.id) ?? (freeCharge && freeChargeAsFill(freeCharge));
  const trip = useRecord('trip', params.tripId);
  const [isDeleting, setDeleting] = useState(false);

  async function erase() {
    setDeleting(true);
    const ops = [{ type: freeCharge ? 'freeCharge' : 'expense', id: expense.id, delete: true }];
    if (await save(ops, { message: t(freeCharge ? 'charge.deleted' : 'deleted'), undoable: true })) navigation.goBack();
    else setDeleting(false);
  }

  if (params.id && !expense) return isDeleting ? null : <GoneScreen />;
  if (!vehicles.length) return <NoVehiclesScreen title={t(fuelOnly ? 'addFuel' : 'addExpense')} />;
  return <ExpenseForm key={params.id} {...{ expense, trip, params, fuelOnly }} onDelete={erase} />;
}
