import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useServerSetup } from '../../hooks/useSignIn';
import ContactRow from './ContactRow';
import SettingsGroup from './SettingsGroup';

export default function AboutSettings() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const contact = useServerSetup()?.grievanceContact;

  return (
    <SettingsGroup title={t('settings.about')}>
      <ListRow
        icon={ShieldCheck}
        title={t('legal:privacy.title')}
        subtitle={t('settings.neverSold')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow icon={FileText} title={t('legal:terms.title')} onPress={() => navigation.navigate('Terms')} />
      {Boolean(contact) && <ContactRow title={t('settings.contact')} contact={contact} />}
    </SettingsGroup>
  );
}
