import { useTranslation } from 'react-i18next';
import { useAccountState } from '../../hooks/useAccount';
import useFormat from '../../hooks/useFormat';
import ProgressBar from '../ProgressBar';
import Stack from '../Stack';
import Text from '../Text';

/** How far a long sync has got. A short one shows nothing. */
export default function SyncProgress() {
  const { t } = useTranslation('garage');
  const format = useFormat();
  const progress = useAccountState((state) => state.progress);
  if (!progress) return null;
  const words = t('sync.left', { count: progress.left, number: format.number(progress.left) });
  return (
    <Stack gap="xs">
      <ProgressBar value={1 - progress.left / progress.total} label={t('sync.title')} />
      <Text variant="small" color="quiet" align="center">
        {words}
      </Text>
    </Stack>
  );
}
