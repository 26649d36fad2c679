import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import useOnline from '../../hooks/useOnline';

/** Goes above mods that were loaded before the connection was lost. */
export default function OfflineNote() {
  const { t } = useTranslation('mods');
  return useOnline() ? null : <Banner icon={WifiOff} title={t('offline.title')} message={t('lastLoaded')} />;
}
