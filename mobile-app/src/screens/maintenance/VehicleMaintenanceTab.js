export default function VehicleMaintenanceTab() {
  return null;
}
