import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/fields/SwitchRow';
import { toast } from '../../components/toast';
import useSetting from '../../hooks/account/useSetting';
import useAskForNotifications from '../../hooks/service/useAskForNotifications';
import useNotificationPermission from '../../hooks/service/useNotificationPermission';

/** The switch is on only when notifications will really show: the owner wants them and the system allows them. */
export default function NotificationsRow() {
  const { t } = useTranslation('account');
  const [isWanted, setWanted] = useSetting('notifications');
  const { permission, openSettings } = useNotificationPermission();
  const ask = useAskForNotifications();
  const isRefused = permission === 'refused';
  const howToAllow = openSettings ? t('settings.allowOnPhone') : t('settings.allowInBrowser');

  async function change(wanted) {
    await setWanted(wanted);
    if (!wanted || (await ask()) || !isRefused) return;
    if (openSettings) await openSettings();
    else toast(howToAllow);
  }

  return (
    <SwitchRow
      icon={Bell}
      label={t('settings.notifications')}
      hint={isRefused ? howToAllow : t('settings.notificationsHint')}
      value={isWanted && permission === 'granted'}
      onChange={change}
    />
  );
}
