import Constants from 'expo-constants';
import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import Avatar from '../../components/photos/Avatar';
import usePremiumTerm from '../../hooks/account/usePremiumTerm';
import { useUser } from '../../hooks/useAccount';
import AboutSettings from './AboutSettings';
import DataSettings from './DataSettings';
import LeavingSettings from './LeavingSettings';
import PreferenceSettings from './PreferenceSettings';
import SignInSettings from './SignInSettings';
import WebAppSettings from './WebAppSettings';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useUser();
  const term = usePremiumTerm();

  return (
    <Screen title={t('settings.title')}>
      <RowCard>
        <ListRow
          leading={<Avatar user={user} size={40} />}
          title={user.displayName}
          subtitle={`@${user.handle}`}
          accessibilityHint={t('settings.editProfile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
        <ListRow
          icon={Crown}
          tone="due"
          title={t('premium.title')}
          subtitle={term}
          onPress={() => navigation.navigate('Premium')}
        />
      </RowCard>
      <WebAppSettings />
      <PreferenceSettings />
      <SignInSettings />
      <DataSettings />
      <AboutSettings />
      <LeavingSettings />
      <Text variant="small" color="quiet" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
