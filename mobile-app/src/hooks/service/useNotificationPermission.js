import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';

const queryKey = ['notificationPermission'];

/** `permission` is 'granted', 'askable' or 'refused', and is read again whenever the app comes to the front. */
export default function useNotificationPermission() {
  const { t } = useTranslation('service');
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => notifications.permission(),
    refetchOnWindowFocus: 'always',
  });

  async function ask() {
    await notifications.prepare?.(t('reminders.title'));
    const present = await notifications.permission();
    const answer = present === 'askable' ? await notifications.ask() : present;
    queryClient.setQueryData(queryKey, answer);
    return answer === 'granted';
  }

  return { permission, ask: () => ask().catch(() => false), openSettings: notifications.openSettings };
}
