export default function ReminderBell() {
  return null;
}
