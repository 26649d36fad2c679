export default function VehiclePapersCard() {
  return null;
}
