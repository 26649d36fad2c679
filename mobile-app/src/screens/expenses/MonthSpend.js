export default function MonthSpend() {
  return null;
}
