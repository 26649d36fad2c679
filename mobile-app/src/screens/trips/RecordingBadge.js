import { useTranslation } from 'react-i18next';
import Badge from '../../components/Badge';

export default function RecordingBadge({ status, isSilent, mayBeOver }) {
  const { t } = useTranslation('trips');
  if (mayBeOver) return <Badge tone="due" label={t('live.isItOver')} />;
  if (isSilent) return <Badge tone="bad" label={t('live.noGps')} />;
  return status === 'paused' ? <Badge tone="due" label={t('live.paused')} /> : <Badge label={t('live.recording')} />;
}
