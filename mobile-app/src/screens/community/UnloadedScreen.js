import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';

export const isLoaded = (query) => query.data !== undefined && query.error?.status !== 404;

/** Stands in for a screen whose subject is still loading, out of reach or gone. */
export default function UnloadedScreen({ query, ...screen }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <Screen {...screen}>
      {query.error?.status === 404 || (query.isSuccess && !query.isFetching) ? (
        <EmptyState icon={EyeOff} title={t('gone.title')} message={t('unavailable')}>
          <Button kind="outline" label={t('gone.action')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryState query={query} namespace="community" />
      )}
    </Screen>
  );
}
