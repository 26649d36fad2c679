export default function VehicleBuildLogTab() {
  return null;
}
