import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow';
import { useUser } from '../../hooks/useAccount';
import { useServerSetup } from '../../hooks/useSignIn';
import { formatContact } from '../../libs/account/formatContact';
import SettingsGroup from './SettingsGroup';

const ICONS = { phone: Smartphone, email: Mail };

export default function SignInSettings() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const user = useUser();
  const ways = useServerSetup()?.phoneSignIn ? ['phone', 'email'] : ['email'];

  return (
    <SettingsGroup title={t('contact.title')}>
      {ways.map((way) => (
        <ListRow
          key={way}
          icon={ICONS[way]}
          title={t(user[way] ? `auth:${way}` : `contact.${way}.add`)}
          subtitle={formatContact({ [way]: user[way] }) ?? t(`contact.${way}.hint`)}
          onPress={() => navigation.navigate('Contact', { way })}
        />
      ))}
    </SettingsGroup>
  );
}
