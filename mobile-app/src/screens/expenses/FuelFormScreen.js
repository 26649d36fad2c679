import ExpenseFormScreen from './ExpenseFormScreen';

export default function FuelFormScreen(props) {
  return <ExpenseFormScreen {...props} fuelOnly />;
}
