export default function TripFuelButton() {
  return null;
}
