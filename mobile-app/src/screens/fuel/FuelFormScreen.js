import ExpenseFormScreen from '../expenses/ExpenseFormScreen';

export default function FuelFormScreen(props) {
  return <ExpenseFormScreen {...props} fuelOnly />;
}
