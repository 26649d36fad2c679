import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import List from '../../components/List';
import UploadBanner from '../../components/photos/UploadBanner';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useSyncActions, useSyncStatus } from '../../hooks/useSyncStatus';
import ChangeCard from './ChangeCard';
import SyncCard from './SyncCard';

const isFromRestore = ({ error }) => error?.code === 'restored';

export default function SyncScreen() {
  const { t } = useTranslation('garage');
  const { changes, refused, isSyncing, failure } = useSyncStatus();
  const { sync, retry } = useSyncActions();

  const header = (
    <>
      <SyncCard />
      <UploadBanner failuresOnly />
      {Boolean(failure) && <Banner message={t([`sync.lastTry.${failure}`, 'sync.lastTry.serverFault'])} />}
      <Button kind="outline" icon={RefreshCw} label={t('sync.now')} busy={isSyncing} onPress={sync} />
      <Text color="quiet">{t('sync.about')}</Text>
      {refused.some(isFromRestore) && (
        <Banner title={t('sync.restored.title')} message={t('sync.restored.message')}>
          <Button small label={t('sync.restored.action')} onPress={() => retry(isFromRestore)} />
        </Banner>
      )}
    </>
  );

  return (
    <Screen title={t('sync.title')} scrolls={false}>
      <List
        header={header}
        data={[...refused, ...changes.filter(({ status }) => status !== 'refused')]}
        renderItem={({ item }) => <ChangeCard change={item} />}
      />
    </Screen>
  );
}
