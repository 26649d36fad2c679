import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSyncMark } from '../hooks/useSyncStatus';
import Icon from './Icon';

/** A small mark for a record's row while a change to it is waiting, or has been refused. */
export default function SyncMark({ id }) {
  const { t } = useTranslation('garage');
  const mark = useSyncMark(id);
  if (!mark) return null;
  const isWaiting = mark === 'waiting';
  return (
    <View accessible role="img" aria-label={t(isWaiting ? 'sync.markWaiting' : 'sync.markRefused')}>
      <Icon icon={isWaiting ? CloudUpload : CloudAlert} color={isWaiting ? 'quiet' : 'bad'} size={16} />
    </View>
  );
}
