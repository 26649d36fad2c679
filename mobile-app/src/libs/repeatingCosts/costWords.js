import { EVERY_WEEKDAY } from '@pahiya/core/expenses';

export const costName = (t, { category, note }) => note || t(`expenses:categories.${category}`);

/** Such as "Every month", or "Mon, Tue, Fri". */
export function whenItRepeats(t, format, { every, weekdays }) {
  const days = EVERY_WEEKDAY.filter((day) => weekdays.includes(day));
  if (every !== 'day' || days.length === 7) return t([`repeatingCosts:every.${every}`, 'other']);
  if (days.length < 6) return days.map(format.weekday).join(', ');
  return t('repeatingCosts:everyDayBut', { day: format.weekday(EVERY_WEEKDAY.find((day) => !days.includes(day))) });
}

/** Such as "14 of 60 paid". */
export function progressWords(t, format, { count }, schedule) {
  const paid = format.number(schedule.paid.length);
  return count ? t('repeatingCosts:paidOf', { paid, total: format.number(count) }) : t('repeatingCosts:paid', { paid });
}
