export default function Avatar() {
  return null;
}
