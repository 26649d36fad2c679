import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { toast } from '../../components/toast';
import { useServices } from '../../hooks/useServices';

export default function HelplineRow({ title, helpline }) {
  const { t } = useTranslation('papers');
  const { openLink } = useServices();
  const call = () => openLink(`tel:${helpline.replace(/[^\d+]/g, '')}`).catch(() => toast.error(t('cannotCall')));
  return <ListRow icon={Phone} title={title} subtitle={helpline} onPress={call} />;
}
