// How a notification, a mail and a calendar entry put a reminder. `t` translates in the namespace 'service'.
import { isPaper } from './kinds.js';

export const reminderName = (t, { title, type }) => title ?? t([`types.${type}`, 'types.other']);

/** Such as "Insurance · Swift". */
export const reminderTitle = (t, item) => [reminderName(t, item), item.vehicle?.model].filter(Boolean).join(' · ');

/** A notice may wait for months, so it names whole dates and never counts days. */
export function noticeBody(t, { kind, item }, { fullDate, distance }) {
  const { type, dueDate, dueOdometerKm, kmLeft } = item;
  const km = dueOdometerKm === null ? null : distance(dueOdometerKm);
  const left = km && t('detail.km.ahead', { left: distance(kmLeft), km });
  const keys = [`notices.${isPaper(type) ? 'paper' : 'job'}.${kind}`, `notices.${kind}`];
  return t(keys, { date: dueDate && fullDate(dueDate), km, left });
}
