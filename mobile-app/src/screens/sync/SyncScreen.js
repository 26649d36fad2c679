import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import List from '../../components/List';
import Screen from '../../components/Screen';
import { useSyncActions, useSyncStatus } from '../../hooks/useSyncStatus';
import ChangeCard from './ChangeCard';
import SyncHeader from './SyncHeader';

const isFromRestore = ({ error }) => error?.code === 'restored';

export default function SyncScreen() {
  const { t } = useTranslation('garage');
  const { changes, refused } = useSyncStatus();
  const { retry } = useSyncActions();

  const header = (
    <>
      <SyncHeader />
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
        data={[...refused, ...changes.filter((change) => !refused.includes(change))]}
        renderItem={({ item }) => <ChangeCard change={item} />}
      />
    </Screen>
  );
}
