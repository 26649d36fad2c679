export default function DueBanner() {
  return null;
}
