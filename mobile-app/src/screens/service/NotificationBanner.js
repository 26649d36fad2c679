import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useNotificationPermission from '../../hooks/service/useNotificationPermission';
import { usePreference } from '../../hooks/useServices';

/** Says so when notifications are wanted but the device does not allow them. */
export default function NotificationBanner() {
  const { t } = useTranslation('service');
  const [isWanted] = usePreference('notifications');
  const { permission, ask, openSettings } = useNotificationPermission();
  if (!isWanted || !permission || permission === 'granted') return null;
  return (
    <Banner tone="quiet" icon={BellOff} message={t(`permission.${permission}`)}>
      {permission === 'askable' && <Button small kind="plain" label={t('permission.allow')} onPress={ask} />}
      {permission === 'refused' && openSettings && (
        <Button small kind="plain" label={t('openSettings')} onPress={openSettings} />
      )}
    </Banner>
  );
}
