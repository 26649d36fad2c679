import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import UploadBanner from '../../components/photos/UploadBanner';
import Text from '../../components/Text';
import { useSyncActions, useSyncStatus } from '../../hooks/useSyncStatus';
import { syncFailureMessage } from '../../i18n/messages';
import SyncCard from './SyncCard';

export default function SyncHeader() {
  const { t } = useTranslation('garage');
  const { failure, damagedChanges } = useSyncStatus();
  const { syncNow, dismissDamagedChanges } = useSyncActions();

  return (
    <>
      <SyncCard />
      <UploadBanner failuresOnly />
      {Boolean(failure) && <Banner message={syncFailureMessage(t, failure)} />}
      {damagedChanges > 0 && (
        <Banner tone="bad" message={t('sync.damaged.message', { count: damagedChanges })}>
          <Button small kind="danger" label={t('sync.damaged.action')} onPress={dismissDamagedChanges} />
        </Banner>
      )}
      {/* The button never waits for a sync, since the one under way may be hanging. */}
      <Button kind="outline" icon={RefreshCw} label={t('sync.now')} onPress={() => void syncNow()} />
      <Text color="quiet">{t('sync.about')}</Text>
    </>
  );
}
