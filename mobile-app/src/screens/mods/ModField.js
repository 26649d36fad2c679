export default function ModField() {
  return null;
}
