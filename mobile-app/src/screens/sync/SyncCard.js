import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import useFormat from '../../hooks/useFormat';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { unsentWords } from '../../i18n/messages';

function summaryOf(status, t, format) {
  const { refused, unsent, failure, syncedAt } = status;
  const cause = failure && t([`sync.causes.${failure}`, 'sync.causes.serverFault']);
  const checked = syncedAt && t('sync.checked', { when: format.ago(syncedAt) });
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
  if (!syncedAt)
    return { icon: CloudOff, tone: 'quiet', title: t(failure ? 'sync.notYet' : 'sync.fetching'), subtitle: cause };
  return { icon: CloudCheck, tone: 'good', title: t('sync.backedUp'), subtitle: checked };
}

export default function SyncCard({ onPress }) {
  const { t } = useTranslation('garage');
  return (
    <RowCard>
      <ListRow {...summaryOf(useSyncStatus(), t, useFormat())} onPress={onPress} />
    </RowCard>
  );
}
