import { noticeBody, reminderTitle } from '@pahiya/core/reminders';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createNotifier } from '../../offline/service/notifier';
import { useAccount } from '../useAccount';
import useFormat from '../useFormat';
import { usePreference, useServices } from '../useServices';
import useAgenda from './useAgenda';
import useNotificationPermission from './useNotificationPermission';

function wordingOf({ kind, item, vehicle }, { t, format }) {
  if (kind === 'reading') {
    const title = t('notices.reading.title', { vehicle: vehicle.model });
    return { title, body: t('notices.reading.body'), path: `/app/odometer/${vehicle.id}` };
  }
  return {
    title: reminderTitle(t, item),
    body: noticeBody(t, { kind, item }, { fullDate: format.fullDate, distance: (km) => format.distance(km, 0) }),
    path: `/app/reminders?id=${item.id}`,
  };
}

/** Plans the device's notifications again on every change, and tells `open` the link of one that is tapped. */
export default function useNotices(open) {
  const { t } = useTranslation('service');
  const { notifications, foreground } = useServices();
  const account = useAccount();
  const agenda = useAgenda();
  const format = useFormat();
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
        messageOf: (notice) => ({ id: notice.id, at: notice.at, ...wordingOf(notice, { t, format }) }),
      });
    update();
    // Timers stand still while a device sleeps.
    const stopWatching = foreground.watch((isActive) => isActive && update());
    return () => {
      stopWatching();
      notifier.pause();
    };
  }, [notifier, agenda, isWanted, permission, t, format, foreground]);
}
