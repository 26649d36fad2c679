import { freeChargeAsFill, recordTypeOf } from '@pahiya/core/expenses';
import { useTranslation } from 'react-i18next';
import NoVehiclesScreen from '../../components/garage/NoVehiclesScreen';
import GoneScreen from '../../components/GoneScreen';
import IfEditable from '../../components/sharing/IfEditable';
import useDeleteAndLeave from '../../hooks/useDeleteAndLeave';
import { useRecord, useVehicles } from '../../hooks/useRecords';
import ExpenseForm from './ExpenseForm';

/** Adds an expense, or opens any expense, EMI, rent or free charge by its id. `fuelOnly` leaves out the choice of category. */
export default function ExpenseFormScreen({ route: { params = {} }, fuelOnly }) {
  const { t } = useTranslation('expenses');
  const vehicles = useVehicles();
  const freeCharge = useRecord('freeCharge', params.id);
  const fixedPayment = useRecord('fixedPayment', params.id);
  const expense = useRecord('expense', params.id) ?? fixedPayment ?? (freeCharge && freeChargeAsFill(freeCharge));
  const trip = useRecord('trip', params.tripId);
  const { isLeaving, deleteAndLeave } = useDeleteAndLeave();
  const erase = () => deleteAndLeave(recordTypeOf(expense), expense.id, t(freeCharge ? 'charge.deleted' : 'deleted'));

  if (params.id && !expense) return isLeaving ? null : <GoneScreen />;
  if (!expense && !vehicles.length) return <NoVehiclesScreen title={t(fuelOnly ? 'addFuel' : 'addExpense')} />;
  return (
    <IfEditable type={freeCharge ? 'freeCharge' : 'expense'} id={params.id}>
      <ExpenseForm key={params.id} {...{ expense, trip, params, fuelOnly }} onDelete={erase} />
    </IfEditable>
  );
}
