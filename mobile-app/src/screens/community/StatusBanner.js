import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** Tells its author why a post or comment is out of sight. */
export default function StatusBanner({ content: { status, statusBy, statusReason } }) {
  const { t } = useTranslation('community');
  if (status === 'visible') return null;
  const reason = statusBy === 'reports' ? t(`reasons.${statusReason}`) : statusReason;
  return (
    <Banner
      tone={status === 'removed' ? 'bad' : 'due'}
      icon={EyeOff}
      title={t(`status.${status}`)}
      message={t(`status.by.${statusBy}`, { reason })}
    />
  );
}
