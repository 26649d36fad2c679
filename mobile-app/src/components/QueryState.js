import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { failureMessage } from '../i18n/messages';
import Button from './Button';
import EmptyState from './EmptyState';
import Loading from './Loading';

/** A react-query result's loading, offline and error states. Once it has data, `children` show instead. */
export default function QueryState({ query, namespace, children = null }) {
  const { t } = useTranslation(namespace);
  if (query.data !== undefined && query.error?.status !== 404) return children;
  if (!query.error) return <Loading />;
  const isOffline = query.error.code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      title={t(isOffline ? 'offline.title' : 'notLoaded')}
      message={isOffline ? t('offline.message') : failureMessage(t, query.error)}
    >
      <Button kind="outline" label={t('tryAgain')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
