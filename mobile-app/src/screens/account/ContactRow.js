import { contactLink } from '@pahiya/core/legal';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { toast } from '../../components/toast';
import { useServices } from '../../hooks/useServices';

/** The operator's contact. It can be tapped if it holds an email address, a web address or a phone number. */
export default function ContactRow({ title, contact }) {
  const { t } = useTranslation('account');
  const { openLink } = useServices();
  const link = contactLink(contact);
  const open = () => openLink(link).catch(() => toast.error(t('settings.contactFailed')));
  return <ListRow icon={Mail} title={title} subtitle={contact} {...(link && { onPress: open })} />;
}
