export default function PhotoField() {
  return null;
}
