export default function VehicleExpensesTab() {
  return null;
}
