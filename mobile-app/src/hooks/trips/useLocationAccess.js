import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirm } from '../../components/dialogs';
import { toast } from '../../components/toast';
import { useServices } from '../useServices';

const ACCESS = ['location', 'access'];

/** Whether the app may use GPS (see services/location.js), read again whenever the owner comes back to it. */
export default function useLocationAccess() {
  const { t } = useTranslation('trips');
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: access } = useQuery({ queryKey: ACCESS, queryFn: () => location.access(), staleTime: 0 });
  const sayFailed = () => void toast.error(t('errors.unknown'));

  async function request() {
    const answer = await location.requestAccess();
    queryClient.setQueryData(ACCESS, answer);
    return answer === 'granted';
  }

  const explainSettings = () =>
    confirm({
      title: t('access.browser.title'),
      message: t('access.browser.message'),
      action: t('done'),
      cancel: t('close'),
    });

  return {
    access,
    request,
    isRefused: ['denied', 'approximate', 'off'].includes(access),
    needsOpenPage: location.needsOpenPage,
    openSettings: location.openSettings ? () => location.openSettings(access).catch(sayFailed) : explainSettings,
    openBatterySettings: location.openBatterySettings && (() => location.openBatterySettings().catch(sayFailed)),
  };
}
