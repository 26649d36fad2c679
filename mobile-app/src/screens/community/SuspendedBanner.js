import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useUser } from '../../hooks/useAccount';

export default function SuspendedBanner() {
  const { t } = useTranslation();
  return useUser().suspended ? <Banner message={t('errors.suspended')} /> : null;
}
