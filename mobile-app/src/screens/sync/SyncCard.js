import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SyncProgress from '../../components/sync/SyncProgress';
import { useAccountState } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import { syncStatusOf } from '../../hooks/useSyncStatus';
import { unsentWords } from '../../i18n/messages';

function summaryOf(status, t, format) {
  const { refused, unsent, syncedAt, isSyncing, progress, damagedChanges, isCounting } = status;
  const failure = status.failure ?? (status.hasSetAside && 'serverFault');
  const cause = failure && t([`sync.causes.${failure}`, 'sync.causes.serverFault']);
  if (failure === 'updateRequired')
    return { icon: CloudAlert, tone: 'due', title: t('sync.updateRequired'), subtitle: cause };
  if (damagedChanges)
    return { icon: CloudAlert, tone: 'bad', title: t('sync.damaged.title', { count: damagedChanges }) };
  if (refused.length) {
    return {
      icon: CloudAlert,
      tone: 'bad',
      title: t('sync.needsYou', { count: refused.length }),
      subtitle: t('sync.kept'),
    };
  }
  if (unsent) {
    const title = t('sync.waiting', { unsent: unsentWords(t, status) });
    return { icon: failure ? CloudOff : CloudUpload, tone: 'due', title, subtitle: cause ?? t('sync.sending') };
  }
  if (!syncedAt || progress) {
    return failure
      ? { icon: CloudOff, tone: 'due', title: t('sync.notYet'), subtitle: t('sync.mayBeMissing') }
      : { icon: CloudDownload, tone: 'quiet', title: t('sync.fetching') };
  }
  if (isCounting) return { icon: CloudUpload, tone: 'quiet', title: t('sync.checking'), isAtRest: true };
  const checked = isSyncing ? t('sync.checking') : t('sync.checked', { when: format.ago(syncedAt) });
  return { icon: CloudCheck, tone: 'good', title: t('sync.backedUp'), subtitle: checked, isAtRest: true };
}

/** How the backup stands. With `onlyIfWaiting`, it is not there while all is well. */
export default function SyncCard({ onlyIfWaiting, onPress }) {
  const { t } = useTranslation('garage');
  const format = useFormat();
  const { isAtRest, ...summary } = useAccountState(useShallow((state) => summaryOf(syncStatusOf(state), t, format)));
  if (onlyIfWaiting && isAtRest) return null;
  return (
    <>
      <RowCard>
        <ListRow testID={isAtRest ? undefined : 'sync-waiting'} {...summary} onPress={onPress} />
      </RowCard>
      <SyncProgress />
    </>
  );
}
