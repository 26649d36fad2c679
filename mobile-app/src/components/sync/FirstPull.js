import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { syncFailureMessage } from '../../i18n/messages';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import SyncProgress from './SyncProgress';

/** Stands in for an empty state until the device has all its owner's records, since there may be some. */
export default function FirstPull() {
  const { t } = useTranslation('garage');
  const { syncNow } = useAccount();
  const { failure, progress } = useAccountState((state) => state);
  if (failure) {
    return (
      <EmptyState icon={CloudOff} title={t('sync.notLoaded')} message={syncFailureMessage(t, failure)}>
        <Button label={t('tryAgain')} onPress={() => void syncNow()} />
      </EmptyState>
    );
  }
  if (!progress) return <Loading />;
  return (
    <EmptyState icon={CloudDownload} title={t('sync.fetching')}>
      <SyncProgress />
    </EmptyState>
  );
}
