import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useIsFirstPull } from '../hooks/useSyncStatus';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import FirstPull from './sync/FirstPull';

/** For a link to a record that this device does not have. */
export default function GoneScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsFirstPull()) {
    return (
      <Screen title={t('appName')}>
        <FirstPull />
      </Screen>
    );
  }
  return (
    <Screen title={t('appName')}>
      <EmptyState icon={SearchX} title={t('gone.title')} message={t('gone.message')}>
        <Button kind="outline" label={t('gone.action')} onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
