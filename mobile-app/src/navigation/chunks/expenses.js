export default {
  Expenses: () => require('../../screens/expenses/ExpensesScreen').default,
  FuelForm: () => require('../../screens/expenses/FuelFormScreen').default,
  ExpenseForm: () => require('../../screens/expenses/ExpenseFormScreen').default,
};
