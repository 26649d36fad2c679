import { isPaper, reminderName } from '@pahiya/core/reminders';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../useFormat';

const COUNTED_DAYS = 30;
const DAYS_A_MONTH = 30.44;

function createWords(t, format) {
  const distance = (km) => format.distance(Math.abs(km), 0);
  const name = (item) => reminderName(t, item);
  const sortOf = ({ type }) => (isPaper(type) ? 'paper' : 'job');
  const sideOf = (left) => ['past', 'now', 'ahead'][Math.sign(left) + 1];

  function span(days) {
    const months = Math.round(days / DAYS_A_MONTH);
    if (days < 60) return t('span.days', { count: days });
    return months < 24 ? t('span.months', { count: months }) : t('span.years', { count: Math.floor(months / 12) });
  }

  const repeat = (months) =>
    months % 12 ? t('repeat.months', { count: months }) : t('repeat.years', { count: months / 12 });

  const target = (km) => (km < 0 ? t('odometer:meter.oldTarget') : distance(km));

  /** "at 15,000 km or 2 Jun" */
  function targets({ dueDate, dueOdometerKm }, showDate = format.date) {
    const date = dueDate && showDate(dueDate);
    if (dueOdometerKm === null) return date;
    return t(date ? 'targets.both' : 'targets.km', { date, km: target(dueOdometerKm) });
  }

  /** "400 km left, at 10,000 km" */
  const distanceLeft = ({ kmLeft, dueOdometerKm }) =>
    t(`detail.km.${sideOf(kmLeft)}`, { left: distance(kmLeft), km: target(dueOdometerKm) });

  return {
    name,
    targets,
    distanceLeft,
    sortOf,

    /** Where a reminder stands, for under its name. `arrival` is when its distance should be reached. */
    detail(item, arrival) {
      const { status, isByDistance, daysLeft, dueDate, everyMonths } = item;
      const remaining = isByDistance
        ? distanceLeft(item)
        : t(`detail.${sortOf(item)}.${sideOf(daysLeft)}`, { date: dueDate && format.date(dueDate) });
      if (item.isSnoozed) return `${remaining} · ${t('detail.snoozed', { date: format.date(item.snoozedUntil) })}`;
      if (status !== 'upcoming') return remaining;
      if (arrival) return t('detail.around', { targets: targets(item), date: format.date(arrival.date) });
      return isPaper(item.type) && everyMonths ? `${targets(item)}, ${repeat(everyMonths)}` : targets(item);
    },

    /** "Until 3 Nov 2027" */
    validity: ({ daysLeft, dueDate }) =>
      t(daysLeft < 0 ? 'papers.ended' : 'papers.until', { date: format.fullDate(dueDate) }),

    /** "5,400 km" or "9 months" */
    countdown: ({ isByDistance, kmLeft, daysLeft }) => (isByDistance ? distance(kmLeft) : span(daysLeft)),

    /** "Oil change in 400 km" or "PUC expired 3 days ago" */
    headline(item) {
      const { status, isByDistance, kmLeft, daysLeft, dueDate } = item;
      const say = (key, values) => t(`headline.${key}`, { name: name(item), ...values });
      if (status === 'snoozed') return say('snoozed');
      if (isByDistance) return say(`km.${sideOf(kmLeft)}`, { left: distance(kmLeft) });
      if (daysLeft > COUNTED_DAYS) return say('on', { date: format.date(dueDate) });
      return say(`${sortOf(item)}.${sideOf(daysLeft)}`, { span: span(Math.abs(daysLeft)) });
    },
  };
}

/** The phrases for items of the agenda, in the owner's language and units. */
export default function useReminderWords() {
  const { t } = useTranslation('service');
  const format = useFormat();
  return useMemo(() => createWords(t, format), [t, format]);
}
