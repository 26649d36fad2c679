import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useSignOutEverywhere } from '../../hooks/account/useLeaving';
import useBusy from '../../hooks/useBusy';
import useSignOut from '../../hooks/useSignOut';
import SettingsGroup from './SettingsGroup';

export default function LeavingSettings() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [isLeaving, leave] = useBusy((way) => way());
  const [signOut, signOutEverywhere] = [useSignOut(), useSignOutEverywhere()];
  const leaveBy = (way) => ({ trailing: null, disabled: isLeaving, onPress: () => leave(way) });

  return (
    <SettingsGroup title={t('settings.account')}>
      <ListRow icon={LogOut} title={t('garage:signOut.action')} {...leaveBy(signOut)} />
      <ListRow
        icon={MonitorSmartphone}
        title={t('everywhere.action')}
        subtitle={t('everywhere.hint')}
        {...leaveBy(signOutEverywhere)}
      />
      <ListRow
        icon={Trash}
        tone="bad"
        title={t('deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </SettingsGroup>
  );
}
