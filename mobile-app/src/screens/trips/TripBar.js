export default function TripBar() {
  return null;
}
