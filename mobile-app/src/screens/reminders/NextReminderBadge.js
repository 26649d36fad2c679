export default function NextReminderBadge() {
  return null;
}
