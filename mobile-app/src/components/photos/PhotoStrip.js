export default function PhotoStrip() {
  return null;
}
