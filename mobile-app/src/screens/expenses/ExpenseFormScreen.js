import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import GoneScreen from '../../components/GoneScreen';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import ExpenseForm from './ExpenseForm';

/** Adds an expense, or opens any by its id. `fuelOnly` leaves out the choice of category. */
export default function ExpenseFormScreen({ navigation, route: { params = {} }, fuelOnly }) {
  const { t } = useTranslation('expenses');
  const save = useSave();
  const vehicles = useVehicles();
  const expense = useRecord('expense', params.id);
  const [isDeleting, setDeleting] = useState(false);

  async function erase() {
    setDeleting(true);
    const ops = [{ type: 'expense', id: expense.id, delete: true }];
    if (await save(ops, { message: t('deleted'), undoable: true })) navigation.goBack();
    else setDeleting(false);
  }

  if (params.id && !expense) return isDeleting ? null : <GoneScreen />;
  if (!vehicles.length) return <NoVehiclesScreen title={t(fuelOnly ? 'addFuel' : 'addExpense')} />;
  return <ExpenseForm key={params.id} {...{ expense, fuelOnly }} vehicleId={params.vehicleId} onDelete={erase} />;
}
