import Wallet from 'lucide-react-native/icons/wallet';

export default {
  chunk: () => import('../chunks/expenses'),
  tab: { name: 'Expenses', path: 'expenses', icon: Wallet, isDaily: true },
  screens: {
    FuelForm: { path: 'fuel-form', isDaily: true },
    ExpenseForm: { path: 'expense-form', isDaily: true },
  },
};
