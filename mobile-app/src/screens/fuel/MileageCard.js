export default function MileageCard() {
  return null;
}
