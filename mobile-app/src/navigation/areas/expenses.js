import Wallet from 'lucide-react-native/icons/wallet';
import ExpenseFormScreen from '../../screens/expenses/ExpenseFormScreen';
import ExpensesScreen from '../../screens/expenses/ExpensesScreen';
import FuelFormScreen from '../../screens/expenses/FuelFormScreen';

export default {
  tab: { name: 'Expenses', component: ExpensesScreen, path: 'expenses', icon: Wallet },
  screens: {
    FuelForm: { component: FuelFormScreen, path: 'fuel-form' },
    ExpenseForm: { component: ExpenseFormScreen, path: 'expense-form' },
  },
};
