import { useNavigation, useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';
import ErrorBoundary from './ErrorBoundary';
import Screen from './Screen';

function FailedScreen({ onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('appName')}>
      <EmptyState icon={TriangleAlert} title={t('screenFailed.title')} message={t('screenFailed.message')}>
        <Button label={t('tryAgain')} onPress={onRetry} />
        <Button kind="link" label={t('screenFailed.log')} onPress={() => navigation.navigate('ProblemLog')} />
      </EmptyState>
    </Screen>
  );
}

/** Keeps a screen's fault to that screen, so that Back, the tabs and a running trip go on working. */
export default function ScreenBoundary({ children }) {
  return (
    <ErrorBoundary place={useRoute().name} fallback={(reset) => <FailedScreen onRetry={reset} />}>
      {children}
    </ErrorBoundary>
  );
}
