import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { createNotifier } from '../../offline/service/notifier';
import { useAccount } from '../useAccount';
import useFormat from '../useFormat';
import { usePreference, useServices } from '../useServices';
import useAgenda from './useAgenda';
import useNotificationPermission from './useNotificationPermission';
import useReminderWords from './useReminderWords';

// A message may be held for months, so it names whole dates and never counts days.
function wordingOf({ kind, item, vehicle }, { t, format, words }) {
  if (kind === 'reading') {
    const title = t('notices.reading.title', { vehicle: vehicle.model });
    return { title, body: t('notices.reading.body'), path: `/app/odometer/${vehicle.id}` };
  }
  const figures = item.odometer && { left: words.distanceLeft(item), km: format.distance(item.dueOdometerKm, 0) };
  const date = item.dueDate && format.fullDate(item.dueDate);
  return {
    title: `${words.name(item)} · ${item.vehicle.model}`,
    body: t([`notices.${words.sortOf(item)}.${kind}`, `notices.${kind}`], { date, ...figures }),
    path: `/app/reminders?id=${item.id}`,
  };
}

/** Plans the device's notifications again on every change, and tells `open` the link of one that is tapped. */
export default function useNotices(open) {
  const { t } = useTranslation('service');
  const { notifications } = useServices();
  const [account, agenda, format, words] = [useAccount(), useAgenda(), useFormat(), useReminderWords()];
  const [isWanted] = usePreference('notifications');
  const { permission } = useNotificationPermission();
  const notifier = useMemo(() => createNotifier({ notifications, storage: account.storage }), [notifications, account]);

  useEffect(() => account.onClear(notifier.clear), [account, notifier]);
  useEffect(() => notifications.onOpen(open), [notifications, open]);

  useEffect(() => {
    if (!permission) return undefined;
    const update = () =>
      notifier.update({
        agenda,
        isOn: isWanted && permission === 'granted',
        channelName: t('reminders.title'),
        messageOf: (notice) => ({ id: notice.id, at: notice.at, ...wordingOf(notice, { t, format, words }) }),
      });
    update();
    // Timers stand still while a device sleeps.
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && update());
    return () => {
      foreground.remove();
      notifier.pause();
    };
  }, [notifier, agenda, isWanted, permission, t, format, words]);
}
